import { FareAmount } from '@bus-ticket-running/contract';
import { distinct } from '../../../platform/lists.js';

/** Each IDR fare by id, with the routes that it is limited to: none means all. */
async function readIdrFares(rowsOf) {
  const fares = new Map();
  const needs = ['fare_id', 'price', 'currency_type'];
  for await (const { values, fail } of rowsOf('fare_attributes.txt', { needs, optional: true })) {
    if (values.currency_type.toUpperCase() !== 'IDR') continue;
    // GTFS reads 4.000 as four rupiah, and its author surely meant four thousand.
    const fareIdr = /^\d+(\.00?)?$/.test(values.price) ? Number(values.price) : NaN;
    if (!FareAmount.safeParse(fareIdr).success) {
      throw fail(`price must be whole rupiah with no thousands mark, such as 3500, not "${values.price}".`);
    }
    fares.set(values.fare_id, { fareIdr, routeIds: new Set() });
  }
  for await (const { values } of rowsOf('fare_rules.txt', { needs: ['fare_id'], optional: true })) {
    if (values.route_id) fares.get(values.fare_id)?.routeIds.add(values.route_id);
  }
  return [...fares.values()];
}

/** `fareOf(routeId)` is the feed's one IDR fare for that route, or null; `notes` say where it is null. */
export async function readFares(rowsOf, routes) {
  const fares = await readIdrFares(rowsOf);
  function pricesOf(routeId) {
    const own = fares.filter((fare) => fare.routeIds.has(routeId));
    const applying = own.length > 0 ? own : fares.filter((fare) => fare.routeIds.size === 0);
    return distinct(applying.map((fare) => fare.fareIdr));
  }
  const fareOf = (routeId) => (pricesOf(routeId).length === 1 ? pricesOf(routeId)[0] : null);

  const unpriced = [...routes].filter(([id]) => fareOf(id) === null).map(([, route]) => route.code);
  const notes = [];
  if (fares.length === 0) notes.push("The feed has no fare in IDR, so the network's fares are kept.");
  else if (unpriced.length > 0) {
    notes.push(`The feed has no single IDR fare for ${unpriced.join(', ')}, so their fares are kept.`);
  }
  return { fareOf, notes };
}
