import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDistance, formatHeight, formatPace, UNIT_M } from '../src/index.js';

const MILES = { units: 'mi' };

test('a run is cut to its decimals, never rounded up', () => {
  const shown = [0, 4999, 5000, 5009, 1_234_567].map((m) => formatDistance(m, 'en', { decimals: 2 }));
  assert.deepEqual(shown, ['0.00 km', '4.99 km', '5.00 km', '5.00 km', '1,234.56 km']);
  assert.equal(formatDistance(1_234_567, 'id', { decimals: 1 }), '1.234,5 km');
  assert.equal(formatDistance(5000, 'en', { ...MILES, decimals: 2 }), '3.10 mi');
});

test('a whole number of miles stays whole', () => {
  for (let miles = 1; miles < 1000; miles += 1) {
    assert.equal(formatDistance(miles * UNIT_M.mi, 'en', MILES), `${miles} mi`);
  }
});

test('miles bring feet and a pace for the mile', () => {
  assert.equal(formatDistance(42_195, 'id', MILES), '26,21 mi');
  assert.equal(formatDistance(160, 'en', MILES), '525 ft');
  assert.equal(formatDistance(161, 'en', MILES), '0.1 mi');
  assert.equal(formatDistance(1_000_000, 'en'), '1,000 km');
  assert.deepEqual([formatHeight(1000, 'en'), formatHeight(1000, 'en', 'mi')], ['1,000 m', '3,281 ft']);
  assert.deepEqual([formatPace(360), formatPace(360, 'mi')], ['6:00/km', '9:39/mi']);
});
