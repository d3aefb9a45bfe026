import { toIso } from '@bus-ticket-running/rules';
import { PRIORITY } from '../../platform/background/index.js';
import { insertMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { saveAndTell } from './changes.js';
import { REFUND_QUEUE } from './refundQueue.js';

// More at once come from a cancelled event or a closed date, and nobody is watching for those.
const MOST_WAITED_FOR = 10;

/** Cash goes back across the counter. */
const handedOver = ({ now, caller }) => ({
  status: 'paid_out',
  way: 'counter',
  sentAt: toIso(now),
  settledAt: toIso(now),
  recordedBy: caller.id,
});

/**
 * Returns money to where it came from: each is `{payment, amountIdr, reason}`, of a locked payer.
 * The caller takes back whatever the money bought. Gives the refunds' ids.
 */
export async function refundPayments(work, refunds) {
  const now = toIso(work.now);
  for (const { payment, amountIdr } of refunds) {
    if (payment.paidAt === null) throw new Refusal('not_refundable');
    if (payment.refundedIdr + amountIdr > payment.amountIdr) throw new Refusal('refund_too_large');
    payment.refundedIdr += amountIdr;
    if (payment.refundedIdr === payment.amountIdr) payment.status = 'refunded';
  }
  const rows = refunds.map(({ payment, amountIdr, reason }) => ({
    id: newId(),
    paymentId: payment.id,
    amountIdr,
    reason,
    userId: payment.userId,
    ...(payment.method === 'counter' && handedOver(work)),
    createdAt: now,
  }));
  const detailsOf = (payment, index) => ({
    amountIdr: refunds[index].amountIdr,
    reason: refunds[index].reason,
  });
  const priority = rows.length > MOST_WAITED_FOR ? PRIORITY.bulk : PRIORITY.riderWaits;
  const jobs = rows
    .filter((row) => !row.sentAt)
    .map(({ id, paymentId }) => ({ id, data: { paymentId }, priority }));
  await Promise.all([
    insertMany(work.db, 'refunds', rows),
    work.enqueue(REFUND_QUEUE, jobs),
    saveAndTell(
      work,
      refunds.map((refund) => refund.payment),
      'payment_refunded',
      detailsOf,
    ),
  ]);
  return rows.map((row) => row.id);
}
