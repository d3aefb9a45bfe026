import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@bus-ticket-running/rules';
import { createDice } from '../support/dice.js';
import { edited, FEED, feedFile, tripFiles } from '../support/gtfs.js';
import { readAllPages, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const code = 'bali_bus';

const upload = (files, options) => admin.importGtfs({ code, file: feedFile(files), ...options });
const preview = (files, options) => upload(files, { preview: true, ...options });
const lastImport = async () =>
  (await admin.listGtfsImports()).items.find((item) => item.networkCode === code);
const undo = async () => admin.undoGtfsImport({ id: (await lastImport()).id });
const routesNow = () => readAllPages(admin.listRoutes, { networkCode: code });
const routeOf = async (routeCode) => (await routesNow()).find((route) => route.code === routeCode);
const linesOf = (changes) =>
  changes.map(({ change, name, details }) => [change, name, ...details].join(' | '));

async function stateNow() {
  const { routes, stops } = await admin.getRouteGuide({ code });
  return {
    routes,
    stops: stops.toSorted((a, b) => a.id.localeCompare(b.id)),
    listed: await routesNow(),
    validators: await server.validators(code),
    networks: await admin.listNetworks(),
  };
}

const NEXT_FEED = {
  ...FEED,
  'routes.txt': 'route_id,route_short_name,route_long_name\nr1,S1,Harbour line\nr3,S3,Night bus',
  'stops.txt':
    'stop_id,stop_name,stop_lat,stop_lon\nb,Old Market,-8.2,115.2\nc,Beach,-8.301,115.3\nd,Harbour,-8.4,115.4',
  ...tripFiles('r1 b c d', 'r3 d b'),
  'fare_attributes.txt': 'fare_id,price,currency_type\nusual,4400,IDR\nnight,7000,IDR',
  'fare_rules.txt': 'fare_id,route_id\nnight,r3',
};

test('a preview lists every change, saves nothing, and is what the import then does', async () => {
  await upload(FEED);
  await admin.scheduleFare({ networkCode: code, routeCode: 'S1', fareIdr: 6000 });
  const [before, last] = [await stateNow(), await admin.listFares({ networkCode: code })];
  const report = await preview(NEXT_FEED);
  assert.deepEqual([await stateNow(), await admin.listFares({ networkCode: code })], [before, last]);

  assert.deepEqual(linesOf(report.changes.routes), [
    'changed | S1 | Name: "Market, then beach" becomes "Harbour line" | Gains Harbour | Loses Café | Stop patterns: 3 become 1',
    'added | S3 | Night bus',
  ]);
  assert.deepEqual(linesOf(report.changes.stops), [
    'changed | Beach | Moves 111 m',
    'dropped | Café',
    'added | Harbour',
    'changed | Old Market | Name: "Market" becomes "Old Market"',
  ]);
  assert.deepEqual(linesOf(report.changes.fares), [
    'dropped | S1 | Rp6,000 becomes Rp4,400 | Follows the standard fare',
    'added | S3 | Rp7,000 | Its own fare, which does not follow the standard fare',
  ]);
  assert.deepEqual(await upload(NEXT_FEED, { digest: report.digest }), report);

  await undo();
  assert.deepEqual(await stateNow(), before);
  assert.equal(await lastImport(), undefined);
});

test("a feed for the other island is warned of, and one for the network's own is not", async () => {
  assert.deepEqual((await preview(FEED)).warnings, []);
  const { warnings } = await preview(FEED, { code: 'jogja_bus' });
  assert.match(warnings.join(), /more than 100 km from Jogja: 3 of 3/);
});

test('a second import says that it pins a fare and replaces an edited name', async () => {
  await upload(FEED);
  const { digest } = await preview(FEED);
  await admin.scheduleFare({ networkCode: code, fareIdr: 5000 });
  await admin.updateRoute({ id: (await routeOf('S1')).id, name: 'Edited' });
  await refused(upload(FEED, { digest }), 'preview_outdated');

  const { changes } = await preview(FEED);
  assert.deepEqual(linesOf([...changes.routes, ...changes.fares]), [
    'changed | S1 | Name: "Edited" becomes "Market, then beach"',
    'added | S1 | Rp5,000 becomes Rp4,400 | Its own fare, which does not follow the standard fare',
  ]);
  await admin.scheduleFare({ networkCode: code, fareIdr: 4400 });
});

test('routes that a feed lacks are suspended only when asked, and undo resumes them', async () => {
  const before = await stateNow();
  const files = {
    ...NEXT_FEED,
    'fare_attributes.txt': 'fare_id,price,currency_type\nf,5500,IDR',
    'fare_rules.txt': null,
  };
  assert.match((await preview(files)).notes.join(), /not in the feed.*K1B/);

  const { changes } = await upload(files, { suspendOthers: true });
  assert.equal(changes.routes.find(({ name }) => name === 'K1B').change, 'dropped');
  assert.deepEqual(linesOf(changes.fares), ['changed | Standard fare | Rp4,400 becomes Rp5,500']);
  assert.deepEqual(
    (await stateNow()).routes.map((route) => route.code),
    ['S1', 'S3'],
  );
  await undo();
  assert.deepEqual(await stateNow(), before);
});

test('only the last import is undone, and sending it twice does not lose its undo', async () => {
  await upload(edited('stops.txt', 'Beach', 'Bay'));
  const [earlier, before] = [await lastImport(), await stateNow()];
  await upload(NEXT_FEED);
  await upload(NEXT_FEED);
  await refused(admin.undoGtfsImport({ id: earlier.id }), 'not_last_import');

  const { id } = await lastImport();
  const promised = await admin.previewGtfsUndo({ id });
  assert.deepEqual(await admin.undoGtfsImport({ id }), promised);
  assert.deepEqual(await stateNow(), before);
  await refused(admin.undoGtfsImport({ id }), 'not_last_import');
});

test('undo keeps a name and a fare that were set after the import, and says so', async () => {
  await upload(FEED);
  await upload({ ...NEXT_FEED, 'fare_rules.txt': 'fare_id,route_id\nnight,r1' });
  await admin.updateRoute({ id: (await routeOf('S1')).id, name: 'Edited later' });
  await admin.scheduleFare({ networkCode: code, routeCode: 'S1', fareIdr: 8000 });
  assert.match((await undo()).notes.join(), /since the import.*S1/);
  const { name, fareIdr } = await routeOf('S1');
  assert.deepEqual([name, fareIdr], ['Edited later', 8000]);
});

test('rides on an undone route keep their fare and name, and its sign works again if it returns', async () => {
  await upload(NEXT_FEED);
  const balances = { bali_bus: 20_000 };
  const [rider, offline] = [await server.rider({ balances }), await server.rider({ balances })];
  const { qr } = (await server.validators(code)).find(({ routeCode }) => routeCode === 'S3');
  const { trip } = await rider.scan({ qr });
  const queued = offline.signScan({ qr }, server.clock.now());
  await admin.scheduleFare({ networkCode: code, routeCode: 'S3', fareIdr: 99_000, startsOn: '2026-03-01' });
  server.clock.advance(10 * MINUTE_MS);
  await undo();

  const faresOfRoute = async () =>
    (await readAllPages(admin.listFares, { networkCode: code })).filter((fare) => fare.routeCode === 'S3');
  assert.deepEqual([await routeOf('S3'), await faresOfRoute()], [undefined, []]);
  await refused(rider.scan({ qr }), 'validator_revoked');
  assert.equal((await rider.getTrip({ id: trip.id })).routeName, 'Night bus');
  const late = await offline.scan(
    { ...queued.body, queued: 'true' },
    { idempotencyKey: queued.idempotencyKey },
  );
  assert.equal(late.trip.fareIdr, 7000);

  await admin.createRoute({ networkCode: code, code: 'S3', name: 'By hand' });
  assert.equal((await rider.scan({ qr })).trip.fullFareIdr, 4400);
  assert.ok((await faresOfRoute()).every((fare) => fare.fareIdr !== 99_000));
});

function randomFeed(dice) {
  const routes = dice
    .shuffled(['S1', 'S2', 'S3', 'S4', 'K1B'])
    .slice(0, dice.between(1, 4))
    .map((id) => ({
      id,
      fareIdr: dice.pick([0, 4400, 5000]),
      stops: dice.shuffled([...'abc']).slice(dice.between(0, 1)),
    }));
  const table = (heading, lineOf) => [heading, ...routes.map(lineOf)].join('\n');
  const files = {
    ...edited('agency.txt', 'Sample', dice.pick(['Sample', 'Other'])),
    'routes.txt': table('route_id,route_long_name', ({ id }) => `${id},${dice.pick(['', 'East', 'West'])}`),
    ...tripFiles(...routes.map(({ id, stops }) => [id, ...stops].join(' '))),
    'fare_attributes.txt': table('fare_id,price,currency_type', ({ id, fareIdr }) => `${id},${fareIdr},IDR`),
    'fare_rules.txt': table('fare_id,route_id', ({ id }) => `${id},${id}`),
  };
  return { routes, files };
}

test('any import does what its preview said, sets the fares of its feed, and can be undone', async () => {
  for (let seed = 0; seed < 20; seed += 1) {
    const dice = createDice('feed', seed);
    const [{ routes, files }, options] = [randomFeed(dice), { suspendOthers: dice.chance(0.3) }];
    const [before, promised] = [await stateNow(), await preview(files, options)];
    assert.deepEqual(await upload(files, options), promised, `seed ${seed}`);
    const listed = await routesNow();
    for (const { id, fareIdr } of routes)
      assert.equal(listed.find((route) => route.code === id).fareIdr, fareIdr, `seed ${seed}`);
    if (dice.chance(0.3) || Object.values(promised.changes).flat().length === 0) continue;
    await undo();
    assert.deepEqual(await stateNow(), before, `seed ${seed}`);
  }
});
