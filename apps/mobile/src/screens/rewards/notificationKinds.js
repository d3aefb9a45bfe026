export const rewardsKinds = {};
