export const exploreEndpoints = {};

export const exploreRefusals = {};
