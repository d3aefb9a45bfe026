import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  analyseTrack,
  doubtfulKmSec,
  figuresOf,
  HOUR_MS,
  liveFiguresOf,
  MAX_RUN_FIXES,
  MAX_RUN_MS,
  packFixes,
  pathOf,
  placeFrom,
  raceTimeSec,
  recentMonths,
  recentWeeks,
  segmentAt,
  sketchOf,
  startTrack,
  takeFixes,
  toFix,
  trackOf,
  unpackFixes,
} from '../src/index.js';

const TUGU = { lat: -7.7829, lng: 110.3671 };
const START = Date.parse('2027-03-01T05:30:00+07:00');
const SIX_MINUTE_PACE = 1000 / 360;

/** A fix a second along a straight road, in legs of `[seconds, metres a second]`. */
function along(...legs) {
  const speeds = [0, ...legs.flatMap(([seconds, speed]) => Array(seconds).fill(speed))];
  let atM = 0;
  return speeds.map((speed, second) => {
    atM += speed;
    return { t: START + second * 1000, ...placeFrom(TUGU, 60, atM), accuracyM: 5, atM };
  });
}
const fiveKm = () => along([1800, SIX_MINUTE_PACE]);
const aside = (fix, metres, bearing = 150) => ({ ...fix, ...placeFrom(fix, bearing, metres) });
const changed = (fixes, from, until, change) =>
  fixes.map((fix, second) => (second >= from && second < until ? change(fix, second) : fix));

function measured(fixes) {
  const { distanceM, movingSec } = figuresOf(trackOf(fixes));
  return [distanceM, movingSec];
}

test('a fix is dropped above 30 m of accuracy, and a jump above 12 m/s', () => {
  const withAccuracy = (accuracyM) =>
    changed(fiveKm(), 900, 901, (fix) => ({ ...aside(fix, 10), accuracyM }));
  assert.deepEqual(
    [30, 30.01, -1].map((accuracyM) => measured(withAccuracy(accuracyM))[0]),
    [5015, 5000, 5000],
  );
  assert.deepEqual(measured(along([60, 3], [1, 11.9], [60, 3])), [372, 121]);
  assert.equal(pathOf(trackOf(along([60, 3], [1, 11.9]))).length, 62);
  assert.equal(pathOf(trackOf(along([60, 3], [1, 12.1]))).length, 61);
  assert.deepEqual(measured(changed(fiveKm(), 600, 608, (fix) => aside(fix, 700))), [5000, 1800]);
});

test('wild first fixes are dropped, and the good ones after them kept', () => {
  for (const metres of [20, 300, 50_000]) {
    for (const count of [1, 3, 15]) {
      const good = fiveKm();
      const wild = Array.from({ length: count }, (_, index) => ({
        ...aside(good[0], metres),
        t: START - (count - index) * 1000,
      }));
      const track = trackOf([...wild, ...good]);
      assert.deepEqual(
        [figuresOf(track).distanceM, pathOf(track)[0].t],
        [5000, START],
        `${count} at ${metres} m`,
      );
    }
  }
  assert.deepEqual(measured(changed(fiveKm(), 1, 2, (fix) => aside(fix, 300))), [5000, 1800]);
});

test('a ride in a car is not counted, even once its average has fallen under 12 m/s', () => {
  const [distanceM, movingSec] = measured(along([600, 3], [120, 20], [600, 3]));
  assert.deepEqual([distanceM, movingSec], [3600, 1200]);
});

test('20 minutes running, 4 standing and 6 running are 26 minutes moving', () => {
  const fixes = along([1200, SIX_MINUTE_PACE], [240, 0], [360, SIX_MINUTE_PACE]);
  assert.deepEqual(measured(fixes), [4333, 1560]);

  const wandering = changed(fixes, 1201, 1440, (fix, second) => aside(fix, (second * 7) % 4, second * 137));
  const [distanceM, movingSec] = measured(wandering);
  assert.ok(
    Math.abs(distanceM - 4333) <= 6 && Math.abs(movingSec - 1560) <= 2,
    `${distanceM} m, ${movingSec} s`,
  );

  // A phone may send nothing while it lies still.
  assert.deepEqual(measured(fixes.filter((_, second) => second <= 1200 || second >= 1440)), [4333, 1560]);
});

test('auto-pause takes 10 s below 0.5 m/s, and a walker who turns back has not stopped', () => {
  assert.equal(measured(along([60, 3], [9, 0], [60, 3]))[1], 129);
  assert.equal(measured(along([60, 3], [10, 0], [60, 3]))[1], 120);
  assert.deepEqual(measured(along([600, 0.51])), [306, 600]);
  assert.deepEqual(measured(along([600, 0.49])), [0, 0]);
  assert.deepEqual(measured(along([200, 1.1], [200, -1.1])), [440, 400]);

  const liveAfter = (...legs) => liveFiguresOf(trackOf(along([300, 4], ...legs)));
  const state = ({ isAutoPaused, currentPaceSecPerKm }) => [isAutoPaused, currentPaceSecPerKm];
  assert.deepEqual([liveAfter([30, 2.5]), liveAfter([12, 0])].map(state), [
    [false, 400],
    [true, null],
  ]);
  assert.equal(liveAfter([60, 0], [5, 3]).isAutoPaused, false);
});

test('no distance, time or climb is counted across a manual pause', () => {
  const spans = [{ from: START, until: START + 600_000 }, { from: START + 900_000 }];
  const fixes = fiveKm()
    .map((fix) => ({ ...fix, segment: segmentAt(spans, fix.t) }))
    .filter((fix) => fix.segment !== null)
    .map((fix) => ({ ...fix, altM: 100 + 50 * fix.segment }));
  const { distanceM, movingSec, elevGainM, route } = analyseTrack(trackOf(fixes));
  assert.deepEqual([distanceM, movingSec, elevGainM, route.length], [4167, 1500, 0, 2]);
  assert.equal(segmentAt(spans, START - 1), null);
});

test('a gentle climb counts whole, ripples of 2 m do not, and the live figure lags by 25 m', () => {
  const withHeights = (heightAt) => trackOf(fiveKm().map((fix) => ({ ...fix, altM: heightAt(fix.atM) })));
  const hill = withHeights((atM) => Math.max(0, Math.min(atM - 1000, 2000)) / 20);
  assert.equal(figuresOf(hill).elevGainM, 100);
  assert.deepEqual(
    analyseTrack(hill).splits.map((split) => split.elevChangeM),
    [0, 50, 50, 0, 0],
  );
  assert.equal(figuresOf(withHeights((atM) => Math.sin(atM / 100))).elevGainM, 0);
  assert.equal(figuresOf(withHeights((atM) => 50 + 3 * Math.sin(atM))).elevGainM, 0);
  assert.equal(figuresOf(withHeights((atM) => (atM > 2500 ? 1e9 : 100))).elevGainM, 0);

  const lastWall = withHeights((atM) => Math.max(0, atM - 4975));
  assert.ok(liveFiguresOf(lastWall).elevGainM < figuresOf(lastWall).elevGainM);
  const summit = trackOf(
    along([300, 2], [30, 0]).map((fix, second) => ({ ...fix, altM: Math.min(second, 300) })),
  );
  assert.equal(liveFiguresOf(summit).elevGainM, figuresOf(summit).elevGainM);
});

/** Whole metres that drift and jump by several, as a phone's GPS gives them. */
function withPhoneHeights(fixes, seed, heightAt) {
  const jolts = fc.sample(fc.noBias(fc.integer({ min: -200, max: 200 })), { seed, numRuns: fixes.length });
  let errorM = 0;
  return fixes.map((fix, second) => {
    errorM = 0.95 * errorM + jolts[second] / 100;
    return { ...fix, altM: Math.round(heightAt(fix.atM) + errorM) };
  });
}

test("a phone's noisy altitudes make little climb on the flat, and keep a real hill", () => {
  for (let seed = 1; seed <= 20; seed += 1) {
    const gainOver = (heightAt) => figuresOf(trackOf(withPhoneHeights(fiveKm(), seed, heightAt))).elevGainM;
    const [flatM, hillM] = [() => 100, (atM) => Math.max(0, Math.min(atM - 1000, 3000)) / 20].map(gainOver);
    assert.ok(flatM < 35 && hillM > 140 && hillM < 175, `${flatM} m and ${hillM} m with seed ${seed}`);
  }
});

test('20 minutes with no fix, ending 830 m away, are left out and marked', () => {
  const around = (silentSec, metres) => {
    const fixes = along([600, 3], [silentSec, metres / silentSec], [600, 3]);
    const heard = fixes.filter((_, second) => second <= 600 || second >= 600 + silentSec);
    const { distanceM, movingSec, noFixSec, route } = analyseTrack(trackOf(heard));
    return [distanceM, movingSec, noFixSec, route.length];
  };
  assert.deepEqual(around(1200, 830), [3600, 1200, 1200, 2]);
  assert.deepEqual(around(300, 1500), [3600, 1200, 300, 2], 'a bus ride');
  assert.deepEqual(around(120, 360), [3960, 1320, 0, 1], 'an underpass');
  assert.deepEqual(around(1200, 10), [3600, 1200, 0, 1], 'a rest indoors');
});

test('fixes that are always minutes apart count, up to 10 minutes', () => {
  const every = (seconds) => measured(fiveKm().filter((_, second) => second % seconds === 0));
  assert.deepEqual([360, 600, 900].map(every), [
    [5000, 1800],
    [5000, 1800],
    [0, 0],
  ]);
});

test('heart rate is averaged over moving time, without impossible readings', () => {
  const fixes = along([600, 3], [300, 0], [200, 3]).map((fix, second) => ({
    ...fix,
    hr: second === 5 ? 255 : second <= 600 ? 140 : second <= 900 ? 90 : 180,
  }));
  const { avgHr, maxHr, splits } = analyseTrack(trackOf(fixes));
  assert.deepEqual([avgHr, maxHr, splits.map((split) => split.avgHr)], [150, 180, [140, 148, 180]]);
  assert.deepEqual([figuresOf(trackOf(fiveKm())).avgHr, figuresOf(trackOf(fiveKm())).maxHr], [null, null]);
});

test('a batch is sorted, and its repeats and stragglers are left out', () => {
  const fixes = fiveKm();
  const track = startTrack();
  const secondsTaken = (seconds) =>
    takeFixes(
      track,
      seconds.map((second) => fixes[second]),
    ).map(({ t }) => (t - START) / 1000);
  assert.deepEqual(secondsTaken([2, 0, 1, 2]), [0, 1, 2]);
  assert.deepEqual(secondsTaken([5, 2, 4]), [4, 5]);
  assert.deepEqual(secondsTaken([3, 6]), [6]);
  assert.deepEqual(
    takeFixes(track, [
      { ...fixes[7], lat: NaN },
      { ...fixes[8], lng: 181 },
    ]),
    [],
  );
  assert.deepEqual([figuresOf(track).distanceM, figuresOf(track).movingSec], [17, 6]);
});

test('a track is full at 48 hours or 100,000 fixes, and its sketch stays small', () => {
  const [first, second] = fiveKm();
  assert.deepEqual(
    [0, 1].map((ms) => trackOf([first, { ...second, t: START + MAX_RUN_MS + ms }]).isFull),
    [false, true],
  );
  const track = trackOf(along([MAX_RUN_FIXES, 2]));
  assert.deepEqual([track.isFull, track.fixCount], [true, MAX_RUN_FIXES]);
  assert.ok(sketchOf(track).flat().length <= 402);
});

test('six hours at a fix a second pack into under 300 KB', () => {
  const fixes = along([(6 * HOUR_MS) / 1000, 3]).map((fix, second) =>
    toFix({ ...fix, altM: 100 + Math.sin(second) }),
  );
  const packed = packFixes(fixes);
  assert.ok(packed.length < 300_000, `${packed.length} characters`);
  assert.deepEqual(unpackFixes(packed), fixes);
  assert.deepEqual([unpackFixes(''), unpackFixes('{"t":1}')], [[], null]);
});

test("a race's time runs from the first step to its distance, through stops, and is scaled if short", () => {
  const timeOf = (...legs) => raceTimeSec(pathOf(trackOf(along(...legs))), 5000);
  assert.equal(timeOf([120, 0], [500, 4], [60, 0], [1000, 4]), 1310);
  assert.equal(timeOf([1225, 4]), 1250);
  assert.equal(timeOf([1300, 4.1]), 1220);
  assert.equal(timeOf([1400, 3.7]), 1352);
});

test('any whole kilometre faster than 2:30 is doubted, wherever it begins', () => {
  const doubtOf = (...legs) => doubtfulKmSec(pathOf(trackOf(along(...legs))));
  assert.equal(doubtOf([200, 2.5], [125, 8], [200, 2.5]), 125);
  assert.equal(doubtOf([600, 1000 / 149]), 149);
  assert.equal(doubtOf([600, 1000 / 150]), null);
  assert.equal(doubtOf([200, 3], [40, 10], [200, 3]), null);
});

test('weeks begin on Monday, and months cross the new year', () => {
  assert.deepEqual(recentWeeks('2027-01-03', 1), [{ from: '2026-12-28', until: '2027-01-04' }]);
  assert.deepEqual(
    recentWeeks('2027-01-04', 2).map(({ from }) => from),
    ['2027-01-04', '2026-12-28'],
  );
  assert.deepEqual(
    recentMonths('2027-01-31', 3).map(({ from }) => from),
    ['2027-01-01', '2026-12-01', '2026-11-01'],
  );
});
