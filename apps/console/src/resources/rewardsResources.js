import badges from './badges/index.js';
import redemptions from './redemptions/index.js';
import rewards from './rewards/index.js';

export const rewardsResources = [rewards, redemptions, badges];
