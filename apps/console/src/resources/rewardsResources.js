export const rewardsResources = [];
