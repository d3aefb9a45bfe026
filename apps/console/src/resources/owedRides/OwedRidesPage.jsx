import { NetworkChips, Page, PagedTable, useFilters } from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { RefundTrip, tripColumns } from '../riders/trips.jsx';

const columns = [
  { label: 'Rider', render: (trip) => <RiderLink userId={trip.userId} name={trip.riderName} /> },
  ...tripColumns,
];

export default function OwedRidesPage() {
  const [filters, setFilters] = useFilters({ networkCode: undefined });
  return (
    <Page
      title="Owed rides"
      intro="Rides made with no signal that the balance could not cover on arrival. The rider's next top-up pays them, and until then they cannot board offline."
    >
      <NetworkChips
        all="Both"
        value={filters.networkCode}
        onChange={(networkCode) => setFilters({ networkCode })}
      />
      <PagedTable
        label="Owed rides"
        endpoint="listOwedRides"
        input={filters}
        columns={columns}
        actions={(trip) => <RefundTrip trip={trip} />}
        empty="Every ride is paid for."
      />
    </Page>
  );
}
