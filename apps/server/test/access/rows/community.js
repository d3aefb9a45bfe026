import { plainPicture, report, riders, uploadPicture, write } from '../../support/community.js';
import { asFile } from '../../support/events.js';
import { byId } from '../inputs.js';
import { ADMIN, ALONE, NOT_BLOCKED, outcomes, SIGNED_IN } from '../outcomes.js';

const owner = byId((scene) => scene.owner);
const thePost = ({ made }) => made.post;
const aPost = (scene) => write(scene.owner, 'Sample post');
const ONLY_THE_OWNERS = outcomes('invalid_input', { owner: 'ok' });

async function aHiddenPost(scene) {
  const post = await aPost(scene);
  await report(post, await riders(scene.server, 3));
  return post;
}

export const communityRows = {
  uploadMedia: [SIGNED_IN, async () => ({ file: asFile(await plainPicture().toBuffer()) })],
  searchPeople: [SIGNED_IN, () => ({ name: 'Owned' })],
  suggestPeople: [SIGNED_IN],
  getProfile: [NOT_BLOCKED, owner],
  listUserFollowers: [NOT_BLOCKED, owner],
  listUserFollowing: [NOT_BLOCKED, owner],
  listFollowing: [SIGNED_IN],
  follow: [{ ...NOT_BLOCKED, owner: 'follow_self' }, owner, ALONE],
  unfollow: [SIGNED_IN, owner, ALONE],
  acceptFollower: [outcomes('not_found', { owner: 'ok' }), byId(({ follower }) => follower)],
  removeFollower: [SIGNED_IN, byId(({ follower }) => follower), ALONE],
  listBlocked: [SIGNED_IN],
  block: [{ ...SIGNED_IN, owner: 'block_self' }, owner, ALONE],
  unblock: [SIGNED_IN, byId(({ blocked }) => blocked), ALONE],
  setAvatar: [ONLY_THE_OWNERS, async (scene) => ({ avatarUrl: await uploadPicture(scene.owner) })],

  getFeed: [SIGNED_IN],
  listUserPosts: [NOT_BLOCKED, owner],
  createPost: [SIGNED_IN, () => ({ type: 'diary', text: 'Sample post' })],
  'createPost with a photo': [
    ONLY_THE_OWNERS,
    async (scene) => ({ type: 'diary', mediaUrls: [await uploadPicture(scene.owner)] }),
  ],
  'createPost with a run': [ONLY_THE_OWNERS, ({ made }) => ({ type: 'run', runId: made.runs.followers.id })],
  'createPost with a private run': [
    outcomes('invalid_input', { owner: 'run_is_private' }),
    ({ made }) => ({ type: 'run', runId: made.runs.private.id }),
  ],
  'createPost with a trip': [
    ONLY_THE_OWNERS,
    async (scene) => ({ type: 'journey', tripId: (await scene.owner.listTrips()).items[0].id }),
  ],
  // By now the owner has also shared the run that is for followers.
  'listUserPosts that link runs': [NOT_BLOCKED, owner],
  getPost: [NOT_BLOCKED, byId(thePost)],
  'getPost that is hidden': [outcomes('not_found', { owner: 'ok' }), byId(aHiddenPost)],
  deletePost: [outcomes('forbidden', { owner: 'ok', blocked: 'not_found' }), byId(aPost)],
  like: [NOT_BLOCKED, byId(thePost)],
  unlike: [NOT_BLOCKED, byId(thePost)],
  listComments: [NOT_BLOCKED, byId(thePost)],
  addComment: [NOT_BLOCKED, byId(thePost, { text: 'Sample comment' })],
  deleteComment: [
    outcomes('forbidden', { owner: 'ok', follower: 'ok', blocked: 'not_found' }),
    byId(({ follower, made }) => follower.addComment({ id: made.post.id, text: 'Sample comment' })),
  ],
  reportPost: [{ ...NOT_BLOCKED, owner: 'own_post' }, byId(aPost, { reason: 'spam' })],
  listReportedPosts: [ADMIN],
  restorePost: [ADMIN, byId(aHiddenPost)],
  removePost: [ADMIN, byId(aHiddenPost, { ground: 'spam' })],
};
