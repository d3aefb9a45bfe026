export const exploreFeature = () => ({ routes: {} });
