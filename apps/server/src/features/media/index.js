export const mediaFeature = () => ({ routes: {} });
