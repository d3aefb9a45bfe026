import { packFixes, unpackFixes } from '@bus-ticket-running/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStored } from './storage';

// Android reads no stored value over about 2 MB and holds 6 MB in all, which the scan queue shares.
// So fixes are stored in small chunks, and an autosave writes only the last one and the list of runs.

/** About 2.5 MB: more than the longest run, and it leaves the scan queue and stored reads their room. */
export const MOST_STORED_FIXES = 120_000;
const CHUNK_FIXES = 60;
const LIST_KEY = 'runs';
const CHUNK_PREFIX = 'run-fixes.';

const chunkKey = (runId, index) => `${CHUNK_PREFIX}${runId}.${index}`;

/** For each run, the `fixes` that are in no full chunk yet, and the `index` of the chunk that they begin. */
const tails = new Map();

let latest = Promise.resolve();
/** One at a time, or a slow autosave could land after the run was erased. */
function inTurn(task) {
  const done = latest.then(task);
  latest = done.catch(() => {});
  return done;
}

async function listChunks() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CHUNK_PREFIX));
  return keys.map((key) => {
    const [, runId, index] = key.split('.');
    return { key, runId, index: Number(index) };
  });
}

export const readRunList = () => readStored(LIST_KEY);

/** A run's fixes in order of time, stored yet or not. A damaged chunk costs only its own minute. */
export const readFixes = (runId) =>
  inTurn(async () => {
    const chunks = (await listChunks()).filter((chunk) => chunk.runId === runId);
    if (!tails.has(runId)) {
      tails.set(runId, { index: Math.max(-1, ...chunks.map(({ index }) => index)) + 1, fixes: [] });
    }
    const tail = tails.get(runId);
    const keys = chunks.filter(({ index }) => index < tail.index).map(({ key }) => key);
    const stored = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    const fixes = stored.flatMap(([, text]) => unpackFixes(text ?? '') ?? []);
    return fixes.concat(tail.fixes).sort((a, b) => a.t - b.t);
  });

/** Holds fixes for the next `writeRuns`. */
export function addFixes(runId, fixes) {
  if (!tails.has(runId)) tails.set(runId, { index: 0, fixes: [] });
  const tail = tails.get(runId);
  tail.fixes = tail.fixes.concat(fixes);
}

function chunksOf(runId, { index, fixes }) {
  return Array.from({ length: Math.ceil(fixes.length / CHUNK_FIXES) }, (_, step) => [
    chunkKey(runId, index + step),
    packFixes(fixes.slice(step * CHUNK_FIXES, (step + 1) * CHUNK_FIXES)),
  ]);
}

/** Stores the list of runs and the fixes that are held. If that fails, they stay held for the next try. */
export const writeRuns = (list) =>
  inTurn(async () => {
    const fullCounts = [...tails.values()].map((tail) => [tail, Math.floor(tail.fixes.length / CHUNK_FIXES)]);
    const chunks = [...tails].flatMap(([runId, tail]) => chunksOf(runId, tail));
    await AsyncStorage.multiSet([...chunks, [LIST_KEY, JSON.stringify(list)]]);
    for (const [tail, count] of fullCounts) {
      tail.index += count;
      tail.fixes = tail.fixes.slice(count * CHUNK_FIXES);
    }
  });

/** Removes the fixes of every run that is not `isWanted(runId)`, those that a crash left behind too. */
export const removeFixes = (isWanted) =>
  inTurn(async () => {
    for (const runId of tails.keys()) if (!isWanted(runId)) tails.delete(runId);
    const keys = (await listChunks()).filter(({ runId }) => !isWanted(runId)).map(({ key }) => key);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });

export const removeRunList = () => inTurn(() => AsyncStorage.removeItem(LIST_KEY));
