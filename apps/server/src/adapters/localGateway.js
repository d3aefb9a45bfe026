import formbody from '@fastify/formbody';
import { z } from 'zod';
import { sendPage } from '../platform/http/page.js';
import { checkoutPage } from './checkoutPage.js';
import { CHECKOUT, paymentOf } from './checkoutRequest.js';
import { signNotice } from './outgoing.js';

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
    await http.register(formbody);
    http.get('/checkout/:providerRef', { schema: CHECKOUT }, async (request, reply) => {
      const payment = await paymentOf(newCall(), request);
      return sendPage(
        reply,
        checkoutPage(payment, { language: request.query.lang, isSent: unsent.has(payment.providerRef) }),
      );
    });

    const body = z.object({ status: z.enum(['paid', 'failed']) });
    http.post('/checkout/:providerRef', { schema: { ...CHECKOUT, body } }, async (request, reply) => {
      const { providerRef, amountIdr } = await paymentOf(newCall(), request);
      sendLater(http, { providerRef, amountIdr, status: request.body.status });
      return reply.redirect(`/checkout/${providerRef}?lang=${request.query.lang}`, 303);
    });
  }

  return {
    checkoutPages,
    /** No money was taken, so there is none to send back. */
    refund: async () => 'succeeded',
    /** Delivers what was paid just before a shutdown. */
    close: () => Promise.all([...unsent.values()].map((send) => send?.())),
  };
}
