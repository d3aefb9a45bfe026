import { BOOKING_FIGURES } from '@bus-ticket-running/contract';
import { sumOf } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { csvFile } from '../../platform/csv/csvFile.js';
import { isWithin } from '../../platform/database/index.js';
import { reportSpan } from '../../platform/database/reportSpan.js';
import { inOwnZone } from './zones.js';

const HEADINGS = {
  peopleBooked: 'People booked',
  peopleCancelled: 'People cancelled',
  peopleAdmitted: 'People admitted',
  paidIdr: 'Paid (IDR)',
  refundedIdr: 'Refunded (IDR)',
  netIdr: 'Net (IDR)',
  spentPoints: 'Points spent',
  returnedPoints: 'Points returned',
  netPoints: 'Net points',
};

/** A sale, a refund and an entry each count on the day that they happened, so a closed month never changes. */
export async function getBookingReport({ db }, { from, to }) {
  const within = (column) => inOwnZone((zone) => isWithin(column, reportSpan(from, to, zone)));
  const sum = (column, condition) => sql`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)`;
  const { rows: sums } = await sql`
    select attraction_id, name, city, time_zone,
      ${sum('qty', sql`was_sold`)} as people_booked,
      ${sum('qty', sql`was_cancelled`)} as people_cancelled,
      ${sum('qty', sql`was_used`)} as people_admitted,
      ${sum('total', sql`paid_with = 'money' and was_sold`)} as paid_idr,
      ${sum('total', sql`paid_with = 'money' and was_cancelled and is_refunded`)} as refunded_idr,
      ${sum('total', sql`paid_with = 'points' and was_sold`)} as spent_points,
      ${sum('total', sql`paid_with = 'points' and was_cancelled and is_refunded`)} as returned_points
    from bookings join attractions on attractions.id = attraction_id,
      lateral (select ${within('confirmedAt')} as was_sold, ${within('cancelledAt')} as was_cancelled,
        ${within('usedAt')} as was_used) period
    where confirmed_at is not null and (was_sold or was_cancelled or was_used)
    group by 1, 2, 3, 4 order by name, attraction_id`.execute(db);

  const rows = sums.map((row) => ({
    ...row,
    netIdr: row.paidIdr - row.refundedIdr,
    netPoints: row.spentPoints - row.returnedPoints,
  }));
  const total = Object.fromEntries(BOOKING_FIGURES.map((name) => [name, sumOf(rows, (row) => row[name])]));
  return { rows, total };
}

export async function exportBookingReport(call, { from, to }) {
  const { rows, total } = await getBookingReport(call, { from, to });
  const figuresOf = (row) => BOOKING_FIGURES.map((name) => row[name]);
  return csvFile(`bookings-${from}-to-${to}.csv`, [
    ['Attraction', 'Zone', ...figuresOf(HEADINGS)],
    ...rows.map((row) => [row.name, row.timeZone, ...figuresOf(row)]),
    ['Total', '', ...figuresOf(total)],
  ]);
}
