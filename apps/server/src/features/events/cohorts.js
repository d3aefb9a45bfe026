import { shouldSetBack } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { getDomain } from 'tldts';
import { compiledOnce } from '../../platform/database/index.js';

const COHORT_LENGTH = 12;
// Sharing one of these says nothing. A provider that is missing is judged as one cohort, which real runners pass.
const PUBLIC_MAIL = new Set([
  ...['gmail.com', 'googlemail.com', 'yahoo.com', 'yahoo.co.id', 'ymail.com', 'rocketmail.com'],
  ...['outlook.com', 'outlook.co.id', 'hotmail.com', 'live.com', 'icloud.com', 'me.com', 'mac.com'],
  ...['proton.me', 'protonmail.com', 'pm.me'],
]);

/** Whoever owns a domain has all its addresses, wherever they connect from. Others go by their network address. */
export function cohortOf({ tokens }, { eventId, email, address }) {
  const host = email?.split('@').at(-1);
  const shared = host && !PUBLIC_MAIL.has(host) ? (getDomain(host) ?? host) : address;
  return tokens.seal('cohort', eventId, shared).slice(0, COHORT_LENGTH);
}

const insertWasted = compiledOnce(
  (db, categoryIds, cohorts, userIds, wereOffers) => sql`
    insert into wasted_places
    select category_id, cohort,
      (select left(md5(concat(category_id, mailbox_of(email), phone)), 4) from users where id = user_id) as person,
      bool_or(was_offer)
    from unnest(${categoryIds}::uuid[], ${cohorts}::text[], ${userIds}::uuid[], ${wereOffers}::boolean[])
      as wasted (category_id, cohort, user_id, was_offer)
    group by 1, 2, 3
    on conflict (category_id, cohort, person) do update set was_offer = true where excluded.was_offer`,
);

/** Notes unpaid entries or offers that ended without a BIB. Their events must be locked. */
export async function noteWasted({ db }, holders, wasOffer) {
  const known = holders.filter((holder) => holder.cohort);
  if (known.length === 0) return;
  const each = (name) => known.map((holder) => holder[name]);
  await insertWasted.send(db, each('categoryId'), each('cohort'), each('userId'), known.map(wasOffer));
}

// One pass over each table, and none while nobody waits.
const selectCohortsInLine = compiledOnce(
  (db, categoryId) => sql`
    select cohort, count(*) filter (where kind = 'wasted') as wasters,
      count(*) filter (where kind = 'wasted' and flag) as wasters_of_offers,
      count(*) filter (where kind = 'entered') as entered,
      count(*) filter (where kind = 'waiting') as in_line,
      count(*) filter (where kind = 'waiting' and flag) as set_back
    from (
      select cohort, 'wasted' as kind, was_offer as flag from wasted_places where category_id = ${categoryId}
      union all select cohort, 'waiting', is_set_back from waiting_list
      where category_id = ${categoryId} and status = 'waiting'
      union all select cohort, 'entered', null from registrations
      where category_id = ${categoryId} and bib_number is not null and status <> 'cancelled'
    ) facts
    where exists (select from waiting_list where category_id = ${categoryId} and status = 'waiting')
      and exists (select from wasted_places where category_id = ${categoryId})
    group by cohort having bool_or(kind = 'wasted') and bool_or(kind = 'waiting')`,
);

/**
 * Sends the cohorts that hoard a locked category to the back of its line, and brings back those that do not.
 * Says whether anyone moved.
 */
export async function orderLine({ db }, category) {
  let isReordered = false;
  for (const { cohort, setBack, ...counts } of await selectCohortsInLine(db, category.id)) {
    const isSetBack = shouldSetBack({ ...counts, isSetBack: setBack > 0 });
    if (setBack === (isSetBack ? counts.inLine : 0)) continue;
    await db
      .updateTable('waitingList')
      .set({ isSetBack })
      .where('categoryId', '=', category.id)
      .where(sql`status = 'waiting'`)
      .where('cohort', '=', cohort)
      .execute();
    isReordered = true;
  }
  return isReordered;
}
