export const rewardsEndpoints = {};

export const rewardsRefusals = { insufficient_points: 409 };
