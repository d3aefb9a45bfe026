import { readBib } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isAnyOf, isNamedLike, pageQuery } from '../../../platform/database/index.js';

const PHONE_DIGITS_TO_SEARCH = 7;
const READ_BEFORE_ASKING_INDEXES = 500;

export const IN_ORDER_OF_ENTRY = { by: ['registrations.id'], direction: 'asc' };

/**
 * The indexes find a rare name at once, but for a common one they would fetch every user who has it. So the
 * next few hundred entrants are read first, which settles a common name, and any name in a small event.
 */
async function hasName(entrants, event, search, { limit, cursor }) {
  const isRunner = isNamedLike(search, 'runnerName');
  const isOnBib = sql`(bib_name is not null and bib_number is not null and ${isNamedLike(search, 'bibName')})`;
  const judged = entrants
    .clearSelect()
    .select(['registrations.id', sql`${isRunner} or ${isOnBib}`.as('isNamed')]);
  const next = await pageQuery(
    judged,
    { limit: READ_BEFORE_ASKING_INDEXES, cursor },
    IN_ORDER_OF_ENTRY,
  ).execute();
  const ids = next.filter((row) => row.isNamed).map((row) => row.id);
  if (ids.length > limit || next.length <= READ_BEFORE_ASKING_INDEXES)
    return isAnyOf('registrations.id', ids);
  // "offset 0" keeps the event out of the plans, which would read all of its entrants after all.
  return sql`registrations.id = any(array(
    select id from (
      select id, event_id from registrations where ${isRunner}
      union all select id, event_id from registrations where ${isOnBib} offset 0
    ) named where event_id = ${event.id}))`;
}

/** The condition that picks one page's worth of `entrants` by a phone, a BIB, an e-mail or a name. */
export async function matchEntrants(entrants, event, search, page) {
  const digits = search.replace(/[\s().+-]/g, '');
  if (/^\d+$/.test(digits) && digits.length >= PHONE_DIGITS_TO_SEARCH) {
    return sql`strpos(phone, ${digits.replace(/^0+/, '')}) > 0`;
  }
  if (search.includes('@')) return sql`strpos(email, ${search.toLowerCase()}) > 0`;
  const bib = readBib(search, event.categories);
  if (!bib) return hasName(entrants, event, search, page);
  const categoryIds = (bib.category ? [bib.category] : event.categories).map(({ id }) => id);
  return sql`bib_number = ${bib.number} and ${isAnyOf('categoryId', categoryIds)}`;
}
