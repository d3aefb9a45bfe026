import { sql } from 'kysely';
import { notify } from '../inbox/index.js';
import { findAccounts, withWallets } from '../ledger/index.js';
import { tripMessage } from '../trips/index.js';
import { carryOver } from './carryOvers.js';

/** For a pass that has been closed, and so has paid what it could. */
export async function carryDebtOver(work, userId) {
  const isInDebt = (await findAccounts(work.db, userId)).some((account) => account.owedIdr > 0);
  if (isInDebt) await carryOver(work, userId, 'owedRides', [{ debtorId: userId }]);
}

const findPartFares = (db, userId) =>
  db
    .selectFrom('moneyLedger')
    .select(['networkCode', 'deltaIdr'])
    .where('userId', '=', userId)
    .where('kind', '=', 'part_fare')
    .where('deltaIdr', '<', 0)
    .execute();

/** A ride is paid whole, so it comes with the balance that the deletion took towards it. */
async function moveDebt(work, from, to) {
  const owed = await work.db
    .updateTable('trips')
    .set({ userId: to.userId })
    .where('userId', '=', from.userId)
    .where('status', '=', 'owed')
    .returningAll()
    .execute();
  if (owed.length === 0) return;
  for (const { networkCode, fareIdr } of owed) {
    from.changeDebt(networkCode, -fareIdr);
    to.changeDebt(networkCode, fareIdr);
  }
  for (const { networkCode, deltaIdr } of await findPartFares(work.db, from.userId)) {
    to.post({ networkCode, kind: 'part_fare', deltaIdr: -deltaIdr, refId: owed[0].id });
  }
  await notify(
    work,
    owed.map((trip) => tripMessage(trip, 'ride_owed')),
  );
}

export async function inheritDebts(work, userId, debts) {
  for (const { debtorId } of debts) {
    await withWallets(work, [debtorId, userId], (wallets) =>
      moveDebt(work, wallets.get(debtorId), wallets.get(userId)),
    );
  }
}

export async function forgetEndedDebts({ db }) {
  await sql`
    delete from carry_overs where kind = 'owedRides'
      and not exists (select from pass_accounts where user_id = (data ->> 'debtorId')::uuid and owed_idr > 0)`.execute(
    db,
  );
}
