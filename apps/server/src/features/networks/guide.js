import { sql } from 'kysely';
import { groupBy } from '../../platform/lists.js';
import { loadFareLookup } from './networks.js';
import { routes, withFare } from './routes.js';

export async function getRouteGuide(call, { code }) {
  const { db } = call;
  const running = routes(db).where('networkCode', '=', code).where('inService', '=', true);
  const runningIds = running.clearSelect().select('id');
  const [routeRows, directions, stops, fareOf] = await Promise.all([
    running.orderBy('sortKey').execute(),
    db
      .selectFrom('routeDirections as d')
      .selectAll()
      .select(
        sql`array(select stop_id::text from route_stops s
          where s.route_id = d.route_id and s.direction = d.direction order by position)`.as('stopIds'),
      )
      .where('routeId', 'in', runningIds)
      .orderBy('direction')
      .execute(),
    db
      .selectFrom('stops')
      .select(['id', 'name', 'lat', 'lng'])
      .where('id', 'in', db.selectFrom('routeStops').select('stopId').where('routeId', 'in', runningIds))
      .execute(),
    loadFareLookup(call),
  ]);
  const directionsOf = groupBy(directions, (direction) => direction.routeId);
  return {
    stops,
    routes: routeRows.map((route) => ({ ...withFare(fareOf)(route), directions: directionsOf(route.id) })),
  };
}
