import { useRead } from '../../api/reads.js';
import {
  Columns,
  count,
  DownloadCsv,
  Empty,
  Figure,
  FilterBar,
  Grid,
  idr,
  Loaded,
  Page,
  PeriodFilter,
  Section,
  useReportFilters,
} from '../../kit/index.js';

const linesOf = (row) => ({
  Booked: count(row.peopleBooked),
  Cancelled: count(row.peopleCancelled),
  Admitted: count(row.peopleAdmitted),
  Paid: idr(row.paidIdr),
  Refunded: idr(row.refundedIdr),
  Net: idr(row.netIdr),
  'Points spent': count(row.spentPoints),
  Returned: count(row.returnedPoints),
});
const cellsOf = (row) => Object.values(linesOf(row)).map((text) => ({ text }));

function Report({ report: { rows, total } }) {
  if (rows.length === 0) return <Empty>Nothing was booked, cancelled or admitted in this period.</Empty>;
  return (
    <>
      <Columns minWidth={190}>
        <Figure
          gold
          label="Sales"
          value={idr(total.netIdr)}
          note={`After ${idr(total.refundedIdr)} of refunds`}
        />
        <Figure
          label="Points spent"
          value={count(total.netPoints)}
          note={`After ${count(total.returnedPoints)} returned`}
        />
        <Figure
          label="People admitted"
          value={count(total.peopleAdmitted)}
          note={`${count(total.peopleBooked)} booked in this period`}
        />
      </Columns>
      <Section title="By attraction">
        <Grid
          label="Figures by attraction"
          corner="Attraction"
          headings={Object.keys(linesOf(total))}
          rows={[
            ...rows.map((row) => ({ id: row.attractionId, heading: row.name, cells: cellsOf(row) })),
            { id: 'total', heading: 'Total', cells: cellsOf(total), strong: true },
          ]}
        />
      </Section>
    </>
  );
}

export default function BookingReportPage() {
  const [{ from, to }, , period] = useReportFilters();
  const query = useRead('getBookingReport', { from, to });
  return (
    <Page
      title="Bookings report"
      intro="People, money and points for each attraction. A sale, a refund and an entry each count on the day that they happened, on the attraction's clock."
      actions={
        <DownloadCsv
          endpoint="exportBookingReport"
          input={{ from, to }}
          fileName={`bookings-${from}-to-${to}.csv`}
          disabled={!query.data}
        />
      }
    >
      <FilterBar>
        <PeriodFilter {...period} />
      </FilterBar>
      <Loaded query={query}>{(report) => <Report report={report} />}</Loaded>
    </Page>
  );
}
