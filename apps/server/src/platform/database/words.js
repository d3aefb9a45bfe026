import { sql } from 'kysely';

/** Every word of `search` appears in one of these columns. */
export function hasWords(columns, search) {
  const text = sql`lower(concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))}))`;
  const words = search.split(/\s+/).map((word) => sql`strpos(${text}, lower(${word})) > 0`);
  return sql`(${sql.join(words, sql` and `)})`;
}

const MAX_NAME_WORDS = 5;

/** A word of the name starts with each word of `search`. The left side is what the names' indexes hold. */
export function isNamedLike(search, column = 'displayName') {
  const words = search.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.slice(0, MAX_NAME_WORDS);
  if (!words) return sql`false`;
  return sql`to_tsvector('simple', regexp_replace(${sql.ref(column)}, '[[:punct:]]', ' ', 'g'))
    @@ to_tsquery('simple', ${words.map((word) => `${word}:*`).join(' & ')})`;
}
