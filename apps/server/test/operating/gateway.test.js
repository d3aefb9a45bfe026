import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import { openCheckout, startTestGateway } from '../support/gateway.js';
import { inboxOf, startSuiteServer } from '../support/suite.js';

const gateway = await startTestGateway();
const server = await startSuiteServer({ ...gateway.environment, LOG_LEVEL: 'silent' });
after(gateway.close);
beforeEach(() => (gateway.interfere = () => null));

/** The server's own timers also sweep, and may be the ones that took the work. */
async function sweepUntil(isDone) {
  for (let turn = 0; turn < 200; turn += 1) {
    await server.sweep();
    if (await isDone()) return;
    await sleep(25);
  }
  assert.fail('The sweeps did not get there');
}

async function startTopUp({ isOpened = true } = {}) {
  const rider = await server.rider();
  const { payment } = await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 50_000 });
  if (isOpened) await openCheckout(payment);
  const ref = payment.providerRef;
  const status = async () => (await rider.getPayment(payment)).status;
  return {
    rider,
    payment,
    ref,
    status,
    becomes: (wanted) => sweepUntil(async () => (await status()) === wanted),
    totalIdr: async () => (await rider.getPass()).totalIdr,
    calls: (method) =>
      gateway.calls.filter((call) => call.method === method && JSON.stringify(call).includes(ref)),
    isWatched: async () =>
      Boolean(
        await server.db
          .selectFrom('openCheckouts')
          .select('paymentId')
          .where('paymentId', '=', payment.id)
          .executeTakeFirst(),
      ),
  };
}

test('opening a checkout sends the payer to the gateway, and repeated webhooks credit once', async () => {
  const { payment, ref, totalIdr, calls } = await startTopUp({ isOpened: false });
  assert.deepEqual(calls('POST'), []);
  for (const language of ['id', 'en']) {
    const { status, location } = await openCheckout({
      checkoutUrl: `${payment.checkoutUrl}?lang=${language}`,
    });
    assert.deepEqual([status, location], [303, `${gateway.url}/pay/${ref}`]);
  }
  assert.equal(calls('POST').length, 1);
  assert.deepEqual(calls('POST')[0].body, {
    providerRef: ref,
    amountIdr: 50_000,
    currency: 'IDR',
    description: 'Trans Jogja',
    expiresAt: payment.expiresAt,
    language: 'id',
    webhookUrl: `${server.url}/payments/webhook`,
    returnUrl: `${server.url}/checkout/${ref}/return?lang=id`,
  });
  assert.deepEqual(await gateway.settle(ref, 'paid', { deliveries: [0, 0, 30] }), [200, 200, 200]);
  assert.equal(await totalIdr(), 50_000);
  assert.match((await openCheckout(payment)).page, /Paid\. You can return/);
  assert.deepEqual((await server.anonymous.getHealth()).checkoutOrigins, [gateway.url]);
});

test('beside a gateway there is no local checkout to press', async () => {
  const { payment, status } = await startTopUp();
  const pressed = await fetch(payment.checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ status: 'paid' }),
  });
  assert.deepEqual([pressed.ok, await status()], [false, 'pending']);
});

test('a checkout is tried again under one key after a timeout and a lost reply', async () => {
  const { payment, ref, calls } = await startTopUp({ isOpened: false });
  const faults = ['hang', 'drop'];
  gateway.interfere = ({ method }) => method === 'POST' && faults.shift();
  assert.equal((await openCheckout(payment)).status, 303);
  assert.deepEqual(
    calls('POST').map((call) => call.idempotencyKey),
    [ref, ref, ref],
  );
});

test('a gateway that is down, refuses or talks nonsense gives a page that offers another try', async () => {
  for (const [fault, tries] of [
    [503, 3],
    [400, 1],
    [200, 1],
    [302, 1],
  ]) {
    const { payment, status, calls } = await startTopUp({ isOpened: false });
    gateway.interfere = () => fault;
    const opened = await openCheckout(payment);
    assert.deepEqual([opened.status, calls('POST').length, await status()], [503, tries, 'pending']);
    assert.match(opened.page, /cannot be reached[^]*Try again/);

    gateway.interfere = () => null;
    assert.equal((await openCheckout({ checkoutUrl: `${payment.checkoutUrl}?lang=id` })).status, 303);
    assert.deepEqual(calls('POST').at(-1), calls('POST')[0]);
  }
});

test('a payment or a decline whose webhook was lost is found', async () => {
  const [paid, declined] = [await startTopUp(), await startTopUp()];
  await gateway.settle(paid.ref, 'paid', { deliveries: [] });
  await gateway.settle(declined.ref, 'failed', { deliveries: [] });
  await server.sweep();
  assert.equal(await paid.status(), 'pending');

  server.clock.advance(15 * SECOND_MS);
  await paid.becomes('paid');
  await declined.becomes('failed');
  assert.equal(await gateway.notify(paid.ref), 200);
  assert.deepEqual([await paid.totalIdr(), await inboxOf(paid.rider)], [50_000, ['payment_paid']]);
  await sweepUntil(async () => !(await paid.isWatched()));
});

test('coming back from the gateway asks it at once, and proves nothing by itself', async () => {
  const { ref, status, becomes, calls } = await startTopUp();
  const comeBack = async () => (await fetch(gateway.checkouts.get(ref).returnUrl)).text();
  assert.match(await comeBack(), /Waiting for confirmation/);
  await sweepUntil(() => calls('GET').length === 1);
  assert.equal(await status(), 'pending');
  await gateway.settle(ref, 'paid', { deliveries: [] });
  await comeBack();
  await becomes('paid');
});

test('the gateway is asked a last time just before the deadline', async () => {
  const { ref, becomes, calls } = await startTopUp();
  server.clock.advance(29 * MINUTE_MS);
  await sweepUntil(() => calls('GET').length === 1);
  await gateway.settle(ref, 'paid', { deliveries: [] });
  server.clock.advance(50 * SECOND_MS);
  await becomes('paid');
});

test('a payment outlives its deadline only while the last answer is missing, and by five minutes at most', async () => {
  const [answered, unanswered] = [await startTopUp(), await startTopUp()];
  gateway.interfere = ({ path }) => path.includes(unanswered.ref) && 503;
  server.clock.advance(30 * MINUTE_MS - 10 * SECOND_MS);
  await server.sweep();
  server.clock.advance(10 * SECOND_MS);
  assert.deepEqual([await answered.status(), await unanswered.status()], ['failed', 'pending']);
  assert.match((await openCheckout(unanswered.payment)).page, /Waiting for confirmation/);

  server.clock.advance(5 * MINUTE_MS - 1);
  await server.sweep();
  assert.equal(await unanswered.status(), 'pending');
  server.clock.advance(1);
  await server.sweep();
  assert.deepEqual(await inboxOf(unanswered.rider), ['payment_failed']);
});

test('late money with no webhook goes back once, though the gateway fails and loses a reply', async () => {
  const { ref, becomes, totalIdr, isWatched } = await startTopUp();
  gateway.interfere = ({ path }) => path.includes(ref) && 400;
  server.clock.advance(10 * DAY_MS);
  await becomes('failed');
  await gateway.settle(ref, 'paid', { deliveries: [] });
  assert.ok(await isWatched(), 'a gateway that gave no answer is never given up on');

  const faults = [500, 'drop'];
  gateway.interfere = ({ path }) => path.endsWith('/refunds') && faults.shift();
  server.clock.advance(HOUR_MS);
  await becomes('refunded');
  const sent = () => gateway.calls.filter(({ body }) => body?.refundId && body.providerRef === ref);
  for (const attempts of [1, 2, 3]) {
    await sweepUntil(() => sent().length === attempts);
    server.clock.advance(MINUTE_MS);
  }
  assert.equal(new Set(sent().map((call) => call.idempotencyKey)).size, 1);
  assert.deepEqual([gateway.checkouts.get(ref).refundedIdr, await totalIdr()], [50_000, 0]);
});

test('an answer with another amount credits nothing', async () => {
  const { ref, status, calls, isWatched } = await startTopUp();
  Object.assign(gateway.checkouts.get(ref), { status: 'paid', amountIdr: 10_000 });
  server.clock.advance(15 * SECOND_MS);
  await sweepUntil(() => calls('GET').length === 1);
  await sleep(100);
  assert.deepEqual([await status(), await isWatched()], ['pending', true]);
});

test('a checkout that nobody pays is dropped after a week', async () => {
  const { isWatched, calls } = await startTopUp();
  server.clock.advance(7 * DAY_MS);
  await sweepUntil(() => calls('GET').length === 1);
  assert.ok(await isWatched());
  server.clock.advance(HOUR_MS);
  await sweepUntil(async () => !(await isWatched()));
});
