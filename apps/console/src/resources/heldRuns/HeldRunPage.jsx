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
  Table,
  TextLink,
} from '../../kit/index.js';
import { atVenue, km, runnerName } from '../events/eventWording.jsx';
import { REVIEWS } from './reviewWording.js';

const splitColumns = [
  { label: 'Km', render: ({ id, distanceM }) => (distanceM === 1000 ? id : `Last ${km(distanceM)}`) },
  {
    label: 'Pace',
    numeric: true,
    render: ({ paceSecPerKm }) =>
      paceSecPerKm < REVIEW_SEC_PER_KM ? (
        <Pill tone="warn">{formatPace(paceSecPerKm)}</Pill>
      ) : (
        formatPace(paceSecPerKm)
      ),
  },
  {
    label: 'Rise',
    numeric: true,
    render: ({ elevChangeM }) => (elevChangeM === null ? '–' : `${elevChangeM} m`),
  },
  { label: 'Heart rate', numeric: true, render: ({ avgHr }) => avgHr ?? '–' },
];

function Verdicts({ run }) {
  const whose = `${runnerName(run.runnerName)}'s run`;
  const verdict = (isApproved) => ({ endpoint: 'reviewRun', input: { id: run.id, isApproved } });
  return (
    <>
      {run.review !== 'rejected' && (
        <Command
          {...verdict(false)}
          danger
          label="Do not count"
          confirm={() => `${whose} will not count for ${run.eventName}. They keep the run, and are told.`}
          button={SIDE_BUTTON}
          done="The run does not count"
        />
      )}
      {run.review !== 'approved' && (
        <Command
          {...verdict(true)}
          label="Count it"
          confirm={() => `${whose} will count for ${run.eventName}, and they are told.`}
          button={MAIN_BUTTON}
          done="The run counts"
        />
      )}
    </>
  );
}

const Details = ({ run }) => (
  <>
    <Columns minWidth={136}>
      <Figure gold label="Fastest km" value={formatDuration(run.fastestKmSec)} note="Anywhere in the run" />
      <Figure label="Distance" value={km(run.distanceM)} />
      <Figure label="Moving time" value={formatDuration(run.movingSec)} />
      {run.raceSec !== null && <Figure label="Race time" value={formatDuration(run.raceSec)} />}
    </Columns>
    <Box sx={{ maxWidth: 720 }}>
      <Section title="Splits">
        <Table
          label="Pace of each kilometre"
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
      title={run ? runnerName(run.runnerName) : 'Run'}
      back={{ to: '/held-runs', label: 'Runs to review' }}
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
