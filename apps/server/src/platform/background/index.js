import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@bus-ticket-running/rules';
import { logFailure } from './failures.js';
import { tendJobs } from './jobStore.js';
import { createJobWorker } from './jobWorker.js';
import { createSweepWorker } from './sweeps.js';

export { createJobStore, installJobStore, PRIORITY } from './jobStore.js';
export { isFaultOfRows, rowSweep } from './sweeps.js';
export { retryNow, unfinishedWork } from './unfinished.js';

const JOB_UPKEEP = { name: 'job upkeep', everyMs: 10 * SECOND_MS, run: tendJobs };

/**
 * Runs every sweep and every queue in a loop of its own, so that none waits for another.
 *
 * @param tallyOf `(kind, name)` gives the `{succeeded(), failed()}` that count its outcomes
 */
export function createBackground({ sweeps, queues, tallyOf, ...parts }) {
  const sweepers = [...sweeps, JOB_UPKEEP].map((sweep) =>
    createSweepWorker(sweep, { ...parts, tally: tallyOf('sweep', sweep.name) }),
  );
  const jobWorkers = [...queues.values()].map((queue) =>
    createJobWorker(queue, { ...parts, tally: tallyOf('queue', queue.name) }),
  );
  const workers = [...sweepers, ...jobWorkers];
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(workers.length, signal);
  let loops = [];

  async function repeat({ name, everyMs, drain }) {
    while (!signal.aborted) {
      await sleep(everyMs, null, { signal }).catch(() => {});
      await drain(signal).catch((error) => logFailure(parts.log, error, { sweep: name }));
    }
  }

  return {
    start() {
      loops = workers.map(repeat);
    },
    /** Does all that is due now, without waiting for the timers. Jobs leave work for sweeps, and sweeps for jobs. */
    async runNow() {
      for (const worker of [...jobWorkers, ...workers]) await worker.drain(signal);
    },
    async stop() {
      stopping.abort();
      await Promise.all([...jobWorkers.map((worker) => worker.stop()), ...loops]);
    },
  };
}
