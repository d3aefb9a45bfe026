import { hash } from 'node:crypto';
import { IDEMPOTENCY_KEY_FORMAT } from '@bus-ticket-running/contract';
import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { createBatcher } from './batcher.js';
import { compiledOnce, insertMany } from '../database/index.js';
import { indexBy } from '../lists.js';
import { Refusal } from '../errors/refusal.js';
import { lockUsers } from './work.js';

const REPLACE_ANSWER =
  'on conflict (user_id, key) do update set answer = excluded.answer, created_at = excluded.created_at';
// After these a client keeps its key and tries again.
const NOT_YET = [401, 429];

/** One thing that one user meant to do once. The query string is not part of it. */
export function createIntent({ userId, key, endpointName, params, body }) {
  if (!IDEMPOTENCY_KEY_FORMAT.test(key ?? '')) throw new Refusal('idempotency_key_missing');
  const fingerprint = hash('sha256', JSON.stringify([endpointName, params ?? {}, body ?? {}]), 'base64url');
  return { userId, key, fingerprint };
}

const writeAnswer = (result) =>
  JSON.stringify(result instanceof Refusal ? { error: result } : { reply: result });

function readAnswer(intent, record) {
  if (record.answer === null) return new Refusal('answer_forgotten');
  // A key that was called off never met its request, so it has no fingerprint.
  if (record.fingerprint && record.fingerprint !== intent.fingerprint)
    return new Refusal('idempotency_key_reused');
  const { reply, error } = JSON.parse(record.answer);
  return error ? new Refusal(error.code, error) : reply;
}

const selectRecords = compiledOnce(
  (db, userIds, keys) => sql`
    select user_id, fingerprint, answer
    from unnest(${userIds}::uuid[], ${keys}::text[]) as asked (user_id, key)
    cross join lateral (
      select fingerprint, answer from idempotency_keys where (user_id, key) = (asked.user_id, asked.key) limit 1
    ) record`,
);

/**
 * Answers requests of different users, each with an `intent`. Those seen before get their first answer;
 * the rest go to `handle`, whose answers are recorded in the same transaction as their effects.
 */
async function answerEach(work, requests, { load, handle, isReopened = () => false, refuseEach }) {
  const userIds = requests.map(({ intent }) => intent.userId);
  await lockUsers(work, userIds);
  const keys = requests.map(({ intent }) => intent.key);
  const [stored, refusals, loaded] = await Promise.all([
    selectRecords(work.db, userIds, keys),
    refuseEach?.(work, requests),
    load?.(work, requests),
  ]);
  const records = indexBy(stored, (record) => record.userId);

  const answers = new Map(refusals);
  for (const request of requests) {
    const record = !answers.has(request) && records.get(request.intent.userId);
    const answer = record && readAnswer(request.intent, record);
    if (record && !isReopened(request, answer)) answers.set(request, answer);
  }

  const fresh = requests.filter((request) => !answers.has(request));
  const results = fresh.length > 0 ? await handle(work, fresh, loaded) : [];
  fresh.forEach((request, index) => answers.set(request, results[index]));
  const createdAt = toIso(work.now);
  await insertMany(
    work.db,
    'idempotencyKeys',
    fresh.map(({ intent }, index) => ({ answer: writeAnswer(results[index]), createdAt, ...intent })),
    records.size > 0 ? REPLACE_ANSWER : '',
  );
  return requests.map((request) => answers.get(request));
}

export const isAnswered = async (db, { userId, key }) =>
  (await selectRecords(db, [userId], [key])).length > 0;

/** Waits for a call that is under way. One that has yet to arrive will be refused. */
export async function refuseUnlessAnswered(work, { userId, key }) {
  await lockUsers(work, [userId]);
  const record = { userId, key, answer: writeAnswer(new Refusal('called_off')), createdAt: toIso(work.now) };
  await insertMany(work.db, 'idempotencyKeys', [record], 'on conflict do nothing');
}

/** Runs `action` in a transaction, unless the intent has been answered. It refuses by throwing. */
export async function answerOnce(transact, intent, action) {
  const answerWith = (handle) => transact((work) => answerEach(work, [{ intent }], { handle }));
  const [answer] = await answerWith(async (work) => [await action(work)]).catch((error) => {
    if (!(error instanceof Refusal) || NOT_YET.includes(error.status)) throw error;
    // Recorded too, or a delayed copy of the request could succeed after the user was told no.
    return answerWith(() => [error]);
  });
  if (answer instanceof Refusal) throw answer;
  return answer;
}

/**
 * `answerOnce` for a hot path: gives a function from one request, `{intent, caller, …}`, to its answer.
 * Its transactions are pipelined, so a write that fails there throws later and fails its whole batch.
 *
 * @param load `(work, requests)` may read what `handle` needs in the round trip that takes the lock
 * @param refuseEach `(work, requests)` gives a `[request, refusal]` for each that may not even have its first answer
 * @param handle `(work, requests, loaded)` gives a reply or a `Refusal` for each, and writes nothing for a refusal
 * @param isReopened `(request, firstAnswer)` says that a repeat brings news and must be decided again
 */
export function answerInBatches(transact, { lanes, ...steps }) {
  return createBatcher({
    lanes,
    keyOf: (request) => request.intent.userId,
    run: (requests) =>
      transact((work) => answerEach(work, requests, steps), {
        isPipelined: true,
      }),
  });
}
