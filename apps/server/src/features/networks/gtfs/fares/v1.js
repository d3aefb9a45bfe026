import { distinct, groupBy } from '../../../../platform/lists.js';
import { addOnce, lookUp } from '../values.js';
import { readPrice } from './flatFare.js';

const ANY = '';
const scopeOf = (routeId = ANY, originId = ANY, destinationId = ANY) =>
  JSON.stringify([routeId, originId, destinationId]);

/** Rows that differ only in `contains_id` are one rule. A fare with no rule applies everywhere. */
async function readRules(rowsOf, fares, routes, note) {
  const routeIds = new Set(routes.map((route) => route.feedId));
  const rules = new Map();
  const unlimited = new Set(fares.values());
  for await (const row of rowsOf('fare_rules.txt', { needs: ['fare_id'], optional: true })) {
    const { fare_id, route_id, origin_id, destination_id, contains_id } = row.values;
    const fare = lookUp(fares, row, 'fare_id', 'fare_attributes.txt');
    if (route_id && !routeIds.has(route_id))
      note(`fare_rules.txt prices the route "${route_id}", which is not in routes.txt.`);
    const scope = scopeOf(route_id, origin_id, destination_id);
    const key = scope + fare_id;
    if (!rules.has(key)) rules.set(key, { fare, scope, zones: new Set() });
    if (contains_id) rules.get(key).zones.add(contains_id);
    unlimited.delete(fare);
  }
  return [...rules.values(), ...[...unlimited].map((fare) => ({ fare, scope: scopeOf(), zones: new Set() }))];
}

const passesExactly = (zones, passed) =>
  zones.size === 0 || (zones.size === passed.size && [...zones].every((zone) => passed.has(zone)));

/** The tariff in fare_attributes.txt and fare_rules.txt, or null if it has nothing in rupiah. */
export async function readFaresV1(rowsOf, { routes, agencies, note }) {
  const fares = new Map();
  const needs = ['fare_id', 'currency_type'];
  for await (const row of rowsOf('fare_attributes.txt', { needs, optional: true })) {
    const price = readPrice(row, 'price', 'currency_type', note);
    addOnce(fares, row, 'fare_id', { ...price, agencyId: row.values.agency_id });
  }
  if (![...fares.values()].some((fare) => fare.isIdr)) return null;
  const rulesOf = groupBy(await readRules(rowsOf, fares, routes, note), (rule) => rule.scope);

  function pricesOf(route, { from, to, passed }) {
    const faresFor = (routeId) =>
      distinct([from, ANY])
        .flatMap((origin) => distinct([to, ANY]).flatMap((end) => rulesOf(scopeOf(routeId, origin, end))))
        .filter((rule) => passesExactly(rule.zones, passed))
        .map((rule) => rule.fare)
        .filter((fare) => !fare.agencyId || fare.agencyId === route.agencyId);
    const own = faresFor(route.feedId);
    // Among several agencies, a fare that names neither its agency nor a route could be anyone's.
    return own.length > 0 ? own : faresFor(ANY).filter((fare) => fare.agencyId || agencies.length <= 1);
  }
  return { zoneOf: (stop) => stop.zoneId ?? ANY, pricesOf };
}
