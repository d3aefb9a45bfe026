import { failPayments } from './lifeCycle.js';
import { findPayments } from './queries.js';
import { refundPayments } from './refunds.js';

/** For cancelled purchases, each `{paymentId, refundIdr}`: closes a pending payment, and refunds a paid one. */
export async function settleCancelled(work, purchases, reason) {
  const refundIdrOf = new Map(purchases.map(({ paymentId, refundIdr }) => [paymentId, refundIdr]));
  const payments = await findPayments(work.db, [...refundIdrOf.keys()].filter(Boolean));
  const unpaid = payments.filter((payment) => payment.status === 'pending');
  const refunds = payments
    .map((payment) => ({ payment, amountIdr: refundIdrOf.get(payment.id), reason }))
    .filter((refund) => refund.amountIdr > 0);
  await failPayments(work, unpaid, 'abandoned');
  await refundPayments(work, refunds);
}
