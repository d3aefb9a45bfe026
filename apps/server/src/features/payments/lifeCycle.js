import { isOverdue, PAYMENT_WINDOW_MS, SECOND_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { rowSweep } from '../../platform/background/index.js';
import { insertMany } from '../../platform/database/index.js';
import { newId, newToken } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { markPaymentsStale, saveAndTell } from './changes.js';
import { cancelCheckouts } from './openCheckouts.js';
import { tellPurposes } from './purposes.js';
import { findOwnPayment, findPayments, presentPayment } from './queries.js';

// A payment changes only while its payer is locked. These functions update the rows they are handed.

/**
 * Opens a pending payment for each `{userId, purpose, description, amountIdr, refId?, networkCode?, terms?}`.
 * The provider hears of it only when its checkout is opened, so no transaction waits on the network.
 */
export async function startPayments(work, orders) {
  const started = orders.map((order) => ({
    id: newId(),
    refId: null,
    networkCode: null,
    terms: null,
    method: 'checkout',
    recordedBy: null,
    providerRef: `pay_${newToken()}`,
    status: 'pending',
    failure: null,
    refundedIdr: 0,
    paidAt: null,
    expiresAt: toIso(work.now + PAYMENT_WINDOW_MS),
    createdAt: toIso(work.now),
    ...order,
  }));
  if (!work.gateway && started.some(({ method }) => method === 'checkout')) throw new Refusal('no_checkout');
  await insertMany(work.db, 'payments', started);
  markPaymentsStale(work, started);
  return started;
}

export async function confirmPayments(work, paid) {
  paid.forEach((payment) => Object.assign(payment, { status: 'paid', paidAt: toIso(work.now) }));
  await saveAndTell(work, paid, 'payment_paid');
  await tellPurposes(work, paid, 'onPaid');
}

/** Fails pending payments as `declined`, `expired` or `abandoned`, freeing whatever they held. */
export async function failPayments(work, failed, failure) {
  failed.forEach((payment) => Object.assign(payment, { status: 'failed', failure }));
  await saveAndTell(work, failed, 'payment_failed', () => ({ reason: failure }));
  await tellPurposes(work, failed, 'onFailed');
  if (failure === 'abandoned') await cancelCheckouts(work, failed);
}

export const failOverdue = (work, candidates) =>
  failPayments(
    work,
    candidates.filter((payment) => isOverdue(payment, work.now)),
    'expired',
  );

export async function recordCashPayment(work, order) {
  const started = await startPayments(work, [{ ...order, method: 'counter', recordedBy: work.caller.id }]);
  await confirmPayments(work, started);
  return presentPayment(work, started[0]);
}

export async function abandonPayment(work, { id }) {
  await lockUsers(work, [work.caller.id]);
  const payment = await findOwnPayment(work, id);
  if (payment.status === 'paid' || payment.status === 'refunded') throw new Refusal('payment_not_pending');
  if (payment.status === 'pending') {
    await failPayments(work, [payment], isOverdue(payment, work.now) ? 'expired' : 'abandoned');
  }
  return presentPayment(work, payment);
}

async function expire(work, due) {
  await lockUsers(
    work,
    due.map((payment) => payment.userId),
  );
  const ids = due.map((payment) => payment.id);
  await failOverdue(work, await findPayments(work.db, ids));
}

export const overduePaymentSweep = rowSweep({
  name: 'overdue payments',
  everyMs: 2 * SECOND_MS,
  size: 200,
  key: { paymentId: 'id' },
  due: ({ db, now }) =>
    db
      .selectFrom('payments')
      .select(['id', 'userId'])
      .where('status', '=', 'pending')
      .where('expiresAt', '<=', toIso(now))
      .where(sql`coalesce(grace_until, expires_at)`, '<=', toIso(now))
      .orderBy('expiresAt'),
  handle: (call, due) => call.transact((work) => expire(work, due)),
});
