import { PaymentStatus } from '@bus-ticket-running/contract';
import {
  FilterBar,
  labelledChoices,
  NetworkChips,
  Page,
  SearchFilter,
  SelectFilter,
  t,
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
    <Page title={t('common.payments')} intro={t('payments.intro')}>
      <FilterBar>
        <NetworkChips
          all={t('common.all')}
          value={filters.networkCode}
          onChange={(networkCode) => setFilters({ networkCode })}
        />
        <SelectFilter
          label={t('common.for')}
          all={t('payments.anything')}
          choices={toChoices(PURPOSE_NAMES)}
          value={filters.purpose}
          onChange={(purpose) => setFilters({ purpose })}
        />
        <SelectFilter
          label={t('payments.method')}
          all={t('common.any')}
          choices={toChoices(METHOD_NAMES)}
          value={filters.method}
          onChange={(method) => setFilters({ method })}
        />
        <SelectFilter
          label={t('common.status')}
          all={t('common.any')}
          choices={STATUSES}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <SearchFilter
          label={t('payments.reference')}
          placeholder={t('payments.referenceHint')}
          value={filters.providerRef}
          onChange={(providerRef) => setFilters({ providerRef })}
        />
      </FilterBar>
      <PaymentTable
        filters={filters}
        empty={Object.values(filters).some(Boolean) ? t('payments.noMatch') : t('payments.nobodyHasPaidYet')}
      />
    </Page>
  );
}
