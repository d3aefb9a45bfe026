import { RunFigures } from '@bus-ticket-running/contract';
import { cutZones, toIso, unpackFixes } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { orNotFound } from '../../platform/errors/refusal.js';
import { findEntriesOfRun } from './competing.js';
import { presentRun, runsShownTo } from './runs.js';
import { findBests } from './stats.js';
import { findPlatformsWithout } from './syncing.js';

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
    canSync: run.hasRoute && platforms.length > 0,
  };
}

function pointsOf(run) {
  const fixes = run.route.length > 0 ? unpackFixes(run.packedFixes) : [];
  return (run.isCut ? cutZones(fixes, run.hiddenZones) : fixes).map((fix) => ({ ...fix, t: toIso(fix.t) }));
}

export async function getRun({ db, caller }, { id, points: wantsPoints }) {
  const { analysis, cutSummary, cutAnalysis, ...stored } = orNotFound(
    await runsShownTo(db, caller.id)
      .select(['analysis', 'cutSummary', 'cutAnalysis', 'hiddenZones', 'displayName as runnerName'])
      .select(sql`hide_run_ends and has_route`.as('hidesEnds'))
      .$if(wantsPoints, (query) => query.select('packedFixes'))
      .where('runs.id', '=', id)
      .executeTakeFirst(),
  );
  const isOwn = stored.userId === caller.id;
  const whole = { ...stored, ...analysis };
  const shared = stored.hidesEnds ? { ...whole, route: [], ...cutSummary, ...cutAnalysis } : whole;
  const run = presentRun(isOwn ? whole : shared, caller.id);
  return {
    ...run,
    ...(isOwn ? await findOwnersPart(db, run) : NOT_FOR_OTHERS),
    isOwn,
    sharedRoute: shared.route,
    sharedFigures: RunFigures.parse(shared),
    points: wantsPoints ? pointsOf(run) : undefined,
  };
}
