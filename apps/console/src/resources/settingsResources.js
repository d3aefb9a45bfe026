export const settingsResources = [];
