import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  ageOn,
  describeCourse,
  distanceBetweenM,
  formatBib,
  freeRideDates,
  keptForFreeRides,
  readBib,
  readRaceTime,
  readVenueTime,
  refundOnCancelling,
  WITA,
  writeVenueTime,
} from '../src/index.js';

test('race times are read as timing companies write them', () => {
  const same = ['45:28', '0:45:28', '0.45.28', `45'28"`, '0h 45m 28s', '0:45:28  1'];
  for (const text of same) assert.equal(readRaceTime(text), 2728, text);
  assert.deepEqual(['00:45:28,03', '45:28.9', '0.45.28,5'].map(readRaceTime), [2728.03, 2728.9, 2728.5]);
  assert.deepEqual(['75:00', '2:24:31', '26:00:01'].map(readRaceTime), [4500, 8671, 93_601]);
  for (const text of ['', '2728', '45.28', '45:2', '45:61', '1:61:00', '-45:28', '45:28 1', '0:45:28 AM']) {
    assert.equal(readRaceTime(text), null, text);
  }
});

test('a BIB is read however it was typed, unless it could be two', () => {
  const [tenK, tenK2] = [{ code: '10K' }, { code: '10K2' }];
  for (const typed of ['10K-0001', '10k-1', '10k 1', '10K1', '10K – 01']) {
    assert.deepEqual(readBib(typed, [tenK]), { number: 1, category: tenK }, typed);
  }
  for (const typed of ['1,092', '1.092', '1 092']) assert.deepEqual(readBib(typed, [tenK]), { number: 1092 });
  for (const typed of ['22', '0022', '#22', '22.0']) assert.deepEqual(readBib(typed, [tenK]), { number: 22 });
  for (const typed of ['', '10K', '5K-1', '1.5', '10K21'])
    assert.equal(readBib(typed, [tenK, tenK2]), null, typed);
  assert.deepEqual(readBib('10K2-1', [tenK, tenK2]), { number: 1, category: tenK2 });
  assert.deepEqual([formatBib('10K', 1), formatBib('10K', 12_345)], ['10K-0001', '10K-12345']);
});

test('a year of age is reached on the birthday', () => {
  const ages = ['2027-02-28', '2027-03-01'].map((date) => ageOn('2008-02-29', date));
  assert.deepEqual([...ages, ageOn('2010-03-01', '2027-03-01')], [18, 19, 17]);
});

test("free rides cover each of the venue's dates once, and midnight opens no further day", () => {
  const at = (time) => readVenueTime(time, WITA);
  const event = {
    city: 'bali',
    freeRides: true,
    packFrom: at('2027-02-26T07:00'),
    packUntil: at('2027-02-28T00:00'),
    startsAt: at('2027-03-01T05:00'),
  };
  assert.equal(writeVenueTime(event.startsAt, WITA), '2027-03-01T05:00');
  assert.deepEqual(freeRideDates(event), ['2027-02-26', '2027-02-27', '2027-03-01']);
  assert.equal(freeRideDates({ ...event, packUntil: at('2027-03-01T04:30') }).length, 4);
});

test('a course counts a slow climb whole, and no jitter', () => {
  const courseOf = (altitudeAt) =>
    describeCourse(
      Array.from({ length: 2001 }, (_, step) => ({
        lat: (step * 5) / 111_195,
        lng: 110,
        altM: altitudeAt(step),
      })),
    );
  const climb = courseOf((step) => Math.min(step, 1000) / 10);
  assert.deepEqual(
    [climb.distanceM, climb.elevGainM, climb.path.length, climb.profile.at(-1)],
    [10_000, 100, 601, [10_000, 100]],
  );
  assert.equal(courseOf((step) => (step % 2) * 5).elevGainM, 0);
  assert.equal(Math.round(distanceBetweenM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })), 111_195);
});

test('a refund and the free rides taken never come to more than the share on offer', () => {
  const amount = fc.nat(500_000);
  const property = fc.property(amount, amount, fc.nat(100), (feeIdr, riddenFreeIdr, refundPercent) => {
    const terms = [
      { refundPercent, refundUntil: '2027-03-01T00:00:00Z' },
      { status: 'confirmed', feeIdr, riddenFreeIdr },
      1,
    ];
    const [refundIdr, shareIdr] = [refundOnCancelling(...terms), Math.floor((feeIdr * refundPercent) / 100)];
    assert.equal(refundIdr, Math.max(0, shareIdr - riddenFreeIdr));
    assert.equal(refundIdr + keptForFreeRides(...terms), shareIdr);
  });
  fc.assert(property, { seed: Number(process.env.TEST_SEED ?? 20270106) });
});
