import { isDeepStrictEqual } from 'node:util';
import { changeInForce, toIso } from '@bus-ticket-running/rules';
import { insertMany, isAnyOf } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { groupBy, indexBy } from '../../../platform/lists.js';
import { loadDirections } from '../guide.js';
import { loadNetworks } from '../networks.js';

export const byId = (items) => indexBy(items, (item) => item.id);

/**
 * All of a network that an import can change: `{fareIdr, routes, stops}`. An import and its undo each work
 * out a new layout, which is then described, saved, or both.
 */
export async function loadLayout(call, networkCode) {
  const ofNetwork = (table) => call.db.selectFrom(table).where('networkCode', '=', networkCode);
  const [networks, routes, directionsOf, stops] = await Promise.all([
    loadNetworks(call),
    ofNetwork('routes')
      .select(['id', 'code', 'feedKey', 'name', 'color', 'inService', 'withdrawn'])
      .orderBy('sortKey')
      .execute(),
    loadDirections(call.db, ofNetwork('routes').select('id')),
    ofNetwork('stops').select(['id', 'feedKey', 'stationKey', 'name', 'lat', 'lng']).orderBy('id').execute(),
  ]);
  const { fareIdr, fares } = networks.get(networkCode);
  const faresOf = groupBy(fares, (fare) => fare.routeCode);
  return {
    fareIdr,
    routes: routes.map((route) => ({
      ...route,
      ownFareIdr: changeInForce(faresOf(route.code), call.now)?.fareIdr ?? null,
      directions: directionsOf(route.id),
    })),
    stops: stops.map((stop) => ({ ...stop })),
  };
}

/** The items that are new, or whose part has changed. */
function differing(before, after, partOf = (item) => item) {
  const known = byId(before);
  return after.filter((item) => !isDeepStrictEqual(partOf(known.get(item.id) ?? {}), partOf(item)));
}

async function saveDirections(db, routes) {
  const directions = routes.flatMap(({ id: routeId, directions: ways }) =>
    ways.map((way, direction) => ({ routeId, direction, ...way })),
  );
  const calls = directions.flatMap(({ routeId, direction, stopIds }) =>
    stopIds.map((stopId, position) => ({ routeId, direction, position, stopId })),
  );
  const routeIds = routes.map((route) => route.id);
  await db.deleteFrom('routeDirections').where(isAnyOf('routeId', routeIds)).execute();
  await insertMany(
    db,
    'routeDirections',
    directions.map(({ routeId, direction, headsign, shape }) => ({ routeId, direction, headsign, shape })),
  );
  await insertMany(db, 'routeStops', calls);
}

/** A fare changes by a new row from now, so a scan that arrives late still finds the fare of its time. */
function saveFares({ db, now }, networkCode, before, after) {
  const rowFor = (routeCode, fareIdr) => ({
    id: newId(),
    networkCode,
    routeCode,
    fareIdr,
    startsAt: toIso(now),
  });
  const repriced = differing(before.routes, after.routes, (route) => route.ownFareIdr ?? null);
  const rows = repriced.map((route) => rowFor(route.code, route.ownFareIdr));
  if (after.fareIdr !== before.fareIdr) rows.push(rowFor(null, after.fareIdr));
  return insertMany(db, 'fares', rows);
}

const updating = (...columns) =>
  `on conflict (id) do update set ${columns.map((column) => `${column} = excluded.${column}`)}`;

/** Writes what differs between two layouts. The second holds every route of the first. */
export async function saveLayout(work, networkCode, before, after) {
  const { db } = work;
  const rowOf = ({ id, code, feedKey, name, color, inService, withdrawn }) => ({
    id,
    networkCode,
    code,
    feedKey,
    name,
    color,
    inService,
    withdrawn,
  });
  const routes = differing(before.routes, after.routes, rowOf).map(rowOf);
  await insertMany(db, 'routes', routes, updating('feed_key', 'name', 'color', 'in_service', 'withdrawn'));

  const stops = differing(before.stops, after.stops).map((stop) => ({ ...stop, networkCode }));
  await insertMany(db, 'stops', stops, updating('station_key', 'name', 'lat', 'lng'));
  await saveDirections(
    db,
    differing(before.routes, after.routes, (route) => route.directions),
  );
  const kept = byId(after.stops);
  const droppedIds = before.stops.map((stop) => stop.id).filter((id) => !kept.has(id));
  await db.deleteFrom('stops').where(isAnyOf('id', droppedIds)).execute();

  await saveFares(work, networkCode, before, after);
  work.broadcast('networks');
}
