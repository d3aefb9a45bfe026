import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIso } from './time.js';

export const PAYMENT_WINDOW_MS = 30 * MINUTE_MS;

const GRACE_MS = 5 * MINUTE_MS;

/**
 * How long a payment may wait for the provider's last answer about it. One with an early deadline may not
 * wait at all, because what it buys is gone by then.
 */
export function graceUntilOf({ createdAt, expiresAt }) {
  const deadline = Date.parse(expiresAt);
  return deadline - Date.parse(createdAt) < PAYMENT_WINDOW_MS ? null : toIso(deadline + GRACE_MS);
}

export const isOverdue = (payment, now) =>
  payment.status === 'pending' && now >= Date.parse(payment.graceUntil ?? payment.expiresAt);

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

const LAST_ASK_BEFORE_DEADLINE_MS = 10 * SECOND_MS;

export const lastAskAt = (payment) => Date.parse(payment.expiresAt) - LAST_ASK_BEFORE_DEADLINE_MS;

/** When to ask the provider about a payment or refund again: less often as it ages. */
export function nextAskByAge({ createdAt }, now, shortestWaitMs) {
  const ageMs = now - Date.parse(createdAt);
  return Math.round(now + Math.min(HOUR_MS, Math.max(shortestWaitMs, ageMs / 4)));
}

/**
 * When to ask the provider about a checkout again: by its age, but once just before the
 * deadline, so that a lost webhook does not cost the payer what they paid for in time.
 */
export function nextAskAt(payment, now, shortestWaitMs) {
  const next = nextAskByAge(payment, now, shortestWaitMs);
  const lastInTime = lastAskAt(payment);
  return now < lastInTime ? Math.min(next, lastInTime) : next;
}

/** Whether there is no more to learn from a provider that says `status`, or has no such checkout. */
export function isCheckoutOver(payment, status, now) {
  if (status === 'paid') return true;
  // Money can still follow a decline, and a bank transfer may clear days late.
  return now > Date.parse(payment.expiresAt) + (status === 'pending' ? 7 * DAY_MS : HOUR_MS);
}

/** Its status, with `owed` told apart by whom it waits for: `to_choose`, `at_counter`, `to_transfer` or `at_bank`. */
export function stageOfRefund({ status, way, batchId }) {
  if (status !== 'owed') return status;
  if (batchId) return 'at_bank';
  return { counter: 'at_counter', account: 'to_transfer' }[way] ?? 'to_choose';
}

/** Neither the gateway nor the bank can be paying it, so it may be taken in any way. */
export const isRefundFree = ({ status, batchId }) => status === 'owed' && !batchId;
