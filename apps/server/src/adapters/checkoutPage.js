import { formatIdr, html } from '@bus-ticket-running/text';

const WORDS = {
  en: {
    title: 'Demo checkout',
    note: 'This page stands in for a payment provider. No real money moves.',
    topup: 'Top up',
    ticket: 'Ticket',
    event: 'Event entry',
    pay: 'Pay',
    decline: 'Decline',
    sent: 'Sent. Waiting for confirmation…',
    paid: 'Paid. You can return to the app.',
    failed: 'This payment was not completed.',
    refunded: 'This payment was refunded.',
  },
  id: {
    title: 'Pembayaran demo',
    note: 'Halaman ini menggantikan penyedia pembayaran. Tidak ada uang sungguhan.',
    topup: 'Isi saldo',
    ticket: 'Tiket',
    event: 'Pendaftaran event',
    pay: 'Bayar',
    decline: 'Tolak',
    sent: 'Terkirim. Menunggu konfirmasi…',
    paid: 'Lunas. Silakan kembali ke aplikasi.',
    failed: 'Pembayaran ini tidak diselesaikan.',
    refunded: 'Dana pembayaran ini sudah dikembalikan.',
  },
};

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
  button:active {
    opacity: 0.7;
  }
</style>`;

// Posting the form itself would add a step to the history of the web app that frames this page.
const script = (nonce) =>
  html`<script nonce="${nonce}">
    addEventListener('submit', async (event) => {
      event.preventDefault();
      await fetch('', { method: 'POST', body: new URLSearchParams({ status: event.submitter.value }) });
      location.reload();
    });
  </script>`;

/** @param isSent the payer has chosen, and the webhook is on its way */
export function checkoutPage(payment, { language, isSent }) {
  const words = WORDS[language];
  const choice = html`<form method="post">
    <button name="status" value="paid">${words.pay}</button>
    <button name="status" value="failed">${words.decline}</button>
  </form>`;
  const waiting = html`<meta http-equiv="refresh" content="1" />
    <p role="status">${words.sent}</p>`;
  const whilePending = isSent ? waiting : choice;
  const body = html`<h1>${words.title}</h1>
    <div class="card">
      <p class="label">${words[payment.purpose]}</p>
      <p>${payment.description}</p>
      <p class="amount">${formatIdr(payment.amountIdr, language)}</p>
    </div>
    ${payment.status === 'pending' ? whilePending : html`<p role="status">${words[payment.status]}</p>`}
    <p class="quiet">${words.note}</p>`;
  return { title: words.title, language, style: STYLE, body, script };
}
