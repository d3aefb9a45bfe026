import { createHmac } from 'node:crypto';
import {
  analyseTrack,
  bestEffortsOf,
  cutZones,
  doubtfulKmSec,
  figuresOf,
  hiddenZonesOf,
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
import { Refusal } from '../../platform/refusal.js';

const FIXES_AT_ONCE = 5000;

/** Feeds the phone's own step function, a little at a time so that scans are answered meanwhile. */
export async function followReadings(readings) {
  const inOrder = readings.toSorted((a, b) => a.t - b.t);
  const track = startTrack();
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

/** All that is stored of some readings: the `run`'s figures and its `track`. Call it outside a transaction. */
export async function measureRun(call, readings) {
  const track = await followReadings(readings);
  if (track.isFull) throw new Refusal('run_too_long');
  const figures = figuresOf(track);
  if (isTooShort(figures)) {
    throw new Refusal('run_too_short', {
      details: { distanceM: figures.distanceM, movingSec: figures.movingSec },
    });
  }

  const path = pathOf(track);
  const run = {
    ...figures,
    startedAt: toIso(path[0].t),
    endedAt: toIso(path.at(-1).t),
    fixCount: path.length,
    bestEfforts: bestEffortsOf(path),
    doubtfulKmSec: doubtfulKmSec(path),
  };
  await nextTurn();
  const { splits, mileSplits, profile, route } = analyseTrack(track);
  await nextTurn();
  const hiddenZones = hiddenZonesOf(path, secretOf(call, call.caller.id));
  const shown = cutZones(path, hiddenZones);
  await nextTurn();
  return {
    run,
    track: {
      packedFixes: packFixes(path),
      hiddenZones,
      outline: routeOf(path, ROUTE_POINTS.outline),
      cutOutline: routeOf(shown, ROUTE_POINTS.outline),
      analysis: { splits, mileSplits, profile, route, cutRoute: routeOf(shown) },
    },
  };
}

/** A run's kept fixes; none if it has just been deleted. */
export async function findFixes(db, runId) {
  const track = await db
    .selectFrom('runTracks')
    .select('packedFixes')
    .where('runId', '=', runId)
    .executeTakeFirst();
  return unpackFixes(track?.packedFixes ?? '');
}
