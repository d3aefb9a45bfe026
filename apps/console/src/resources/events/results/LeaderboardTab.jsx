import { formatDuration, formatPace } from '@bus-ticket-running/text';
import { Stack, Typography } from '@mui/material';
import { Chips, count, counted, Noted, PagedTable, Row, TextLink, useFilters } from '../../../kit/index.js';
import { runnerName, Unbroken } from '../eventWording.jsx';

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
    render: ({ displayName, bib }) => (
      <Noted note={bib}>
        <TextLink to={`/events/${event.id}/entrants?${new URLSearchParams({ search: bib })}`}>
          {runnerName(displayName)}
        </TextLink>
      </Noted>
    ),
  },
  {
    label: 'Time',
    numeric: true,
    render: ({ value }) => (
      <Unbroken>
        <Noted note={formatPace((value * 1000) / category.distanceM)}>{formatDuration(value)}</Noted>
      </Unbroken>
    ),
  },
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
          {counted(category.finishers, 'finisher')}
        </Typography>
      </Row>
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
            : 'Nobody is ranked yet.'
        }
      />
    </Stack>
  );
}
