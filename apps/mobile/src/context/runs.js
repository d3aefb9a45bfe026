import { MINUTE_MS } from '@bus-ticket-running/rules';
import { create } from 'zustand';
import { gps } from '../services/gps';
import { readFixes, readRunList, removeFixes, removeRunList, writeRuns } from '../services/runStorage';
import { pausedAt, traceOf, viewOf } from '../utils/recording';

/** A recording that was silent for longer than this comes back paused, so that the gap is not counted. */
const LONGEST_BRIDGED_MS = 2 * MINUTE_MS;

const NOTHING_STORED = { userId: null, visibility: 'private', recording: null, unsent: [] };
const NO_RUNS = { ...NOTHING_STORED, trace: null, live: null, heardAt: 0, isUnsaved: false, sentAs: {} };

/**
 * The runs that only this phone has. They are all one account's.
 *
 * - `visibility`: who may see the next run that is finished
 * - `recording`: the run under way, with its `trace`, its `live` figures and when a fix was last `heardAt`
 * - `unsent`: finished runs that the server does not have, each with its `refusal` if it got one
 * - `sentAs`: the server's id for each run that was sent
 * - `isUnsaved`: the last write to storage failed
 */
export const useRuns = create(() => NO_RUNS);

export const useHasUnsentRuns = () =>
  useRuns(({ recording, unsent }) => Boolean(recording) || unsent.length > 0);

async function readRuns() {
  const { savedAt, ...stored } = { ...NOTHING_STORED, ...(await readRunList()) };
  const { recording } = stored;
  const trace = recording && traceOf(await readFixes(recording.id));
  const wasCutOff = recording?.status === 'recording' && Date.now() - savedAt > LONGEST_BRIDGED_MS;
  useRuns.setState({
    ...stored,
    ...(wasCutOff && { recording: pausedAt(recording, savedAt, 'interrupted') }),
    trace,
    live: trace && viewOf(trace),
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
  const { userId, visibility, recording, unsent } = useRuns.getState();
  const isUnsaved = await writeRuns({ userId, visibility, recording, unsent, savedAt: Date.now() }).then(
    () => false,
    () => true,
  );
  useRuns.setState({ isUnsaved });
}

function isOnPhone(runId) {
  const { recording, unsent } = useRuns.getState();
  return runId === recording?.id || unsent.some(({ id }) => id === runId);
}

/** Saves changes that take a run off the phone. Its fixes go last, so that no run is listed without them. */
export async function saveWithoutRun(changes) {
  await saveRuns(changes);
  await removeFixes(isOnPhone);
  // The room that this freed may be what the list needed.
  if (useRuns.getState().isUnsaved) await saveRuns();
}

/** Stops recording, and leaves nothing of any run on the phone. */
export async function eraseRuns() {
  await loadRuns().catch(() => {});
  useRuns.setState(NO_RUNS);
  await Promise.all([gps.stop(), removeRunList(), removeFixes(isOnPhone)]);
}

/** A sign-in that the server ended was not the runner's choice, so their runs wait for their return. */
export async function leaveRuns({ refused }) {
  if (!refused) return eraseRuns();
  const { recording } = useRuns.getState();
  if (recording) await saveRuns({ recording: pausedAt(recording, Date.now()) });
  await gps.stop();
}

/** Brings back an account's runs, and erases any that another account left. */
export async function restoreRuns(userId) {
  await loadRuns();
  const owner = useRuns.getState().userId;
  if (owner && owner !== userId) await eraseRuns();
  useRuns.setState({ userId });
}
