import { MINUTE_MS } from '@bus-ticket-running/rules';
import { create } from 'zustand';
import { gps } from '../services/location/gps';
import {
  readFixes,
  readRunList,
  removeFixes,
  removeRunList,
  writeRuns,
} from '../services/storage/runStorage';
import { pausedAt, traceOf, viewOf } from '../utils/recording';

/** A recording that was silent for longer than this comes back paused, so that the gap is not counted. */
const LONGEST_BRIDGED_MS = 2 * MINUTE_MS;

const NOTHING_STORED = { userId: null, visibility: 'private', recording: null, unsent: [], setAside: {} };
const NO_RUNS = { ...NOTHING_STORED, trace: null, live: null, heardAt: 0, isUnsaved: false, sentAs: {} };

/**
 * The runs that only this phone has. All but those set aside are one account's.
 *
 * - `visibility`: who may see the next run that is finished
 * - `recording`: the run under way, with its `trace`, its `live` figures and when a fix was last `heardAt`
 * - `unsent`: finished runs that the server does not have, each with its `refusal` if it got one
 * - `setAside`: the `visibility`, `recording` and `unsent` that other accounts left, by their ids
 * - `sentAs`: the server's id for each run that was sent
 * - `isUnsaved`: the last write to storage failed
 */
export const useRuns = create(() => NO_RUNS);

export const useHasUnsentRuns = () =>
  useRuns(({ recording, unsent }) => Boolean(recording) || unsent.length > 0);

async function readTrace(recording) {
  const trace = recording ? traceOf(await readFixes(recording.id)) : null;
  return { trace, live: trace && viewOf(trace) };
}

async function readRuns() {
  const { savedAt, ...stored } = { ...NOTHING_STORED, ...(await readRunList()) };
  const { recording } = stored;
  const wasCutOff = recording?.status === 'recording' && Date.now() - savedAt > LONGEST_BRIDGED_MS;
  useRuns.setState({
    ...stored,
    ...(wasCutOff && { recording: pausedAt(recording, savedAt, 'interrupted') }),
    ...(await readTrace(recording)),
  });
}

let loading = null;

/** Reads storage once. Whatever changes the runs waits for it, or it would write over a run to recover. */
export function loadRuns() {
  loading ??= readRuns().catch((error) => {
    loading = null;
    throw error;
  });
  return loading;
}

/** Shows the changes at once, and stores them. With storage full they last until the app closes. */
export async function saveRuns(changes = {}) {
  useRuns.setState(changes);
  const { userId, visibility, recording, unsent, setAside } = useRuns.getState();
  const list = { userId, visibility, recording, unsent, setAside, savedAt: Date.now() };
  const isUnsaved = await writeRuns(list).then(
    () => false,
    () => true,
  );
  useRuns.setState({ isUnsaved });
}

/** Every account's runs that take room on the phone, but for the one under way. */
export function waitingRuns() {
  const { unsent, setAside } = useRuns.getState();
  return unsent.concat(...Object.values(setAside).map((left) => left.unsent.concat(left.recording ?? [])));
}

const isOnPhone = (runId) =>
  runId === useRuns.getState().recording?.id || waitingRuns().some(({ id }) => id === runId);

/** Saves changes that take a run off the phone. Its fixes go last, so that no run is listed without them. */
export async function saveWithoutRun(changes) {
  await saveRuns(changes);
  await removeFixes(isOnPhone);
  // The room that this freed may be what the list needed.
  if (useRuns.getState().isUnsaved) await saveRuns();
}

/** Leaves nothing of an account's runs on the phone, and stops recording if it was. */
export async function eraseRunsOf(userId) {
  await loadRuns();
  const { [userId]: _erased, ...setAside } = useRuns.getState().setAside;
  const isCurrent = useRuns.getState().userId === userId;
  await Promise.all([saveWithoutRun({ ...(isCurrent && NO_RUNS), setAside }), isCurrent && gps.stop()]);
  if (!useRuns.getState().userId && waitingRuns().length === 0) await removeRunList();
}

/** Pauses the run under way, which then waits with the others for its runner's return. */
export async function leaveRuns() {
  const { recording } = useRuns.getState();
  if (recording) await saveRuns({ recording: pausedAt(recording, Date.now()) });
  await gps.stop();
}

/** Brings back an account's runs, and sets aside any that another account left. */
export async function restoreRuns(userId) {
  await loadRuns();
  const { userId: owner, visibility, recording, trace, unsent, setAside } = useRuns.getState();
  if (owner === userId) return;
  const { [userId]: own, ...others } = setAside;
  if (recording || unsent.length > 0) {
    const paused = recording && { ...pausedAt(recording, Date.now()), fixCount: trace.byTime.size };
    others[owner] = { visibility, recording: paused, unsent };
  }
  await saveRuns({ ...NO_RUNS, ...own, ...(await readTrace(own?.recording)), userId, setAside: others });
}
