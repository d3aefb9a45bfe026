import { askAboutCheckoutNow, rememberCheckoutPage, watchCheckout } from '../features/payments/index.js';
import { sendPage } from '../platform/http/page.js';
import { statusPage } from './checkoutPage.js';
import { CHECKOUT, paymentOf } from './checkoutRequest.js';

function orderOf({ providerRef, amountIdr, description, expiresAt }, { origin, language }) {
  return {
    providerRef,
    amountIdr,
    currency: 'IDR',
    description,
    expiresAt,
    language,
    webhookUrl: `${origin}/payments/webhook`,
    returnUrl: `${origin}/checkout/${providerRef}/return?lang=${language}`,
  };
}

/** A payment's `checkoutUrl` is ours. Opening it makes the gateway's checkout and sends the payer there. */
export async function gatewayPages(http, { newCall, createCheckout }) {
  /** The gateway's page for this payment, or null if it cannot be had now. */
  async function findPage(call, payment, { origin, language }) {
    // Noted first, so that no checkout can exist that we would not ask about.
    const known = await call.transact((work) => watchCheckout(work, payment, language));
    if (known.pageUrl) return known.pageUrl;
    const pageUrl = await createCheckout(orderOf(payment, { origin, language: known.language })).catch(
      (err) => {
        call.log.error({ err }, 'Could not open a checkout');
        return null;
      },
    );
    if (pageUrl) await rememberCheckoutPage(call, payment, pageUrl);
    return pageUrl;
  }

  http.get('/checkout/:providerRef', { schema: CHECKOUT }, async (request, reply) => {
    const call = newCall();
    const language = request.query.lang;
    const payment = await paymentOf(call, request);
    const isPayable = payment.status === 'pending' && call.now < Date.parse(payment.expiresAt);
    if (!isPayable) return sendPage(reply, statusPage(payment, { language }));

    const origin = call.settings.publicUrl ?? `${request.protocol}://${request.host}`;
    const pageUrl = await findPage(call, payment, { origin, language });
    if (!pageUrl) return sendPage(reply.code(503), statusPage(payment, { language, isUnavailable: true }));
    return reply.header('cache-control', 'no-store').redirect(pageUrl, 303);
  });

  // Coming back proves nothing: it only makes us ask the gateway sooner.
  http.get('/checkout/:providerRef/return', { schema: CHECKOUT }, async (request, reply) => {
    const call = newCall();
    const payment = await paymentOf(call, request);
    if (payment.status === 'pending') await call.transact((work) => askAboutCheckoutNow(work, payment));
    return sendPage(reply, statusPage(payment, { language: request.query.lang }));
  });
}
