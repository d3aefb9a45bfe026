import { REVIEW_SEC_PER_KM } from '@bus-ticket-running/rules';
import { formatDuration, formatPace } from '@bus-ticket-running/text';
import { Box } from '@mui/material';
import { useParams } from 'react-router-dom';
import { useRead } from '../../api/reads.js';
import {
  Columns,
  Command,
  Figure,
  Loaded,
  MAIN_BUTTON,
  Page,
  Pill,
  Section,
  SIDE_BUTTON,
  t,
  Table,
  TextLink,
} from '../../kit/index.js';
import { atVenue, km, runnerName } from '../events/eventWording.jsx';
import { REVIEWS } from './reviewWording.js';

const splitColumns = [
  {
    label: t('heldRuns.km'),
    render: ({ id, distanceM }) =>
      distanceM === 1000 ? id : t('heldRuns.lastStretch', { distance: km(distanceM) }),
  },
  {
    label: t('heldRuns.pace'),
    numeric: true,
    render: ({ paceSecPerKm }) =>
      paceSecPerKm < REVIEW_SEC_PER_KM ? (
        <Pill tone="warn">{formatPace(paceSecPerKm)}</Pill>
      ) : (
        formatPace(paceSecPerKm)
      ),
  },
  {
    label: t('heldRuns.rise'),
    numeric: true,
    render: ({ elevChangeM }) => (elevChangeM === null ? '–' : `${elevChangeM} m`),
  },
  { label: t('heldRuns.heartRate'), numeric: true, render: ({ avgHr }) => avgHr ?? '–' },
];

function Verdicts({ run }) {
  const whose = t('heldRuns.runOf', { runnerName: runnerName(run.runnerName) });
  const verdict = (isApproved) => ({ endpoint: 'reviewRun', input: { id: run.id, isApproved } });
  return (
    <>
      {run.review !== 'rejected' && (
        <Command
          {...verdict(false)}
          danger
          label={t('heldRuns.doNotCount')}
          confirm={() => t('heldRuns.rejectConfirm', { run: whose, eventName: run.eventName })}
          button={SIDE_BUTTON}
          done={t('heldRuns.rejected')}
        />
      )}
      {run.review !== 'approved' && (
        <Command
          {...verdict(true)}
          label={t('heldRuns.countIt')}
          confirm={() => t('heldRuns.approveConfirm', { run: whose, eventName: run.eventName })}
          button={MAIN_BUTTON}
          done={t('heldRuns.theRunCounts')}
        />
      )}
    </>
  );
}

const Details = ({ run }) => (
  <>
    <Columns minWidth={136}>
      <Figure
        gold
        label={t('heldRuns.fastestKm')}
        value={formatDuration(run.fastestKmSec)}
        note={t('heldRuns.anywhereInTheRun')}
      />
      <Figure label={t('common.distance')} value={km(run.distanceM)} />
      <Figure label={t('heldRuns.movingTime')} value={formatDuration(run.movingSec)} />
      {run.raceSec !== null && <Figure label={t('heldRuns.raceTime')} value={formatDuration(run.raceSec)} />}
    </Columns>
    <Box sx={{ maxWidth: 720 }}>
      <Section title={t('heldRuns.splits')}>
        <Table
          label={t('heldRuns.paceOfEachKilometre')}
          fitsPhone
          rows={run.splits.map((split, index) => ({ ...split, id: index + 1 }))}
          columns={splitColumns}
        />
      </Section>
    </Box>
  </>
);

export default function HeldRunPage() {
  const { id } = useParams();
  const query = useRead('getHeldRun', { id });
  const { data: run } = query;
  return (
    <Page
      title={run ? runnerName(run.runnerName) : t('heldRuns.run')}
      back={{ to: '/held-runs', label: t('heldRuns.runsToReview') }}
      intro={
        run && (
          <>
            {run.eventName} ·{' '}
            <TextLink to={`/events/${run.eventId}/entrants/${run.registrationId}`}>{run.bib}</TextLink> ·{' '}
            {atVenue(run.startedAt, run)}{' '}
            <Pill tone={REVIEWS[run.review].tone}>{REVIEWS[run.review].name}</Pill>
          </>
        )
      }
      actions={run && <Verdicts run={run} />}
    >
      <Loaded query={query}>{() => <Details run={run} />}</Loaded>
    </Page>
  );
}
