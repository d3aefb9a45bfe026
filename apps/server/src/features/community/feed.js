import { sql } from 'kysely';
import { pageQuery, paginate, wholeList } from '../../platform/database/index.js';
import { findPerson } from './people.js';
import { isShownTo, NEWEST_POST_FIRST, postRows, presentPosts } from './postViews.js';
import { followedBy, isActive } from './relations.js';

const SAMPLED_PER_POST = 3;

/**
 * The ids of a page of the feed, and of one post more. A page of n posts can only come from the n authors
 * whose next post is newest, and holds nothing older than the last of those. So it takes one step into
 * `posts_by_author` for each person followed and a short range for n of them, however many posts others
 * wrote, and however long ago these people wrote theirs. A block needs no test, as it ends the follow.
 *
 * A step reads all that matches on its index page, even for one row. So a sample of the people followed
 * goes first: the page holds nothing older than their n-th either, which keeps the other steps short.
 */
function idsOfPage({ db, caller }, { limit, cursor, from }) {
  const wanted = limit + 1;
  const followed = followedBy(db, caller.id);
  const nthOf = (authors) =>
    sql`coalesce((select position from ${sql.table(authors)} order by position desc offset ${limit}), 0)`;

  function nextPosts(columns, count, oldest) {
    const posts = db
      .selectFrom('posts')
      .select(columns)
      .where(sql`posts.author_id = author.id`)
      .where(isShownTo(caller.id))
      .where('position', '>=', oldest)
      .$if(from !== undefined, (query) => query.where('position', '<=', from));
    return pageQuery(posts, { limit: count - 1, cursor }, NEWEST_POST_FIRST);
  }

  // "offset 0" keeps the test for suspension from being made for every author, before the sort.
  const newestAmong = (authors, oldest) => sql`
    select * from (
      select author.id, post.position from ${authors} author (id), lateral ${nextPosts('position', 1, oldest)} post
      order by post.position desc offset 0
    ) author
    where ${isActive(sql.ref('author.id'))}
    order by position desc limit ${wanted}`;

  return sql`array(
    with sample as (${newestAmong(followed.limit(SAMPLED_PER_POST * wanted), 0)}),
      writer as (${newestAmong(sql`(select ${caller.id}::uuid union all ${followed})`, nthOf('sample'))})
    select post.id from writer author, lateral ${nextPosts(['id', 'position'], wanted, nthOf('writer'))} post
    order by post.position desc limit ${wanted})`;
}

async function pageOfPosts(call, query, input) {
  const page = await paginate(query, input, { order: NEWEST_POST_FIRST });
  return { ...page, items: await presentPosts(call, page.items) };
}

async function hasPostsAfter(call, position) {
  const newer = await call.db
    .selectFrom('posts')
    .select('id')
    .where(sql`id = any(${idsOfPage(call, { limit: 0 })})`)
    .where('position', '>', position)
    .executeTakeFirst();
  return Boolean(newer);
}

export async function getFeed(call, input) {
  const posts = postRows(call).where(sql`posts.id = any(${idsOfPage(call, input)})`);
  const [page, hasNewer] = await Promise.all([
    pageOfPosts(call, posts, input),
    input.from !== undefined && hasPostsAfter(call, input.from),
  ]);
  return { ...page, hasNewer };
}

export async function listUserPosts(call, { id, ...input }) {
  const { isBlocked } = await findPerson(call, id);
  if (isBlocked) return wholeList([]);
  return pageOfPosts(call, postRows(call).where('authorId', '=', id).where(isShownTo(call.caller.id)), input);
}
