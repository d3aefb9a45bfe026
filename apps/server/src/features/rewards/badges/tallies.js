import { sql } from 'kysely';

/** For a select from `badges`. */
export const holdersOfBadge = sql`(select coalesce(sum(holders), 0) from badge_tallies where badge_id = badges.id)`;

/**
 * Counts these rows of `user_badges` as added (1) or removed (-1). It folds in the tallies that nobody else
 * is folding, so no writer waits for another, as they would for a single counter.
 */
export async function tallyHolders(db, rows, change) {
  if (rows.length === 0) return;
  await sql`
    with folded as (
      delete from badge_tallies where id = any(array(select id from badge_tallies for update skip locked))
      returning badge_id, holders
    )
    insert into badge_tallies (badge_id, holders)
    select badge_id, sum(holders) from (
      select * from folded union all select unnest(${rows.map((row) => row.badgeId)}::uuid[]), ${change}::int
    ) counted group by 1`.execute(db);
}
