import { sql } from 'kysely';
import { notify } from '../inbox/index.js';

// Any further followers see a change when their feed next loads.
const MAX_FOLLOWERS_TOLD = 10_000;

/** Tells the feeds that hold this author's posts that they went stale. */
export async function markPostsStale(work, authorId) {
  const followers = await work.db
    .selectFrom('follows')
    .select('followerId')
    .where('followeeId', '=', authorId)
    .orderBy('id', 'desc')
    .limit(MAX_FOLLOWERS_TOLD)
    .execute();
  work.markStale(authorId, 'posts');
  for (const { followerId } of followers) work.markStale(followerId, 'posts');
}

/** For a post that came, went or came back. */
export function markPostStale(work, { id, authorId }) {
  work.broadcast('post', id);
  return markPostsStale(work, authorId);
}

/** For a run that was changed or deleted, and may no longer show where it did. */
export async function markPostsOfRunStale(work, { id, userId }) {
  const posts = await work.db
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', userId)
    .where('runId', '=', id)
    .execute();
  for (const post of posts) work.broadcast('post', post.id);
  if (posts.length > 0) await markPostsStale(work, userId);
}

export function markTiesStale(work, userIds) {
  for (const userId of userIds) {
    for (const resource of ['people', 'posts', 'leaderboard']) work.markStale(userId, resource);
  }
}

/** Leaves out a message that is already waiting, so that nobody can flood an inbox. A muted one arrives read. */
export async function notifyOnce(work, message) {
  const isMuted = sql`(select 'community' = any(muted_kinds) from users where id = ${message.userId})`;
  const waiting = await work.db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', message.userId)
    .where(sql`(read_at is null or ${isMuted})`)
    .where('kind', '=', message.kind)
    .where('data', '=', sql`${JSON.stringify(message.data)}::text::jsonb`)
    .limit(1)
    .executeTakeFirst();
  if (!waiting) await notify(work, [message]);
}
