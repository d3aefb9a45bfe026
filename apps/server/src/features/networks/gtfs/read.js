import { hash } from 'node:crypto';
import { RouteCode } from '@bus-ticket-running/contract';
import { badFeed, openArchive } from './archive.js';
import { FARE_FILES, readFares } from './fares/index.js';
import { noteOn } from './notes.js';
import { readPatterns } from './readPatterns.js';
import { addOnce, asName, readDegrees } from './values.js';

const FILES = ['agency', 'routes', 'stops', 'trips', 'stop_times', 'shapes', ...FARE_FILES].map(
  (name) => `${name}.txt`,
);
const STATION = 1;
const MAX_KEY_BYTES = 2000;
const MAX_INITIALS = 4;
// Bus and trolleybus, and the extended types of coaches, buses and trolleybuses.
const BUS_TYPES = /^(3|11|[278]\d\d)$/;

const fitForIndex = (key) => (Buffer.byteLength(key) > MAX_KEY_BYTES ? hash('sha256', key) : key);

async function readAgencies(rowsOf) {
  const agencies = [];
  for await (const { values } of rowsOf('agency.txt', { needs: ['agency_name'], optional: true }))
    agencies.push({ id: values.agency_id, name: values.agency_name });
  return agencies;
}

function initialsOf(name) {
  const initials = name.match(/(?<![\p{L}\p{M}\p{N}])[\p{L}\p{N}]/gu) ?? ['R'];
  return initials.slice(0, MAX_INITIALS).join('').toUpperCase();
}

async function readRoutes(rowsOf, agencies, keyOf) {
  const routes = new Map();
  const isCode = (text) => RouteCode.safeParse(text).success;
  for await (const row of rowsOf('routes.txt', { needs: ['route_id'] })) {
    const { route_id, route_short_name, route_long_name, route_color, route_type } = row.values;
    const name = asName(route_long_name || (isCode(route_short_name) ? '' : route_short_name));
    const ownCode = [route_short_name, route_id].find(isCode);
    const code = ownCode ?? initialsOf(name);
    addOnce(routes, row, 'route_id', {
      feedId: route_id,
      feedKey: keyOf(`${route_id}/${route_short_name ?? ''}`),
      agencyId: row.values.agency_id || (agencies.length === 1 ? agencies[0].id : undefined),
      networkId: row.values.network_id,
      code,
      isCodeMadeUp: !ownCode,
      isBus: !route_type || BUS_TYPES.test(Number(route_type)),
      name: name || null,
      color: /^#?[0-9a-f]{6}$/i.test(route_color) ? `#${route_color.slice(-6).toUpperCase()}` : null,
    });
  }
  if (routes.size === 0) throw badFeed('There is no route in this file.', 'routes.txt');
  return routes;
}

async function readStops(rowsOf, keyOf) {
  const stops = new Map();
  const stationIds = new Set();
  for await (const row of rowsOf('stops.txt', { needs: ['stop_id'] })) {
    const { stop_id, stop_name, location_type, parent_station, zone_id } = row.values;
    if (Number(location_type) === STATION) stationIds.add(stop_id);
    // Other location types are stations, entrances and walkways, where no bus calls.
    if (Number(location_type ?? 0) !== 0) continue;
    if (!stop_name) throw row.fail('stop_name is empty.');
    addOnce(stops, row, 'stop_id', {
      feedId: stop_id,
      feedKey: keyOf(stop_id),
      stationId: parent_station,
      zoneId: zone_id,
      name: asName(stop_name),
      lat: readDegrees(row, 'stop_lat', 90),
      lng: readDegrees(row, 'stop_lon', 180),
    });
  }
  for (const stop of stops.values())
    stop.stationKey = stationIds.has(stop.stationId) ? keyOf(stop.stationId) : null;
  return stops;
}

/**
 * What we take from a GTFS ZIP: `{stops, routes: [{code, name, color, fareIdr, directions}], notes}`.
 * Timetables are not read.
 */
export async function readFeed(zip) {
  const rowsOf = await openArchive(zip, FILES);
  const agencies = await readAgencies(rowsOf);
  // Two feeds merged into one network may number their stops and routes alike.
  const keyOf = (id) => fitForIndex(`${agencies[0]?.name ?? ''}/${id}`);
  const routesById = await readRoutes(rowsOf, agencies, keyOf);
  const stops = await readStops(rowsOf, keyOf);
  const { routes, notes } = await readPatterns(rowsOf, routesById, stops);
  const fares = await readFares(rowsOf, { routes, agencies });
  const others = routes.filter((route) => !route.isBus).map((route) => route.code);
  return {
    stops: [...stops.values()],
    routes: routes.map((route) => ({ ...route, fareIdr: fares.byRoute.get(route) ?? null })),
    notes: [
      ...notes,
      ...noteOn(others, 'These routes are not buses, but are listed as such'),
      ...fares.notes,
    ],
  };
}
