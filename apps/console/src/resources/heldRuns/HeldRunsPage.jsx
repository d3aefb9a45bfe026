import { REVIEW_SEC_PER_KM } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { Chips, Noted, Page, PagedTable, TextLink, useFilters } from '../../kit/index.js';
import { atVenue, km, runnerName } from '../events/eventWording.jsx';
import { REVIEWS } from './reviewWording.js';

const CHOICES = Object.fromEntries(Object.entries(REVIEWS).map(([review, { name }]) => [review, name]));

const columns = [
  {
    label: 'Runner',
    render: (run) => (
      <Noted note={run.bib}>
        <TextLink to={`/held-runs/${run.id}`}>{runnerName(run.runnerName)}</TextLink>
      </Noted>
    ),
  },
  { label: 'Event', render: (run) => <Noted note={atVenue(run.startedAt, run)}>{run.eventName}</Noted> },
  { label: 'Distance', numeric: true, render: (run) => km(run.distanceM) },
  { label: 'Moving time', numeric: true, render: (run) => formatDuration(run.movingSec) },
  { label: 'Fastest km', numeric: true, render: (run) => <b>{formatDuration(run.fastestKmSec)}</b> },
];

export default function HeldRunsPage() {
  const [filters, setFilters] = useFilters({ review: 'held' });
  const review = Object.hasOwn(REVIEWS, filters.review) ? filters.review : 'held';
  return (
    <Page
      title="Runs to review"
      intro={`A recorded run with a kilometre faster than ${formatDuration(REVIEW_SEC_PER_KM)} stays off the leaderboard until you count it. Open one to see its splits.`}
    >
      <Chips
        label="Review"
        choices={CHOICES}
        value={review}
        onChange={(chosen) => setFilters({ review: chosen })}
      />
      <PagedTable
        label="Runs to review"
        endpoint="listHeldRuns"
        input={{ review }}
        columns={columns}
        empty={REVIEWS[review].empty}
      />
    </Page>
  );
}
