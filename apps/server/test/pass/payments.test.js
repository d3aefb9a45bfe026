import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@bus-ticket-running/rules';
import { signNotice } from '../../src/adapters/outgoing.js';
import { balancesOf, inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock, webhook } = server;
const TOP_UP = { networkCode: 'jogja_bus', amountIdr: 50_000 };

async function pendingTopUp() {
  const rider = await server.rider();
  const { payment, checkoutUrl } = await rider.startTopUp(TOP_UP);
  const state = async () => {
    const { status, failure } = await rider.getPayment(payment);
    return [status, failure, (await rider.getPass()).totalIdr];
  };
  return { rider, payment, checkoutUrl, state };
}

describe('a top-up', () => {
  test('is credited only when the provider confirms, and only once', async () => {
    const { rider, payment, checkoutUrl, state } = await pendingTopUp();
    assert.deepEqual(await state(), ['pending', null, 0]);
    assert.equal((await rider.getPass()).pendingPayments[0].checkoutUrl, checkoutUrl);

    const replies = await Promise.all(Array.from({ length: 10 }, () => webhook(payment)));
    await webhook(payment, 'failed');
    await webhook(payment, 'pending');
    assert.ok(replies.every((reply) => reply.status === 200));
    assert.deepEqual(await state(), ['paid', null, 50_000]);
    assert.equal((await rider.listPayments()).items.length, 1);
    assert.deepEqual(await inboxOf(rider), ['payment_paid']);
  });

  test('takes Rp10,000 to Rp1,000,000, as a number or as typed', async () => {
    const rider = await server.rider();
    const amountOf = async (amountIdr) =>
      (await rider.startTopUp({ ...TOP_UP, amountIdr })).payment.amountIdr;
    for (const amount of [10_000, 1_000_000]) assert.equal(await amountOf(amount), amount);
    for (const typed of ['50.000', '50,000', 'Rp 50000']) assert.equal(await amountOf(typed), 50_000);
    for (const amount of [9999, 1_000_001, 10_000.5, -10_000, '50.5', null])
      await refused(amountOf(amount), 'invalid_input');
  });

  test('is refused before checkout if both balances and pending top-ups would pass the limit', async () => {
    const rider = await server.rider({ balances: { bali_bus: 1_000_000 } });
    const tries = await Promise.allSettled(
      [1, 2, 3].map(() => rider.startTopUp({ ...TOP_UP, amountIdr: 500_000 })),
    );
    assert.deepEqual(tries.map((result) => result.reason?.code ?? 'ok').sort(), [
      'ok',
      'ok',
      'over_pass_limit',
    ]);
    clock.advance(30 * MINUTE_MS);
    assert.equal((await rider.getPass()).topUpRoomIdr, 1_000_000);
  });

  test("is nobody else's to see or give up", async () => {
    const [{ payment }, other] = [await pendingTopUp(), await server.rider()];
    await refused(other.getPayment(payment), 'not_found');
    await refused(other.abandonPayment(payment), 'not_found');
  });
});

describe('a webhook', () => {
  test('counts only with our signature over this very body, for the right amount', async () => {
    const { payment, state } = await pendingTopUp();
    const notice = { providerRef: payment.providerRef, status: 'paid', amountIdr: 50_000 };
    const signed = signNotice(server.settings.webhookSecret, notice);
    const declined = signNotice(server.settings.webhookSecret, { ...notice, status: 'failed' });
    const forgeries = [
      { headers: { 'content-type': 'application/json' }, body: signed.body },
      signNotice('whsec_c29tZW9uZSBlbHNl', notice),
      { headers: declined.headers, body: signed.body },
    ];
    for (const forgery of forgeries) {
      assert.equal(
        (await fetch(`${server.url}/payments/webhook`, { method: 'POST', ...forgery })).status,
        401,
      );
    }
    assert.equal((await webhook({ ...payment, amountIdr: 5_000_000 })).status, 422);
    assert.equal((await webhook({ ...payment, providerRef: 'unknown' })).status, 404);
    assert.deepEqual(await state(), ['pending', null, 0]);
  });

  test('is in time up to the last millisecond of 30 minutes', async () => {
    const [early, late] = [await pendingTopUp(), await pendingTopUp()];
    clock.advance(30 * MINUTE_MS - 1);
    await webhook(early.payment);
    clock.advance(1);
    await webhook(late.payment);
    assert.deepEqual(await early.state(), ['paid', null, 50_000]);
    assert.deepEqual(await late.state(), ['refunded', 'expired', 0]);
  });

  test('that brings money for a failed payment buys nothing, is refunded once, and the payer is told', async () => {
    const failures = {
      declined: ({ payment }) => webhook(payment, 'failed'),
      abandoned: ({ rider, payment }) => rider.abandonPayment(payment),
    };
    for (const [failure, fail] of Object.entries(failures)) {
      const topUp = await pendingTopUp();
      await fail(topUp);
      assert.deepEqual(await topUp.state(), ['failed', failure, 0]);
      await Promise.all([webhook(topUp.payment), webhook(topUp.payment)]);
      assert.deepEqual(await topUp.state(), ['refunded', failure, 0]);
      assert.deepEqual(await inboxOf(topUp.rider), ['payment_failed', 'payment_refunded']);
    }
  });
});

test('a payment that ran out while the server was down fails when it is back', async () => {
  const { rider, payment } = await pendingTopUp();
  await server.restart(() => clock.advance(31 * MINUTE_MS));
  await server.sweep();
  const stored = await server.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', payment.id)
    .executeTakeFirst();
  assert.deepEqual([stored.status, stored.failure], ['failed', 'expired']);
  assert.deepEqual(await inboxOf(rider), ['payment_failed']);
});

test('a refund is sent again under the same id until the provider accepts it', async (t) => {
  const [admin, rider] = [await server.admin(), await server.rider()];
  const payment = await server.topUp(rider, 'jogja_bus', 50_000);
  await server.sweep();
  const refund = t.mock.method(server.gateway, 'refund');
  refund.mock.mockImplementationOnce(() => Promise.reject(new Error('The provider is down')));
  const unsentIdr = async () => (await admin.getAnyPayment(payment)).unsentRefundIdr;

  await admin.refundTopUp({ id: payment.id, amountIdr: 20_000, reason: 'Leaving town' });
  await server.sweep();
  assert.equal(await unsentIdr(), 20_000);
  clock.advance(MINUTE_MS);
  await server.sweep();
  while ((await unsentIdr()) > 0) await sleep(10);
  const [first, second] = refund.mock.calls.map((call) => call.arguments[0]);
  assert.deepEqual(first, { id: second.id, providerRef: payment.providerRef, amountIdr: 20_000 });
  assert.equal(refund.mock.callCount(), 2);
});

test('the local checkout shows the amount, and pays or declines through the webhook', async () => {
  for (const [status, totalIdr] of [
    ['paid', 50_000],
    ['failed', 0],
  ]) {
    const { checkoutUrl, state } = await pendingTopUp();
    assert.match(await (await fetch(checkoutUrl)).text(), />Rp50,000</);
    assert.match(await (await fetch(`${checkoutUrl}?lang=id`)).text(), />Rp50\.000</);
    await fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ status }) });
    while ((await state())[0] === 'pending') await sleep(20);
    assert.deepEqual(await state(), [status, status === 'paid' ? null : 'declined', totalIdr]);
  }
});

describe('an idempotency key', () => {
  const key = { idempotencyKey: 'the-key' };

  test('gives the first answer again, and belongs to one user and one body', async () => {
    const [rider, other] = [await server.rider(), await server.rider()];
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => rider.startTopUp(TOP_UP, key)));
    assert.deepEqual(repeats, [first, first]);
    await refused(rider.startTopUp({ ...TOP_UP, amountIdr: 60_000 }, key), 'idempotency_key_reused');
    await refused(rider.abandonPayment(first.payment, key), 'idempotency_key_reused');
    assert.notEqual((await other.startTopUp(TOP_UP, key)).payment.id, first.payment.id);
    assert.equal((await rider.listPayments()).items.length, 1);
  });

  test('remembers a refusal, so a delayed copy cannot succeed later', async () => {
    const rider = await server.rider();
    const move = { fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr: 10_000 };
    await refused(rider.moveMoney(move, key), 'insufficient_balance');
    await server.topUp(rider, 'jogja_bus', 10_000);
    await refused(rider.moveMoney(move, key), 'insufficient_balance');
    assert.deepEqual(await balancesOf(rider), { bali_bus: 0, jogja_bus: 10_000 });
  });

  test('is required', async () => {
    const { session } = await server.rider();
    const headers = { authorization: `Bearer ${session.accessToken}`, 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/pass/top-ups`, {
      method: 'POST',
      headers,
      body: JSON.stringify(TOP_UP),
    });
    assert.deepEqual([response.status, (await response.json()).error.code], [400, 'idempotency_key_missing']);
  });
});
