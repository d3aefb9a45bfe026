import { z } from 'zod';
import { ADMINS, blankable, ById, edit, Id, pageOf, PageQuery, Reason, typedText } from '../common.js';
import { BadgeInput, NewReward, RewardTerms, RewardType, StockChange } from './inputs.js';
import { CodesImport, ManagedBadge, ManagedRedemption, ManagedReward, RedemptionStatus } from './schemas.js';

const MEGABYTE = 1024 * 1024;

export const adminEndpoints = {
  listAllRewards: {
    method: 'GET',
    path: '/admin/rewards',
    summary: 'Every reward, drafts included, newest first',
    access: ADMINS,
    query: PageQuery.extend({ type: RewardType.optional() }),
    reply: pageOf(ManagedReward),
  },
  getManagedReward: {
    method: 'GET',
    path: '/admin/rewards/:id',
    summary: 'One reward, published or not',
    access: ADMINS,
    params: ById,
    reply: ManagedReward,
  },
  createReward: {
    method: 'POST',
    path: '/admin/rewards',
    summary: 'Add a reward',
    access: ADMINS,
    idempotent: 'optional',
    body: NewReward,
    reply: ManagedReward,
  },
  updateReward: {
    method: 'PATCH',
    path: '/admin/rewards/:id',
    summary: 'Edit, publish or withdraw a reward. Redemptions keep the cost that they were charged',
    access: ADMINS,
    params: ById,
    body: edit(RewardTerms.partial()),
    reply: ManagedReward,
  },
  changeStock: {
    method: 'POST',
    path: '/admin/rewards/:id/stock',
    summary:
      'Add or remove stock. For a voucher or experience this makes up codes, or deletes the newest unused',
    access: ADMINS,
    idempotent: true,
    params: ById,
    body: z.object({ change: StockChange }),
    reply: ManagedReward,
  },
  importCodes: {
    method: 'POST',
    path: '/admin/rewards/:id/codes',
    summary: "Add a partner's codes to stock, from a list or a CSV file. With any problem none is added",
    access: ADMINS,
    params: ById,
    query: z.object({ preview: z.stringbool().default(false) }),
    upload: 2 * MEGABYTE,
    reply: CodesImport,
  },

  listAllRedemptions: {
    method: 'GET',
    path: '/admin/redemptions',
    summary: "Everyone's redemptions, newest first; those `requested` come oldest first, as a queue",
    access: ADMINS,
    query: PageQuery.extend({
      status: RedemptionStatus.optional(),
      rewardId: Id.optional(),
      code: typedText(0, 100).optional().describe('A whole code, in any case'),
    }),
    reply: pageOf(ManagedRedemption),
  },
  shipRedemption: {
    method: 'POST',
    path: '/admin/redemptions/:id/ship',
    summary: 'Mark merchandise as sent, and tell its rider',
    access: ADMINS,
    idempotent: true,
    params: ById,
    body: z.object({ note: blankable(typedText(1, 120)).describe('The courier and tracking number') }),
  },
  refundRedemption: {
    method: 'POST',
    path: '/admin/redemptions/:id/cancel',
    summary: 'Cancel any redemption and return its points; the rider is told the reason',
    access: ADMINS,
    idempotent: true,
    params: ById,
    body: z.object({
      reason: Reason,
      restock: z
        .boolean()
        .default(false)
        .describe(
          'Returns an issued code or a shipped parcel to stock. What was never sent always goes back',
        ),
    }),
  },

  listAllBadges: {
    method: 'GET',
    path: '/admin/badges',
    summary: 'Every badge, drafts included',
    access: ADMINS,
    reply: pageOf(ManagedBadge),
  },
  createBadge: {
    method: 'POST',
    path: '/admin/badges',
    summary: 'Add a badge. Once published, it also reaches those who already qualify',
    access: ADMINS,
    idempotent: 'optional',
    body: BadgeInput,
    reply: ManagedBadge,
  },
  updateBadge: {
    method: 'PATCH',
    path: '/admin/badges/:id',
    summary: 'Edit, publish or hide a badge. Those who have earned it keep it',
    access: ADMINS,
    params: ById,
    body: edit(BadgeInput.partial()),
    reply: ManagedBadge,
  },
};
