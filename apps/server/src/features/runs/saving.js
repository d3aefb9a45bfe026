import { MAX_FIXES_PER_DAY, Run } from '@bus-ticket-running/contract';
import {
  DAY_MS,
  localDate,
  MAX_RUN_FIXES,
  pointsForRun,
  SECOND_MS,
  toIso,
  unpackFixes,
  zoneOfCity,
} from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany, updateMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { invalidField, Refusal } from '../../platform/refusal.js';
import { lockUsers } from '../../platform/work.js';
import { getUser } from '../account/index.js';
import { announcePostsOfRun } from '../community/index.js';
import { withWallet } from '../ledger/index.js';
import { recountAround } from './competing.js';
import { readRunFile } from './files.js';
import { findOwnRun, lockOwnRun, runsOf } from './runs.js';
import { pointsEarnedOn } from './stats.js';
import { queueSyncs } from './syncing.js';
import { measureRun } from './tracks.js';

const RECORDINGS = { from: Date.parse('2000-01-01'), until: Date.parse('2200-01-01') };

/** Refused outside the transaction, where the answer would be kept: the same upload may come again tomorrow. */
async function checkAllowance({ db, caller, now }) {
  const { fixCount } = await db
    .selectFrom('runs')
    .select(sql`coalesce(sum(fix_count), 0)`.as('fixCount'))
    .where('userId', '=', caller.id)
    .where('createdAt', '>', toIso(now - DAY_MS))
    .executeTakeFirst();
  if (fixCount >= MAX_FIXES_PER_DAY) throw new Refusal('too_many_runs');
}

async function findRivals(db, { userId, startedAt, endedAt }, day) {
  const overlapsOneIn = (table) => sql`exists (
    select from ${sql.table(table)}
    where user_id = ${userId} and started_at < ${endedAt} and ended_at > ${startedAt})`;
  const { rows } = await sql`
    select ${overlapsOneIn('runs')} or ${overlapsOneIn('run_earnings')} as overlaps,
      ${pointsEarnedOn(userId, day)} as earned_that_day`.execute(db);
  return rows[0];
}

/** Stores a locked user's measured run, with its points and its place in their events. */
async function addRun(work, measured, choices) {
  const { db, caller, now } = work;
  const { city } = await getUser(work, caller.id);
  const run = { id: newId(), userId: caller.id, city, ...choices, ...measured.run, createdAt: toIso(now) };
  const day = localDate(Date.parse(run.startedAt), zoneOfCity(city));
  Object.assign(run, pointsForRun(run, await findRivals(db, run, day), now));

  await insertMany(db, 'runs', [run]);
  await insertMany(db, 'runTracks', [{ runId: run.id, ...measured.track }]);
  if (run.pointsEarned > 0) {
    const { id: runId, userId, pointsEarned: points, startedAt, endedAt } = run;
    await insertMany(db, 'runEarnings', [{ runId, userId, day, points, startedAt, endedAt }]);
    await withWallet(work, userId, (wallet) => wallet.earn(points, 'run', runId));
  }
  await recountAround(work, run);
  work.announce(caller.id, 'runs');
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
    const id = await addRun(work, measured, { title, visibility, source: 'recorded' });
    await queueSyncs(work, id);
    return Run.parse(await findOwnRun(work, id));
  });
}

/** By its times, so that one run is also known in another format, or in our own export of it. */
function findSameRun({ db, caller }, run) {
  const isNear = (column, instant) => {
    const [from, until] = [-SECOND_MS, SECOND_MS].map((ms) => toIso(Date.parse(instant) + ms));
    return sql`${sql.ref(column)} between ${from} and ${until}`;
  };
  return runsOf(db, caller.id)
    .where(isNear('startedAt', run.startedAt))
    .where(isNear('endedAt', run.endedAt))
    .executeTakeFirst();
}

export async function importRun(call, { file, title, visibility }) {
  await checkAllowance(call);
  const { name, readings } = await readRunFile(file);
  const measured = await measureRun(call, readings);
  return call.transact(async (work) => {
    await lockUsers(work, [work.caller.id]);
    const same = await findSameRun(work, measured.run);
    if (same) return { run: same, isNew: false };
    const id = await addRun(work, measured, { title: name ?? title, visibility, source: 'import' });
    return { run: await findOwnRun(work, id), isNew: true };
  });
}

export async function updateRun(work, { id, ...changes }) {
  const run = await lockOwnRun(work, id);
  const { title, visibility } = { ...run, ...changes };
  await updateMany(work.db, 'runs', [{ id, title, visibility }]);
  if (visibility !== run.visibility) await recountAround(work, run);
  await announcePostsOfRun(work, run);
  work.announce(run.userId, 'runs');
  return findOwnRun(work, id);
}

export async function deleteRun(work, { id }) {
  const run = await lockOwnRun(work, id);
  await work.db.deleteFrom('runs').where('id', '=', id).execute();
  await recountAround(work, run);
  await announcePostsOfRun(work, run);
  work.announce(run.userId, 'runs');
}
