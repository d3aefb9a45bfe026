export const rewardsEndpoints = {};

export const rewardsRefusals = {};
