import { readFile } from 'node:fs/promises';
import { DAY_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { createRace, holdPlace } from '../../apps/server/test/support/events.js';
import { openCheckout, startTestGateway } from '../../apps/server/test/support/gateway.js';
import { confirm, figure, fill, finish, open, press, row, signIn } from '../console/support.js';
import { button, choice, field, openApp, question, shown } from '../support/app.js';
import { test as base, expect, expectAccessible } from '../support/fixtures.js';

const DESK = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async gateway({}, use) {
    const gateway = await startTestGateway({ provider: 'midtrans' });
    await use(gateway);
    await gateway.close();
  },
  serverOptions: ({ gateway }, use) => use(gateway.environment),
});

async function pay(gateway, { payment }, channel) {
  await openCheckout(payment);
  await gateway.settle(payment.providerRef, 'paid', { channel });
  return payment;
}

const enterCode = (phone) => button(phone, 'Use this code').click();

async function askForTransfer(phone) {
  await choice(phone, 'Bank or e-wallet').click();
  await field(phone, 'Bank or e-wallet name').fill('BCA');
  await field(phone, 'Account number').fill('012 345 6789');
  await field(phone, 'Account holder').fill('Sample Holder');
  await expectAccessible(phone);
  await button(phone, 'Request transfer').click();
  await button(question(phone), 'Yes, send it there').click();
}

test('every runner of a cancelled race is paid once, whatever the gateway does', async ({
  page,
  server,
  gateway,
  openDevice,
}) => {
  test.slow();
  server.clock.set('2059-03-10T09:00:00+07:00');
  const race = await createRace(server);
  const runners = [];
  for (const channel of ['gopay', 'card', 'card', 'bank_transfer', 'bank_transfer']) {
    const runner = await server.rider();
    runners.push(
      Object.assign(runner, { payment: await pay(gateway, await holdPlace(runner, race), channel) }),
    );
  }
  const [, late, toPass, inCash, byBank] = runners;
  const refundOf = async (runner) => (await runner.listRefunds()).items[0];
  async function phoneOf(runner) {
    const { page: phone } = await openDevice();
    await openApp(phone, runner, 'pass');
    await expect(shown(phone, 'We owe you Rp150,000')).toBeVisible();
    await button(phone, 'Choose how to get it').click();
    return phone;
  }
  server.clock.advance(3 * DAY_MS);
  await (await server.admin()).cancelEvent({ id: race.id, message: 'Flooded course' });
  await expect.poll(() => gateway.refunds.size).toBe(3);

  await openApp(page, late, `payments/${late.payment.id}`);
  await expect(shown(page, 'Refund on its way')).toBeVisible();
  gateway.endRefund((await refundOf(late)).id, 'succeeded');
  gateway.endRefund((await refundOf(toPass)).id, 'failed');
  server.clock.advance(MINUTE_MS);
  await server.sweep();
  await expect(shown(page, 'Refunded')).toBeVisible();

  let phone = await phoneOf(toPass);
  await button(phone, 'Add to my pass').click();
  await expect(shown(phone, 'Added to your pass')).toBeVisible();

  phone = await phoneOf(inCash);
  await choice(phone, 'Cash').click();
  await button(phone, 'Get a claim code').click();
  await enterCode(phone);
  const claimCode = await shown(phone, /^\w{4}-\w{4}-\w{4}$/).innerText();
  const { page: counter } = await openDevice(DESK);
  await signIn(counter, { as: (await server.operator('cashier')).credentials, path: 'refund-claims' });
  await counter.getByLabel('Claim code').fill(claimCode);
  await press(counter, 'Find claim');
  await press(counter, 'Pay out');
  await finish(counter, 'Record payout');
  await expect(counter.getByText('Recorded. Hand over Rp150,000 now.')).toBeVisible();
  await press(counter, 'Find claim');
  await expect(counter.getByText(/Do not pay this refund.*Sample cashier/)).toBeVisible();
  await expect(shown(phone, 'Paid in cash')).toBeVisible();

  phone = await phoneOf(byBank);
  await askForTransfer(phone);
  await enterCode(phone);
  await expect(shown(phone, 'Transfer requested')).toBeVisible();
  const { page: desk } = await openDevice(DESK);
  await signIn(desk, { as: (await server.operator('finance')).credentials, path: 'refunds' });
  await press(desk, 'Start a batch');
  await finish(desk, 'Start a batch');
  await expect(shown(phone, 'Transfer under way')).toBeVisible();
  await expectAccessible(desk);
  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Download CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('BCA,0123456789,Sample Holder,150000');
  await press(row(desk, 'Sample Holder'), 'Mark paid');
  await fill(desk, { 'Bank reference': 'TRF-0001' });
  await confirm(desk, 'sent Rp150,000 to BCA 0123456789', 'Mark paid');
  await expect(shown(phone, 'TRF-0001')).toBeVisible();

  const refunds = await Promise.all(runners.map(refundOf));
  expect(refunds.map(({ status, way }) => [status, way])).toEqual([
    ['returned', null],
    ['returned', null],
    ['paid_out', 'pass'],
    ['paid_out', 'counter'],
    ['paid_out', 'account'],
  ]);
  expect([...gateway.checkouts.values()].map(({ refundedIdr = 0 }) => refundedIdr)).toEqual([
    150_000, 150_000, 0, 0, 0,
  ]);
  expect((await toPass.getPass()).totalIdr).toBe(150_000);
  await open(desk, 'takings?from=2059-03-01&to=2059-03-31');
  await expect(figure(desk, 'By checkout')).toContainText('Rp450,000');
  await expect(figure(desk, 'Net takings')).toContainText('Rp150,000');
  expect((await (await server.admin()).checkBooks()).problems).toEqual([]);
});

test('a visitor who is about to delete their account gets their balance back with no counter', async ({
  page,
  server,
  gateway,
}) => {
  const rider = await server.rider();
  await pay(gateway, await rider.startTopUp({ networkCode: 'bali_bus', amountIdr: 50_000 }), 'gopay');
  await (
    await server.admin()
  ).takeCashTopUp({ userId: rider.id, networkCode: 'bali_bus', amountIdr: 20_000 });
  await openApp(page, rider, 'settings/delete');
  await expect(button(page, 'Withdraw balance')).toBeVisible();
  await button(page, 'Withdraw balance').click();
  await button(page, 'Withdraw Rp70,000').click();
  await button(question(page), 'Withdraw').click();
  await expect(button(page, /Refund of Rp50,000/)).toContainText('Returned');
  await button(page, /Refund of Rp20,000/).click();
  await button(page, 'Choose how to get it').click();
  await askForTransfer(page);
  await expect(shown(page, 'Transfer requested')).toBeVisible();
  expect(await rider.previewDeletion()).toMatchObject({ claimIdr: 0, openRefundsIdr: 20_000 });
});
