import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  book,
  bookAndPay,
  dateIn,
  placesLeft,
  publishAttraction,
  riderWithPoints,
} from '../support/attractions.js';
import { startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOCAL_PAYMENT_DELAY_MS: 'never' });
startNewDay(server);

test('deleting an account frees its places, refunds by the 24-hour rule, and refunds money still on its way', async () => {
  const [admin, onlooker] = [await server.admin(), await server.rider()];
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 100);
  const inTime = await bookAndPay(server, rider, garden, { qty: 2 });
  const tooLate = await bookAndPay(server, rider, garden, { visitDate: dateIn(server, 1) });
  const unpaid = await book(server, rider, garden, { paidWith: 'money' });
  await book(server, rider, garden);

  await rider.deleteMe();
  await server.webhook(unpaid.payment);
  for (const { visitDate } of [inTime, tooLate])
    assert.equal(await placesLeft(onlooker, garden, visitDate), 10);
  const payments = await Promise.all(
    [inTime, tooLate, unpaid.booking].map(({ paymentId }) => admin.getAnyPayment({ id: paymentId })),
  );
  assert.deepEqual(
    payments.map((payment) => payment.refundedIdr),
    [40_000, 0, 20_000],
  );
  const { reason, booking } = await admin.checkCode({ qr: tooLate.qrToken });
  assert.deepEqual([reason, booking.visitorName], ['booking_cancelled', null]);
});

test("a download holds the rider's own bookings, without their QRs", async () => {
  const garden = await publishAttraction(server);
  const rider = await server.rider();
  const { id, qrToken } = await bookAndPay(server, rider, garden);
  const others = await bookAndPay(server, await server.rider(), garden);
  const file = JSON.stringify(await rider.exportMe());
  assert.deepEqual(
    [id, garden.hours, others.id, qrToken.split(':').at(-1)].map((text) => file.includes(text)),
    [true, true, false, false],
  );
});

test('payments, cancellations, admissions and a closure that race leave one outcome each', async () => {
  const admin = await server.admin();
  const garden = await publishAttraction(server, { offer: { dailyQuota: 100 } });
  const visitDate = dateIn(server, 0);
  async function visit(_, index) {
    const rider = await riderWithPoints(server, 100);
    const paidWith = index % 2 ? 'money' : 'points';
    return { rider, ...(await book(server, rider, garden, { visitDate, paidWith })) };
  }
  const visits = await Promise.all(Array.from({ length: 24 }, visit));

  const outcomes = await Promise.allSettled([
    ...visits.flatMap(({ rider, booking: { id }, payment }, index) => [
      payment && server.webhook(payment),
      index % 3 === 0 && rider.cancelBooking({ id }),
      index % 4 < 2 && admin.admitBooking({ id }),
    ]),
    admin.closeAttraction({ id: garden.id, date: visitDate, reason: 'Storm' }).then(server.sweep),
  ]);
  assert.deepEqual(
    outcomes.filter(({ reason }) => reason && reason.status !== 409),
    [],
  );
  await server.sweep();

  const { items } = await admin.listAllBookings({ attractionId: garden.id });
  const used = items.filter(({ status }) => status === 'used');
  assert.equal(items.filter(({ status }) => status === 'cancelled').length, 24 - used.length);
  assert.equal(await placesLeft(visits[0].rider, garden, visitDate), 100 - used.length);
  assert.deepEqual((await admin.checkBooks()).problems, []);
});
