import { SECOND_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { fitnessPlatforms } from '../../adapters/localFitness.js';
import { insertMany } from '../../platform/database/index.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { notify } from '../inbox/index.js';
import { writeGpx } from './exporting.js';
import { findOwnRun, lockOwnRun, withRoute } from './runs.js';
import { findFixes } from './tracks.js';

const MAX_ATTEMPTS = 3;

export const linksOf = (db, userId) =>
  db
    .selectFrom('fitnessLinks')
    .select('platform')
    .where('userId', '=', userId)
    .where('status', '=', 'linked');

/** Each is `{runId, platform}`, of a row of `run_syncs` that has just become pending. */
export const enqueueSyncs = (work, syncs) =>
  work.enqueue(
    runSyncQueue.name,
    syncs.map((data) => ({ data })),
  );

/** The linked platforms that neither have a run nor are about to get it. */
export const findPlatformsWithout = (db, userId, runId) =>
  linksOf(db, userId)
    .where(
      sql`not exists (select from run_syncs
        where run_id = ${runId} and platform = fitness_links.platform and status <> 'failed')`,
    )
    .execute();

/** Puts the run of a locked caller on its way to those platforms. */
export async function queueSyncs(work, runId) {
  const { db, caller } = work;
  const syncs = (await findPlatformsWithout(db, caller.id, runId)).map(({ platform }) => ({
    runId,
    platform,
  }));
  await insertMany(
    db,
    'runSyncs',
    syncs.map((sync) => ({ ...sync, userId: caller.id, status: 'pending' })),
    'on conflict (run_id, platform) do update set status = excluded.status',
  );
  await enqueueSyncs(work, syncs);
}

export async function syncRun(work, { id }) {
  const { userId } = withRoute(await lockOwnRun(work, id));
  if (!(await linksOf(work.db, userId).executeTakeFirst())) throw new Refusal('not_linked');
  await queueSyncs(work, id);
  work.markStale(userId, 'runs');
  return findOwnRun(work, id);
}

/** A sync that was dropped meanwhile, with its run or its link, stays dropped. */
async function recordOutcome(work, { runId, platform, userId }, status) {
  const { db, now } = work;
  await lockUsers(work, [userId]);
  const sync = db.updateTable('runSyncs').where('runId', '=', runId).where('platform', '=', platform);
  if (!(await sync.set({ status }).returning('runId').executeTakeFirst())) return;
  work.markStale(userId, 'runs');
  if (status === 'failed') return notify(work, [{ userId, kind: 'sync_failed', data: { runId, platform } }]);
  await db
    .updateTable('fitnessLinks')
    .set({ lastSyncAt: toIso(now) })
    .where('userId', '=', userId)
    .where('platform', '=', platform)
    .execute();
}

/** Hands a run to its platform. After three attempts, it is left to the runner to retry. */
async function sendRun(call, { data: { runId, platform }, attempt, signal }) {
  const { db, log } = call;
  const run = await db
    .selectFrom('runs')
    .innerJoin('runSyncs', 'runId', 'runs.id')
    .selectAll('runs')
    .where((where) => where.and({ runId, platform, 'runSyncs.status': 'pending' }))
    .executeTakeFirst();
  if (!run) return;
  const gpx = writeGpx(run, await findFixes(db, run.id));
  let status = 'synced';
  try {
    await fitnessPlatforms.get(platform).push({ ...run, gpx }, signal);
  } catch (error) {
    // Only its message: a client's error may carry the request, and so the route.
    if (attempt < MAX_ATTEMPTS) throw new Error(error.message);
    log.warn({ platform, problem: error.message }, 'A fitness platform did not take a run');
    status = 'failed';
  }
  await call.transact((work) => recordOutcome(work, { runId, platform, userId: run.userId }, status));
}

// Few at a time, because the GPX of a day-long run takes much of the server's memory.
export const runSyncQueue = { name: 'run-syncs', concurrency: 3, firstWaitMs: 30 * SECOND_MS, run: sendRun };
