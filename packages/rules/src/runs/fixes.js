import { isAltitude, isOnEarth } from '../geo.js';
import { HOUR_MS } from '../time.js';

export const MAX_RUN_FIXES = 100_000;
export const MAX_RUN_HOURS = 48;
export const MAX_RUN_MS = MAX_RUN_HOURS * HOUR_MS;

const MAX_ACCURACY_M = 30;
const HEART_RATES = { min: 25, max: 250 };
const DEGREE_STEPS = 1e7;
// Packed, 0 means "none", so altitudes are moved clear of it.
const ALTITUDE_SHIFT_DM = 100_000;

const toColumns = ({ t, lat, lng, altM, accuracyM, hr, segment }) => [
  Math.round(t),
  Math.round(lat * DEGREE_STEPS),
  Math.round(lng * DEGREE_STEPS),
  isAltitude(altM) ? Math.round(altM * 10) + ALTITUDE_SHIFT_DM : 0,
  Math.round(accuracyM ?? 0),
  hr >= HEART_RATES.min && hr <= HEART_RATES.max ? Math.round(hr) : 0,
  segment ?? 0,
];

const fromColumns = ([t, lat, lng, altitude, accuracyM, hr, segment]) => ({
  t,
  lat: lat / DEGREE_STEPS + 0,
  lng: lng / DEGREE_STEPS + 0,
  altM: altitude === 0 ? null : (altitude - ALTITUDE_SHIFT_DM) / 10,
  accuracyM,
  hr: hr || null,
  segment,
});

/** A negative accuracy is how iOS marks a position as invalid. A file gives none, and is believed. */
export function isUsableFix(reading) {
  const accuracyM = reading.accuracyM ?? 0;
  const isWhole = [reading.t, reading.lat, reading.lng].every(Number.isFinite);
  return isWhole && isOnEarth(reading) && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

/**
 * A fix, `{t, lat, lng, altM, accuracyM, hr, segment}`, from a reading of the same shape. `t` is in
 * milliseconds, and `segment` rises at each manual resume. It is rounded to what packing keeps, so the
 * phone counts with the very numbers that the server will.
 */
export const toFix = (reading) => fromColumns(toColumns(reading));

/** Fixes as text of about 13 characters each: every column's change from the row before, in base 36. */
export function packFixes(fixes) {
  let before = [];
  const rows = fixes.map((fix) => {
    const columns = toColumns(fix);
    const changes = columns.map((value, index) => value - (before[index] ?? 0));
    before = columns;
    return changes.map((change) => (change === 0 ? '' : change.toString(36))).join(',');
  });
  return rows.map((row) => row.replace(/,+$/, '')).join(';');
}

const PACKED_ROW = /^(-?[0-9a-z]{1,9})?(,(-?[0-9a-z]{1,9})?){0,6}$/;

/** Undoes `packFixes`. Null if the text is damaged. */
export function unpackFixes(text) {
  const rows = text === '' ? [] : text.split(';');
  if (!rows.every((row) => PACKED_ROW.test(row))) return null;
  const columns = [0, 0, 0, 0, 0, 0, 0];
  return rows.map((row) => {
    row.split(',').forEach((change, index) => (columns[index] += parseInt(change || '0', 36)));
    return fromColumns(columns);
  });
}

/**
 * The segment in which a fix was made, or null if the run was paused or not yet begun. `spans` are the
 * stretches of recording, `{from, until}`, the running one with no `until`. A fix that is delivered late
 * is thus judged by when it was made.
 */
export function segmentAt(spans, t) {
  const segment = spans.findIndex(({ from, until }) => t >= from && t <= (until ?? Infinity));
  return segment < 0 ? null : segment;
}
