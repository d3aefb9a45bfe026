import { SECOND_MS } from '../time.js';

// A watch that saves its battery writes a point about every 10 s.
const MAX_HEART_RATE_AGE_MS = 15 * SECOND_MS;
const SAME_RUN_SHARE = 0.75;

/** Whether so much of a path was run during another recording that the other can stand for both. */
export function isCoveredBy(path, { startedAt, endedAt }) {
  const [from, until] = [startedAt, endedAt].map(Date.parse);
  const shared = path.filter(({ t }) => t >= from && t <= until);
  return shared.length > 0 && shared.at(-1).atM - shared[0].atM >= SAME_RUN_SHARE * path.at(-1).atM;
}

/** Gives each fix with no heart rate the one that was measured nearest to it. Both lists are in order of time. */
export function withHeartRate(fixes, others) {
  const measured = others.filter((other) => other.hr);
  let nearest = 0;
  return fixes.map((fix) => {
    const msFrom = (index) => Math.abs(measured[index]?.t - fix.t);
    while (msFrom(nearest + 1) <= msFrom(nearest)) nearest += 1;
    return !fix.hr && msFrom(nearest) <= MAX_HEART_RATE_AGE_MS ? { ...fix, hr: measured[nearest].hr } : fix;
  });
}
