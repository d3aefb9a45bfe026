import { sql } from 'kysely';

/**
 * For "download my data". From `{name: [table, columns]}` it gives `{name: rows}`: this user's rows of each
 * table, oldest first if the first column is the id. Columns are named so that no secret goes out unasked.
 */
export async function listsOfUser(db, userId, sources) {
  const lists = {};
  for (const [name, [table, columns]] of Object.entries(sources)) {
    const query = sql`select ${sql.raw(columns)} from ${sql.table(table)} where user_id = ${userId} order by 1`;
    lists[name] = (await query.execute(db)).rows;
  }
  return lists;
}

/** For a select: the display name of the user whom a column points at. */
export const nameOfUser = (column) =>
  sql`(select display_name from users where users.id = ${sql.ref(column)})`;
