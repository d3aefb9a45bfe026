import { localDate, zoneOfNetwork } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { distinct } from '../../platform/lists.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { mediaUrl } from '../media/index.js';
import { findLinkedRuns } from './linkedRuns.js';
import { presentAuthor } from './people.js';
import { blockedWith, hiddenFrom, isVisibleTo } from './relations.js';

export const NEWEST_POST_FIRST = { by: ['posts.position'], direction: 'desc' };

export const isShownTo = (viewerId) => sql`(not posts.hidden or posts.author_id = ${viewerId})`;

/** Narrows a query of posts to what a viewer may read. */
const readableBy = (viewerId) => (query) =>
  query.where(isShownTo(viewerId)).where(isVisibleTo(viewerId, sql.ref('posts.authorId')));

export const postsWithAuthors = (db) =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select(['displayName', 'avatar']);

/** A comment that the post's author could neither see nor delete is read by nobody. */
export const isCommentHidden = (viewerId, postAuthorId) =>
  sql`(comments.author_id in ${hiddenFrom(viewerId)} or comments.author_id = any(array${blockedWith(postAuthorId)}))`;

const hiddenCommentCount = (viewerId) =>
  sql`case when posts.comment_count = 0 then 0 else (select count(*) from comments
    where post_id = posts.id and ${isCommentHidden(viewerId, sql.ref('posts.authorId'))}) end`;

/** The rows that `presentPosts` takes. */
export function postRows({ db, caller }) {
  const hasOwn = (table, column) =>
    sql`(select true from ${sql.table(table)} where post_id = posts.id and ${sql.ref(column)} = ${caller.id}) is not null`;
  return postsWithAuthors(db)
    .leftJoin('trips', 'trips.id', 'posts.tripId')
    .select(['networkCode', 'routeCode', 'boardedAt'])
    .select(hiddenCommentCount(caller.id).as('hiddenCommentCount'))
    .select([hasOwn('likes', 'userId').as('isLiked'), hasOwn('reports', 'reporterId').as('isReported')]);
}

export function presentContent({ origin }, row) {
  const photos = row.photos.map(({ name, ...size }) => ({ url: mediaUrl(origin, name), ...size }));
  return {
    ...row,
    author: presentAuthor(origin, row.authorId, row),
    photos,
    mediaUrls: photos.map(({ url }) => url),
  };
}

/** The day and the route, but not the time, the bus or the fare. */
const presentTrip = ({ networkCode, routeCode, boardedAt }) => ({
  networkCode,
  routeCode,
  date: localDate(Date.parse(boardedAt), zoneOfNetwork(networkCode)),
});

async function findSharedRuns(call, rows) {
  const runIds = distinct(rows.flatMap(({ runId }) => runId ?? []));
  if (runIds.length === 0) return new Map();
  const runs = await findLinkedRuns(call, runIds);
  // A private run is in no post, not even for its owner.
  return new Map([...runs].filter(([, run]) => run.visibility !== 'private'));
}

export async function presentPosts(call, rows) {
  const runs = await findSharedRuns(call, rows);
  return rows.map((row) => ({
    ...presentContent(call, row),
    commentCount: row.commentCount - row.hiddenCommentCount,
    draftId: row.authorId === call.caller.id ? row.draftId : null,
    runId: runs.has(row.runId) ? row.runId : null,
    run: runs.get(row.runId) ?? null,
    trip: row.tripId && presentTrip(row),
  }));
}

export async function getPost(call, { id }) {
  const row = await postRows(call)
    .$call(readableBy(call.caller.id))
    .where('posts.id', '=', id)
    .executeTakeFirst();
  const [post] = await presentPosts(call, [orNotFound(row)]);
  return post;
}

const postById = (db, id) =>
  db.selectFrom('posts').select(['id', 'authorId', 'photos', 'hidden', 'likeCount']).where('id', '=', id);

const readablePost = ({ db, caller }, id) => postById(db, id).$call(readableBy(caller.id));

export const findReadablePost = async (call, id) =>
  orNotFound(await readablePost(call, id).executeTakeFirst());

// A post's row lock guards its likes, comments and reports, and their counts.

export const lockPost = async ({ db }, id) =>
  orNotFound(await postById(db, id).forUpdate().executeTakeFirst());

export const lockReadablePost = async (work, id) =>
  orNotFound(await readablePost(work, id).forUpdate().executeTakeFirst());
