import { asFile } from '../../support/events.js';
import { ADDRESS, publishReward, redeem } from '../../support/rewards.js';
import { byId, reason } from '../inputs.js';
import { ADMIN, NOT_BLOCKED, outcomes, OWNER, SIGNED_IN } from '../outcomes.js';

const theReward = ({ made }) => made.reward;
const aDraft = ({ server }) => publishReward(server, { type: 'voucher', published: false });
const anOrder = ({ owner, made }) => redeem(owner, made.reward);
const newBadge = () => ({ name: 'Sample Badge', icon: 'bus', measure: 'rides', threshold: 1000 });

export const rewardRows = {
  listRewards: [SIGNED_IN],
  getReward: [SIGNED_IN, byId(theReward)],
  'getReward that is a draft': [outcomes('not_found'), byId(aDraft)],
  // It is the caller's own points that are spent, and only the owner has any.
  redeem: [
    outcomes('insufficient_points', { owner: 'ok' }),
    ({ made }) => ({ rewardId: made.reward.id, shippingAddress: ADDRESS }),
  ],
  listRedemptions: [SIGNED_IN],
  getRedemption: [OWNER, byId(({ made }) => made.redemption)],
  cancelRedemption: [OWNER, byId(anOrder)],
  listBadges: [SIGNED_IN],
  listUserBadges: [NOT_BLOCKED, byId(({ owner }) => owner)],
  listXp: [SIGNED_IN],

  listAllRewards: [ADMIN],
  getManagedReward: [ADMIN, byId(aDraft)],
  createReward: [ADMIN, () => ({ type: 'merch', name: 'Sample Cap', costPoints: 100, stock: 1 })],
  updateReward: [ADMIN, byId(aDraft, { costPoints: 200 })],
  changeStock: [ADMIN, byId(aDraft, { change: 1 })],
  importCodes: [ADMIN, byId(aDraft, { file: asFile('SAMPLE-CODE-1\n') })],
  listAllRedemptions: [ADMIN],
  shipRedemption: [ADMIN, byId(anOrder)],
  refundRedemption: [ADMIN, byId(anOrder, { reason })],
  listAllBadges: [ADMIN],
  createBadge: [ADMIN, newBadge],
  updateBadge: [ADMIN, byId(({ admin }) => admin.createBadge(newBadge()), { threshold: 2000 })],
};
