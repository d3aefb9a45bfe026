export const settingsEndpoints = {};

export const settingsRefusals = {};
