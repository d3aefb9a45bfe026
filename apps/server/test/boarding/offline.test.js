import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { DAY_MS, decideBoarding, HOUR_MS, MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { balancesOf, buy, inboxOf, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const [jogja, bali] = [await server.validators('jogja_bus'), await server.validators('bali_bus')];

const fundedRider = (jogjaIdr = 50_000) => server.rider({ balances: { jogja_bus: jogjaIdr } });
const signed = (rider, bus, at = clock.now(), more) => rider.signScan({ qr: bus.qr, ...more }, at);
const send = (rider, { idempotencyKey, body }, queued = true) =>
  rider.scan({ ...body, queued }, { idempotencyKey });
const toBali = (amountIdr) => ({ fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr });

beforeEach(() => startNewDay(server));

describe('a queued scan', () => {
  test('is judged at its own time: the ticket, the fare and the validator as they were', async () => {
    const [admin, rider] = [await server.admin(), await fundedRider()];
    const bus = await admin.createValidator({ networkCode: 'jogja_bus', routeCode: '15', label: 'Retired' });
    await buy(rider, 'jogja_bus', 'day');
    const scan = signed(rider, bus, clock.now(), { companions: 1 });
    clock.advance(MINUTE_MS);
    await admin.revokeValidator(bus);
    await admin.scheduleFare({ networkCode: 'jogja_bus', routeCode: '15', fareIdr: 9000 });
    clock.advance(2 * DAY_MS);

    const { trip } = await send(rider, scan);
    assert.deepEqual([trip.basis, trip.fareIdr, trip.boardedAt], ['day_ticket', 3500, scan.body.scannedAt]);
    await (await server.admin()).scheduleFare({ networkCode: 'jogja_bus', routeCode: '15', fareIdr: null });
  });

  test('is the only one believed to be old, however many arrive together', async () => {
    const rider = await fundedRider();
    const scans = jogja.slice(0, 6).map((bus) => signed(rider, bus));
    clock.advance(10 * MINUTE_MS);
    const answers = await Promise.all(scans.map((scan) => send(rider, scan)));
    assert.equal(answers.filter(({ trip }) => trip.boardedAt !== toIso(clock.now())).length, 1);
  });

  test('is a duplicate if another phone paid for that ride', async () => {
    const rider = await fundedRider();
    const scan = signed(rider, jogja[0]);
    clock.advance(MINUTE_MS);
    const { trip } = await (await server.rider({ identifier: rider.identifier })).scan(jogja[0]);
    clock.advance(HOUR_MS);
    const answer = await send(rider, scan);
    assert.deepEqual([answer.status, answer.trip.id, answer.balanceIdr], ['duplicate', trip.id, 46_500]);
  });

  test('that the balance no longer covers stays owed, and the next top-up pays it with its points', async () => {
    const [admin, rider] = [await server.admin(), await fundedRider(10_000)];
    const scan = signed(rider, jogja[0]);
    await admin.adjustBalance({
      userId: rider.id,
      networkCode: 'jogja_bus',
      direction: 'debit',
      amountIdr: 9000,
      reason: 'Test',
    });
    const { status, trip, balanceIdr } = await send(rider, scan);
    assert.deepEqual(
      [status, trip.status, trip.pointsEarned, balanceIdr],
      ['top_up_needed', 'owed', 0, 1000],
    );
    assert.equal((await send(rider, scan)).trip.id, trip.id);
    assert.equal((await rider.getBoardingSnapshot()).owedIdr, 3500);
    assert.deepEqual(
      (await admin.listOwedRides()).items.map((owed) => owed.id),
      [trip.id],
    );

    await server.topUp(rider, 'bali_bus', 10_000);
    assert.deepEqual(await balancesOf(rider), { jogja_bus: 0, bali_bus: 7500 });
    assert.deepEqual(
      [(await rider.getTrip(trip)).status, (await rider.getMe()).points, (await rider.getPass()).owedIdr],
      ['paid', 10, 0],
    );
    assert.equal((await inboxOf(rider)).at(-1), 'owed_ride_paid');
  });

  test('whose "ticket on another phone" was lost on the way back pays the fare', async () => {
    const rider = await fundedRider();
    await buy(rider, 'jogja_bus', 'day');
    await (await server.rider({ identifier: rider.identifier })).scan(jogja[1]);
    const scan = signed(rider, jogja[0]);
    await refused(send(rider, scan, false), 'ticket_on_other_phone');
    assert.equal((await send(rider, scan)).trip.fareIdr, 3500);
  });

  test('whose "top up needed" was lost on the way back still becomes one owed ride', async () => {
    const rider = await fundedRider(10_000);
    await rider.moveMoney(toBali(10_000));
    const scan = signed(rider, jogja[0]);
    assert.equal((await send(rider, scan, false)).trip, undefined);
    const [first, second] = await Promise.all([send(rider, scan), send(rider, scan)]);
    assert.deepEqual([first.trip.status, second.trip.id], ['owed', first.trip.id]);

    await (await server.admin()).refundTrip({ id: first.trip.id, reason: 'Written off' });
    const { owedIdr, totalIdr } = await rider.getPass();
    assert.deepEqual([owedIdr, totalIdr], [0, 10_000]);
  });
});

describe("a phone's word", () => {
  test('is refused if any part of the scan was changed, or it is sent from another phone or account', async () => {
    const rider = await fundedRider();
    const scan = signed(rider, jogja[0], clock.now(), { companions: 2 });
    const changes = [
      { scannedAt: toIso(clock.now() - 1) },
      { companions: 0 },
      { qr: jogja[1].qr },
      { signature: '0'.repeat(32) },
    ];
    for (const change of changes) {
      const { idempotencyKey, body } = signed(rider, jogja[0], clock.now(), { companions: 2 });
      await refused(send(rider, { idempotencyKey, body: { ...body, ...change } }), 'forged_scan');
    }
    await refused(send(rider, { ...scan, idempotencyKey: 'another' }), 'forged_scan');
    await refused(send(await fundedRider(), scan), 'forged_scan');
    await refused(rider.scan({ qr: jogja[0].qr, scannedAt: scan.body.scannedAt }), 'invalid_input');
    await refused(send(await server.rider({ identifier: rider.identifier }), scan), 'forged_scan');
    assert.deepEqual((await rider.listTrips()).items, []);
  });

  test('cannot bring back a ticket that ended before its last contact', async () => {
    const rider = await fundedRider();
    const { ticket } = await buy(rider, 'jogja_bus', 'day');
    const endedAt = Date.parse(ticket.validUntil);
    clock.set(endedAt + HOUR_MS);
    await rider.getBoardingSnapshot();
    const { trip } = await send(rider, signed(rider, jogja[0], endedAt - HOUR_MS));
    assert.deepEqual([trip.basis, trip.boardedAt], ['fare', toIso(clock.now())]);
  });

  test('with a false clock wins one ride at most', async () => {
    const rider = await fundedRider();
    await buy(rider, 'jogja_bus', 'day');
    const whileValid = clock.now() + HOUR_MS;
    clock.advance(3 * DAY_MS);
    const bases = [];
    for (const bus of jogja.slice(0, 3))
      bases.push((await send(rider, signed(rider, bus, whileValid))).trip.basis);
    assert.deepEqual(bases, ['day_ticket', 'fare', 'fare']);
  });

  test('stays between its last contact and the arrival, however its clock is moved', async () => {
    const rider = await fundedRider(1_000_000);
    const skewMs = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS });
    await fc.assert(
      fc.asyncProperty(skewMs, fc.integer({ min: 0, max: HOUR_MS }), async (skew, offlineMs) => {
        clock.advance(5 * MINUTE_MS);
        const contactAt = Date.parse((await rider.getBoardingSnapshot()).takenAt);
        clock.advance(offlineMs);
        const boardedAt = Date.parse(
          (await send(rider, signed(rider, jogja[0], clock.now() + skew))).trip.boardedAt,
        );
        assert.ok(boardedAt >= contactAt && boardedAt <= clock.now());
      }),
      { seed: 20270106, numRuns: 40 },
    );
  });
});

describe("a day's scans", () => {
  const buses = [...bali.slice(0, 3), ...jogja.slice(0, 2)];
  const ride = fc.record({
    bus: fc.constantFrom(...buses),
    companions: fc.constantFrom(0, 0, 1, 3),
    gapMin: fc.constantFrom(1, 4, 5, 30, 89, 91, 150),
    signal: fc.constantFrom('online', 'offline', 'reply lost'),
    settledAfter: fc.double({ min: 0, max: 1, noNaN: true }),
    repeats: fc.nat(2),
  });
  const ticketTypes = fc.subarray(['single', 'multi', 'day']);

  async function createTwin(types) {
    const rider = await server.rider({ balances: { jogja_bus: 500_000, bali_bus: 500_000 } });
    for (const type of types)
      await buy(rider, 'bali_bus', type, type === 'day' && { startsAt: toIso(clock.now() + 6 * HOUR_MS) });
    return rider;
  }

  const outcomeOf = ({ status }, ride) => [status, ride.basis, ride.fareIdr, ride.pointsEarned];

  test("cost and earn the same online or offline, with replies lost, and as the phone's own rule foretold", async () => {
    const property = fc.asyncProperty(
      ticketTypes,
      fc.array(ride, { minLength: 6, maxLength: 12 }),
      async (types, rides) => {
        startNewDay(server, 14);
        const [online, patchy] = [await createTwin(types), await createTwin(types)];
        for (const { bus, companions, gapMin, signal, settledAfter, repeats } of rides) {
          const at = clock.now();
          const expected = await online.scan({ qr: bus.qr, companions });

          const snapshot = await patchy.getBoardingSnapshot();
          const network = snapshot.networks.find(({ code }) => code === bus.networkCode);
          const foretold = decideBoarding(snapshot, network, {
            validatorId: bus.id,
            routeCode: bus.routeCode,
            at,
            companions,
          });
          assert.deepEqual(
            outcomeOf(foretold, foretold.ride ?? foretold.trip),
            outcomeOf(expected, expected.trip),
          );

          const scan = signed(patchy, bus, at, { companions });
          if (signal !== 'offline') await send(patchy, scan, false);
          clock.advance(Math.floor(settledAfter * gapMin * MINUTE_MS));
          const answers = await Promise.all(
            Array.from({ length: 1 + repeats }, () => send(patchy, scan, signal !== 'online')),
          );
          for (const answer of answers)
            assert.deepEqual(outcomeOf(answer, answer.trip), outcomeOf(expected, expected.trip));
          clock.set(at + gapMin * MINUTE_MS);
        }
        assert.deepEqual(await balancesOf(patchy), await balancesOf(online));
        assert.equal((await patchy.getMe()).points, (await online.getMe()).points);
      },
    );
    await fc.assert(property, {
      seed: Number(process.env.TEST_SEED ?? 20270106),
      numRuns: 15,
      endOnFailure: true,
    });
  });
});
