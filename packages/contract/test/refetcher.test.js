import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRefetcher } from '../src/index.js';

function listen(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(Math, 'random', () => 0.5);
  const fetched = [];
  return { fetched, ...createRefetcher((resource) => fetched.push(resource)) };
}
const toCrowd = { type: 'stale', resource: 'events', withinMs: 10_000 };

test('news to a crowd is fetched once, part of the way through its time, and later news again', (t) => {
  const { fetched, hear } = listen(t);
  hear(toCrowd);
  t.mock.timers.tick(4999);
  hear(toCrowd);
  assert.deepEqual(fetched, []);
  t.mock.timers.tick(1);
  assert.deepEqual(fetched, ['events']);
  t.mock.timers.tick(60_000);
  assert.deepEqual(fetched, ['events']);
  hear(toCrowd);
  t.mock.timers.tick(5000);
  assert.deepEqual(fetched, ['events', 'events']);
});

test('a rider’s own news never waits behind a crowd’s', (t) => {
  const { fetched, hear } = listen(t);
  hear(toCrowd);
  hear({ type: 'stale', resource: 'events' });
  assert.deepEqual(fetched, ['events']);
  t.mock.timers.tick(60_000);
  assert.deepEqual(fetched, ['events']);
});

test('nothing is fetched after stopping', (t) => {
  const { fetched, hear, stop } = listen(t);
  hear(toCrowd);
  stop();
  t.mock.timers.tick(60_000);
  assert.deepEqual(fetched, []);
});
