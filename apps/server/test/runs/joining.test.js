import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { enterRunners } from '../support/events.js';
import { gpx, gpxTrack, importAs } from '../support/runFiles.js';
import { createOngoingEvent, recordRun, runPoints } from '../support/runs.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const startsAt = server.clock.now() - 6 * HOUR_MS;

const watchFile = (route) =>
  gpx(gpxTrack(runPoints({ startsAt: startsAt + 4 * SECOND_MS, distanceM: 5030, seconds: 1800, ...route })));
const record = (rider, route) => recordRun(server, rider, { startsAt, ...route });
const runsOf = async (rider) =>
  (await rider.listRuns()).items.map((run) => [run.source, run.distanceM, run.avgHr, run.pointsEarned]);

test("a watch's file of a recorded run brings its heart rate, once, and changes nothing else", async () => {
  const rider = await server.rider();
  const recorded = await record(rider);
  const run = { ...recorded, avgHr: 150, maxHr: 150 };
  assert.deepEqual(await importAs(rider, watchFile()), { run, isNew: false, gainedHeartRate: true });
  assert.deepEqual(await importAs(rider, watchFile()), { run, isNew: false, gainedHeartRate: false });
  assert.deepEqual(await runsOf(rider), [['recorded', 5000, 150, 5]]);
  for (const viewer of [rider, await server.rider()]) {
    const { splits, points } = await viewer.getRun({ id: run.id });
    assert.ok(splits.every((split) => split.avgHr === 150) && points.every((point) => point.hr === 150));
  }
});

test('a recording takes the place of its file, in posts too, and earns and counts as if it came first', async () => {
  const event = await createOngoingEvent(server);
  const [rider] = await enterRunners(server, event, 1);
  const { run: imported } = await importAs(rider, watchFile(), { visibility: 'public' });
  const post = await rider.createPost({ type: 'run', runId: imported.id });
  await server.sweep();
  const run = await record(rider);
  assert.deepEqual([run.id, run.eventId], [imported.id, event.id]);
  assert.deepEqual(await runsOf(rider), [['recorded', 5000, 150, 5]]);
  assert.equal((await rider.getPost({ id: post.id })).run.distanceM, 5000);
  assert.equal((await rider.getLeaderboard({ id: event.id })).own.value, 1800);
});

test('a recording that takes the place of its file earns the badges that it would alone', async () => {
  const [alone, joined] = await Promise.all([server.rider(), server.rider()]);
  const route = { startsAt: startsAt - 12 * HOUR_MS, distanceM: 100_000, seconds: 36_000, everySec: 60 };
  await importAs(joined, watchFile(route));
  await server.sweep();
  await Promise.all([alone, joined].map((rider) => record(rider, route)));
  await server.sweep();
  const countBadges = async ({ id }) =>
    (await server.db.selectFrom('userBadges').selectAll().where('userId', '=', id).execute()).length;
  assert.ok((await countBadges(alone)) > 0);
  assert.equal(await countBadges(joined), await countBadges(alone));
});

test('a file that is mostly another run stays whole, and costs the recording no points', async () => {
  for (const route of [{ startsAt: startsAt + 29 * MINUTE_MS }, { distanceM: 21_000, seconds: 7560 }]) {
    const rider = await server.rider();
    const { run } = await importAs(rider, watchFile(route));
    await record(rider);
    assert.deepEqual(await runsOf(rider), [
      ['import', run.distanceM, 150, 0],
      ['recorded', 5000, null, 5],
    ]);
    assert.equal((await importAs(rider, watchFile(route))).run.id, run.id);
  }
});

test('the whole file of a run takes the place of a part that was imported, and keeps its title', async () => {
  const rider = await server.rider();
  const { run: part } = await importAs(rider, watchFile({ distanceM: 1000, seconds: 360 }));
  await rider.updateRun({ id: part.id, title: 'Sample title' });
  const { run } = await importAs(rider, watchFile());
  assert.deepEqual(
    [run.id, run.title, await runsOf(rider)],
    [part.id, 'Sample title', [['import', 5030, 150, 0]]],
  );
});

test('a recording and its file are one run in either order or at once, wherever each was started', async () => {
  const seconds = fc.integer({ min: -120, max: 120 });
  const orders = fc.constantFrom('file first', 'recording first', 'at once');
  const property = fc.asyncProperty(
    seconds,
    seconds,
    fc.integer({ min: 1, max: 10 }),
    orders,
    async (lateSec, moreSec, everySec, order) => {
      const rider = await server.rider();
      const file = watchFile({ startsAt: startsAt + lateSec * SECOND_MS, seconds: 1800 + moreSec, everySec });
      const steps = [() => importAs(rider, file), () => record(rider)];
      if (order === 'at once') await Promise.all(steps.map((step) => step()));
      else for (const step of order === 'file first' ? steps : steps.reverse()) await step();
      assert.deepEqual(await runsOf(rider), [['recorded', 5000, 150, 5]]);
      assert.equal((await rider.getMe()).points, 5);
    },
  );
  await fc.assert(property, { seed: 20270301, numRuns: 20, endOnFailure: true });
});
