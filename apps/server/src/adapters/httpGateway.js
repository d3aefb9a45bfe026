import { endpoints } from '@bus-ticket-running/contract';
import { z } from 'zod';
import { SafeAddress } from '../platform/setup/environment.js';
import { gatewayPages } from './gatewayPages.js';
import { callService } from './outgoing.js';

const CreatedCheckout = z.object({ checkoutUrl: SafeAddress.transform((url) => new URL(url).href) });
const CheckoutState = endpoints.receivePaymentNotice.body.pick({ status: true, amountIdr: true });

function read(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Error(`The payment gateway's reply lacks a good ${Object.keys(schema.shape).join(' or ')}`);
  }
}

/** The operator's gateway, by the contract in docs/payment-gateway.md. */
export function createHttpGateway({ url, key, pageOrigins }, watch) {
  const authorization = `Bearer ${key}`;
  const send = (path, request) => callService('The payment gateway', url + path, request);
  const post = (path, idempotencyKey, body, signal) =>
    send(path, {
      method: 'POST',
      headers: { authorization, 'content-type': 'application/json', 'idempotency-key': idempotencyKey },
      body: JSON.stringify(body),
      signal,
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
    refund: watch('gateway_refund', ({ id, providerRef, amountIdr }, signal) =>
      post('/refunds', id, { refundId: id, providerRef, amountIdr }, signal),
    ),
  };
}
