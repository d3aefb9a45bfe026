import { z } from 'zod';
import { Id, Instant } from '../common.js';
import { BadgeMeasure, RewardType } from './inputs.js';

export const RedemptionStatus = z.enum(['requested', 'issued', 'shipped', 'cancelled']);

const RewardFace = z.object({ id: Id, type: RewardType, name: z.string(), coverUrl: z.string().nullable() });

export const Reward = RewardFace.extend({
  description: z.string().nullable(),
  costPoints: z.int(),
  stock: z.int().describe('How many are left'),
});

export const ManagedReward = Reward.extend({
  instructions: z.string().nullable(),
  published: z.boolean(),
  redeemed: z.int().describe('Redemptions that stand'),
});

export const Redemption = z.object({
  id: Id,
  userId: Id,
  rewardId: Id,
  reward: RewardFace,
  status: RedemptionStatus,
  costPoints: z.int().describe('What was charged'),
  code: z.string().nullable(),
  instructions: z.string().nullable(),
  shippingAddress: z.string().nullable(),
  shippingNote: z.string().nullable().describe('The courier and tracking number'),
  cancelReason: z.string().nullable().describe("The operator's; null if the rider cancelled"),
  canCancel: z.boolean().describe('By the rider'),
  createdAt: Instant,
  shippedAt: Instant.nullable(),
  cancelledAt: Instant.nullable(),
});

export const ManagedRedemption = Redemption.extend({ riderName: z.string().nullable() });

export const CodesImport = z.object({
  added: z.int().describe('In a preview, how many would be'),
  skipped: z.int().describe('Repeated in the file, or already held for any reward'),
  sample: z.array(z.string()).describe("The file's first and last codes, as read"),
});

export const Badge = z.object({
  id: Id,
  name: z.string(),
  icon: z.string(),
  measure: BadgeMeasure,
  threshold: z.int(),
  rule: z.string().describe('The measure and threshold in a line, such as "rides >= 10"'),
});

export const OwnBadge = Badge.extend({
  progress: z.int().describe('Up to the threshold'),
  earnedAt: Instant.nullable(),
});

export const ManagedBadge = Badge.extend({
  published: z.boolean(),
  holders: z.int(),
  isCatchingUp: z.boolean().describe('Still reaching those who already qualify'),
});

export const XpLine = z.object({
  id: z.int(),
  xpDelta: z.int(),
  xpAfter: z.int(),
  reason: z.enum(['trip', 'run', 'event', 'refund']),
  createdAt: Instant,
});
