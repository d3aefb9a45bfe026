import { Chips, FilterBar, Page, SearchFilter, useFilters } from '../../kit/index.js';
import { RedemptionTable, STATUS_NAMES } from './RedemptionTable.jsx';

function describeEmpty({ status, code }) {
  if (code) return 'Nobody has been given this code. Check that it is whole.';
  return status === 'requested' ? 'Nothing is waiting to be shipped.' : `Nothing has been ${status} yet.`;
}

export default function RedemptionsPage() {
  const [filters, setFilters] = useFilters({ status: 'requested', code: undefined });
  const { status, code } = filters;
  return (
    <Page title="Redemptions" intro="Parcels to ship, oldest first, and every code that was given out.">
      <FilterBar>
        <SearchFilter
          label="Find a voucher code"
          value={code}
          onChange={(typed) => setFilters({ code: typed })}
        />
        {!code && (
          <Chips
            label="Status"
            choices={STATUS_NAMES}
            value={status}
            onChange={(chosen) => setFilters({ status: chosen })}
          />
        )}
      </FilterBar>
      <RedemptionTable input={code ? { code } : { status }} empty={describeEmpty(filters)} />
    </Page>
  );
}
