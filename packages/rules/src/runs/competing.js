import { sumOf } from '../amounts.js';
import { SECOND_MS } from '../time.js';
import { fastestSec, valueAt } from './analysis.js';

export const REVIEW_SEC_PER_KM = 150;
const RACE_SHORTFALL = 0.02;

export const coversRace = (run, distanceM) => run.distanceM >= distanceM * (1 - RACE_SHORTFALL);

/** Elapsed time from the first step to a race's distance. A run that ends just short is scaled up. */
export function raceTimeSec(path, distanceM) {
  const setOffAt = path[path.findIndex((point) => point.atM > 0) - 1].t;
  const coveredM = Math.min(distanceM, path.at(-1).atM);
  return Math.round((((valueAt(path, 't', coveredM) - setOffAt) / SECOND_MS) * distanceM) / coveredM);
}

/** The seconds of a path's fastest whole kilometre, if it is too fast to believe unseen; else null. */
export function doubtfulKmSec(path) {
  const seconds = fastestSec(path, 1000, 'movingMs');
  // Cut to tenths, so that a kilometre of exactly 2:30 is not held for an error in the last digit.
  return seconds !== null && Math.round(seconds * 10) < REVIEW_SEC_PER_KM * 10 ? Math.floor(seconds) : null;
}

/**
 * How a run that lies in an event's window stands to its owner's entry: `counted`, or why it is not.
 * `isEntered` says that they entered it by hand, and `overlaps` that a run already counted shares its time.
 */
export function standingOfRun(run, { event, category }, { isEntered, overlaps }) {
  if (run.source === 'import') return 'imported';
  if (run.whyFewerPoints === 'future') return 'future';
  if (event.kind === 'race' && !coversRace(run, category.distanceM)) return 'too_short';
  if (overlaps) return 'overlap';
  if (run.visibility === 'private' && !isEntered) return 'private';
  return { held: 'held', rejected: 'rejected' }[run.review] ?? 'counted';
}

/** What an entry's counted runs come to: the best time of a race, or the total distance of a challenge. */
export function phoneResultOf({ event, category }, counted) {
  if (counted.length === 0) return { value: null, isFinish: false };
  if (event.kind === 'race') {
    return { value: Math.min(...counted.map((run) => run.raceSec)), isFinish: !event.officiallyTimed };
  }
  const value = sumOf(counted, (run) => run.distanceM);
  return { value, isFinish: value >= category.distanceM };
}
