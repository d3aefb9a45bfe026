import { DAY_MS, localDate, MINUTE_MS } from '../time.js';

export const RUN_POINTS_PER_DAY = 30;
export const RUN_ARRIVAL_DAYS = 3;

// A phone's clock may run a little ahead of the server's.
const CLOCK_LEEWAY_MS = 5 * MINUTE_MS;

export const liesInFuture = (run, now) => Date.parse(run.endedAt) > now + CLOCK_LEEWAY_MS;

/** The `day` whose points a run shares, which is never before its account's first, and whether it ended before that. */
export function earningDayOf(run, account, zone) {
  const [firstDay, startDay, endDay] = [account.createdAt, run.startedAt, run.endedAt].map((time) =>
    localDate(Date.parse(time), zone),
  );
  return { day: startDay < firstDay ? firstDay : startDay, isBeforeAccount: endDay < firstDay };
}

function whyNothing(run, { overlaps, isBeforeAccount }, now) {
  if (run.source === 'import') return 'imported';
  if (liesInFuture(run, now)) return 'future';
  if (overlaps) return 'overlap';
  if (now - Date.parse(run.endedAt) > RUN_ARRIVAL_DAYS * DAY_MS) return 'late';
  return isBeforeAccount ? 'before_account' : null;
}

/** A run's points, and why they are fewer than its whole kilometres, if they are. */
export function pointsForRun(run, { earnedThatDay, ...facts }, now) {
  const whyNot = whyNothing(run, facts, now);
  if (whyNot) return { pointsEarned: 0, whyFewerPoints: whyNot };
  const wholeKm = Math.floor(run.distanceM / 1000);
  const pointsEarned = Math.min(wholeKm, RUN_POINTS_PER_DAY - earnedThatDay);
  return { pointsEarned, whyFewerPoints: pointsEarned < wholeKm ? 'daily_cap' : null };
}
