/**
 * Gathers concurrent calls so that they share their round trips and their commit. Nothing waits for a
 * batch to fill: a call waits only while every lane is busy.
 *
 * @param run takes a list of items and gives a list of results; an `Error` among them fails only its call
 * @param keyOf items with one key run in order, never together
 */
export function createBatcher({ run, keyOf = (item) => item, lanes = 2, maxSize = 100 }) {
  let waiting = [];
  let freeLanes = lanes;
  let isScheduled = false;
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
    const batch = takeBatch();
    if (batch.length === 0) return;
    freeLanes -= 1;
    schedule();
    await settle(batch);
    batch.forEach((call) => runningKeys.delete(call.key));
    freeLanes += 1;
    schedule();
  }

  function schedule() {
    if (isScheduled || freeLanes === 0 || waiting.length === 0) return;
    isScheduled = true;
    setImmediate(startLane);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, key: keyOf(item), resolve, reject });
      schedule();
    });
}
