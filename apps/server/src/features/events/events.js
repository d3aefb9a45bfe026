import { awaitsApproval, eventStatus, freeRideDates, whyNotTakingEntries } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { compiledOnce, isAnyOf } from '../../platform/database/index.js';
import { distinct, groupBy, indexBy } from '../../platform/lists.js';
import { invalidField, orNotFound } from '../../platform/errors/refusal.js';
import { nameOfUser } from '../../platform/database/userRows.js';
import { mediaUrl } from '../media/index.js';

const events = (db) =>
  db.selectFrom('events').selectAll('events').select(nameOfUser('organiserId').as('organiserName'));

const byIds = (db, ids) => events(db).where(isAnyOf('id', ids));
const selectEvents = compiledOnce(byIds);
const selectAndLock = compiledOnce((db, ids) => byIds(db, ids).orderBy('id').forNoKeyUpdate());
const selectCategories = compiledOnce(
  (db, eventIds) => sql`
    select event_categories.*, capacity as quota, capacity - taken as places_left,
      exists (select from courses where category_id = id) as has_course
    from event_categories join quotas using (id)
    where event_id = any(${eventIds}) order by position`,
);

async function load(db, select, eventIds) {
  const ids = distinct(eventIds);
  const [rows, categories] = await Promise.all([select(db, ids), selectCategories(db, ids)]);
  const categoriesOf = groupBy(categories, (category) => category.eventId);
  const whole = rows.map((event) => ({ ...event, categories: categoriesOf(event.id) }));
  return indexBy(whole, (event) => event.id);
}

/** Events with their categories, by id. */
export const findEvents = (db, ids) => load(db, selectEvents, ids);

/**
 * The one lock behind all that belongs to an event: its terms, places, entries and waiting list.
 * Lock any users first. Services keep the events that it gives up to date as they write.
 */
export const lockEvents = (work, ids) => load(work.db, selectAndLock, ids);

export const mayManage = ({ role, id }, event) => role === 'admin' || event.organiserId === id;

const pick = async (loading, id, isAllowed) =>
  orNotFound([(await loading).get(id)].find((event) => event && isAllowed(event)));

export const findPublishedEvent = ({ db }, id) => pick(findEvents(db, [id]), id, (event) => event.published);

export const lockPublishedEvent = (work, id) => pick(lockEvents(work, [id]), id, (event) => event.published);

/** Published, or a draft of the caller's. */
export const findVisibleEvent = ({ db, caller }, id) =>
  pick(findEvents(db, [id]), id, (event) => event.published || mayManage(caller, event));

export const findOwnEvent = ({ db, caller }, id) =>
  pick(findEvents(db, [id]), id, (event) => mayManage(caller, event));

export const lockOwnEvent = (work, id) =>
  pick(lockEvents(work, [id]), id, (event) => mayManage(work.caller, event));

export function categoryOf(event, code) {
  const category = event.categories.find((candidate) => candidate.code === code);
  if (!category) throw invalidField('categoryCode', 'unknown_category');
  return category;
}

/** An entry or a waiting-list row, with its `event` and `category`. */
export function placeIn(event, row) {
  return Object.assign(row, { event, category: event.categories.find(({ id }) => id === row.categoryId) });
}

/** `placeIn` for rows of any events. */
export async function withEvents(db, rows) {
  const eventsById = await findEvents(
    db,
    rows.map((row) => row.eventId),
  );
  return rows.map((row) => placeIn(eventsById.get(row.eventId), row));
}

export function presentEvent({ now, origin }, event) {
  const rideDates = freeRideDates(event);
  return {
    status: eventStatus(event, now),
    coverUrl: mediaUrl(origin, event.cover),
    whyNotOpen: whyNotTakingEntries(event, now),
    freeRideDates: rideDates,
    ...event,
    freeRides: rideDates.length > 0,
  };
}

/** Runners are promised only what is approved. An organiser also sees what they have asked for. */
export const presentOwnEvent = (call, event) => ({
  ...presentEvent(call, event),
  freeRides: event.freeRides,
  awaitsApproval: awaitsApproval(event),
});

/** The inbox message that tells a user something about an event. */
export const eventMessage = ({ userId, event }, kind, more) => ({
  userId,
  kind,
  data: { eventId: event.id, eventName: event.name, city: event.city, timeZone: event.timeZone, ...more },
});

/** Tells a user's phones, and everyone watching the event, that an entry or a place has changed. */
export function markStandingStale(work, { userId, eventId }) {
  work.markStale(userId, 'registrations');
  work.markStale(userId, 'events', eventId);
  work.broadcast('events', eventId);
}
