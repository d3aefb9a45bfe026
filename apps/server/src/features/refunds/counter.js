import { orNotFound } from '../../platform/errors/refusal.js';
import { findClaimByCode, hashOfClaimCode } from '../account/index.js';
import { payOutCash } from '../drawers/index.js';
import { changeRefunds } from '../payments/index.js';
import { getAnyRefund, refunds } from './queries.js';
import { lockRefund, paidOutNow, requireFree } from './steps.js';

/** A refund's own code finds that one. A deleted or suspended rider cannot choose, so their claim's code finds all. */
export async function findCounterRefunds({ db }, { claimCode }) {
  const claim = await findClaimByCode(db, claimCode);
  // A suspension's paid claim outlives the suspension, and its rider is shown a newer code.
  const standsForRider = claim && (claim.cause === 'deleted' || !claim.paidAt);
  const found = standsForRider
    ? refunds(db).where('userId', '=', claim.userId).where('owedAt', 'is not', null)
    : refunds(db).where('codeHash', '=', hashOfClaimCode(claimCode));
  return { items: await found.orderBy('id', 'desc').execute() };
}

export async function payRefundInCash(work, { id, claimCode }) {
  await lockRefund(work, id);
  const { items } = await findCounterRefunds(work, { claimCode });
  const refund = requireFree(orNotFound(items.find((item) => item.id === id)));
  await payOutCash(work, { kind: 'refund', refId: id, userId: refund.userId, amountIdr: refund.amountIdr });
  const paid = { ...paidOutNow(work), way: 'counter', account: null, recordedBy: work.caller.id };
  await changeRefunds(work, [refund], paid, 'payment_paid_out');
  return getAnyRefund(work, id);
}
