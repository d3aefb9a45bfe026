import { Chips, FilterBar, nameOfCode, Page, SearchFilter, t, useFilters } from '../../kit/index.js';
import { RedemptionTable, STATUS_NAMES } from './RedemptionTable.jsx';

function describeEmpty({ status, code }) {
  if (code) return t('redemptions.noSuchCode');
  return status === 'requested'
    ? t('redemptions.noneToShip')
    : t('redemptions.noneYet', { status: nameOfCode(status).toLowerCase() });
}

export default function RedemptionsPage() {
  const [filters, setFilters] = useFilters({ status: 'requested', code: undefined });
  const { status, code } = filters;
  return (
    <Page title={t('common.redemptions')} intro={t('redemptions.intro')}>
      <FilterBar>
        <SearchFilter
          label={t('redemptions.findAVoucherCode')}
          value={code}
          onChange={(typed) => setFilters({ code: typed })}
        />
        {!code && (
          <Chips
            label={t('common.status')}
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
