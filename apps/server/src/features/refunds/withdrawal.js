import { balanceOn, otherNetwork, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany } from '../../platform/database/index.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { newId } from '../../platform/ids.js';
import { withWallet } from '../ledger/index.js';
import { returnTopUp } from '../pass/index.js';
import { findRefunds } from '../payments/index.js';
import { requireFreshCode } from './steps.js';

const REASON = 'balance_withdrawn';

/** The newest come first, because a provider refunds only for so long. One that it has refused is left out. */
const findReturnableTopUps = (db, userId) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where((where) => where.and({ userId, purpose: 'topup', method: 'checkout', status: 'paid' }))
    .where(sql`not exists (select from refunds where payment_id = payments.id and owed_at is not null)`)
    .orderBy('id', 'desc')
    .execute();

async function returnTopUps(work, wallet) {
  const refundIds = [];
  for (const payment of await findReturnableTopUps(work.db, wallet.userId)) {
    const amountIdr = Math.min(wallet.totalIdr, payment.amountIdr - payment.refundedIdr);
    if (amountIdr === 0) break;
    const toNetworkCode = payment.networkCode;
    const shortIdr = amountIdr - balanceOn(wallet.accounts, toNetworkCode);
    if (shortIdr > 0)
      wallet.move({ fromNetworkCode: otherNetwork(toNetworkCode), toNetworkCode, amountIdr: shortIdr });
    refundIds.push(await returnTopUp(work, wallet, { payment, amountIdr, reason: REASON }));
  }
  return refundIds;
}

async function oweTheRest(work, wallet) {
  const { userId, totalIdr: amountIdr } = wallet;
  if (amountIdr === 0) return [];
  const [id, now] = [newId(), toIso(work.now)];
  await insertMany(work.db, 'refunds', [
    { id, userId, amountIdr, reason: REASON, status: 'owed', owedAt: now, createdAt: now },
  ]);
  for (const { networkCode, balanceIdr } of wallet.accounts) {
    wallet.post({ networkCode, kind: 'withdrawal', deltaIdr: -balanceIdr, refId: id });
  }
  work.markStale(userId, 'payments');
  return [id];
}

export async function withdrawBalance(work, { amountIdr }) {
  const refundIds = await withWallet(work, work.caller.id, async (wallet) => {
    if (wallet.owedIdr > 0) throw new Refusal('rides_owed');
    if (wallet.totalIdr !== amountIdr) throw new Refusal('balance_changed');
    await requireFreshCode(work);
    return [...(await returnTopUps(work, wallet)), ...(await oweTheRest(work, wallet))];
  });
  return { refunds: await findRefunds(work.db, refundIds) };
}
