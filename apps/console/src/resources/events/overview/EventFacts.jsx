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
  t,
  Table,
} from '../../../kit/index.js';
import { atVenue, DETAIL_NAMES, km } from '../eventWording.jsx';
import { FactPanels } from '../FactPanels.jsx';

const categoryColumns = (event) => [
  { label: t('common.category'), render: ({ code, name }) => <Noted note={name}>{code}</Noted> },
  { label: t('common.distance'), numeric: true, render: ({ distanceM }) => km(distanceM) },
  {
    label: t('common.fee'),
    numeric: true,
    render: ({ feeIdr }) => (feeIdr === 0 ? t('common.free') : idr(feeIdr)),
  },
  { label: t('common.quota'), numeric: true, render: ({ quota }) => count(quota) },
  { label: t('common.starts'), render: ({ startsAt }) => atVenue(startsAt ?? event.startsAt, event) },
  {
    label: t('common.cutOff'),
    render: ({ cutOffMinutes }) =>
      cutOffMinutes ? t('eventOverview.minutesShort', { minutes: count(cutOffMinutes) }) : t('common.none'),
  },
];

const schedule = (event) => ({
  [t('common.registrationOpens')]:
    atVenue(event.registrationOpensAt, event) ?? t('eventOverview.onPublishing'),
  [t('common.registrationCloses')]: atVenue(event.registrationClosesAt, event),
  [t('eventOverview.packsFrom')]: atVenue(event.packFrom, event),
  [t('eventOverview.packsUntil')]: atVenue(event.packUntil, event),
  [t('common.starts')]: atVenue(event.startsAt, event),
  [t('common.ends')]: atVenue(event.endsAt, event),
  [t('eventOverview.postponedFrom')]: atVenue(event.postponedFrom, event),
});

function describeFreeRides(event) {
  if (!event.freeRides) return t('common.none');
  const issuedAt = freeRidesIssuedAt(event);
  const issued =
    issuedAt === 0
      ? t('eventOverview.onConfirmation')
      : t('eventOverview.fromIssuedat', { issuedAt: atVenue(toIso(issuedAt), event) });
  return (
    <Noted note={t('eventOverview.freeRidesNote', { city: CITY_NAMES[event.city], issued })}>
      {event.freeRideDates.map((date) => (
        <div key={date}>{day(date)}</div>
      ))}
    </Noted>
  );
}

function describeFinishing({ kind, officiallyTimed }) {
  if (kind === 'challenge') return t('eventOverview.finishedByGoal');
  return officiallyTimed ? t('eventOverview.yourResultsOnly') : t('eventOverview.finishedByEither');
}

const terms = (event) => ({
  [t('common.organiser')]: event.organiserName,
  [t('eventOverview.finishedBy')]: describeFinishing(event),
  [t('common.refunds')]:
    event.refundPercent === 0
      ? t('common.none')
      : t('eventOverview.refundTerms', {
          refundPercent: event.refundPercent,
          refundUntil: atVenue(event.refundUntil, event),
        }),
  [t('eventOverview.waitingList')]: t('eventOverview.offerStands', {
    hours: counted(event.offerHours, 'hour'),
  }),
  [t('eventOverview.alsoAsksFor')]: event.asks.map((name) => DETAIL_NAMES[name]).join(', '),
  [t('common.minimumAge')]: event.minAge,

  [t('eventOverview.freeBusDays')]: describeFreeRides(event),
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
  const texts = {
    [t('common.description')]: description,
    [t('common.racePack')]: packDetails,
    [t('common.waiver')]: waiverText,
  };
  return (
    <Section title={t('eventOverview.whatRunnersRead')}>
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
                  {text ?? t('common.none')}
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
      <Section title={t('common.categories')}>
        <Table
          label={t('eventOverview.categoryDetails')}
          rows={event.categories.map((category) => ({ ...category, id: category.code }))}
          columns={categoryColumns(event)}
        />
      </Section>
      <FactPanels
        of={{ [t('eventOverview.schedule')]: schedule(event), [t('eventOverview.terms')]: terms(event) }}
      />
      <Texts event={event} />
    </>
  );
}
