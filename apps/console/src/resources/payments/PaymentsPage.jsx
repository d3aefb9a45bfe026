import { PaymentStatus } from '@bus-ticket-running/contract';
import {
  FilterBar,
  labelledChoices,
  NetworkChips,
  Page,
  SearchFilter,
  SelectFilter,
  toChoices,
  useFilters,
} from '../../kit/index.js';
import { METHOD_NAMES, PaymentTable, PURPOSE_NAMES } from './PaymentTable.jsx';

const STATUSES = labelledChoices(PaymentStatus.options);

export default function PaymentsPage() {
  const [filters, setFilters] = useFilters({
    networkCode: undefined,
    purpose: undefined,
    method: undefined,
    status: undefined,
    providerRef: undefined,
  });
  return (
    <Page
      title="Payments"
      intro="Money paid by checkout or in cash, newest first. Open a top-up to refund it."
    >
      <FilterBar>
        <NetworkChips
          all="All"
          value={filters.networkCode}
          onChange={(networkCode) => setFilters({ networkCode })}
        />
        <SelectFilter
          label="For"
          all="Anything"
          choices={toChoices(PURPOSE_NAMES)}
          value={filters.purpose}
          onChange={(purpose) => setFilters({ purpose })}
        />
        <SelectFilter
          label="Method"
          all="Any"
          choices={toChoices(METHOD_NAMES)}
          value={filters.method}
          onChange={(method) => setFilters({ method })}
        />
        <SelectFilter
          label="Status"
          all="Any"
          choices={STATUSES}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <SearchFilter
          label="Reference"
          placeholder="From a receipt or statement"
          value={filters.providerRef}
          onChange={(providerRef) => setFilters({ providerRef })}
        />
      </FilterBar>
      <PaymentTable
        filters={filters}
        empty={
          Object.values(filters).some(Boolean) ? 'No payment matches these filters.' : 'Nobody has paid yet.'
        }
      />
    </Page>
  );
}
