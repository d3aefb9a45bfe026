import { sql } from 'kysely';

// A count that would take long to work out, kept by the id of what is counted: a badge's holders, or a
// person's followers. It is the sum of that id's rows, of which there are several only after writers overlap.

/** For a select: the count of the id in this column. */
export const tallyOf = (column) =>
  sql`(select coalesce(sum(count), 0) from tallies where subject_id = ${sql.ref(column)})`;

/**
 * Adds `change` for each mention of an id. It folds in the rows that nobody else is folding, so no writer
 * waits for another, as they would for a single counter.
 */
export async function addToTallies(db, subjectIds, change) {
  if (subjectIds.length === 0) return;
  await sql`
    with folded as (
      delete from tallies where id = any(array(
        select id from tallies where subject_id = any(${subjectIds}) for update skip locked))
      returning subject_id, count
    )
    insert into tallies (subject_id, count)
    select subject_id, sum(count) from (
      select * from folded union all select unnest(${subjectIds}::uuid[]), ${change}::int
    ) counted group by 1 having sum(count) <> 0`.execute(db);
}
