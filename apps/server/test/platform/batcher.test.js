import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { createBatcher } from '../../src/platform/calls/batcher.js';

function recording(options, answer = (item) => item) {
  const batches = [];
  async function run(items) {
    batches.push(items);
    await nextTurn();
    return items.map(answer);
  }
  return { batches, send: createBatcher({ run, ...options }) };
}
const outcomesOf = async (calls) =>
  (await Promise.allSettled(calls)).map(({ value, reason }) => value ?? reason.message);

test('calls that arrive together share a batch, up to its size, and each gets its own result', async () => {
  const { batches, send } = recording({ maxSize: 3, lanes: 1 }, (item) => item * 10);
  assert.deepEqual(await Promise.all([1, 2, 3, 4].map(send)), [10, 20, 30, 40]);
  assert.deepEqual(batches, [[1, 2, 3], [4]]);
});

test('a lone call waits for no timer', async () => {
  const { batches, send } = recording();
  const call = send('alone');
  await nextTurn();
  assert.deepEqual(batches, [['alone']]);
  await call;
});

test('an error among the results fails only its call, and nothing runs twice', async () => {
  const { batches, send } = recording({}, (item) => (item === 2 ? new Error('refused') : item));
  assert.deepEqual(await outcomesOf([1, 2, 3].map(send)), [1, 'refused', 3]);
  assert.equal(batches.length, 1);
});

test('when a batch fails, its calls are tried one by one', async () => {
  const { batches, send } = recording({}, (item) => (item === 2 ? assert.fail('broken') : item));
  assert.deepEqual(await outcomesOf([1, 2, 3].map(send)), [1, 'broken', 3]);
  assert.deepEqual(batches, [[1, 2, 3], [1], [2], [3]]);
});

test('calls with one key run in order and never together, in no more lanes than there are', async () => {
  async function keepsOrder(calls, lanes, maxSize) {
    const running = new Set();
    const started = [];
    async function run(items) {
      running.add(items);
      const keys = [...running].flat().map((item) => item.key);
      assert.ok(running.size <= lanes && items.length <= maxSize && new Set(keys).size === keys.length);
      started.push(...items);
      for (let turn = 0; turn < items[0].turns; turn += 1) await nextTurn();
      running.delete(items);
      return items;
    }
    const send = createBatcher({ run, keyOf: (item) => item.key, lanes, maxSize });
    const items = calls.map((call, index) => ({ ...call, index }));
    assert.deepEqual(await Promise.all(items.map(send)), items);
    const byKey = (list) => list.toSorted((a, b) => a.key - b.key);
    assert.deepEqual(byKey(started), byKey(items));
  }
  const calls = fc.array(fc.record({ key: fc.nat(12), turns: fc.nat(3) }), { maxLength: 60, size: 'max' });
  const few = fc.integer({ min: 1, max: 4 });
  await fc.assert(fc.asyncProperty(calls, few, few, keepsOrder), { seed: 1, numRuns: 50 });
});

function stuckAtFirst(lanes) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const run = async (items) => (items[0] === 'stuck' ? released.then(() => items) : items);
  const send = createBatcher({ run, lanes });
  return { send, release, stuck: send('stuck') };
}

test('a batch that is stuck does not hold up a call that has a free lane', async () => {
  const { send, release, stuck } = stuckAtFirst(2);
  await nextTurn();
  assert.equal(await send('next'), 'next');
  release();
  await stuck;
});

test('a call that has waited ten seconds for a lane is shed as an outage', async (t) => {
  const { send, release, stuck } = stuckAtFirst(1);
  await nextTurn();
  const outcomes = outcomesOf([stuck, send('next')]);
  const later = performance.now() + 10_000;
  t.mock.method(performance, 'now', () => later);
  await sleep(1100);
  release();
  assert.deepEqual(await outcomes, ['stuck', 'Too many calls are waiting']);
});
