import { Alert, Typography } from '@mui/material';
import { useRead } from '../../api/reads.js';
import {
  Chips,
  Columns,
  count,
  DownloadCsv,
  Empty,
  Figure,
  FilterBar,
  Grid,
  idr,
  Loaded,
  NETWORK_NAMES,
  Page,
  PeriodFilter,
  Section,
  useReportFilters,
} from '../../kit/index.js';

const ZONE_NAMES = { WIB: 'Jogja time', WITA: 'Bali time' };
const PURPOSE_NAMES = {
  topup: 'Top-ups',
  ticket: 'Tickets',
  event: 'Event fees',
  attraction: 'Attractions',
  late: 'Paid too late',
};

const checkoutLines = (row) => ({
  Payments: count(row.payments),
  Received: idr(row.receivedIdr),
  Refunded: idr(row.refundedIdr),
  Net: idr(row.netIdr),
});
const cashLines = (row) => ({
  'Top-ups': count(row.payments),
  Taken: idr(row.receivedIdr),
  Refunded: idr(row.refundedIdr),
  'Claims paid': idr(row.claimsPaidIdr),
  Net: idr(row.netIdr),
});

function Part({ title, hint, corner, part: { rows, total }, linesOf, namesOf }) {
  if (rows.length === 0) return null;
  const cellsOf = (row) => Object.values(linesOf(row)).map((text) => ({ text }));
  return (
    <Section title={title}>
      <Typography variant="body2" color="textSecondary">
        {hint}
      </Typography>
      <Grid
        label={`${title}, in figures`}
        corner={corner}
        headings={Object.keys(linesOf(total))}
        rows={[
          ...rows.map((row, id) => ({
            id,
            heading: namesOf(row).filter(Boolean).join(', '),
            cells: cellsOf(row),
          })),
          { id: 'total', heading: 'Total', cells: cellsOf(total), strong: true },
        ]}
      />
    </Section>
  );
}

function Report({ report: { checkout, cash, events, unsentRefundsIdr, openClaimsIdr } }) {
  return (
    <>
      {unsentRefundsIdr > 0 && (
        <Alert severity="warning">
          The payment provider has not yet accepted {idr(unsentRefundsIdr)} of refunds, so its statement will
          not show them.
        </Alert>
      )}
      <Columns minWidth={190}>
        <Figure
          gold
          label="Net takings"
          value={idr(checkout.total.netIdr + cash.total.netIdr)}
          note="All money in, less all money out"
        />
        <Figure label="By checkout" value={idr(checkout.total.netIdr)} note="Before the provider's fees" />
        <Figure label="In cash" value={idr(cash.total.netIdr)} note="After refunds and claims" />
        <Figure label="Claims to pay" value={idr(openClaimsIdr)} note="To deleted accounts, as of now" />
      </Columns>
      {checkout.rows.length + cash.rows.length === 0 && (
        <Empty>No money came in or went out in this period.</Empty>
      )}
      <Part
        title="Checkout"
        hint="Compare the total with the payment provider's statement."
        corner="For"
        part={checkout}
        linesOf={checkoutLines}
        namesOf={(row) => [PURPOSE_NAMES[row.purpose], NETWORK_NAMES[row.networkCode]]}
      />
      <Part
        title="Cash"
        hint="Each person's net is what their drawer should have gained."
        corner="Handled by"
        part={cash}
        linesOf={cashLines}
        namesOf={(row) => [row.operatorName ?? 'Not recorded']}
      />
      <Part
        title="Event fees"
        hint="The checkout's event fees, by event and organiser."
        corner="Event"
        part={events}
        linesOf={checkoutLines}
        namesOf={(row) => [row.eventName, row.organiserName]}
      />
    </>
  );
}

export default function TakingsPage() {
  const [{ from, to, zone }, setFilters, period] = useReportFilters({ zone: 'WIB' });
  const input = { from, to, zone };
  const query = useRead('getTakings', input);
  return (
    <Page
      title="Takings"
      intro={`All money that came in or went out, on the day that it did. Days end at midnight ${zone}. The CSV lists each payment, refund and claim.`}
      actions={
        <DownloadCsv
          endpoint="exportTakings"
          input={input}
          fileName={`takings-${from}-to-${to}.csv`}
          disabled={!query.data}
        />
      }
    >
      <FilterBar>
        <Chips
          label="Clock"
          choices={ZONE_NAMES}
          value={zone}
          onChange={(name) => setFilters({ zone: name })}
        />
        <PeriodFilter {...period} />
      </FilterBar>
      <Loaded query={query}>{(report) => <Report report={report} />}</Loaded>
    </Page>
  );
}
