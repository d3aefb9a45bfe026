import { Refusal } from '../../platform/errors/refusal.js';
import { findPendingPayments, startPayments, toCheckout } from '../payments/index.js';

const MAX_PENDING_PAYMENTS = 50;

export async function startCheckout(work, order) {
  const pending = await findPendingPayments(work, work.caller.id);
  if (pending.length >= MAX_PENDING_PAYMENTS) throw new Refusal('too_many_pending_payments');
  const [payment] = await startPayments(work, [{ ...order, userId: work.caller.id }]);
  return toCheckout(work, payment);
}
