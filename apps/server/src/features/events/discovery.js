import { choicesIn, monthSpan, networkOfCity, toIso, ZONES } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { hasWords, paginate } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { findStopsNear } from '../networks/index.js';
import { withBib } from './entries.js';
import { categoryOf, findEvents, findPublishedEvent, findVisibleEvent, presentEvent } from './events.js';
import { findStanding, findStandings } from './standings.js';
import { findOwnWaiting } from './waitingList.js';

const NEARBY = { places: 3, withinM: 2000 };

function runsIn(month) {
  const overlaps = (zone) => {
    const { from, until } = monthSpan(month, zone);
    return sql`when ${sql.lit(zone.name)} then starts_at < ${toIso(until)} and ends_at > ${toIso(from)}`;
  };
  return sql`case time_zone ${sql.join(Object.values(ZONES).map(overlaps), sql` `)} end`;
}

/** One category must meet all of these, so "10 km, open now" never shows a full 10 km. */
const hasCategory = ({ minDistanceM = 0, maxDistanceM = null, openNow }) => sql`exists (
  select from event_categories join quotas using (id)
  where event_id = events.id and distance_m between ${minDistanceM} and coalesce(${maxDistanceM}, distance_m)
    and (taken < capacity or not ${openNow}))`;

const isOpenAt = (now) => sql`
  cancelled_at is null and registration_closes_at > ${now} and coalesce(registration_opens_at <= ${now}, true)`;

/** A page of whole events, from a query on `events`, in order of their start. */
export async function pageOfEvents(db, query, input, direction) {
  const order = { by: ['startsAt', 'id'], direction };
  const page = await paginate(query.select(['id', 'startsAt']), input, { order });
  const ids = page.items.map((event) => event.id);
  const whole = await findEvents(db, ids);
  return { ...page, items: ids.map((id) => whole.get(id)).filter(Boolean) };
}

const presentOwnEntry = (entry) => (entry ? withBib(entry) : null);

export async function listEvents(call, input) {
  const { db, caller } = call;
  const { search, city, kind, month, openNow, past } = input;
  const now = toIso(call.now);
  const query = db
    .selectFrom('events')
    .where('published', '=', true)
    .where('endsAt', past ? '<=' : '>', now)
    .where(hasCategory(input))
    .$if(city, (all) => all.where('city', '=', city))
    .$if(kind, (all) => all.where('kind', '=', kind))
    .$if(month, (all) => all.where(runsIn(month)))
    .$if(search, (all) => all.where(hasWords(['name', 'venueName'], search)))
    .$if(openNow, (all) => all.where(isOpenAt(now)));
  const page = await pageOfEvents(db, query, input, past ? 'desc' : 'asc');
  const standingOf = await findStandings(
    db,
    page.items.map((event) => ({ userId: caller.id, eventId: event.id })),
  );
  const present = (event) => ({
    ...presentEvent(call, event),
    myRegistration: presentOwnEntry(standingOf(caller.id, event).entry),
  });
  return { ...page, items: page.items.map(present) };
}

export async function getEvent(call, { id }) {
  const event = await findPublishedEvent(call, id);
  const standing = await findStanding(call, event);
  const categories = event.categories.map((category) => ({
    ...category,
    ...choicesIn(event, category, standing, call.now),
  }));
  return {
    ...presentEvent(call, event),
    categories,
    myRegistration: presentOwnEntry(standing.entry),
    myWaiting: standing.waiting ? await findOwnWaiting(call, id) : null,
  };
}

/** What a crowd is told along with the news that an event has changed. Anyone may watch, so not of a draft. */
export async function crowdFiguresOfEvent(db, id) {
  const event = id && (await findEvents(db, [id])).get(id);
  if (!event?.published) return {};
  return {
    placesLeft: Object.fromEntries(event.categories.map(({ code, placesLeft }) => [code, placesLeft])),
  };
}

export async function getCourse(call, { id, categoryCode }) {
  const category = categoryOf(await findVisibleEvent(call, id), categoryCode);
  const stored = call.db.selectFrom('courses').select('course').where('categoryId', '=', category.id);
  return orNotFound(await stored.executeTakeFirst()).course;
}

export async function getNearbyStops(call, { id }) {
  const event = await findVisibleEvent(call, id);
  const networkCode = networkOfCity(event.city) ?? null;
  if (!networkCode || event.venueLat === null) return { networkCode, stops: [] };

  const venue = { lat: event.venueLat, lng: event.venueLng };
  return { networkCode, stops: await findStopsNear(call, networkCode, venue, NEARBY) };
}

export async function listAnnouncements(call, { id, ...page }) {
  await findVisibleEvent(call, id);
  return paginate(call.db.selectFrom('announcements').selectAll().where('eventId', '=', id), page);
}
