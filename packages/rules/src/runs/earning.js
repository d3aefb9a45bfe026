import { DAY_MS, MINUTE_MS } from '../time.js';

export const RUN_POINTS_PER_DAY = 30;
export const RUN_ARRIVAL_DAYS = 3;

// A phone's clock may run a little ahead of the server's.
const CLOCK_LEEWAY_MS = 5 * MINUTE_MS;

export const liesInFuture = (run, now) => Date.parse(run.endedAt) > now + CLOCK_LEEWAY_MS;

function whyNothing(run, overlaps, now) {
  if (run.source === 'import') return 'imported';
  if (liesInFuture(run, now)) return 'future';
  if (overlaps) return 'overlap';
  return now - Date.parse(run.endedAt) > RUN_ARRIVAL_DAYS * DAY_MS ? 'late' : null;
}

/** A run's points, and why they are fewer than its whole kilometres, if they are. */
export function pointsForRun(run, { overlaps, earnedThatDay }, now) {
  const whyNot = whyNothing(run, overlaps, now);
  if (whyNot) return { pointsEarned: 0, whyFewerPoints: whyNot };
  const wholeKm = Math.floor(run.distanceM / 1000);
  const pointsEarned = Math.min(wholeKm, RUN_POINTS_PER_DAY - earnedThatDay);
  return { pointsEarned, whyFewerPoints: pointsEarned < wholeKm ? 'daily_cap' : null };
}
