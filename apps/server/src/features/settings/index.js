export const settingsFeature = () => ({ routes: {} });
