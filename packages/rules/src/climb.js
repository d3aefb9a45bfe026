const SMOOTHING_M = 50;
// Just over 2, so that an error in an average's last digit does not turn exactly 2 m into a climb.
const MIN_CLIMB_M = 2.000001;

// Altitude is averaged over the 50 m of path around each point, so a point is settled 25 m after it.

export const startClimb = () => ({
  window: [],
  totalM: 0,
  next: 0,
  gainM: 0,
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

function settleBefore(climb, reachedM) {
  const { window } = climb;
  const settled = [];
  while (climb.next < window.length && window[climb.next].atM + SMOOTHING_M / 2 < reachedM) {
    const { atM } = window[climb.next];
    for (; window[0].atM < atM - SMOOTHING_M / 2; climb.next -= 1) climb.totalM -= window.shift().altM;
    const altM = climb.totalM / window.length;
    countHeight(climb, altM);
    settled.push({ atM, altM });
    climb.next += 1;
  }
  return settled;
}

/** Takes the next `{atM, altM}` of a path, and gives the smoothed points that it settles. */
export function addHeight(climb, point) {
  const settled = settleBefore(climb, point.atM);
  climb.window.push(point);
  climb.totalM += point.altM;
  return settled;
}

/** Settles the last 25 m. Whatever is added next starts afresh, so no climb is counted across the gap. */
export function endClimb(climb) {
  const settled = settleBefore(climb, Infinity);
  Object.assign(climb, startClimb(), { gainM: climb.gainM });
  return settled;
}

/** The smoothed `heights` and the `gainM` of a whole path. */
export function measureClimb(points) {
  const climb = startClimb();
  const heights = [...points.flatMap((point) => addHeight(climb, point)), ...endClimb(climb)];
  return { heights, gainM: climb.gainM };
}
