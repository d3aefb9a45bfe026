import { sql } from 'kysely';

const rides = sql`trips where user_id = person.id and status <> 'refunded'`;

/** Each measure of the user named `person`, read from their own rows. Nothing counts that can be had for free. */
export const MEASURES = {
  rides: sql`(select count(*) from ${rides})`,
  networks: sql`(select count(distinct network_code) from ${rides})`,
  km_run: sql`(
    select coalesce(sum(distance_m), 0) / 1000 from runs
    where user_id = person.id and (why_fewer_points is null or why_fewer_points = 'daily_cap'))`,
  events_finished: sql`(select count(*) from registrations where user_id = person.id and status = 'finished')`,
  bookings: sql`(select count(*) from bookings where user_id = person.id and status = 'used')`,
};

/** A user's figure for each of these measures, by its name. */
export async function measureUser(db, userId, measures) {
  const wanted = Object.keys(MEASURES).filter((measure) => measures.includes(measure));
  const { figures } = await db
    .selectFrom('users as person')
    .select(
      sql`to_json(array[${sql.join(wanted.map((measure) => MEASURES[measure]))}]::bigint[])`.as('figures'),
    )
    .where('person.id', '=', userId)
    .executeTakeFirst();
  return Object.fromEntries(wanted.map((measure, index) => [measure, figures[index]]));
}
