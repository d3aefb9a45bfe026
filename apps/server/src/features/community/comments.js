import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { notifyOnce } from './news.js';
import { presentAuthor } from './people.js';
import { changeCount, findSentDraft } from './posts.js';
import { findReadablePost, isCommentHidden, lockPost, lockReadablePost } from './postViews.js';

const LATEST_FIRST = { by: ['comments.id'], direction: 'desc' };

const comments = (db) =>
  db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('comments')
    .select(['displayName', 'avatar']);

const findComment = async ({ db }, id) =>
  orNotFound(await comments(db).where('comments.id', '=', id).executeTakeFirst());

const mayDelete = ({ caller }, post, comment) => [post.authorId, comment.authorId].includes(caller.id);

const presentComment = (call, post, comment) => ({
  ...comment,
  author: presentAuthor(call.origin, comment.authorId, comment),
  canDelete: mayDelete(call, post, comment),
});

const commentsShown = ({ db, caller }, post) =>
  comments(db)
    .where('postId', '=', post.id)
    .where(sql`not ${isCommentHidden(caller.id, post.authorId)}`);

export async function listComments(call, { id, ...page }) {
  const post = await findReadablePost(call, id);
  const shown = commentsShown(call, post);
  return paginate(shown, page, { order: LATEST_FIRST, present: (row) => presentComment(call, post, row) });
}

async function insertComment(work, post, { text, draftId }) {
  const { db, caller, now } = work;
  const comment = { id: newId(), postId: post.id, authorId: caller.id, draftId, text, createdAt: toIso(now) };
  await db.insertInto('comments').values(comment).execute();
  await changeCount(work, post.id, 'commentCount', 1);
  if (post.authorId !== caller.id)
    await notifyOnce(work, { userId: post.authorId, kind: 'post_commented', data: { postId: post.id } });
  return comment;
}

export async function addComment(work, { id: postId, ...input }) {
  await lockUsers(work, [work.caller.id]);
  const post = await lockReadablePost(work, postId);
  const { id } =
    (await findSentDraft(work, 'comments', input.draftId)) || (await insertComment(work, post, input));
  return presentComment(work, post, await findComment(work, id));
}

/** Only someone who can read a comment learns that it exists. */
async function refuseDeleting(work, { id, postId }) {
  const post = await findReadablePost(work, postId);
  orNotFound(await commentsShown(work, post).where('comments.id', '=', id).executeTakeFirst());
  throw new Refusal('forbidden');
}

export async function deleteComment(work, { id }) {
  const comment = await findComment(work, id);
  const post = await lockPost(work, comment.postId);
  if (!mayDelete(work, post, comment)) await refuseDeleting(work, comment);
  orNotFound(await work.db.deleteFrom('comments').where('id', '=', id).returning('id').executeTakeFirst());
  await changeCount(work, post.id, 'commentCount', -1);
}
