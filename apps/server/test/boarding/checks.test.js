import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { writePendingProofQr, writeProofQr } from '@bus-ticket-running/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { balancesOf, buy, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const [[bus, nextBus], [baliBus]] = [
  await server.validators('jogja_bus'),
  await server.validators('bali_bus'),
];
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
    assert.deepEqual(await verdictOn(ticket.qrToken), ['expired', 'no_rides_left']);
    await refused(
      staff.takeRideFromTicket({ ticketId: ticket.id, validator: nextBus.qr }),
      'ticket_not_usable',
    );
    assert.equal((await balancesOf(rider)).jogja_bus, 46_500);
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

test('any other code is not valid', async () => {
  for (const qr of ['https://example.test', bus.qr])
    assert.deepEqual(await verdictOn(qr), ['not_valid', 'not_ours']);
  assert.deepEqual(await verdictOn('BTR:T:guess'), ['not_valid', 'forged']);
});
