import heldRuns from './heldRuns/index.js';

export const runsResources = [heldRuns];
