import { offerDeadline, toIso, whyNotOpen } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { compiledOnce, isAnyOf, updateMany } from '../../platform/database/index.js';
import { distinct } from '../../platform/lists.js';
import { returnToQuota, takeFromQuota } from '../../platform/counting/quota.js';

import { notify } from '../inbox/index.js';
import { noteWasted, orderLine } from './cohorts.js';
import { markStandingStale, eventMessage, placeIn } from './events.js';
import { findWaitingOf } from './standings.js';

// A place is held by a live entry or by a waiting-list offer. Everything here needs the event locked.

function countByCategory(holders) {
  const counts = new Map();
  for (const { category } of holders) counts.set(category, (counts.get(category) ?? 0) + 1);
  return [...counts];
}

/** Takes a place for each holder, whom the caller has already counted off its category's `placesLeft`. */
export async function takePlaces({ db }, holders) {
  for (const [category, count] of countByCategory(holders)) await takeFromQuota(db, category.id, count);
}

const selectNextInLine = compiledOnce(
  (db, categoryId, count) => sql`
    select * from waiting_list where category_id = ${categoryId} and status = 'waiting'
    order by is_set_back, id limit ${count}`,
);

async function findNextInLine(work, category) {
  const select = () => selectNextInLine(work.db, category.id, category.placesLeft);
  const [next, isReordered] = await Promise.all([select(), orderLine(work, category)]);
  return isReordered ? select() : next;
}

/** Offers every free place to those first in line, so that nobody else can take it first. */
export async function offerFreePlaces(work, event) {
  if (['event_cancelled', 'registration_closed'].includes(whyNotOpen(event, work.now))) return;
  const lines = event.categories
    .filter((category) => category.placesLeft > 0)
    .map((category) => findNextInLine(work, category));
  const chosen = (await Promise.all(lines)).flat().map((waiting) => placeIn(event, waiting));
  for (const waiting of chosen) {
    waiting.offerUntil = toIso(offerDeadline(event, work.now, waiting));
    waiting.category.placesLeft -= 1;
    markStandingStale(work, waiting);
  }
  await takePlaces(work, chosen);
  const offers = chosen.map(({ id, offerUntil }) => ({ id, status: 'offered', offerUntil }));
  await updateMany(work.db, 'waitingList', offers);
  const offerTo = (waiting) =>
    eventMessage(waiting, 'place_offered', {
      categoryCode: waiting.category.code,
      offerUntil: waiting.offerUntil,
    });
  await notify(work, chosen.map(offerTo));
}

export async function freePlaces(work, holders) {
  for (const [category, count] of countByCategory(holders)) {
    await returnToQuota(work.db, category.id, count);
    category.placesLeft += count;
  }
  for (const event of distinct(holders.map((holder) => holder.event))) await offerFreePlaces(work, event);
}

/** Takes rows off the waiting list. An offer's place goes on down the line. */
export async function endWaiting(work, rows) {
  if (rows.length === 0) return;
  const ids = rows.map((waiting) => waiting.id);
  await work.db.deleteFrom('waitingList').where(isAnyOf('id', ids)).execute();
  rows.forEach((waiting) => markStandingStale(work, waiting));
  const offers = rows.filter((waiting) => waiting.status === 'offered');
  await noteWasted(work, offers, () => true);
  await freePlaces(work, offers);
}

export function markWaiting({ db }, rows, status) {
  rows.forEach((waiting) => Object.assign(waiting, { status }));
  return updateMany(
    db,
    'waitingList',
    rows.map(({ id }) => ({ id, status })),
  );
}

/**
 * Frees the places of entries that have ended. With `keepsOffers`, a place that came by an offer goes back
 * to that offer instead, for another try until it lapses.
 */
export async function releaseEntries(work, entries, { keepsOffers }) {
  const unpaid = entries.filter((entry) => entry.bibNumber === null);
  const offers = (await findWaitingOf(work.db, unpaid)).filter((waiting) => waiting.status === 'paying');
  await (keepsOffers ? markWaiting(work, offers, 'offered') : endWaiting(work, offers));
  const cameByOffer = (entry) => offers.some((waiting) => waiting.entry === entry);
  const isKept = (entry) => keepsOffers && cameByOffer(entry);
  await noteWasted(
    work,
    unpaid.filter((entry) => !isKept(entry)),
    cameByOffer,
  );
  await freePlaces(
    work,
    entries.filter((entry) => !isKept(entry)),
  );
}
