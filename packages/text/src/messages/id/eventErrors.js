export const eventFields = {};

export const eventRefusals = {};
