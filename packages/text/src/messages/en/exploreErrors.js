export const exploreFields = {};

export const exploreRefusals = {};
