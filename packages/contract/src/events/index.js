export const eventsEndpoints = {};
export const eventsRefusals = {};
