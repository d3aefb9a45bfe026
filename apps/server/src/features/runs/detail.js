import { cutZones, toIso } from '@bus-ticket-running/rules';
import { orNotFound } from '../../platform/refusal.js';
import { findEntriesOfRun } from './competing.js';
import { presentRun, runsShownTo } from './runs.js';
import { findBests } from './stats.js';
import { findPlatformsWithout } from './syncing.js';
import { findFixes } from './tracks.js';

const NOT_FOR_OTHERS = { bests: [], entries: [], canSync: false };

async function findOwnersPart(db, run) {
  const [bests, entries, platforms] = await Promise.all([
    findBests(db, run.userId),
    findEntriesOfRun(db, run),
    findPlatformsWithout(db, run.userId, run.id),
  ]);
  return {
    bests: bests.filter((best) => best.runId === run.id).map((best) => best.name),
    entries,
    canSync: platforms.length > 0,
  };
}

async function findPoints(db, run, isCut) {
  const fixes = await findFixes(db, run.id);
  return (isCut ? cutZones(fixes, run.hiddenZones) : fixes).map((fix) => ({ ...fix, t: toIso(fix.t) }));
}

export async function getRun({ db, caller }, { id, points: wantsPoints }) {
  const run = orNotFound(
    await runsShownTo(db, caller.id)
      .select(['analysis', 'hiddenZones', 'displayName as runnerName', 'hideRunEnds as hidesEnds'])
      .where('runs.id', '=', id)
      .executeTakeFirst(),
  );
  const isOwn = run.userId === caller.id;
  const { route, cutRoute, ...charts } = run.analysis;
  const sharedRoute = run.hidesEnds ? cutRoute : route;
  return {
    ...presentRun(run, caller.id),
    ...charts,
    ...(isOwn ? await findOwnersPart(db, run) : NOT_FOR_OTHERS),
    isOwn,
    route: isOwn ? route : sharedRoute,
    sharedRoute,
    points: wantsPoints ? await findPoints(db, run, run.hidesEnds && !isOwn) : undefined,
  };
}
