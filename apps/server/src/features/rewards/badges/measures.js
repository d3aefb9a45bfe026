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

/** A user's figure for every measure, by its name. */
export async function measureUser(db, userId) {
  const { figures } = await db
    .selectFrom('users as person')
    .select(sql`to_json(array[${sql.join(Object.values(MEASURES))}])`.as('figures'))
    .where('person.id', '=', userId)
    .executeTakeFirst();
  return Object.fromEntries(Object.keys(MEASURES).map((measure, index) => [measure, figures[index]]));
}
