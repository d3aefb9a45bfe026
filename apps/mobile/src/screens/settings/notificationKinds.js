export const settingsKinds = {};
