export const exploreKinds = {};
