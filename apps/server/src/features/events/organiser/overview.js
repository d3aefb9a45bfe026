import { SHIRT_SIZES } from '@bus-ticket-running/contract';
import { holdsBib, RESULT_STATUSES, sumOf } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { hasWords } from '../../../platform/database/index.js';
import { pageOfEvents } from '../discovery.js';
import { isOnRecord } from '../entries.js';
import { findOwnEvent, presentOwnEvent } from '../events.js';
import { dueTasks } from '../tasks.js';
import { findEnteredCategories } from './categories.js';

const awaitsApproval = sql`cancelled_at is null and (not is_approved or unapproved_ride_dates <> '[]')`;

export async function listOwnEvents(call, input) {
  const { db, caller } = call;
  const query = db
    .selectFrom('events')
    .$if(caller.role !== 'admin', (all) => all.where('organiserId', '=', caller.id))
    .$if(input.awaitsApproval, (all) => all.where(awaitsApproval))
    .$if(input.search, (all) => all.where(hasWords(['name', 'venueName'], input.search)));
  const page = await pageOfEvents(db, query, input, 'desc');
  return { ...page, items: page.items.map((event) => presentOwnEvent(call, event)) };
}

export async function hasResults(db, event) {
  const results = db.selectFrom('registrations').select('id').where('eventId', '=', event.id);
  return Boolean(await results.where('resultSource', '=', 'official').limit(1).executeTakeFirst());
}

export async function getOwnEvent(call, { id }) {
  const event = await findOwnEvent(call, id);
  return {
    ...presentOwnEvent(call, event),
    hasEntries: (await findEnteredCategories(call.db, event)).length > 0,
    hasResults: await hasResults(call.db, event),
  };
}

/** The figures of some categories, from counts of like entries, waiting-list rows and free places. */
function addUp(categories, allGroups) {
  const groups = allGroups.filter((group) => categories.some(({ id }) => id === group.categoryId));
  const total = (some, figure = 'count') => sumOf(some, (group) => group[figure] ?? 0);
  const countOf = (status) => total(groups.filter((group) => group.status === status));
  const withBibs = groups.filter(holdsBib);
  const shirtsOf = (size) => total(withBibs.filter((group) => group.shirtSize === size));
  const [paidIdr, refundedIdr] = [total(groups, 'paidIdr'), total(groups, 'refundedIdr')];
  return {
    quota: total(categories, 'quota'),
    placesLeft: countOf('free'),
    pending: countOf('pending_payment'),
    confirmed: total(withBibs),
    packsCollected: total(withBibs, 'packsCollected'),
    checkedIn: total(withBibs, 'checkedIn'),
    ...Object.fromEntries(
      ['cancelled', 'offered', 'waiting', ...RESULT_STATUSES].map((status) => [status, countOf(status)]),
    ),
    paidIdr,
    refundedIdr,
    revenueIdr: paidIdr - refundedIdr,
    shirts: Object.fromEntries(SHIRT_SIZES.map((size) => [size, shirtsOf(size)])),
  };
}

export async function getEventFigures(call, { id }) {
  const { categories } = await findOwnEvent(call, id);
  // One statement, so that the counts are of one moment and add up.
  const { rows: groups } = await sql`
    select category_id, status, count(*), shirt_size, sum(refunded_idr) as refunded_idr,
      sum(fee_idr) filter (where confirmed_at is not null) as paid_idr,
      count(pack_collected_at) as packs_collected, count(checked_in_at) as checked_in
    from registrations where event_id = ${id} and ${isOnRecord} group by category_id, status, shirt_size
    union all
    select category_id, status, count(*), null, 0, 0, 0, 0 from waiting_list where event_id = ${id} group by 1, 2
    union all
    select id, 'free', capacity - taken, null, 0, 0, 0, 0 from event_categories join quotas using (id)
    where event_id = ${id}`.execute(call.db);
  const task = await dueTasks(call).where('eventId', '=', id).executeTakeFirst();
  return {
    categories: categories.map((category) => ({ code: category.code, ...addUp([category], groups) })),
    total: addUp(categories, groups),
    isWorking: Boolean(task),
  };
}
