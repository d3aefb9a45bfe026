import { setTimeout as sleep } from 'node:timers/promises';
import { Outage } from '../errors/outage.js';

// Beside a running batch, a small one costs more than it saves, unless that batch is stuck on a lock.
const WORTH_ALL_LANES = 24;
const PATIENCE_MS = 50;
// The caller will soon have given up, and a queue of such calls would only grow.
const LONGEST_WAIT_MS = 10_000;
const LONGEST_REST_MS = 100;

/**
 * Gathers concurrent calls so that they share their round trips and their commit. A call waits only
 * while an earlier batch is running, so a lone one is never delayed.
 *
 * @param run takes a list of items and gives a list of results; an `Error` among them fails only its call
 * @param keyOf items with one key run in order, never together
 * @param givesWay rests a lane for twice as long as its batch took, to leave a busy lock to other work
 */
export function createBatcher({ run, keyOf = (item) => item, lanes = 2, maxSize = 100, givesWay = false }) {
  let waiting = [];
  let freeLanes = lanes;
  let isScheduled = false;
  let patience = null;
  let shedding = null;
  const runningKeys = new Set();

  async function settle(calls) {
    try {
      const results = await run(calls.map((call) => call.item));
      calls.forEach(({ resolve, reject }, index) =>
        (results[index] instanceof Error ? reject : resolve)(results[index]),
      );
    } catch (error) {
      if (calls.length === 1) calls[0].reject(error);
      // One bad item must not fail the others.
      else await Promise.all(calls.map((call) => settle([call])));
    }
  }

  function takeBatch() {
    const batch = [];
    waiting = waiting.filter((call) => {
      if (batch.length === maxSize || runningKeys.has(call.key)) return true;
      runningKeys.add(call.key);
      batch.push(call);
      return false;
    });
    return batch;
  }

  async function startLane() {
    isScheduled = false;
    clearTimeout(patience);
    patience = null;
    const batch = freeLanes > 0 ? takeBatch() : [];
    if (batch.length === 0) return;
    freeLanes -= 1;
    schedule();
    const startedAt = performance.now();
    await settle(batch);
    if (givesWay) await sleep(Math.min(2 * (performance.now() - startedAt), LONGEST_REST_MS));
    batch.forEach((call) => runningKeys.delete(call.key));
    freeLanes += 1;
    schedule();
  }

  function schedule() {
    if (isScheduled || freeLanes === 0 || waiting.length === 0) return;
    if (freeLanes < lanes && waiting.length < WORTH_ALL_LANES / lanes) {
      patience ??= setTimeout(startLane, PATIENCE_MS);
    } else {
      isScheduled = true;
      setImmediate(startLane);
    }
  }

  function shedOverdue() {
    const cutoff = performance.now() - LONGEST_WAIT_MS;
    const overdue = waiting.filter((call) => call.since <= cutoff);
    waiting = waiting.slice(overdue.length);
    overdue.forEach((call) => call.reject(new Outage('Too many calls are waiting')));
    shedding = waiting.length > 0 ? shedLater() : null;
  }
  const shedLater = () => setTimeout(shedOverdue, LONGEST_WAIT_MS / 10).unref();

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, key: keyOf(item), since: performance.now(), resolve, reject });
      shedding ??= shedLater();
      schedule();
    });
}
