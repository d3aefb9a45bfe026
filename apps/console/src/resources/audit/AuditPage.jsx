import { Box } from '@mui/material';
import { useWholeList } from '../../api/reads.js';
import {
  asLabel,
  dateTime,
  FilterBar,
  idr,
  NETWORK_NAMES,
  Page,
  PagedTable,
  SelectFilter,
  TextLink,
  useFilters,
} from '../../kit/index.js';

function describeInput([name, value]) {
  if (name === 'userId')
    return [
      'Rider',
      <TextLink key={name} to={`/riders/${value}`}>
        Open their pass
      </TextLink>,
    ];
  const label = asLabel(name.replace(/Idr$/, ''));
  if (value === null) return [label, 'none'];
  if (name.endsWith('Idr')) return [label, idr(value)];
  if (/^(network)?code$/i.test(name) && Object.hasOwn(NETWORK_NAMES, value))
    return ['Network', NETWORK_NAMES[value]];
  if (typeof value === 'boolean') return [label, value ? 'yes' : 'no'];
  return [label, typeof value === 'object' ? JSON.stringify(value) : String(value)];
}

function Details({
  entry: {
    action,
    input: { id, resultId, ...fields },
  },
}) {
  // The entry is about the record that it names, or else the one that it made or found.
  const recordId = id ?? resultId;
  const subject = action === 'findRider' ? { userId: recordId } : { record: recordId };
  const shown = { ...fields, ...(recordId && recordId !== fields.userId && subject) };
  return Object.entries(shown)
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

const columns = [
  {
    label: 'Action',
    render: (entry) => asLabel(entry.action).replace('gtfs', 'GTFS').replace('top up', 'top-up'),
  },
  { label: 'When', render: (entry) => dateTime(entry.createdAt) },
  { label: 'Operator', render: (entry) => entry.operatorName },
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
