import { addToTallies } from '../../platform/counting/tallies.js';
import { undoRedemption } from './lifeCycle.js';
import { presentToRider, redemptionsOf } from './redemptions.js';

/** What a deletion would take away: parcels not yet sent, and codes, which may not have been used. */
export async function findHeldRewards({ db }, userId) {
  const held = await db
    .selectFrom('redemptions')
    .innerJoin('rewards', 'rewards.id', 'rewardId')
    .select(['redemptions.id', 'name'])
    .where('userId', '=', userId)
    .where('status', 'in', ['requested', 'issued'])
    .execute();
  return held.map(({ id, name }) => ({ id, kind: 'reward', name, refundIdr: 0, refundTo: 'claim' }));
}

/** Redemptions stay, as the ledger and stock point at them, but say nothing of the person. */
export async function eraseUser(work, userId) {
  const { db } = work;
  const unshipped = redemptionsOf(db, userId)
    .where('status', '=', 'requested')
    .orderBy('redemptions.rewardId');
  for (const redemption of await unshipped.execute()) await undoRedemption(work, redemption);
  await db
    .updateTable('redemptions')
    .set({ shippingAddress: null, shippingNote: null, cancelReason: null })
    .where('userId', '=', userId)
    .execute();
  const lost = await db.deleteFrom('userBadges').where('userId', '=', userId).returning('badgeId').execute();
  await addToTallies(
    db,
    lost.map((row) => row.badgeId),
    -1,
  );
}

export async function exportUser(call, userId) {
  const redemptions = await redemptionsOf(call.db, userId).orderBy('redemptions.id').execute();
  const badges = await call.db
    .selectFrom('userBadges')
    .innerJoin('badges', 'badges.id', 'badgeId')
    .select(['badgeId', 'name', 'earnedAt'])
    .where('userId', '=', userId)
    .orderBy('earnedAt')
    .execute();
  return { redemptions: redemptions.map((redemption) => presentToRider(call, redemption)), badges };
}
