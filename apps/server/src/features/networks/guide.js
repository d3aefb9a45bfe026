import { sql } from 'kysely';
import { groupBy } from '../../platform/lists.js';
import { loadFareLookup } from './networks.js';
import { withPlaces } from './places.js';
import { routes, withFare } from './routes.js';

/** Gives a function from a route's id to its stop patterns. `routeIds` is a query. */
export async function loadDirections(db, routeIds) {
  const directions = await db
    .selectFrom('routeDirections as d')
    .selectAll()
    .select(
      sql`array(select stop_id::text from route_stops s
        where s.route_id = d.route_id and s.direction = d.direction order by position)`.as('stopIds'),
    )
    .where('routeId', 'in', routeIds)
    .orderBy('direction')
    .execute();
  const rowsOf = groupBy(directions, (direction) => direction.routeId);
  return (routeId) => rowsOf(routeId).map(({ headsign, shape, stopIds }) => ({ headsign, shape, stopIds }));
}

export async function loadRunningRoutes(call, code) {
  const { db } = call;
  const running = routes(db).where('networkCode', '=', code).where('inService', '=', true);
  const runningIds = running.clearSelect().select('id');
  const [routeRows, directionsOf, stops, fareOf] = await Promise.all([
    running.orderBy('sortKey').execute(),
    loadDirections(db, runningIds),
    db
      .selectFrom('stops')
      .select(['id', 'name', 'lat', 'lng', 'stationKey'])
      .where('id', 'in', db.selectFrom('routeStops').select('stopId').where('routeId', 'in', runningIds))
      .orderBy('id')
      .execute(),
    loadFareLookup(call),
  ]);
  return {
    stops,
    routes: routeRows.map((route) => ({ ...withFare(fareOf)(route), directions: directionsOf(route.id) })),
  };
}

export async function getRouteGuide(call, { code }) {
  const { stops, routes } = await loadRunningRoutes(call, code);
  return { stops: withPlaces(stops), routes };
}
