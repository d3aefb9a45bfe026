import { sql } from 'kysely';

/** Every word of `search` appears in one of these columns. */
export function hasWords(columns, search) {
  const text = sql`lower(concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))}))`;
  const words = search.split(/\s+/).map((word) => sql`strpos(${text}, lower(${word})) > 0`);
  return sql`(${sql.join(words, sql` and `)})`;
}

const MAX_NAME_WORDS = 5;

/** A word of the user's name starts with each word of `search`. The left side is the index users_by_name. */
export function isNamedLike(search) {
  const words = search.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.slice(0, MAX_NAME_WORDS);
  if (!words) return sql`false`;
  return sql`to_tsvector('simple', regexp_replace(display_name, '[[:punct:]]', ' ', 'g'))
    @@ to_tsquery('simple', ${words.map((word) => `${word}:*`).join(' & ')})`;
}
