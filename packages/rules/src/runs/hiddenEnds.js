import { distanceBetweenM, placeFrom } from '../geo.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';

export const HIDDEN_END_M = 200;
const OFF_CENTRE_M = { min: 20, max: 60 };
const EXTRA_M = { min: 10, max: 40 };
const QUARTER_MS = 15 * MINUTE_MS;

const between = ({ min, max }, fraction) => min + (max - min) * fraction;
const quarterOf = (t) => Math.floor(t / QUARTER_MS) * QUARTER_MS;

/**
 * The circles to hide around a path's start and end. `secret` is three fractions of 1 that never change
 * for a runner: drawn afresh for each run, they would average out over many runs from one door.
 * Each circle is off centre, and wide enough to hold the whole 200 m all the same.
 */
export function hiddenZonesOf(path, [bearing, offCentre, extra]) {
  const offCentreM = between(OFF_CENTRE_M, offCentre);
  return [path[0], path.at(-1)].map((end) => ({
    ...placeFrom(end, bearing * 360, offCentreM),
    radiusM: HIDDEN_END_M + offCentreM + between(EXTRA_M, extra),
  }));
}

/**
 * The points outside the zones. Each cut begins a new `segment`, so that no line is drawn across it.
 * Time and pace would tell a cut's length, so the clock starts on the quarter hour and a cut takes a second.
 */
export function cutZones(points, zones) {
  const shown = [];
  let [segment, before, skippedMs] = [-1, null, 0];
  for (const point of points) {
    const isHidden = zones.some((zone) => distanceBetweenM(zone, point) <= zone.radiusM);
    if (!isHidden) {
      if (!before)
        skippedMs = point.t - (shown.length > 0 ? shown.at(-1).t + SECOND_MS : quarterOf(points[0].t));
      if (point.segment !== before?.segment) segment += 1;
      shown.push({ ...point, t: point.t - skippedMs, segment });
    }
    before = isHidden ? null : point;
  }
  return shown;
}
