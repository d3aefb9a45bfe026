export const communityKinds = {};
