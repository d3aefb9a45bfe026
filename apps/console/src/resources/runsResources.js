export const runsResources = [];
