export default {
  screens: {
    Rewards: { path: 'rewards' },
    Reward: { path: 'rewards/:rewardId' },
    Shipping: { path: 'rewards/:rewardId/shipping' },
    Redemptions: { path: 'redemptions' },
    Redemption: { path: 'redemptions/:redemptionId' },
    Achievements: { path: 'achievements' },
  },
};
