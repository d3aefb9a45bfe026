import { measureClimb } from '../climb.js';
import { roundTo, thin, toPair } from '../drawing.js';
import { SECOND_MS } from '../time.js';
import { figuresOf, linesOf, paceOf, pathOf } from './track.js';

// Everything here reads a path: kept fixes with the `atM` and `movingMs` reached at each.

export const METRES_PER_MILE = 1609.344;
export const BEST_DISTANCES_M = { '1k': 1000, '5k': 5000, '10k': 10_000, half: 21_097, marathon: 42_195 };
export const ROUTE_POINTS = { whole: 600, outline: 60 };

// A little under each distance's world record.
const HUMAN_LIMITS_SEC = { '1k': 130, '5k': 750, '10k': 1560, half: 3360, marathon: 7080 };
const PROFILE = { samples: 200, minStepM: 50 };
const MIN_LAST_SPLIT_M = 10;
// Distance is rounded to whole metres, so a run shown as 5,000 m may fall this much short of it.
const ROUNDING_M = 0.5;

/** The index of the first point at or past a distance, or else of the last. */
function indexAt(points, atM) {
  let [low, high] = [0, points.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle].atM < atM) low = middle + 1;
    else high = middle;
  }
  return low;
}

function valueBefore(points, index, field, atM) {
  const to = points[index];
  if (index === 0 || to.atM <= atM) return to[field];
  const from = points[index - 1];
  return from[field] + ((to[field] - from[field]) * (atM - from.atM)) / (to.atM - from.atM);
}

/** A field's value on first reaching a distance, read between the two points around it. */
export const valueAt = (points, field, atM) => valueBefore(points, indexAt(points, atM), field, atM);

function heartRateOver(path, fromM, toM) {
  let [beatMs, measuredMs] = [0, 0];
  const last = indexAt(path, toM);
  for (let index = Math.max(1, indexAt(path, fromM)); index <= last; index += 1) {
    const stepMs = path[index].hr ? path[index].movingMs - path[index - 1].movingMs : 0;
    beatMs += path[index].hr * stepMs;
    measuredMs += stepMs;
  }
  return measuredMs > 0 ? Math.round(beatMs / measuredMs) : null;
}

/** The last few seconds before Finish, too few for an auto-pause, belong to the end. */
const movingSecAt = (path, atM) =>
  (atM >= path.at(-1).atM ? path.at(-1).movingMs : valueAt(path, 'movingMs', atM)) / SECOND_MS;

function splitsOf(path, heights, unitM) {
  const totalM = path.at(-1).atM;
  const count = Math.max(1, Math.ceil((totalM - MIN_LAST_SPLIT_M) / unitM));
  return Array.from({ length: count }, (_, index) => {
    const [fromM, toM] = [index * unitM, index === count - 1 ? totalM : (index + 1) * unitM];
    const [fromSec, toSec] = [movingSecAt(path, fromM), movingSecAt(path, toM)];
    return {
      distanceM: Math.round(toM) - Math.round(fromM),
      // Rounded at each mark, so that the splits add up to the run.
      movingSec: Math.round(toSec) - Math.round(fromSec),
      paceSecPerKm: paceOf(toSec - fromSec, toM - fromM),
      elevChangeM: heights && Math.round(valueAt(heights, 'altM', toM) - valueAt(heights, 'altM', fromM)) + 0,
      avgHr: heartRateOver(path, fromM, toM),
    };
  });
}

function profileOf(path, heights) {
  const totalM = path.at(-1).atM;
  const count = Math.min(PROFILE.samples, Math.ceil(totalM / PROFILE.minStepM) + 1);
  return Array.from({ length: count }, (_, index) => {
    const atM = totalM * (index / (count - 1));
    // Each sample spans its neighbours, which calms the pace that single fixes would give.
    const reachM = totalM / (count - 1);
    const [fromM, toM] = [Math.max(0, atM - reachM), Math.min(totalM, atM + reachM)];
    return {
      distanceM: Math.round(atM),
      paceSecPerKm: paceOf(movingSecAt(path, toM) - movingSecAt(path, fromM), toM - fromM),
      altM: heights && roundTo(valueAt(heights, 'altM', atM), 1),
      hr: heartRateOver(path, fromM, toM),
    };
  });
}

/** The fewest seconds, by the clock named `t` or `movingMs`, in which a path covers a distance; or null. */
export function fastestSec(path, distanceM, clock) {
  const totalM = path.at(-1).atM;
  if (totalM < distanceM - ROUNDING_M) return null;
  const spanM = Math.min(distanceM, totalM);
  // The fastest stretch starts or ends at a fix.
  let [bestMs, ahead, behind] = [Infinity, 0, 0];
  for (const point of path) {
    const [toM, fromM] = [point.atM + spanM, point.atM - spanM];
    if (toM <= totalM) {
      while (path[ahead].atM < toM) ahead += 1;
      bestMs = Math.min(bestMs, valueBefore(path, ahead, clock, toM) - point[clock]);
    }
    if (fromM > 0) {
      while (path[behind].atM < fromM) behind += 1;
      bestMs = Math.min(bestMs, point[clock] - valueBefore(path, behind, clock, fromM));
    }
  }
  return bestMs / SECOND_MS;
}

/** Seconds for each of the best distances that a path covers. The clock runs through stops, as in a race. */
export function bestEffortsOf(path) {
  const efforts = Object.entries(BEST_DISTANCES_M).map(([name, metres]) => [
    name,
    fastestSec(path, metres, 't'),
  ]);
  const covered = efforts.filter(([, seconds]) => seconds !== null);
  return Object.fromEntries(covered.map(([name, seconds]) => [name, Math.round(seconds)]));
}

export const isFasterThanRunning = (bestEfforts) =>
  Object.entries(bestEfforts).some(([name, seconds]) => seconds < HUMAN_LIMITS_SEC[name]);

/** Lines of `[lat, lng]` with about `count` points in all, for a map. */
export function routeOf(points, count = ROUTE_POINTS.whole) {
  const lengthOf = (line) => line.at(-1).atM - line[0].atM;
  const lines = linesOf(points).filter((line) => lengthOf(line) > 0);
  const stepM = lines.reduce((totalM, line) => totalM + lengthOf(line), 0) / count;
  // Every line keeps its two ends, so a run of countless scraps shows only the longest.
  const longest = new Set([...lines].sort((a, b) => lengthOf(b) - lengthOf(a)).slice(0, count / 2));
  return lines.filter((line) => longest.has(line)).map((line) => thin(line, stepM).map(toPair));
}

/** All that a run's summary shows, from a track that is not too short. */
export function analyseTrack(track) {
  const path = pathOf(track);
  const moved = path.filter((point, index) => point.altM !== null && point.atM !== path[index - 1]?.atM);
  const heights = moved.length > 1 ? measureClimb(moved).heights : null;
  return {
    ...figuresOf(track),
    noFixSec: Math.round(track.noFixMs / SECOND_MS),
    splits: splitsOf(path, heights, 1000),
    mileSplits: splitsOf(path, heights, METRES_PER_MILE),
    profile: profileOf(path, heights),
    route: routeOf(path),
  };
}
