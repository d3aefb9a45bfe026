import { NETWORK_CODES, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { compiledOnce, insertMany, updateMany } from '../../platform/database/index.js';
import { groupBy } from '../../platform/lists.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { collectOwedRides } from '../trips/index.js';
import { Wallet } from './wallet.js';

export function openAccounts({ db, now }, userId) {
  const accounts = NETWORK_CODES.map((networkCode) => ({ userId, networkCode, updatedAt: toIso(now) }));
  return db.insertInto('passAccounts').values(accounts).execute();
}

export const findAccounts = (db, userId) =>
  db
    .selectFrom('passAccounts')
    .selectAll()
    .select('networkCode as networkId')
    .where('userId', '=', userId)
    .orderBy('networkCode')
    .execute();

const selectAccounts = compiledOnce(
  (db, userIds) => sql`
    select user_id, network_code, balance_idr, owed_idr, earlier_free_rides, updated_at, points, xp, deleted_at
    from users cross join lateral (select * from pass_accounts where user_id = users.id offset 0) account
    where id = any(${userIds})`,
);

/** Locks these riders and gives their wallets by user id, for `saveWallets`. Open a rider's only once at a time. */
export async function openWallets(work, userIds) {
  await lockUsers(work, userIds);
  const rows = await selectAccounts(work.db, userIds);
  const accountsOf = groupBy(rows, (row) => row.userId);
  const walletOf = (accounts) => new Wallet(orNotFound(accounts[0]), accounts, work.now);
  return new Map(userIds.map((userId) => [userId, walletOf(accountsOf(userId))]));
}

/** Writes what was posted. Money that reaches a rider with a debt pays it first, whatever brought it. */
export async function saveWallets(work, walletsByUser) {
  const wallets = [...walletsByUser.values()];
  for (const wallet of wallets) {
    const wasCredited = wallet.moneyLines.some((line) => line.deltaIdr > 0);
    if (wasCredited && wallet.owedIdr > 0) await collectOwedRides(work, wallet);
  }

  const accounts = wallets
    .flatMap((wallet) => [...wallet.changedAccounts])
    .map(({ userId, networkCode, balanceIdr, owedIdr, updatedAt }) => ({
      userId,
      networkCode,
      balanceIdr,
      owedIdr,
      updatedAt,
    }));
  const earners = wallets
    .filter((wallet) => wallet.pointsLines.length > 0)
    .map(({ userId, points, xp }) => ({ id: userId, points, xp }));
  await Promise.all([
    updateMany(work.db, 'passAccounts', accounts, ['userId', 'networkCode']),
    updateMany(work.db, 'users', earners),
    insertMany(
      work.db,
      'moneyLedger',
      wallets.flatMap((wallet) => wallet.moneyLines),
    ),
    insertMany(
      work.db,
      'pointsLedger',
      wallets.flatMap((wallet) => wallet.pointsLines),
    ),
  ]);
  accounts.forEach((account) => work.markStale(account.userId, 'pass'));
  earners.forEach((user) => work.markStale(user.id, 'me'));
}

export async function withWallets(work, userIds, action) {
  const wallets = await openWallets(work, userIds);
  const result = await action(wallets);
  await saveWallets(work, wallets);
  return result;
}

export const withWallet = (work, userId, action) =>
  withWallets(work, [userId], (wallets) => action(wallets.get(userId)));
