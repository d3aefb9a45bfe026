import {
  figuresOf,
  MINUTE_MS,
  pathOf,
  ROUTE_POINTS,
  routeOf,
  SECOND_MS,
  sumOf,
  toIso,
} from '@bus-ticket-running/rules';
import { AppState } from 'react-native';
import { gps } from '../services/location/gps';
import { randomId } from '../services/device/randomId';
import { addFixes, MOST_STORED_FIXES } from '../services/storage/runStorage';
import { session } from '../services/server/session';
import {
  extendTrace,
  newRecording,
  pausedAt,
  readingsOf,
  resumedAt,
  traceOf,
  viewOf,
} from '../utils/recording';
import { loadRuns, restoreRuns, saveRuns, saveWithoutRun, useRuns, waitingRuns } from './runs';

const AUTOSAVE_MS = 10 * SECOND_MS;
/** If the system revives the app within this long, its runner is taken to be still running. */
const LONGEST_REVIVAL_MS = 30 * MINUTE_MS;
const NOT_RECORDING = { recording: null, trace: null, live: null, heardAt: 0 };

let autosave = null;
let steering = Promise.resolve();

const isRecording = () => useRuns.getState().recording?.status === 'recording';

async function saveNow() {
  clearTimeout(autosave);
  autosave = null;
  if (useRuns.getState().recording) await saveRuns();
}

function findLimit() {
  const { trace } = useRuns.getState();
  if (trace.track.isFull) return 'longest';
  return trace.byTime.size + sumOf(waitingRuns(), (run) => run.fixCount) >= MOST_STORED_FIXES
    ? 'noRoom'
    : null;
}

async function matchGps() {
  // If it will not stop now, its next position asks again.
  if (!isRecording()) return gps.stop().catch(() => {});
  try {
    await gps.start();
  } catch {
    if (isRecording())
      await saveRuns({ recording: pausedAt(useRuns.getState().recording, Date.now(), 'noGps') });
  }
}

/** Has the GPS on while recording, and off otherwise. Android lets it start only while the app is in front. */
export function steerGps() {
  steering = steering.then(matchGps);
  return steering;
}

const change = (changes) => Promise.all([saveRuns(changes), steerGps()]);

export async function pauseRun(why) {
  if (isRecording()) await change({ recording: pausedAt(useRuns.getState().recording, Date.now(), why) });
}

export async function resumeRun() {
  const { recording } = useRuns.getState();
  if (recording?.status !== 'paused') return;
  const why = findLimit();
  await change({ recording: why ? { ...recording, why } : resumedAt(recording, Date.now()) });
}

export async function startRun() {
  await restoreRuns(session.read().userId);
  if (useRuns.getState().recording) return;
  const trace = traceOf([]);
  await change({ recording: newRecording(randomId()), trace, live: viewOf(trace) });
}

/** Ends the run, and resolves to its id among the unsent. `describe(startedMs)` gives its title and city. */
export async function finishRun(describe) {
  const { recording, trace, visibility, unsent } = useRuns.getState();
  const path = pathOf(trace.track);
  const run = {
    id: recording.id,
    ...describe(path[0].t),
    ...figuresOf(trace.track),
    visibility,
    startedAt: toIso(path[0].t),
    outline: routeOf(path, ROUTE_POINTS.outline),
    fixCount: trace.byTime.size,
  };
  await change({ ...NOT_RECORDING, unsent: [run, ...unsent] });
  return run.id;
}

export const discardRun = () => Promise.all([saveWithoutRun(NOT_RECORDING), steerGps()]);

/** Positions reach an interrupted run only if the system kept the GPS on while the app was dead. */
function revived(recording) {
  const stoppedAt = recording.spans.at(-1).until - recording.clockOffsetMs;
  const isStillRunning = recording.why === 'interrupted' && Date.now() - stoppedAt < LONGEST_REVIVAL_MS;
  return isStillRunning ? resumedAt(recording, stoppedAt) : recording;
}

async function takePositions(positions) {
  await loadRuns();
  const { recording: before, trace } = useRuns.getState();
  if (!before) return steerGps();

  const recording = revived(before);
  const latestT = trace.track.lastFix?.t;
  const fixes = findLimit() ? [] : extendTrace(trace, readingsOf(positions, recording));
  if (fixes.length > 0) {
    addFixes(recording.id, fixes);
    const heardAt = Date.now();
    const { t } = trace.track.lastFix;
    const clockOffsetMs = t === latestT ? recording.clockOffsetMs : t - heardAt;
    useRuns.setState({ recording: { ...recording, clockOffsetMs }, live: viewOf(trace), heardAt });
  }

  const limit = findLimit();
  if (limit) await pauseRun(limit);
  if (recording.status === 'paused') await steerGps();
  if (fixes.length === 0) return;
  // Out of sight no timer is sure to fire, and the system may end the app as soon as this returns.
  if (AppState.currentState === 'active') autosave ??= setTimeout(saveNow, AUTOSAVE_MS);
  else await saveNow();
}

/** Records whatever the GPS delivers, with a screen or without. */
export function watchPositions() {
  gps.onPositions(takePositions);
  AppState.addEventListener('change', () => autosave && saveNow());
}
