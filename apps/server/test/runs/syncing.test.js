import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { fitnessPlatforms } from '../../src/adapters/localFitness.js';
import { recordRun } from '../support/runs.js';
import { inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOG_LEVEL: 'silent' });
const { clock } = server;
const LOCAL = { platform: 'local' };
const fitnessSync = fitnessPlatforms.get('local');

const linkOf = async (rider) => (await rider.listConnections()).items[0];
const statusOf = async (rider, { id }) => (await rider.getRun({ id, points: false })).syncStatus;

/** The server's own timer may have taken the run first, and still be sending it. */
async function sweepUntil(isDone) {
  do await server.sweep();
  while (!(await isDone()));
}

test('once linked, a new run goes by itself and an older one when asked', async (t) => {
  const push = t.mock.method(fitnessSync, 'push');
  const rider = await server.rider();
  const older = await recordRun(server, rider, { endsAt: clock.now() - HOUR_MS });
  assert.equal((await linkOf(rider)).status, null);
  await refused(rider.syncRun({ id: older.id }), 'not_linked');
  await refused(rider.linkPlatform({ platform: 'constructor' }), 'not_found');

  await rider.linkPlatform(LOCAL);
  const newer = await recordRun(server, rider);
  assert.equal(newer.syncStatus, 'pending');
  await sweepUntil(async () => (await statusOf(rider, newer)) === 'synced');
  assert.deepEqual(
    [await statusOf(rider, older), (await rider.getRun({ id: older.id })).canSync],
    ['none', true],
  );

  for (const { id } of [older, newer]) await rider.syncRun({ id });
  await sweepUntil(async () => (await linkOf(rider)).synced === 2);
  assert.equal((await linkOf(rider)).lastSyncAt, toIso(clock.now()));
  const sent = push.mock.calls.map((call) => call.arguments[0]);
  assert.deepEqual(
    sent.map((run) => run.id),
    [newer.id, older.id],
  );
  assert.equal(sent[0].gpx, await rider.exportRun({ id: newer.id }));
});

test('a run that fails three times is failed until it is retried', async (t) => {
  const push = t.mock.method(fitnessSync, 'push', () => Promise.reject(new Error('Sample outage')));
  const rider = await server.rider();
  await rider.linkPlatform(LOCAL);
  const run = await recordRun(server, rider);
  for (const tries of [1, 2]) {
    await sweepUntil(() => push.mock.callCount() === tries);
    assert.equal(await statusOf(rider, run), 'pending');
    clock.advance(tries * MINUTE_MS);
  }
  await sweepUntil(async () => (await statusOf(rider, run)) === 'failed');
  const { failed, lastSyncAt } = await linkOf(rider);
  assert.deepEqual(
    [failed, lastSyncAt, push.mock.callCount(), await inboxOf(rider)],
    [1, null, 3, ['sync_failed']],
  );

  push.mock.restore();
  assert.equal((await rider.retryPlatform(LOCAL)).pending, 1);
  await sweepUntil(async () => (await statusOf(rider, run)) === 'synced');
});

test('unlinking drops what was waiting, and later runs stay here', async (t) => {
  t.mock.method(fitnessSync, 'push', () => Promise.reject(new Error('Sample outage')));
  const unlink = t.mock.method(fitnessSync, 'unlink');
  const rider = await server.rider();
  await rider.linkPlatform(LOCAL);
  const waiting = await recordRun(server, rider, { endsAt: clock.now() - HOUR_MS });
  const { status, pending } = await rider.unlinkPlatform(LOCAL);
  assert.deepEqual([status, pending, unlink.mock.calls[0].arguments], ['revoked', 0, [rider.id]]);
  assert.deepEqual(
    [await statusOf(rider, waiting), (await recordRun(server, rider)).syncStatus],
    ['none', 'none'],
  );
  await refused(rider.retryPlatform(LOCAL), 'not_linked');
});
