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
  t,
  useReportFilters,
} from '../../kit/index.js';

const linesOf = (row) => ({
  [t('bookingReport.booked')]: count(row.peopleBooked),
  [t('common.cancelled')]: count(row.peopleCancelled),
  [t('bookingReport.admitted')]: count(row.peopleAdmitted),
  [t('common.paid')]: idr(row.paidIdr),
  [t('common.refunded')]: idr(row.refundedIdr),
  [t('common.net')]: idr(row.netIdr),
  [t('bookingReport.pointsSpent')]: count(row.spentPoints),
  [t('bookingReport.returned')]: count(row.returnedPoints),
});
const cellsOf = (row) => Object.values(linesOf(row)).map((text) => ({ text }));

function Report({ report: { rows, total } }) {
  if (rows.length === 0) return <Empty>{t('bookingReport.empty')}</Empty>;
  return (
    <>
      <Columns minWidth={190}>
        <Figure
          gold
          label={t('common.sales')}
          value={idr(total.netIdr)}
          note={t('bookingReport.afterRefunds', { refunded: idr(total.refundedIdr) })}
        />
        <Figure
          label={t('bookingReport.pointsSpent')}
          value={count(total.netPoints)}
          note={t('bookingReport.afterReturned', { returnedPoints: count(total.returnedPoints) })}
        />
        <Figure
          label={t('bookingReport.peopleAdmitted')}
          value={count(total.peopleAdmitted)}
          note={t('bookingReport.bookedInPeriod', { peopleBooked: count(total.peopleBooked) })}
        />
      </Columns>
      <Section title={t('bookingReport.byAttraction')}>
        <Grid
          label={t('bookingReport.figuresByAttraction')}
          corner={t('common.attraction')}
          headings={Object.keys(linesOf(total))}
          rows={[
            ...rows.map((row) => ({ id: row.attractionId, heading: row.name, cells: cellsOf(row) })),
            { id: 'total', heading: t('common.total'), cells: cellsOf(total), strong: true },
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
      title={t('bookingReport.bookingsReport')}
      intro={t('bookingReport.intro')}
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
