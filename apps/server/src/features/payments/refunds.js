import { toIso } from '@bus-ticket-running/rules';
import { PRIORITY } from '../../platform/background/index.js';
import { insertMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { saveAndTell } from './changes.js';

// More at once come from a cancelled event or a closed date, and nobody is watching for those.
const MOST_WAITED_FOR = 10;

/**
 * Returns money to where it came from: each is `{payment, amountIdr, reason}`, of a locked payer.
 * The caller takes back whatever the money bought.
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
    // Cash goes back across the counter.
    sentAt: payment.method === 'counter' ? now : null,
    recordedBy: payment.method === 'counter' ? work.caller.id : null,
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
    work.enqueue(refundQueue.name, jobs),
    saveAndTell(
      work,
      refunds.map((refund) => refund.payment),
      'payment_refunded',
      detailsOf,
    ),
  ]);
}

/** Hands a refund to the provider. The refund's id, which is also its job's, lets the provider spot a repeat. */
async function sendRefund({ db, now, gateway }, { id, signal }) {
  const refund = await db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select(['refunds.id', 'refunds.amountIdr', 'providerRef'])
    .where('refunds.id', '=', id)
    .where('sentAt', 'is', null)
    .executeTakeFirst();
  if (!refund) return;
  if (!gateway) throw new Error('No payment gateway is set');
  await gateway.refund(refund, signal);
  await db
    .updateTable('refunds')
    .set({ sentAt: toIso(now) })
    .where('id', '=', id)
    .execute();
}

export const refundQueue = { name: 'refunds', concurrency: 20, run: sendRefund };
