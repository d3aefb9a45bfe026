import { DAY_MS, HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { NIL as BEFORE_ALL_IDS } from 'uuid';

// The app offers to repeat a money call for one day.
export const ANSWERS_KEPT_MS = 30 * DAY_MS;
const SWEEP_SIZE = 2000;
const START = { createdAt: '-infinity', userId: BEFORE_ALL_IDS };

/**
 * Clears the answers stored under old idempotency keys. The key itself stays, so a repeat is refused and
 * never charged again.
 *
 * A queued scan has no age limit. Its phone sends it before any other contact, so an answer also stays
 * while one of the user's phones has not been heard from since about then.
 */
export function sweepOfOldAnswers() {
  // Within one pass, answers that must stay are not read again.
  let after = START;

  async function run({ db, now }) {
    const { rows } = await sql`
      with old as (
        select user_id, key, created_at from idempotency_keys
        where answer is not null and created_at < ${toIso(now - ANSWERS_KEPT_MS)}
          and created_at >= ${after.createdAt}
          and (created_at, user_id) > (${after.createdAt}, ${after.userId})
        order by created_at, user_id limit ${SWEEP_SIZE} for update skip locked
      ), cleared as (
        update idempotency_keys stored set answer = null, fingerprint = null
        from old
        where (stored.user_id, stored.key) = (old.user_id, old.key) and not exists (
          select from devices
          where devices.user_id = old.user_id
            and last_contact_at between old.created_at and old.created_at + interval '1 hour')
      )
      select user_id, created_at::text from old order by old.created_at desc, user_id desc limit 1`.execute(
      db,
    );
    after = rows[0] ?? START;
    return rows.length > 0;
  }

  return { name: 'old answers', everyMs: HOUR_MS, run };
}
