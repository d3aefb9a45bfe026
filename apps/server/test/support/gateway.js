import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { html } from '@bus-ticket-running/text';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { signNotice } from '../../src/adapters/outgoing.js';
import { newSigningSecret } from '../../src/platform/setup/dataFolder.js';
import { PROVIDERS } from './providers.js';

/**
 * A payment gateway on loopback that keeps to docs/payment-gateway.md and misbehaves on request.
 *
 * With a `provider`, a key of `PROVIDERS`, it treats refunds as that provider would by the time that `now` gives.
 * Without one it has only the calls that a gateway must have, and every refund succeeds at once.
 *
 * - `environment`: the settings that point a server at it.
 * - `checkouts` by `providerRef` and `refunds` by `refundId`: its own books. `calls`: every API request.
 * - `settle(providerRef, status, {deliveries, to, channel})`: the payer pays or is declined, once their
 *   `checkoutUrl` has been opened. A webhook goes after each delay in `deliveries`: `[]` loses it, `[0, 0, 500]` repeats it.
 * - `endRefund(refundId, refundStatus)`: a pending refund has `succeeded` or `failed`.
 * - `notify(providerRef, {to})`: one webhook now. Gives its HTTP status, or null if nobody answered.
 * - `interfere`: set it to `(call) => fault`. A status answers with that and does nothing, `'hang'` never
 *   answers, and `'drop'` does the work but loses the reply.
 * - `delayMs`: how long it takes to reply, once it has done the work.
 */
export async function startTestGateway({
  webhookSecret = newSigningSecret(),
  provider,
  now = Date.now,
} = {}) {
  const key = randomUUID();
  const checkouts = new Map();
  const refunds = new Map();
  const refusedIds = new Set();
  const firstBodies = new Map();
  const http = Fastify({ forceCloseConnections: true });

  async function notify(providerRef, { to } = {}) {
    const { status, amountIdr, webhookUrl } = checkouts.get(providerRef);
    const request = signNotice(webhookSecret, { providerRef, status, amountIdr });
    return fetch(to ? `${to}/payments/webhook` : webhookUrl, {
      method: 'POST',
      ...request,
      signal: AbortSignal.timeout(10_000),
    })
      .then((response) => response.text().then(() => response.status))
      .catch(() => null);
  }

  async function settle(providerRef, status = 'paid', { deliveries = [0], to, channel = 'gopay' } = {}) {
    const checkout = checkouts.get(providerRef);
    if (checkout.status !== 'paid') Object.assign(checkout, { status, channel, settledAt: now() });
    return Promise.all(deliveries.map((delayMs) => sleep(delayMs).then(() => notify(providerRef, { to }))));
  }

  function refuse({ refundId, providerRef, amountIdr }) {
    const checkout = checkouts.get(providerRef);
    if (!refusedIds.has(refundId)) checkout.refusedIdr = (checkout.refusedIdr ?? 0) + amountIdr;
    refusedIds.add(refundId);
  }

  function endRefund(refundId, refundStatus) {
    const refund = refunds.get(refundId);
    if (refund.refundStatus !== 'pending') return;
    refund.refundStatus = refundStatus;
    if (refundStatus !== 'failed') return;
    checkouts.get(refund.providerRef).refundedIdr -= refund.amountIdr;
    refuse(refund);
  }

  const stateOfRefund = (refundId) =>
    gateway.provider ? { refundStatus: refunds.get(refundId).refundStatus } : {};

  async function api(scope) {
    scope.addHook('preHandler', async (request, reply) => {
      const { method, url: path, body, headers } = request;
      if (headers.authorization !== `Bearer ${key}`) return reply.code(401).send();
      const call = { method, path, body, idempotencyKey: headers['idempotency-key'] };
      gateway.calls.push(call);
      const fault = gateway.interfere(call);
      if (fault === 'hang') return reply.hijack();
      if (typeof fault === 'number') return reply.code(fault).send();
      if (fault === 'drop') request.socket.destroy();
      if (method !== 'POST') return;
      if (!firstBodies.has(call.idempotencyKey)) firstBodies.set(call.idempotencyKey, JSON.stringify(body));
      if (firstBodies.get(call.idempotencyKey) !== JSON.stringify(body)) return reply.code(422).send();
    });

    scope.addHook('onSend', async () => {
      if (gateway.delayMs > 0) await sleep(gateway.delayMs, null, { ref: false });
    });

    scope.post('/checkouts', async ({ body }) => {
      if (!checkouts.has(body.providerRef)) checkouts.set(body.providerRef, { ...body, status: 'pending' });
      return { checkoutUrl: `${gateway.url}/pay/${body.providerRef}` };
    });
    scope.get('/checkouts/:providerRef', async ({ params }, reply) => {
      const { status, amountIdr } = checkouts.get(params.providerRef) ?? {};
      return status ? { status, amountIdr } : reply.code(404).send();
    });
    scope.post('/refunds', async ({ body }, reply) => {
      if (refunds.has(body.refundId)) return stateOfRefund(body.refundId);
      const checkout = checkouts.get(body.providerRef);
      const refundedIdr = (checkout?.refundedIdr ?? 0) + body.amountIdr;
      if (checkout?.status !== 'paid' || refundedIdr > checkout.amountIdr) return reply.code(409).send();
      const paid = { channel: checkout.channel, ageMs: now() - checkout.settledAt, now: now() };
      const refundStatus = PROVIDERS[gateway.provider]?.(paid) ?? 'succeeded';
      if (refundStatus === 'never') {
        refuse(body);
        return reply.code(422).send();
      }
      if (refundStatus === 'later') return reply.code(503).send();
      checkout.refundedIdr = refundedIdr;
      refunds.set(body.refundId, { ...body, refundStatus });
      return stateOfRefund(body.refundId);
    });
    scope.get('/refunds/:refundId', async ({ params: { refundId } }, reply) =>
      gateway.provider && refunds.has(refundId) ? stateOfRefund(refundId) : reply.code(404).send(),
    );
    scope.post('/checkouts/:providerRef/cancel', async ({ params }, reply) => {
      const checkout = checkouts.get(params.providerRef);
      if (!gateway.provider || !checkout) return reply.code(404).send();
      if (checkout.status === 'pending') Object.assign(checkout, { status: 'failed', isCancelled: true });
      return {};
    });
  }

  await http.register(api, { prefix: '/api' });
  await http.register(formbody);
  http.get('/pay/:providerRef', ({ params }, reply) => {
    const { description, amountIdr } = checkouts.get(params.providerRef);
    const page = html`<!doctype html>
      <html lang="en">
        <title>Test gateway</title>
        <form method="post" style="padding: 16px; background: white">
          <p>Test gateway: ${description}, ${amountIdr} IDR</p>
          <button name="status" value="paid">Pay</button>
          <button name="status" value="failed">Decline</button>
        </form>
      </html>`;
    return reply.type('text/html; charset=utf-8').send(String(page));
  });
  http.post('/pay/:providerRef', async ({ params, body }, reply) => {
    if (checkouts.get(params.providerRef).isCancelled) return reply.code(410).send('Cancelled');
    await settle(params.providerRef, body.status, { deliveries: gateway.pageDeliveries });
    return reply.redirect(checkouts.get(params.providerRef).returnUrl, 303);
  });

  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const gateway = {
    url,
    environment: {
      PAYMENT_GATEWAY_URL: `${url}/api`,
      PAYMENT_GATEWAY_KEY: key,
      PAYMENT_WEBHOOK_SECRET: webhookSecret,
    },
    checkouts,
    refunds,
    provider,
    calls: [],
    interfere: () => null,
    delayMs: 0,
    /** The `deliveries` of a payment made on its own page. */
    pageDeliveries: [0],
    settle,
    notify,
    endRefund,
    close: () => http.close(),
  };
  return gateway;
}

/** Opens a payment's `checkoutUrl` as a payer would, without following it to the gateway's page. */
export async function openCheckout({ checkoutUrl }) {
  const response = await fetch(checkoutUrl, { redirect: 'manual' });
  return { status: response.status, location: response.headers.get('location'), page: await response.text() };
}
