import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@bus-ticket-running/rules';
import pLimit from 'p-limit';
import { Outage } from '../errors/outage.js';
import { logFailure } from './failures.js';
import { LEASE_MS } from './jobStore.js';

const POLL_MS = SECOND_MS;
const TIME_LIMIT_MS = LEASE_MS - 10 * SECOND_MS;

/**
 * Runs one queue's jobs, each in a slot of its own. pg-boss's own worker would fail a batch of jobs together,
 * and wait for the slowest.
 *
 * A queue is `{name, concurrency, firstWaitMs?, run(call, {id, data, attempt, signal})}`. A job may run more than
 * once, so `run` first checks that it is still needed. It throws to be tried again, or gives
 * `{dueAt?, priority?}` to have another turn.
 */
export function createJobWorker(queue, { jobStore, newCall, log, tally }) {
  const running = new Map();
  const oneAtATime = pLimit(1);

  async function runJob(job, signal) {
    const { id, data, retryCount, name } = job;
    try {
      const next = await Promise.race([
        queue.run(newCall(), { id, data, attempt: retryCount + 1, signal }),
        once(signal, 'abort').then(() => signal.throwIfAborted()),
      ]);
      await jobStore.finish(job, next);
      tally.succeeded();
    } catch (error) {
      tally.failed();
      logFailure(log, error, { queue: name, ...data });
      // If this fails too, the job's lease runs out.
      await jobStore.fail(job, error).catch((err) => logFailure(log, err, { queue: name }));
    }
  }

  function start(job) {
    const stopping = new AbortController();
    const giveUp = () => stopping.abort(new Error(`Not done within ${TIME_LIMIT_MS / SECOND_MS} seconds`));
    const timer = setTimeout(giveUp, TIME_LIMIT_MS);
    const done = runJob(job, stopping.signal).finally(() => {
      clearTimeout(timer);
      running.delete(stopping);
    });
    running.set(stopping, done);
  }

  /** Says whether any job was under way or due. */
  async function fillSlots() {
    const freeSlots = queue.concurrency - running.size;
    const jobs = freeSlots > 0 ? await jobStore.take(queue.name, freeSlots) : [];
    jobs.forEach(start);
    return freeSlots < queue.concurrency || jobs.length > 0;
  }

  return {
    name: queue.name,
    everyMs: POLL_MS,
    async drain(signal) {
      while (!signal.aborted && (await oneAtATime(fillSlots))) {
        if (running.size > 0) await Promise.race([...running.values(), sleep(POLL_MS, null, { ref: false })]);
      }
    },
    /** Breaks off the jobs under way, which are then tried again like any that failed. */
    stop: () =>
      oneAtATime(() => {
        for (const stopping of running.keys()) stopping.abort(new Outage('The server was stopped'));
        return Promise.all(running.values());
      }),
  };
}
