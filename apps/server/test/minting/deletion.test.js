import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { enterRace } from '../support/events.js';
import { createOngoingEvent, recordRun } from '../support/runs.js';
import { buy, inboxOf, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const [bus, nextBus] = await server.validators('jogja_bus');
beforeEach(() => startNewDay(server, 20));

const pointsOf = async (rider) => (await rider.getMe()).points;
const run = (rider, hoursAgo, distanceM = 5000) =>
  recordRun(server, rider, { distanceM, everySec: 60, endsAt: clock.now() - hoursAgo * HOUR_MS });
const rideOnCredit = (rider, { qr }, companions) => rider.scan({ qr, companions, queued: true });

async function startAgain(rider, identifier = rider.identifier) {
  await rider.deleteMe();
  return server.rider({ identifier });
}

test("the day's 30 points for runs follow a number, however it is spelt", async () => {
  let rider = await server.rider({ identifier: '0812-5550-0301' });
  const earned = [];
  for (const [index, spelling] of ['+62 812 5550 0301', '6281255500301', '081255500301'].entries()) {
    earned.push((await run(rider, 3 * index, 20_000)).pointsEarned);
    rider = await startAgain(rider, spelling);
  }
  assert.deepEqual(earned, [20, 10, 0]);
  clock.advance(DAY_MS);
  assert.equal((await run(rider, 0)).pointsEarned, 5);
});

test('an event and a run each pay a person once, whatever their account', async () => {
  const [race, other] = [await createOngoingEvent(server), await createOngoingEvent(server)];
  let rider = await server.rider();
  const totals = [];
  for (const [event, hoursAgo] of [
    [race, 3],
    [race, 2],
    [other, 3],
    [other, 1],
  ]) {
    await enterRace(server, rider, event);
    await run(rider, hoursAgo);
    totals.push(await pointsOf(rider));
    rider = await startAgain(rider);
  }
  assert.deepEqual(totals, [105, 5, 0, 105]);
});

test("the day's free rides that earn points follow", async () => {
  let rider = await server.rider();
  const totals = [];
  for (const rides of [12, 12, 1]) {
    await server.topUp(rider, 'jogja_bus', 50_000);
    await buy(rider, 'jogja_bus', 'day');
    for (let count = 0; count < rides; count += 1) {
      await rider.scan(bus);
      clock.advance(5 * MINUTE_MS);
    }
    totals.push(await pointsOf(rider));
    rider = await startAgain(await server.rider({ identifier: rider.identifier }));
  }
  assert.deepEqual(totals, [120, 80, 0]);
});

test("an account's counts of attempts follow", async () => {
  const rider = await server.rider();
  let refusal;
  while (!refusal)
    refusal = await rider.exportMe().then(
      () => null,
      (error) => error,
    );
  await assert.rejects((await startAgain(rider)).exportMe(), { code: refusal.code });
});

test('an owed ride follows, with what was paid towards it, and is paid once', async () => {
  const first = await server.rider({ balances: { jogja_bus: 10_000 } });
  const { trip } = await rideOnCredit(first, bus, 5);
  await (await startAgain(first)).deleteMe();
  clock.advance(400 * DAY_MS);
  await server.sweep();

  const rider = await server.rider({ identifier: first.identifier });
  const moneyOf = async (holder) => {
    const { owedIdr, totalIdr } = await holder.getPass();
    return [owedIdr, totalIdr];
  };
  assert.deepEqual([await moneyOf(rider), await inboxOf(rider)], [[21_000, 10_000], ['ride_owed']]);
  assert.equal((await rideOnCredit(rider, nextBus, 5)).trip, undefined);
  await server.topUp(rider, 'jogja_bus', 11_000);
  assert.deepEqual([await moneyOf(rider), (await rider.getTrip(trip)).status], [[0, 0], 'paid']);
  assert.deepEqual(await moneyOf(await startAgain(rider)), [0, 0]);
});

test('the hash is kept no longer than the limit or the debt, and not at all without one', async () => {
  async function kept() {
    await server.sweep();
    return server.db.selectFrom('carryOvers').selectAll().orderBy('kind').execute();
  }
  const kindsKept = async () => (await kept()).map(({ kind }) => kind);
  clock.advance(400 * DAY_MS);
  await (await server.rider()).deleteMe();
  assert.deepEqual(await kindsKept(), []);

  const rider = await server.rider({ identifier: '0812-5550-0302' });
  await run(rider, 0);
  const { trip } = await rideOnCredit(rider, bus);
  await rider.deleteMe();
  assert.deepEqual(await kindsKept(), ['owedRides', 'runPoints']);
  assert.doesNotMatch(JSON.stringify(await kept()), /55500302/);
  clock.advance(5 * HOUR_MS);
  assert.deepEqual(await kindsKept(), ['owedRides']);
  await (await server.admin()).refundTrip({ id: trip.id, reason: 'Written off' });
  assert.deepEqual(await kindsKept(), []);
});

test('no order of runs, entries, rides and deletions gets a person past the limits', async () => {
  const step = fc.tuple(fc.constantFrom('run', 'run', 'enter', 'enter', 'ride', 'delete'), fc.nat(2));
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 16 }), async (steps) => {
    const events = await Promise.all([0, 1, 2].map(() => createOngoingEvent(server)));
    const done = { run: new Set(), enter: new Set(), ride: new Set(), delete: new Set() };
    let [rider, entered, points] = [await server.rider(), new Set(), 0];
    for (const [action, choice] of [...steps, ['delete']]) {
      done[action].add(choice);
      if (action === 'run') await run(rider, 3 * choice, 20_000);
      if (action === 'ride') await rideOnCredit(rider, choice ? bus : nextBus);
      if (action === 'enter' && !entered.has(choice)) {
        entered.add(choice);
        await enterRace(server, rider, events[choice]);
      }
      if (action === 'delete') {
        points += await pointsOf(rider);
        [rider, entered] = [await startAgain(rider), new Set()];
      }
    }
    assert.equal(points % 100, Math.min(30, 20 * done.run.size));
    assert.ok(Math.floor(points / 100) <= Math.min(done.run.size, done.enter.size), `${points} points`);
    assert.equal((await rider.getPass()).owedIdr, done.ride.size > 0 ? 3500 : 0);
  });
  await fc.assert(property, {
    seed: Number(process.env.TEST_SEED ?? 20270106),
    numRuns: 6,
    endOnFailure: true,
  });
});
