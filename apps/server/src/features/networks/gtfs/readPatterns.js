import { distinct, groupBy } from '../../../platform/lists.js';
import { noteOn } from './notes.js';
import { addOnce, asName, isOne, lookUp, readDegrees, readSequence } from './values.js';

const MAX_CALLS = 1000;

const inSequence = (items) => items?.toSorted((a, b) => a.sequence - b.sequence).map((item) => item.value);

async function readShapes(rowsOf) {
  const shapes = new Map();
  const needs = ['shape_id', 'shape_pt_sequence'];
  for await (const row of rowsOf('shapes.txt', { needs, optional: true })) {
    if (!shapes.has(row.values.shape_id)) shapes.set(row.values.shape_id, []);
    shapes.get(row.values.shape_id).push({
      sequence: readSequence(row, 'shape_pt_sequence'),
      value: [readDegrees(row, 'shape_pt_lat', 90), readDegrees(row, 'shape_pt_lon', 180)],
    });
  }
  return shapes;
}

async function readTrips(rowsOf, routes, stops) {
  const trips = new Map();
  for await (const row of rowsOf('trips.txt', { needs: ['route_id', 'trip_id'] })) {
    const { direction_id, trip_headsign, shape_id } = row.values;
    addOnce(trips, row, 'trip_id', {
      route: lookUp(routes, row, 'route_id', 'routes.txt'),
      direction: isOne(direction_id) ? 1 : 0,
      headsign: trip_headsign,
      shapeId: shape_id,
      isOnDemand: false,
      calls: [],
    });
  }
  for await (const row of rowsOf('stop_times.txt', { needs: ['trip_id', 'stop_sequence'] })) {
    const { stop_id, location_id, location_group_id, pickup_type, drop_off_type } = row.values;
    const trip = lookUp(trips, row, 'trip_id', 'trips.txt');
    if (!stop_id) {
      if (!location_id && !location_group_id) throw row.fail('stop_id is missing.');
      trip.isOnDemand = true;
      continue;
    }
    const stop = lookUp(stops, row, 'stop_id', 'stops.txt');
    const onlyPasses = isOne(pickup_type) && isOne(drop_off_type);
    if (onlyPasses) continue;
    if (trip.calls.length === MAX_CALLS) throw row.fail(`This trip has more than ${MAX_CALLS} stops.`);
    trip.calls.push({ sequence: readSequence(row, 'stop_sequence'), value: stop });
  }
  return [...trips.values()];
}

/** Each order of stops once: the longest each way, then the others, most frequent first. */
function patternsOf(trips, shapes) {
  const patterns = new Map();
  for (const trip of trips.filter(({ calls }) => calls.length > 0)) {
    // A wait at a stop is often written as two calls.
    const stops = inSequence(trip.calls).filter((stop, index, all) => stop !== all[index - 1]);
    const key = JSON.stringify(stops.map((stop) => stop.feedId));
    if (!patterns.has(key)) patterns.set(key, { ...trip, key, stops, trips: 0 });
    patterns.get(key).trips += 1;
  }
  const usual = [...patterns.values()].sort((a, b) => b.trips - a.trips || (a.key < b.key ? -1 : 1));
  const longest = usual.toSorted((a, b) => b.stops.length - a.stops.length);
  const main = [0, 1].flatMap((way) => longest.find(({ direction }) => direction === way) ?? []);
  return distinct([...main, ...usual]).map(({ headsign, stops, shapeId }) => ({
    headsign: asName(headsign) || stops.at(-1).name,
    stops,
    shape: inSequence(shapes.get(shapeId)) ?? null,
  }));
}

/** Gives `{routes, notes}`, each route with its stop patterns as `directions`. */
export async function readPatterns(rowsOf, routesById, stops) {
  const trips = await readTrips(rowsOf, routesById, stops);
  const shapes = await readShapes(rowsOf);
  const tripsOf = groupBy(trips, (trip) => trip.route);
  const routes = [...routesById.values()].map((route) => ({
    ...route,
    directions: patternsOf(tripsOf(route), shapes),
  }));
  const codesWith = (isMeant) => distinct(trips.filter(isMeant).map((trip) => trip.route.code));
  const isUnordered = ({ calls }) => distinct(calls.map((call) => call.sequence)).length < calls.length;
  const bare = routes.filter((route) => route.directions.length === 0).map((route) => route.code);
  const notes = [
    ...noteOn(
      codesWith((trip) => trip.isOnDemand),
      'On-demand areas are left off these routes',
    ),
    ...noteOn(codesWith(isUnordered), "A stop_sequence repeats, so the file's order is used on these routes"),
    ...noteOn(bare, 'The feed gives no stops for these routes'),
  ];
  return { routes, notes };
}
