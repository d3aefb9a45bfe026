import moderation from './moderation/index.js';

export const communityResources = [moderation];
