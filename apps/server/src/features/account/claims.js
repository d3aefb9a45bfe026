import { hash } from 'node:crypto';
import { CLAIM_CODE_LENGTH, ClaimCode, SHORT_CODE_ALPHABET } from '@bus-ticket-running/contract';
import { claimableIdr, sumOf, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { nameOfUser } from '../../platform/database/userRows.js';
import { lockUsers } from '../../platform/calls/work.js';
import { payOutCash } from '../drawers/index.js';
import { findAccounts, withWallet } from '../ledger/index.js';
import { collectOwedRides } from '../trips/index.js';

// A claim lets someone with no sign-in collect a balance at a counter. Its code is as good as cash, so
// only a hash is stored, and the code follows from a `seed` that only its owner can bring.

export function claimCodeOf({ tokens }, seed) {
  const bytes = Buffer.from(tokens.seal('claim', seed), 'base64url').subarray(0, CLAIM_CODE_LENGTH);
  const letters = [...bytes].map((byte) => SHORT_CODE_ALPHABET[byte % SHORT_CODE_ALPHABET.length]);
  return ClaimCode.parse(letters.join(''));
}

export const hashOfClaimCode = (claimCode) => hash('sha256', claimCode, 'base64url');

/** A suspended rider's money stays on their pass until it is paid out, in case they are let back in. */
const worthNow = sql`case when cause = 'suspended' and paid_at is null
  then (select greatest(0, sum(balance_idr - owed_idr))::bigint from pass_accounts where user_id = refund_claims.user_id)
  else amount_idr end`;

const claims = (db) =>
  db
    .selectFrom('refundClaims')
    .select(['id', 'userId', 'cause', 'paidAt', 'paidBy', 'createdAt', worthNow.as('amountIdr')])
    .select(nameOfUser('paidBy').as('paidByName'));

export async function findClaimableIdr(db, userId) {
  const accounts = await findAccounts(db, userId);
  return claimableIdr({
    balanceIdr: sumOf(accounts, (account) => account.balanceIdr),
    owedIdr: sumOf(accounts, (account) => account.owedIdr),
  });
}

const OPEN_REFUNDS = sql`(select coalesce(sum(amount_idr), 0) from refunds
  where user_id = refund_claims.user_id and settled_at is null)`;

export const findClaimByCode = (db, claimCode) =>
  claims(db)
    .select(OPEN_REFUNDS.as('openRefundsIdr'))
    .where('codeHash', '=', hashOfClaimCode(claimCode))
    .executeTakeFirst();

export const findClaim = async ({ db }, { claimCode }) => orNotFound(await findClaimByCode(db, claimCode));

export function listClaims({ db }, { status, ...page }) {
  const worthSomething = claims(db)
    .where(worthNow, '>', 0)
    .$if(status, (all) => all.where('paidAt', status === 'paid' ? 'is not' : 'is', null));
  return paginate(worthSomething, page);
}

const openClaim = (work, { seed, ...claim }) =>
  work.db
    .insertInto('refundClaims')
    .values({ ...claim, codeHash: hashOfClaimCode(claimCodeOf(work, seed)), createdAt: toIso(work.now) })
    .execute();

export function openSuspensionClaim(work, userId) {
  const id = newId();
  return openClaim(work, { id, seed: id, userId, cause: 'suspended', amountIdr: 0 });
}

function emptyInto(wallet, kind, refId) {
  for (const { networkCode, balanceIdr } of wallet.accounts) {
    wallet.post({ networkCode, kind, deltaIdr: -balanceIdr, refId });
  }
}

/** Pays the owed rides and moves the rest to a claim. Gives that amount, which is 0 while a ride stays owed. */
async function moveToClaim(work, wallet, claimId) {
  if (wallet.owedIdr > 0) await collectOwedRides(work, wallet);
  if (wallet.owedIdr > 0) return 0;
  const { totalIdr } = wallet;
  emptyInto(wallet, 'claim', claimId);
  return totalIdr;
}

/** Empties a pass for good. What is too little for an owed ride goes towards it. */
export async function closePass(work, userId, seed) {
  const id = newId();
  const amountIdr = await withWallet(work, userId, async (wallet) => {
    const claimedIdr = await moveToClaim(work, wallet, id);
    emptyInto(wallet, 'part_fare', id);
    return claimedIdr;
  });
  await openClaim(work, { id, seed, userId, cause: 'deleted', amountIdr });
}

export async function payClaim(work, { claimCode, amountIdr }) {
  await lockUsers(work, [(await findClaim(work, { claimCode })).userId]);
  const { id, userId, cause, ...claim } = await findClaim(work, { claimCode });
  if (claim.paidAt) throw new Refusal('claim_paid');
  if (claim.amountIdr !== amountIdr) throw new Refusal('claim_changed');
  await payOutCash(work, { kind: 'claim', refId: id, userId, amountIdr });

  await work.db
    .updateTable('refundClaims')
    .set({ amountIdr, paidAt: toIso(work.now), paidBy: work.caller.id })
    .where('id', '=', id)
    .execute();
  if (cause === 'suspended') {
    await withWallet(work, userId, (wallet) => moveToClaim(work, wallet, id));
    // More may reach the pass, such as a refunded ticket.
    await openSuspensionClaim(work, userId);
  }
  return findClaim(work, { claimCode });
}
