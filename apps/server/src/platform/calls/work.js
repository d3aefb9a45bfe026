import { sql } from 'kysely';
import { compiledOnce } from '../database/index.js';
import { distinct } from '../lists.js';
import { Refusal } from '../errors/refusal.js';

/**
 * Makes the two things that a service is handed: a `call`, outside any transaction, and a `work`, which is one.
 * They carry nothing of any feature: one feature reaches another by importing it.
 *
 * Both have:
 * - `db`: the pool in a call, and the transaction in a work
 * - `now`: the time in milliseconds, read once
 * - `settings`, `log`, `tokens`, `gateway` and `codeSenders`, which the whole server shares
 * - `caller` and `origin`, in a request: who is signed in, if anyone, and the server's public address
 *
 * A call also has:
 * - `transact(action)`, which runs `action(work)`, again after a deadlock, and gives its result
 * - `request` and `intent`, in a request: Fastify's own, and the idempotency key with its fingerprint
 *
 * A work also has `lockedUserIds`, and three ways to cause something if it commits:
 * - `markStale(userId, resource, id?)` tells one user's phones what went stale
 * - `broadcast(resource, id?)` tells those who watch that id or, with none, everyone
 * - `await enqueue(queueName, jobs)` adds jobs, each `{data, id?, priority?, dueAt?}`. `data` is a few ids, as
 *   text, which an admin sees if the job fails. A job whose `id` is still in that queue is left out.
 */
export function createCalls({ database, clock, realtime, jobStore, shared }) {
  function newWork(db, news, fromRequest) {
    const now = clock.now();
    return {
      db,
      now,
      lockedUserIds: new Set(),
      markStale: (userId, resource, id) => news.push({ userId, resource, id }),
      broadcast: (resource, id) => news.push({ resource, id }),
      enqueue: (queueName, jobs) => jobStore.enqueue({ db, now }, queueName, jobs),
      ...shared,
      ...fromRequest,
    };
  }

  async function transact(action, { isPipelined, fromRequest } = {}) {
    let news;
    const start = (db) => action(newWork(db, (news = []), fromRequest));
    const result = await database.transaction(start, { isPipelined });
    realtime.publish(news);
    return result;
  }

  const newCall = (fromRequest) => ({
    db: database.db,
    now: clock.now(),
    transact: (action) => transact(action, { fromRequest }),
    ...shared,
    ...fromRequest,
  });

  return { newCall, transact };
}

const lock = compiledOnce(
  (db, ids) =>
    sql`select count(*) from (select from users where id = any(${ids}) order by id for no key update) locked`,
);

/**
 * The one lock behind all that a user owns: balances, points, tickets, payments and idempotency keys.
 * Take it before reading any of them, and before any other lock. Taking it in order avoids deadlocks.
 */
export async function lockUsers(work, userIds) {
  if (!work.lockedUserIds) throw new Error('A lock needs a transaction: pass a `work`, not a `call`');
  const unlocked = distinct(userIds).filter((id) => !work.lockedUserIds.has(id));
  if (unlocked.length === 0) return;
  await lock.send(work.db, unlocked);
  unlocked.forEach((id) => work.lockedUserIds.add(id));
}

/** Gives a `lockUsers` for those that a query finds, so that no round trip is spent on asking who they are. */
export function lockingUsersOf(selectIds) {
  const lockFound = compiledOnce(
    (db, key) =>
      sql`select id from users where id = any(array(${selectIds(key)})) order by id for no key update`,
  );
  return async (work, key) => (await lockFound(work.db, key)).forEach(({ id }) => work.lockedUserIds.add(id));
}

const holdUser = compiledOnce(
  (db, id) => sql`select id from users where id = ${id} and deleted_at is null for key share`,
);

/** Keeps the caller's account from being deleted until the commit. This lock holds up nothing else. */
export async function holdCaller({ db, caller }) {
  if ((await holdUser(db, caller.id)).length === 0) throw new Refusal('sign_in_needed');
}

/** For a deletion: waits for every `holdCaller`, and makes later ones wait. It includes `lockUsers`. */
export async function lockOutCaller({ db, caller, lockedUserIds }) {
  await sql`select from users where id = ${caller.id} for update`.execute(db);
  lockedUserIds.add(caller.id);
}
