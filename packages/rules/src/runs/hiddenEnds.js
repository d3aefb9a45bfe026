import { distanceBetweenM, placeFrom } from '../geo.js';

export const HIDDEN_END_M = 200;
const OFF_CENTRE_M = { min: 20, max: 60 };
const EXTRA_M = { min: 10, max: 40 };

const between = ({ min, max }, fraction) => min + (max - min) * fraction;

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

/** The points outside the zones. Each cut begins a new `segment`, so that no line is drawn across it. */
export function cutZones(points, zones) {
  const shown = [];
  let [segment, before] = [-1, null];
  for (const point of points) {
    const isHidden = zones.some((zone) => distanceBetweenM(zone, point) <= zone.radiusM);
    if (!isHidden) {
      if (point.segment !== before?.segment) segment += 1;
      shown.push({ ...point, segment });
    }
    before = isHidden ? null : point;
  }
  return shown;
}
