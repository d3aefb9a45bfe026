import { sumOf } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany, isAnyOf } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { distinct, groupBy, indexBy } from '../../platform/lists.js';
import { openQuotas, resizeQuota, returnToQuota, takeFromQuota } from '../../platform/counting/quota.js';
import { invalidField, Refusal } from '../../platform/errors/refusal.js';

// An offer has a quota for each date that anyone has booked. Places are taken under the attraction's
// lock; returning them needs none, as it can only leave more.

const days = (db) => db.selectFrom('offerDays').innerJoin('quotas', 'quotas.id', 'offerDays.id');

/** `{id, dayId?, placesLeft}` of each offer on one date. */
export async function findDays(db, offers, visitDate) {
  const rows = await days(db)
    .select(['offerId', 'quotas.id as dayId', sql`capacity - taken`.as('placesLeft')])
    .where(
      isAnyOf(
        'offerId',
        offers.map((offer) => offer.id),
      ),
    )
    .where('visitDate', '=', visitDate)
    .execute();
  const dayOf = indexBy(rows, (row) => row.offerId);
  return offers.map(({ id, dailyQuota }) => ({ id, placesLeft: dailyQuota, ...dayOf.get(id) }));
}

async function openDay(db, offer, visitDate) {
  const id = newId();
  await openQuotas(db, [{ id, capacity: offer.dailyQuota }]);
  await insertMany(db, 'offerDays', [{ id, offerId: offer.id, visitDate }]);
  return id;
}

/** Takes `qty` places or refuses, and gives the id of their day. */
export async function takePlaces(work, offer, visitDate, qty) {
  const [day] = await findDays(work.db, [offer], visitDate);
  if (day.placesLeft < qty) throw new Refusal('sold_out', { details: { placesLeft: day.placesLeft } });
  const dayId = day.dayId ?? (await openDay(work.db, offer, visitDate));
  await takeFromQuota(work.db, dayId, qty);
  work.broadcast('visitDays', offer.attractionId);
  return dayId;
}

export async function returnPlaces(work, bookings) {
  const bookingsOn = groupBy(bookings, (booking) => booking.dayId);
  for (const dayId of distinct(bookings.map((booking) => booking.dayId)).sort()) {
    await returnToQuota(
      work.db,
      dayId,
      sumOf(bookingsOn(dayId), (booking) => booking.qty),
    );
    work.broadcast('visitDays', bookingsOn(dayId)[0].attractionId);
  }
}

/** Gives every date from `firstDate` on a new quota, unless one of them has more booked. */
export async function resizeDays(db, offerId, firstDate, dailyQuota) {
  const coming = db
    .selectFrom('offerDays')
    .select('id')
    .where('offerId', '=', offerId)
    .where('visitDate', '>=', firstDate)
    .orderBy('id');
  for (const { id } of await coming.execute()) {
    if (!(await resizeQuota(db, id, dailyQuota))) throw invalidField('dailyQuota', 'quota_below_taken');
  }
}
