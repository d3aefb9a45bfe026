import { addHeight, endClimb, startClimb } from '../climb.js';
import { distanceBetweenM } from '../geo.js';
import { SECOND_MS } from '../time.js';

// Decides which steps between kept fixes are running and which are standing, and adds up the first.
// Speed is judged over a stretch, because a phone that lies still wanders by metres from fix to fix.
// So the last few seconds are `pending`, and a stop or a start is dated back to where it began.

const STILL_M_PER_SEC = 0.5;
const STOP_AFTER_SEC = 10;
// Twice the stretch, and so twice the distance, or the wandering would pass for a start.
const START_WITHIN_SEC = 20;

const secondsBetween = (from, to) => (to.t - from.t) / SECOND_MS;

export const startMotion = () => ({
  /** Settled fixes, each with the `atM` and `movingMs` reached, and its line's number as `segment`. */
  path: [],
  /** The first has its totals; the steps after it are undecided. */
  pending: [],
  isStopped: false,
  stoppedAt: null,
  totals: { atM: 0, movingMs: 0, beatMs: 0, measuredMs: 0, maxHr: 0, segment: 0 },
  climb: startClimb(),
});

function settle({ path, climb }, point) {
  const before = path.at(-1);
  const hasMoved = point.atM !== before?.atM || point.segment !== before.segment;
  if (point.altM !== null && hasMoved) addHeight(climb, point);
  path.push(point);
}

// Spelt out, because objects made by spreading and adding are several times slower to read.
const withTotals = ({ t, lat, lng, altM, accuracyM, hr }, { atM, movingMs, segment }) => ({
  t,
  lat,
  lng,
  altM,
  accuracyM,
  hr,
  segment,
  atM,
  movingMs,
});

function decideStep(motion, isRunning) {
  const { pending, totals } = motion;
  const from = pending.shift();
  const [to] = pending;
  if (isRunning) {
    const stepMs = to.t - from.t;
    totals.atM += distanceBetweenM(from, to);
    totals.movingMs += stepMs;
    if (to.hr) {
      totals.beatMs += to.hr * stepMs;
      totals.measuredMs += stepMs;
    }
  }
  totals.maxHr = Math.max(totals.maxHr, from.hr ?? 0, to.hr ?? 0);
  pending[0] = withTotals(to, totals);
  settle(motion, from);
}

/** Whether the step between two fixes gains on a place at more than a standstill's speed. */
const gainsOn = (place, from, to) =>
  distanceBetweenM(from, place) - distanceBetweenM(to, place) >=
  STILL_M_PER_SEC * Math.abs(secondsBetween(from, to));

function stop(motion) {
  const { pending } = motion;
  while (pending.length > 1 && gainsOn(pending.at(-1), pending[0], pending[1])) decideStep(motion, true);
  Object.assign(motion, { isStopped: true, stoppedAt: pending[0].t });
}

function start(motion) {
  const { pending } = motion;
  let first = pending.length - 1;
  while (first > 0 && gainsOn(pending[0], pending[first], pending[first - 1])) first -= 1;
  // A walker who turns back seems to stand for a while, but not for 10 s once both legs are known.
  const wasBrief = pending[first].t - motion.stoppedAt < STOP_AFTER_SEC * SECOND_MS;
  for (let index = 0; index < first; index += 1) decideStep(motion, wasBrief);
  motion.isStopped = false;
}

/** Takes the next kept fix of the current line. */
export function move(motion, fix) {
  const { pending } = motion;
  pending.push(pending.length === 0 ? withTotals(fix, motion.totals) : fix);
  while (pending.length > 1) {
    const stretchSec = motion.isStopped ? START_WITHIN_SEC : STOP_AFTER_SEC;
    const seconds = secondsBetween(pending[0], fix);
    const hasLeft = distanceBetweenM(pending[0], fix) >= STILL_M_PER_SEC * Math.max(seconds, stretchSec);
    if (!hasLeft && seconds < stretchSec) return;
    if (hasLeft === motion.isStopped) (hasLeft ? start : stop)(motion);
    else decideStep(motion, hasLeft);
  }
}

/** Settles what is pending. Nothing is counted between here and the next fix. */
export function endLine(motion) {
  const { pending } = motion;
  if (pending.length === 0) return;
  while (pending.length > 1) decideStep(motion, !motion.isStopped);
  settle(motion, pending.pop());
  endClimb(motion.climb);
  motion.totals.segment += 1;
  motion.isStopped = false;
}

/** A copy with its line ended, whose `path` has only the last settled point and what was pending. */
export function endedCopy({ path, pending, isStopped, totals, climb }) {
  const copy = {
    path: path.slice(-1),
    pending: [...pending],
    isStopped,
    totals: { ...totals },
    climb: { ...climb, window: [...climb.window] },
  };
  endLine(copy);
  return copy;
}

/** A place between two lines, for `returnTo`. */
export const markOf = ({ path, totals, climb }) => ({
  pathLength: path.length,
  totals: { ...totals },
  gainM: climb.gainM,
  noiseM: climb.noiseM,
});

export function returnTo(motion, { pathLength, totals, gainM, noiseM }) {
  motion.path.length = pathLength;
  Object.assign(motion, {
    pending: [],
    isStopped: false,
    totals: { ...totals },
    climb: { ...startClimb(), gainM, noiseM },
  });
}
