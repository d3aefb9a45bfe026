import { SECOND_MS } from '@bus-ticket-running/rules';
import { transactional } from '../../platform/http/index.js';
import { paymentChecks } from './books.js';
import { abandonPayment, expireOverduePayments } from './lifeCycle.js';
import { askAboutOpenCheckouts } from './openCheckouts.js';
import { anonymisePayments, exportPayments } from './personalData.js';
import { getPayment, getPaymentWithRefunds, listAllPayments, listPayments } from './queries.js';
import { sendRefunds } from './refunds.js';
import { createNoticeQueue, createWebhook } from './webhook.js';

export { settleCancelled } from './cancelling.js';
export { recordCashPayment, startPayments } from './lifeCycle.js';
export { askAboutCheckoutNow, rememberCheckoutPage, watchCheckout } from './openCheckouts.js';
export {
  findPaymentByRef,
  findPayments,
  findPendingPayments,
  getAnyPayment,
  presentPayment,
  toCheckout,
} from './queries.js';
export { refundPayments } from './refunds.js';

/**
 * A feature sells something by naming a purpose in its `paymentPurposes`: `{onPaid, onFailed?}`, each
 * `(work, payments)`, called with the payers locked and inside the transaction that changes the status.
 */
export function paymentsFeature({ settings, transact }) {
  const applyNotice = createNoticeQueue(transact);
  return {
    routes: {
      listPayments,
      getPayment,
      abandonPayment: transactional(abandonPayment),
      receivePaymentNotice: createWebhook(settings.webhookSecret, applyNotice),
      listAllPayments,
      getAnyPayment: getPaymentWithRefunds,
    },
    sweeps: [
      { name: 'open checkouts', everyMs: SECOND_MS, run: (call) => askAboutOpenCheckouts(call, applyNotice) },
      { name: 'overdue payments', everyMs: 2 * SECOND_MS, run: expireOverduePayments },
      { name: 'refunds', everyMs: 2 * SECOND_MS, run: sendRefunds },
    ],
    bookChecks: paymentChecks,
    eraseUser: anonymisePayments,
    exportUser: exportPayments,
  };
}
