import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { Refusal } from '../errors/refusal.js';

/**
 * Counts one attempt, across servers, and gives the count, or refuses past `limit` in a window. Inside a
 * transaction, any later refusal undoes the count.
 */
export async function countAttempt({ db, now }, subject, { limit, windowMs, refusal = 'too_many_attempts' }) {
  const { rows } = await sql`
    insert into attempts values (${subject}, 1, ${toIso(now + windowMs)})
    on conflict (subject) do update set
      count = case when attempts.resets_at <= ${toIso(now)} then 1 else attempts.count + 1 end,
      resets_at = case when attempts.resets_at <= ${toIso(now)} then excluded.resets_at else attempts.resets_at end
    returning count, resets_at`.execute(db);
  if (rows[0].count > limit) throw new Refusal(refusal, { details: { retryAt: rows[0].resetsAt } });
  return rows[0].count;
}

export const takeBackAttempt = (db, subject) =>
  sql`update attempts set count = count - 1 where subject = ${subject} and count > 0`.execute(db);

export async function readAttempts({ db, now }, subject) {
  const current = db.selectFrom('attempts').select('count').where('resetsAt', '>', toIso(now));
  return (await current.where('subject', '=', subject).executeTakeFirst())?.count ?? 0;
}

export const forgetAttempts = (db, subject) =>
  db.deleteFrom('attempts').where('subject', '=', subject).execute();

const lastGuessAt = new Map();

/**
 * Says whether `isRight()` accepts a guess at a secret, of which `allowance.limit` may be wrong. Each is
 * counted before it is checked, so that a burst cannot slip through; so that a burst of right ones is not
 * refused, they take turns, and each clears the count.
 */
export function tryGuess(call, subject, allowance, isRight) {
  async function guess() {
    await countAttempt(call, subject, allowance);
    if (!(await isRight())) return false;
    await forgetAttempts(call.db, subject);
    return true;
  }
  const mine = Promise.resolve(lastGuessAt.get(subject)).then(guess, guess);
  lastGuessAt.set(subject, mine);
  return mine.finally(() => lastGuessAt.get(subject) === mine && lastGuessAt.delete(subject));
}

export const forgetOldAttempts = ({ db, now }) =>
  db.deleteFrom('attempts').where('resetsAt', '<=', toIso(now)).execute();
