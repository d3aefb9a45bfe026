import { answerCheckout, button, field, openApp, question, shown, startTopUp } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const FUNDS = { jogja_bus: 50_000 };
const inBali = async (rider) =>
  (await rider.getPass()).accounts.find(({ networkCode }) => networkCode === 'bali_bus').balanceIdr;

/** The next POST to `path` gets no reply. Gives a function that delivers a late copy of it. */
async function loseNext(page, path, { arrives = true } = {}) {
  let lost;
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      if (lost || route.request().method() !== 'POST') return route.fallback();
      lost = route.request();
      if (arrives) await route.fetch();
      await route.abort();
    },
  );
  return () => page.request.fetch(lost);
}

const keepInDoubt = (page) => page.route('**/intents/status*', (route) => route.abort());
const putOff = (page) => button(page.getByRole('alertdialog', { name: 'No answer yet' }), 'Not now').click();

async function move(page) {
  await field(page, 'Amount').fill('10000');
  await button(page, 'Continue').click();
  await button(question(page), 'Move it').click();
}

test('a top-up whose reply was lost is paid from Home, and an equal one later is new', async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  await loseNext(page, '/pass/top-ups');
  await openApp(page, rider);
  await startTopUp(page, { amount: '50000' });
  await putOff(page);
  await page.goto('/app/');
  await button(page, 'Resume payment').click();
  await answerCheckout(page);
  await button(page, 'Done').click();
  await expect.soft(shown(page, /We do not know if this went through/)).toBeHidden();

  await startTopUp(page, { amount: '50000' });
  await expect(shown(page, 'Rp50,000 pending')).toBeVisible();
  await answerCheckout(page);
  await expect(shown(page, 'Top-up complete')).toBeVisible();
  expect((await rider.getPass()).totalIdr).toBe(100_000);
});

test('a top-up that still waits to be paid is offered before a second is started', async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  await loseNext(page, '/pass/top-ups');
  await openApp(page, rider);
  await startTopUp(page, { amount: '50000' });
  await putOff(page);
  await button(page, 'Continue').click();
  await button(question(page), 'Go to checkout').click();
  await expect(question(page)).toContainText('waiting to be paid');
  await button(question(page), 'Resume payment').click();
  await answerCheckout(page);
  await expect(shown(page, 'Top-up complete')).toBeVisible();
  expect((await rider.listPayments()).items).toMatchObject([{ status: 'paid' }]);
});

test('a move in doubt is resolved first, and an equal one then moves money of its own', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: FUNDS });
  await loseNext(page, '/pass/moves');
  await keepInDoubt(page);
  await openApp(page, rider, 'move');
  await move(page);
  await putOff(page);

  await page.reload();
  await move(page);
  await expect(question(page)).toContainText('Your earlier request went through');
  await expect(question(page)).toContainText('Move Rp10,000 to Bali');
  await expectAccessible(page);
  expect(await inBali(rider)).toBe(10_000);
  await button(question(page), 'Do this one too').click();
  await expect(shown(page, 'Rp10,000 moved to Bali')).toBeVisible();
  expect(await inBali(rider)).toBe(20_000);
});

test('a move that never arrived cannot land after the one that replaces it', async ({ page, server }) => {
  const rider = await server.rider({ balances: FUNDS });
  const deliverLate = await loseNext(page, '/pass/moves', { arrives: false });
  await openApp(page, rider, 'move');
  await move(page);
  await putOff(page);
  await move(page);
  await expect(shown(page, 'Rp10,000 moved to Bali')).toBeVisible();
  expect((await deliverLate()).ok()).toBe(false);
  expect(await inBali(rider)).toBe(10_000);
});

test('a move that never arrived waits on Home, and is made by Retry alone', async ({ page, server }) => {
  const rider = await server.rider({ balances: FUNDS });
  const deliverLate = await loseNext(page, '/pass/moves', { arrives: false });
  await openApp(page, rider, 'move');
  await move(page);
  await putOff(page);
  await Promise.all([page.waitForResponse(/intents\/status/), page.goto('/app/')]);
  expect(await inBali(rider)).toBe(0);
  await button(page, 'Retry').click();
  await expect(shown(page, /That went through/)).toBeVisible();
  await deliverLate();
  expect(await inBali(rider)).toBe(10_000);
});

test('a move that is called off on Home cannot land later', async ({ page, server }) => {
  const rider = await server.rider({ balances: FUNDS });
  const deliverLate = await loseNext(page, '/pass/moves', { arrives: false });
  await openApp(page, rider, 'move');
  await move(page);
  await putOff(page);
  await page.goto('/app/');
  await expect(button(page, 'Call it off')).toBeVisible();
  await button(page, 'Call it off').click();
  await expect(shown(page, /Move Rp10,000 to Bali.*nothing was done/)).toBeVisible();
  await deliverLate();
  expect(await inBali(rider)).toBe(0);
});

test('a ticket whose reply was lost is not bought twice unasked, nor passed off as the next', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: FUNDS });
  await loseNext(page, '/tickets');
  await openApp(page, rider, 'buy-ticket');
  await button(page, /Jogja Single/).click();
  await button(page, 'Pay Rp3,500 from balance').click();
  await putOff(page);
  await rider.scan({ qr: (await server.validators('jogja_bus'))[0].qr });

  await button(page, 'Pay Rp3,500 from balance').click();
  await expect(question(page)).toContainText('Your earlier request went through');
  await button(question(page), 'Not now').click();
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await rider.getPass()).totalIdr).toBe(46_500);

  await button(page, 'Pay Rp3,500 from balance').click();
  await expect(shown(page, '1 ride left')).toBeVisible();
  expect((await rider.getPass()).totalIdr).toBe(43_000);
});
