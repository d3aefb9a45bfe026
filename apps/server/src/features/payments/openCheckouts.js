import { isCheckoutOver, nextAskAt, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isAnyOf, updateMany } from '../../platform/database/index.js';

const ASK_AT_ONCE = 50;

/**
 * From now on the gateway is asked about this payment, in case its webhook is lost. Gives the `language`
 * in which it was first opened, because the gateway must get the same order each time, and the
 * gateway's `pageUrl` once it is known.
 */
export function watchCheckout({ db, now, settings }, payment, language) {
  const askAt = toIso(nextAskAt(payment, now, settings.paymentAskAfterMs));
  return db
    .insertInto('openCheckouts')
    .values({ paymentId: payment.id, language, askAt })
    .onConflict((conflict) =>
      conflict.column('paymentId').doUpdateSet({ askAt: sql`least(open_checkouts.ask_at, excluded.ask_at)` }),
    )
    .returning(['language', 'pageUrl'])
    .executeTakeFirst();
}

export const rememberCheckoutPage = ({ db }, payment, pageUrl) =>
  db.updateTable('openCheckouts').set({ pageUrl }).where('paymentId', '=', payment.id).execute();

export const askAboutCheckoutNow = ({ db, now }, payment) =>
  db
    .updateTable('openCheckouts')
    .set({ askAt: toIso(now) })
    .where('paymentId', '=', payment.id)
    .execute();

/** Takes the payments that are due and sets their next turn, so that no other server asks about them too. */
async function takeDue({ db, now, settings }) {
  const due = await db
    .selectFrom('openCheckouts')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .selectAll('payments')
    .where('askAt', '<=', toIso(now))
    .orderBy('askAt')
    .limit(ASK_AT_ONCE)
    .forUpdate('openCheckouts')
    .skipLocked()
    .execute();
  const turns = due.map((payment) => ({
    paymentId: payment.id,
    askAt: toIso(nextAskAt(payment, now, settings.paymentAskAfterMs)),
  }));
  await updateMany(db, 'openCheckouts', turns, ['paymentId']);
  return due;
}

/** Finds payments whose webhook was lost: the gateway's answer is applied just as its notice would be. */
export async function askAboutOpenCheckouts(call, applyNotice) {
  if (!call.gateway?.askStatus) return false;
  const due = await call.transact(takeDue);
  const closedIds = [];

  async function ask(payment) {
    if (payment.paidAt) return closedIds.push(payment.id);
    const state = await call.gateway.askStatus(payment.providerRef);
    if (state && state.status !== 'pending')
      await applyNotice({ ...state, providerRef: payment.providerRef });
    if (isCheckoutOver(payment, state?.status, call.now)) closedIds.push(payment.id);
  }
  await Promise.all(
    due.map((payment) =>
      ask(payment).catch((err) =>
        call.log.warn({ err, paymentId: payment.id }, 'A checkout is still in doubt'),
      ),
    ),
  );
  if (closedIds.length > 0)
    await call.db.deleteFrom('openCheckouts').where(isAnyOf('paymentId', closedIds)).execute();
  return due.length === ASK_AT_ONCE;
}
