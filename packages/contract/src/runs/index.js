export const runsEndpoints = {};

export const runsRefusals = {};
