export const settingsFields = {};

export const settingsRefusals = {};
