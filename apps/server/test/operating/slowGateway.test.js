import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import {
  findPayments,
  refundPayments,
  startPayments,
  watchCheckout,
} from '../../src/features/payments/index.js';
import { lockUsers } from '../../src/platform/calls/work.js';
import { eventually } from '../support/backgroundWork.js';
import { createRace, holdPlace } from '../support/events.js';
import { openCheckout, startTestGateway } from '../support/gateway.js';
import { startTestServer } from '../support/server.js';
import { inboxOf, SUITE_STARTS_AT } from '../support/suite.js';

// The embedded database would take half a minute to open 2,000.
const ABANDONED = process.env.TEST_DATABASE_URL ? 2000 : 250;

/** Each test leaves a backlog, so each has a server of its own. */
async function openShop(t) {
  const gateway = await startTestGateway();
  const server = await startTestServer(
    { ...gateway.environment, LOG_LEVEL: 'silent' },
    { startsAt: SUITE_STARTS_AT },
  );
  server.clock.freeze();
  t.after(() => server.close().then(gateway.close));

  async function openTopUp() {
    const rider = await server.rider();
    const { payment } = await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 50_000 });
    await openCheckout(payment);
    return { rider, payment, ref: payment.providerRef };
  }

  async function abandonCheckouts(count) {
    const { id: userId } = await server.rider();
    const order = {
      userId,
      purpose: 'topup',
      networkCode: 'jogja_bus',
      description: 'Sample',
      amountIdr: 10_000,
    };
    await server.transact(async (work) => {
      for (const payment of await startPayments(work, Array(count).fill(order)))
        await watchCheckout(work, payment, 'en');
    });
  }

  /** One payment goes back a rupiah at a time. */
  async function refundMany(count) {
    const {
      rider,
      payment: { id },
      ref,
    } = await openTopUp();
    await gateway.settle(ref);
    await server.transact(async (work) => {
      await lockUsers(work, [rider.id]);
      const [payment] = await findPayments(work.db, [id]);
      await refundPayments(work, Array(count).fill({ payment, amountIdr: 1, reason: 'event_cancelled' }));
    });
    const admin = await server.admin();
    return { unsent: async () => (await admin.getAnyPayment({ id })).unsentRefundIdr };
  }

  /** How many other calls reached the gateway between `action` and its first call about this payment. */
  async function callsAheadOf(ref, action) {
    await action();
    const from = gateway.calls.length;
    const place = () =>
      gateway.calls.findLastIndex(
        ({ path, body }) => path.endsWith(ref) || (body?.refundId && body.providerRef === ref),
      );
    await eventually(() => place() >= 0);
    return place() - from;
  }

  return { server, gateway, openTopUp, abandonCheckouts, refundMany, callsAheadOf };
}

test(`behind ${ABANDONED} abandoned checkouts, a payer who comes back is asked about first`, async (t) => {
  const { server, gateway, openTopUp, abandonCheckouts, callsAheadOf } = await openShop(t);
  await abandonCheckouts(ABANDONED);
  const { rider, payment, ref } = await openTopUp();
  await gateway.settle(ref, 'paid', { deliveries: [] });
  gateway.delayMs = 3500;
  server.clock.advance(MINUTE_MS);
  await eventually(() => gateway.calls.length > 1);

  assert.ok((await callsAheadOf(ref, () => fetch(gateway.checkouts.get(ref).returnUrl))) < 100);
  await eventually(async () => (await rider.getPayment(payment)).status === 'paid');
});

test(`behind ${ABANDONED} abandoned checkouts, one who paid in time keeps the entry`, async (t) => {
  const { server, gateway, abandonCheckouts } = await openShop(t);
  await abandonCheckouts(ABANDONED);
  server.clock.advance(SECOND_MS);
  const [event, payer, idler] = await Promise.all([createRace(server), server.rider(), server.rider()]);
  const { registration, payment } = await holdPlace(payer, event);
  await holdPlace(idler, event);
  await openCheckout(payment);
  await gateway.settle(payment.providerRef, 'paid', { deliveries: [] });

  gateway.delayMs = 3500;
  server.clock.advance(30 * MINUTE_MS - 10 * SECOND_MS);
  await eventually(() => gateway.calls.length > 1);
  server.clock.advance(2 * MINUTE_MS);
  await eventually(async () => (await inboxOf(idler)).includes('payment_failed'));

  gateway.delayMs = 0;
  const status = async () => (await payer.getRegistration(registration)).status;
  await eventually(async () => (await status()) !== 'pending_payment', 2 * MINUTE_MS);
  assert.equal(await status(), 'confirmed');
});

test('a lone refund does not wait behind 5,000', async (t) => {
  const { gateway, openTopUp, refundMany, callsAheadOf } = await openShop(t);
  const { rider, payment, ref } = await openTopUp();
  await rider.abandonPayment(payment);
  gateway.interfere = ({ body }) => void (gateway.delayMs = body?.refundId ? 3500 : 0);
  await refundMany(5000);
  await eventually(() => gateway.refunds.size > 0);

  assert.ok((await callsAheadOf(ref, () => gateway.settle(ref))) < 40);
});

test('refunds that the gateway takes 4.1 seconds to accept are sent once, and marked sent', async (t) => {
  const { gateway, refundMany } = await openShop(t);
  gateway.interfere = ({ body }) => void (gateway.delayMs = body?.refundId ? 4100 : 0);
  const { unsent } = await refundMany(120);
  await eventually(async () => (await unsent()) < 120);

  gateway.interfere = () => void (gateway.delayMs = 0);
  await eventually(async () => (await unsent()) === 0);
  assert.equal(gateway.calls.filter(({ body }) => body?.refundId).length, 120);
});
