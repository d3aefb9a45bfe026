import { sql } from 'kysely';

/** A column's instant as the clock in `zone` shows it, for grouping by local hour, date or month. */
export const localTime = (column, zone) =>
  sql`(${sql.ref(column)} at time zone 'UTC' + ${sql.lit(`${zone.offsetMs} milliseconds`)}::interval)`;
