import { listsOfUser } from '../../platform/database/userRows.js';
import { failPayments } from './lifeCycle.js';
import { payments } from './queries.js';

const refundsOf = (db, userId) => (where) =>
  where('paymentId', 'in', db.selectFrom('payments').select('id').where('userId', '=', userId));

/** Payments stay for the accounts. Money that still arrives for a closed one goes back, as do unsent refunds. */
export async function anonymisePayments(work, userId) {
  const { db } = work;
  const pending = await payments(db).where('userId', '=', userId).where('status', '=', 'pending').execute();
  await failPayments(work, pending, 'abandoned');
  // An operator may have typed the reason.
  await db.updateTable('refunds').set({ reason: 'erased' }).where(refundsOf(db, userId)).execute();
}

export const exportPayments = async ({ db }, userId) => ({
  ...(await listsOfUser(db, userId, {
    payments: [
      'payments',
      'id, purpose, description, amount_idr, refunded_idr, method, provider_ref, status, paid_at, created_at',
    ],
  })),
  refunds: await db
    .selectFrom('refunds')
    .select(['id', 'paymentId', 'amountIdr', 'reason', 'sentAt', 'createdAt'])
    .where(refundsOf(db, userId))
    .orderBy('id')
    .execute(),
});
