import { DAY_MS, HOUR_MS, localDate, WITA } from '@bus-ticket-running/rules';
import { button, choice, expectStored, openApp, question, shown } from '../support/app.js';
import { expect, expectAccessible, readQrOn, test } from '../support/fixtures.js';
import { cutOffServer } from '../support/offline.js';

const FUNDS = { jogja_bus: 50_000, bali_bus: 50_000 };

const findProduct = async (rider, name) =>
  (await rider.listFareProducts()).items.find((item) => item.name === name);

async function buyFromBalance(rider, name) {
  const { id, priceIdr } = await findProduct(rider, name);
  return (await rider.buyTicket({ fareProductId: id, expectedPriceIdr: priceIdr, paidWith: 'balance' }))
    .ticket;
}

test("a ticket's QR reads from a screenshot, and a ride uses the ticket up", async ({ page, server }) => {
  const rider = await server.rider({ balances: FUNDS });
  const ticket = await buyFromBalance(rider, 'Jogja Single');
  await openApp(page, rider, 'tickets');
  await button(page, /Jogja Single/).click();
  await expect(button(page, 'Refund ticket')).toBeVisible();
  await expect.poll(() => readQrOn(page)).toBe(ticket.qrToken);
  await expectAccessible(page);

  const [validator] = await server.validators('jogja_bus');
  await rider.scan({ qr: validator.qr });
  await expect(shown(page, 'Used')).toBeVisible();
  await expect(button(page, 'Refund ticket')).toBeHidden();
  await button(page, 'Back').click();
  await expect(shown(page, 'No active tickets')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(button(page, /Jogja Single.*1 ride taken.*Used/)).toBeVisible();
});

test("a later start is in the network's zone, and at most 30 days ahead", async ({ page, server }) => {
  const rider = await server.rider({ balances: FUNDS });
  const dateIn = (days) => localDate(server.clock.now() + days * DAY_MS, WITA);
  await openApp(page, rider, 'buy-ticket');
  await choice(page, 'Bali').click();
  await button(page, /Bali 24 Hours.*Pays off from 3 rides/).click();
  await choice(page, 'Later').click();
  const start = page.getByLabel('Start date and time (WITA)');

  await start.fill(`${dateIn(31)}T08:00`);
  await expect(page.getByRole('alert')).toHaveText('A ticket can start at most 30 days ahead.');
  await expect(button(page, /^Pay/)).toBeDisabled();
  await start.fill(`${dateIn(3)}T08:00`);
  await expectAccessible(page);
  await button(page, 'Pay Rp12,000 from balance').click();

  await expect(shown(page, 'Upcoming')).toBeVisible();
  await expect(shown(page, /^From .* 08:00 WITA$/)).toBeVisible();
  expect((await rider.getPass()).tickets).toMatchObject([{ validFrom: `${dateIn(3)}T00:00:00.000Z` }]);
});

test('a price that changed meanwhile is asked again, not charged', async ({ page, server }) => {
  const rider = await server.rider({ balances: FUNDS });
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await openApp(page, rider, 'buy-ticket');
  await button(page, /Jogja 24 Hours/).click();
  await expect(button(page, 'Pay Rp12,000 from balance')).toBeVisible();
  const { id } = await findProduct(rider, 'Jogja 24 Hours');
  await (await server.admin()).schedulePrice({ id, priceIdr: 13_000 });

  await button(page, 'Pay Rp12,000 from balance').click();
  await expect(page.getByRole('alert')).toContainText('The price has changed.');
  expect((await rider.getPass()).totalIdr).toBe(100_000);
  await button(page, 'Accept Rp13,000').click();
  await button(page, 'Pay Rp13,000 from balance').click();
  await expect(shown(page, /^Ticket bought/)).toBeVisible();
  expect((await rider.getPass()).totalIdr).toBe(87_000);
});

test('dragging the sheet down closes it and buys nothing', async ({ server, openDevice }) => {
  const { page } = await openDevice({ isMobile: false, hasTouch: false });
  const rider = await server.rider({ balances: FUNDS });
  await openApp(page, rider, 'buy-ticket');
  await button(page, /Jogja Single/).click();
  await page.getByRole('dialog').getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(100, 830, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await rider.getPass()).tickets).toEqual([]);
});

test('a ticket that ended at 18:00 is still expired when, at 19:00, the phone is set to 17:00', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: FUNDS });
  const ticket = await buyFromBalance(rider, 'Jogja 24 Hours');
  const [fiveOClock, sevenOClock] = [-HOUR_MS, HOUR_MS].map((ms) => Date.parse(ticket.validUntil) + ms);
  server.clock.set(fiveOClock);
  await page.clock.install({ time: fiveOClock });
  await openApp(page, rider, `tickets/${ticket.id}`);
  await expect(shown(page, 'Active')).toBeVisible();
  await expectStored(page, ticket.qrToken);

  await cutOffServer(page);
  await page.reload();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await page.clock.setSystemTime(sevenOClock);
  await expect(shown(page, 'Expired')).toBeVisible();

  await page.clock.setSystemTime(fiveOClock);
  await page.clock.runFor(20_000);
  await expect(shown(page, 'Expired')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Expired')).toBeVisible();
  expect(await page.evaluate(() => Date.now())).toBeLessThan(Date.parse(ticket.validUntil));
});

test('a day ticket moves to a second phone, once a day', async ({ page, server, openDevice }) => {
  const identifier = 'two-phones@example.test';
  const first = await server.rider({ identifier, installId: 'the-first-sample-phone', balances: FUNDS });
  const second = await server.rider({ identifier, installId: 'the-second-sample-phone' });
  const ticket = await buyFromBalance(first, 'Jogja 24 Hours');
  const [validator] = await server.validators('jogja_bus');
  await first.scan({ qr: validator.qr });

  const firstPhone = (await openDevice()).page;
  await openApp(firstPhone, first, `tickets/${ticket.id}`);
  await openApp(page, second);
  await button(page, /Jogja 24 Hours.*On another phone/).click();
  await button(page, 'Move to this phone').click();
  await button(question(page), 'Move it here').click();

  await expect(shown(page, 'This ticket is on another phone')).toBeHidden();
  await expect(shown(firstPhone, /can move again from/)).toBeVisible();
  await expect(button(firstPhone, 'Move to this phone')).toBeHidden();
});
