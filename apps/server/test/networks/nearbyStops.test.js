import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRace } from '../support/events.js';
import { feedFile, tripFiles } from '../support/gtfs.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();

test("a venue's nearest stops name each place once, with all of its routes", async () => {
  const code = 'jogja_bus';
  const file = feedFile({
    'routes.txt': 'route_id\nS1\nS2',
    'stops.txt':
      'stop_id,stop_name,stop_lat,stop_lon\na,Gate,-7.5,110.3\nb,Gate,-7.5001,110.3\nc,Pool,-7.51,110.3',
    ...tripFiles('S1 a c', 'S2 b c'),
  });
  await admin.importGtfs({ code, file });
  const { stops } = await admin.getNearbyStops(await createRace(server, { venueLat: -7.5, venueLng: 110.3 }));
  assert.deepEqual(
    stops.map(({ name, routes }) => `${name}: ${routes.map((route) => route.code)}`),
    ['Gate: S1,S2', 'Pool: S1,S2'],
  );

  const { routes } = await admin.getRouteGuide({ code });
  for (const { id, stopId } of stops[0].routes)
    assert.equal(stopId, routes.find((route) => route.id === id).directions[0].stopIds[0]);
});
