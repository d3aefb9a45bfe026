import { formatBib } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../../platform/database/index.js';
import { followedBy } from '../../community/index.js';
import { categoryOf, findVisibleEvent } from '../events.js';

const BEST_FIRST = { by: ['rank', 'bibNumber'], direction: 'asc' };

/** Ranks a category of a locked event afresh, writing only the rows that differ. */
export async function rankCategory({ db }, categoryId) {
  await sql`
    with fresh as materialized (
      select user_id, result_sec, rank() over (order by result_sec), bib_number from registrations
      where category_id = ${categoryId} and bib_number is not null and status = 'finished'
    ), dropped as (
      delete from leaderboard_entries where category_id = ${categoryId} and user_id = any(array(
        select user_id from leaderboard_entries where category_id = ${categoryId} except select user_id from fresh))
    ), ranked as (
      insert into leaderboard_entries as stored (user_id, category_id, value, rank, bib_number)
      select user_id, ${categoryId}, result_sec, rank, bib_number from fresh
      on conflict (user_id, category_id) do update set value = excluded.value, rank = excluded.rank
      where (stored.value, stored.rank) <> (excluded.value, excluded.rank)
    )
    update event_categories set finishers = (select count(*) from fresh) where id = ${categoryId}`.execute(
    db,
  );
}

export async function getLeaderboard(call, { id, categoryCode, scope, ...input }) {
  const { db, caller } = call;
  const event = await findVisibleEvent(call, id);
  const category = categoryCode ? categoryOf(event, categoryCode) : event.categories[0];
  const followed = followedBy(db, caller.id);
  const board = db
    .selectFrom('leaderboardEntries')
    .selectAll()
    .select([
      sql`(select display_name from users where id = user_id)`.as('displayName'),
      sql`user_id in ${followed}`.as('isFollowed'),
    ])
    .where('categoryId', '=', category.id);
  const isFriend = sql`user_id = any(array${followed} || ${caller.id}::uuid)`;
  const present = (row) => ({
    ...row,
    eventId: id,
    source: 'official',
    bib: formatBib(category.code, row.bibNumber),
  });

  const [page, own] = await Promise.all([
    paginate(scope === 'friends' ? board.where(isFriend) : board, input, { order: BEST_FIRST, present }),
    board.where('userId', '=', caller.id).executeTakeFirst(),
  ]);
  return {
    ...page,
    categoryCode: category.code,
    finishers: category.finishers,
    own: own ? present(own) : null,
  };
}
