import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fareAt, findOverlappingDayTicket, ridesToPayOff, toIso } from '../src/index.js';

test("a route's own fare overrides its network's, from its start until it is handed back", () => {
  const fares = [
    [null, 3500, 100],
    ['1A', 5000, 200],
    [null, 3600, 300],
    ['1A', null, 400],
  ].map(([routeCode, fareIdr, at]) => ({ routeCode, fareIdr, startsAt: toIso(at) }));
  const times = [99, 100, 199, 200, 300, 400];
  assert.deepEqual(
    times.map((at) => fareAt(fares, '1A', at)),
    [null, 3500, 3500, 5000, 5000, 3600],
  );
  assert.deepEqual(
    times.map((at) => fareAt(fares, '2B', at)),
    [null, 3500, 3500, 3500, 3600, 3600],
  );
});

test('a ticket pays off only if enough rides could ever be charged', () => {
  const day = { priceIdr: 14_000, rides: null, validHours: 24 };
  assert.equal(ridesToPayOff(day, { fareIdr: 3500, dailyCapIdr: null }), 4);
  assert.equal(ridesToPayOff(day, { fareIdr: 60, dailyCapIdr: null }), null);
  assert.equal(ridesToPayOff(day, { fareIdr: 4400, dailyCapIdr: 13_200 }), null);
  const tenRides = { priceIdr: 27_000, rides: 10, validHours: 720 };
  assert.equal(ridesToPayOff(tenRides, { fareIdr: 3500, dailyCapIdr: 13_200 }), 8);
  assert.equal(ridesToPayOff(tenRides, { fareIdr: 60, dailyCapIdr: null }), null);
});

test('a day ticket overlaps only on its own network, and not with one that starts as it ends', () => {
  const held = { type: 'day', networkCode: 'bali_bus', validFrom: toIso(100), validUntil: toIso(200) };
  const overlaps = (networkCode, validFrom, ticket = held) =>
    Boolean(findOverlappingDayTicket([ticket], networkCode, { validFrom, validUntil: validFrom + 100 }));
  assert.deepEqual(
    [0, 1, 199, 200].map((from) => overlaps('bali_bus', from)),
    [false, true, true, false],
  );
  assert.equal(overlaps('jogja_bus', 100), false);
  assert.equal(overlaps('bali_bus', 100, { ...held, type: 'multi' }), false);
});
