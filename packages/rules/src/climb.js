const SMOOTHING_M = { calm: 50, noisy: 500 };
// A barometer's readings lie about 0.1 m off the line between their neighbours, and a phone's GPS 0.4 m.
const NOISE_M = { calm: 0.25, noisy: 0.35 };
const NOISE_MEMORY_POINTS = 100;
// One jump, as when a watch corrects itself, is not noise. Nor is the lie of the land between distant points.
const MAX_JOLT_M = 2;
const MAX_NEIGHBOURS_APART_M = 20;
// Just over 2, so that an error in an average's last digit does not turn exactly 2 m into a climb.
const MIN_CLIMB_M = 2.000001;

// Altitude is averaged over the path around each point: 50 m of it, and up to 500 m where it is noisy.
// So a point is settled half that far after it.

export const startClimb = () => ({
  window: [],
  totalM: 0,
  next: 0,
  gainM: 0,
  noiseM: 0,
  turnM: null,
  isClimbing: false,
});

/** A climb counts whole once it is over 2 m, and ends with a drop of over 2 m. */
function countHeight(climb, altM) {
  const riseM = altM - (climb.turnM ??= altM);
  if (riseM > (climb.isClimbing ? 0 : MIN_CLIMB_M)) {
    Object.assign(climb, { gainM: climb.gainM + riseM, turnM: altM, isClimbing: true });
  } else if (riseM < (climb.isClimbing ? -MIN_CLIMB_M : 0)) {
    Object.assign(climb, { turnM: altM, isClimbing: false });
  }
}

function measureNoise(climb, after) {
  const [before, point] = climb.window.slice(-2);
  const apartM = point ? after.atM - before.atM : 0;
  if (apartM === 0 || apartM > MAX_NEIGHBOURS_APART_M) return;
  const expectedM = before.altM + ((after.altM - before.altM) * (point.atM - before.atM)) / apartM;
  const joltM = Math.min(Math.abs(point.altM - expectedM), MAX_JOLT_M);
  climb.noiseM += (joltM - climb.noiseM) / NOISE_MEMORY_POINTS;
}

function smoothingOf({ noiseM }) {
  const share = Math.min(1, Math.max(0, (noiseM - NOISE_M.calm) / (NOISE_M.noisy - NOISE_M.calm)));
  return SMOOTHING_M.calm + share * (SMOOTHING_M.noisy - SMOOTHING_M.calm);
}

function settleBefore(climb, reachedM) {
  const { window } = climb;
  const reachM = smoothingOf(climb) / 2;
  const settled = [];
  while (climb.next < window.length && window[climb.next].atM + reachM < reachedM) {
    const { atM } = window[climb.next];
    for (; window[0].atM < atM - reachM; climb.next -= 1) climb.totalM -= window.shift().altM;
    const altM = climb.totalM / window.length;
    countHeight(climb, altM);
    settled.push({ atM, altM });
    climb.next += 1;
  }
  return settled;
}

/** Takes the next `{atM, altM}` of a path, and gives the smoothed points that it settles. */
export function addHeight(climb, point) {
  measureNoise(climb, point);
  const settled = settleBefore(climb, point.atM);
  climb.window.push(point);
  climb.totalM += point.altM;
  return settled;
}

/** Settles the rest. Whatever is added next starts afresh, so no climb is counted across the gap. */
export function endClimb(climb) {
  const settled = settleBefore(climb, Infinity);
  Object.assign(climb, startClimb(), { gainM: climb.gainM, noiseM: climb.noiseM });
  return settled;
}

/** The smoothed `heights` and the `gainM` of a whole path. */
export function measureClimb(points) {
  const climb = startClimb();
  const heights = [...points.flatMap((point) => addHeight(climb, point)), ...endClimb(climb)];
  return { heights, gainM: climb.gainM };
}
