const toRedemption = ({ redemptionId }) => ['Redemption', { redemptionId }];

export const rewardsKinds = {
  badge_earned: {
    icon: 'trophy-outline',
    tone: 'accent',
    words: 'rewards.inbox.badge',
    target: () => ['Achievements'],
  },
  redemption_shipped: {
    icon: 'cube-outline',
    tone: 'good',
    words: 'rewards.inbox.shipped',
    target: toRedemption,
  },
  redemption_cancelled: {
    icon: 'arrow-undo-outline',
    tone: 'info',
    words: 'rewards.inbox.cancelled',
    values: ({ costPoints }, format) => ({ points: format.count(costPoints) }),
    target: toRedemption,
  },
};
