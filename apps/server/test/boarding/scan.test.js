import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { DAY_MS, localDate, MINUTE_MS, startOfDate, sumOf, WIB, WITA } from '@bus-ticket-running/rules';
import {
  balancesOf,
  buy,
  inboxOf,
  readAllPages,
  refused,
  startNewDay,
  startSuiteServer,
} from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const [jogja, bali] = [await server.validators('jogja_bus'), await server.validators('bali_bus')];

const fundedRider = () => server.rider({ balances: { jogja_bus: 50_000, bali_bus: 50_000 } });
const times = (count, action) => Promise.all(Array.from({ length: count }, (_, turn) => action(turn)));

beforeEach(() => startNewDay(server));

describe('a scan', () => {
  test('with no balance needs a top-up and makes no trip', async () => {
    const rider = await server.rider({ balances: { bali_bus: 10_000 } });
    const { status, trip, shortfall } = await rider.scan(jogja[0]);
    assert.deepEqual(
      [status, trip, shortfall.amountIdr, shortfall.moveFromNetworkCode],
      ['top_up_needed', undefined, 3500, 'bali_bus'],
    );
    assert.deepEqual((await rider.listTrips()).items, []);
  });

  test('takes the fare and earns 10 points, then is a duplicate for five minutes', async () => {
    const rider = await fundedRider();
    const { status, trip, balanceIdr, progress } = await rider.scan(jogja[0]);
    assert.deepEqual(
      [status, trip.fareIdr, trip.routeCode, balanceIdr, progress.xp],
      ['ok', 3500, jogja[0].routeCode, 46_500, 10],
    );
    const [entry] = (await rider.listPoints()).items;
    assert.deepEqual([entry.delta, entry.reason, entry.refId], [10, 'trip', trip.id]);

    clock.advance(5 * MINUTE_MS - 1);
    const again = await rider.scan({ qr: jogja[0].shortCode.toLowerCase().replace('-', ' '), companions: 1 });
    assert.deepEqual([again.status, again.trip, again.balanceIdr], ['duplicate', trip, 46_500]);
    clock.advance(1);
    assert.equal((await rider.scan(jogja[0])).balanceIdr, 43_000);
  });

  test("goes by the server's record of the validator, not by what its QR claims", async () => {
    const rider = await fundedRider();
    const { trip } = await rider.scan({ qr: `BTR:V:jogja_bus:1A:${bali[0].id}:Cheap` });
    assert.deepEqual([trip.networkCode, trip.routeCode, trip.fareIdr], ['bali_bus', bali[0].routeCode, 4400]);
  });

  test('of a foreign, revoked or withdrawn code says which', async () => {
    const [admin, rider] = [await server.admin(), await fundedRider()];
    for (const qr of ['https://example.test/menu', 'BTR:V:jogja_bus:1A:guess', 'ZZZZ-ZZZZ'])
      await refused(rider.scan({ qr }), 'unknown_validator');
    const route = await admin.createRoute({ networkCode: 'jogja_bus', code: 'X:1', name: 'Sample shuttle' });
    const [first] = (await admin.listValidators({ routeCode: 'X:1' })).items;
    const second = await admin.createValidator({
      networkCode: 'jogja_bus',
      routeCode: 'X:1',
      label: 'AB 0000 XX',
    });
    await admin.revokeValidator(first);
    await refused(rider.scan(first), 'validator_revoked');
    assert.equal((await rider.scan(second)).trip.validatorLabel, 'AB 0000 XX');
    await admin.updateRoute({ id: route.id, inService: false });
    await refused((await fundedRider()).scan(second), 'validator_revoked');
  });

  test('warns once when the balance falls under two fares', async () => {
    const rider = await server.rider({ balances: { jogja_bus: 10_500 } });
    for (const bus of jogja.slice(0, 3)) await rider.scan(bus);
    assert.deepEqual(await inboxOf(rider), ['payment_paid', 'low_balance']);
  });
});

describe('at the same moment', () => {
  test('twenty scans with one key charge once and get one answer', async () => {
    const rider = await fundedRider();
    const answers = await times(20, () => rider.scan(jogja[0], { idempotencyKey: 'one' }));
    assert.equal(new Set(answers.map((answer) => JSON.stringify(answer))).size, 1);
    assert.deepEqual([answers[0].status, (await balancesOf(rider)).jogja_bus], ['ok', 46_500]);
  });

  test('twenty scans with different keys charge once', async () => {
    const rider = await fundedRider();
    const answers = await times(20, () => rider.scan(jogja[0]));
    assert.deepEqual(answers.map((answer) => answer.status).sort(), [...Array(19).fill('duplicate'), 'ok']);
    assert.deepEqual([(await balancesOf(rider)).jogja_bus, (await rider.getMe()).points], [46_500, 10]);
  });

  test('twenty different buses take only what the balance covers', async () => {
    const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
    const answers = await times(20, (turn) => rider.scan(jogja[turn]));
    assert.equal(answers.filter((answer) => answer.status === 'ok').length, 2);
  });

  test("riders sharing a batch each get their own answer, whatever the others' are", async () => {
    const riders = await times(12, (turn) =>
      server.rider({ balances: turn % 3 === 1 ? {} : { jogja_bus: 10_000 + turn } }),
    );
    const answers = await times(12, (turn) =>
      riders[turn].scan(turn % 3 === 2 ? { qr: 'menu' } : jogja[turn]).catch((error) => error),
    );
    answers.forEach((answer, turn) => {
      assert.equal(answer.code ?? answer.status, ['ok', 'top_up_needed', 'unknown_validator'][turn % 3]);
      if (answer.trip)
        assert.deepEqual([answer.trip.userId, answer.balanceIdr], [riders[turn].id, 6500 + turn]);
    });
  });
});

describe('the fare', () => {
  test('in Bali is free at 89 minutes, paid at 91, and stops at the cap', async () => {
    const rider = await fundedRider();
    const rides = [];
    for (const [turn, minutes] of [0, 89, 2, 100, 100].entries()) {
      clock.advance(minutes * MINUTE_MS);
      const { trip } = await rider.scan(bali[turn]);
      rides.push(`${trip.basis} ${trip.fareIdr}`);
    }
    assert.deepEqual(rides, ['fare 4400', 'transfer 0', 'fare 4400', 'fare 4400', 'cap 0']);
  });

  test('covers a family, named at the scan or added from the proof, across a change of bus', async () => {
    const rider = await fundedRider();
    const { trip } = await rider.scan({ qr: bali[0].qr, companions: 1 });
    await refused(rider.addCompanions({ id: trip.id, count: 2, expectedFareIdr: 4400 }), 'price_changed');
    const grown = await rider.addCompanions({ id: trip.id, count: 2, expectedFareIdr: 8800 });
    assert.deepEqual([grown.trip.companions, grown.trip.fareIdr, grown.progress.points], [3, 17_600, 10]);
    await refused(rider.addCompanions({ id: trip.id, count: 3 }), 'too_many_companions');

    clock.advance(30 * MINUTE_MS);
    assert.equal((await rider.scan({ qr: bali[1].qr, companions: 3 })).balanceIdr, 32_400);
    clock.advance(90 * MINUTE_MS);
    await refused(rider.addCompanions({ id: trip.id, count: 1 }), 'ride_over');
    await refused((await fundedRider()).addCompanions({ id: trip.id, count: 1 }), 'not_found');
  });

  test("is a student's through the concession's last date", async () => {
    const [staff, rider] = [await server.operator('staff'), await fundedRider()];
    const lastDate = localDate(clock.now(), WIB);
    await staff.grantConcession({ userId: rider.id, kind: 'student', lastDate });
    clock.set(startOfDate(lastDate, WIB) + DAY_MS - 1);
    assert.equal((await rider.scan(jogja[0])).trip.fareIdr, 60);
    clock.advance(1);
    assert.equal((await rider.scan(jogja[1])).trip.fareIdr, 3500);
  });

  test("changes at the network's midnight, and never for past trips", async () => {
    const [admin, rider] = [await server.admin(), await fundedRider()];
    const bus = bali.at(-1);
    const change = { networkCode: 'bali_bus', routeCode: bus.routeCode, fareIdr: 5000 };
    await refused(
      admin.scheduleFare({ ...change, startsOn: localDate(clock.now() - DAY_MS, WITA) }),
      'date_in_past',
    );
    const startsOn = localDate(clock.now() + DAY_MS, WITA);
    const fare = await admin.scheduleFare({ ...change, startsOn });
    await admin.cancelFare(await admin.scheduleFare({ ...change, fareIdr: 9000, startsOn }));

    clock.set(startOfDate(startsOn, WITA) - 1);
    const { trip } = await rider.scan(bus);
    clock.advance(1);
    assert.equal((await (await fundedRider()).scan(bus)).trip.fareIdr, 5000);
    assert.equal((await rider.getTrip(trip)).fareIdr, 4400);
    await refused((await server.admin()).cancelFare(fare), 'already_started');
  });
});

test('one validator every 5 minutes for a day on a day ticket earns 200 points', async () => {
  startNewDay(server, 0);
  const rider = await fundedRider();
  await buy(rider, 'bali_bus', 'day');
  for (let turn = 0; turn < 288; turn += 1) {
    assert.equal((await rider.scan(bali[0])).trip.basis, 'day_ticket');
    clock.advance(5 * MINUTE_MS);
  }
  assert.equal((await rider.getMe()).points, 200);
  assert.equal(
    sumOf(await readAllPages(rider.listPoints, { limit: 7 }), (entry) => entry.delta),
    200,
  );
});

test('history pages without gaps, with whole-day totals, and ridership counts people by hour', async () => {
  const rider = await fundedRider();
  const date = localDate(clock.now(), WIB);
  for (const bus of jogja.slice(0, 4)) await rider.scan(bus);
  await rider.scan({ qr: bali[0].qr, companions: 2 });

  const first = await rider.listTrips({ limit: 2 });
  assert.deepEqual(first.days, [{ date, rides: 5, fareIdr: 27_200, points: 50 }]);
  await rider.scan(jogja[5]);
  const rest = await rider.listTrips({ cursor: first.nextCursor });
  assert.equal(new Set([...first.items, ...rest.items].map((trip) => trip.id)).size, 5);
  assert.equal((await rider.listTrips({ networkCode: 'bali_bus' })).days[0].rides, 1);
  await refused((await server.rider()).getTrip(first.items[0]), 'not_found');

  const { cells } = await (
    await server.admin()
  ).getRidership({ networkCode: 'bali_bus', from: date, to: date });
  assert.deepEqual(cells, [{ routeCode: bali[0].routeCode, hour: 8, rides: 1, riders: 3 }]);
});

test('a reported problem is answered once; its refund returns fare and ticket ride and takes the points', async () => {
  const [admin, rider] = [await server.admin(), await fundedRider()];
  const { ticket } = await buy(rider, 'jogja_bus', 'single');
  const { trip } = await rider.scan({ qr: jogja[0].qr, companions: 1 });
  const { problem } = await rider.reportProblem({
    id: trip.id,
    kind: 'did_not_ride',
    text: 'The bus was full',
  });
  await refused(rider.reportProblem({ id: trip.id, kind: 'other' }), 'already_exists');
  assert.equal((await admin.listProblems({ status: 'open' })).items[0].trip.id, trip.id);

  await admin.answerProblem({ id: problem.id, reply: 'Sorry about that', refund: true });
  await refused(admin.answerProblem({ id: problem.id, reply: 'Again', refund: true }), 'already_answered');
  await refused(admin.refundTrip({ id: trip.id, reason: 'Again' }), 'already_refunded');
  const { points, xp } = await rider.getMe();
  assert.deepEqual(
    [points, xp, (await balancesOf(rider)).jogja_bus, (await rider.getTicket(ticket)).ridesLeft],
    [0, 0, 46_500, 1],
  );
  assert.equal((await rider.getTrip(trip)).problem.reply, 'Sorry about that');
  assert.deepEqual((await inboxOf(rider)).slice(-2), ['trip_refunded', 'problem_answered']);
});
