import { isShipped, toIso, whyNotCancelRedemption, whyNotRedeem } from '@bus-ticket-running/rules';
import { updateMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { invalidField, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { notify } from '../inbox/index.js';
import { withWallet } from '../ledger/index.js';
import { lockReward } from './catalog.js';
import { findOwnRedemption, findRedemption, getRedemption } from './redemptions.js';
import { returnUnit, takeUnit, writeOffUnit } from './stock.js';

function checkRequest(reward, { points }, { shippingAddress, expectedCostPoints = reward.costPoints }) {
  const { costPoints } = reward;
  if (!reward.published) throw new Refusal('reward_withdrawn');
  if (expectedCostPoints !== costPoints) throw new Refusal('price_changed', { details: { costPoints } });
  const refusal = whyNotRedeem(reward, points);
  if (refusal) throw new Refusal(refusal, { details: { costPoints, points } });
  if (isShipped(reward) && !shippingAddress) throw invalidField('shippingAddress', 'required');
}

export async function redeem(work, { rewardId, ...request }) {
  const [id, userId] = [newId(), work.caller.id];
  await withWallet(work, userId, async (wallet) => {
    const reward = await lockReward(work, rewardId);
    checkRequest(reward, wallet, request);
    const { costPoints } = reward;
    const delivery = isShipped(reward)
      ? { status: 'requested', shippingAddress: request.shippingAddress }
      : { status: 'issued' };
    wallet.spend(costPoints, 'redeem', id);
    await work.db
      .insertInto('redemptions')
      .values({ id, userId, rewardId, costPoints, ...delivery, createdAt: toIso(work.now) })
      .execute();
    await takeUnit(work, reward, id);
  });
  work.markStale(userId, 'redemptions');
  return getRedemption(work, { id });
}

/** A redemption belongs to its rider, so their lock guards it. */
async function lockRedemption(work, id) {
  await lockUsers(work, [(await findRedemption(work.db, id)).userId]);
  return findRedemption(work.db, id);
}

function refuseUnlessWaiting(redemption) {
  const refusal = whyNotCancelRedemption(redemption);
  if (refusal) throw new Refusal(refusal);
}

async function change(work, { id, userId }, changes) {
  await updateMany(work.db, 'redemptions', [{ id, ...changes }]);
  work.markStale(userId, 'redemptions');
}

const tellRider = (work, { id, userId, name, costPoints }, kind) =>
  notify(work, [{ userId, kind, data: { redemptionId: id, name, costPoints } }]);

/** Ends a locked redemption that still stands. */
export async function undoRedemption(work, redemption, { reason = null, restock = false } = {}) {
  const { id, userId, rewardId, costPoints, status } = redemption;
  await withWallet(work, userId, (wallet) => wallet.giveBack(costPoints, id));
  const reward = await lockReward(work, rewardId);
  if (status === 'requested' || restock) await returnUnit(work, reward, id);
  else await writeOffUnit(work, reward);
  await change(work, redemption, { status: 'cancelled', cancelReason: reason, cancelledAt: toIso(work.now) });
}

export async function cancelRedemption(work, { id }) {
  await lockUsers(work, [work.caller.id]);
  const redemption = await findOwnRedemption(work, id);
  refuseUnlessWaiting(redemption);
  await undoRedemption(work, redemption);
  return getRedemption(work, { id });
}

export async function refundRedemption(work, { id, reason, restock }) {
  const redemption = await lockRedemption(work, id);
  if (redemption.status === 'cancelled') throw new Refusal('redemption_cancelled');
  await undoRedemption(work, redemption, { reason, restock });
  await tellRider(work, redemption, 'redemption_cancelled');
}

export async function shipRedemption(work, { id, note = null }) {
  const redemption = await lockRedemption(work, id);
  refuseUnlessWaiting(redemption);
  await change(work, redemption, { status: 'shipped', shippingNote: note, shippedAt: toIso(work.now) });
  await tellRider(work, redemption, 'redemption_shipped');
}
