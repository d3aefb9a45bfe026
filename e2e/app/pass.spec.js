import { localDate, MINUTE_MS, WIB, WITA } from '@bus-ticket-running/rules';
import {
  answerCheckout,
  button,
  choice,
  expectStored,
  field,
  openApp,
  openTab,
  question,
  shown,
  signUp,
  startTopUp,
  topUp,
} from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { cutOffServer } from '../support/offline.js';

const receiptOn = (page) => page.frameLocator('iframe[name=document]');

async function move(page, amount) {
  await button(page, 'Move').click();
  await field(page, 'Amount').fill(amount);
  await button(page, 'Continue').click();
  await button(question(page), 'Move it').click();
}

test('a top-up of 50,000 is pending until the provider confirms, then one paid payment', async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  await openApp(page, rider);
  await startTopUp(page, { amount: '50.000' });
  await expect(shown(page, 'Rp50,000 pending')).toBeVisible();
  expect((await rider.getPass()).totalIdr).toBe(0);
  await expectAccessible(page);

  await answerCheckout(page);
  await expect(shown(page, 'Top-up complete')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await expect(page.getByTestId('total-balance')).toHaveText('Rp50,000');
  expect((await rider.listPayments()).items).toMatchObject([{ status: 'paid', amountIdr: 50_000 }]);
});

test("a rider's day on the pass agrees with the operator's report to the rupiah", async ({
  page,
  server,
}) => {
  server.clock.set(`${localDate(Date.now(), WIB)}T10:00:00+07:00`);
  await signUp(page, { name: 'Sample <b>Rider</b>' });
  await openTab(page, 'Pass');
  await topUp(page, { network: 'Jogja', amount: '100000' });
  await move(page, '30,000');
  await expect(shown(page, 'Rp30,000 moved to Bali')).toBeVisible();
  await button(page, 'Done').click();

  async function buy(name, pay) {
    await button(page, 'Buy Ticket').click();
    await choice(page, name.split(' ')[0]).click();
    await button(page, new RegExp(name)).click();
    if (pay.endsWith('checkout')) await choice(page, 'Checkout').click();
    await button(page, pay).click();
  }
  await buy('Jogja Single', 'Pay Rp3,500 from balance');
  await expect(shown(page, '1 ride left')).toBeVisible();
  await button(page, 'Back').click();
  await buy('Jogja 10 Rides', 'Pay Rp27,000 at checkout');
  await answerCheckout(page);
  await button(page, 'View ticket').click();
  await expect(shown(page, '10 rides left')).toBeVisible();
  await button(page, 'Back').click();
  await buy('Bali 24 Hours', 'Pay Rp12,000 from balance');
  await button(page, 'Back').click();

  await button(page, /Jogja Single.*1 ride left/).click();
  await button(page, 'Refund ticket').click();
  await button(question(page), 'Refund Rp3,500').click();
  await expect(shown(page, 'Cancelled')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('network-balance')).toHaveText('Rp18,000');
  await expect(page.getByTestId('pass-total')).toContainText('Rp88,000');
  await expectAccessible(page);

  await button(page, 'Payments and receipts').click();
  await button(page, /Trans Jogja.*Rp100,000/).click();
  await button(page, 'Share PDF receipt').click();
  await expect(receiptOn(page).locator('h1')).toHaveText('Rp100,000');
  await expect(receiptOn(page).locator('td').first()).toHaveText('Sample <b>Rider</b>');

  const admin = await server.admin();
  async function reportOf(networkCode, zone) {
    const today = localDate(server.clock.now(), zone);
    return (await admin.getFinanceReport({ networkCode, from: today, to: today })).total;
  }
  expect(await reportOf('jogja_bus', WIB)).toMatchObject({
    openingIdr: 0,
    topUpsIdr: 100_000,
    movedOutIdr: -30_000,
    ticketsIdr: -3500,
    refundsInIdr: 3500,
    closingIdr: 70_000,
    checkoutTicketsIdr: 27_000,
    owedToOtherNetworkIdr: 30_000,
  });
  expect(await reportOf('bali_bus', WITA)).toMatchObject({
    openingIdr: 0,
    movedInIdr: 30_000,
    ticketsIdr: -12_000,
    closingIdr: 18_000,
    owedToOtherNetworkIdr: -30_000,
  });
  expect(await admin.checkBooks()).toMatchObject({ balanced: true });
});

test('Rp50,000 is 50,000 in the app, the checkout, the receipt and the export', async ({ page, server }) => {
  await openApp(page, await server.rider(), 'top-up');
  for (const typed of ['50.000', '50,000', 'Rp 50000']) {
    await field(page, 'Amount').fill(typed);
    await expect(choice(page, '50,000')).toBeChecked();
  }
  await button(page, 'Continue').click();
  await expect(question(page)).toContainText('Top up Jogja with Rp50,000?');
  await expectAccessible(page);
  await button(question(page), 'Go to checkout').click();
  await expect(page.frameLocator('iframe').getByText('Rp50,000', { exact: true })).toBeVisible();
  await answerCheckout(page);
  await button(page, 'Done').click();
  await expect(page.getByTestId('total-balance')).toHaveText('Rp50,000');

  await page.goto('/app/statement');
  await button(page, /Top-up.*\+Rp50,000/).click();
  await button(page, 'Share PDF receipt').click();
  await expect(receiptOn(page).locator('h1')).toHaveText('Rp50,000');

  const [from, to] = [-1, 1].map((days) => localDate(server.clock.now() + days * 86_400_000, WIB));
  const sheet = await (await server.admin()).exportFinanceReport({ networkCode: 'jogja_bus', from, to });
  expect(new Set(sheet.match(/\d{5,}/g))).toEqual(new Set(['50000']));
});

test('an amount that is refused stays typed, with the reason under it', async ({ page, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 1_000_000, bali_bus: 950_000 } });
  await openApp(page, rider, 'top-up');
  await expect(shown(page, /You can add Rp50,000 more/)).toBeVisible();
  const reasons = {
    9999: 'Enter Rp10,000 to Rp1,000,000.',
    '1.000.001': 'Enter Rp10,000 to Rp1,000,000.',
    '50,5': 'Enter whole rupiah, such as 50,000.',
    50.001: 'That would take the pass over its limit, pending top-ups included.',
  };
  for (const [typed, reason] of Object.entries(reasons)) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Continue').click();
    if (reason.includes('limit')) await button(question(page), 'Go to checkout').click();
    await expect(page.getByRole('alert')).toHaveText(reason);
    await expect(field(page, 'Amount')).toHaveValue(typed);
  }
  expect((await rider.getPass()).pendingPayments).toEqual([]);
});

test('a payment outlasts closing the app, and can be resumed, declined, given up or left to expire', async ({
  page,
  server,
}) => {
  await openApp(page, await server.rider());
  await startTopUp(page, { amount: '20000' });
  await expect(shown(page, /Pay within/)).toBeVisible();
  await page.goto('/app/pass');
  await button(page, 'Resume payment').click();
  await answerCheckout(page, 'Decline');
  await expect(shown(page, 'Payment failed')).toBeVisible();

  async function tryAgain() {
    await button(page, 'Try again').click();
    await expect(field(page, 'Amount')).toHaveValue('20,000');
    await button(page, 'Continue').click();
    await button(question(page), 'Go to checkout').click();
    await expect(shown(page, /Pay within/)).toBeVisible();
  }
  await tryAgain();
  await button(page, 'Give up').click();
  await button(question(page), 'Give up payment').click();
  await expect(shown(page, 'Payment given up')).toBeVisible();

  await tryAgain();
  server.clock.advance(30 * MINUTE_MS);
  await expect(shown(page, 'Payment expired')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByTestId('network-balance')).toHaveText('Rp0');
  await expect(button(page, 'Resume payment')).toBeHidden();
});

test('a payment made outside the app is picked up on return, even with the socket down', async ({
  page,
  context,
  server,
}) => {
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await openApp(page, await server.rider());
  await startTopUp(page, { amount: '50000' });

  const [outside] = await Promise.all([
    context.waitForEvent('page'),
    button(page, 'Open in the browser').click(),
  ]);
  await button(outside, 'Pay').click();
  await expect(outside.getByRole('status')).toBeVisible();
  await outside.close();

  await expect(shown(page, 'Top-up complete')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByTestId('total-balance')).toHaveText('Rp50,000');
});

test('a move whose reply is lost happens once, however it is retried', async ({ page, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  const keys = [];
  await page.route('**/pass/moves', async (route) => {
    keys.push(route.request().headers()['idempotency-key']);
    const response = await route.fetch();
    await (keys.length < 3 ? route.abort() : route.fulfill({ response }));
  });
  await openApp(page, rider, 'pass');
  await move(page, '10000');
  await button(question(page), 'Retry').click();
  await expect.poll(() => keys.length).toBe(2);
  await button(question(page), 'Not now').click();
  await expect(shown(page, 'Move Rp10,000 to Bali. That went through.')).toBeVisible();
  await page.goto('/app/');
  await expect(page.getByTestId('total-balance')).toBeVisible();
  await expect(shown(page, 'Move Rp10,000 to Bali')).toBeHidden();
  expect(keys).toEqual([keys[0], keys[0], keys[0]]);

  // With an answer, the same move again is a new one.
  await openTab(page, 'Pass');
  await move(page, '10000');
  await expect(shown(page, 'Rp10,000 moved to Bali')).toBeVisible();
  expect((await rider.getPass()).accounts).toContainEqual(
    expect.objectContaining({ networkCode: 'bali_bus', balanceIdr: 20_000 }),
  );
});

test('the pass and the routes open with the server out of reach, marked with their age', async ({
  page,
  server,
}) => {
  await openApp(page, await server.rider({ balances: { bali_bus: 44_000 } }), 'pass');
  await choice(page, 'Bali').click();
  await expectStored(page, '"totalIdr":44000', 'Malioboro', 'listNetworks');
  await cutOffServer(page);
  await page.reload();

  await expect(choice(page, 'Bali')).toBeChecked();
  await expect(page.getByTestId('network-balance')).toHaveText('Rp44,000');
  await expect(shown(page, 'Offline. Updated under a minute ago.')).toBeVisible();

  await button(page, 'Routes').click();
  await choice(page, 'Jogja').click();
  await page.getByRole('searchbox').fill('MALIO');
  await button(page, /^1A.*Stops at Malioboro/).click();
  await expect(page.getByRole('img', { name: 'Map of route 1A' })).toContainText('Malioboro');
  await expectAccessible(page);

  // What was never fetched is an error with a way to retry, not an empty list.
  await page.goto('/app/payments');
  await expect(shown(page, 'Could not load this')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, /Rp44,000.*Paid/)).toBeVisible();
});

test("the statement splits months in each network's zone and keeps a running balance", async ({
  page,
  server,
}) => {
  server.clock.set('2031-01-31T20:00:00+07:00');
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  // Still January in Jogja, and already February in Bali.
  server.clock.set('2031-01-31T23:30:00+07:00');
  await rider.moveMoney({ fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr: 20_000 });
  server.clock.set('2031-02-02T09:00:00+07:00');
  await openApp(page, rider);
  await expect(page.getByTestId('total-balance')).toHaveText('Rp50,000');
  await openTab(page, 'Pass');
  await button(page, 'Statement').click();

  await expect(shown(page, 'February 2031')).toBeVisible();
  await expect(shown(page, 'Nothing in this month')).toBeVisible();
  await choice(page, 'Bali').click();
  await expect(shown(page, '00:30 WITA')).toBeVisible();
  await choice(page, 'Jogja').click();
  await button(page, 'Earlier month').click();
  await expect(shown(page, '23:30 WIB')).toBeVisible();
  await expect(shown(page, /^[+−]?Rp[\d,]+$/)).toHaveText([
    ...['Rp0', '+Rp50,000', '−Rp20,000', 'Rp30,000'],
    ...['−Rp20,000', 'Rp30,000'],
    ...['+Rp50,000', 'Rp50,000'],
  ]);
  await expect(button(page, 'Earlier month')).toBeDisabled();
  await expectAccessible(page);
});

test("Bali's new month does not carry over to Jogja, where it has not begun", async ({ page, server }) => {
  server.clock.set('2031-02-01T00:20:00+08:00');
  await openApp(page, await server.rider(), 'statement?networkCode=bali_bus');
  await expect(shown(page, 'February 2031')).toBeVisible();
  await choice(page, 'Jogja').click();
  await expect(shown(page, 'January 2031')).toBeVisible();
  await choice(page, 'Bali').click();
  await expect(shown(page, 'February 2031')).toBeVisible();
});
