import { endpoints } from '@bus-ticket-running/contract';
import { z } from 'zod';
import { SafeAddress } from '../platform/setup/environment.js';
import { gatewayPages } from './gatewayPages.js';
import { callService } from './outgoing.js';

const CreatedCheckout = z.object({ checkoutUrl: SafeAddress.transform((url) => new URL(url).href) });
const CheckoutState = endpoints.receivePaymentNotice.body.pick({ status: true, amountIdr: true });
const RefundState = z.object({ refundStatus: z.enum(['pending', 'succeeded', 'failed']) });

const NEVER_REFUNDABLE = 422;
/** The gateway has no such record, or no such call. */
const UNKNOWN = [404, 405, 501];

function read(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Error(`The payment gateway's reply lacks a good ${Object.keys(schema.shape).join(' or ')}`);
  }
}

/** The operator's gateway, by the contract in docs/payment-gateway.md. */
export function createHttpGateway({ url, key, pageOrigins, timeoutMs }, watch) {
  const authorization = `Bearer ${key}`;
  const send = (path, request) => callService('The payment gateway', url + path, { timeoutMs, ...request });
  const post = (path, idempotencyKey, body, options) =>
    send(path, {
      method: 'POST',
      headers: { authorization, 'content-type': 'application/json', 'idempotency-key': idempotencyKey },
      body: JSON.stringify(body),
      ...options,
    });

  /** Gives the address of the page that takes the money. */
  const createCheckout = watch('gateway_checkout', async (order) => {
    const { text } = await post('/checkouts', order.providerRef, order);
    return read(CreatedCheckout, text).checkoutUrl;
  });

  return {
    pageOrigins,
    checkoutPages: (http, { newCall }) => gatewayPages(http, { newCall, createCheckout }),
    /** Gives `{status, amountIdr}`, or null for a checkout that the gateway never made. */
    askStatus: watch('gateway_status', async (providerRef, signal) => {
      const request = { headers: { authorization }, expected: [404], signal };
      const { status, text } = await send(`/checkouts/${providerRef}`, request);
      return status === 404 ? null : read(CheckoutState, text);
    }),
    cancelCheckout: watch('gateway_cancel', (providerRef, signal) =>
      post(`/checkouts/${providerRef}/cancel`, `cancel_${providerRef}`, {}, { expected: UNKNOWN, signal }),
    ),
    /** Gives `pending`, `succeeded` or `failed`. */
    refund: watch('gateway_refund', async ({ id, providerRef, amountIdr }, signal) => {
      const order = { refundId: id, providerRef, amountIdr };
      const { status, text } = await post('/refunds', id, order, { expected: [NEVER_REFUNDABLE], signal });
      if (status === NEVER_REFUNDABLE) return 'failed';
      // A reply that does not name the field may be anything, also not JSON.
      return text.includes('"refundStatus"') ? read(RefundState, text).refundStatus : 'succeeded';
    }),
    /** Gives the same, or null for a refund that the gateway does not know. */
    askRefund: watch('gateway_refund_status', async (id, signal) => {
      const { status, text } = await send(`/refunds/${id}`, {
        headers: { authorization },
        expected: UNKNOWN,
        signal,
      });
      return UNKNOWN.includes(status) ? null : read(RefundState, text).refundStatus;
    }),
  };
}
