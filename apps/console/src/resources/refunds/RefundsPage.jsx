import { REFUND_STAGES } from '@bus-ticket-running/contract';
import { stageOfRefund } from '@bus-ticket-running/rules';
import { Typography } from '@mui/material';
import { TextInput } from 'react-admin';
import { useRead } from '../../api/reads.js';
import {
  Chips,
  Command,
  count,
  dateTime,
  DownloadCsv,
  idr,
  Loaded,
  MAIN_BUTTON,
  Noted,
  Page,
  PagedTable,
  Section,
  t,
  Table,
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { nameOfBatch, RefundState } from './RefundState.jsx';

const STAGE_NAMES = Object.fromEntries(
  ['owed', ...REFUND_STAGES].map((stage) => [stage, t(`refunds.stages.${stage}`)]),
);
const nameOfAccount = ({ provider, number }) => `${provider} ${number}`;

const columns = [
  {
    label: t('common.rider'),
    render: ({ userId, riderName }) => <RiderLink userId={userId} name={riderName} />,
  },
  {
    label: t('common.for'),
    render: ({ paymentId, description, createdAt }) => (
      <Noted note={dateTime(createdAt)}>
        {paymentId ? (
          <TextLink to={`/payments/${paymentId}`}>{description}</TextLink>
        ) : (
          t('refunds.withdrawn')
        )}
      </Noted>
    ),
  },
  {
    label: t('refunds.account'),
    render: ({ account }) => account && <Noted note={account.holder}>{nameOfAccount(account)}</Noted>,
  },
  { label: t('common.amount'), numeric: true, render: (refund) => idr(refund.amountIdr) },
  { label: t('common.status'), render: (refund) => <RefundState refund={refund} /> },
];

const batchColumns = [
  { label: t('refunds.batch'), render: (batch) => nameOfBatch(batch.id) },
  { label: t('refunds.transfers'), numeric: true, render: (batch) => count(batch.count) },
  { label: t('common.amount'), numeric: true, render: (batch) => idr(batch.totalIdr) },
];

function RefundCommands({ refund }) {
  const { id, batchId, status, sentAt, isStopped } = refund;
  const amount = idr(refund.amountIdr);
  if (status === 'sending' && !sentAt && !isStopped) {
    return (
      <Command
        danger
        endpoint="stopSendingRefund"
        input={{ id }}
        label={t('refunds.stop')}
        confirm={() => t('refunds.stopConfirm', { amount })}
      />
    );
  }
  if (stageOfRefund(refund) !== 'at_bank') return null;
  const transfer = { amount, account: nameOfAccount(refund.account) };
  return (
    <>
      <Command
        endpoint="markTransferPaid"
        input={{ id, batchId }}
        label={t('refunds.markPaid')}
        confirm={() => t('refunds.paidConfirm', transfer)}
      >
        <TextInput source="reference" label={t('refunds.reference')} autoComplete="off" autoFocus />
      </Command>
      <Command
        danger
        endpoint="markTransferFailed"
        input={{ id, batchId }}
        label={t('refunds.markFailed')}
        confirm={() => t('refunds.failedConfirm', transfer)}
      />
    </>
  );
}

const Batches = ({ batches }) => (
  <Section title={t('refunds.batches')}>
    <Typography variant="body2" color="textSecondary">
      {t('refunds.batchesHint')}
    </Typography>
    <Table
      label={t('refunds.batches')}
      rows={batches}
      columns={batchColumns}
      actions={({ id }) => (
        <DownloadCsv
          endpoint="exportTransfers"
          input={{ id }}
          fileName={`transfers-${nameOfBatch(id)}.csv`}
        />
      )}
    />
  </Section>
);

export default function RefundsPage() {
  const [filters, setFilters] = useFilters({ stage: 'owed' });
  const batches = useRead('listTransferBatches');
  const waitingCount = batches.data?.waitingCount;
  return (
    <Page
      title={t('common.refunds')}
      intro={t('refunds.intro')}
      actions={
        <Command
          endpoint="startTransfers"
          input={{}}
          label={t('refunds.start')}
          button={{ ...MAIN_BUTTON, disabled: !waitingCount }}
          confirm={() => t('refunds.startConfirm', { waiting: count(waitingCount) })}
        />
      }
    >
      <Loaded query={batches}>{({ items }) => items.length > 0 && <Batches batches={items} />}</Loaded>
      <Chips
        label={t('common.status')}
        choices={STAGE_NAMES}
        value={filters.stage}
        onChange={(stage) => setFilters({ stage })}
      />
      <PagedTable
        label={t('common.refunds')}
        endpoint="listAllRefunds"
        input={filters}
        columns={columns}
        actions={(refund) => <RefundCommands refund={refund} />}
        empty={t('refunds.empty')}
      />
    </Page>
  );
}
