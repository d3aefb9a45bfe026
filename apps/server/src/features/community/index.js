import { transactional } from '../../platform/http/index.js';
import { removeUnusedPictures } from '../media/index.js';
import { communityInvariants } from './invariants.js';
import { setAvatar } from './avatars.js';
import { block, unblock } from './blocks.js';
import { addComment, deleteComment, listComments } from './comments.js';
import { getFeed, listUserPosts } from './feed.js';
import { acceptFollower, follow, removeFollower, unfollow } from './follows.js';
import { like, unlike } from './likes.js';
import { limited } from './limits.js';
import { listReportedPosts, removePost, reportPost, restorePost } from './moderation.js';
import {
  getProfile,
  listBlocked,
  listFollowers,
  listFollowing,
  searchPeople,
  suggestPeople,
} from './people.js';
import { eraseCommunity, exportCommunity } from './personalData.js';
import { createPost, deletePost } from './posts.js';
import { getPost } from './postViews.js';

export { findLinkedRunsWith } from './linkedRuns.js';
export { markPostsOfRunStale } from './news.js';
export { findPerson } from './people.js';
export { followedBy, isAcceptedFollower, isBlockedEitherWay, isFollowing, isVisibleTo } from './relations.js';

/** `transactional` for a service that lets go of pictures: their files go once it has committed. */
const releasingPictures = (service) => async (call, input) => {
  const reply = await transactional(service)(call, input);
  await removeUnusedPictures(call).catch((err) => call.log.warn({ err }, 'Pictures are left for the sweep'));
  return reply;
};

export const communityFeature = () => ({
  routes: {
    searchPeople: limited('search', searchPeople),
    suggestPeople,
    getProfile,
    listUserFollowers: listFollowers,
    listUserFollowing: listFollowing,
    listFollowing,
    follow: limited('follow', transactional(follow)),
    unfollow: transactional(unfollow),
    acceptFollower: transactional(acceptFollower),
    removeFollower: transactional(removeFollower),
    listBlocked,
    block: limited('block', transactional(block)),
    unblock: transactional(unblock),
    setAvatar: releasingPictures(setAvatar),

    getFeed,
    listUserPosts,
    createPost: limited('post', transactional(createPost)),
    getPost,
    deletePost: releasingPictures(deletePost),
    like: limited('like', transactional(like)),
    unlike: transactional(unlike),
    listComments,
    addComment: limited('comment', transactional(addComment)),
    deleteComment: transactional(deleteComment),
    reportPost: limited('report', transactional(reportPost)),

    listReportedPosts,
    restorePost: transactional(restorePost),
    removePost: releasingPictures(removePost),
  },
  invariants: communityInvariants,
  eraseUser: eraseCommunity,
  exportUser: exportCommunity,
});
