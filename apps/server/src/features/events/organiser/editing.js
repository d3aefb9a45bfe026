import { EXTRA_DETAILS } from '@bus-ticket-running/contract';
import {
  approvalAfterChange,
  EVENT_TIMES,
  findEventProblems,
  freeRideDates,
  freeRidesIssuedAt,
  fullApprovalOf,
  localDate,
  MINUTE_MS,
  placesOf,
  readVenueTime,
  refundsCloseAt,
  toIso,
  zoneOfPlace,
} from '@bus-ticket-running/rules';
import { insertMany, updateMany } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { invalidField, invalidInput, Refusal } from '../../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../../platform/calls/staleSaves.js';
import { requireMediaName } from '../../media/index.js';
import { entries, hasGoodBib, isLive } from '../entries.js';
import { lockOwnEvent } from '../events.js';
import { offerFreePlaces } from '../places.js';
import { queueTask } from '../tasks.js';
import { findEnteredCategories, saveCategories } from './categories.js';
import { tellOfChanges } from './changeNews.js';
import { getOwnEvent } from './overview.js';

const DEFAULTS = {
  published: false,
  description: null,
  cover: null,
  venueName: null,
  venueLat: null,
  venueLng: null,
  registrationOpensAt: null,
  offerHours: 24,
  refundPercent: 100,
  refundUntil: null,
  packDetails: null,
  packFrom: null,
  packUntil: null,
  freeRides: false,
  officiallyTimed: false,
  asks: [],
  minAge: null,
  waiverText: null,
  postponedFrom: null,
  isApproved: false,
  approvedPlaces: null,
};

async function checkOrganiser({ db }, id) {
  const organiser = db.selectFrom('users').select('id').where('id', '=', id).where('role', '=', 'organiser');
  if (!(await organiser.executeTakeFirst())) throw invalidField('organiserId', 'not_an_organiser');
}

function chooseZone(before, { city = before.city, timeZone }) {
  const { name } = zoneOfPlace({
    city,
    timeZone: timeZone ?? (city === before.city ? before.timeZone : null),
  });
  if (timeZone && timeZone !== name) throw invalidField('timeZone', 'zone_of_city');
  return name;
}

/** The event as it would be with these changes, its times read at its venue. */
async function applyChanges(work, before, { coverUrl, organiserId, ...changes }) {
  const event = { ...before, ...changes, timeZone: chooseZone(before, changes) };
  const toInstant = (time) => (time ? readVenueTime(time, zoneOfPlace(event)) : null);
  for (const name of EVENT_TIMES) event[name] = toInstant(event[name]);
  event.categories = event.categories.map((category) => ({
    ...category,
    startsAt: toInstant(category.startsAt),
  }));
  event.refundUntil ??= event.registrationClosesAt;
  // A challenge takes no results, so only runs can finish it.
  event.officiallyTimed &&= event.kind === 'race';
  event.asks = EXTRA_DETAILS.filter(
    (name) => event.asks.includes(name) || (name === 'birthDate' && event.minAge),
  );
  if (coverUrl !== undefined)
    event.cover = coverUrl && (await requireMediaName(work.db, coverUrl, 'coverUrl'));
  if (work.caller.role === 'admin' && organiserId !== undefined && organiserId !== before.organiserId) {
    if (organiserId) await checkOrganiser(work, organiserId);
    event.organiserId = organiserId;
  }
  return event;
}

/** Call it once an event has no problems, so that its days are few enough to list. */
const approvalAfter = ({ caller, now }, before, event) =>
  approvalAfterChange(before, event, { isByAdmin: caller.role === 'admin', now });

function refuseProblems(problems) {
  if (Object.keys(problems).length > 0) throw invalidInput(problems);
}

/** Asked of the entries, since the fees on sale may have changed after they paid. */
const hasPayers = (db, event) =>
  entries(db)
    .where('eventId', '=', event.id)
    .where(isLive)
    .where('feeIdr', '>', 0)
    .limit(1)
    .executeTakeFirst();

/** What runners entered on cannot be taken from them. */
async function findBrokenPromises(db, before, event) {
  const problems = {};
  for (const name of ['kind', 'city', 'published']) {
    if (event[name] !== before[name]) problems[name] = 'fixed_by_entries';
  }
  if (await hasPayers(db, before)) {
    if (event.refundPercent < before.refundPercent) problems.refundPercent = 'terms_promised';
    else if (refundsCloseAt(event) < refundsCloseAt(before)) problems.refundUntil = 'terms_promised';
  }
  return problems;
}

const toRow = ({ categories, organiserName, ...row }) => row;

export async function createEvent(work, input) {
  const { caller, now } = work;
  const organiserId = caller.role === 'organiser' ? caller.id : null;
  const event = await applyChanges(
    work,
    { ...DEFAULTS, id: newId(), organiserId, createdAt: toIso(now) },
    input,
  );
  refuseProblems(findEventProblems(event));
  Object.assign(
    event,
    caller.role === 'admin' ? fullApprovalOf(event) : approvalAfter(work, DEFAULTS, event),
  );
  await insertMany(work.db, 'events', [toRow(event)]);
  await saveCategories(work.db, event, []);
  await scheduleFreeRides(work, null, event, { isEntered: false });
  if (event.published) work.broadcast('events');
  return getOwnEvent(work, event);
}

async function scheduleFreeRides(work, before, event, { isEntered }) {
  const planOf = (terms) => (terms?.freeRides ? [freeRidesIssuedAt(terms), freeRideDates(terms)].join() : '');
  if (planOf(before) === planOf(event)) return;
  if (isEntered) await queueTask(work, event, 'rides');
  // The second pass finds an entry that was being confirmed at the very moment that tickets fell due.
  for (const delayMs of event.freeRides ? [0, MINUTE_MS] : []) {
    const dueAt = freeRidesIssuedAt(event) + delayMs;
    if (isEntered || dueAt > work.now) await queueTask(work, event, 'rides', { dueAt });
  }
}

const raceDayOf = (event) => localDate(Date.parse(event.startsAt), zoneOfPlace(event));

const clearStartCheckIns = (db, event) =>
  db
    .updateTable('registrations')
    .set({ checkedInAt: null })
    .where('eventId', '=', event.id)
    .where('checkedInAt', 'is not', null)
    .execute();

/** Marks the entries for a recount if what makes a run count has changed, and any can have been run. */
async function recountRuns({ db, now }, before, event) {
  const termsOf = ({ startsAt, endsAt, officiallyTimed, categories }) =>
    [startsAt, endsAt, officiallyTimed, categories.map(({ code, distanceM }) => [code, distanceM])].join();
  const hasBegun = [before, event].some(({ startsAt }) => Date.parse(startsAt) <= now);
  if (!hasBegun || termsOf(before) === termsOf(event)) return;
  await db
    .updateTable('registrations')
    .set({ areRunsStale: true })
    .where('eventId', '=', event.id)
    .where(hasGoodBib)
    .execute();
}

/** Changes a locked event, and sets off all that follows: offers, tickets, results and word to its runners. */
export async function changeEvent(work, before, changes, postponement) {
  if (before.cancelledAt) throw new Refusal('event_cancelled');
  const event = await applyChanges(work, before, changes);
  const entered = await findEnteredCategories(work.db, before);
  const isEntered = entered.length > 0;
  const dropsEntered = entered.some(({ code }) => !event.categories.some((kept) => kept.code === code));
  refuseProblems({
    ...(isEntered && (await findBrokenPromises(work.db, before, event))),
    ...(dropsEntered && { categories: 'category_has_entries' }),
    ...findEventProblems(event),
  });
  Object.assign(event, approvalAfter(work, before, event));
  if (placesOf(event) > (event.approvedPlaces ?? Infinity))
    throw invalidField('categories', 'places_not_approved');
  await updateMany(work.db, 'events', [toRow(event)]);
  await saveCategories(work.db, event, before.categories);

  const saved = await lockOwnEvent(work, event.id);
  await offerFreePlaces(work, saved);
  await scheduleFreeRides(work, before, event, { isEntered });
  await recountRuns(work, before, event);
  const startsAnotherDay = raceDayOf(event) !== raceDayOf(before) && Date.parse(event.startsAt) > work.now;
  if (postponement || startsAnotherDay) await clearStartCheckIns(work.db, event);
  const isOver = [before, event].every(({ endsAt }) => Date.parse(endsAt) <= work.now);
  if (isEntered && !isOver) await tellOfChanges(work, before, saved, postponement);
  if (event.published || before.published) work.broadcast('events');
  // A BIB card shows the event's dates, venue and pack details.
  if (isEntered) work.broadcast('registrations');
  return getOwnEvent(work, event);
}

export async function updateEvent(work, { id, ...changes }) {
  const event = await lockOwnEvent(work, id);
  await refuseStaleSave(work, () => getOwnEvent(work, event));
  return changeEvent(work, event, changes);
}

/** Tickets follow as a task, and the points of earlier finishes with the next sweep. */
export async function approveEvent(work, { id }) {
  const before = await lockOwnEvent(work, id);
  if (before.cancelledAt) throw new Refusal('event_cancelled');
  await refuseStaleSave(work, () => getOwnEvent(work, before));
  const approval = fullApprovalOf(before);
  await updateMany(work.db, 'events', [{ id, ...approval }]);
  const isEntered = (await findEnteredCategories(work.db, before)).length > 0;
  await scheduleFreeRides(work, before, { ...before, ...approval }, { isEntered });
  if (before.published) work.broadcast('events');
  if (isEntered) work.broadcast('registrations');
  return getOwnEvent(work, before);
}

export async function deleteEvent(work, { id }) {
  const event = await lockOwnEvent(work, id);
  if ((await findEnteredCategories(work.db, event)).length > 0) throw new Refusal('event_has_entries');
  await saveCategories(work.db, { id, categories: [] }, event.categories);
  await work.db.deleteFrom('events').where('id', '=', id).execute();
  if (event.published) work.broadcast('events');
}
