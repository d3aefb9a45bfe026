import {
  dateSpan,
  DAY_MS,
  localDate,
  NETWORK_CODES,
  toIso,
  WIB,
  zoneOfNetwork,
} from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { localTime, paginate } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { findRouteName } from '../networks/index.js';
import { findTicket } from '../pass/index.js';
import { findTrip, trips, tripsForOperators } from '../trips/index.js';

const LATEST_FIRST = { by: ['boardedAt', 'id'], direction: 'desc' };

const onNetwork = (networkCode) => (query) =>
  networkCode ? query.where('networkCode', '=', networkCode) : query;

const withDate = (trip) => ({
  ...trip,
  date: localDate(Date.parse(trip.boardedAt), zoneOfNetwork(trip.networkCode)),
});

const tripDate = sql`(case network_code ${sql.join(
  NETWORK_CODES.map((code) => sql`when ${sql.lit(code)} then ${localTime('boardedAt', zoneOfNetwork(code))}`),
  sql` `,
)} end)::date`;

/** Totals of whole days, since a day's trips may lie on more than one page. */
async function totalDays(ridersTrips, dates) {
  if (dates.length === 0) return [];
  const sorted = dates.toSorted();
  const { from, until } = dateSpan(sorted[0], sorted.at(-1), WIB);
  const days = await ridersTrips
    .clearSelect()
    .select([
      tripDate.as('date'),
      sql`count(*) filter (where status <> 'refunded')`.as('rides'),
      sql`coalesce(sum(fare_idr) filter (where status = 'paid'), 0)`.as('fareIdr'),
      sql`coalesce(sum(points_earned) filter (where status = 'paid'), 0)`.as('points'),
    ])
    .where('boardedAt', '>=', toIso(from - DAY_MS))
    .where('boardedAt', '<', toIso(until))
    .groupBy('date')
    .orderBy('date', 'desc')
    .execute();
  return days.filter((day) => dates.includes(day.date));
}

export async function listTrips({ db }, { userId, networkCode, ...input }) {
  const ridersTrips = trips(db).where('userId', '=', userId).$call(onNetwork(networkCode));
  const page = await paginate(ridersTrips, input, { order: LATEST_FIRST, present: withDate });
  return {
    ...page,
    days: await totalDays(
      ridersTrips,
      page.items.map((trip) => trip.date),
    ),
  };
}

export async function getTrip({ db, caller }, { id }) {
  const trip = orNotFound(await findTrip(db, { id, userId: caller.id }));
  const [routeName, ticket, problem] = await Promise.all([
    findRouteName(db, trip.networkCode, trip.routeCode),
    trip.ticketId && findTicket(db, { id: trip.ticketId }),
    db.selectFrom('tripProblems').selectAll().where('tripId', '=', id).executeTakeFirst(),
  ]);
  return { ...trip, routeName, ticketName: ticket?.name ?? null, problem: problem ?? null };
}

export const listOwedRides = ({ db }, { networkCode, ...page }) =>
  paginate(tripsForOperators(db).where('status', '=', 'owed').$call(onNetwork(networkCode)), page, {
    order: LATEST_FIRST,
  });
