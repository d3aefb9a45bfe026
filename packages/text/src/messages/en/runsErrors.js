export const runsFields = {};

export const runsRefusals = {};
