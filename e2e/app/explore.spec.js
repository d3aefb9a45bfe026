import { SECOND_MS } from '@bus-ticket-running/rules';
import { book, publishAttraction, riderWithPoints } from '../../apps/server/test/support/attractions.js';
import { buy } from '../../apps/server/test/support/suite.js';
import {
  answerCheckout,
  button,
  choice,
  expectStored,
  openApp,
  openTab,
  question,
  shown,
} from '../support/app.js';
import { expect, expectAccessible, readQrOn, test } from '../support/fixtures.js';

const card = (page, name) => button(page, new RegExp(`^${name}`));
const entryQr = (page) => page.getByRole('img', { name: 'Entry QR' });
const bookingPath = ({ id, offer }) => `explore/${id}/book/${offer.id}`;

test('Home goes by the city, then by an allowed position that is never sent or stored', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, await server.rider());
  await expect(shown(page, 'Attractions in Jogja')).toBeVisible();
  await expect(card(page, 'Prambanan')).toBeVisible();

  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -8.51234, longitude: 115.26789 });
  await page.reload();
  await expect(shown(page, 'Attractions near you')).toBeVisible();
  await expect(card(page, 'Ubud Monkey Forest')).toContainText('1.1 km');
  await expect(card(page, 'Prambanan')).toHaveCount(0);
  await expectStored(page, 'Ubud Monkey Forest');
  const stored = await page.evaluate(() => Object.values(localStorage).join());
  expect(`${sent} ${stored}`).not.toMatch(/8\.512|115\.267/);
});

test('the list is searched and filtered, and the map leads to an attraction', async ({ page, server }) => {
  await openApp(page, await server.rider(), 'explore');
  await expect(card(page, 'Borobudur')).toBeVisible();
  await page.getByRole('searchbox').fill('water park');
  await expect(card(page, 'Borobudur')).toHaveCount(0);
  await expect(card(page, 'Jogja Bay')).toBeVisible();
  await choice(page, 'Bali').click();
  await expect(card(page, 'Jogja Bay')).toHaveCount(0);
  await expect(card(page, 'Waterbom Bali')).toBeVisible();
  await choice(page, 'Cultural').click();
  await expect(shown(page, 'No attraction matches')).toBeVisible();

  await button(page, 'Map').click();
  await choice(page, 'Anywhere').click();
  await button(page, 'Tanah Lot and 5 more places').click();
  await expect(button(page, 'Zoom out')).toBeVisible();
  await button(page, 'Uluwatu Temple').click();
  const chosen = button(page, /^Uluwatu Temple.*Rp30,000/);
  await expect(chosen).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
  await chosen.click();
  await expect(shown(page, 'Opening hours (WITA)')).toBeVisible();
  await expect(shown(page, /These prices and hours are samples/)).toBeVisible();
});

test('a points booking stands beside the bus tickets, opens offline, and turns used at the gate', async ({
  page,
  server,
}) => {
  server.clock.set('2059-03-03T09:00:00+07:00');
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 250);
  await server.topUp(rider, 'jogja_bus', 50_000);
  const { ticket } = await buy(rider, 'jogja_bus', 'day');
  await openApp(page, rider, `explore/${garden.id}`);
  await button(page, 'Book: Entry').click();
  await choice(page, 'Points').click();
  await button(page, 'One more person').dblclick();
  await expect(button(page, 'Continue · 300 points')).toBeDisabled();
  await button(page, 'One person fewer').click();
  await expect(shown(page, /^No refund if you cancel/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue · 200 points').click();
  await button(question(page), 'Pay with points').click();

  await expect(card(page, 'Sample Garden')).toContainText(/2 people.*Confirmed/);
  await expect(button(page, new RegExp(ticket.name))).toBeVisible();
  expect((await rider.getMe()).points).toBe(50);
  const [booking] = (await rider.listBookings()).items;
  await expectStored(page, booking.qrToken);

  await page.route('**/bookings**', (route) =>
    route.request().resourceType() === 'document' ? route.continue() : route.abort(),
  );
  await page.goto(`/app/bookings/${booking.id}`);
  await expect(shown(page, /^Offline/)).toBeVisible();
  expect(await readQrOn(entryQr(page))).toBe(booking.qrToken);
  await expectAccessible(page);
  await page.unrouteAll();

  await (await server.operator('staff')).admitBooking({ id: booking.id });
  await expect(shown(page, /^Admitted at \d\d:\d\d WIB/)).toBeVisible();
  await expect(entryQr(page)).toHaveCount(0);
  await expect(button(page, 'Cancel booking')).toHaveCount(0);
});

test('a money booking asks again at a new price, goes through checkout, and is refunded on cancelling', async ({
  page,
  server,
}) => {
  server.clock.set('2059-03-03T09:00:00+08:00');
  const temple = await publishAttraction(server, {
    name: 'Sample Temple',
    city: 'bali',
    closedWeekdays: [7],
  });
  const rider = await server.rider();
  await openApp(page, rider, bookingPath(temple));
  await page.getByLabel('Visit date').fill('2059-03-09');
  await expect(shown(page, /^It is closed on that date/)).toBeVisible();
  await page.getByLabel('Visit date').fill('2059-03-10');
  await expect(shown(page, 'Cancel for a full refund until 9 Mar 2059, 00:00 WITA.')).toBeVisible();

  await button(page, 'Continue · Rp20,000').click();
  await (await server.admin()).updateOffer({ id: temple.offer.id, priceIdr: 25_000 });
  await button(question(page), 'Go to checkout').click();
  await expect(shown(page, /^The price has changed/)).toBeVisible();
  await button(page, 'Continue · Rp25,000').click();
  await button(question(page), 'Go to checkout').click();
  await answerCheckout(page);
  await button(page, 'See My Tickets').click();

  await expect(page.getByRole('tab', { name: 'Upcoming' })).toHaveAttribute('aria-selected', 'true');
  await card(page, 'Sample Temple').click();
  await button(page, 'Cancel booking').click();
  await expect(question(page)).toContainText(/Refund.?Rp25,000/);
  await button(question(page), 'Cancel booking').click();
  await expect(shown(page, 'You cancelled this booking.')).toBeVisible();
  expect((await rider.listPayments()).items).toMatchObject([{ status: 'refunded', refundedIdr: 25_000 }]);

  await button(page, 'Back').click();
  await openTab(page, 'Past');
  await expect(card(page, 'Sample Temple')).toContainText('Cancelled');
});

for (const [city, zone, offset] of [
  ['jogja', 'WIB', '+07:00'],
  ['bali', 'WITA', '+08:00'],
]) {
  test(`a phone in Los Angeles is refunded a second before the ${zone} deadline, and not a second after`, async ({
    page,
    server,
  }) => {
    const deadline = Date.parse(`2059-03-09T00:00:00${offset}`);
    server.clock.freeze();
    server.clock.set(deadline - SECOND_MS);
    const place = await publishAttraction(server, { city });
    const rider = await riderWithPoints(server, 200);
    const choices = { visitDate: '2059-03-10' };
    const [early, late] = [
      await book(server, rider, place, choices),
      await book(server, rider, place, choices),
    ];

    await openApp(page, rider, `bookings/${early.booking.id}`);
    expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
      'America/Los_Angeles',
    );
    await expect(shown(page, `Cancel for a full refund until 9 Mar 2059, 00:00 ${zone}.`)).toBeVisible();
    await button(page, 'Cancel booking').click();
    await button(question(page), 'Cancel booking').click();
    await expect(shown(page, 'You cancelled this booking.')).toBeVisible();
    expect((await rider.getMe()).points).toBe(100);

    // The deadline passes while the question is open: nothing is cancelled for less than it promised.
    await page.goto(`/app/bookings/${late.booking.id}`);
    await button(page, 'Cancel booking').click();
    await expect(question(page)).toContainText(/Refund.?100 points/);
    server.clock.set(deadline + SECOND_MS);
    await button(question(page), 'Cancel booking').click();
    await expect(shown(page, `The refund deadline passed on 9 Mar 2059, 00:00 ${zone}.`)).toBeVisible();
    await button(page, 'Cancel booking').click();
    await expect(question(page)).toContainText(/Refund.?None/);
    await button(question(page), 'Cancel booking').click();
    await expect(shown(page, 'You cancelled this booking.')).toBeVisible();
    expect((await rider.getMe()).points).toBe(100);
  });
}
