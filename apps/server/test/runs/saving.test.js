import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MAX_FIXES_PER_DAY } from '@bus-ticket-running/contract';
import {
  DAY_MS,
  figuresOf,
  HOUR_MS,
  MAX_RUN_FIXES,
  MINUTE_MS,
  packFixes,
  placeFrom,
  toIso,
  trackOf,
} from '@bus-ticket-running/rules';
import { backdateAccount, recordRun, runPoints, TUGU } from '../support/runs.js';
import { readAllPages, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
beforeEach(() => startNewDay(server, 20));

const hoursAgo = (hours) => clock.now() - hours * HOUR_MS;
const pointsOf = async (rider) => (await rider.getMe()).points;
const asReadings = (points) => points.map((point) => ({ ...point, t: Date.parse(point.t) }));
const earningOf = ({ pointsEarned, whyFewerPoints }) => [pointsEarned, whyFewerPoints];

test('5.0 km in 30 minutes is 5,000 m at 6:00/km, and earns 5 points', async () => {
  const rider = await server.rider();
  const run = await recordRun(server, rider, { everySec: 1 });
  assert.deepEqual(
    [run.distanceM, run.movingSec, run.avgPaceSecPerKm, run.pointsEarned],
    [5000, 1800, 360, 5],
  );
  assert.deepEqual([run.syncStatus, run.eventId, run.endedAt], ['none', null, toIso(clock.now())]);
  const [{ delta, reason, refId }] = (await rider.listPoints()).items;
  assert.deepEqual([delta, reason, refId], [5, 'run', run.id]);

  const detail = await rider.getRun({ id: run.id });
  assert.deepEqual(
    detail.splits.map((split) => split.movingSec),
    [360, 360, 360, 360, 360],
  );
  assert.deepEqual(
    detail.mileSplits.map((split) => split.distanceM),
    [1609, 1610, 1609, 172],
  );
  assert.equal(detail.points.length, 1801);
  assert.deepEqual(detail.bests, ['1k', '5k', 'longest']);
  assert.equal((await rider.getRun({ id: run.id, points: false })).points, undefined);
});

test('an upload sent twice at once is one run, and packed fixes give what points give', async () => {
  const rider = await server.rider();
  const readings = asReadings(runPoints({ endsAt: clock.now(), distanceM: 3210 }));
  const body = { title: 'Sample run', visibility: 'private', packed: packFixes(readings) };
  const [first, second] = await Promise.all(
    [1, 2].map(() => rider.saveRun(body, { idempotencyKey: 'once' })),
  );
  assert.deepEqual(second, first);
  assert.deepEqual(first, { ...first, ...figuresOf(trackOf(readings)) });
  assert.deepEqual([(await rider.listRuns()).items.length, await pointsOf(rider)], [1, 3]);
});

test("a day earns 30 at most, and deleting a run keeps its points and its share of the day's", async () => {
  const rider = await server.rider();
  const long = await recordRun(server, rider, { distanceM: 27_999, endsAt: hoursAgo(6) });
  await rider.deleteRun({ id: long.id });
  await refused(rider.getRun({ id: long.id }), 'not_found');
  const again = await recordRun(server, rider, { distanceM: 27_999, endsAt: hoursAgo(6) });
  const evening = await Promise.all(
    [2, 1].map((hours) => recordRun(server, rider, { endsAt: hoursAgo(hours) })),
  );
  assert.deepEqual([long, again].map(earningOf), [
    [27, null],
    [0, 'overlap'],
  ]);
  assert.deepEqual(evening.map(earningOf).sort(), [
    [0, 'daily_cap'],
    [3, 'daily_cap'],
  ]);
  assert.deepEqual([await pointsOf(rider), (await rider.getRunStats()).pointsToday], [30, 30]);
});

test('a run earns nothing if it overlaps, lies in the future or is over 3 days late', async () => {
  const rider = await server.rider();
  await backdateAccount(server, rider);
  const endingAt = async (endsAt) => earningOf(await recordRun(server, rider, { endsAt }));
  assert.deepEqual(await endingAt(hoursAgo(1)), [5, null]);
  assert.deepEqual(await endingAt(hoursAgo(1) + 29 * MINUTE_MS), [0, 'overlap']);
  assert.deepEqual(await endingAt(hoursAgo(1) - 30 * MINUTE_MS), [5, null]);
  assert.deepEqual(await endingAt(clock.now() + HOUR_MS), [0, 'future']);
  assert.deepEqual(await endingAt(clock.now() - 3 * DAY_MS), [5, null]);
  assert.deepEqual(await endingAt(clock.now() - 3 * DAY_MS - 31 * MINUTE_MS), [0, 'late']);
});

test('short, damaged and overlong runs are refused, and nothing is saved', async () => {
  const rider = await server.rider();
  const save = (input) => rider.saveRun({ title: 'Sample run', visibility: 'public', ...input });
  const fieldsOf = (input) => save(input).catch((error) => error.fields);
  await refused(recordRun(server, rider, { distanceM: 99, seconds: 60 }), 'run_too_short');
  await refused(recordRun(server, rider, { distanceM: 200, seconds: 59 }), 'run_too_short');
  await refused(save({ points: [] }), 'run_too_short');
  await refused(
    recordRun(server, rider, { distanceM: 200_000, seconds: 48 * 3600 + 1, everySec: 600 }),
    'run_too_long',
  );
  assert.deepEqual(await fieldsOf({}), { points: 'points_or_packed' });
  assert.deepEqual(await fieldsOf({ packed: 'not packed!' }), { packed: 'packed_damaged' });
  assert.deepEqual(await fieldsOf({ packed: '1,2,3;1,2,3' }), { packed: 'packed_damaged' });
  assert.deepEqual(await fieldsOf({ packed: ';'.repeat(MAX_RUN_FIXES) }), { packed: 'too_many_fixes' });
  assert.deepEqual(await fieldsOf({ points: Array(1000).fill({ t: toIso(clock.now()), lat: 91, lng: 0 }) }), {
    'points.0.lat': 'position',
  });
  assert.deepEqual((await rider.listRuns()).items, []);
  assert.equal((await recordRun(server, rider, { distanceM: 100, seconds: 60 })).distanceM, 100);
});

test('24 hours at a fix a second is saved, as points or packed', async () => {
  const rider = await server.rider();
  const points = runPoints({ endsAt: clock.now(), distanceM: 200_000, seconds: 86_400, everySec: 1 });
  const packed = packFixes(asReadings(points));
  assert.ok(packed.length < 1_200_000, `${packed.length} characters`);
  for (const fixes of [{ points }, { packed }]) {
    const run = await rider.saveRun(
      { title: 'Sample day', visibility: 'public', ...fixes },
      { timeoutMs: 60_000 },
    );
    assert.deepEqual([Math.round(run.distanceM / 10), run.movingSec], [20_000, 86_400]);
  }
});

test('a title and visibility can be changed, and the list is by start, latest first', async () => {
  const rider = await server.rider();
  const runs = [];
  for (const hours of [3, 1, 2]) runs.push(await recordRun(server, rider, { endsAt: hoursAgo(hours) }));
  const changed = await rider.updateRun({ id: runs[2].id, title: ' Evening ', visibility: 'private' });
  assert.deepEqual(changed, { ...runs[2], title: 'Evening', visibility: 'private' });
  assert.deepEqual(await rider.updateRun({ id: changed.id }), changed);
  await refused(rider.updateRun({ id: changed.id, title: ' ' }), 'invalid_input');
  const idsOf = async (input) =>
    (await readAllPages(rider.listRuns, { limit: 2, ...input })).map((run) => run.id);
  assert.deepEqual(await idsOf(), [runs[1].id, runs[2].id, runs[0].id]);
  assert.deepEqual(await idsOf({ shareable: true }), [runs[1].id, runs[0].id]);
});

test('a best is the fastest stretch of any run, and passes on when its run is deleted', async () => {
  const rider = await server.rider();
  const bests = async () =>
    (await rider.getRunStats()).bests.map((best) => [best.name, best.seconds, best.runId]);
  assert.deepEqual(await bests(), []);
  const steady = await recordRun(server, rider, { distanceM: 10_000, endsAt: hoursAgo(3) });
  const slowPart = runPoints({ distanceM: 1500, seconds: 900, startsAt: hoursAgo(1) });
  const fastPart = runPoints({
    distanceM: 1200,
    seconds: 288,
    startsAt: hoursAgo(0.75),
    from: placeFrom(TUGU, 20, 1500),
  });
  const surge = await rider.saveRun({
    title: 'Sample surge',
    visibility: 'private',
    points: [...slowPart, ...fastPart],
  });
  const others = [
    ['5k', 1800, steady.id],
    ['10k', 3600, steady.id],
    ['longest', 3600, steady.id],
  ];
  assert.deepEqual(await bests(), [['1k', 240, surge.id], ...others]);
  await rider.deleteRun({ id: surge.id });
  assert.deepEqual(await bests(), [['1k', 360, steady.id], ...others]);
});

test("a Bali runner's day begins at midnight in Bali", async () => {
  const rider = await server.rider();
  await rider.updateMe({ city: 'bali' });
  await backdateAccount(server, rider);
  const midnight = hoursAgo(20);
  await recordRun(server, rider, { startsAt: midnight - 5 * HOUR_MS, distanceM: 30_000, everySec: 60 });
  assert.equal((await recordRun(server, rider, { startsAt: midnight })).pointsEarned, 5);
});

test("past a day's allowance of fixes an upload waits, and its key is good the next day", async () => {
  const rider = await server.rider();
  const { id } = await recordRun(server, rider, { endsAt: hoursAgo(2) });
  await server.db.updateTable('runs').set({ fixCount: MAX_FIXES_PER_DAY }).where('id', '=', id).execute();
  const upload = { title: 'Sample run', visibility: 'public', points: runPoints({ endsAt: clock.now() }) };
  const send = () => rider.saveRun(upload, { idempotencyKey: 'sample-key' });
  await refused(send(), 'too_many_runs');
  clock.advance(DAY_MS);
  assert.equal((await send()).pointsEarned, 5);
});

test("a Jogja run on 1 March at 05:30 is in March's totals and that day's cap", async () => {
  // A Monday, and still 28 February in UTC.
  clock.set(Date.parse('2100-03-01T09:00:00+07:00'));
  const rider = await server.rider();
  await backdateAccount(server, rider);
  const runAt = (time, distanceM) =>
    recordRun(server, rider, { startsAt: Date.parse(`${time}+07:00`), distanceM });
  assert.equal((await runAt('2100-02-28T18:00', 30_000)).pointsEarned, 30);
  assert.equal((await runAt('2100-02-28T23:20', 2000)).pointsEarned, 0);
  assert.equal((await runAt('2100-03-01T05:30', 5000)).pointsEarned, 5);

  const latest = (periods) => periods.slice(0, 3).map(({ from, runs, distanceM }) => [from, runs, distanceM]);
  const { weeks, months, total, pointsToday } = await rider.getRunStats();
  assert.deepEqual(latest(months), [
    ['2100-03-01', 1, 5000],
    ['2100-02-01', 2, 32_000],
    ['2100-01-01', 0, 0],
  ]);
  assert.deepEqual(latest(weeks), [
    ['2100-03-01', 1, 5000],
    ['2100-02-22', 2, 32_000],
    ['2100-02-15', 0, 0],
  ]);
  assert.deepEqual(
    [total, pointsToday],
    [{ runs: 3, distanceM: 37_000, movingSec: 13_320, elevGainM: 0 }, 5],
  );

  // In Bali, 23:20 WIB was already March.
  await rider.updateMe({ city: 'bali' });
  assert.deepEqual(latest((await rider.getRunStats()).months)[0], ['2100-03-01', 2, 7000]);
});
