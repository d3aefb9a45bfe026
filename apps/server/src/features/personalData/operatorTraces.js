import { sql } from 'kysely';
import { Refusal } from '../../platform/errors/refusal.js';

/** The ids by which an operator's command can name a rider. */
const recordsOf = (userId) => sql`
  select ${userId}::uuid as id
  union all select id from payments where user_id = ${userId}
  union all select id from tickets where user_id = ${userId}
  union all select id from trips where user_id = ${userId}
  union all select id from trip_problems where trip_id in (select id from trips where user_id = ${userId})
  union all select id from registrations where user_id = ${userId}
  union all select id from bookings where user_id = ${userId}
  union all select id from redemptions where user_id = ${userId}`;

/** Erases what serving this rider left in operators' own records. Run it while the rider's rows still stand. */
export async function eraseOperatorTraces({ db }, userId) {
  await sql`
    update audit_log set input = without_typed_words(input)
    where input <> without_typed_words(input)
      and coalesce(input ->> 'userId', input ->> 'id') = any(array(select id::text from (${recordsOf(userId)}) own))`.execute(
    db,
  );

  // A stored reply may hold the whole rider. Its key stays spent, so a late retry still changes nothing.
  await sql`
    update idempotency_keys set answer = ${JSON.stringify({ error: new Refusal('account_deleted') })}
    where user_id = any(array(select id from users where role <> 'rider')) and strpos(answer, ${userId}) > 0`.execute(
    db,
  );
}
