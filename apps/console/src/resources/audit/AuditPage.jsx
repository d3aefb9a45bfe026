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
  t,
  useFilters,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';

function describeInput([name, value]) {
  const label = asLabel(name.replace(/Idr$/, ''));
  if (value === null) return [label, t('audit.noValue')];
  if (name.endsWith('Idr')) return [label, idr(value)];
  if (/^(network)?code$/i.test(name) && Object.hasOwn(NETWORK_NAMES, value))
    return [t('common.network'), NETWORK_NAMES[value]];
  if (typeof value === 'boolean') return [label, t(value ? 'audit.yes' : 'audit.no')];
  return [label, typeof value === 'object' ? JSON.stringify(value) : String(value)];
}

function Details({ line: { input, recordName, person } }) {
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
    input.passwordSet && t('audit.resetPassword'),
    input.resetSecondFactor && t('common.resetAuthenticator'),
    input.disabled === true && t('audit.disableOperator'),
    input.disabled === false && t('audit.enableOperator'),
  ].filter(Boolean);
  if (action === 'updateOperator' && changes.length > 0) return changes.join(', ');
  return t(`actions.${action}`, asLabel(action));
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
  { label: t('audit.action'), render: describeAction },
  { label: t('common.about'), render: describeSubject },
  { label: t('common.when'), render: (line) => dateTime(line.createdAt) },
  { label: t('common.by'), render: (line) => line.operatorName },
  {
    label: t('common.details'),
    render: (line) => <Details line={line} />,
  },
];

export default function AuditPage() {
  const [filters, setFilters] = useFilters({ operatorId: undefined });
  const { data: operators = [] } = useWholeList('listOperators');
  return (
    <Page title={t('audit.auditLog')} intro={t('audit.intro')}>
      <FilterBar>
        <SelectFilter
          label={t('audit.operator')}
          all={t('audit.everyone')}
          choices={operators.map(({ id, displayName }) => ({ id, name: displayName }))}
          value={filters.operatorId}
          onChange={(operatorId) => setFilters({ operatorId })}
        />
      </FilterBar>
      <PagedTable
        label={t('audit.auditLog')}
        endpoint="listAuditLog"
        input={filters}
        columns={columns}
        empty={t('audit.empty')}
      />
    </Page>
  );
}
