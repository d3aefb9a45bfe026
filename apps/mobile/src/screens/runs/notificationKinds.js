export const runsKinds = {};
