import { formatDuration, formatPace } from '@bus-ticket-running/text';
import { Stack, Typography } from '@mui/material';
import {
  Chips,
  count,
  counted,
  Noted,
  PagedTable,
  Row,
  t,
  TextLink,
  useFilters,
} from '../../../kit/index.js';
import { km, runnerName, SOURCE_NAMES, Unbroken } from '../eventWording.jsx';
import { ExportRunners } from '../ExportRunners.jsx';

const timeColumn = (category) => ({
  label: t('common.time'),
  numeric: true,
  render: ({ value }) => (
    <Unbroken>
      <Noted note={formatPace((value * 1000) / category.distanceM)}>{formatDuration(value)}</Noted>
    </Unbroken>
  ),
});

const distanceColumn = (category) => ({
  label: t('common.distance'),
  numeric: true,
  render: ({ value }) => (
    <Unbroken>
      <Noted note={t('results.shareOfGoal', { percent: Math.floor((100 * value) / category.distanceM) })}>
        {km(value)}
      </Noted>
    </Unbroken>
  ),
});

const columnsOf = (event, category) => [
  {
    label: t('results.rank'),
    render: ({ rank }) => (
      <Unbroken>
        <b>#{count(rank)}</b>
      </Unbroken>
    ),
  },
  {
    label: t('common.runner'),
    render: ({ displayName, bib, source }) => (
      <Noted note={`${bib} · ${SOURCE_NAMES[source]}`}>
        <TextLink to={`/events/${event.id}/entrants?${new URLSearchParams({ search: bib })}`}>
          {runnerName(displayName)}
        </TextLink>
      </Noted>
    ),
  },
  event.kind === 'race' ? timeColumn(category) : distanceColumn(category),
];

export function LeaderboardTab({ event }) {
  const [filters, setFilters] = useFilters({ categoryCode: undefined });
  const category = event.categories.find(({ code }) => code === filters.categoryCode) ?? event.categories[0];
  return (
    <Stack gap={2.5} sx={{ maxWidth: 720 }}>
      <Row sx={{ justifyContent: 'space-between' }}>
        <Chips
          label={t('common.category')}
          choices={Object.fromEntries(event.categories.map(({ code }) => [code, code]))}
          value={category.code}
          onChange={(categoryCode) => setFilters({ categoryCode })}
        />
        <Typography variant="body2" color="textSecondary">
          {counted(category.finishers, event.kind === 'race' ? 'finisher' : 'runner')}
        </Typography>
      </Row>
      {category.finishers > 0 && (
        <ExportRunners event={event} categoryCode={category.code} sheet="results">
          {t('results.exportHelp', { code: category.code })}
        </ExportRunners>
      )}
      <PagedTable
        label={t('results.codeRanking', { code: category.code })}
        endpoint="getLeaderboard"
        fitsPhone
        input={{ id: event.id, categoryCode: category.code }}
        idOf={(entry) => entry.bib}
        columns={columnsOf(event, category)}
        empty={event.kind === 'race' ? t('results.noTimes') : t('results.noRuns')}
      />
    </Stack>
  );
}
