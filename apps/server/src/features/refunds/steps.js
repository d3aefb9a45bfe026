import { isRefundFree, toIso } from '@bus-ticket-running/rules';
import { lockUsers } from '../../platform/calls/work.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { hasJustUsedCode } from '../account/index.js';
import { changeRefunds } from '../payments/index.js';
import { getAnyRefund } from './queries.js';

/** A refund changes only while its rider is locked, which is why it is paid once. */
export async function lockRefund(work, id) {
  await lockUsers(work, [(await getAnyRefund(work, id)).userId]);
  return getAnyRefund(work, id);
}

export function requireFree(refund) {
  if (!isRefundFree(refund))
    throw new Refusal(refund.status === 'owed' ? 'refund_at_bank' : 'refund_not_owed');
  return refund;
}

/** A phone that was only left signed in is not enough to send money somewhere else. */
export async function requireFreshCode(work) {
  if (!(await hasJustUsedCode(work))) throw new Refusal('code_needed');
}

export const paidOutNow = ({ now }) => ({ status: 'paid_out', settledAt: toIso(now) });

/** The refund's job acts on this at its next try, so a request that is under way is never overtaken. */
export async function stopSendingRefund(work, { id }) {
  const refund = await lockRefund(work, id);
  if (refund.status !== 'sending' || refund.sentAt) throw new Refusal('refund_changed');
  await changeRefunds(work, [refund], { isStopped: true });
  return getAnyRefund(work, id);
}
