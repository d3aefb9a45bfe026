export const rewardsFields = {};

export const rewardsRefusals = {};
