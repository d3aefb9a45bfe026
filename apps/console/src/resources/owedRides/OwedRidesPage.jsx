import { NetworkChips, Page, PagedTable, t, useFilters } from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { RefundTrip, tripColumns } from '../riders/trips.jsx';

const columns = [
  { label: t('common.rider'), render: (trip) => <RiderLink userId={trip.userId} name={trip.riderName} /> },
  ...tripColumns,
];

export default function OwedRidesPage() {
  const [filters, setFilters] = useFilters({ networkCode: undefined });
  return (
    <Page title={t('owedRides.owedRides')} intro={t('owedRides.intro')}>
      <NetworkChips
        all={t('common.both')}
        value={filters.networkCode}
        onChange={(networkCode) => setFilters({ networkCode })}
      />
      <PagedTable
        label={t('owedRides.owedRides')}
        endpoint="listOwedRides"
        input={filters}
        columns={columns}
        actions={(trip) => <RefundTrip trip={trip} />}
        empty={t('owedRides.empty')}
      />
    </Page>
  );
}
