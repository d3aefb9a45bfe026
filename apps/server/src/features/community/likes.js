import { toIso } from '@bus-ticket-running/rules';
import { lockUsers } from '../../platform/calls/work.js';
import { changeCount } from './posts.js';
import { lockReadablePost } from './postViews.js';

const changeLike =
  (isLiked, write) =>
  async (work, { id }) => {
    await lockUsers(work, [work.caller.id]);
    const { likeCount } = await lockReadablePost(work, id);
    const changed = await write(work, id).returning('postId').executeTakeFirst();
    if (!changed) return { isLiked, likeCount };
    const step = isLiked ? 1 : -1;
    await changeCount(work, id, 'likeCount', step);
    return { isLiked, likeCount: likeCount + step };
  };

export const like = changeLike(true, ({ db, caller, now }, postId) =>
  db
    .insertInto('likes')
    .values({ postId, userId: caller.id, createdAt: toIso(now) })
    .onConflict((conflict) => conflict.doNothing()),
);

export const unlike = changeLike(false, ({ db, caller }, postId) =>
  db.deleteFrom('likes').where('postId', '=', postId).where('userId', '=', caller.id),
);
