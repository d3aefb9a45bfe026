import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, SECOND_MS, weekdayOfDate } from '@bus-ticket-running/rules';
import sharp from 'sharp';
import {
  book,
  bookAndPay,
  dateIn,
  placesLeft,
  publishAttraction,
  riderWithPoints,
} from '../support/attractions.js';
import { inboxOf, readAllPages, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOCAL_PAYMENT_DELAY_MS: 'never' });
const namesOf = ({ items }) => items.map((item) => item.name);
const wrongField = (call, fields) => assert.rejects(call, { code: 'invalid_input', fields });

test('the samples are 25 places with sample prices, found by city, category and words', async () => {
  const rider = await server.rider();
  const all = await readAllPages(rider.listAttractions, { limit: 7 });
  assert.equal(new Set(all.map(({ id }) => id)).size, 25);
  assert.ok(all.every((place) => place.hasSamplePrices && place.offers.length > 0));

  const parks = { city: 'bali', category: 'adventure_park' };
  assert.deepEqual(namesOf(await rider.listAttractions(parks)), ['Bali Bird Park', 'Waterbom Bali']);
  assert.deepEqual(namesOf(await rider.listAttractionPins(parks)), ['Waterbom Bali', 'Bali Bird Park']);
  assert.deepEqual(namesOf(await rider.listAttractions({ search: ' LOT  tanah' })), ['Tanah Lot']);
  assert.deepEqual(namesOf(await rider.listAttractions({ search: '%' })), []);
});

test('riders get only what is published and on sale, and keep what they booked', async () => {
  const admin = await server.admin();
  const rider = await riderWithPoints(server, 500);
  const draft = await publishAttraction(server, { name: 'Unlisted Maze', published: false });
  const { id } = draft;
  await refused(rider.getAttraction({ id }), 'not_found');
  await refused(rider.getVisitDay({ id, visitDate: dateIn(server, 1) }), 'not_found');
  await refused(book(server, rider, draft), 'not_found');
  for (const list of [rider.listAttractions, rider.listAttractionPins]) {
    assert.deepEqual(namesOf(await list({ search: 'unlisted' })), []);
  }

  await admin.updateAttraction({ id, published: true });
  const { booking } = await book(server, rider, draft);
  await admin.updateOffer({ id: draft.offer.id, onSale: false });
  const { offers, fromIdr } = await rider.getAttraction({ id });
  assert.deepEqual([offers, fromIdr], [[], null]);
  await refused(book(server, rider, draft), 'not_on_sale');

  await admin.updateAttraction({ id, published: false });
  assert.equal((await rider.getBooking({ id: booking.id })).status, 'confirmed');
  await refused(admin.deleteAttraction({ id }), 'attraction_has_bookings');
  await wrongField(admin.updateAttraction({ id, city: 'bali' }), { city: 'fixed_by_bookings' });
});

test('an edit changes only what it names, and photos must be our own', async () => {
  const admin = await server.admin();
  const { offer, ...garden } = await publishAttraction(server, { closedWeekdays: [1], lastEntry: '16:00' });
  const { id } = garden;
  assert.deepEqual(await admin.updateAttraction({ id }), garden);
  assert.deepEqual(await admin.updateOffer({ id: offer.id, pricePoints: null }), {
    ...offer,
    pricePoints: null,
  });
  await wrongField(admin.updateOffer({ id: offer.id, priceIdr: null }), { priceIdr: 'offer_price_needed' });

  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { url } = await admin.uploadMedia({ file: new Blob([png]) });
  const { photos, coverUrl, lastEntry } = await admin.updateAttraction({ id, photos: [url, url] });
  assert.deepEqual([photos, coverUrl, lastEntry], [[url], url, '16:00']);
  await wrongField(admin.updateAttraction({ id, photos: ['https://example.test/a.jpg'] }), {
    photos: 'unknown_media',
  });

  await admin.deleteAttraction({ id });
  await refused(admin.getAnyAttraction({ id }), 'not_found');
});

test('a new quota reaches dates already booked, but never goes under their people', async () => {
  const admin = await server.admin();
  const garden = await publishAttraction(server);
  const rider = await server.rider();
  const { visitDate } = await bookAndPay(server, rider, garden, { qty: 4 });
  await wrongField(admin.updateOffer({ id: garden.offer.id, dailyQuota: 3 }), {
    dailyQuota: 'quota_below_taken',
  });
  await admin.updateOffer({ id: garden.offer.id, dailyQuota: 5 });
  assert.equal(await placesLeft(rider, garden, visitDate), 1);
});

test('nothing is sold for a closed weekday, or for today after the last entry', async () => {
  startNewDay(server, 16);
  server.clock.advance(-SECOND_MS);
  const [today, tomorrow] = [0, 1].map((days) => dateIn(server, days, { city: 'bali' }));
  const closedWeekdays = [weekdayOfDate(tomorrow)];
  const temple = await publishAttraction(server, { city: 'bali', lastEntry: '16:00', closedWeekdays });
  const rider = await riderWithPoints(server, 500);
  await refused(book(server, rider, temple, { visitDate: tomorrow }), 'closed_that_day');
  await book(server, rider, temple, { visitDate: today });
  server.clock.advance(SECOND_MS);
  await refused(book(server, rider, temple, { visitDate: today }), 'last_entry_passed');
});

test('closing a date refunds its bookings whatever the deadline, and leaves other dates', async () => {
  startNewDay(server);
  const admin = await server.admin();
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 200);
  const visitDate = dateIn(server, 0);
  await book(server, rider, garden, { visitDate });
  const paid = await bookAndPay(server, rider, garden, { visitDate });
  const unpaid = await book(server, rider, garden, { visitDate, paidWith: 'money' });
  const other = await book(server, rider, garden);

  await admin.closeAttraction({ id: garden.id, date: visitDate, reason: 'Ash fall' });
  await refused(book(server, rider, garden, { visitDate }), 'closed_that_day');
  await server.sweep();
  const current = await rider.listBookings({ phase: 'current' });
  assert.deepEqual(
    current.items.map(({ id }) => id),
    [other.booking.id],
  );
  assert.equal((await rider.getMe()).points, 100);
  assert.equal((await rider.getPayment({ id: paid.paymentId })).status, 'refunded');
  assert.equal((await rider.getPayment({ id: unpaid.payment.id })).status, 'failed');
  assert.equal((await inboxOf(rider)).filter((kind) => kind === 'booking_cancelled').length, 3);

  await admin.reopenAttraction({ id: garden.id, date: visitDate });
  assert.equal((await book(server, rider, garden, { visitDate })).booking.status, 'confirmed');
});

test('a booking is admitted once, and only on its date at the attraction', async () => {
  startNewDay(server);
  const temple = await publishAttraction(server, { city: 'bali' });
  const rider = await server.rider();
  const visitDate = dateIn(server, 1, temple);
  const [first, second] = [
    await bookAndPay(server, rider, temple, { visitDate, qty: 2 }),
    await bookAndPay(server, rider, temple, { visitDate }),
  ];
  const opening = Date.parse(`${visitDate}T00:00:00+08:00`);

  server.clock.set(opening - SECOND_MS);
  let staff = await server.operator('staff');
  const reasonFor = async ({ qrToken }) => (await staff.checkCode({ qr: qrToken })).reason;
  assert.equal(await reasonFor(first), 'visit_not_today');
  await refused(staff.admitBooking({ id: first.id }), 'visit_not_today');

  server.clock.set(opening);
  const { verdict, booking } = await staff.checkCode({ qr: first.qrToken });
  assert.deepEqual([verdict, booking.qty, booking.total, booking.userId], ['valid', 2, undefined, undefined]);
  const gates = await Promise.allSettled([1, 2, 3].map(() => staff.admitBooking({ id: first.id })));
  assert.deepEqual(gates.map(({ reason }) => reason?.code).sort(), [
    'booking_used',
    'booking_used',
    undefined,
  ]);
  assert.equal(await reasonFor(first), 'booking_used');
  await refused(rider.cancelBooking({ id: first.id }), 'booking_used');

  server.clock.set(opening + DAY_MS);
  staff = await server.operator('staff');
  assert.equal(await reasonFor(second), 'visit_over');
});

test('an altered, unpaid or cancelled booking does not get in', async () => {
  startNewDay(server);
  const [admin, staff] = [await server.admin(), await server.operator('staff')];
  const garden = await publishAttraction(server);
  const rider = await server.rider();
  const visitDate = dateIn(server, 0);
  const { id, qrToken, paymentId } = await bookAndPay(server, rider, garden, { visitDate });
  for (const qr of [`${qrToken}x`, `BTR:A:${id}`, 'BTR:A', 'BTR:A:nonsense:token']) {
    assert.deepEqual(await staff.checkCode({ qr }), {
      subject: 'booking',
      verdict: 'not_valid',
      reason: 'unknown_booking',
    });
  }
  await refused((await server.operator('organiser')).checkCode({ qr: qrToken }), 'forbidden');
  const { booking: unpaid } = await book(server, rider, garden, { visitDate, paidWith: 'money' });
  await refused(staff.admitBooking({ id: unpaid.id }), 'booking_unpaid');

  await refused(staff.cancelAnyBooking({ id, reason: 'Asked at the gate' }), 'forbidden');
  await admin.cancelAnyBooking({ id, reason: 'Asked at the gate' });
  await refused(admin.cancelAnyBooking({ id, reason: 'Asked again' }), 'booking_cancelled');
  assert.equal((await rider.getPayment({ id: paymentId })).refundedIdr, 20_000);
  assert.equal((await staff.checkCode({ qr: qrToken })).reason, 'booking_cancelled');
  const found = await admin.listAllBookings({
    attractionId: garden.id,
    status: 'cancelled',
    search: 'sample',
  });
  assert.deepEqual(
    found.items.map((booking) => [booking.id, booking.visitorName]),
    [[id, 'Sample Rider']],
  );
});

test("the report counts a sale and its refund each on its own day, by the attraction's clock", async () => {
  // Still 31 March in Jogja.
  server.clock.set('2063-04-01T00:30:00+08:00');
  const temple = await publishAttraction(server, { name: '=Temple', city: 'bali' });
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 500);
  const refunded = await bookAndPay(server, rider, garden, { qty: 2 });
  await bookAndPay(server, rider, temple, { qty: 3 });
  const { booking: returned } = await book(server, rider, temple);
  const { booking: used } = await book(server, rider, temple, { qty: 2, visitDate: '2063-04-01' });
  const late = await book(server, rider, temple, { paidWith: 'money' });
  server.clock.set('2063-04-01T09:00:00+08:00');
  const admin = await server.admin();
  await server.webhook(late.payment);
  for (const { id } of [refunded, returned]) await rider.cancelBooking({ id });
  await admin.admitBooking({ id: used.id });

  const march = await admin.getBookingReport({ from: '2063-03-01', to: '2063-03-31' });
  assert.deepEqual(
    march.rows.map((row) => [row.name, row.netIdr]),
    [['Sample Garden', 40_000]],
  );
  const april = { from: '2063-04-01', to: '2063-04-30' };
  assert.deepEqual((await admin.getBookingReport(april)).total, {
    peopleBooked: 6,
    peopleCancelled: 3,
    peopleAdmitted: 2,
    paidIdr: 60_000,
    refundedIdr: 40_000,
    netIdr: 20_000,
    spentPoints: 300,
    returnedPoints: 100,
    netPoints: 200,
  });
  const sheet = await admin.exportBookingReport(april);
  assert.match(sheet, /^'=Temple,WITA,6,1,2,60000,0,60000,300,100,200\r$/m);
  assert.match(sheet, /^Sample Garden,WIB,0,2,0,0,40000,-40000,0,0,0\r$/m);
});

test('the books notice places, money or points that disagree with a booking', async () => {
  const admin = await server.admin();
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 100);
  const bookings = [(await book(server, rider, garden)).booking, await bookAndPay(server, rider, garden)];
  const tamper = (step) =>
    server.db
      .updateTable('bookings')
      .set((set) => ({ qty: set('qty', '+', step), total: set('total', '+', step) }))
      .where(
        'id',
        'in',
        bookings.map(({ id }) => id),
      )
      .execute();
  await tamper(1);
  const { problems } = await admin.checkBooks();
  await tamper(-1);
  assert.equal(new Set(problems.map(({ check }) => check)).size, 3);
});
