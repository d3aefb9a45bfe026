import { Stack, Typography } from '@mui/material';
import { asLabel, Command, dateTime, Page, PagedTable, TextLink } from '../../kit/index.js';

const QUEUE_TITLES = {
  refunds: 'Sending a refund',
  checkouts: 'Asking about a checkout',
  'event-tasks': 'Updating an event’s entrants',
  'run-syncs': 'Sending a run',
};
const titleOf = ({ name }) => QUEUE_TITLES[name] ?? asLabel(name);

const LINKS = {
  paymentId: ['/payments', 'Open the payment'],
  eventId: ['/events', 'Open the event'],
  attractionId: ['/attractions', 'Open the attraction'],
  userId: ['/riders', 'Open the rider'],
};

function SubjectPart({ field, value }) {
  if (!LINKS[field]) return <Typography variant="caption">{`${asLabel(field)}: ${value}`}</Typography>;
  const [path, label] = LINKS[field];
  return <TextLink to={`${path}/${value}`}>{label}</TextLink>;
}

const columns = [
  { label: 'Work', render: titleOf },
  {
    label: 'About',
    render: ({ subject }) => (
      <Stack>
        {Object.entries(subject).map(([field, value]) => (
          <SubjectPart key={field} field={field} value={value} />
        ))}
      </Stack>
    ),
  },
  { label: 'Last error', render: (work) => work.lastError },
  { label: 'Attempts', render: (work) => work.attempts, numeric: true },
  { label: 'Waiting since', render: (work) => dateTime(work.dueAt) },
  { label: 'Next attempt', render: (work) => (work.retryAt ? dateTime(work.retryAt) : 'On its timer') },
];

const retry = (work) =>
  work.retryAt && (
    <Command
      label="Retry"
      title={titleOf(work)}
      endpoint="retryFailedWork"
      input={{ id: work.id }}
      confirm={() => 'Try this again without waiting? Nothing is paid or refunded twice.'}
      done="It is due again, and leaves this list once it succeeds"
    />
  );

export default function FailedWorkPage() {
  return (
    <Page
      title="Failed work"
      intro="What the server could not finish in the background. It keeps trying, so mend the cause and the list empties."
    >
      <PagedTable
        label="Failed work"
        endpoint="listFailedWork"
        refetchInterval={3000}
        columns={columns}
        actions={retry}
        empty="Nothing is failing."
      />
    </Page>
  );
}
