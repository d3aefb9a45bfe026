import { isOverdue, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isAnyOf, paginate } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { nameOfUser } from '../../platform/database/userRows.js';
import { groupBy } from '../../platform/lists.js';

export const payments = (db) => db.selectFrom('payments').selectAll('payments');

export const findPayments = (db, ids) => payments(db).where(isAnyOf('id', ids)).execute();

export const findPaymentByRef = (db, providerRef) =>
  payments(db).where('providerRef', '=', providerRef).executeTakeFirst();

export const findPendingPayments = ({ db, now }, userId) =>
  payments(db)
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .where('expiresAt', '>', toIso(now))
    .orderBy('id', 'desc')
    .execute();

const refunds = (db) => db.selectFrom('refunds').selectAll().orderBy('id');

export const findRefunds = (db, ids) => refunds(db).where(isAnyOf('id', ids)).execute();

export const findOpenRefunds = (db, userId) =>
  refunds(db).where('userId', '=', userId).where('settledAt', 'is', null).execute();

/** A payment past its deadline reads as failed at once, though the sweep may be a moment behind. */
export function presentPayment({ now, origin }, payment) {
  if (isOverdue(payment, now)) return { ...payment, status: 'failed', failure: 'expired', checkoutUrl: null };
  const checkoutUrl = payment.status === 'pending' ? `${origin}/checkout/${payment.providerRef}` : null;
  return { checkoutUrl, ...payment };
}

/** The `{payment, checkoutUrl}` of a reply that sends the rider to pay. */
export function toCheckout(call, started) {
  const payment = presentPayment(call, started);
  return { payment, checkoutUrl: payment.checkoutUrl };
}

const ownPayments = ({ db, caller }) => payments(db).where('userId', '=', caller.id);

async function withRefunds(db, found) {
  const ids = found.filter((payment) => payment.refundedIdr > 0).map((payment) => payment.id);
  const rows = ids.length > 0 ? await refunds(db).where(isAnyOf('paymentId', ids)).execute() : [];
  const refundsOf = groupBy(rows, (refund) => refund.paymentId);
  return found.map((payment) => ({ ...payment, refunds: refundsOf(payment.id) }));
}

export async function listPayments(call, input) {
  const page = await paginate(ownPayments(call), input, {
    present: (payment) => presentPayment(call, payment),
  });
  return { ...page, items: await withRefunds(call.db, page.items) };
}

export const findOwnPayment = async (call, id) =>
  orNotFound(await ownPayments(call).where('id', '=', id).executeTakeFirst());

export async function getPayment(call, { id }) {
  const [payment] = await withRefunds(call.db, [await findOwnPayment(call, id)]);
  return presentPayment(call, payment);
}

const paymentsForOperators = (db) =>
  payments(db).select([
    nameOfUser('userId').as('payerName'),
    nameOfUser('recordedBy').as('recordedByName'),
    sql`(select coalesce(sum(amount_idr), 0) from refunds where payment_id = payments.id and refunds.status = 'sending' and sent_at is null)`.as(
      'unsentRefundIdr',
    ),
  ]);

const presentToOperator = (call) => (payment) => ({
  ...presentPayment(call, payment),
  refundableIdr:
    payment.purpose === 'topup' && payment.status === 'paid' ? payment.amountIdr - payment.refundedIdr : 0,
});

export function listAllPayments(call, { limit, cursor, ...filters }) {
  const query = paymentsForOperators(call.db).where((where) => where.and(filters));
  return paginate(query, { limit, cursor }, { present: presentToOperator(call) });
}

export async function getAnyPayment(call, { id }) {
  return presentToOperator(call)(
    orNotFound(await paymentsForOperators(call.db).where('id', '=', id).executeTakeFirst()),
  );
}

export async function getPaymentWithRefunds(call, { id }) {
  const [payment] = await withRefunds(call.db, [await getAnyPayment(call, { id })]);
  return payment;
}
