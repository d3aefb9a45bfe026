import { Run } from '@bus-ticket-running/contract';
import { DAY_MS, startOfDate, toIso, WIB } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { carryOver } from '../account/index.js';
import { lockEntries } from '../events/index.js';
import { entriesOf, recount } from './competing.js';
import { runsOf } from './runs.js';

async function carryEarningsOver(work, userId) {
  const earnings = await work.db
    .selectFrom('runEarnings')
    .select(['day', 'points', 'startedAt', 'endedAt'])
    .where('userId', '=', userId)
    .execute();
  // Of the zones that a runner's day can follow, WIB's ends last.
  const toItem = (earning) => ({ ...earning, endsAt: toIso(startOfDate(earning.day, WIB) + DAY_MS) });
  await carryOver(work, userId, 'runPoints', earnings.map(toItem));
}

export const inheritEarnings = ({ db }, userId, earnings) =>
  insertMany(
    db,
    'runEarnings',
    earnings.map((earning) => ({ runId: newId(), userId, isCarriedOver: true, ...earning })),
  );

export async function eraseUser(work, userId) {
  const { db } = work;
  await carryEarningsOver(work, userId);
  for (const table of ['runs', 'runEarnings', 'fitnessLinks']) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  const entries = await lockEntries(work, await entriesOf(db, userId).execute());
  await recount(work, entries, { keepsPoints: true });
}

/** Years of fixes would not fit in one reply, so each run has its drawn route and the address of its GPX. */
export async function exportUser({ db, origin }, userId) {
  const [runs, fitnessLinks] = await Promise.all([
    runsOf(db, userId)
      .innerJoin('runTracks', 'runTracks.runId', 'runs.id')
      .select(sql`analysis -> 'route'`.as('route'))
      .orderBy('startedAt')
      .execute(),
    db
      .selectFrom('fitnessLinks')
      .select(['platform', 'status', 'lastSyncAt'])
      .where('userId', '=', userId)
      .execute(),
  ]);
  return {
    runs: runs.map((run) => ({
      ...Run.parse(run),
      route: run.route,
      gpxUrl: run.hasRoute ? `${origin}/runs/${run.id}/gpx` : null,
    })),
    fitnessLinks,
  };
}
