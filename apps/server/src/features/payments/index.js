import { transactional } from '../../platform/http/index.js';
import { paymentInvariants } from './invariants.js';
import { abandonPayment, overduePaymentSweep } from './lifeCycle.js';
import { createCheckoutQueue } from './openCheckouts.js';
import { anonymisePayments, exportPayments } from './personalData.js';
import { getPayment, getPaymentWithRefunds, listAllPayments, listPayments } from './queries.js';
import { createRefundQueue } from './refundQueue.js';
import { createNoticeQueue, createWebhook } from './webhook.js';

export { settleCancelled } from './cancelling.js';
export { changeRefunds } from './changes.js';
export { recordCashPayment, startPayments } from './lifeCycle.js';
export { askAboutCheckoutNow, rememberCheckoutPage, watchCheckout } from './openCheckouts.js';
export { addPaymentPurposes } from './purposes.js';
export {
  findOpenRefunds,
  findPaymentByRef,
  findPayments,
  findPendingPayments,
  findRefunds,
  getAnyPayment,
  presentPayment,
  toCheckout,
} from './queries.js';
export { refundPayments } from './refunds.js';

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
    queues: [createCheckoutQueue(transact, applyNotice), createRefundQueue(transact)],
    sweeps: [overduePaymentSweep],
    invariants: paymentInvariants,
    eraseUser: anonymisePayments,
    exportUser: exportPayments,
  };
}
