import { HOUR_MS, startOfDay } from '@bus-ticket-running/rules';

/** Divided at the hours at which an Indonesian greeting changes. */
export function partOfDay(ms, zone) {
  const hour = (ms - startOfDay(ms, zone)) / HOUR_MS;
  if (hour < 3 || hour >= 18) return 'evening';
  if (hour < 11) return 'morning';
  return hour < 15 ? 'midday' : 'afternoon';
}
