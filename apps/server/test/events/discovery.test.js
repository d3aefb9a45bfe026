import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asFile, createRace, gpxOf } from '../support/events.js';
import { readAllPages, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const [rider, admin] = [await server.rider(), await server.admin()];
const namesOf = async (filters) => (await rider.listEvents(filters)).items.map((event) => event.name);

test('the demo starts with sample events to enter, to wait for and to look back on', async () => {
  const events = await readAllPages(rider.listEvents, { limit: 2 });
  assert.deepEqual(
    events.map((event) => event.whyNotOpen),
    [null, null, 'full', null, 'registration_not_open'],
  );
  assert.ok(events.every((event) => event.name.startsWith('Sample ')));
  assert.equal((await fetch(events[0].coverUrl)).headers.get('content-type'), 'image/jpeg');
  const [past] = (await rider.listEvents({ past: true })).items;
  assert.equal((await rider.getLeaderboard({ id: past.id })).finishers, 12);
});

test('filters narrow the list, and search takes words in any order', async () => {
  assert.deepEqual(await namesOf({ search: ' SUNRISE  sample' }), ['Sample Sanur Sunrise Half']);
  assert.deepEqual(await namesOf({ search: 'alun-alun' }), ['Sample Jogja Heritage Run']);
  assert.deepEqual(await namesOf({ search: '%' }), []);
  assert.deepEqual(await namesOf({ kind: 'challenge' }), ['Sample 100 km Challenge']);
  assert.deepEqual(await namesOf({ city: 'bali', openNow: true }), ['Sample Sanur Sunrise Half']);
  assert.deepEqual(await namesOf({ minDistanceM: 40_000, maxDistanceM: 45_000 }), ['Sample Merapi Marathon']);
});

test("a month is the venue's month", async () => {
  const times = { startsAt: '2100-02-28T16:30:00Z', endsAt: '2100-02-28T16:59:00Z' };
  await createRace(server, { ...times, name: 'Late in Jogja' });
  await createRace(server, { ...times, name: 'Early in Bali', city: 'bali' });
  assert.deepEqual(await namesOf({ month: '2100-02' }), ['Late in Jogja']);
  assert.deepEqual(await namesOf({ month: '2100-03' }), ['Early in Bali']);
});

test('a draft is hidden until it is published', async () => {
  const draft = await createRace(server, { name: 'Secret plan', published: undefined });
  for (const read of [rider.getEvent, rider.getLeaderboard, rider.listAnnouncements, rider.getNearbyStops]) {
    await refused(read({ id: draft.id }), 'not_found');
  }
  assert.deepEqual(await namesOf({ search: 'secret' }), []);
  await admin.updateEvent({ id: draft.id, published: true });
  assert.deepEqual(await namesOf({ search: 'secret' }), ['Secret plan']);
});

test('the nearest stops come with their routes', async () => {
  const event = await createRace(server, { venueLat: -7.8014, venueLng: 110.3663 });
  const { networkCode, stops } = await rider.getNearbyStops(event);
  assert.deepEqual(
    [networkCode, stops.length, stops[0].name, stops[0].distanceM],
    ['jogja_bus', 3, 'Taman Pintar', 99],
  );
  assert.ok(stops[0].routes.some((route) => route.code === '1A'));
  await admin.updateEvent({ id: event.id, venueLat: -7.2 });
  assert.deepEqual((await rider.getNearbyStops(event)).stops, []);
});

test('a GPX track or route becomes a course, and anything else is refused', async () => {
  const { id } = await createRace(server);
  const upload = (text) => admin.uploadCourse({ id, categoryCode: '10k', file: asFile(text) });
  const hill = gpxOf([
    [0, 100],
    [500, 130],
    [1000, 110],
  ]);
  const course = await upload(hill);
  assert.deepEqual([course.distanceM, course.elevGainM, course.profile.at(1)], [1000, 30, [500, 130]]);
  assert.deepEqual(await rider.getCourse({ id, categoryCode: '10K' }), course);
  assert.deepEqual(await upload(`\uFEFF\n${hill}`), course);

  const route = hill.replace(/<\/?trkseg>|<ele>\d+<\/ele>/g, '').replaceAll('trk', 'rte');
  assert.deepEqual(await upload(route), { ...course, elevGainM: null, profile: [] });
  assert.equal((await upload(hill.replace('<ele>130', '<ele>1.0e25'))).elevGainM, 10);
  const wrongFiles = [
    '',
    'lat,lng',
    hill.slice(0, -40),
    gpxOf([[0, 1]]),
    hill.replace('lat="-7.8"', 'lat="110"'),
  ];
  for (const text of wrongFiles) await refused(upload(text), 'bad_course');

  await admin.removeCourse({ id, categoryCode: '10K' });
  assert.equal((await rider.getEvent({ id })).categories[0].hasCourse, false);
});
