import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { book, dateIn, publishAttraction, riderWithPoints } from '../support/attractions.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test('Bali and Jogja keep their zones, and a place elsewhere is given one', async () => {
  const admin = await server.admin();
  const { id, timeZone } = await publishAttraction(server, { city: 'other' });
  const zoneAfter = async (changes) => (await admin.updateAttraction({ id, ...changes })).timeZone;
  assert.equal(timeZone, 'WIB');
  assert.equal(await zoneAfter({ timeZone: 'WIT' }), 'WIT');
  assert.equal(await zoneAfter({ name: 'Sample Reef' }), 'WIT');
  assert.equal(await zoneAfter({ city: 'bali', timeZone: 'WIT' }), 'WITA');
});

test("a visit in Papua is booked, reported and over by Papua's clock", async () => {
  server.clock.set('2026-03-01T00:30:00+09:00');
  const admin = await server.admin();
  const reef = await publishAttraction(server, { city: 'other', timeZone: 'WIT' });
  const rider = await riderWithPoints(server, 500);
  await refused(book(server, rider, reef, { visitDate: '2026-02-28' }), 'date_in_past');
  const { booking } = await book(server, rider, reef, { visitDate: '2026-03-01' });
  assert.equal(Date.parse(booking.refundUntil), Date.parse('2026-02-28T00:00:00+09:00'));
  assert.match(await admin.exportBookingReport({ from: '2026-03-01', to: '2026-03-01' }), /Garden,WIT,1,/);
  await assert.rejects(admin.updateAttraction({ id: reef.id, timeZone: 'WIB' }), {
    fields: { timeZone: 'fixed_by_bookings' },
  });

  const current = async () => (await rider.listBookings({ phase: 'current' })).items.length;
  server.clock.set('2026-03-01T23:59:59+09:00');
  assert.equal(await current(), 1);
  server.clock.set('2026-03-02T00:00:00+09:00');
  assert.equal(await current(), 0);
  assert.equal((await rider.getBooking(booking)).whyNotAdmit, 'visit_over');
});

test('an answer that was stored without a time zone is given again', async () => {
  const admin = await server.admin();
  const { offer, ...garden } = await publishAttraction(server);
  const rider = await riderWithPoints(server, 500);
  const order = { offerId: offer.id, visitDate: dateIn(server, 3), qty: 1, paidWith: 'points' };
  const once = { idempotencyKey: 'stored' };
  const send = async () => [
    (await rider.createBooking(order, once)).booking.id,
    (await admin.createAttraction(garden, once)).id,
  ];
  const first = await send();
  await sql`
    update idempotency_keys set answer = replace(answer, '"timeZone"', '"unknown"') where key = 'stored'`.execute(
    server.db,
  );
  assert.deepEqual(await send(), first);
});
