import { REPORTS_TO_HIDE } from '@bus-ticket-running/contract';
import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { notify } from '../inbox/index.js';
import { markPostStale } from './news.js';
import { destroyPost } from './posts.js';
import { lockPost, lockReadablePost, postsWithAuthors, presentContent } from './postViews.js';

const OLDEST_FIRST = { by: ['posts.id'], direction: 'asc' };

const openReports = (db) => db.selectFrom('reports').where(sql`not cleared`);

async function setHidden(work, post, hidden) {
  await work.db.updateTable('posts').set({ hidden }).where('id', '=', post.id).execute();
  const kind = hidden ? 'post_hidden' : 'post_restored';
  await notify(work, [{ userId: post.authorId, kind, data: { postId: post.id } }]);
  await markPostStale(work, post);
}

export async function reportPost(work, { id, reason }) {
  const { db, caller, now } = work;
  await lockUsers(work, [caller.id]);
  const post = await lockReadablePost(work, id);
  if (post.authorId === caller.id) throw new Refusal('own_post');
  await db
    .insertInto('reports')
    .values({ id: newId(), postId: id, reporterId: caller.id, reason, createdAt: toIso(now) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const open = await openReports(db).select('id').where('postId', '=', id).execute();
  if (open.length >= REPORTS_TO_HIDE) await setHidden(work, post, true);
}

export function listReportedPosts(call, { status, ...page }) {
  const { db } = call;
  const reasons = openReports(db).select('reason').where('postId', '=', sql.ref('posts.id')).orderBy('id');
  const isWaiting =
    status === 'hidden'
      ? sql`hidden`
      : sql`not hidden and posts.id = any(array${openReports(db).select('postId')})`;
  const waiting = postsWithAuthors(db)
    .select([
      'disabled as isAuthorSuspended',
      sql`array${reasons}`.as('reasons'),
      // A run's title is its owner's words too, and shows in the post.
      sql`(select title from runs where id = posts.run_id and visibility <> 'private')`.as('runTitle'),
    ])
    .where(isWaiting);
  return paginate(waiting, page, { order: OLDEST_FIRST, present: (row) => presentContent(call, row) });
}

export async function restorePost(work, { id }) {
  const post = await lockPost(work, id);
  await work.db.updateTable('reports').set({ cleared: true }).where('postId', '=', id).execute();
  if (post.hidden) await setHidden(work, post, false);
}

export async function removePost(work, { id, ground }) {
  const post = await lockPost(work, id);
  await destroyPost(work, post);
  await notify(work, [{ userId: post.authorId, kind: 'post_removed', data: { ground } }]);
}
