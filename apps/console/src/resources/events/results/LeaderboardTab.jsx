import { formatDuration, formatPace } from '@bus-ticket-running/text';
import { Stack, Typography } from '@mui/material';
import { Chips, count, counted, Noted, PagedTable, Row, TextLink, useFilters } from '../../../kit/index.js';
import { km, runnerName, SOURCE_NAMES, Unbroken } from '../eventWording.jsx';
import { ExportRunners } from '../ExportRunners.jsx';

const timeColumn = (category) => ({
  label: 'Time',
  numeric: true,
  render: ({ value }) => (
    <Unbroken>
      <Noted note={formatPace((value * 1000) / category.distanceM)}>{formatDuration(value)}</Noted>
    </Unbroken>
  ),
});

const distanceColumn = (category) => ({
  label: 'Distance',
  numeric: true,
  render: ({ value }) => (
    <Unbroken>
      <Noted note={`${Math.floor((100 * value) / category.distanceM)}% of goal`}>{km(value)}</Noted>
    </Unbroken>
  ),
});

const columnsOf = (event, category) => [
  {
    label: 'Rank',
    render: ({ rank }) => (
      <Unbroken>
        <b>#{count(rank)}</b>
      </Unbroken>
    ),
  },
  {
    label: 'Runner',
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
          label="Category"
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
          Everyone in {category.code}, with their time and rank, for prize-giving.
        </ExportRunners>
      )}
      <PagedTable
        label={`${category.code} ranking`}
        endpoint="getLeaderboard"
        fitsPhone
        input={{ id: event.id, categoryCode: category.code }}
        idOf={(entry) => entry.bib}
        columns={columnsOf(event, category)}
        empty={
          event.kind === 'race'
            ? 'Nobody is ranked yet. Import the times under Results.'
            : 'Nobody is ranked yet. Runners appear as they record runs.'
        }
      />
    </Stack>
  );
}
