import { sql } from 'kysely';

/** Every word of `search` appears in one of these columns. */
export function hasWords(columns, search) {
  const text = sql`lower(concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))}))`;
  const words = search.split(/\s+/).map((word) => sql`strpos(${text}, lower(${word})) > 0`);
  return sql`(${sql.join(words, sql` and `)})`;
}
