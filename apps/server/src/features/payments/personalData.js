import { listsOfUser } from '../../platform/database/userRows.js';
import { failPayments } from './lifeCycle.js';
import { payments } from './queries.js';

/** Payments stay for the accounts. Money that still arrives for a closed one goes back, as do unsent refunds. */
export async function anonymisePayments(work, userId) {
  const { db } = work;
  const pending = await payments(db).where('userId', '=', userId).where('status', '=', 'pending').execute();
  await failPayments(work, pending, 'abandoned');
  const refunds = db.updateTable('refunds').where('userId', '=', userId);
  // An operator may have typed the reason.
  await refunds.set({ reason: 'erased' }).execute();
  // A transfer that is still to be made keeps its account until then.
  await refunds.set({ account: null }).where('status', '=', 'paid_out').execute();
}

export const exportPayments = ({ db }, userId) =>
  listsOfUser(db, userId, {
    payments: [
      'payments',
      'id, purpose, description, amount_idr, refunded_idr, method, provider_ref, status, paid_at, created_at',
    ],
    refunds: [
      'refunds',
      'id, payment_id, amount_idr, reason, status, way, account, reference, sent_at, settled_at, created_at',
    ],
  });
