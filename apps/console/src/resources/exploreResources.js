export const exploreResources = [];
