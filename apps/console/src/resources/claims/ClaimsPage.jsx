import { mayCall } from '../../api/session.js';
import {
  Chips,
  dateTime,
  idr,
  Noted,
  Page,
  PagedTable,
  say,
  Section,
  StatusPill,
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { causeName, PayOut } from './PayOut.jsx';

const columns = [
  {
    label: 'Account',
    render: ({ userId, cause }) => <TextLink to={`/riders/${userId}`}>{causeName(cause)}</TextLink>,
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
      title={say('Refund claims', 'Klaim dana')}
      intro={say(
        'The balance of a deleted or suspended account is paid in cash, once, to whoever brings its claim code.',
        'Saldo akun yang dihapus atau ditangguhkan dibayarkan tunai, satu kali, kepada pembawa kode klaimnya.',
      )}
    >
      <PayOut />
      {mayCall('listClaims') && <AllClaims />}
    </Page>
  );
}
