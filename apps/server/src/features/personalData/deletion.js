import { claimableIdr, sumOf } from '@bus-ticket-running/rules';
import { Refusal } from '../../platform/errors/refusal.js';
import { lockOutCaller } from '../../platform/calls/work.js';
import {
  claimCodeOf,
  closePass,
  emptyAccount,
  findClaimByCode,
  findDevices,
  getUser,
  hasJustUsedCode,
} from '../account/index.js';
import { findHeldEntries } from '../events/index.js';
import { findHeldBookings } from '../explore/index.js';
import { eraseInbox } from '../inbox/index.js';
import { removeUnusedPictures } from '../media/index.js';
import { findHeldTickets, getPass } from '../pass/index.js';
import { findHeldRewards } from '../rewards/index.js';
import { eraseOperatorTraces } from './operatorTraces.js';

const FINDERS_OF_HOLDINGS = [findHeldTickets, findHeldEntries, findHeldBookings, findHeldRewards];

/** Known before the deletion, so that a phone can keep it first and no lost reply loses it. */
const claimCodeFor = (call) => claimCodeOf(call, call.caller.signInId);

async function getRider(call) {
  const user = await getUser(call, call.caller.id);
  if (user.role !== 'rider') throw new Refusal('operator_account');
  return user;
}

export async function previewDeletion(call) {
  const { id, points } = await getRider(call);
  const { totalIdr: balanceIdr, owedIdr, pendingPayments, openRefunds } = await getPass(call, id);
  const holdings = (await Promise.all(FINDERS_OF_HOLDINGS.map((find) => find(call, id)))).flat();
  const returnedIdr = sumOf(holdings, ({ refundTo, refundIdr }) => (refundTo === 'claim' ? refundIdr : 0));
  const claimIdr = claimableIdr({ balanceIdr: balanceIdr + returnedIdr, owedIdr });
  const openRefundsIdr = sumOf(openRefunds, (refund) => refund.amountIdr);
  const mayPayOut =
    claimIdr > 0 ||
    openRefundsIdr > 0 ||
    holdings.some(({ refundTo, refundIdr }) => refundTo === 'payment' && refundIdr > 0);
  return {
    balanceIdr,
    owedIdr,
    returnedIdr,
    claimIdr,
    // A claim code is as good as cash, so a phone that was only left signed in is not enough to get one.
    needsCode: mayPayOut && !(await hasJustUsedCode(call)),
    claimCode: claimCodeFor(call),
    pendingIdr: sumOf(pendingPayments, (payment) => payment.amountIdr),
    openRefundsIdr,
    points,
    holdings,
  };
}

async function erase(work, erasers) {
  const { id, deviceId, signInId } = work.caller;
  const [device] = await findDevices(work.db, [deviceId]);
  if (device?.signInId !== signInId) throw new Refusal('sign_in_needed');
  if ((await previewDeletion(work)).needsCode) throw new Refusal('code_needed');

  await eraseOperatorTraces(work, id);
  await work.db.deleteFrom('idempotencyKeys').where('userId', '=', id).execute();
  // A feature may stand on those before it, so it lets go of a user first.
  for (const eraseUser of erasers.toReversed()) await eraseUser(work, id);
  // These come last: the steps above refund to the pass, and all of them write to the inbox.
  await closePass(work, id, signInId);
  await eraseInbox(work, id);
  await emptyAccount(work, id);
}

async function eraseOnce(work, erasers) {
  await lockOutCaller(work);
  const claimCode = claimCodeFor(work);
  if (!(await findClaimByCode(work.db, claimCode))) await erase(work, erasers);
  const { amountIdr, openRefundsIdr } = await findClaimByCode(work.db, claimCode);
  return {
    ...(await getUser(work, work.caller.id)),
    refund: amountIdr > 0 ? { claimCode, amountIdr } : null,
    openRefundsIdr,
  };
}

/** Checks the sign-in itself, because the one that deleted the account may ask again. */
export async function deleteMe(call, erasers) {
  const deleted = await call.transact((work) => eraseOnce(work, erasers));
  await removeUnusedPictures(call);
  return deleted;
}
