import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedFile, tripFiles } from '../support/gtfs.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const code = 'bali_bus';
const OURS = 4400;

const attributes = (...rows) => ({
  'fare_attributes.txt': ['fare_id,price,currency_type,agency_id', ...rows].join('\n'),
});
const rules = (...rows) => ({
  'fare_rules.txt': ['fare_id,route_id,origin_id,destination_id,contains_id', ...rows].join('\n'),
});
const products = (...rows) => ({
  'fare_products.txt': ['fare_product_id,amount,currency,rider_category_id,fare_media_id', ...rows].join(
    '\n',
  ),
});
const legRules = (...lines) => ({ 'fare_leg_rules.txt': lines.join('\n') });
const TWO_PRODUCTS = products('low,5000.00,IDR', 'high,9000.00,IDR');
const FAR_IS_EXPRESS = { 'route_networks.txt': 'network_id,route_id\nexpress,far' };
const WITH_FERRIES = { 'agency.txt': 'agency_id,agency_name\nbus,Sample Lines\nsea,Sample Ferries' };

/** The route `town` stays in zone 1, and `far` goes on to zone 2. Each case has routes of its own. */
const feedFor = (number) => ({
  'agency.txt': 'agency_id,agency_name\nbus,Sample Lines',
  'routes.txt': `route_id,route_short_name,agency_id\ntown,T${number},bus\nfar,F${number},bus`,
  'stops.txt':
    'stop_id,stop_name,stop_lat,stop_lon,zone_id\na,A,-8.1,115.1,1\nb,B,-8.2,115.2,1\nc,C,-8.3,115.3,2',
  'stop_areas.txt': 'area_id,stop_id\n1,a\n1,b\n2,c',
  ...tripFiles('town a b', 'far a b c'),
});

// The fare files, then the fares of `town` and `far`, and what a note must say.
const CASES = {
  "another agency's fare": [[WITH_FERRIES, attributes('f,50000,IDR,sea')], OURS, OURS, /fares are kept/],
  'a fare for each agency': [[WITH_FERRIES, attributes('f,50000,IDR,sea', 'b,5000,IDR,bus')], 5000, 5000],
  'a fare that names neither of two agencies': [
    [WITH_FERRIES, attributes('f,50000,IDR')],
    OURS,
    OURS,
    /kept/,
  ],
  'a fare for a zone that no bus enters': [[attributes('f,50000,IDR'), rules('f,,9,9')], OURS, OURS, /kept/],
  'a fare for one zone': [[attributes('f,5000,IDR'), rules('f,,1,1')], 5000, OURS, /kept/],
  'a fare for part of a named route': [[attributes('f,5000,IDR'), rules('f,far,1,2')], OURS, OURS, /kept/],
  'one price between all zones': [[attributes('f,5000,IDR'), rules('f,,1,1', 'f,,1,2')], 5000, 5000],
  'a price that rises with distance': [
    [attributes('f,5000,IDR', 'g,9000,IDR'), rules('f,,1,1', 'g,,1,2')],
    5000,
    OURS,
    /kept/,
  ],
  'a fare for passing through both zones': [
    [attributes('f,5000,IDR'), rules('f,,,,1', 'f,,,,2')],
    OURS,
    OURS,
    /kept/,
  ],
  'a fare for staying in one zone': [[attributes('f,5000,IDR'), rules('f,,,,1')], 5000, OURS, /kept/],
  'an unused fare with cents': [
    [attributes('f,5000,IDR', 'odd,2500.25,IDR'), rules('f,town', 'f,far')],
    5000,
    5000,
    /fare_attributes.txt line 3: .*"2500.25"/,
  ],
  "a route's own fare with a thousands mark": [
    [attributes('f,5000.000,IDR', 'g,9.000,IDR'), rules('g,far')],
    5000,
    OURS,
    /line 3: .*"9.000"/,
  ],
  "a route's own fare in dollars": [
    [attributes('f,5000,IDR', 'g,3,USD'), rules('g,far')],
    5000,
    OURS,
    /kept/,
  ],
  'rules that cannot be read': [
    [attributes('f,50000,IDR'), { 'fare_rules.txt': 'fare,route_id\nf,far' }],
    OURS,
    OURS,
    /fare_rules.txt line 1: There is no fare_id column/,
  ],
  'a rule for a fare that is not listed': [
    [attributes('7,50000,IDR'), rules('007,far')],
    OURS,
    OURS,
    /fare_rules.txt line 2: fare_id "007"/,
  ],
  'a rule for a route that is not listed': [
    [attributes('f,9000,IDR'), rules('f,gone')],
    OURS,
    OURS,
    /route "gone"/,
  ],
  'Fares v2 for a network with no route': [
    [TWO_PRODUCTS, legRules('fare_product_id,network_id', 'low,', 'high,express')],
    5000,
    5000,
    /network_id .*: express/,
  ],
  'Fares v2 alone': [[TWO_PRODUCTS, legRules('fare_product_id', 'low')], 5000, 5000],
  'Fares v2 beside v1': [
    [attributes('f,7000,IDR'), TWO_PRODUCTS, legRules('fare_product_id', 'low')],
    5000,
    5000,
  ],
  'Fares v2 by network': [
    [TWO_PRODUCTS, FAR_IS_EXPRESS, legRules('fare_product_id,network_id', 'low,', 'high,express')],
    5000,
    9000,
  ],
  'Fares v2 by priority': [
    [
      TWO_PRODUCTS,
      FAR_IS_EXPRESS,
      legRules('fare_product_id,network_id,rule_priority', 'low,,1', 'high,express,'),
    ],
    5000,
    5000,
  ],
  'Fares v2 by area': [
    [TWO_PRODUCTS, legRules('fare_product_id,to_area_id', 'low,', 'high,2')],
    5000,
    OURS,
    /kept/,
  ],
  'Fares v2 for some hours only': [
    [TWO_PRODUCTS, legRules('fare_product_id,from_timeframe_group_id', 'high,night')],
    OURS,
    OURS,
    /kept/,
  ],
  'Fares v2 with a price for pupils': [
    [
      products('ride,5000,IDR,adult', 'ride,60,IDR,pupil'),
      { 'rider_categories.txt': 'rider_category_id,is_default_fare_category\nadult,1\npupil,0' },
      legRules('fare_product_id', 'ride'),
    ],
    5000,
    5000,
  ],
  'Fares v2 with a price for cash': [
    [products('ride,5000,IDR,,card', 'ride,6000,IDR,,cash'), legRules('fare_product_id', 'ride')],
    OURS,
    OURS,
    /kept/,
  ],
  'Fares v2 products with no rules': [[products('month,150000,IDR')], OURS, OURS, /fare_leg_rules.txt/],
};

Object.entries(CASES).forEach(([name, [files, townIdr, farIdr, note]], number) => {
  test(`${name} prices the routes at ${townIdr} and ${farIdr}`, async () => {
    const { notes } = await admin.importGtfs({
      code,
      file: feedFile(Object.assign(feedFor(number), ...files)),
    });
    const { routes } = await admin.getRouteGuide({ code });
    const fareOf = (letter) => routes.find((route) => route.code === letter + number).fareIdr;
    assert.deepEqual([fareOf('T'), fareOf('F')], [townIdr, farIdr]);
    if (note) assert.match(notes.join('\n'), note);
  });
});
