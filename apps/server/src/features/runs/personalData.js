import { Run } from '@bus-ticket-running/contract';
import { sql } from 'kysely';
import { lockEntries } from '../events/index.js';
import { entriesOf, recount } from './competing.js';
import { runsOf } from './runs.js';

export async function eraseUser(work, userId) {
  const { db } = work;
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
