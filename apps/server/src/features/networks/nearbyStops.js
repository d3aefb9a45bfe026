import { distanceBetweenM } from '@bus-ticket-running/rules';
import { distinct, groupBy } from '../../platform/lists.js';
import { loadRunningRoutes } from './guide.js';
import { withPlaces } from './places.js';

/** The nearest stop of each of the nearest places, with that place's routes and the `stopId` that each calls at. */
export async function findStopsNear(call, networkCode, point, { places, withinM }) {
  const { stops, routes } = await loadRunningRoutes(call, networkCode);
  const inReach = stops
    .map((stop) => ({ ...stop, distanceM: Math.round(distanceBetweenM(point, stop)) }))
    .filter((stop) => stop.distanceM <= withinM);
  const nearest = withPlaces(inReach).sort((a, b) => a.distanceM - b.distanceM);
  const stopsAt = groupBy(nearest, (stop) => stop.placeId);
  const routesAt = (placeId) =>
    routes.flatMap((route) => {
      const stop = stopsAt(placeId).find(({ id }) =>
        route.directions.some((way) => way.stopIds.includes(id)),
      );
      return stop ? { ...route, stopId: stop.id } : [];
    });
  return distinct(nearest.map((stop) => stop.placeId))
    .slice(0, places)
    .map((placeId) => ({ ...stopsAt(placeId)[0], routes: routesAt(placeId) }));
}
