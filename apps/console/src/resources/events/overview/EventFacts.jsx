import { freeRidesIssuedAt, toIso } from '@bus-ticket-running/rules';
import { Box, Stack, Typography } from '@mui/material';
import {
  CITY_NAMES,
  count,
  counted,
  Cover,
  day,
  idr,
  Noted,
  Panel,
  Section,
  Table,
} from '../../../kit/index.js';
import { atVenue, DETAIL_NAMES, km } from '../eventWording.jsx';
import { FactPanels } from '../FactPanels.jsx';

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
  const issuedAt = freeRidesIssuedAt(event);
  const issued = issuedAt === 0 ? 'on confirmation' : `from ${atVenue(toIso(issuedAt), event)}`;
  return (
    <Noted note={`In ${CITY_NAMES[event.city]}, issued ${issued}`}>
      {event.freeRideDates.map((date) => (
        <div key={date}>{day(date)}</div>
      ))}
    </Noted>
  );
}

function describeFinishing({ kind, officiallyTimed }) {
  if (kind === 'challenge') return 'Recorded runs that reach the goal';
  return officiallyTimed ? 'Your results only' : 'Your results, or a recorded run';
}

const terms = (event) => ({
  Organiser: event.organiserName,
  'Finished by': describeFinishing(event),
  Refunds:
    event.refundPercent === 0 ? 'None' : `${event.refundPercent}% until ${atVenue(event.refundUntil, event)}`,
  'Waiting list': `An offer stands for ${counted(event.offerHours, 'hour')}`,
  'Also asks for': event.asks.map((name) => DETAIL_NAMES[name]).join(', '),
  'Minimum age': event.minAge,

  'Free bus days': describeFreeRides(event),
});

const firstLines = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 8,
  overflow: 'hidden',
  overflowWrap: 'anywhere',
  whiteSpace: 'pre-wrap',
};

function Texts({ event: { coverUrl, description, packDetails, waiverText } }) {
  const texts = { Description: description, 'Race pack': packDetails, Waiver: waiverText };
  return (
    <Section title="What runners read">
      <Panel>
        <Stack direction={{ xs: 'column', sm: 'row' }} alignItems={{ sm: 'start' }} gap={2.5}>
          <Cover url={coverUrl} width={{ xs: '100%', sm: 280 }} />
          <Stack gap={1.5} sx={{ minWidth: 0 }}>
            {Object.entries(texts).map(([heading, text]) => (
              <Box key={heading}>
                <Typography variant="caption" color="textSecondary">
                  {heading}
                </Typography>
                <Typography variant="body2" sx={firstLines}>
                  {text ?? 'None'}
                </Typography>
              </Box>
            ))}
          </Stack>
        </Stack>
      </Panel>
    </Section>
  );
}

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
      <FactPanels of={{ Schedule: schedule(event), Terms: terms(event) }} />
      <Texts event={event} />
    </>
  );
}
