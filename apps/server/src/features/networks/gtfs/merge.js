import { fareAt, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany, insertManyReturning, isAnyOf } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { distinct, indexBy } from '../../../platform/lists.js';
import { loadNetworks } from '../networks.js';
import { giveFirstValidators } from '../newValidators.js';

function nameFromStops({ code, directions }) {
  const stops = directions[0]?.stops;
  if (!stops) return code;
  // A loop ends where it began, so its far end names it.
  const far = stops.at(-1) === stops[0] ? stops[Math.floor(stops.length / 2)] : stops.at(-1);
  return `${stops[0].name} – ${far.name}`;
}

async function mergeRoutes(db, networkCode, routes) {
  const stored = await db.selectFrom('routes').selectAll().where('networkCode', '=', networkCode).execute();
  const known = indexBy(stored, (route) => route.code);
  const rows = routes.map((route) => ({
    id: known.get(route.code)?.id ?? newId(),
    networkCode,
    code: route.code,
    name: route.name ?? known.get(route.code)?.name ?? nameFromStops(route),
    color: route.color ?? known.get(route.code)?.color ?? null,
  }));
  await insertMany(
    db,
    'routes',
    rows,
    'on conflict (id) do update set name = excluded.name, color = excluded.color',
  );
  const inFeed = new Set(routes.map((route) => route.code));
  const isWholeNetwork = stored.every((route) => inFeed.has(route.code) || !route.inService);
  return { routeIds: rows.map((row) => row.id), isWholeNetwork };
}

async function mergeStops(db, networkCode, feed, routeIds) {
  const stored = await insertManyReturning(
    db,
    'stops',
    feed.stops.map((stop) => ({ id: newId(), networkCode, ...stop })),
    `on conflict (network_code, feed_key)
      do update set name = excluded.name, lat = excluded.lat, lng = excluded.lng returning id, feed_key`,
  );
  const stops = indexBy(stored, (stop) => stop.feedKey);
  const directions = feed.routes.flatMap((route, index) =>
    route.directions.map((direction, number) => ({
      ...direction,
      routeId: routeIds[index],
      direction: number,
    })),
  );
  const calls = directions.flatMap(({ routeId, direction, stops: called }) =>
    called.map((stop, position) => ({ routeId, direction, position, stopId: stops.get(stop.feedKey).id })),
  );

  await db
    .deleteFrom('routeDirections')
    .where(
      isAnyOf(
        'routeId',
        directions.map((d) => d.routeId),
      ),
    )
    .execute();
  await insertMany(
    db,
    'routeDirections',
    directions.map(({ routeId, direction, headsign, shape }) => ({ routeId, direction, headsign, shape })),
  );
  await insertMany(db, 'routeStops', calls);
  await sql`
    delete from stops where network_code = ${networkCode} and id <> all(${stored.map((stop) => stop.id)})
      and not exists (select from route_stops where stop_id = stops.id)`.execute(db);
}

/** One fare for a whole network becomes its standard fare. Otherwise only differing routes get their own. */
async function mergeFares(work, networkCode, routes, isWholeNetwork) {
  const { fares, fareIdr: standardIdr } = (await loadNetworks(work)).get(networkCode);
  const changes = [];
  const change = (routeCode, fareIdr) =>
    changes.push({ id: newId(), networkCode, routeCode, fareIdr, startsAt: toIso(work.now) });

  const prices = distinct(routes.map((route) => route.fareIdr));
  const newStandardIdr = (isWholeNetwork && prices.length === 1 ? prices[0] : null) ?? standardIdr;
  if (newStandardIdr !== standardIdr) change(null, newStandardIdr);
  for (const { code, fareIdr } of routes) {
    if (fareIdr === null || fareIdr === fareAt([...fares, ...changes], code, work.now)) continue;
    change(code, fareIdr === newStandardIdr ? null : fareIdr);
  }
  await insertMany(work.db, 'fares', changes);

  const notes = changes.length > 0 ? ["The feed's fares apply from now."] : [];
  const isUnpriced = (route) => fareAt([...fares, ...changes], route.code, work.now) === null;
  if (routes.some(isUnpriced))
    notes.push('Some routes have no fare and cannot be boarded until you set one.');
  return notes;
}

/** Adds a feed's routes to a network, or updates those with the same code. Other routes stay as they are. */
export async function mergeFeed(work, networkCode, feed) {
  const { db } = work;
  await db.selectFrom('networks').select('code').where('code', '=', networkCode).forUpdate().execute();
  const { routeIds, isWholeNetwork } = await mergeRoutes(db, networkCode, feed.routes);
  await mergeStops(db, networkCode, feed, routeIds);
  const fareNotes = await mergeFares(work, networkCode, feed.routes, isWholeNetwork);
  const newValidators = await giveFirstValidators(
    db,
    networkCode,
    feed.routes.map((route) => route.code),
  );
  work.broadcast('networks');
  return {
    routes: feed.routes.length,
    stops: feed.stops.length,
    newValidators,
    notes: [...feed.notes, ...fareNotes],
  };
}
