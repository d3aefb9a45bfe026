export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Indonesia keeps no daylight saving, so fixed offsets are exact and need no Intl on the phone.
export const WIB = { name: 'WIB', offsetMs: 7 * HOUR_MS };
export const WITA = { name: 'WITA', offsetMs: 8 * HOUR_MS };
export const WIT = { name: 'WIT', offsetMs: 9 * HOUR_MS };
export const ZONES = { WIB, WITA, WIT };

export const CITIES = ['bali', 'jogja', 'other'];
export const zoneOfCity = (city) => (city === 'bali' ? WITA : WIB);

/** The zone of an event or attraction. Bali and Jogja have theirs; a place elsewhere is given one, or is in WIB. */
export const zoneOfPlace = ({ city, timeZone }) => (city === 'other' && ZONES[timeZone]) || zoneOfCity(city);

/** Rules take instants as milliseconds; stored and sent records hold them as ISO text. */
export const toIso = (ms) => new Date(ms).toISOString();

/** The calendar date, `YYYY-MM-DD`, on which an instant falls in a zone. */
export const localDate = (ms, zone) => toIso(ms + zone.offsetMs).slice(0, 10);

/** `YYYY-MM` */
export const localMonth = (ms, zone) => localDate(ms, zone).slice(0, 7);

/** `YYYY-MM-DDTHH:mm` with no zone: what a picker shows, whatever zone the device is in. */
export const toWallClock = (ms, zone) => toIso(ms + zone.offsetMs).slice(0, 16);

/** NaN if the text is not a time. */
export const fromWallClock = (wallClock, zone) =>
  wallClock ? Date.parse(`${wallClock}:00Z`) - zone.offsetMs : NaN;

export const startOfDate = (date, zone) => Date.parse(`${date}T00:00:00Z`) - zone.offsetMs;

export const startOfDay = (ms, zone) => Math.floor((ms + zone.offsetMs) / DAY_MS) * DAY_MS - zone.offsetMs;

/** The instants `[from, until)` of a month written `YYYY-MM`. */
export function monthSpan(month, zone) {
  const from = startOfDate(`${month}-01`, zone);
  const nextMonth = localMonth(from + 31 * DAY_MS, zone);
  return { from, until: startOfDate(`${nextMonth}-01`, zone) };
}

/** The instants `[from, until)` that cover both dates whole. */
export const dateSpan = (firstDate, lastDate, zone) => ({
  from: startOfDate(firstDate, zone),
  until: startOfDate(lastDate, zone) + DAY_MS,
});
