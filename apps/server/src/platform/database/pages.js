import { sql } from 'kysely';
import { invalidField } from '../errors/refusal.js';

// Pages go by the last row's sort key, not by offset, so new rows cause no gaps or repeats.
// An order is `{by: ['trips.boardedAt', 'trips.id'], direction}`; together the columns are unique.

const NEWEST_FIRST = { by: ['id'], direction: 'desc' };

function readCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const isPlain = (value) => ['string', 'number'].includes(typeof value);
    if (values.length === length && values.every(isPlain)) return values.map(String);
  } catch {
    // Refused below.
  }
  throw invalidField('cursor', 'cursor');
}

/** Narrows a query to one page and one row more, which tells whether another page follows. */
export function pageQuery(query, { limit, cursor }, { by, direction } = NEWEST_FIRST) {
  const ordered = by.reduce((sorted, column) => sorted.orderBy(column, direction), query).limit(limit + 1);
  if (!cursor) return ordered;
  const columns = sql.join(by.map((column) => sql.ref(column)));
  const after = sql.raw(direction === 'desc' ? '<' : '>');
  return ordered.where(sql`(${columns}) ${after} (${sql.join(readCursor(cursor, by.length))})`);
}

export function toPage(rows, { limit }, { by } = NEWEST_FIRST) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const lastKey = by.map((column) => items.at(-1)[column.split('.').at(-1)]);
  return { items, nextCursor: Buffer.from(JSON.stringify(lastKey)).toString('base64url') };
}

/** `{items, nextCursor}`, by descending id unless an `order` is given, each row passed through `present`. */
export async function paginate(query, input, { order, present = (row) => row } = {}) {
  const page = toPage(await pageQuery(query, input, order).execute(), input, order);
  return { ...page, items: page.items.map((row) => present(row)) };
}

/** A list that is short by nature, as its only page. */
export const wholeList = (items) => ({ items, nextCursor: null });
