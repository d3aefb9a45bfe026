import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { Refusal } from '../errors/refusal.js';

/** Counts one attempt, across servers, and refuses past `limit` in a window. Call it outside a transaction. */
export async function countAttempt({ db, now }, subject, { limit, windowMs }) {
  const { rows } = await sql`
    insert into attempts values (${subject}, 1, ${toIso(now + windowMs)})
    on conflict (subject) do update set
      count = case when attempts.resets_at <= ${toIso(now)} then 1 else attempts.count + 1 end,
      resets_at = case when attempts.resets_at <= ${toIso(now)} then excluded.resets_at else attempts.resets_at end
    returning count, resets_at`.execute(db);
  if (rows[0].count > limit)
    throw new Refusal('too_many_attempts', { details: { retryAt: rows[0].resetsAt } });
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
