import { MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { fitnessPlatforms } from '../../adapters/localFitness.js';
import { insertMany } from '../../platform/database/index.js';
import { Refusal } from '../../platform/refusal.js';
import { lockUsers } from '../../platform/work.js';
import { notify } from '../inbox/index.js';
import { writeGpx } from './files.js';
import { findOwnRun, lockOwnRun } from './runs.js';
import { findFixes } from './tracks.js';

const SEND_AT_ONCE = 10;
const MAX_TRIES = 3;
const RETRY_MS = MINUTE_MS;

export const linksOf = (db, userId) =>
  db
    .selectFrom('fitnessLinks')
    .select('platform')
    .where('userId', '=', userId)
    .where('status', '=', 'linked');

export const freshSync = (now) => ({ status: 'pending', tries: 0, nextTryAt: toIso(now) });

/** The linked platforms that neither have a run nor are about to get it. */
export const findPlatformsWithout = (db, userId, runId) =>
  linksOf(db, userId)
    .where(
      sql`not exists (select from run_syncs
        where run_id = ${runId} and platform = fitness_links.platform and status <> 'failed')`,
    )
    .execute();

/** Puts the run of a locked caller on its way to those platforms. */
export async function queueSyncs({ db, caller, now }, runId) {
  const platforms = await findPlatformsWithout(db, caller.id, runId);
  await insertMany(
    db,
    'runSyncs',
    platforms.map(({ platform }) => ({ runId, platform, userId: caller.id, ...freshSync(now) })),
    `on conflict (run_id, platform) do update
      set status = excluded.status, tries = excluded.tries, next_try_at = excluded.next_try_at`,
  );
}

export async function syncRun(work, { id }) {
  const { userId } = await lockOwnRun(work, id);
  if (!(await linksOf(work.db, userId).executeTakeFirst())) throw new Refusal('not_linked');
  await queueSyncs(work, id);
  work.announce(userId, 'runs');
  return findOwnRun(work, id);
}

/** A sync that was dropped meanwhile, with its run or its link, stays dropped. */
async function recordOutcome(work, { runId, platform, userId }, status) {
  const { db, now } = work;
  await lockUsers(work, [userId]);
  const sync = db.updateTable('runSyncs').where('runId', '=', runId).where('platform', '=', platform);
  if (!(await sync.set({ status }).returning('runId').executeTakeFirst())) return;
  work.announce(userId, 'runs');
  if (status === 'failed') return notify(work, [{ userId, kind: 'sync_failed', data: { runId, platform } }]);
  await db
    .updateTable('fitnessLinks')
    .set({ lastSyncAt: toIso(now) })
    .where('userId', '=', userId)
    .where('platform', '=', platform)
    .execute();
}

async function send(call, sync) {
  const { db, log } = call;
  const run = await db.selectFrom('runs').selectAll().where('id', '=', sync.runId).executeTakeFirst();
  if (!run) return;
  const gpx = writeGpx(run, await findFixes(db, run.id));
  try {
    await fitnessPlatforms.get(sync.platform).push({ ...run, gpx });
  } catch (error) {
    // Only its message: a client's error may carry the request, and so the route.
    log.warn({ platform: sync.platform, problem: error.message }, 'A fitness platform did not take a run');
    if (sync.tries >= MAX_TRIES) await call.transact((work) => recordOutcome(work, sync, 'failed'));
    return;
  }
  await call.transact((work) => recordOutcome(work, sync, 'synced'));
}

/** Hands due runs to their platforms. After three tries a minute apart, it is left to the runner to retry. */
export async function sendSyncs(call) {
  const { rows: due } = await sql`
    update run_syncs set next_try_at = ${toIso(call.now + RETRY_MS)}, tries = tries + 1
    where (run_id, platform) in (
      select run_id, platform from run_syncs where status = 'pending' and next_try_at <= ${toIso(call.now)}
      order by next_try_at limit ${SEND_AT_ONCE} for update skip locked)
    returning run_id, platform, user_id, tries`.execute(call.db);
  for (const sync of due) await send(call, sync);
  return due.length === SEND_AT_ONCE;
}
