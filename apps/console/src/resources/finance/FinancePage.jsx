import { BALANCE_MOVEMENTS } from '@bus-ticket-running/contract';
import { startOfDate, WIB, zoneOfNetwork } from '@bus-ticket-running/rules';
import { formatInZone } from '@bus-ticket-running/text';
import { Stack } from '@mui/material';
import { useRead } from '../../api/reads.js';
import { Chart } from '../../kit/Chart.jsx';
import {
  Chips,
  colors,
  Columns,
  count,
  DownloadCsv,
  Facts,
  Figure,
  FilterBar,
  Grid,
  idr,
  language,
  Loaded,
  NetworkChips,
  Page,
  Panel,
  PeriodFilter,
  Section,
  signedIdr,
  t,
  useReportFilters,
} from '../../kit/index.js';
import { describeSettlement, MOVEMENT_NAMES, toppedUpIdr } from './figures.js';

const UNITS = { day: t('finance.day'), month: t('finance.month') };

const FLOW_SERIES = [
  { key: 'toppedUpIdr', name: t('common.toppedUp'), color: colors.accentBright },
  { key: 'salesIdr', name: t('common.sales'), color: colors.info },
];
const BALANCE_SERIES = [{ key: 'closingIdr', name: t('finance.closingBalance'), color: colors.good }];

function periodName(period) {
  const isMonth = period.length === 'YYYY-MM'.length;
  return formatInZone(
    startOfDate(isMonth ? `${period}-01` : period, WIB),
    WIB,
    language,
    isMonth ? 'MMM YYYY' : 'D MMM',
  );
}

const balanceLines = (row) => ({
  [t('finance.openingBalance')]: idr(row.openingIdr),
  ...Object.fromEntries(BALANCE_MOVEMENTS.map((name) => [MOVEMENT_NAMES[name], signedIdr(row[name])])),
  [t('finance.closingBalance')]: idr(row.closingIdr),
});

const otherLines = (row) => ({
  [t('finance.ticketsByCheckout')]: idr(row.checkoutTicketsIdr),
  [t('finance.checkoutTicketsRefunded')]: idr(row.checkoutTicketRefundsIdr),
  [t('finance.refundClaimsPaidOut')]: idr(row.claimsPaidIdr),
  [t('finance.owedToOtherNetwork')]: idr(row.owedToOtherNetworkIdr),
  [t('finance.freeEventTickets')]: count(row.eventTickets),
  [t('finance.ridesOnEventTickets')]: count(row.eventTicketRides),
});

/** The operator's side of what riders spent, so the balances' signs are turned round. */
const salesLines = (row) => ({
  [t('common.fares')]: signedIdr(0 - row.faresIdr),
  [t('finance.ticketsFromBalances')]: signedIdr(0 - row.ticketsIdr),
  [t('finance.ticketsByCheckout')]: signedIdr(row.checkoutTicketsIdr),
  [t('finance.refundsToBalances')]: signedIdr(0 - row.refundsInIdr),
  [t('finance.checkoutTicketsRefunded')]: signedIdr(row.checkoutTicketRefundsIdr),
  [t('common.sales')]: idr(row.salesIdr),
});

const allLines = (row) => ({
  ...balanceLines(row),
  ...otherLines(row),
  [t('common.sales')]: idr(row.salesIdr),
});
const cellsOf = (row) =>
  Object.values(allLines(row)).map((text) => ({
    text,
    sx: /[1-9]/.test(text) ? null : { color: colors.muted },
  }));

function Report({ report: { networkCode, rows, total }, by }) {
  const points = rows.map((row) => ({
    name: periodName(row.period),
    toppedUpIdr: toppedUpIdr(row),
    salesIdr: row.salesIdr,
    closingIdr: row.closingIdr,
  }));
  return (
    <>
      <Columns minWidth={190}>
        <Figure gold label={t('common.sales')} value={idr(total.salesIdr)} note={t('finance.salesNote')} />
        <Figure
          label={t('common.toppedUp')}
          value={idr(toppedUpIdr(total))}
          note={t('finance.cashNote', { counterTopUps: idr(total.counterTopUpsIdr) })}
        />
        <Figure
          label={t('common.heldForRiders')}
          value={idr(total.closingIdr)}
          note={t('finance.heldNote')}
        />
        <Figure {...describeSettlement(networkCode, total)} note={t('finance.movesNote')} />
      </Columns>
      <Columns>
        <Section title={t('finance.topUpsAndSales')}>
          <Chart
            label={t('finance.salesChart', { unit: UNITS[by] })}
            rows={points}
            series={FLOW_SERIES}
            format={idr}
          />
        </Section>
        <Section title={t('common.heldForRiders')}>
          <Chart
            label={t('finance.balanceChart', { unit: UNITS[by] })}
            rows={points}
            series={BALANCE_SERIES}
            format={idr}
            lines
          />
        </Section>
      </Columns>
      <Columns>
        <Section title={t('finance.ridersBalances')}>
          <Panel sx={{ py: 1 }}>
            <Facts of={balanceLines(total)} />
          </Panel>
        </Section>
        <Stack gap={2}>
          <Section title={t('finance.whatMakesUpSales')}>
            <Panel sx={{ py: 1 }}>
              <Facts of={salesLines(total)} />
            </Panel>
          </Section>
          <Section title={t('finance.outsideTheBalances')}>
            <Panel sx={{ py: 1 }}>
              <Facts of={otherLines(total)} />
            </Panel>
          </Section>
        </Stack>
      </Columns>
      <Section title={t('finance.byUnit', { unit: UNITS[by] })}>
        <Grid
          label={t('finance.figuresByUnit', { unit: UNITS[by] })}
          corner={by}
          headings={Object.keys(allLines(total))}
          rows={[
            ...rows.map((row) => ({ id: row.period, heading: periodName(row.period), cells: cellsOf(row) })),
            { id: 'total', heading: t('common.total'), cells: cellsOf(total), strong: true },
          ]}
        />
      </Section>
    </>
  );
}

export default function FinancePage() {
  const [filters, setFilters, period] = useReportFilters({ by: 'day' });
  const { networkCode, from, to, by } = filters;
  const query = useRead('getFinanceReport', filters);
  return (
    <Page
      title={t('finance.financeReport')}
      intro={t('finance.intro', { zone: zoneOfNetwork(networkCode).name })}
      actions={
        <DownloadCsv
          endpoint="exportFinanceReport"
          input={filters}
          fileName={`finance-${networkCode}-${from}-to-${to}.csv`}
          disabled={!query.data}
        />
      }
    >
      <FilterBar>
        <NetworkChips value={networkCode} onChange={(code) => setFilters({ networkCode: code })} />
        <Chips
          label={t('finance.rows')}
          choices={{ day: t('finance.daily'), month: t('finance.monthly') }}
          value={by}
          onChange={(value) => setFilters({ by: value })}
        />
        <PeriodFilter {...period} />
      </FilterBar>
      <Loaded query={query}>{(report) => <Report report={report} by={by} />}</Loaded>
    </Page>
  );
}
