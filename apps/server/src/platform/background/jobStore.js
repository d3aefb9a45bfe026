import { SECOND_MS, toIso } from '@bus-ticket-running/rules';
import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import { createBatcher } from '../calls/batcher.js';
import { takeStartupTurn } from '../database/index.js';
import { newId } from '../ids.js';
import { distinct } from '../lists.js';
import { describeError, FIRST_WAIT_MS, LONGEST_WAIT_MS } from './failures.js';

export const PRIORITY = { riderWaits: 1, usual: 0, bulk: -1 };

/** A job that a server has held for longer is taken to have died with it. */
export const LEASE_MS = 30 * SECOND_MS;
const ENDLESS_RETRIES = 2 ** 30;

const sqlRunnerOf = (db) => (text, values) => db.executeQuery(CompiledQuery.raw(text, values));

// Its own timers stay off: its upkeep would archive jobs that have waited long, and a refund must not lapse.
const bossOn = (db) => new PgBoss({ db: { executeSql: sqlRunnerOf(db) }, supervise: false, schedule: false });

/**
 * The options that run a call of pg-boss on this `db`, at the server's time in place of the database's, so that
 * jobs and deadlines go by one clock. The microsecond makes a job due at its time, and not only after it.
 */
function through(db, now) {
  const instant = `('${toIso(now)}'::timestamptz + interval '1 microsecond')`;
  return { db: { executeSql: (text, values) => sqlRunnerOf(db)(text.replaceAll('now()', instant), values) } };
}

/** Creates or upgrades pg-boss's schema, `pgboss`. */
export const installJobStore = (database) =>
  database.transaction(async (db) => {
    await takeStartupTurn(db);
    await bossOn(db).start();
  });

/** The jobs of `queues`, in pg-boss. A job that is done is deleted. */
export function createJobStore({ database, clock, queues }) {
  const boss = bossOn(database.db);

  async function enqueue({ db, now }, name, jobs) {
    // pg-boss would drop them without a word.
    if (!queues.has(name)) throw new Error(`No feature has the queue ${name}`);
    if (jobs.length === 0) return;
    const { firstWaitMs = FIRST_WAIT_MS } = queues.get(name);
    const rows = jobs.map(({ id = newId(), data, priority = PRIORITY.usual, dueAt = now }) => ({
      id,
      name,
      priority,
      data: { ...data, dueAt: toIso(Math.max(dueAt, now)) },
      // What is due already must not wait for a server whose clock is behind.
      startAfter: toIso(dueAt > now ? dueAt : 0),
      retryLimit: ENDLESS_RETRIES,
      retryDelay: firstWaitMs / SECOND_MS,
      retryBackoff: true,
      expireInSeconds: LEASE_MS / SECOND_MS,
    }));
    await boss.insert(rows, through(db, now));
  }

  async function finishAll(db, outcomes) {
    const now = clock.now();
    for (const name of distinct(outcomes.map(({ job }) => job.name))) {
      const own = outcomes.filter(({ job }) => job.name === name);
      await boss.deleteJob(
        name,
        own.map(({ job }) => job.id),
        through(db, now),
      );
      const repeats = own.flatMap(({ job: { id, data }, next }) => (next ? { id, data, ...next } : []));
      await enqueue({ db, now }, name, repeats);
    }
    return outcomes;
  }
  const finish = createBatcher({
    lanes: 1,
    run: (outcomes) => database.transaction((db) => finishAll(db, outcomes)),
  });

  return {
    enqueue,
    /** Creates the queues, and moves into them what migrations left in `jobs_to_enqueue`. */
    open: () =>
      database.transaction(async (db) => {
        await takeStartupTurn(db);
        for (const name of queues.keys()) {
          await bossOn(db).createQueue(name);
          const left = await db
            .deleteFrom('jobsToEnqueue')
            .where('queue', '=', name)
            .returningAll()
            .execute();
          const jobs = left.map((job) => ({ ...job, dueAt: Date.parse(job.dueAt) }));
          await enqueue({ db, now: clock.now() }, name, jobs);
        }
      }),
    /** Takes due jobs, by priority and then by age. It gives none while the database is away. */
    take: (name, count) =>
      boss.fetch(name, { batchSize: count, includeMetadata: true, ...through(database.db, clock.now()) }),
    /** With a `next`, `{dueAt, priority}`, the same job is put at the back of its queue. */
    finish: (job, next) => finish({ job, next }),
    fail: ({ name, id }, error) =>
      boss.fail(name, id, { value: { message: describeError(error) } }, through(database.db, clock.now())),
  };
}

/** Frees the jobs of servers that died, and sets a bound to pg-boss's backoff, which has none. */
export async function tendJobs({ db, now, transact }) {
  const latest = sql`started_on + ${LONGEST_WAIT_MS} * interval '1 millisecond'`;
  // Its script begins a transaction, which somebody must roll back if it fails.
  await transact((work) => new PgBoss(through(work.db, now)).expire());
  await sql`update pgboss.job set start_after = ${latest} where state = 'retry' and start_after > ${latest}`.execute(
    db,
  );
}
