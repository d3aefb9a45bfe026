import { undoRedemption } from './lifeCycle.js';
import { presentToRider, redemptionsOf } from './redemptions.js';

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
  await db.deleteFrom('userBadges').where('userId', '=', userId).execute();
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
