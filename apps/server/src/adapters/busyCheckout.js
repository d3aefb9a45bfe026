import { html } from '@bus-ticket-running/text';
import { checkoutWords } from '@bus-ticket-running/text/checkout';
import { sendPage } from '../platform/http/page.js';
import { CHECKOUT } from './checkoutRequest.js';

/** Serves a gateway's pages so that a payer who meets a rate limit gets a page, which tries again by itself. */
export const withBusyPage = (checkoutPages) => async (http, options) => {
  http.setErrorHandler((error, request, reply) => {
    if (error.code !== 'too_many_attempts') throw error;
    const language = CHECKOUT.querystring.parse(request.query).lang;
    const words = checkoutWords[language];
    const body = html`<h1>${words.payment}</h1>
      <p role="status">${words.busy}</p>
      <meta http-equiv="refresh" content="${reply.getHeader('retry-after')}" />`;
    return sendPage(reply.code(error.status), { title: words.payment, language, body });
  });
  await checkoutPages(http, options);
};
