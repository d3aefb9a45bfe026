import formbody from '@fastify/formbody';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { findPaymentByRef, presentPayment } from '../features/payments/index.js';
import { sendPage } from '../platform/http/page.js';
import { newId } from '../platform/ids.js';
import { orNotFound } from '../platform/refusal.js';
import { checkoutPage } from './checkoutPage.js';

const CHECKOUT = {
  params: z.object({ providerRef: z.string().regex(/^[\w-]{1,100}$/) }),
  querystring: z.object({ lang: z.enum(['en', 'id']).catch('en') }),
};

/** The headers and body with which a provider posts a notice to `/payments/webhook`. */
export function signNotice(webhookSecret, notice) {
  const [id, sentAt, body] = [newId(), new Date(), JSON.stringify(notice)];
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt / 1000)),
    'webhook-signature': new Webhook(webhookSecret).sign(id, sentAt, body),
  };
  return { headers, body };
}

/** Stands in for the payment provider: a checkout page whose outcome arrives by the real webhook. */
export function createLocalGateway({ webhookSecret, localPaymentDelayMs }) {
  const unsent = new Map();

  function sendLater(http, notice) {
    if (unsent.has(notice.providerRef)) return;
    async function send() {
      clearTimeout(timer);
      await http.inject({ method: 'POST', url: '/payments/webhook', ...signNotice(webhookSecret, notice) });
      unsent.delete(notice.providerRef);
    }
    const timer = localPaymentDelayMs === 'never' ? null : setTimeout(send, localPaymentDelayMs);
    unsent.set(notice.providerRef, timer && send);
  }

  async function checkoutPages(http, { newCall }) {
    async function findPayment({ params }) {
      const call = newCall();
      return presentPayment(call, orNotFound(await findPaymentByRef(call.db, params.providerRef)));
    }

    await http.register(formbody);
    http.get('/checkout/:providerRef', { schema: CHECKOUT }, async (request, reply) => {
      const payment = await findPayment(request);
      return sendPage(
        reply,
        checkoutPage(payment, { language: request.query.lang, isSent: unsent.has(payment.providerRef) }),
      );
    });

    const body = z.object({ status: z.enum(['paid', 'failed']) });
    http.post('/checkout/:providerRef', { schema: { ...CHECKOUT, body } }, async (request, reply) => {
      const { providerRef, amountIdr } = await findPayment(request);
      sendLater(http, { providerRef, amountIdr, status: request.body.status });
      return reply.redirect(`/checkout/${providerRef}?lang=${request.query.lang}`, 303);
    });
  }

  return {
    checkoutPages,
    /** No money was taken, so there is none to send back. */
    async refund() {},
    /** Delivers what was paid just before a shutdown. */
    close: () => Promise.all([...unsent.values()].map((send) => send?.())),
  };
}
