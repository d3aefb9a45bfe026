import { MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { Refusal } from '../../platform/refusal.js';
import { saveAndTell } from './changes.js';

const SEND_AT_ONCE = 20;
const RETRY_MS = MINUTE_MS;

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
    nextTryAt: now,
    // Cash goes back across the counter.
    sentAt: payment.method === 'counter' ? now : null,
    recordedBy: payment.method === 'counter' ? work.caller.id : null,
    createdAt: now,
  }));
  const detailsOf = (payment, index) => ({
    amountIdr: refunds[index].amountIdr,
    reason: refunds[index].reason,
  });
  await Promise.all([
    insertMany(work.db, 'refunds', rows),
    saveAndTell(
      work,
      refunds.map((refund) => refund.payment),
      'payment_refunded',
      detailsOf,
    ),
  ]);
}

/** Hands due refunds to the provider until it accepts them. A refund's id lets it spot a repeat. */
export async function sendRefunds({ db, now, gateway, log }) {
  if (!gateway) return false;
  const { rows: due } = await sql`
    update refunds set next_try_at = ${toIso(now + RETRY_MS)}
    where id in (
      select id from refunds where sent_at is null and next_try_at <= ${toIso(now)}
      order by next_try_at limit ${SEND_AT_ONCE} for update skip locked)
    returning id, amount_idr, (select provider_ref from payments where id = payment_id)`.execute(db);

  async function send(refund) {
    await gateway.refund(refund);
    await db
      .updateTable('refunds')
      .set({ sentAt: toIso(now) })
      .where('id', '=', refund.id)
      .execute();
  }
  await Promise.all(
    due.map((refund) =>
      send(refund).catch((err) => log.warn({ err, refundId: refund.id }, 'A refund will be tried again')),
    ),
  );
  return due.length === SEND_AT_ONCE;
}
