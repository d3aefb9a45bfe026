export const communityFields = {};

export const communityRefusals = {};
