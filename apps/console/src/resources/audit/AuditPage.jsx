import { Box } from '@mui/material';
import { useWholeList } from '../../api/reads.js';
import {
  asLabel,
  dateTime,
  FilterBar,
  idr,
  NETWORK_NAMES,
  Noted,
  Page,
  PagedTable,
  SelectFilter,
  useFilters,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';

function describeInput([name, value]) {
  const label = asLabel(name.replace(/Idr$/, ''));
  if (value === null) return [label, 'none'];
  if (name.endsWith('Idr')) return [label, idr(value)];
  if (/^(network)?code$/i.test(name) && Object.hasOwn(NETWORK_NAMES, value))
    return ['Network', NETWORK_NAMES[value]];
  if (typeof value === 'boolean') return [label, value ? 'yes' : 'no'];
  return [label, typeof value === 'object' ? JSON.stringify(value) : String(value)];
}

function Details({ entry: { input, recordName, person } }) {
  const { id, resultId, userId, priceId, ticketId, passwordSet, ...fields } = input;
  const record = id ?? resultId;
  return Object.entries({ ...fields, ...(record && !recordName && !person && { record }) })
    .map(describeInput)
    .map(([label, value]) => (
      <Box key={label} sx={{ typography: 'caption', overflowWrap: 'anywhere' }}>
        <Box component="span" sx={{ color: 'text.secondary' }}>
          {label}:
        </Box>{' '}
        {value}
      </Box>
    ));
}

/** One call makes several kinds of change to an operator, and these matter most to whoever reads the log. */
function describeAction({ action, input }) {
  const changes = [
    input.passwordSet && 'Reset password',
    input.resetSecondFactor && 'Reset authenticator',
    input.disabled === true && 'Disable operator',
    input.disabled === false && 'Enable operator',
  ].filter(Boolean);
  if (action === 'updateOperator' && changes.length > 0) return changes.join(', ');
  return asLabel(action).replace('gtfs', 'GTFS').replace('top up', 'top-up');
}

function describeSubject({ recordName, person }) {
  if (!person) return recordName;
  const { id, displayName, role } = person;
  return (
    <Noted note={recordName}>
      {role === 'rider' ? <RiderLink userId={id} name={displayName} /> : displayName}
    </Noted>
  );
}

const columns = [
  { label: 'Action', render: describeAction },
  { label: 'About', render: describeSubject },
  { label: 'When', render: (entry) => dateTime(entry.createdAt) },
  { label: 'By', render: (entry) => entry.operatorName },
  {
    label: 'Details',
    render: (entry) => <Details entry={entry} />,
  },
];

export default function AuditPage() {
  const [filters, setFilters] = useFilters({ operatorId: undefined });
  const { data: operators = [] } = useWholeList('listOperators');
  return (
    <Page
      title="Audit log"
      intro="Every change by an operator and every search for a rider, newest first. Nobody can edit it here."
    >
      <FilterBar>
        <SelectFilter
          label="Operator"
          all="Everyone"
          choices={operators.map(({ id, displayName }) => ({ id, name: displayName }))}
          value={filters.operatorId}
          onChange={(operatorId) => setFilters({ operatorId })}
        />
      </FilterBar>
      <PagedTable
        label="Audit log"
        endpoint="listAuditLog"
        input={filters}
        columns={columns}
        empty="Nothing is recorded here yet."
      />
    </Page>
  );
}
