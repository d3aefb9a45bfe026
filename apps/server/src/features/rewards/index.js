export const rewardsFeature = () => ({ routes: {} });
