import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { payOutCash, requireDrawerRoom, takeInCash } from '../drawers/index.js';
import { findAccounts, withWallet, withWallets } from '../ledger/index.js';
import { loadNetworks } from '../networks/index.js';
import { findPendingPayments, getAnyPayment, recordCashPayment, refundPayments } from '../payments/index.js';
import { startCheckout } from './checkout.js';
import { topUpRoomIdr } from './pass.js';

/** The limit is checked before anyone pays: money that has arrived is always credited. */
export async function requireRoom(work, userId, amountIdr) {
  await lockUsers(work, [userId]);
  const [accounts, pending] = await Promise.all([
    findAccounts(work.db, userId),
    findPendingPayments(work, userId),
  ]);
  orNotFound(accounts[0]);
  const roomIdr = topUpRoomIdr(work, accounts, pending);
  if (amountIdr > roomIdr) {
    throw new Refusal('over_pass_limit', { details: { roomIdr, limitIdr: work.settings.passLimitIdr } });
  }
}

async function orderTopUp(work, userId, { networkCode, amountIdr }) {
  await requireRoom(work, userId, amountIdr);
  const { name } = (await loadNetworks(work)).get(networkCode);
  return { userId, purpose: 'topup', description: name, networkCode, amountIdr };
}

export const startTopUp = async (work, topUp) =>
  startCheckout(work, await orderTopUp(work, work.caller.id, topUp));

export async function checkCashTopUp(work, topUp) {
  await requireRoom(work, topUp.userId, topUp.amountIdr);
  await requireDrawerRoom(work, topUp);
}

export async function takeCashTopUp(work, topUp) {
  const payment = await recordCashPayment(work, await orderTopUp(work, topUp.userId, topUp));
  await takeInCash(work, { ...topUp, id: payment.id });
  return payment;
}

export const creditTopUps = (work, payments) =>
  withWallets(
    work,
    payments.map((payment) => payment.userId),
    (wallets) => {
      for (const { id, userId, networkCode, amountIdr, method } of payments) {
        const kind = method === 'counter' ? 'counter_top_up' : 'top_up';
        wallets.get(userId).post({ networkCode, kind, deltaIdr: amountIdr, refId: id });
      }
    },
  );

/** Takes some of a top-up off its balance and refunds it. Gives the refund's id. */
export async function returnTopUp(work, wallet, { payment, amountIdr, reason, note }) {
  const [refundId] = await refundPayments(work, [{ payment, amountIdr, reason }]);
  const { id: refId, networkCode } = payment;
  wallet.post({ networkCode, kind: 'top_up_refund', deltaIdr: -amountIdr, refId, note });
  return refundId;
}

export async function refundTopUp(work, { id, amountIdr, reason }) {
  const { userId } = await getAnyPayment(work, { id });
  await withWallet(work, userId, async (wallet) => {
    const payment = await getAnyPayment(work, { id });
    if (payment.refundableIdr === 0) throw new Refusal('not_refundable');
    await returnTopUp(work, wallet, { payment, amountIdr, reason, note: reason });
    if (payment.method === 'counter')
      await payOutCash(work, { kind: 'top_up_refund', refId: id, userId, amountIdr });
  });
  return getAnyPayment(work, { id });
}
