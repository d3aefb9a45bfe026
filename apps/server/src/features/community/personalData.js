import { sql } from 'kysely';
import { addToTallies } from '../../platform/counting/tallies.js';
import { mediaUrl } from '../media/index.js';
import { markPostsStale } from './news.js';

const POST_COLUMNS = [
  'id',
  'type',
  'text',
  'photos',
  'runId',
  'tripId',
  'likeCount',
  'commentCount',
  'hidden',
];

/** Deletes a user's rows under other people's posts, and takes them off those posts' counts. */
function eraseCounted(db, table, userColumn, countColumn, userId) {
  const count = sql.ref(countColumn);
  return sql`
    with gone as (delete from ${sql.table(table)} where ${sql.ref(userColumn)} = ${userId} returning post_id)
    update posts set ${count} = ${count} - lost.count
    from (select post_id, count(*) from gone group by post_id) lost
    where posts.id = lost.post_id`.execute(db);
}

/** Their pictures are the media feature's to erase. A post that their report helped to hide stays hidden. */
export async function eraseCommunity(work, userId) {
  const { db } = work;
  const eraseWhere = (table, ...columns) =>
    db.deleteFrom(table).where((row) => row.or(columns.map((column) => row(column, '=', userId))));

  await markPostsStale(work, userId);
  await eraseWhere('posts', 'authorId').execute();
  await eraseCounted(db, 'likes', 'userId', 'likeCount', userId);
  await eraseCounted(db, 'comments', 'authorId', 'commentCount', userId);
  await eraseWhere('reports', 'reporterId').execute();
  const ended = await eraseWhere('follows', 'followerId', 'followeeId').returning('followeeId').execute();
  await addToTallies(
    db,
    ended.map((tie) => tie.followeeId),
    -1,
  );
  await eraseWhere('blocks', 'blockerId', 'blockedId').execute();
  await db.updateTable('users').set({ avatar: null }).where('id', '=', userId).execute();
}

export async function exportCommunity({ db, origin }, userId) {
  const list = (table, userColumn, columns) =>
    db
      .selectFrom(table)
      .select([...columns, 'createdAt'])
      .where(userColumn, '=', userId)
      .orderBy('createdAt')
      .execute();

  const posts = await list('posts', 'authorId', POST_COLUMNS);
  return {
    posts: posts.map(({ photos, ...post }) => ({
      ...post,
      mediaUrls: photos.map(({ name }) => mediaUrl(origin, name)),
    })),
    comments: await list('comments', 'authorId', ['id', 'postId', 'text']),
    likes: await list('likes', 'userId', ['postId']),
    reports: await list('reports', 'reporterId', ['postId', 'reason']),
    following: await list('follows', 'followerId', ['followeeId as userId']),
    followers: await list('follows', 'followeeId', ['followerId as userId', 'accepted']),
    blocked: await list('blocks', 'blockerId', ['blockedId as userId']),
  };
}
