import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import {
  book,
  bookAndPay,
  dateIn,
  placesLeft,
  publishAttraction,
  riderWithPoints,
} from '../support/attractions.js';
import { inboxOf, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOCAL_PAYMENT_DELAY_MS: 'never' });

async function progressOf(rider) {
  const { points, xp } = await rider.getMe();
  return { points, xp };
}
const paymentOf = (rider, { paymentId }) => rider.getPayment({ id: paymentId });
const codesOf = (outcomes) => outcomes.map(({ reason }) => reason?.code ?? 'ok').sort();

test('points confirm a booking at once, for people and not for bookings, and leave XP alone', async () => {
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 1000);
  const { booking, payment } = await book(server, rider, garden, { qty: 3, expectedTotal: 300 });
  assert.deepEqual([booking.status, booking.total, payment], ['confirmed', 300, undefined]);
  assert.match(booking.qrToken, /^BTR:A:/);
  assert.deepEqual(await progressOf(rider), { points: 700, xp: 1000 });
  assert.equal(await placesLeft(rider, garden, booking.visitDate), 7);
  assert.equal(await placesLeft(rider, garden, dateIn(server, 4)), 10);
  assert.ok((await inboxOf(rider)).includes('booking_confirmed'));
});

test('a refused booking changes nothing', async () => {
  const garden = await publishAttraction(server, { offer: { priceIdr: null, dailyQuota: 2 } });
  const rider = await riderWithPoints(server, 150);
  const tries = {
    insufficient_points: { qty: 2 },
    sold_out: { qty: 3 },
    price_changed: { expectedTotal: 90 },
    invalid_input: { paidWith: 'money' },
    date_in_past: { visitDate: dateIn(server, -1) },
    visit_too_far: { visitDate: dateIn(server, 91) },
    not_found: { offerId: randomUUID() },
  };
  for (const [code, choices] of Object.entries(tries))
    await refused(book(server, rider, garden, choices), code);
  for (const choices of [{ qty: 0 }, { qty: 11 }, { qty: 1.5 }, { visitDate: '2027-02-30' }]) {
    await refused(book(server, rider, garden, choices), 'invalid_input');
  }
  assert.equal((await rider.getMe()).points, 150);
  assert.equal(await placesLeft(rider, garden, dateIn(server, 3)), 2);
  assert.deepEqual((await rider.listBookings()).items, []);
});

test('money holds the places, and only the webhook confirms, at the price that was shown', async () => {
  const garden = await publishAttraction(server);
  const rider = await server.rider();
  const { booking, payment, checkoutUrl } = await book(server, rider, garden, { paidWith: 'money', qty: 2 });
  assert.deepEqual([booking.status, booking.qrToken, payment.amountIdr], ['pending', null, 40_000]);
  assert.ok(checkoutUrl.includes(payment.providerRef));
  assert.equal(await placesLeft(rider, garden, booking.visitDate), 8);

  await (await server.admin()).updateOffer({ id: garden.offer.id, priceIdr: 25_000, name: 'Dearer entry' });
  await Promise.all([server.webhook(payment), server.webhook(payment)]);
  const { status, total, offerName } = await rider.getBooking({ id: booking.id });
  assert.deepEqual([status, total, offerName], ['confirmed', 40_000, 'Entry']);
  await refused(book(server, rider, garden, { paidWith: 'money', expectedTotal: 20_000 }), 'price_changed');
});

test('a lapsed hold goes to the next buyer, and its late money is refunded', async () => {
  const garden = await publishAttraction(server, { offer: { dailyQuota: 1 } });
  const [slow, next] = [await server.rider(), await server.rider()];
  const choices = { paidWith: 'money', visitDate: dateIn(server, 3) };
  const { booking, payment } = await book(server, slow, garden, choices);
  await refused(book(server, next, garden, choices), 'sold_out');

  server.clock.advance(30 * MINUTE_MS);
  assert.equal((await slow.getBooking({ id: booking.id })).status, 'cancelled');
  await server.sweep();
  assert.equal((await bookAndPay(server, next, garden, choices)).status, 'confirmed');
  await server.webhook(payment);
  const late = await slow.getBooking({ id: booking.id });
  assert.deepEqual([late.status, late.cancelReason, late.qrToken], ['cancelled', 'unpaid', null]);
  assert.equal((await paymentOf(slow, late)).status, 'refunded');
});

test('money that arrives after the visit date has ended is refunded', async () => {
  startNewDay(server, 23.9);
  const temple = await publishAttraction(server, { city: 'bali' });
  const rider = await server.rider();
  const { booking, payment } = await book(server, rider, temple, {
    paidWith: 'money',
    visitDate: dateIn(server, 0, temple),
  });
  server.clock.advance(7 * MINUTE_MS);
  await server.webhook(payment);
  assert.equal((await paymentOf(rider, booking)).status, 'refunded');
});

test('a declined or cancelled checkout frees its places, and unpaid holds are limited', async () => {
  const garden = await publishAttraction(server, { offer: { dailyQuota: 20 } });
  const rider = await server.rider();
  const holds = [];
  while (holds.length < 10) holds.push(await book(server, rider, garden, { paidWith: 'money' }));
  await refused(book(server, rider, garden, { paidWith: 'money' }), 'too_many_pending_payments');

  await server.webhook(holds[0].payment, 'failed');
  const cancelled = await rider.cancelBooking({ id: holds[1].booking.id });
  assert.deepEqual([cancelled.isRefunded, (await paymentOf(rider, cancelled)).status], [false, 'failed']);
  assert.equal(await placesLeft(rider, garden, cancelled.visitDate), 12);
  assert.equal((await rider.listBookings({ phase: 'current' })).items.length, 8);
  assert.deepEqual((await rider.listBookings({ phase: 'past' })).items, []);
});

for (const [city, offset, year] of [
  ['jogja', '+07:00', 2061],
  ['bali', '+08:00', 2062],
]) {
  test(`in ${city}, cancelling is refunded until 24 hours before the date begins, to the second`, async () => {
    const deadline = Date.parse(`${year}-03-09T00:00:00${offset}`);
    server.clock.set(deadline - SECOND_MS);
    const place = await publishAttraction(server, { city });
    const rider = await riderWithPoints(server, 300);
    const visitDate = `${year}-03-10`;
    assert.equal(Date.parse((await rider.getVisitDay({ id: place.id, visitDate })).refundUntil), deadline);

    const moments = [];
    for (const [step, isRefunded] of [
      [-1, true],
      [0, true],
      [1, false],
    ]) {
      const { booking } = await book(server, rider, place, { visitDate });
      moments.push({
        step,
        isRefunded,
        booking,
        paid: await bookAndPay(server, rider, place, { visitDate }),
      });
    }
    for (const { step, isRefunded, booking, paid } of moments) {
      server.clock.set(deadline + step * SECOND_MS);
      const before = (await rider.getMe()).points;
      await refused(rider.cancelBooking({ id: booking.id, expectsRefund: !isRefunded }), 'refund_changed');
      for (const { id } of [booking, paid]) {
        assert.equal((await rider.cancelBooking({ id, expectsRefund: isRefunded })).isRefunded, isRefunded);
      }
      assert.equal((await rider.getMe()).points - before, isRefunded ? 100 : 0);
      assert.equal((await paymentOf(rider, paid)).refundedIdr, isRefunded ? 20_000 : 0);
    }
    assert.equal(await placesLeft(rider, place, visitDate), 10);
  });
}

test("cancelling frees all of a booking's people, on its date alone", async () => {
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 700);
  const dates = [dateIn(server, 3, garden), dateIn(server, 4, garden)];
  const { booking } = await book(server, rider, garden, { qty: 4, visitDate: dates[0] });
  await book(server, rider, garden, { qty: 3, visitDate: dates[1] });
  await rider.cancelBooking({ id: booking.id });
  assert.deepEqual(await Promise.all(dates.map((date) => placesLeft(rider, garden, date))), [10, 7]);
  assert.deepEqual(await progressOf(rider), { points: 400, xp: 700 });
});

test('booking and cancelling in a loop earns nothing, and a refund comes once', async () => {
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 100);
  for (let round = 0; round < 10; round += 1) {
    const { id } = (await book(server, rider, garden)).booking;
    const both = await Promise.allSettled([rider.cancelBooking({ id }), rider.cancelBooking({ id })]);
    assert.deepEqual(codesOf(both), ['booking_cancelled', 'ok']);
  }
  await server.sweep();
  assert.deepEqual(await progressOf(rider), { points: 100, xp: 100 });
});

test('a repeated request books once', async () => {
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 500);
  const input = { offerId: garden.offer.id, visitDate: dateIn(server, 3), qty: 1, paidWith: 'points' };
  const options = { idempotencyKey: randomUUID() };
  const [first, second] = await Promise.all([1, 2].map(() => rider.createBooking(input, options)));
  assert.deepEqual(second, first);
  assert.equal((await rider.getMe()).points, 400);
});

test('50 requests at once for the last place give one booking', async () => {
  const garden = await publishAttraction(server, { offer: { dailyQuota: 1 } });
  const riders = await Promise.all(Array.from({ length: 50 }, () => riderWithPoints(server, 100)));
  const outcomes = await Promise.allSettled(
    riders.map((rider, index) => book(server, rider, garden, { paidWith: index % 2 ? 'money' : 'points' })),
  );
  assert.deepEqual(codesOf(outcomes), ['ok', ...Array(49).fill('sold_out')]);
});

test('the same points spent at two attractions at once buy one booking', async () => {
  const places = [await publishAttraction(server), await publishAttraction(server)];
  const rider = await riderWithPoints(server, 100);
  const outcomes = await Promise.allSettled(places.map((place) => book(server, rider, place)));
  assert.deepEqual(codesOf(outcomes), ['insufficient_points', 'ok']);
  assert.equal((await rider.getMe()).points, 0);
});

test("another rider's booking cannot be read or cancelled", async () => {
  const { id } = await bookAndPay(server, await server.rider(), await publishAttraction(server));
  const stranger = await server.rider();
  await refused(stranger.getBooking({ id }), 'not_found');
  await refused(stranger.cancelBooking({ id }), 'not_found');
  await refused(stranger.admitBooking({ id }), 'forbidden');
  assert.deepEqual((await stranger.listBookings()).items, []);
});

test('current bookings come soonest first, a page at a time, and pass at midnight there', async () => {
  startNewDay(server);
  const temple = await publishAttraction(server, { city: 'bali' });
  const rider = await riderWithPoints(server, 300);
  const dates = [0, 1, 2].map((days) => dateIn(server, days, temple));
  for (const visitDate of dates.toReversed()) await book(server, rider, temple, { visitDate });
  const datesOf = ({ items }) => items.map((booking) => booking.visitDate);
  const first = await rider.listBookings({ phase: 'current', limit: 2 });
  const rest = await rider.listBookings({ phase: 'current', cursor: first.nextCursor });
  assert.deepEqual([...datesOf(first), ...datesOf(rest)], dates);

  server.clock.set(`${dates[1]}T00:00:00+08:00`);
  const past = await rider.listBookings({ phase: 'past' });
  assert.deepEqual([datesOf(past), past.items[0].whyNotCancel], [[dates[0]], 'visit_over']);
});
