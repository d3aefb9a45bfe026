export const rewardsFields = {};

export const rewardsRefusals = { insufficient_points: 'You do not have enough points for this.' };
