import { distinct, groupBy } from '../../../../platform/lists.js';
import { noteOn } from '../notes.js';
import { isOne, lookUp } from '../values.js';
import { readPrice } from './flatFare.js';

const CONDITIONS = ['network_id', 'from_area_id', 'to_area_id'];

/** A function from a value in one column of a file to those beside it in another. */
async function readLinks(rowsOf, file, from, to, needs = [from, to]) {
  const rows = [];
  for await (const { values } of rowsOf(file, { needs, optional: true })) rows.push(values);
  const rowsWith = groupBy(rows, (values) => values[from]);
  return (key) => rowsWith(key).map((values) => values[to]);
}

/** Each product's prices for a rider with no concession. */
async function readProducts(rowsOf, note) {
  const category = 'rider_category_id';
  const defaultMarksOf = await readLinks(
    rowsOf,
    'rider_categories.txt',
    category,
    'is_default_fare_category',
    [category],
  );
  const products = new Map();
  const needs = ['fare_product_id', 'currency'];
  let hasIdr = false;
  for await (const row of rowsOf('fare_products.txt', { needs, optional: true })) {
    const { fare_product_id: id, rider_category_id: categoryId } = row.values;
    const price = readPrice(row, 'amount', 'currency', note);
    hasIdr ||= price.isIdr;
    if (!products.has(id)) products.set(id, []);
    if (!categoryId || defaultMarksOf(categoryId).some(isOne)) products.get(id).push(price);
  }
  return hasIdr ? products : null;
}

async function readLegRules(rowsOf, products) {
  const rules = [];
  for await (const row of rowsOf('fare_leg_rules.txt', { needs: ['fare_product_id'], optional: true })) {
    const { values } = row;
    rules.push({
      conditions: CONDITIONS.map((column) => values[column] ?? ''),
      prices: lookUp(products, row, 'fare_product_id', 'fare_products.txt'),
      isTimed: Boolean(values.from_timeframe_group_id || values.to_timeframe_group_id),
      isRanked: 'rule_priority' in values,
      priority: Number(values.rule_priority) || 0,
    });
  }
  return rules;
}

/**
 * Gives the rules for a ride's networks, first areas and last areas. An empty condition matches anything
 * if the file has a `rule_priority` column, and otherwise only what no rule names.
 */
function matcherOf(rules) {
  const rulesOf = groupBy(rules, (rule) => JSON.stringify(rule.conditions));
  const named = CONDITIONS.map((_, index) => new Set(rules.map((rule) => rule.conditions[index])));
  const orEmpty = (ids, index) =>
    rules[0].isRanked || !ids.some((id) => named[index].has(id)) ? [...ids, ''] : ids;
  return (...ride) => {
    const [networks, froms, tos] = ride.map(orEmpty);
    return networks.flatMap((network) =>
      froms.flatMap((from) => tos.flatMap((to) => rulesOf(JSON.stringify([network, from, to])))),
    );
  };
}

/** A rule that nothing can match suggests a missing file, and leaves its rides to a more general rule. */
function noteIdleConditions(rules, networks, areas, note) {
  [networks, areas, areas].forEach((used, index) => {
    const idle = distinct(rules.map((rule) => rule.conditions[index])).filter((id) => id && !used.has(id));
    noteOn(idle, `No route matches these values of ${CONDITIONS[index]} in fare_leg_rules.txt`).forEach(note);
  });
}

/** The tariff in fare_products.txt and fare_leg_rules.txt, or null if it has nothing in rupiah. */
export async function readFaresV2(rowsOf, { routes, note }) {
  const products = await readProducts(rowsOf, note);
  if (!products) return null;
  const rules = await readLegRules(rowsOf, products);
  if (rules.length === 0) {
    note('fare_products.txt is left out, because no fare_leg_rules.txt says which rides its prices are for.');
    return null;
  }
  const rulesFor = matcherOf(rules);
  const listedNetworksOf = await readLinks(rowsOf, 'route_networks.txt', 'route_id', 'network_id');
  const networksOf = (route) => (route.networkId ? [route.networkId] : listedNetworksOf(route.feedId));
  const listedAreasOf = await readLinks(rowsOf, 'stop_areas.txt', 'stop_id', 'area_id');
  // A stop may lie in several areas, and lies in its station's unless it has its own.
  const areasOf = ({ feedId, stationId }) =>
    listedAreasOf(listedAreasOf(feedId).length > 0 ? feedId : stationId);
  const stops = distinct(routes.flatMap((route) => route.directions).flatMap((way) => way.stops));
  noteIdleConditions(rules, new Set(routes.flatMap(networksOf)), new Set(stops.flatMap(areasOf)), note);

  function pricesOf(route, { from, to }) {
    const matching = rulesFor(networksOf(route), JSON.parse(from), JSON.parse(to))
      .filter((rule) => rule.prices.length > 0)
      .sort((a, b) => b.priority - a.priority);
    const allDay = matching.find((rule) => !rule.isTimed);
    if (!allDay) return [];
    return matching.filter((rule) => rule.priority >= allDay.priority).flatMap((rule) => rule.prices);
  }
  return { zoneOf: (stop) => JSON.stringify(areasOf(stop)), pricesOf };
}
