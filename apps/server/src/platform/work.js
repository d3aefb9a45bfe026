import { sql } from 'kysely';
import { compiledOnce } from './database/index.js';
import { distinct } from './lists.js';
import { Refusal } from './refusal.js';

/**
 * Services take a `work`: one transaction (`db`), the time read once (`now`), everything in `context`,
 * and ways to tell phones what went stale, which take effect only if the transaction commits.
 */
export function createTransact({ database, clock, realtime, jobStore, context }) {
  return async function transact(action, { isPipelined, ...extras } = {}) {
    let news;
    const result = await database.transaction(
      (db) => {
        news = [];
        const now = clock.now();
        return action({
          db,
          now,
          lockedUserIds: new Set(),
          announce: (userId, resource, id) => news.push({ userId, resource, id }),
          /** With an id, to those who watch it; without, to everyone. */
          broadcast: (resource, id) => news.push({ resource, id }),
          enqueue: (queue, jobs) => jobStore.enqueue({ db, now }, queue, jobs),
          ...context,
          ...extras,
        });
      },
      { isPipelined },
    );
    realtime.publish(news);
    return result;
  };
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
