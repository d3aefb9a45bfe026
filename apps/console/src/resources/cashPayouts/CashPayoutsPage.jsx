import { KEEP_CURRENT } from '../../api/reads.js';
import {
  Chips,
  Command,
  dateTime,
  idr,
  Noted,
  Page,
  PagedTable,
  Pill,
  t,
  useFilters,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';

const CAUSES = { large: t('cashPayouts.large'), recent: t('cashPayouts.recent') };
const STATUS_NAMES = {
  waiting: t('cashPayouts.waiting'),
  approved: t('cashPayouts.approved'),
  declined: t('cashPayouts.declined'),
  paid: t('common.paid'),
};
const STATUS_TONES = { waiting: 'warn', approved: 'info', declined: 'bad', paid: 'good' };

const columns = [
  {
    label: t('common.rider'),
    render: ({ userId, riderName }) => <RiderLink userId={userId} name={riderName} />,
  },
  { label: t('common.amount'), numeric: true, render: (request) => idr(request.amountIdr) },
  { label: t('cashPayouts.why'), render: (request) => CAUSES[request.cause] },
  {
    label: t('cashPayouts.askedBy'),
    render: (request) => <Noted note={dateTime(request.createdAt)}>{request.cashierName}</Noted>,
  },
  {
    label: t('common.status'),
    render: ({ status, decidedByName }) => (
      <Noted note={decidedByName}>
        <Pill tone={STATUS_TONES[status]}>{STATUS_NAMES[status]}</Pill>
      </Noted>
    ),
  },
];

function decisionsOf({ id, status, amountIdr }) {
  if (status === 'paid') return null;
  const amount = idr(amountIdr);
  return (
    <>
      {status !== 'approved' && (
        <Command
          endpoint="decidePayout"
          input={{ id, status: 'approved' }}
          label={t('cashPayouts.approve')}
          confirm={() => t('cashPayouts.approveConfirm', { amount })}
          done={STATUS_NAMES.approved}
        />
      )}
      {status !== 'declined' && (
        <Command
          endpoint="decidePayout"
          input={{ id, status: 'declined' }}
          label={t('cashPayouts.decline')}
          danger
          confirm={() => t('cashPayouts.declineConfirm', { amount })}
          done={STATUS_NAMES.declined}
        />
      )}
    </>
  );
}

export default function CashPayoutsPage() {
  const [filters, setFilters] = useFilters({ status: undefined });
  return (
    <Page title={t('cashPayouts.cashPayouts')} intro={t('cashPayouts.intro')}>
      <Chips
        label={t('common.status')}
        all={t('common.all')}
        choices={STATUS_NAMES}
        value={filters.status}
        onChange={(status) => setFilters({ status })}
      />
      <PagedTable
        label={t('cashPayouts.cashPayouts')}
        endpoint="listPayoutRequests"
        input={filters}
        columns={columns}
        actions={decisionsOf}
        empty={t('cashPayouts.empty')}
        {...KEEP_CURRENT}
      />
    </Page>
  );
}
