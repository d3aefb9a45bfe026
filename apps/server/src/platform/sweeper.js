import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Outage } from './outage.js';

/**
 * Runs timed work. A sweep is `{name, everyMs, run(call)}`; it finds what is due from the rows and the
 * clock, so nothing is lost in a restart, and says `true` if more may be due at once.
 */
export function createSweeper({ sweeps, newCall, log }) {
  const stopping = new AbortController();
  setMaxListeners(sweeps.length, stopping.signal);
  let loops = [];

  async function drain(sweep) {
    while (!stopping.signal.aborted && (await sweep.run(newCall())) === true);
  }

  async function repeat(sweep) {
    while (!stopping.signal.aborted) {
      await sleep(sweep.everyMs, null, { signal: stopping.signal }).catch(() => {});
      await drain(sweep).catch((err) =>
        log[err instanceof Outage ? 'info' : 'error']({ err, sweep: sweep.name }, 'A sweep failed'),
      );
    }
  }

  return {
    start() {
      loops = sweeps.map(repeat);
    },
    /** Does all that is due now, without waiting for the timers. */
    async sweepNow() {
      for (const sweep of sweeps) await drain(sweep);
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
