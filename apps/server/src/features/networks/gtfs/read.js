import { RouteCode } from '@bus-ticket-running/contract';
import { badFeed, openArchive } from './archive.js';
import { readFares } from './readFares.js';

const FILES = ['agency', 'routes', 'stops', 'trips', 'stop_times', 'shapes', 'fare_attributes', 'fare_rules'];
const MAX_NAME_LENGTH = 120;

function readNumber({ values, fail }, column, limit) {
  const number = /^[-+]?\d+(\.\d+)?$/.test(values[column] ?? '') ? Number(values[column]) : NaN;
  if (Math.abs(number) <= limit) return number;
  throw fail(
    `${column} must be a number up to ${limit}, with a dot for decimals, not "${values[column] ?? ''}".`,
  );
}

function addOnce(known, { values, fail }, idColumn, item) {
  if (known.has(values[idColumn]))
    throw fail(`${idColumn} "${values[idColumn]}" stands on an earlier line too.`);
  known.set(values[idColumn], item);
}

function lookUp(known, { values, fail }, idColumn, file) {
  if (known.has(values[idColumn])) return known.get(values[idColumn]);
  throw fail(`${idColumn} "${values[idColumn]}" is not in ${file}.`);
}

async function readAgencyName(rowsOf) {
  const names = [];
  for await (const { values } of rowsOf('agency.txt', { needs: ['agency_name'], optional: true }))
    names.push(values.agency_name);
  return names[0] ?? '';
}

async function readRoutes(rowsOf) {
  const routes = new Map();
  const codes = new Set();
  for await (const row of rowsOf('routes.txt', { needs: ['route_id'] })) {
    const { route_id, route_short_name, route_long_name, route_color } = row.values;
    const code = route_short_name || route_id;
    if (!RouteCode.safeParse(code).success) throw row.fail(`The route's code "${code}" is too long.`);
    if (codes.has(code))
      throw row.fail(`Two routes have the code "${code}". Riders could not tell them apart.`);
    codes.add(code);
    const color = /^[0-9a-f]{6}$/i.test(route_color) ? `#${route_color.toUpperCase()}` : null;
    addOnce(routes, row, 'route_id', {
      code,
      name: route_long_name?.slice(0, MAX_NAME_LENGTH) || null,
      color,
    });
  }
  if (routes.size === 0) throw badFeed('There is no route in this file.', 'routes.txt');
  return routes;
}

async function readStops(rowsOf, agencyName) {
  const stops = new Map();
  for await (const row of rowsOf('stops.txt', { needs: ['stop_id'] })) {
    const { stop_id, stop_name, location_type } = row.values;
    // Other location types are stations, entrances and walkways, where no bus calls.
    if (Number(location_type ?? 0) !== 0) continue;
    if (!stop_name) throw row.fail('stop_name is empty.');
    addOnce(stops, row, 'stop_id', {
      feedKey: `${agencyName}/${stop_id}`,
      name: stop_name.slice(0, MAX_NAME_LENGTH),
      lat: readNumber(row, 'stop_lat', 90),
      lng: readNumber(row, 'stop_lon', 180),
    });
  }
  return stops;
}

async function readShapes(rowsOf) {
  const shapes = new Map();
  for await (const row of rowsOf('shapes.txt', {
    needs: ['shape_id', 'shape_pt_sequence'],
    optional: true,
  })) {
    if (!shapes.has(row.values.shape_id)) shapes.set(row.values.shape_id, []);
    shapes.get(row.values.shape_id).push({
      sequence: readNumber(row, 'shape_pt_sequence', 2 ** 31),
      value: [readNumber(row, 'shape_pt_lat', 90), readNumber(row, 'shape_pt_lon', 180)],
    });
  }
  return shapes;
}

async function readTrips(rowsOf, routes, stops) {
  const trips = new Map();
  for await (const row of rowsOf('trips.txt', { needs: ['route_id', 'trip_id'] })) {
    const { direction_id, trip_headsign, shape_id } = row.values;
    const route = lookUp(routes, row, 'route_id', 'routes.txt');
    const direction = direction_id === '1' ? 1 : 0;
    addOnce(trips, row, 'trip_id', {
      route,
      direction,
      headsign: trip_headsign,
      shapeId: shape_id,
      calls: [],
    });
  }
  for await (const row of rowsOf('stop_times.txt', { needs: ['trip_id', 'stop_id', 'stop_sequence'] })) {
    lookUp(trips, row, 'trip_id', 'trips.txt').calls.push({
      sequence: readNumber(row, 'stop_sequence', 2 ** 31),
      value: lookUp(stops, row, 'stop_id', 'stops.txt'),
    });
  }
  return [...trips.values()];
}

const inSequence = (items) => items?.toSorted((a, b) => a.sequence - b.sequence).map((item) => item.value);

/** A route is shown by its longest trip each way; the others are short turns of it. */
function directionsByRoute(trips, shapes) {
  const directions = new Map();
  for (const { route, direction, headsign, shapeId, calls } of trips) {
    if (!directions.has(route)) directions.set(route, []);
    if (calls.length <= (directions.get(route)[direction]?.stops.length ?? 0)) continue;
    const stops = inSequence(calls);
    const shape = inSequence(shapes.get(shapeId)) ?? null;
    directions.get(route)[direction] = { headsign: headsign || stops.at(-1).name, stops, shape };
  }
  return (route) => directions.get(route)?.filter(Boolean) ?? [];
}

/**
 * What we take from a GTFS ZIP: `{stops, routes: [{code, name, color, fareIdr, directions}], notes}`.
 * Timetables are not read.
 */
export async function readFeed(zip) {
  const rowsOf = await openArchive(
    zip,
    FILES.map((name) => `${name}.txt`),
  );
  const routes = await readRoutes(rowsOf);
  const stops = await readStops(rowsOf, await readAgencyName(rowsOf));
  const directionsOf = directionsByRoute(await readTrips(rowsOf, routes, stops), await readShapes(rowsOf));
  const { fareOf, notes } = await readFares(rowsOf, routes);
  return {
    stops: [...stops.values()],
    routes: [...routes].map(([id, route]) => ({
      ...route,
      fareIdr: fareOf(id),
      directions: directionsOf(route),
    })),
    notes,
  };
}
