import { formatIdr, html } from '@bus-ticket-running/text';
import { checkoutWords } from '@bus-ticket-running/text/checkout';

const STYLE = html`<style>
  main {
    display: grid;
    gap: 16px;
    max-width: 420px;
    margin: 4vh auto;
    text-align: center;
  }
  .card,
  form {
    display: grid;
    gap: 12px;
  }
  .amount {
    color: #c9a84c;
    font-size: 34px;
    font-weight: 800;
  }
  button {
    min-height: 50px;
    border: 1px solid #ffffff57;
    border-radius: 25px;
    background: none;
    color: inherit;
    font: inherit;
    font-weight: 700;
    cursor: pointer;
  }
  button[value='paid'] {
    border: 0;
    background: linear-gradient(90deg, #c9a84c, #e8c76b);
    color: #000;
  }
  [role='alert'] {
    color: #e77777;
  }
  a {
    padding: 12px;
    font-weight: 700;
  }
  button:active {
    opacity: 0.7;
  }
</style>`;

// Posting the form itself would add a step to the history of the web app that frames this page.
const script = (nonce) =>
  html`<script nonce="${nonce}">
    addEventListener('submit', (event) => {
      event.preventDefault();
      fetch('', { method: 'POST', body: new URLSearchParams({ status: event.submitter.value }) }).then(
        () => location.reload(),
        () => (document.querySelector('[role=alert]').hidden = false),
      );
    });
  </script>`;

const summary = ({ purpose, description, amountIdr }, language) =>
  html`<div class="card">
    <p class="label">${checkoutWords[language][purpose]}</p>
    <p>${description}</p>
    <p class="amount">${formatIdr(amountIdr, language)}</p>
  </div>`;

/** What the payer sees on our side of a real gateway: the outcome, the wait for it, or that it is down. */
export function statusPage(payment, { language, isUnavailable }) {
  const words = checkoutWords[language];
  const isPending = payment.status === 'pending';
  const again = `/checkout/${payment.providerRef}?lang=${language}`;
  const body = html`<h1>${words.payment}</h1>
    ${summary(payment, language)}
    <p role="status">${isUnavailable ? words.unavailable : words[payment.status]}</p>
    ${isPending && html`<a href="${again}">${isUnavailable ? words.retry : words.reopen}</a>`}
    ${isPending && !isUnavailable && html`<meta http-equiv="refresh" content="3" />`}`;
  return { title: words.payment, language, style: STYLE, body };
}

/** The demo's checkout. `isSent`: the payer has chosen, and the webhook is on its way. */
export function checkoutPage(payment, { language, isSent }) {
  const words = checkoutWords[language];
  const choice = html`<form method="post">
    <p role="alert" hidden>${words.notSent}</p>
    <button name="status" value="paid">${words.pay}</button>
    <button name="status" value="failed">${words.decline}</button>
  </form>`;
  const waiting = html`<meta http-equiv="refresh" content="1" />
    <p role="status">${words.sent}</p>`;
  const whilePending = isSent ? waiting : choice;
  const body = html`<h1>${words.title}</h1>
    ${summary(payment, language)}
    ${payment.status === 'pending' ? whilePending : html`<p role="status">${words[payment.status]}</p>`}
    <p class="quiet">${words.note}</p>`;
  return { title: words.title, language, style: STYLE, body, script };
}
