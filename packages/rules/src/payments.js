import { MINUTE_MS } from './time.js';

export const PAYMENT_WINDOW_MS = 30 * MINUTE_MS;

export const isOverdue = (payment, now) =>
  payment.status === 'pending' && now >= Date.parse(payment.expiresAt);

/**
 * What a provider's notice means for a payment whose deadline has already been applied:
 * `confirm`, `decline`, `refund_late` (money for a failed payment), `wrong_amount` or `ignore`.
 */
export function judgeNotice(payment, notice) {
  if (notice.amountIdr !== payment.amountIdr) return 'wrong_amount';
  if (payment.status === 'pending' && notice.status === 'paid') return 'confirm';
  if (payment.status === 'pending' && notice.status === 'failed') return 'decline';
  if (payment.status === 'failed' && notice.status === 'paid') return 'refund_late';
  return 'ignore';
}
