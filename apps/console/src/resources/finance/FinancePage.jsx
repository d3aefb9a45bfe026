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
  Loaded,
  NetworkChips,
  Page,
  Panel,
  PeriodFilter,
  Section,
  signedIdr,
  useReportFilters,
} from '../../kit/index.js';
import { describeSettlement, MOVEMENT_NAMES, toppedUpIdr } from './figures.js';

const FLOW_SERIES = [
  { key: 'toppedUpIdr', name: 'Topped up', color: colors.accentBright },
  { key: 'salesIdr', name: 'Sales', color: colors.info },
];
const BALANCE_SERIES = [{ key: 'closingIdr', name: 'Closing balance', color: colors.good }];

function periodName(period) {
  const isMonth = period.length === 'YYYY-MM'.length;
  return formatInZone(
    startOfDate(isMonth ? `${period}-01` : period, WIB),
    WIB,
    'en',
    isMonth ? 'MMM YYYY' : 'D MMM',
  );
}

const balanceLines = (row) => ({
  'Opening balance': idr(row.openingIdr),
  ...Object.fromEntries(BALANCE_MOVEMENTS.map((name) => [MOVEMENT_NAMES[name], signedIdr(row[name])])),
  'Closing balance': idr(row.closingIdr),
});

const otherLines = (row) => ({
  'Tickets by checkout': idr(row.checkoutTicketsIdr),
  'Checkout tickets refunded': idr(row.checkoutTicketRefundsIdr),
  'Refund claims paid out': idr(row.claimsPaidIdr),
  'Owed to other network': idr(row.owedToOtherNetworkIdr),
  'Free event tickets': count(row.eventTickets),
  'Rides on event tickets': count(row.eventTicketRides),
});

/** The operator's side of what riders spent, so the balances' signs are turned round. */
const salesLines = (row) => ({
  Fares: signedIdr(0 - row.faresIdr),
  'Tickets from balances': signedIdr(0 - row.ticketsIdr),
  'Tickets by checkout': signedIdr(row.checkoutTicketsIdr),
  'Refunds to balances': signedIdr(0 - row.refundsInIdr),
  'Checkout tickets refunded': signedIdr(row.checkoutTicketRefundsIdr),
  Sales: idr(row.salesIdr),
});

const allLines = (row) => ({ ...balanceLines(row), ...otherLines(row), Sales: idr(row.salesIdr) });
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
        <Figure gold label="Sales" value={idr(total.salesIdr)} note="Fares and tickets, less their refunds" />
        <Figure
          label="Topped up"
          value={idr(toppedUpIdr(total))}
          note={`${idr(total.counterTopUpsIdr)} of it in cash`}
        />
        <Figure label="Held for riders" value={idr(total.closingIdr)} note="All balances at the end" />
        <Figure {...describeSettlement(networkCode, total)} note="From riders' moves in this period" />
      </Columns>
      <Columns>
        <Section title="Top-ups and sales">
          <Chart
            label={`Top-ups and sales by ${by}, as in the table below`}
            rows={points}
            series={FLOW_SERIES}
            format={idr}
          />
        </Section>
        <Section title="Held for riders">
          <Chart
            label={`Closing balance by ${by}, as in the table below`}
            rows={points}
            series={BALANCE_SERIES}
            format={idr}
            lines
          />
        </Section>
      </Columns>
      <Columns>
        <Section title="Riders' balances">
          <Panel sx={{ py: 1 }}>
            <Facts of={balanceLines(total)} />
          </Panel>
        </Section>
        <Stack gap={2}>
          <Section title="What makes up sales">
            <Panel sx={{ py: 1 }}>
              <Facts of={salesLines(total)} />
            </Panel>
          </Section>
          <Section title="Outside the balances">
            <Panel sx={{ py: 1 }}>
              <Facts of={otherLines(total)} />
            </Panel>
          </Section>
        </Stack>
      </Columns>
      <Section title={`By ${by}`}>
        <Grid
          label={`Figures by ${by}`}
          corner={by}
          headings={Object.keys(allLines(total))}
          rows={[
            ...rows.map((row) => ({ id: row.period, heading: periodName(row.period), cells: cellsOf(row) })),
            { id: 'total', heading: 'Total', cells: cellsOf(total), strong: true },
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
      title="Finance report"
      intro={`One network's balances and sales. Days end at midnight ${zoneOfNetwork(networkCode).name}. Event fees, attractions and each cashier's cash are under Takings.`}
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
          label="Rows"
          choices={{ day: 'Daily', month: 'Monthly' }}
          value={by}
          onChange={(value) => setFilters({ by: value })}
        />
        <PeriodFilter {...period} />
      </FilterBar>
      <Loaded query={query}>{(report) => <Report report={report} by={by} />}</Loaded>
    </Page>
  );
}
