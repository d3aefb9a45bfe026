import { sumOf } from '../amounts.js';
import { roundTo } from '../drawing.js';
import { DAY_MS, SECOND_MS } from '../time.js';
import { fastestSec, valueAt } from './analysis.js';
import { RUN_ARRIVAL_DAYS } from './earning.js';

export const REVIEW_SEC_PER_KM = 150;
const RACE_SHORTFALL = 0.02;

const coversRace = (run, distanceM) => run.distanceM >= distanceM * (1 - RACE_SHORTFALL);

/** Elapsed time from the first step to a race's distance. A run that ends just short is scaled up. */
export function raceTimeSec(path, distanceM) {
  const setOffAt = path[path.findIndex((point) => point.atM > 0) - 1].t;
  const coveredM = Math.min(distanceM, path.at(-1).atM);
  const seconds = (((valueAt(path, 't', coveredM) - setOffAt) / SECOND_MS) * distanceM) / coveredM;
  // Up to the next second, like an official time, from tenths, so that an error in the last digit costs none.
  return Math.ceil(roundTo(seconds, 1));
}

/** The seconds of a path's fastest whole kilometre, if it is too fast to believe unseen; else null. */
export function doubtfulKmSec(path) {
  // To tenths, so that a kilometre of exactly 2:30 is not held for an error in the last digit.
  const seconds = roundTo(fastestSec(path, 1000, 'movingMs') ?? Infinity, 1);
  return seconds < REVIEW_SEC_PER_KM ? Math.floor(seconds) : null;
}

const sharesTimeWith = (run) => (other) => other.startedAt < run.endedAt && other.endedAt > run.startedAt;

function standingOf(run, { event, category }, earlier) {
  if (run.source === 'import') return 'imported';
  if (run.whyFewerPoints === 'future') return 'future';
  // Otherwise a board would never be final.
  if (Date.parse(run.createdAt) > Date.parse(event.endsAt) + RUN_ARRIVAL_DAYS * DAY_MS) return 'late';
  if (event.kind === 'race' && !coversRace(run, category.distanceM)) return 'too_short';
  if (earlier.some(sharesTimeWith(run))) return 'overlap';
  if (run.visibility === 'private' && !run.isEntered) return 'private';
  if (run.doubtfulKmSec === null || run.review === 'approved') return 'counted';
  return run.review === 'rejected' ? 'rejected' : 'held';
}

/**
 * How each run in an event's window stands to its owner's entry: `counted`, or why it is not.
 * They come in order of arrival, and of two that share a moment the first counts.
 */
export function standingsOfRuns(runs, entry) {
  const inPlay = [];
  return runs.map((run) => {
    const standing = standingOf(run, entry, inPlay);
    if (standing === 'counted' || standing === 'held') inPlay.push(run);
    return standing;
  });
}

/**
 * A challenge's total as others get it while its runner hides their ends: whole kilometres, or the goal once
 * it is reached. The exact total less the shown routes would be the length of the cuts.
 */
export const roughTotalM = (totalM, goalM) => Math.max(totalM - (totalM % 1000), totalM >= goalM ? goalM : 0);

/** What an entry's counted runs come to: the best time of a race, or the total distance of a challenge. */
export function phoneResultOf({ event, category }, counted) {
  if (counted.length === 0) return { value: null, isFinish: false };
  if (event.kind === 'race') {
    return { value: Math.min(...counted.map((run) => run.raceSec)), isFinish: !event.officiallyTimed };
  }
  const value = sumOf(counted, (run) => run.distanceM);
  return { value, isFinish: value >= category.distanceM };
}

/**
 * The run that earns an entry's points, if any: the one that finishes it without those that have `earned` for
 * another event. They are matched by their times, so deleting one and sending it again changes nothing.
 */
export function findEarningRun(entry, counted, earned) {
  const unused = counted.filter((run) => !earned.some(sharesTimeWith(run)));
  return unused.find((_run, index) => phoneResultOf(entry, unused.slice(0, index + 1)).isFinish);
}
