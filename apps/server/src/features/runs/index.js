export const runsFeature = () => ({ routes: {} });

export const linkedRuns = async () => new Map();
