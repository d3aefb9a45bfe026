import { transactional } from '../../platform/http/index.js';
import { follow, listFollowing, unfollow } from './follows.js';

export { followedBy, isBlockedEitherWay, isFollowing, isVisibleTo } from './relations.js';

export const communityFeature = () => ({
  routes: { follow: transactional(follow), unfollow: transactional(unfollow), listFollowing },
});
