import { toPair } from '../drawing.js';
import { distanceBetweenM } from '../geo.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';
import { isUsableFix, MAX_RUN_FIXES, MAX_RUN_MS, toFix } from './fixes.js';
import { endedCopy, endLine, markOf, move, returnTo, startMotion } from './motion.js';

export const MIN_RUN_M = 100;
export const MIN_RUN_SEC = 60;

const MAX_M_PER_SEC = 12;
// After jumps for this long, as in a car, the way back to the last kept fix was not run either.
const MAX_DOUBT_MS = 30 * SECOND_MS;
// A recording that is sparse throughout may be silent for longer than one with a fix a second.
const SILENCE = { usualSteps: 5, minMs: 2 * MINUTE_MS, maxMs: 10 * MINUTE_MS };
const SAME_PLACE_M = 50;
const CURRENT_PACE_MS = 20 * SECOND_MS;
const MIN_PACE_M = 10;
const SKETCH_POINTS = 400;

const speedBetween = (from, to) => distanceBetweenM(from, to) / ((to.t - from.t) / SECOND_MS);

export const paceOf = (seconds, distanceM) => Math.round(seconds / (distanceM / 1000));

/**
 * A run in the making. A line is a stretch with no manual pause, lasting jump or loss of signal in it.
 * The fixes of a saved run are `isSettled`: whatever silence is left inside a line of theirs was counted.
 */
export const startTrack = ({ isSettled = false } = {}) => ({
  isSettled,
  noFixMs: 0,
  fixCount: 0,
  firstFix: null,
  lastFix: null,
  isFull: false,
  line: null,
  motion: startMotion(),
});

function keep({ line, motion }, fix) {
  Object.assign(line, { lastKept: fix, keptCount: line.keptCount + 1, rivals: [], doubtedFrom: null });
  move(motion, fix);
}

function startLine(track, fixes) {
  endLine(track.motion);
  track.line = { mark: markOf(track.motion), keptCount: 0 };
  for (const fix of fixes) keep(track, fix);
}

/**
 * Keeps a fix, or drops it as a jump. Dropped fixes that agree with each other are the line's rivals.
 * If they outnumber it, or it has gone nowhere yet, it was the line that was wild, and they replace it.
 */
function judge(track, fix) {
  const { line, motion } = track;
  const rival = line.rivals.at(-1);
  const [speed, rivalSpeed] = [speedBetween(line.lastKept, fix), rival ? speedBetween(rival, fix) : Infinity];
  const isLost = rival && rival.t - line.doubtedFrom > MAX_DOUBT_MS;
  const hasMoved = motion.totals.atM > line.mark.totals.atM;
  if (speed <= MAX_M_PER_SEC && !isLost && (hasMoved || speed <= rivalSpeed)) return keep(track, fix);

  line.doubtedFrom ??= fix.t;
  if (rivalSpeed > MAX_M_PER_SEC) line.rivals = [];
  line.rivals.push(fix);
  if (line.rivals.length === 1) return;
  const wasWild = !hasMoved || line.rivals.length > line.keptCount;
  if (wasWild) returnTo(motion, line.mark);
  if (wasWild || isLost) startLine(track, line.rivals);
}

/** Whether a fix ends a long silence somewhere else, so that nobody knows how the way there was made. */
function endsLossOfSignal({ lastFix, line: { lastKept }, motion: { path, pending } }, fix) {
  const silentMs = fix.t - lastFix.t;
  if (silentMs <= SILENCE.minMs || distanceBetweenM(lastKept, fix) <= SAME_PLACE_M) return false;
  const steps = path.length + pending.length - 1;
  const usualMs = steps > 0 ? (lastKept.t - (path[0] ?? pending[0]).t) / steps : Infinity;
  return silentMs > Math.min(SILENCE.usualSteps * usualMs, SILENCE.maxMs);
}

/** The one step from fixes to figures. Its cost does not grow with the run. */
function step(track, fix) {
  if (fix.segment !== track.lastFix?.segment) startLine(track, [fix]);
  else if (!track.isSettled && endsLossOfSignal(track, fix)) {
    track.noFixMs += fix.t - track.line.lastKept.t;
    startLine(track, [fix]);
  } else judge(track, fix);
  track.firstFix ??= fix;
  track.lastFix = fix;
  track.fixCount += 1;
}

/**
 * Adds a batch of readings, in any order, to a track, and gives the fixes that it took: those to save.
 * It leaves out inaccurate ones, repeats, any older than one already taken, and all past a run's limits.
 */
export function takeFixes(track, readings) {
  const fixes = readings.filter(isUsableFix).map(toFix);
  const taken = [];
  for (const fix of fixes.sort((a, b) => a.t - b.t)) {
    if (track.lastFix && fix.t <= track.lastFix.t) continue;
    track.isFull ||= track.fixCount === MAX_RUN_FIXES || fix.t - (track.firstFix ?? fix).t > MAX_RUN_MS;
    if (track.isFull) break;
    step(track, fix);
    taken.push(fix);
  }
  return taken;
}

export function trackOf(readings) {
  const track = startTrack();
  takeFixes(track, readings);
  return track;
}

function figuresFrom({ totals, climb }) {
  const distanceM = Math.round(totals.atM);
  const movingSec = Math.round(totals.movingMs / SECOND_MS);
  return {
    distanceM,
    movingSec,
    elevGainM: Math.round(climb.gainM),
    avgPaceSecPerKm: distanceM >= MIN_PACE_M ? paceOf(movingSec, distanceM) : null,
    avgHr: totals.measuredMs > 0 ? Math.round(totals.beatMs / totals.measuredMs) : null,
    maxHr: totals.maxHr || null,
  };
}

/** The run's figures if it ended now. */
export const figuresOf = (track) => figuresFrom(endedCopy(track.motion));

export const isTooShort = ({ distanceM, movingSec }) => distanceM < MIN_RUN_M || movingSec < MIN_RUN_SEC;

function currentPace(path, latest) {
  let from = latest;
  for (let index = path.length - 1; index >= 0 && latest.t - from.t < CURRENT_PACE_MS; index -= 1) {
    if (path[index].segment !== latest.segment) break;
    from = path[index];
  }
  const distanceM = latest.atM - from.atM;
  return distanceM >= MIN_PACE_M ? paceOf((latest.movingMs - from.movingMs) / SECOND_MS, distanceM) : null;
}

/** What the recorder shows. On the move, its climb leaves out the last stretch, which smoothing may yet change. */
export function liveFiguresOf({ motion, line }) {
  const ended = endedCopy(motion);
  return {
    ...figuresFrom(ended),
    elevGainM: Math.round((motion.isStopped ? ended : motion).climb.gainM),
    currentPaceSecPerKm: line && !motion.isStopped ? currentPace(motion.path, ended.path.at(-1)) : null,
    isAutoPaused: motion.isStopped,
  };
}

/** Every kept fix, with the `atM` and `movingMs` reached at it. A new `segment` begins each line. */
export const pathOf = ({ motion }) => motion.path.slice(0, -1).concat(endedCopy(motion).path);

/** Points in lists of one `segment` each. */
export function linesOf(points) {
  const lines = [];
  points.forEach((point, index) => {
    if (point.segment === points[index - 1]?.segment) lines.at(-1).push(point);
    else lines.push([point]);
  });
  return lines;
}

/** The route so far, as lines of `[lat, lng]`. It costs the same however long the run is. */
export function sketchOf({ motion: { path, pending } }) {
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(path.length / SKETCH_POINTS)));
  const points = [];
  for (let index = 0; index < path.length; index += stride) points.push(path[index]);
  if (pending.length > 0) points.push(pending[0], { ...pending.at(-1), segment: pending[0].segment });
  return linesOf(points).map((line) => line.map(toPair));
}
