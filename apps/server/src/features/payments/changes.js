import { isAnyOf, updateMany } from '../../platform/database/index.js';
import { notify } from '../inbox/index.js';

/** Writes these payments' new state and puts a `kind` of message in each payer's inbox. */
export function saveAndTell(work, payments, kind, detailsOf) {
  const states = payments.map(({ id, status, failure, paidAt, refundedIdr }) => ({
    id,
    status,
    failure,
    paidAt,
    refundedIdr,
  }));
  const messages = payments.map((payment, index) => ({
    userId: payment.userId,
    kind,
    data: {
      paymentId: payment.id,
      purpose: payment.purpose,
      amountIdr: payment.amountIdr,
      ...detailsOf?.(payment, index),
    },
  }));
  markPaymentsStale(work, payments);
  return Promise.all([updateMany(work.db, 'payments', states), notify(work, messages)]);
}

export function markPaymentsStale(work, payments) {
  for (const { id, userId } of payments) {
    work.markStale(userId, 'payments', id);
    work.markStale(userId, 'pass');
  }
}

/** Makes one change to refunds of locked riders and, with a `kind`, puts that message in each one's inbox. */
export async function changeRefunds(work, refunds, change, kind) {
  if (refunds.length === 0) return;
  const ids = refunds.map((refund) => refund.id);
  await work.db.updateTable('refunds').set(change).where(isAnyOf('id', ids)).execute();
  for (const { userId } of refunds) {
    work.markStale(userId, 'payments');
    work.markStale(userId, 'pass');
  }
  if (!kind) return;
  await notify(
    work,
    refunds.map(({ id, userId, amountIdr }) => ({ userId, kind, data: { refundId: id, amountIdr } })),
  );
}
