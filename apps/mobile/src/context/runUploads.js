import { MINUTE_MS, packFixes } from '@bus-ticket-running/rules';
import { api } from '../services/server/api';
import { queryClient } from '../services/server/queryCache';
import { markOwnDataStale, readOptions } from '../services/server/reads';
import { readFixes } from '../services/storage/runStorage';
import { session } from '../services/server/session';
import { saveRuns, saveWithoutRun, useRuns } from './runs';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

let sending = null;

const unsent = () => useRuns.getState().unsent;
const isStillDue = (runId) =>
  session.read()?.userId === useRuns.getState().userId && unsent().some(({ id }) => id === runId);
const withRefusal = (runId, refusal) => unsent().map((run) => (run.id === runId ? { ...run, refusal } : run));

export const removeUnsentRun = (runId) =>
  saveWithoutRun({ unsent: unsent().filter(({ id }) => id !== runId) });

/** The run's own id is its idempotency key, so however often it is sent, it is saved once. */
async function send({ id, title, visibility }) {
  const packed = packFixes(await readFixes(id));
  if (!isStillDue(id)) return;
  const saved = await api.saveRun(
    { title, visibility, packed },
    { idempotencyKey: id, timeoutMs: UPLOAD_TIMEOUT_MS },
  );
  // A summary that is on screen then changes to the server's with no placeholder between.
  await queryClient.prefetchQuery(readOptions('getRun', { id: saved.id, points: false }));
  if (!isStillDue(id)) return;
  useRuns.setState(({ sentAs }) => ({ sentAs: { ...sentAs, [id]: saved.id } }));
  markOwnDataStale();
  await removeUnsentRun(id);
}

async function sendEach() {
  const tried = new Set();
  // Oldest first, which is the order in which they earn the day's points.
  const findNext = () => unsent().findLast(({ id, refusal }) => !refusal && !tried.has(id));
  for (let run = findNext(); run; run = findNext()) {
    tried.add(run.id);
    try {
      await send(run);
    } catch (error) {
      if (error.code === 'no_connection') return;
      if (error.isAnswer && isStillDue(run.id)) await saveRuns({ unsent: withRefusal(run.id, error.code) });
    }
  }
}

/** Sends the finished runs. One that gets no answer waits for the next call, and a refused one for its runner. */
export const sendRuns = () => (sending ??= sendEach().finally(() => (sending = null)));

/** Tries a run again at its runner's word, and rejects if it still has no answer. */
export async function retryRun(runId) {
  await saveRuns({ unsent: withRefusal(runId, undefined) });
  await sendRuns();
  if (unsent().some(({ id, refusal }) => id === runId && !refusal)) throw new Error('The run was not sent.');
}
