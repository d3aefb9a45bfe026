import AchievementsScreen from '../../screens/rewards/AchievementsScreen';
import RedemptionScreen from '../../screens/rewards/RedemptionScreen';
import RedemptionsScreen from '../../screens/rewards/RedemptionsScreen';
import RewardScreen from '../../screens/rewards/RewardScreen';
import RewardsScreen from '../../screens/rewards/RewardsScreen';
import ShippingScreen from '../../screens/rewards/ShippingScreen';

export default {
  screens: {
    Rewards: { path: 'rewards', component: RewardsScreen },
    Reward: { path: 'rewards/:rewardId', component: RewardScreen },
    Shipping: { path: 'rewards/:rewardId/shipping', component: ShippingScreen },
    Redemptions: { path: 'redemptions', component: RedemptionsScreen },
    Redemption: { path: 'redemptions/:redemptionId', component: RedemptionScreen },
    Achievements: { path: 'achievements', component: AchievementsScreen },
  },
};
