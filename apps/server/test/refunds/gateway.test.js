import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@bus-ticket-running/rules';
import { openCheckout, startTestGateway } from '../support/gateway.js';
import { inboxOf, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const gateway = await startTestGateway({ now: () => server.clock.now() });
const server = await startSuiteServer({
  ...gateway.environment,
  PAYMENT_TIMEOUT_MS: '20000',
  LOG_LEVEL: 'silent',
});
after(gateway.close);
beforeEach(() => Object.assign(gateway, { provider: 'midtrans', interfere: () => null, delayMs: 0 }));

async function wait(ms) {
  server.clock.advance(ms);
  await server.sweep();
}

async function openTopUp() {
  const rider = await server.rider();
  const { payment } = await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 50_000 });
  return { rider, payment, opened: await openCheckout(payment) };
}

async function refundPaidBy(channel, { afterMs = 0 } = {}) {
  const { rider, payment } = await openTopUp();
  await gateway.settle(payment.providerRef, 'paid', { channel });
  server.clock.advance(afterMs);
  await (await server.admin()).refundTopUp({ id: payment.id, amountIdr: 50_000, reason: 'Leaving town' });
  await server.sweep();
  const read = async () => (await rider.getPayment(payment)).refunds[0];
  return { rider, id: (await read()).id, status: async () => (await read()).status };
}

const callsAbout = ({ id }) => gateway.calls.filter((call) => JSON.stringify(call).includes(id)).length;
const failedWork = async () => (await (await server.admin()).listFailedWork()).items;
const answerRefundsWith = (...faults) =>
  (gateway.interfere = ({ path }) => path.endsWith('/refunds') && faults.shift());

test('a refund that the gateway can never make is owed, the rider is told, and it is not sent again', async () => {
  for (const [channel, afterMs] of [
    ['bank_transfer', 0],
    ['qris', 8 * DAY_MS],
  ]) {
    const refund = await refundPaidBy(channel, { afterMs });
    await wait(HOUR_MS);
    assert.deepEqual([await refund.status(), callsAbout(refund), await failedWork()], ['owed', 1, []]);
    assert.equal((await inboxOf(refund.rider)).at(-1), 'refund_owed');
    assert.equal((await refund.rider.getPass()).openRefunds[0].id, refund.id);
    assert.equal((await refund.rider.listPayments()).items[0].refunds[0].status, 'owed');
  }
});

test('a refund that settles later is on its way until it succeeds or fails', async () => {
  gateway.provider = 'xendit';
  const [good, bad] = [await refundPaidBy('qris'), await refundPaidBy('qris')];
  await wait(3 * DAY_MS);
  assert.deepEqual([await good.status(), await bad.status(), await failedWork()], ['sending', 'sending', []]);
  await refused(good.rider.takeRefundToPass({ id: good.id, networkCode: 'bali_bus' }), 'refund_not_owed');

  gateway.endRefund(good.id, 'succeeded');
  gateway.endRefund(bad.id, 'failed');
  await wait(HOUR_MS);
  assert.deepEqual([await good.status(), await bad.status()], ['returned', 'owed']);
  assert.equal((await inboxOf(good.rider)).at(-1), 'payment_returned');
});

test('a wallet that takes no refunds at night gets it in the morning', async () => {
  startNewDay(server, 3);
  const refund = await refundPaidBy('shopeepay');
  assert.equal(await refund.status(), 'sending');
  await wait(5 * HOUR_MS);
  assert.equal(await refund.status(), 'returned');
});

test('a refund whose reply was lost is not owed, even if its repeat is refused', async () => {
  answerRefundsWith('drop', 422);
  const refund = await refundPaidBy('gopay');
  await wait(HOUR_MS);
  assert.equal(await refund.status(), 'returned');
});

test('finance stops a refund that keeps failing, and it is owed only if the gateway does not have it', async () => {
  for (const [fault, status] of [
    [400, 'owed'],
    ['drop', 'returned'],
  ]) {
    answerRefundsWith(fault);
    const refund = await refundPaidBy('gopay');
    const admin = await server.admin();
    await admin.stopSendingRefund({ id: refund.id });
    assert.equal(await refund.status(), 'sending');
    await wait(HOUR_MS);
    assert.deepEqual(
      [await refund.status(), gateway.refunds.has(refund.id)],
      [status, status === 'returned'],
    );
    await refused(admin.stopSendingRefund({ id: refund.id }), 'refund_changed');
  }
});

test('a checkout that is given up cannot be paid', async () => {
  const { rider, payment, opened } = await openTopUp();
  await rider.abandonPayment(payment);
  await server.sweep();
  await fetch(opened.location, { method: 'POST', body: new URLSearchParams({ status: 'paid' }) });
  assert.equal(gateway.checkouts.get(payment.providerRef).status, 'failed');
});

test('a gateway with only the three required calls refunds, and leaves no failed work', async () => {
  gateway.provider = undefined;
  const { rider, payment } = await openTopUp();
  await rider.abandonPayment(payment);
  await server.sweep();
  assert.deepEqual(await failedWork(), []);
  await gateway.settle(payment.providerRef);
  await server.sweep();
  assert.equal((await rider.getPayment(payment)).refunds[0].status, 'returned');
});

test('a checkout may take as long as the setting allows', async () => {
  gateway.delayMs = 4200;
  assert.equal((await openTopUp()).opened.status, 303);
});
