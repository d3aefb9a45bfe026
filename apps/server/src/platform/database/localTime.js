import { sql } from 'kysely';

/** A column's instant as the clock in `zone` shows it, for grouping by local hour, date or month. */
export const localTime = (column, zone) =>
  sql`(${sql.ref(column)} at time zone 'UTC' + ${sql.lit(`${zone.offsetMs} milliseconds`)}::interval)`;

/**
 * A report's test that a column lies in `[from, until)`. The big tables index this very expression, not
 * the bare column, which would tempt the planner to read everyone's day to find one rider's rows.
 */
export function isWithin(column, { from, until = 'infinity' }) {
  const utc = sql`${sql.ref(column)} at time zone 'UTC'`;
  return sql`(${utc} >= ${from}::timestamptz at time zone 'UTC' and ${utc} < ${until}::timestamptz at time zone 'UTC')`;
}
