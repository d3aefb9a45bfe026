export const rewardsFields = {};

export const rewardsRefusals = { insufficient_points: 'Poin Anda belum cukup.' };
