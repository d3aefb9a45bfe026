import { mayCall } from '../../api/session.js';
import {
  Chips,
  dateTime,
  idr,
  Noted,
  Page,
  PagedTable,
  Section,
  StatusPill,
  t,
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { causeName, PayOut } from './PayOut.jsx';

const columns = [
  {
    label: t('claims.account'),
    render: ({ userId, cause }) => <TextLink to={`/riders/${userId}`}>{causeName(cause)}</TextLink>,
  },
  { label: t('common.since'), render: (claim) => dateTime(claim.createdAt) },
  { label: t('common.amount'), numeric: true, render: (claim) => idr(claim.amountIdr) },
  {
    label: t('common.status'),
    render: ({ paidAt, paidByName }) => (
      <Noted note={paidAt && `${paidByName}, ${dateTime(paidAt)}`}>
        <StatusPill status={paidAt ? 'paid' : 'owed'} />
      </Noted>
    ),
  },
];

function AllClaims() {
  const [filters, setFilters] = useFilters({ status: undefined });
  return (
    <Section title={t('claims.allClaims')}>
      <Chips
        label={t('common.status')}
        all={t('common.all')}
        choices={{ owed: t('claims.owed'), paid: t('common.paid') }}
        value={filters.status}
        onChange={(status) => setFilters({ status })}
      />
      <PagedTable
        label={t('claims.refundClaims')}
        endpoint="listClaims"
        input={filters}
        columns={columns}
        empty={t('claims.empty')}
      />
    </Section>
  );
}

export default function ClaimsPage() {
  return (
    <Page title={t('claims.refundClaims')} intro={t('claims.intro')}>
      {mayCall('findClaim') && <PayOut />}
      {mayCall('listClaims') && <AllClaims />}
    </Page>
  );
}
