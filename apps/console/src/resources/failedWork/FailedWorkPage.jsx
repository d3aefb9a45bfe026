import { Stack, Typography } from '@mui/material';
import { asLabel, Command, dateTime, Page, PagedTable, t, TextLink } from '../../kit/index.js';

const QUEUE_TITLES = {
  refunds: t('failedWork.sendingARefund'),
  checkouts: t('failedWork.askingAboutACheckout'),
  'event-tasks': t('failedWork.updatingAnEventsEntrants'),
  'run-syncs': t('failedWork.sendingARun'),
};
const titleOf = ({ name }) => QUEUE_TITLES[name] ?? asLabel(name);

const LINKS = {
  paymentId: ['/payments', t('failedWork.openThePayment')],
  eventId: ['/events', t('failedWork.openTheEvent')],
  attractionId: ['/attractions', t('failedWork.openTheAttraction')],
  userId: ['/riders', t('failedWork.openTheRider')],
};

function SubjectPart({ field, value }) {
  if (!LINKS[field]) return <Typography variant="caption">{`${asLabel(field)}: ${value}`}</Typography>;
  const [path, label] = LINKS[field];
  return <TextLink to={`${path}/${value}`}>{label}</TextLink>;
}

const columns = [
  { label: t('failedWork.work'), render: titleOf },
  {
    label: t('common.about'),
    render: ({ subject }) => (
      <Stack>
        {Object.entries(subject).map(([field, value]) => (
          <SubjectPart key={field} field={field} value={value} />
        ))}
      </Stack>
    ),
  },
  { label: t('failedWork.lastError'), render: (work) => work.lastError },
  { label: t('failedWork.attempts'), render: (work) => work.attempts, numeric: true },
  { label: t('failedWork.waitingSince'), render: (work) => dateTime(work.dueAt) },
  {
    label: t('failedWork.nextAttempt'),
    render: (work) => (work.retryAt ? dateTime(work.retryAt) : t('failedWork.onItsTimer')),
  },
];

const retry = (work) =>
  work.retryAt && (
    <Command
      label={t('common.retry')}
      title={titleOf(work)}
      endpoint="retryFailedWork"
      input={{ id: work.id }}
      confirm={() => t('failedWork.retryConfirm')}
      done={t('failedWork.retried')}
    />
  );

export default function FailedWorkPage() {
  return (
    <Page title={t('failedWork.failedWork')} intro={t('failedWork.intro')}>
      <PagedTable
        label={t('failedWork.failedWork')}
        endpoint="listFailedWork"
        refetchInterval={3000}
        columns={columns}
        actions={retry}
        empty={t('failedWork.nothingIsFailing')}
      />
    </Page>
  );
}
