import { judgeNotice, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { Webhook } from 'standardwebhooks';
import { createBatcher } from '../../platform/calls/batcher.js';
import { compiledOnce, isAnyOf } from '../../platform/database/index.js';
import { indexBy } from '../../platform/lists.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { lockingUsersOf } from '../../platform/calls/work.js';
import { confirmPayments, failOverdue, failPayments } from './lifeCycle.js';
import { payments } from './queries.js';
import { refundPayments } from './refunds.js';

const lockPayers = lockingUsersOf(
  (refs) => sql`select user_id from payments where provider_ref = any(${refs})`,
);
const selectByRef = compiledOnce((db, refs) => payments(db).where(isAnyOf('providerRef', refs)));

async function lockPayments(work, providerRefs) {
  const [, found] = await Promise.all([lockPayers(work, providerRefs), selectByRef(work.db, providerRefs)]);
  // One made between the two statements is not locked, and its provider cannot have heard of it yet.
  const locked = found.filter((payment) => work.lockedUserIds.has(payment.userId));
  return indexBy(locked, (payment) => payment.providerRef);
}

/** Applies the provider's notices, one a payment. Repeats and stale ones change nothing. */
async function applyNotices(work, notices) {
  const byRef = await lockPayments(
    work,
    notices.map((notice) => notice.providerRef),
  );
  await failOverdue(work, [...byRef.values()]);

  const judged = notices.map((notice) => {
    const payment = byRef.get(notice.providerRef);
    return { payment, meaning: payment && judgeNotice(payment, notice) };
  });
  const meaning = (wanted) => judged.filter((item) => item.meaning === wanted).map((item) => item.payment);

  await failPayments(work, meaning('decline'), 'declined');
  await confirmPayments(work, meaning('confirm'));
  const late = meaning('refund_late').map((payment) => Object.assign(payment, { paidAt: toIso(work.now) }));
  await refundPayments(
    work,
    late.map((payment) => ({ payment, amountIdr: payment.amountIdr, reason: 'paid_too_late' })),
  );

  return judged.map((item) => {
    if (!item.payment) return new Refusal('not_found');
    return item.meaning === 'wrong_amount' ? new Refusal('wrong_amount') : { status: item.payment.status };
  });
}

/** Gives `applyNotice({providerRef, status, amountIdr})`, for a notice known to be the provider's. */
export function createNoticeQueue(transact) {
  const createQueue = (options) =>
    createBatcher({
      keyOf: (notice) => notice.providerRef,
      run: (notices) => transact((work) => applyNotices(work, notices), { isPipelined: true }),
      ...options,
    });
  // Freeing what a failed payment held takes locks that paid ones should not wait for, and that buyers need.
  const [applyPaid, applyOther] = [createQueue(), createQueue({ lanes: 1, givesWay: true })];
  return (notice) => (notice.status === 'paid' ? applyPaid(notice) : applyOther(notice));
}

export function createWebhook(secret, applyNotice) {
  const signatures = new Webhook(secret);
  return function receivePaymentNotice({ request }, notice) {
    try {
      signatures.verify(request.rawBody, request.headers, { jsonParse: false });
    } catch {
      throw new Refusal('bad_signature');
    }
    return applyNotice(notice);
  };
}
