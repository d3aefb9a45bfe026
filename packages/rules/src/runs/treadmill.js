import { sumOf } from '../amounts.js';
import { placeFrom } from '../geo.js';
import { SECOND_MS } from '../time.js';
import { withHeartRate } from './joining.js';

const BELT_START = { lat: 0, lng: 0 };
const EAST = 90;
const EVEN_STEP_SEC = 5;

/** Each reading's metres from the start. A counter that falls has begun again, as some do at each lap. */
function byCounter(counted, laps) {
  let [atM, counterM] = [0, counted[0].distanceM];
  const readings = counted.map((reading) => {
    const stepM = reading.distanceM - (reading.distanceM < counterM / 2 ? 0 : counterM);
    if (stepM >= 0) [atM, counterM] = [atM + stepM, reading.distanceM];
    return { ...reading, atM };
  });
  const scale = (sumOf(laps, (lap) => lap.distanceM) || atM) / (atM || 1);
  return readings.map((reading) => ({ ...reading, atM: reading.atM * scale }));
}

/** Each lap at an even pace. */
function byLaps(laps) {
  const readings = [];
  for (const { t, seconds, distanceM } of laps) {
    const last = readings.at(-1) ?? { t: -Infinity, atM: 0, segment: -1 };
    const start = t - last.t > EVEN_STEP_SEC * SECOND_MS ? { ...last, t, segment: last.segment + 1 } : last;
    const steps = Math.ceil(seconds / EVEN_STEP_SEC);
    for (let step = 0; step <= steps; step += 1) {
      const share = step / steps;
      readings.push({
        ...start,
        t: start.t + share * seconds * SECOND_MS,
        atM: start.atM + share * distanceM,
      });
    }
  }
  return readings;
}

/**
 * Lays a run with no positions along a straight line, so that it is counted like any other. The line is
 * never shown. Readings are `{t, distanceM, hr, segment}` in order of time, and laps `{t, seconds, distanceM}`.
 * The laps' total is believed first, as a runner may have corrected it to the treadmill's own.
 */
export function layOnBelt(readings, laps) {
  const counted = readings.filter((reading) => reading.distanceM !== null);
  const along = counted.some((reading) => reading.distanceM > 0) ? byCounter(counted, laps) : byLaps(laps);
  return withHeartRate(
    along.map(({ t, atM, segment }) => ({ t, ...placeFrom(BELT_START, EAST, atM), segment })),
    readings,
  );
}
