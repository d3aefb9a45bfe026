import { formatBib, roughTotalM } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../../platform/database/index.js';
import { distinct, groupBy } from '../../../platform/lists.js';
import { followedBy, isBlockedEitherWay, isFollowing, isVisibleTo } from '../../community/index.js';
import { categoryOf, findVisibleEvent, mayManage } from '../events.js';

const BEST_FIRST = { by: ['rank', 'bibNumber'], direction: 'asc' };
const RUNNER = sql.ref('leaderboardEntries.userId');
const NAME_ON_ENTRY = sql`(select runner_name from registrations entry
  where (entry.category_id, entry.bib_number) = (leaderboard_entries.category_id, leaderboard_entries.bib_number))`;

/** The board of the categories that pass a test, as it should be: official results, then those from phones. */
export const trueBoard = (isWanted) => sql`
  select user_id, category_id, bib_number, source, value, rank() over (
    partition by category_id order by source = 'phone', case when kind = 'race' then value else -value end)
  from (
    select user_id, category_id, bib_number, kind, coalesce(result_source, 'phone') as source,
      case when result_source = 'official' then coalesce(exact_sec, result_sec) else phone_result end as value
    from registrations join events on events.id = event_id
    where ${isWanted} and bib_number is not null
  ) results
  where value is not null`;

/** Ranks a category afresh, writing only the rows that differ. */
const rankCategory = (db, categoryId) =>
  sql`
    with fresh as materialized (${trueBoard(sql`category_id = ${categoryId}`)}), dropped as (
      delete from leaderboard_entries where category_id = ${categoryId} and user_id = any(array(
        select user_id from leaderboard_entries where category_id = ${categoryId} except select user_id from fresh))
    ), ranked as (
      insert into leaderboard_entries (user_id, category_id, bib_number, source, value, rank)
      select user_id, category_id, bib_number, source, value, rank from fresh
      except select user_id, category_id, bib_number, source, value, rank from leaderboard_entries
      where category_id = ${categoryId}
      on conflict (user_id, category_id) do update
        set source = excluded.source, value = excluded.value, rank = excluded.rank
    )
    update event_categories set finishers = (select count(*) from fresh) where id = ${categoryId}`.execute(
    db,
  );

/** `rankCategory` for one changed result, as when a run arrives. Only those whom it passes are touched. */
async function moveOnBoard(db, { id, userId, categoryId, event }) {
  // Lower is better, and any phone result comes after every official one.
  const placing = sql`(source = 'phone')::int * 1e12::float8 + value * ${event.kind === 'race' ? 1 : -1}::int`;
  const isOwn = sql`category_id = ${categoryId} and user_id = ${userId}`;
  const isOther = sql`category_id = ${categoryId} and user_id <> ${userId}`;
  const fresh = trueBoard(sql`registrations.id = ${id}`);
  const { rows } = await sql`select
    (select ${placing} from leaderboard_entries where ${isOwn}) as before,
    (select ${placing} from (${fresh}) own) as after`.execute(db);
  const [{ before, after }] = rows;
  if (before === after) return;

  const isBehind = (other) => (other === null ? sql`false` : sql`(${placing} > ${other})`);
  await sql`
    with passed as (
      update leaderboard_entries set rank = rank + ${isBehind(after)}::int - ${isBehind(before)}::int
      where ${isOther} and ${isBehind(after)} <> ${isBehind(before)}
    ), counted as (
      update event_categories set finishers = finishers + ${(after !== null) - (before !== null)}
      where id = ${categoryId}
    )
    delete from leaderboard_entries where ${isOwn}`.execute(db);
  await sql`
    insert into leaderboard_entries (user_id, category_id, bib_number, source, value, rank)
    select user_id, category_id, bib_number, source, value,
      (select count(*) + 1 from leaderboard_entries where ${isOther} and ${placing} < ${after})
    from (${fresh}) own`.execute(db);
}

/** Brings the boards into line with changed entries, whose events are locked. */
export async function rankCategories(work, entries) {
  const entriesIn = groupBy(entries, (entry) => entry.categoryId);
  for (const id of distinct(entries.map((entry) => entry.categoryId))) {
    const [first, ...others] = entriesIn(id);
    await (others.length === 0 ? moveOnBoard(work.db, first) : rankCategory(work.db, id));
  }
  for (const id of distinct(entries.map((entry) => entry.eventId))) {
    work.broadcast('leaderboard', id);
    work.broadcast('events', id);
  }
}

export async function getLeaderboard(call, { id, categoryCode, scope, ...input }) {
  const { db, caller } = call;
  const event = await findVisibleEvent(call, id);
  const category = categoryCode ? categoryOf(event, categoryCode) : event.categories[0];
  const followed = followedBy(db, caller.id);
  // An organiser must be able to read their own results, whoever has blocked them.
  const isHidden = mayManage(caller, event) ? sql`false` : isBlockedEitherWay(caller.id, RUNNER);
  const isRough =
    event.kind === 'challenge' && !mayManage(caller, event)
      ? sql`(select hide_run_ends and id <> ${caller.id} from users where id = ${RUNNER})`
      : sql`false`;
  const board = db
    .selectFrom('leaderboardEntries')
    .selectAll()
    .select([
      sql`case when not ${isHidden} then ${NAME_ON_ENTRY} end`.as('displayName'),
      isFollowing(caller.id, RUNNER).as('isFollowed'),
      sql`${RUNNER} <> ${caller.id} and ${isVisibleTo(caller.id, RUNNER)}`.as('canFollow'),
      isRough.as('isRough'),
    ])
    .where('categoryId', '=', category.id);
  const isFriend = sql`user_id = any(array${followed} || ${caller.id}::uuid)`;
  const present = (row) => ({
    ...row,
    eventId: id,
    value: row.isRough ? roughTotalM(row.value, category.distanceM) : Math.ceil(row.value),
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
