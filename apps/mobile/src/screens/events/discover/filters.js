import { EventKind } from '@bus-ticket-running/contract';
import { CITIES, localMonth, monthSpan, WIB } from '@bus-ticket-running/rules';

const MONTHS_OFFERED = 12;

// The edges lie between the usual distances, so that a 5.2 km or a 21,097 m course lands where a runner looks.
const DISTANCES = {
  short: { maxDistanceM: 7499 },
  ten: { minDistanceM: 7500, maxDistanceM: 15_999 },
  half: { minDistanceM: 16_000, maxDistanceM: 31_999 },
  long: { minDistanceM: 32_000 },
};

/** Each filter is off while it is null. */
export const NO_FILTERS = { when: null, city: null, kind: null, distance: null, month: null };

export const countFilters = (filters) => Object.values(filters).filter(Boolean).length;

/** This month and those after it, or for past events those before it. */
export function monthsFrom(now, { backwards }) {
  const months = [localMonth(now, WIB)];
  while (months.length < MONTHS_OFFERED) {
    const { from, until } = monthSpan(months.at(-1), WIB);
    months.push(localMonth(backwards ? from - 1 : until, WIB));
  }
  return months;
}

/** Every filter's choices, as chips. */
export function choicesOf(filters, now, t, format) {
  const worded = (values, key) => values.map((value) => ({ value, label: t(`${key}.${value}`) }));
  return {
    when: worded(['open', 'past'], 'events.filters.whens'),
    city: worded(CITIES, 'common.cities'),
    kind: worded(EventKind.options, 'events.kinds'),
    distance: worded(Object.keys(DISTANCES), 'events.filters.distances'),
    month: monthsFrom(now, { backwards: filters.when === 'past' }).map((value) => ({
      value,
      label: format.month(value),
    })),
  };
}

/** Past and coming events offer different months, so crossing between them drops the month. */
export function withFilter(filters, name, value) {
  const changed = { ...filters, [name]: value };
  return (changed.when === 'past') === (filters.when === 'past') ? changed : { ...changed, month: null };
}

/** The input of `listEvents`. */
export function queryOf(search, { when, distance, ...plain }) {
  const query = { search, ...plain, openNow: when === 'open', past: when === 'past', ...DISTANCES[distance] };
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value));
}
