import { isCoveredBy, pathOf, withHeartRate } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { updateMany } from '../../platform/database/index.js';
import { followSaved, measureRun, saveTrack } from './tracks.js';

// Nobody runs two runs at once, so two recordings of one time are one run. The phone's own is the one to
// keep, since only it earns and competes. A file is let go only if the other covers most of its distance.

const MAX_COMPARED = 3;

/** The runner's runs that share some time with this one, those that share most first. */
const runsDuring = ({ db, caller }, { startedAt, endedAt }) =>
  db
    .selectFrom('runs')
    .innerJoin('runTracks', 'runId', 'id')
    .selectAll('runs')
    .select('hiddenZones')
    .where('userId', '=', caller.id)
    .where('startedAt', '<', endedAt)
    .where('endedAt', '>', startedAt)
    .orderBy(sql`least(ended_at, ${endedAt}) - greatest(started_at, ${startedAt})`, 'desc')
    .orderBy('id')
    .limit(MAX_COMPARED);

/** The saved run that already stands for a measured file, if any does. */
export async function findRunCovering(work, { run, path }) {
  return (await runsDuring(work, run).execute()).find((saved) => isCoveredBy(path, saved));
}

/** The imported `run` whose place a measured one can take, with its `path`; or null. */
export async function findImportCoveredBy(work, measured) {
  for (const run of await runsDuring(work, measured.run).where('source', '=', 'import').execute()) {
    const path = pathOf(await followSaved(work.db, run.id));
    if (isCoveredBy(path, measured.run)) return { run, path };
  }
  return null;
}

/** A run measured again with the heart rate of another's path, or null if that brings none. */
export async function addHeartRate(work, { run, path }, other) {
  const fixes = withHeartRate(path, other.path);
  if (fixes.every((fix, index) => fix === path[index])) return null;
  const { hasRoute, hiddenZones, noFixSec } = run;
  const measured = await measureRun(work, fixes, { isSettled: true, hasRoute, hiddenZones });
  return { ...measured, run: { ...measured.run, noFixSec } };
}

/** Gives a locked user's saved run the heart rate of a measured file, and says whether it gained any. */
export async function bringHeartRate(work, run, file) {
  const joined = await addHeartRate(work, { run, path: pathOf(await followSaved(work.db, run.id)) }, file);
  if (!joined) return false;
  await updateMany(work.db, 'runs', [{ id: run.id, avgHr: joined.run.avgHr, maxHr: joined.run.maxHr }]);
  await saveTrack(work.db, run.id, joined.track);
  work.markStale(run.userId, 'runs');
  return true;
}
