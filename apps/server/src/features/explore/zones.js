import { ZONES } from '@bus-ticket-running/rules';
import { sql } from 'kysely';

/** The SQL that `expressionIn(zone)` gives for the zone of each row's attraction. */
export function inOwnZone(expressionIn) {
  const cases = Object.values(ZONES).map(
    (zone) => sql`when ${sql.lit(zone.name)} then ${expressionIn(zone)}`,
  );
  return sql`case attractions.time_zone ${sql.join(cases, sql` `)} end`;
}
