import { MAX_ATTRACTION_OFFERS, MAX_ATTRACTIONS } from '@bus-ticket-running/contract';
import { toIso, visitDateRange, zoneOfPlace } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany, updateMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { distinct } from '../../platform/lists.js';
import { invalidField, Refusal } from '../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../platform/calls/staleSaves.js';
import { requireMediaName } from '../media/index.js';
import { getAnyAttraction, lockAttraction, lockOffer } from './attractions.js';
import { resizeDays } from './places.js';

const SCENE_OF_CATEGORY = { cultural: 'gate', adventure_park: 'wheel', activity: 'forest' };

export function markTermsStale(work, attractionId) {
  work.broadcast('attractions');
  work.broadcast('visitDays', attractionId);
}

const findPhotoNames = async (db, urls) =>
  distinct(await Promise.all(urls.map((url) => requireMediaName(db, url, 'photos'))));

function withPrice(offer, field = 'priceIdr') {
  if (offer.priceIdr === null && offer.pricePoints === null) throw invalidField(field, 'offer_price_needed');
  return offer;
}

const newOffer = (attractionId, input, field) =>
  withPrice({ id: newId(), attractionId, priceIdr: null, pricePoints: null, onSale: true, ...input }, field);

const wasBooked = async (db, attractionId) =>
  Boolean(
    await db
      .selectFrom('bookings')
      .select('id')
      .where('attractionId', '=', attractionId)
      .limit(1)
      .executeTakeFirst(),
  );

/** Stores attractions with their offers, in two statements however many there are, and gives their ids. */
export async function addAttractions(work, inputs) {
  const rows = inputs.map(({ offers, ...input }) => ({
    id: newId(),
    photos: [],
    scene: SCENE_OF_CATEGORY[input.category],
    closedWeekdays: [],
    lastEntry: null,
    hasSamplePrices: false,
    published: false,
    createdAt: toIso(work.now),
    ...input,
    timeZone: zoneOfPlace(input).name,
  }));
  const offerRows = inputs.flatMap(({ offers = [] }, index) =>
    offers.map((offer, position) => newOffer(rows[index].id, offer, `offers.${position}.priceIdr`)),
  );
  await insertMany(work.db, 'attractions', rows);
  await insertMany(work.db, 'attractionOffers', offerRows);
  work.broadcast('attractions');
  return rows.map((row) => row.id);
}

export async function createAttraction(work, { photos = [], ...input }) {
  const { count } = await work.db
    .selectFrom('attractions')
    .select(sql`count(*)`.as('count'))
    .executeTakeFirst();
  if (count >= MAX_ATTRACTIONS) throw new Refusal('too_many_attractions');
  const [id] = await addAttractions(work, [{ ...input, photos: await findPhotoNames(work.db, photos) }]);
  return getAnyAttraction(work, { id });
}

export async function updateAttraction(work, { id, photos, ...changes }) {
  const before = await lockAttraction(work, id);
  await refuseStaleSave(work, () => getAnyAttraction(work, { id }));
  const { city = before.city } = changes;
  const timeZone = zoneOfPlace({ ...before, ...changes }).name;
  // Every booked date and deadline is read in the zone.
  const moved = (city !== before.city && 'city') || (timeZone !== before.timeZone && 'timeZone');
  if (moved && (await wasBooked(work.db, id))) throw invalidField(moved, 'fixed_by_bookings');
  const pictures = photos && { photos: await findPhotoNames(work.db, photos) };
  await updateMany(work.db, 'attractions', [{ id, ...changes, ...pictures, timeZone }]);
  markTermsStale(work, id);
  return getAnyAttraction(work, { id });
}

export async function deleteAttraction(work, { id }) {
  await lockAttraction(work, id);
  if (await wasBooked(work.db, id)) throw new Refusal('attraction_has_bookings');
  await work.db.deleteFrom('attractions').where('id', '=', id).execute();
  markTermsStale(work, id);
}

export async function createOffer(work, { id, ...input }) {
  const { offers } = await lockAttraction(work, id);
  if (offers.length >= MAX_ATTRACTION_OFFERS) throw new Refusal('too_many_offers');
  const offer = newOffer(id, input);
  await insertMany(work.db, 'attractionOffers', [offer]);
  markTermsStale(work, id);
  return offer;
}

export async function updateOffer(work, { id, ...changes }) {
  const { attraction, offer } = await lockOffer(work, id);
  await refuseStaleSave(work, () => offer);
  const changed = withPrice({ ...offer, ...changes });
  if (changed.dailyQuota !== offer.dailyQuota) {
    await resizeDays(work.db, id, visitDateRange(attraction, work.now).first, changed.dailyQuota);
  }
  await updateMany(work.db, 'attractionOffers', [changed]);
  markTermsStale(work, attraction.id);
  return changed;
}
