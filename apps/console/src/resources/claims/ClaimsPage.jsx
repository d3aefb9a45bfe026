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
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { CAUSE_NAMES, PayOut } from './PayOut.jsx';

const columns = [
  {
    label: 'Account',
    render: ({ userId, cause }) => <TextLink to={`/riders/${userId}`}>{CAUSE_NAMES[cause]}</TextLink>,
  },
  { label: 'Since', render: (claim) => dateTime(claim.createdAt) },
  { label: 'Amount', numeric: true, render: (claim) => idr(claim.amountIdr) },
  {
    label: 'Status',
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
    <Section title="All claims">
      <Chips
        label="Status"
        all="All"
        choices={{ owed: 'Owed', paid: 'Paid' }}
        value={filters.status}
        onChange={(status) => setFilters({ status })}
      />
      <PagedTable
        label="Refund claims"
        endpoint="listClaims"
        input={filters}
        columns={columns}
        empty="There is no claim here."
      />
    </Section>
  );
}

export default function ClaimsPage() {
  return (
    <Page
      title="Refund claims"
      intro="The balance of a deleted or suspended account is paid in cash, once, to whoever brings its claim code."
    >
      <PayOut />
      {mayCall('listClaims') && <AllClaims />}
    </Page>
  );
}
