import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRefetcher } from '../src/index.js';

function listen(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(Math, 'random', () => 0.5);
  const fetched = [];
  return { fetched, ...createRefetcher((...topic) => fetched.push(topic.join())) };
}
const toCrowd = { type: 'stale', resource: 'events', id: 'e1', withinMs: 10_000 };

test('news to a crowd is fetched once, part of the way through its time', (t) => {
  const { fetched, hear } = listen(t);
  hear(toCrowd);
  t.mock.timers.tick(4999);
  hear(toCrowd);
  assert.deepEqual(fetched, []);
  t.mock.timers.tick(1);
  assert.deepEqual(fetched, ['events,e1']);
  t.mock.timers.tick(60_000);
  assert.equal(fetched.length, 1);
  hear(toCrowd);
  t.mock.timers.tick(5000);
  assert.equal(fetched.length, 2);
});

test('news that keeps coming is fetched once in each period, the last of it too', (t) => {
  const { fetched, hear } = listen(t);
  for (let second = 0; second < 90; second += 1) {
    if (second < 30) hear(toCrowd);
    t.mock.timers.tick(1000);
  }
  // At 5, 15, 25 and 35 seconds.
  assert.equal(fetched.length, 4);
});

test('a rider’s own news never waits behind a crowd’s, and refreshes the whole resource', (t) => {
  const { fetched, hear } = listen(t);
  hear(toCrowd);
  hear({ type: 'stale', resource: 'events', id: 'e1' });
  assert.deepEqual(fetched, ['events']);
});

test('nothing is fetched after stopping', (t) => {
  const { fetched, hear, stop } = listen(t);
  hear(toCrowd);
  stop();
  t.mock.timers.tick(60_000);
  assert.deepEqual(fetched, []);
});
