import { MAX_FIXES_PER_DAY, Run } from '@bus-ticket-running/contract';
import {
  DAY_MS,
  earningDayOf,
  MAX_RUN_FIXES,
  pointsForRun,
  toIso,
  unpackFixes,
  zoneOfCity,
} from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany, updateMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { invalidField, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { getUser } from '../account/index.js';
import { markPostsOfRunStale } from '../community/index.js';
import { withWallet } from '../ledger/index.js';
import { recountAround } from './competing.js';
import { addHeartRate, findImportCoveredBy } from './joining.js';
import { findOwnRun, lockOwnRun } from './runs.js';
import { pointsEarnedOn } from './stats.js';
import { queueSyncs } from './syncing.js';
import { measureRun, saveTrack } from './tracks.js';

const RECORDINGS = { from: Date.parse('2000-01-01'), until: Date.parse('2200-01-01') };

/** Refused outside the transaction, where the answer would be kept: the same upload may come again tomorrow. */
export async function checkAllowance({ db, caller, now }) {
  const { fixCount } = await db
    .selectFrom('runs')
    .select(sql`coalesce(sum(fix_count), 0)`.as('fixCount'))
    .where('userId', '=', caller.id)
    .where('createdAt', '>', toIso(now - DAY_MS))
    .executeTakeFirst();
  if (fixCount >= MAX_FIXES_PER_DAY) throw new Refusal('too_many_runs');
}

async function findRivals(db, { userId, startedAt, endedAt }, day) {
  const sharesTime = sql`user_id = ${userId} and started_at < ${endedAt} and ended_at > ${startedAt}`;
  const { rows } = await sql`
    select exists (select from runs where ${sharesTime} and source = 'recorded')
        or exists (select from run_earnings where ${sharesTime}) as overlaps,
      ${pointsEarnedOn(userId, day)} as earned_that_day`.execute(db);
  return rows[0];
}

async function payRun(work, { id: runId, userId, pointsEarned: points, startedAt, endedAt }, day) {
  await insertMany(work.db, 'runEarnings', [{ runId, userId, day, points, startedAt, endedAt }]);
  await withWallet(work, userId, (wallet) => wallet.earn(points, 'run', runId));
}

/** What a run keeps of the import whose place it takes. A recording has the runner's own, newer choices. */
const keptOf = ({ id, title, visibility }, { source }) =>
  source === 'import' ? { id, title, visibility } : { id };

/** An event whose window holds either of two runs holds the time that they share. */
const sharedBy = (run, other) => ({
  userId: run.userId,
  startedAt: [run.startedAt, other.startedAt].sort()[1],
  endedAt: [run.endedAt, other.endedAt].sort()[0],
});

/**
 * Stores a locked user's measured run, with its points and its place in their events. If it covers an
 * imported one, it takes that one's place and heart rate.
 */
export async function addRun(work, fresh, choices) {
  const { db, caller, now } = work;
  const account = await getUser(work, caller.id);
  const { city } = account;
  const covered = await findImportCoveredBy(work, fresh);
  const measured = (covered && (await addHeartRate(work, fresh, covered))) ?? fresh;
  const own = covered ? keptOf(covered.run, choices) : { id: newId() };
  const run = { ...choices, ...own, userId: caller.id, city, ...measured.run, createdAt: toIso(now) };
  const { day, isBeforeAccount } = earningDayOf(run, account, zoneOfCity(city));
  Object.assign(run, pointsForRun(run, { ...(await findRivals(db, run, day)), isBeforeAccount }, now));

  await (covered ? updateMany : insertMany)(db, 'runs', [run]);
  await saveTrack(db, run.id, measured.track);
  if (run.pointsEarned > 0) await payRun(work, run, day);
  await recountAround(work, covered ? sharedBy(run, covered.run) : run);
  if (covered) await markPostsOfRunStale(work, run);
  work.markStale(caller.id, 'runs');
  return run.id;
}

function readPacked(packed) {
  if (packed.split(';', MAX_RUN_FIXES + 1).length > MAX_RUN_FIXES) {
    throw invalidField('packed', 'too_many_fixes');
  }
  const fixes = unpackFixes(packed);
  const isInOurTime = ({ t }) => t >= RECORDINGS.from && t < RECORDINGS.until;
  if (!fixes?.every(isInOurTime)) throw invalidField('packed', 'packed_damaged');
  return fixes;
}

export async function saveRun(call, { title, visibility, points, packed }) {
  await checkAllowance(call);
  const measured = await measureRun(call, points ?? readPacked(packed));
  return call.transact(async (work) => {
    await lockUsers(work, [work.caller.id]);
    const id = await addRun(work, measured, { title, visibility, source: 'recorded' });
    await queueSyncs(work, id);
    return Run.parse(await findOwnRun(work, id));
  });
}

export async function updateRun(work, { id, ...changes }) {
  const run = await lockOwnRun(work, id);
  const { title, visibility } = { ...run, ...changes };
  await updateMany(work.db, 'runs', [{ id, title, visibility }]);
  if (visibility !== run.visibility) await recountAround(work, run);
  await markPostsOfRunStale(work, run);
  work.markStale(run.userId, 'runs');
  return findOwnRun(work, id);
}

export async function deleteRun(work, { id }) {
  const run = await lockOwnRun(work, id);
  await work.db.deleteFrom('runs').where('id', '=', id).execute();
  await recountAround(work, run);
  await markPostsOfRunStale(work, run);
  work.markStale(run.userId, 'runs');
}
