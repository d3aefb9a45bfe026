export const communityFeature = () => ({ routes: {} });
