import claims from './claims/index.js';
import suspensions from './suspensions/index.js';

export const settingsResources = [claims, suspensions];
