import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, startOfDay, WIB } from '@bus-ticket-running/rules';
import { enterRace } from '../support/events.js';
import { publishReward, redeem } from '../support/rewards.js';
import { createOngoingEvent, recordRun } from '../support/runs.js';
import { startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
beforeEach(() => startNewDay(server, 20));

const pointsOf = async (rider) => (await rider.getMe()).points;
const run = (rider, hoursAgo, distanceM = 5000) =>
  recordRun(server, rider, { distanceM, everySec: 30, endsAt: clock.now() - hoursAgo * HOUR_MS });
const enterNew = async (rider, fields) => enterRace(server, rider, await createOngoingEvent(server, fields));

test('runs from before the day on which the account was made earn nothing', async () => {
  const rider = await server.rider();
  const runs = [];
  for (const hours of [71, 48, 24, 0]) runs.push(await run(rider, hours, 30_000));
  assert.equal(await pointsOf(rider), 30);
  assert.deepEqual(
    runs.map((saved) => saved.whyFewerPoints),
    [...Array(3).fill('before_account'), null],
  );
  clock.advance(2 * DAY_MS);
  assert.equal((await run(rider, 24)).pointsEarned, 5);
});

test("a run that ends in an account's first day shares that day's 30", async () => {
  const rider = await server.rider();
  await run(rider, (clock.now() - startOfDay(clock.now(), WIB)) / HOUR_MS, 20_000);
  assert.equal((await run(rider, 0, 30_000)).pointsEarned, 10);
});

test('one run finishes ten races and earns the 100 once, and the next run earns another', async () => {
  const rider = await server.rider();
  for (let count = 0; count < 10; count += 1) await enterNew(rider);
  await run(rider, 2);
  assert.equal(await pointsOf(rider), 105);
  const { items } = await rider.listRegistrations();
  assert.deepEqual(items.map(({ status, whyNoPoints }) => `${status} ${whyNoPoints}`).sort(), [
    'finished null',
    ...Array(9).fill('finished run_used'),
  ]);
  await run(rider, 1);
  assert.equal(await pointsOf(rider), 210);
});

test('a run earns no second 100 in a race entered later, nor by being deleted and sent again', async () => {
  const rider = await server.rider();
  await enterNew(rider);
  const { id } = await run(rider, 1);
  await enterNew(rider);
  await server.sweep();
  assert.equal(await pointsOf(rider), 105);
  await rider.deleteRun({ id });
  await run(rider, 1.1);
  assert.equal(await pointsOf(rider), 105);
});

test('a second challenge pays once its goal is reached without the run that has earned', async () => {
  const rider = await server.rider();
  for (let count = 0; count < 2; count += 1) await enterNew(rider, { kind: 'challenge', distanceM: 10_000 });
  const totals = [];
  for (const [hours, distanceM] of [
    [4, 5000],
    [3, 5000],
    [2, 200],
    [1, 5000],
  ]) {
    await run(rider, hours, distanceM);
    totals.push(await pointsOf(rider));
  }
  assert.deepEqual(totals, [5, 110, 110, 215]);
});

test('changing city gives no second 30 for the same day', async () => {
  const rider = await server.rider();
  for (const [index, city] of ['jogja', 'bali', 'other'].entries()) {
    await rider.updateMe({ city });
    await run(rider, 4 * index, 30_000);
  }
  assert.equal(await pointsOf(rider), 30);
});

test("a run's points cannot be spent twice, or got back twice, by asking at once", async () => {
  const [rider, reward] = [await server.rider(), await publishReward(server, { costPoints: 5 })];
  await run(rider, 0);
  const tries = await Promise.allSettled([1, 2, 3].map(() => redeem(rider, reward)));
  const redeemed = tries.flatMap(({ value }) => value ?? []);
  await Promise.allSettled([1, 2, 3].map(() => rider.cancelRedemption({ id: redeemed[0].id })));
  const { points, xp } = await rider.getMe();
  assert.deepEqual([redeemed.length, points, xp], [1, 5, 5]);
});
