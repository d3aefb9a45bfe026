import { toIso } from '@bus-ticket-running/rules';
import { paginate } from '../../platform/database/index.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../platform/calls/staleSaves.js';
import { lockUsers } from '../../platform/calls/work.js';
import { claimCodeOf, findClaimableIdr, openSuspensionClaim } from './claims.js';
import { signOutElsewhere } from './sessions.js';
import { changeUser, getUser } from './users.js';

const isOpenClaimOf = (userId) => (where) => where.and({ userId, cause: 'suspended', paidAt: null });

async function lockRider(work, userId) {
  await lockUsers(work, [userId]);
  const user = await getUser(work, userId);
  if (user.deletedAt) throw new Refusal('account_deleted');
  if (user.role !== 'rider') throw new Refusal('operator_account');
  return user;
}

/** Suspending again changes only the reason. */
export async function suspendRider(work, { userId, reason }) {
  const { suspendedAt } = await lockRider(work, userId);
  await refuseStaleSave(work, () => getUser(work, userId));
  await changeUser(work, userId, {
    disabled: true,
    suspendedAt: suspendedAt ?? toIso(work.now),
    suspensionReason: reason,
  });
  await signOutElsewhere(work, userId);
  if (!suspendedAt) await openSuspensionClaim(work, userId);
  return getUser(work, userId);
}

export async function liftSuspension(work, { userId }) {
  await lockRider(work, userId);
  await changeUser(work, userId, { disabled: false, suspendedAt: null, suspensionReason: null });
  await work.db.deleteFrom('refundClaims').where(isOpenClaimOf(userId)).execute();
  return getUser(work, userId);
}

export const listSuspended = ({ db }, page) =>
  paginate(db.selectFrom('users').selectAll().where('suspendedAt', 'is not', null), page);

/** For someone who has just proved that the account is theirs: says why it is shut, and how to get their money. */
export async function refuseIfSuspended(call, user) {
  if (!user.suspendedAt) return;
  const [claim, amountIdr] = await Promise.all([
    call.db.selectFrom('refundClaims').select('id').where(isOpenClaimOf(user.id)).executeTakeFirst(),
    findClaimableIdr(call.db, user.id),
  ]);
  const refund = claim && amountIdr > 0 ? { claimCode: claimCodeOf(call, claim.id), amountIdr } : null;
  throw new Refusal('account_suspended', { details: { reason: user.suspensionReason, refund } });
}
