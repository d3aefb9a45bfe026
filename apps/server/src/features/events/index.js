export const eventsFeature = () => ({ routes: {} });
