import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { writePendingProofQr, writeProofQr } from '@bus-ticket-running/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { balancesOf, buy, inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const [[bus, nextBus], baliBuses] = [
  await server.validators('jogja_bus'),
  await server.validators('bali_bus'),
];
const [baliBus] = baliBuses;
const otherBaliRoute = baliBuses.find(({ routeCode }) => routeCode !== baliBus.routeCode);
const staff = await server.operator('staff');

const fundedRider = () => server.rider({ balances: { jogja_bus: 50_000 } });
const proofOf = (rider, trip) => writeProofQr(rider.session, trip.id, clock.now());
async function verdictOn(qr) {
  const { verdict, reason, riders } = await staff.checkCode({ qr });
  return [verdict, reason ?? riders];
}

describe('a proof', () => {
  test('says how many boarded; its picture fails two minutes later, and the ride after two hours', async () => {
    const rider = await fundedRider();
    const { trip } = await rider.scan({ qr: bus.qr, companions: 3 });
    const picture = proofOf(rider, trip);
    assert.deepEqual(await verdictOn(picture), ['boarded', 4]);
    clock.advance(2 * MINUTE_MS);
    assert.deepEqual(await verdictOn(picture), ['expired', 'old_picture']);
    assert.deepEqual(await verdictOn(proofOf(rider, trip)), ['boarded', 4]);
    clock.advance(2 * HOUR_MS - 2 * MINUTE_MS);
    assert.deepEqual(await verdictOn(proofOf(rider, trip)), ['expired', 'ride_over']);
  });

  test('is not valid from another rider or phone, with a changed time, or after a refund', async () => {
    const rider = await fundedRider();
    const { trip } = await rider.scan(bus);
    const others = [await fundedRider(), await server.rider({ identifier: rider.identifier })];
    const retimed = proofOf(rider, trip).replace(/:(\d+):/, (_, step) => `:${Number(step) + 1}:`);
    for (const qr of [
      ...others.map((other) => proofOf(other, trip)),
      retimed,
      proofOf(rider, { id: 'nonsense' }),
      'BTR:P',
      `BTR:Q:${rider.session.deviceId}`,
    ]) {
      assert.deepEqual(await verdictOn(qr), ['not_valid', 'forged'], qr);
    }
    await (await server.admin()).refundTrip({ id: trip.id, reason: 'Test' });
    assert.deepEqual(await verdictOn(proofOf(rider, trip)), ['not_valid', 'refunded']);
  });

  test('of a pending ride settles it, and the phone is later given that same answer', async () => {
    const rider = await fundedRider();
    const scan = rider.signScan({ qr: bus.qr, companions: 1 }, clock.now());
    clock.advance(10 * MINUTE_MS);
    for (let turn = 0; turn < 2; turn += 1) {
      assert.deepEqual(await verdictOn(writePendingProofQr(rider.session, scan, clock.now())), [
        'boarded',
        2,
      ]);
    }
    const { status, balanceIdr } = await rider.scan({ ...scan.body, queued: true }, scan);
    assert.deepEqual([status, balanceIdr, (await balancesOf(rider)).jogja_bus], ['ok', 43_000, 43_000]);
  });

  test('of a pending ride that cannot be paid, or was made up, is not a boarding', async () => {
    const rider = await server.rider();
    const pending = (qr) =>
      writePendingProofQr(rider.session, rider.signScan({ qr }, clock.now()), clock.now());
    assert.deepEqual(await verdictOn(pending(bus.qr)), ['not_boarded', 'fare_owed']);
    assert.deepEqual(await verdictOn(pending('BTR:V:jogja_bus:1A:made-up')), ['not_boarded', 'not_settled']);
  });

  test("is not an organiser's to check", async () => {
    const rider = await fundedRider();
    const qr = proofOf(rider, (await rider.scan(bus)).trip);
    await refused((await server.operator('organiser')).checkCode({ qr }), 'forbidden');
  });
});

describe("a ticket's QR", () => {
  test('is not a boarding, but staff can take one ride from it', async () => {
    const rider = await fundedRider();
    const { ticket } = await buy(rider, 'jogja_bus', 'single');
    assert.deepEqual(await verdictOn(ticket.qrToken), ['not_boarded', 'ticket_only']);
    await refused(
      staff.takeRideFromTicket({ ticketId: ticket.id, validator: baliBus.qr }),
      'ticket_not_usable',
    );

    const { verdict, trip } = await staff.takeRideFromTicket({
      ticketId: ticket.id,
      validator: bus.shortCode,
    });
    assert.deepEqual([verdict, trip.ticketId, (await rider.getMe()).points], ['boarded', ticket.id, 10]);
    assert.deepEqual(await verdictOn(proofOf(rider, trip)), ['boarded', 1]);
    assert.deepEqual(await verdictOn(ticket.qrToken), ['under_way', 'ticket_in_use']);
    clock.advance(2 * HOUR_MS);
    assert.deepEqual(await verdictOn(ticket.qrToken), ['expired', 'no_rides_left']);
    await refused(
      staff.takeRideFromTicket({ ticketId: ticket.id, validator: nextBus.qr }),
      'ticket_not_usable',
    );
    assert.equal((await balancesOf(rider)).jogja_bus, 46_500);
  });

  async function holderOf(type) {
    const rider = await server.rider({ balances: { bali_bus: 100_000 } });
    const { ticket } = await buy(rider, 'bali_bus', type);
    return {
      rider,
      check: () => staff.checkCode({ qr: ticket.qrToken }),
      take: (on, more) => staff.takeRideFromTicket({ ticketId: ticket.id, validator: on.qr, ...more }),
      timesTold: async () => (await inboxOf(rider)).filter((kind) => kind === 'ride_taken').length,
    };
  }

  test('shows the ride under way; a second is taken only on purpose, and its holder is told', async () => {
    const { rider, check, take, timesTold } = await holderOf('multi');
    const { trip } = await rider.scan(baliBus);
    clock.advance(10 * MINUTE_MS);
    const seen = await check();
    assert.deepEqual([seen.verdict, seen.trip?.id, seen.canTakeRide], ['under_way', trip.id, true]);
    await refused(take(baliBus), 'ride_under_way');

    const taken = await take(baliBus, { seenTripId: trip.id });
    assert.deepEqual([taken.verdict, taken.ticket.ridesLeft, await timesTold()], ['boarded', 8, 1]);
    clock.advance(6 * MINUTE_MS);
    await refused(take(baliBus, { seenTripId: trip.id }), 'ride_under_way');
  });

  for (const [type, greens] of [
    ['multi', 3],
    ['single', 1],
    ['day', 1],
  ]) {
    test(`of a ${type} ticket, shown again and again on one bus, is green once for each ride taken`, async () => {
      const { rider, check, take, timesTold } = await holderOf(type);
      const verdicts = [];
      for (const gapMin of [0, 1, 6, 6]) {
        clock.advance(gapMin * MINUTE_MS);
        const seenTripId = (await check()).trip?.id;
        verdicts.push((await take(baliBus, { seenTripId }).catch((refusal) => refusal)).verdict);
      }
      assert.equal(verdicts.filter((verdict) => verdict === 'boarded').length, greens);
      assert.deepEqual(
        [(await check()).ticket.ridesTaken, await timesTold(), (await rider.getMe()).points],
        [greens, greens, 10 * greens],
      );
    });
  }

  test('gives its free transfer on another route, once', async () => {
    const { rider, take, timesTold } = await holderOf('multi');
    await rider.scan(baliBus);
    clock.advance(10 * MINUTE_MS);
    const { trip, ticket } = await take(otherBaliRoute);
    assert.deepEqual([trip.basis, ticket?.ridesLeft, await timesTold()], ['transfer', 9, 1]);
    clock.advance(6 * MINUTE_MS);
    for (const again of [otherBaliRoute, baliBus]) await refused(take(again), 'ride_under_way');
  });

  test("that is used up shows the transfer that it paid for, but not its holder's later rides", async () => {
    const { rider, check } = await holderOf('single');
    await rider.scan(baliBus);
    clock.advance(80 * MINUTE_MS);
    const { trip } = await rider.scan(otherBaliRoute);
    clock.advance(20 * MINUTE_MS);
    await rider.scan(baliBus);
    assert.equal((await check()).trip?.id, trip.id);
  });

  test('that has not started, or was refunded, gives no ride and never reaches the balance', async () => {
    const rider = await fundedRider();
    const { ticket } = await buy(rider, 'jogja_bus', 'day', { startsAt: toIso(clock.now() + DAY_MS) });
    assert.deepEqual(await verdictOn(ticket.qrToken), ['not_valid', 'not_started']);
    await refused(staff.takeRideFromTicket({ ticketId: ticket.id, validator: bus.qr }), 'ticket_not_usable');
    await rider.refundTicket(ticket);
    assert.deepEqual(await verdictOn(ticket.qrToken), ['not_valid', 'refunded']);
    assert.equal((await balancesOf(rider)).jogja_bus, 50_000);
  });
});

describe("a bus's sign", () => {
  test('is known by its QR or its short code, from our own records', async () => {
    for (const qr of [bus.qr, `${bus.qr}-altered`, bus.shortCode.toLowerCase()]) {
      const { verdict, reason, sign } = await staff.checkCode({ qr });
      assert.deepEqual([verdict, reason, sign?.label], ['not_valid', 'sign_only', bus.label]);
    }
  });

  test('that was revoked, or made up, says so', async () => {
    const admin = await server.admin();
    const sign = await admin.createValidator({ networkCode: 'jogja_bus', routeCode: '15', label: 'Old' });
    await admin.revokeValidator(sign);
    assert.deepEqual(await verdictOn(sign.qr), ['not_valid', 'sign_revoked']);
    assert.deepEqual(await verdictOn('BTR:V:jogja_bus:1A:made-up'), ['not_valid', 'unknown_sign']);
  });
});

describe('typed input', () => {
  const withCapsLock = (text) =>
    [...text].map((key) => (/[a-z]/.test(key) ? key.toUpperCase() : key.toLowerCase())).join('');

  test('from a scanner with Caps Lock on is read; where its case is lost, that is named', async () => {
    const rider = await fundedRider();
    const { ticket } = await buy(rider, 'jogja_bus', 'multi');
    const proof = proofOf(rider, (await rider.scan(bus)).trip);
    const queued = rider.signScan({ qr: nextBus.qr }, clock.now());
    for (const qr of [
      ticket.qrToken,
      proof,
      writePendingProofQr(rider.session, queued, clock.now()),
      bus.qr,
    ]) {
      assert.deepEqual(await verdictOn(withCapsLock(qr)), await verdictOn(qr));
      for (const oneCase of [qr.toUpperCase(), qr.toLowerCase()])
        assert.deepEqual(await verdictOn(oneCase), ['not_checked', 'caps_lock'], oneCase);
    }
  });

  test('that is a BIB number is named as one', async () => {
    for (const typed of ['10K-0001', '10k 1', ' 0042 ', 'HM-0007', '5K0012'])
      assert.deepEqual(await verdictOn(typed), ['not_checked', 'bib_number'], typed);
  });
});

test('any other code is not valid', async () => {
  for (const qr of ['https://example.test', 'HELLO', '8991002101234'])
    assert.deepEqual(await verdictOn(qr), ['not_valid', 'not_ours']);
  assert.deepEqual(await verdictOn('BTR:T:guess'), ['not_valid', 'forged']);
});
