import { z } from 'zod';
import { blankable, ById, Id, pageOf, PageQuery } from '../common.js';
import { CostPoints, RewardType, ShippingAddress } from './inputs.js';
import { Badge, OwnBadge, Redemption, Reward, XpLine } from './schemas.js';

export const riderEndpoints = {
  listRewards: {
    method: 'GET',
    path: '/rewards',
    summary: 'The published catalog, cheapest first',
    query: PageQuery.extend({ type: RewardType.optional() }),
    reply: pageOf(Reward),
    resource: 'rewards',
  },
  getReward: {
    method: 'GET',
    path: '/rewards/:id',
    summary: 'One published reward',
    params: ById,
    reply: Reward,
    resource: 'rewards',
  },
  redeem: {
    method: 'POST',
    path: '/redemptions',
    summary: 'Spend points on one reward. A code is issued at once; merchandise waits to be shipped',
    idempotent: true,
    body: z.object({
      rewardId: Id,
      shippingAddress: blankable(ShippingAddress).describe('Needed for merchandise, and kept only for it'),
      expectedCostPoints: CostPoints.optional().describe('The cost shown; any other is `price_changed`'),
    }),
    reply: Redemption,
  },
  listRedemptions: {
    method: 'GET',
    path: '/redemptions',
    summary: 'Your redemptions, newest first',
    query: PageQuery,
    reply: pageOf(Redemption),
    resource: 'redemptions',
  },
  getRedemption: {
    method: 'GET',
    path: '/redemptions/:id',
    summary: 'One of your redemptions',
    params: ById,
    reply: Redemption,
    resource: 'redemptions',
  },
  cancelRedemption: {
    method: 'POST',
    path: '/redemptions/:id/cancel',
    summary: 'Cancel merchandise that has not been shipped, and get its points back',
    idempotent: true,
    params: ById,
    reply: Redemption,
  },

  listBadges: {
    method: 'GET',
    path: '/badges',
    summary: 'Every published badge, with your progress. Any that you qualify for is awarded now',
    reply: pageOf(OwnBadge),
    resource: 'me',
  },
  listUserBadges: {
    method: 'GET',
    path: '/users/:id/badges',
    summary: "Someone's earned badges, without their progress or dates",
    params: ById,
    reply: pageOf(Badge),
    resource: 'badges',
  },
  listXp: {
    method: 'GET',
    path: '/xp',
    summary: 'Every change of your XP, newest first',
    query: PageQuery,
    reply: pageOf(XpLine),
    resource: 'me',
  },
};
