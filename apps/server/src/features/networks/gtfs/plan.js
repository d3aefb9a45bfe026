import { newId } from '../../../platform/ids.js';
import { distinct, indexBy } from '../../../platform/lists.js';
import { byId } from './layout.js';
import { noteOn } from './notes.js';
import { assignCodes } from './routeCodes.js';
import { asName } from './values.js';

function nameFromStops({ code, directions }) {
  const stops = directions[0]?.stops;
  if (!stops) return code;
  // A loop ends where it began, so its far end names it.
  const far = stops.at(-1).name === stops[0].name ? stops[Math.floor(stops.length / 2)] : stops.at(-1);
  return asName(`${stops[0].name} – ${far.name}`);
}

function planStops(stored, feedStops) {
  const known = indexBy(stored, (stop) => stop.feedKey);
  return feedStops.map(({ feedKey, stationKey = null, name, lat, lng }) => {
    const id = known.get(feedKey)?.id ?? newId();
    return { id, feedKey, stationKey, name, lat, lng };
  });
}

/** One fare for a whole network becomes its standard fare. */
function planStandardFare(standardIdr, feedRoutes, otherRoutes) {
  const prices = distinct(feedRoutes.map((route) => route.fareIdr));
  const isWholeNetwork = otherRoutes.every((route) => !route.inService);
  return (isWholeNetwork && prices.length === 1 ? prices[0] : null) ?? standardIdr;
}

function planOwnFare(feedIdr, ownIdr, standardIdr) {
  if (feedIdr === null || feedIdr === ownIdr) return ownIdr;
  return feedIdr === standardIdr ? null : feedIdr;
}

/** What the feed leaves unsaid stays as it is stored. */
function planRoute(route, code, stored, { stopsByKey, standardIdr }) {
  const kept = stored?.withdrawn ? undefined : stored;
  const directions = route.directions.map(({ headsign, shape, stops }) => ({
    headsign,
    shape,
    stopIds: stops.map((stop) => stopsByKey.get(stop.feedKey).id),
  }));
  return {
    id: stored?.id ?? newId(),
    code,
    feedKey: route.feedKey ?? null,
    name: route.name ?? kept?.name ?? nameFromStops(route),
    color: route.color ?? kept?.color ?? null,
    inService: kept?.inService ?? true,
    withdrawn: false,
    ownFareIdr: planOwnFare(route.fareIdr, kept?.ownFareIdr ?? null, standardIdr),
    directions: directions.length > 0 ? directions : (kept?.directions ?? []),
  };
}

const mergedById = (stored, planned) => [...byId([...stored, ...planned]).values()];

/** Gives `{layout, notes}`: the network with a feed's routes added, and those with the same code updated. */
export function planImport(before, feed, { suspendOthers = false } = {}) {
  const codes = assignCodes(before.routes, feed.routes);
  const inFeed = new Set(codes.values());
  const others = before.routes
    .filter((route) => route.inService && !inFeed.has(route.code))
    .map((route) => ({ ...route, inService: !suspendOthers }));

  const standardIdr = planStandardFare(before.fareIdr, feed.routes, others);
  const stopsByKey = indexBy(planStops(before.stops, feed.stops), (stop) => stop.feedKey);
  const stored = indexBy(before.routes, (route) => route.code);
  const planned = feed.routes.map((route) =>
    planRoute(route, codes.get(route), stored.get(codes.get(route)), { stopsByKey, standardIdr }),
  );
  const routes = mergedById(before.routes, [...others, ...planned]);
  const served = new Set(routes.flatMap((route) => route.directions).flatMap((way) => way.stopIds));
  const stops = mergedById(before.stops, stopsByKey.values()).filter(
    (stop) => served.has(stop.id) || stopsByKey.has(stop.feedKey),
  );

  const codesIn = (list, isMeant) => list.filter(isMeant).map((route) => route.code);
  const recoded = feed.routes
    .filter((route) => route.isCodeMadeUp || codes.get(route) !== route.code)
    .map((route) => `${codes.get(route)} for "${route.name ?? route.feedId}"`);
  const notes = [
    ...feed.notes,
    ...noteOn(recoded, 'Routes whose short name is shared, missing or too long get these codes'),
    ...noteOn(
      codesIn(others, (route) => route.inService),
      'These routes are not in the feed, and stay in service',
    ),
    ...noteOn(
      codesIn(planned, (route) => !route.inService),
      'These routes are in the feed, but stay suspended',
    ),
  ];
  if (standardIdr === null && planned.some((route) => route.ownFareIdr === null))
    notes.push('Some routes have no fare and cannot be boarded until you set one.');
  return { layout: { fareIdr: standardIdr, routes, stops }, notes };
}
