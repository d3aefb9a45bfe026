import { createHmac } from 'node:crypto';
import {
  analyseTrack,
  bestEffortsOf,
  cutZones,
  doubtfulKmSec,
  figuresOf,
  hiddenZonesOf,
  isFasterThanRunning,
  isTooShort,
  packFixes,
  pathOf,
  ROUTE_POINTS,
  routeOf,
  startTrack,
  takeFixes,
  toIso,
  unpackFixes,
} from '@bus-ticket-running/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { insertMany } from '../../platform/database/index.js';
import { Refusal } from '../../platform/errors/refusal.js';

const FIXES_AT_ONCE = 5000;

/** Feeds the phone's own step function, a little at a time so that scans are answered meanwhile. */
async function followReadings(readings, options) {
  const inOrder = readings.toSorted((a, b) => a.t - b.t);
  const track = startTrack(options);
  for (let start = 0; start < inOrder.length; start += FIXES_AT_ONCE) {
    takeFixes(track, inOrder.slice(start, start + FIXES_AT_ONCE));
    await nextTurn();
  }
  return track;
}

function secretOf({ settings }, userId) {
  const bytes = createHmac('sha256', settings.tokenSecret).update(`hidden ends ${userId}`).digest();
  return [0, 4, 8].map((offset) => bytes.readUInt32BE(offset) / 2 ** 32);
}

const spanOf = (path) => ({ startedAt: toIso(path[0].t), endedAt: toIso(path.at(-1).t) });

// With no route to hold them against, the whole run's figures give nothing away.
const NOTHING_SHOWN = { cutSummary: { outline: [] }, cutAnalysis: { route: [] } };

/**
 * What others get in place of a run's own figures and drawings while its ends are hidden. It is measured
 * from the shown fixes alone, so nothing in it can be taken from the whole to leave the length of the cut.
 */
export async function measureShown(fixes, hiddenZones) {
  const track = await followReadings(cutZones(fixes, hiddenZones), { isSettled: true });
  const figures = figuresOf(track);
  if (isTooShort(figures)) return NOTHING_SHOWN;
  const path = pathOf(track);
  const { splits, mileSplits, profile, route } = analyseTrack(track);
  return {
    cutSummary: { ...figures, ...spanOf(path), isCut: true, outline: routeOf(path, ROUTE_POINTS.outline) },
    cutAnalysis: { splits, mileSplits, profile, route },
  };
}

/** The `path` of some readings, and all that is stored of them: the `run`'s figures and its `track`. */
export async function measureRun(call, readings, { hasRoute = true, isSettled, hiddenZones } = {}) {
  const track = await followReadings(readings, { isSettled });
  if (track.isFull) throw new Refusal('run_too_long');
  const figures = figuresOf(track);
  if (isTooShort(figures)) {
    throw new Refusal('run_too_short', {
      details: { distanceM: figures.distanceM, movingSec: figures.movingSec },
    });
  }

  const path = pathOf(track);
  const { noFixSec, splits, mileSplits, profile, route } = analyseTrack(track);
  await nextTurn();
  const bestEfforts = bestEffortsOf(path);
  const run = {
    ...figures,
    ...spanOf(path),
    hasRoute,
    noFixSec,
    fixCount: path.length,
    bestEfforts,
    isTooFast: isFasterThanRunning(bestEfforts),
    doubtfulKmSec: doubtfulKmSec(path),
  };
  await nextTurn();
  const zones = hiddenZones ?? hiddenZonesOf(path, secretOf(call, call.caller.id));
  const shown = hasRoute ? await measureShown(path, zones) : NOTHING_SHOWN;
  await nextTurn();
  return {
    run,
    path,
    track: {
      packedFixes: packFixes(path),
      hiddenZones: zones,
      outline: hasRoute ? routeOf(path, ROUTE_POINTS.outline) : [],
      analysis: { splits, mileSplits, profile, route: hasRoute ? route : [] },
      ...shown,
    },
  };
}

export const saveTrack = (db, runId, track) =>
  insertMany(
    db,
    'runTracks',
    [{ runId, ...track }],
    `on conflict (run_id) do update set (packed_fixes, hidden_zones, outline, analysis, cut_summary, cut_analysis) =
      (excluded.packed_fixes, excluded.hidden_zones, excluded.outline, excluded.analysis, excluded.cut_summary,
        excluded.cut_analysis)`,
  );

export const followSaved = async (db, runId) =>
  followReadings(await findFixes(db, runId), { isSettled: true });

/** A run's kept fixes; none if it has just been deleted. */
export async function findFixes(db, runId) {
  const track = await db
    .selectFrom('runTracks')
    .select('packedFixes')
    .where('runId', '=', runId)
    .executeTakeFirst();
  return unpackFixes(track?.packedFixes ?? '');
}
