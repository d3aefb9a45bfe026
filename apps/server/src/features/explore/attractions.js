import { localDate, refundDeadline, toIso, whyNotVisit, WIB } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { hasWords, isAnyOf, paginate } from '../../platform/database/index.js';
import { groupBy } from '../../platform/lists.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { mediaUrl } from '../media/index.js';
import { findDays } from './places.js';

const BY_NAME = { by: ['name', 'id'], direction: 'asc' };

const attractions = (db) => db.selectFrom('attractions');
const published = (db) => attractions(db).where('published', '=', true);

const matching = (query, { search, city, category }) =>
  query
    .$if(city, (all) => all.where('city', '=', city))
    .$if(category, (all) => all.where('category', '=', category))
    .$if(search, (all) => all.where(hasWords(['name', 'description'], search)));

/** Gives each row its `offers` and its `closedDates` from today on. */
async function withTerms({ db, now }, rows) {
  const ofThese = isAnyOf(
    'attractionId',
    rows.map((row) => row.id),
  );
  // No attraction's today is before the one in the westmost zone.
  const earliestToday = localDate(now, WIB);
  const [offers, closures] = await Promise.all([
    db.selectFrom('attractionOffers').selectAll().where(ofThese).orderBy('id').execute(),
    db
      .selectFrom('attractionClosures')
      .selectAll()
      .where(ofThese)
      .where('date', '>=', earliestToday)
      .orderBy('date')
      .execute(),
  ]);
  const [offersOf, closuresOf] = [offers, closures].map((all) => groupBy(all, (row) => row.attractionId));
  return rows.map((row) => ({
    ...row,
    offers: offersOf(row.id),
    closedDates: closuresOf(row.id).map((closure) => closure.date),
  }));
}

async function findOne(call, query, id) {
  const row = orNotFound(await query.selectAll().where('id', '=', id).executeTakeFirst());
  return (await withTerms(call, [row]))[0];
}

/** The one lock behind an attraction's terms and the taking of its places. Lock any users first. */
export const lockAttraction = (work, id) => findOne(work, attractions(work.db).forNoKeyUpdate(), id);

/** `{attraction, offer}`, as they are under the attraction's lock. */
export async function lockOffer(work, id) {
  const offers = work.db.selectFrom('attractionOffers').select('attractionId').where('id', '=', id);
  const attraction = await lockAttraction(work, orNotFound(await offers.executeTakeFirst()).attractionId);
  return { attraction, offer: attraction.offers.find((offer) => offer.id === id) };
}

function lowest(offers, price) {
  const prices = offers.map((offer) => offer[price]).filter((amount) => amount !== null);
  return prices.length > 0 ? Math.min(...prices) : null;
}

function presentToRider({ origin }, attraction) {
  const photos = attraction.photos.map((name) => mediaUrl(origin, name));
  const offers = attraction.offers.filter((offer) => offer.onSale);
  return {
    ...attraction,
    photos,
    offers,
    coverUrl: photos[0] ?? null,
    fromIdr: lowest(offers, 'priceIdr'),
    fromPoints: lowest(offers, 'pricePoints'),
  };
}

const presentToOperator = (call, attraction) => ({
  ...presentToRider(call, attraction),
  offers: attraction.offers,
});

async function pageOfAttractions(call, query, input, present) {
  const page = await paginate(matching(query, input).selectAll(), input, { order: BY_NAME });
  const items = await withTerms(call, page.items);
  return { ...page, items: items.map((attraction) => present(call, attraction)) };
}

export const listAttractions = (call, input) =>
  pageOfAttractions(call, published(call.db), input, presentToRider);

export const listAllAttractions = (call, input) =>
  pageOfAttractions(call, attractions(call.db), input, presentToOperator);

export const getAttraction = async (call, { id }) =>
  presentToRider(call, await findOne(call, published(call.db), id));

export const getAnyAttraction = async (call, { id }) =>
  presentToOperator(call, await findOne(call, attractions(call.db), id));

/** In the order that they were added, so that an operator's first attractions lead on Home. */
export async function listAttractionPins(call, filters) {
  const rows = await matching(published(call.db), filters)
    .select(['id', 'name', 'city', 'category', 'lat', 'lng', 'scene', 'hasSamplePrices'])
    .select(sql`photos[1:1]`.as('photos'))
    .orderBy('id')
    .execute();
  return { items: (await withTerms(call, rows)).map((attraction) => presentToRider(call, attraction)) };
}

export async function getVisitDay(call, { id, visitDate }) {
  const attraction = await getAttraction(call, { id });
  return {
    visitDate,
    whyNotVisit: whyNotVisit(attraction, visitDate, call.now),
    refundUntil: toIso(refundDeadline(visitDate, attraction)),
    offers: await findDays(call.db, attraction.offers, visitDate),
  };
}
