import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEED, feedFile, tripFiles, zipOf } from '../support/gtfs.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const code = 'bali_bus';

const STOPS = [
  'stop_id,stop_name,stop_lat,stop_lon',
  ...[...'ABCDEF'].map((id, n) => `${id},${id},-8.${n + 1},115.2`),
];
const send = (files) => admin.importGtfs({ code, file: feedFile(files) });
const upload = (routes, files) =>
  send({
    'routes.txt': ['route_id,route_short_name,route_long_name,route_type', ...routes].join('\n'),
    'stops.txt': STOPS.join('\n'),
    ...files,
  });

async function routeNamed(name) {
  const { routes, stops } = await admin.getRouteGuide({ code });
  const route = routes.find((each) => each.name === name);
  const calls = route.directions.map(({ stopIds }) =>
    stopIds.map((id) => stops.find((stop) => stop.id === id)),
  );
  return { ...route, calls, patterns: calls.map((way) => way.map((stop) => stop.name).join('')) };
}

test('every stop pattern of a route is kept, once', async () => {
  await upload(['r,B1,Branches'], tripFiles('r A B', 'r A B E F', 'r A B C D', 'r A B C D', 'r A D'));
  assert.deepEqual((await routeNamed('Branches')).patterns, ['ABCD', 'ABEF', 'AB', 'AD']);
});

test('routes that share a short name each get a code, which later feeds do not move', async () => {
  const codesOf = (...names) => Promise.all(names.map(async (name) => (await routeNamed(name)).code));
  const { routes, notes } = await upload(['m,7,North', 'n,7,South'], tripFiles('m A B', 'n C D'));
  assert.deepEqual([routes, await codesOf('North', 'South')], [2, ['7', '7-2']]);
  assert.match(notes.join(), /7-2/);

  await upload(['a,7,East', 'n,7,South', 'm,7,North'], tripFiles('m A B', 'n C D', 'a E F'));
  assert.deepEqual(await codesOf('North', 'South', 'East'), ['7', '7-2', '7-3']);
});

test("a route with only a long name and a long id takes its initials, and never another route's code", async () => {
  const id = 'relation/0123456789-0123456789';
  await admin.createRoute({ networkCode: code, code: 'KUE', name: 'Made by hand' });
  for (let times = 0; times < 2; times += 1)
    await upload([`${id},,Kuta - Ubud Express`], tripFiles(`${id} A B`));
  assert.equal((await routeNamed('Kuta - Ubud Express')).code, 'KUE-2');
  assert.equal((await routeNamed('Made by hand')).code, 'KUE');
});

test('of routes that share a name, the bus that had its signs keeps them', async () => {
  await admin.createRoute({ networkCode: code, code: '8', name: 'Old eight' });
  await admin.createRoute({ networkCode: code, code: '9', name: 'Nine' });
  await upload(['f,8,Boat,4', 'b,8,Eight,3', 'x,9,Nine express,3', 'n,9,Nine,3'], tripFiles('b A B'));
  assert.deepEqual([(await routeNamed('Eight')).code, (await routeNamed('Nine')).code], ['8', '9']);
});

test("a feed's k1b updates the network's K1B", async () => {
  await upload(['r,k1b,Lower case'], tripFiles('r A B'));
  assert.equal((await routeNamed('Lower case')).code, 'K1B');
});

test('a ZIP inside the ZIP is opened, and two are named as the cause', async () => {
  assert.equal((await send({ 'export/gtfs.zip': zipOf(FEED), '__MACOSX/._gtfs.zip': '\0' })).routes, 2);
  await assert.rejects(send({ 'bus.zip': zipOf(FEED), 'rail.zip': zipOf(FEED) }), /bus.zip, rail.zip/);
  await assert.rejects(send({ 'a.zip': zipOf({ 'b.zip': zipOf(FEED) }) }), /b.zip/);
});

test('on-demand areas, and stops that the bus only passes, are left off a route', async () => {
  const { notes } = await upload(['r,D1,On demand'], {
    'trips.txt': 'route_id,trip_id\nr,t',
    'stop_times.txt':
      'trip_id,stop_id,location_id,stop_sequence,pickup_type,drop_off_type\nt,A,,1,0,1\nt,,village,2,2,2\nt,B,,3,1.0,1.0\nt,C,,4,1,0',
  });
  assert.deepEqual((await routeNamed('On demand')).patterns, ['AC']);
  assert.match(notes.join(), /On-demand areas/);
});

test('a route that is not a bus is imported with a note', async () => {
  const { notes } = await upload(['f,F1,Ferry,4', 'b,F2,Express bus,702'], tripFiles('f A B', 'b A B'));
  assert.match(notes.join(), /not buses.*: F1\./);
});

test('stops of one station, at one spot, or of one name across the road are one place', async () => {
  await upload(['r,P1,Places'], {
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station',
      'hub,Hub,-8.2,115,1,',
      'a,Bay 1,-8.2,115,0,hub',
      'b,Bay 9,-8.204,115,0,hub',
      'c,Temple,-8.25,115,,',
      'd,Temple Gate,-8.2501,1.15e2,,',
      'e,School,-8.3,115,,',
      'f,SCHOOL,-8.3008,115,,',
      'g,Clinic,-8.3004,115.0008,,',
      'h,School,-8.31,115,,',
    ].join('\n'),
    ...tripFiles('r a b c d e f g h'),
  });
  const places = (await routeNamed('Places')).calls[0].map((stop) => stop.placeId);
  assert.deepEqual(
    places.map((id) => places.indexOf(id)),
    [0, 0, 2, 2, 4, 4, 6, 7],
  );
});
