export const communityResources = [];
