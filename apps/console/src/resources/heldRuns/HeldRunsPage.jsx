import { REVIEW_SEC_PER_KM } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { Chips, Noted, Page, PagedTable, t, TextLink, useFilters } from '../../kit/index.js';
import { atVenue, km, runnerName } from '../events/eventWording.jsx';
import { REVIEWS } from './reviewWording.js';

const CHOICES = Object.fromEntries(Object.entries(REVIEWS).map(([review, { name }]) => [review, name]));

const columns = [
  {
    label: t('common.runner'),
    render: (run) => (
      <Noted note={run.bib}>
        <TextLink to={`/held-runs/${run.id}`}>{runnerName(run.runnerName)}</TextLink>
      </Noted>
    ),
  },
  {
    label: t('common.event'),
    render: (run) => <Noted note={atVenue(run.startedAt, run)}>{run.eventName}</Noted>,
  },
  { label: t('common.distance'), numeric: true, render: (run) => km(run.distanceM) },
  { label: t('heldRuns.movingTime'), numeric: true, render: (run) => formatDuration(run.movingSec) },
  {
    label: t('heldRuns.fastestKm'),
    numeric: true,
    render: (run) => <b>{formatDuration(run.fastestKmSec)}</b>,
  },
];

export default function HeldRunsPage() {
  const [filters, setFilters] = useFilters({ review: 'held' });
  const review = Object.hasOwn(REVIEWS, filters.review) ? filters.review : 'held';
  return (
    <Page
      title={t('heldRuns.runsToReview')}
      intro={t('heldRuns.intro', { pace: formatDuration(REVIEW_SEC_PER_KM) })}
    >
      <Chips
        label={t('common.review')}
        choices={CHOICES}
        value={review}
        onChange={(chosen) => setFilters({ review: chosen })}
      />
      <PagedTable
        label={t('heldRuns.runsToReview')}
        endpoint="listHeldRuns"
        input={{ review }}
        columns={columns}
        empty={REVIEWS[review].empty}
      />
    </Page>
  );
}
