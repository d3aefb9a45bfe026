import { book, publishAttraction, riderWithPoints } from '../../apps/server/test/support/attractions.js';
import { publishReward } from '../../apps/server/test/support/rewards.js';
import { answerCheckout, button, expectStored, openApp, question, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const findProduct = async (rider, name) =>
  (await rider.listFareProducts()).items.find((item) => item.name === name);

test('a price that changes under the open sheet must be accepted before anything is paid', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 20_000 } });
  const admin = await server.admin();
  const { id } = await findProduct(rider, 'Jogja 24 Hours');
  await openApp(page, rider, 'buy-ticket');
  await button(page, /Jogja 24 Hours/).click();
  await expect(button(page, 'Pay Rp12,000 from balance')).toBeEnabled();

  await admin.schedulePrice({ id, priceIdr: 45_000 });
  await expect(page.getByRole('alert')).toContainText(/The price has changed.*Rp12,000.*Rp45,000/);
  await expect(button(page, /^Pay/)).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Accept Rp45,000').click();
  await expect(button(page, 'Pay Rp45,000 at checkout')).toBeEnabled();

  await admin.updateFareProduct({ id, onSale: false });
  await expect(shown(page, 'This ticket is not on sale now.')).toBeVisible();
});

test('a student is told of the concession, and is not advised to buy a ticket', async ({ page, server }) => {
  const rider = await server.rider();
  const admin = await server.admin();
  await admin.grantConcession({ userId: rider.id, kind: 'student', lastDate: '2059-06-30' });
  await openApp(page, rider, 'buy-ticket');
  await expect.soft(button(page, /Jogja 24 Hours/)).toContainText('Paying by the ride is cheaper');
  await button(page, /Jogja 24 Hours/).click();
  await expect.soft(page.getByRole('dialog')).toContainText('A ride costs you Rp60');

  await admin.endConcession({ userId: rider.id });
  await admin.endConcession({ userId: rider.id });
  await page.goto('/app/inbox');
  await expect(shown(page, /student fare.*through 30 Jun 2059/)).toBeVisible();
  await expect(shown(page, 'Student fare ended')).toHaveCount(1);
});

test('a partly refunded top-up says so in the list, on its page and on its receipt', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  const [{ id }] = (await rider.listPayments()).items;
  await (await server.admin()).refundTopUp({ id, amountIdr: 20_000, reason: 'Sample reason' });
  await openApp(page, rider, 'payments');
  await expect(button(page, /Rp50,000/)).toContainText('Partly refunded');
  await button(page, /Rp50,000/).click();
  await expect(shown(page, /^Rp20,000 of this payment was refunded/)).toBeVisible();
  await button(page, 'Share PDF receipt').click();
  await expect(page.frameLocator('iframe[name=document]').locator('h1 + p')).toHaveText('Partly refunded');

  await page.goto(`/app/checkout/${id}`);
  await expect(shown(page, 'Payment partly refunded')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();
});

test('a withdrawn attraction, opened from an old booking, is no longer offered', async ({ page, server }) => {
  const garden = await publishAttraction(server);
  const rider = await riderWithPoints(server, 500);
  const { booking } = await book(server, rider, garden);
  await openApp(page, rider, `explore/${garden.id}`);
  await expectStored(page, 'getAttraction');
  await (await server.admin()).updateAttraction({ id: garden.id, published: false });

  await page.goto(`/app/bookings/${booking.id}`);
  await button(page, 'About this attraction').click();
  await expect(shown(page, 'No longer offered')).toBeVisible();
  await expect(button(page, /^Book/)).toBeHidden();
});

test('a reward that is hidden while open is no longer offered, until it is back', async ({
  page,
  server,
}) => {
  const { id } = await publishReward(server);
  const admin = await server.admin();
  await openApp(page, await riderWithPoints(server, 500), `rewards/${id}`);
  await expect(button(page, /^Redeem/)).toBeEnabled();
  await admin.updateReward({ id, published: false });
  await expect(shown(page, 'No longer offered')).toBeVisible();
  await expect(button(page, /^Redeem/)).toBeHidden();
  await admin.updateReward({ id, published: true });
  await expect(button(page, /^Redeem/)).toBeEnabled();
});

test('a declined booking is tried again with its date and party', async ({ page, server }) => {
  const rider = await server.rider();
  const order = { paidWith: 'money', qty: 3 };
  const { booking, payment } = await book(server, rider, await publishAttraction(server), order);
  await openApp(page, rider, `checkout/${payment.id}`);
  await answerCheckout(page, 'Decline');
  await expect(button(page, 'Try again')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByLabel('Visit date')).toHaveValue(booking.visitDate);
  await button(page, 'Continue · Rp60,000').click();
  await button(question(page), 'Go to checkout').click();
  await answerCheckout(page);
  await expect(button(page, 'See My Tickets')).toBeVisible();
});

test('a ticket declined while the app was closed is tried again from the inbox', async ({ page, server }) => {
  const rider = await server.rider();
  const { id, priceIdr } = await findProduct(rider, 'Bali 24 Hours');
  const order = { fareProductId: id, expectedPriceIdr: priceIdr, paidWith: 'checkout' };
  await server.webhook((await rider.buyTicket(order)).payment, 'failed');
  await openApp(page, rider, 'inbox');
  await button(page, /Payment not completed/).click();
  await expect(button(page, 'Try again')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByRole('dialog')).toContainText('Bali 24 Hours');
  await expect(button(page, 'Pay Rp12,000 at checkout')).toBeEnabled();
});
