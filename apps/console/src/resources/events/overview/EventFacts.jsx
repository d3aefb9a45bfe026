import { refundsCloseAt } from '@bus-ticket-running/rules';
import { formatDay } from '@bus-ticket-running/text';
import { Columns, count, counted, Facts, idr, Noted, Panel, Section, Table } from '../../../kit/index.js';
import { atVenue, CITY_NAMES, DETAIL_NAMES, km } from '../eventWording.jsx';

const categoryColumns = (event) => [
  { label: 'Category', render: ({ code, name }) => <Noted note={name}>{code}</Noted> },
  { label: 'Distance', numeric: true, render: ({ distanceM }) => km(distanceM) },
  { label: 'Fee', numeric: true, render: ({ feeIdr }) => (feeIdr === 0 ? 'Free' : idr(feeIdr)) },
  { label: 'Quota', numeric: true, render: ({ quota }) => count(quota) },
  { label: 'Starts', render: ({ startsAt }) => atVenue(startsAt ?? event.startsAt, event) },
  {
    label: 'Cut-off',
    render: ({ cutOffMinutes }) => (cutOffMinutes ? `${count(cutOffMinutes)} min` : 'None'),
  },
];

const schedule = (event) => ({
  'Registration opens': atVenue(event.registrationOpensAt, event) ?? 'On publishing',
  'Registration closes': atVenue(event.registrationClosesAt, event),
  'Packs from': atVenue(event.packFrom, event),
  'Packs until': atVenue(event.packUntil, event),
  Starts: atVenue(event.startsAt, event),
  Ends: atVenue(event.endsAt, event),
  'Postponed from': atVenue(event.postponedFrom, event),
});

function describeFreeRides(event) {
  if (!event.freeRides) return 'None';
  const issued = refundsCloseAt(event) === 0 ? 'on confirmation' : 'when refunds close';
  return (
    <Noted note={`In ${CITY_NAMES[event.city]}, issued ${issued}`}>
      {event.freeRideDates.map((date) => (
        <div key={date}>{formatDay(date, 'en')}</div>
      ))}
    </Noted>
  );
}

const terms = (event) => ({
  Organiser: event.organiserName,
  Refunds:
    event.refundPercent === 0 ? 'None' : `${event.refundPercent}% until ${atVenue(event.refundUntil, event)}`,
  'Waiting list': `An offer stands for ${counted(event.offerHours, 'hour')}`,
  'Also asks for': event.asks.map((name) => DETAIL_NAMES[name]).join(', '),
  'Minimum age': event.minAge,
  Waiver: event.waiverText ? 'Must be accepted' : 'None',
  'Free bus days': describeFreeRides(event),
});

export function EventFacts({ event }) {
  return (
    <>
      <Section title="Categories">
        <Table
          label="Category details"
          rows={event.categories.map((category) => ({ ...category, id: category.code }))}
          columns={categoryColumns(event)}
        />
      </Section>
      <Columns minWidth={380} sx={{ gap: 3 }}>
        {Object.entries({ Schedule: schedule(event), Terms: terms(event) }).map(([title, facts]) => (
          <Section key={title} title={title}>
            <Panel sx={{ py: 1, flex: 1 }}>
              <Facts of={facts} />
            </Panel>
          </Section>
        ))}
      </Columns>
    </>
  );
}
