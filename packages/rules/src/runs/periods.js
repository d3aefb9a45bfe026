import { DAY_MS, toIso } from '../time.js';

// Periods are `{from, until}` in dates written `YYYY-MM-DD`, the current one first.

const dateOf = (ms) => toIso(ms).slice(0, 10);

const periods = (count, startOf) =>
  Array.from({ length: count }, (_, back) => ({
    from: dateOf(startOf(-back)),
    until: dateOf(startOf(1 - back)),
  }));

/** Weeks begin on Monday. */
export function recentWeeks(today, count) {
  const date = new Date(today);
  const mondayMs = date.getTime() - ((date.getUTCDay() + 6) % 7) * DAY_MS;
  return periods(count, (weeks) => mondayMs + weeks * 7 * DAY_MS);
}

export function recentMonths(today, count) {
  const date = new Date(today);
  return periods(count, (months) => Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months));
}
