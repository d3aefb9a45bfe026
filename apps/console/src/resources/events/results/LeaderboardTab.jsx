import { formatDuration } from '@bus-ticket-running/text';
import { Typography } from '@mui/material';
import { Chips, count, counted, PagedTable, Row, TextLink, useFilters } from '../../../kit/index.js';
import { runnerName } from '../eventWording.jsx';

const columnsOf = (event, category) => [
  { label: 'Rank', render: ({ rank }) => <b>#{count(rank)}</b> },
  { label: 'Runner', render: ({ displayName }) => runnerName(displayName) },
  {
    label: 'BIB',
    render: ({ bib }) => (
      <TextLink to={`/events/${event.id}/entrants?${new URLSearchParams({ search: bib })}`}>{bib}</TextLink>
    ),
  },
  { label: 'Time', numeric: true, render: ({ value }) => formatDuration(value) },
  {
    label: 'Pace',
    numeric: true,
    render: ({ value }) => `${formatDuration((value * 1000) / category.distanceM)} /km`,
  },
];

export function LeaderboardTab({ event }) {
  const [filters, setFilters] = useFilters({ categoryCode: undefined });
  const category = event.categories.find(({ code }) => code === filters.categoryCode) ?? event.categories[0];
  return (
    <>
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
        input={{ id: event.id, categoryCode: category.code }}
        idOf={(entry) => entry.bib}
        columns={columnsOf(event, category)}
        empty={
          event.kind === 'race'
            ? 'Nobody is ranked yet. Import the times under Results.'
            : 'Nobody is ranked yet.'
        }
      />
    </>
  );
}
