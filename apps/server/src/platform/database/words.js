import { searchWords } from '@bus-ticket-running/rules';
import { sql } from 'kysely';

const MAX_NAME_WORDS = 5;

/** Every word of `search` appears in one of these columns. It reads every row, so it suits small tables. */
export function hasWords(columns, search) {
  const patterns = searchWords(search).map((parts) => parts.join(' ?'));
  if (patterns.length === 0) return sql`false`;
  const text = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  return sql`replace(fold_name(${text}), '-', '') ~ all(array[${sql.join(patterns)}]::text[])`;
}

const startOf = (word) => `'${word}':*`;

function joinedOrApart(parts) {
  const joined = startOf(parts.join(''));
  return parts.length === 1
    ? joined
    : `(${joined} | ${parts.slice(0, MAX_NAME_WORDS).map(startOf).join(' & ')})`;
}

/** A word of the name starts with each word of `search`. Index the column `using gin (name_words(column))`. */
export function isNamedLike(search, column = 'displayName') {
  const words = searchWords(search).slice(0, MAX_NAME_WORDS);
  if (words.length === 0) return sql`false`;
  return sql`name_words(${sql.ref(column)}) @@ ${words.map(joinedOrApart).join(' & ')}::tsquery`;
}
