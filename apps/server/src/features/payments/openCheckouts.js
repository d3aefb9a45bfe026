import { graceUntilOf, isCheckoutOver, lastAskAt, nextAskAt } from '@bus-ticket-running/rules';
import { v5 as idFrom } from 'uuid';
import { PRIORITY } from '../../platform/background/index.js';
import { createBatcher } from '../../platform/calls/batcher.js';
import { insertMany, isAnyOf, updateMany } from '../../platform/database/index.js';
import { lockUsers } from '../../platform/calls/work.js';
import { payments } from './queries.js';

const QUEUE = 'checkouts';

/**
 * From now on the gateway is asked about this payment, in case its webhook is lost. Gives the `language`
 * in which it was first opened, because the gateway must get the same order each time, and the
 * gateway's `pageUrl` once it is known.
 */
export async function watchCheckout(work, payment, language) {
  const { db, now, settings } = work;
  const { id } = payment;
  await lockUsers(work, [payment.userId]);
  const known = await db
    .selectFrom('openCheckouts')
    .selectAll()
    .where('paymentId', '=', id)
    .executeTakeFirst();
  if (known) return known;

  await insertMany(db, 'openCheckouts', [{ paymentId: id, language }]);
  await updateMany(db, 'payments', [{ id, graceUntil: graceUntilOf(payment) }]);
  const dueAt = nextAskAt(payment, now, settings.paymentAskAfterMs);
  await work.enqueue(QUEUE, [{ id, data: { paymentId: id }, dueAt }]);
  return { language, pageUrl: null };
}

export const rememberCheckoutPage = ({ db }, payment, pageUrl) =>
  db.updateTable('openCheckouts').set({ pageUrl }).where('paymentId', '=', payment.id).execute();

/** One extra question, ahead of all others. Its id is always the same, so asking again adds no more. */
export const askAboutCheckoutNow = (work, { id }) =>
  work.enqueue(QUEUE, [{ id: idFrom('extra', id), data: { paymentId: id }, priority: PRIORITY.riderWaits }]);

/** Asks about these given-up payments at once, which cancels the checkouts that can still be paid. */
export async function cancelCheckouts(work, abandoned) {
  const ids = abandoned.map((payment) => payment.id);
  if (ids.length === 0) return;
  const opened = await work.db
    .selectFrom('openCheckouts')
    .select('paymentId')
    .where(isAnyOf('paymentId', ids))
    .execute();
  await work.enqueue(
    QUEUE,
    opened.map((data) => ({ id: idFrom('cancel', data.paymentId), data })),
  );
}

async function endGraces(work, answered) {
  await lockUsers(
    work,
    answered.map((payment) => payment.userId),
  );
  await updateMany(
    work.db,
    'payments',
    answered.map(({ id }) => ({ id, graceUntil: null })),
  );
  return answered;
}

/** Finds payments whose webhook was lost: the gateway's answer is applied just as its notice would be. */
export function createCheckoutQueue(transact, applyNotice) {
  const endGrace = createBatcher({
    lanes: 1,
    run: (answered) => transact((work) => endGraces(work, answered)),
  });

  /** Says whether there is no more to learn. */
  async function ask({ gateway, now }, payment, signal) {
    if (!gateway?.askStatus) throw new Error('No payment gateway is set');
    const { providerRef } = payment;
    const isGivenUpEarly = payment.failure === 'abandoned' && now < Date.parse(payment.expiresAt);
    const state = await gateway.askStatus(providerRef, signal);
    if (state && state.status !== 'pending') await applyNotice({ ...state, providerRef });
    else if (state && isGivenUpEarly) await gateway.cancelCheckout(providerRef, signal);
    else if (payment.graceUntil && now >= lastAskAt(payment)) await endGrace(payment);
    return isCheckoutOver(payment, state?.status, now);
  }

  async function run(call, { id, data: { paymentId }, signal }) {
    const { db, now, settings } = call;
    const watched = payments(db).innerJoin('openCheckouts', 'paymentId', 'id');
    const payment = await watched.where('id', '=', paymentId).executeTakeFirst();
    if (!payment) return null;
    if (payment.paidAt || (await ask(call, payment, signal))) {
      await db.deleteFrom('openCheckouts').where('paymentId', '=', paymentId).execute();
      return null;
    }
    const isExtra = id !== paymentId;
    if (isExtra) return null;
    const mayStillBuy = payment.status === 'pending' && now < lastAskAt(payment);
    return {
      dueAt: nextAskAt(payment, now, settings.paymentAskAfterMs),
      priority: mayStillBuy ? PRIORITY.usual : PRIORITY.bulk,
    };
  }

  return { name: QUEUE, concurrency: 50, run };
}
