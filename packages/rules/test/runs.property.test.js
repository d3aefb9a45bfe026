import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  analyseTrack,
  bestEffortsOf,
  cutZones,
  distanceBetweenM,
  figuresOf,
  HIDDEN_END_M,
  hiddenZonesOf,
  isTooShort,
  linesOf,
  liveFiguresOf,
  packFixes,
  pathOf,
  placeFrom,
  pointsForRun,
  startTrack,
  sumOf,
  takeFixes,
  toIso,
  trackOf,
  unpackFixes,
} from '../src/index.js';

const SEED = 20270301;
const START = Date.parse('2027-03-01T05:30:00+07:00');
const check = (numRuns, ...property) => fc.assert(fc.property(...property), { seed: SEED, numRuns });

const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
const place = fc.record({ lat: between(-70, 70), lng: between(-180, 180) });
const some = (item, maxLength) => fc.array(item, { minLength: 1, maxLength, size: 'max' });

test('1,000 routes of 5.0 km in 30 minutes are each 5,000 m at 6:00/km for 5 points', () => {
  const gapSec = fc.oneof(between(0.5, 3), between(3, 120));
  const turn = fc.oneof(between(-20, 20), between(-180, 180));
  check(1000, place, between(0, 360), some(gapSec, 5), some(turn, 40), (from, heading, gaps, turns) => {
    const fixes = [{ t: START, ...from, accuracyM: 5 }];
    for (let ms = 0, bearing = heading, turnsMade = 0; ms < 1_800_000;) {
      const stepMs = Math.min(Math.round(gaps[fixes.length % gaps.length] * 1000), 1_800_000 - ms);
      if (ms > ((turnsMade + 1) * 1_800_000) / (turns.length + 1)) bearing += turns[turnsMade++];
      ms += stepMs;
      fixes.push({ t: START + ms, ...placeFrom(fixes.at(-1), bearing, stepMs / 360), accuracyM: 5 });
    }
    const track = trackOf(fixes);
    const { distanceM, movingSec, avgPaceSecPerKm, splits } = analyseTrack(track);
    const run = { distanceM, source: 'recorded', endedAt: toIso(fixes.at(-1).t) };
    const { pointsEarned } = pointsForRun(run, { overlaps: false, earnedThatDay: 0 }, fixes.at(-1).t);
    assert.deepEqual([distanceM, movingSec, avgPaceSecPerKm, pointsEarned], [5000, 1800, 360, 5]);
    assert.deepEqual([splits.length, bestEffortsOf(pathOf(track))['5k']], [5, 1800]);
  });
});

/** Runs, stops, drives, pauses, bad accuracy and wild fixes, in any order. */
const messyRun = fc
  .tuple(
    place,
    some(
      fc.record({
        count: fc.integer({ min: 1, max: 60 }),
        gapMs: fc.constantFrom(300, 1000, 1000, 7000, 90_000),
        speed: fc.constantFrom(0, 0.4, 1, 3, 3, 5, 20),
        bearing: between(0, 360),
        offM: fc.constantFrom(0, 0, 0, 0, 3, 900),
        accuracyM: fc.constantFrom(4.2, 4.2, 4.2, 29.9, 80),
        riseM: fc.option(between(-1, 1)),
        hr: fc.option(fc.integer({ min: 0, max: 260 })),
        isResumed: fc.constantFrom(false, false, false, true),
      }),
      25,
    ),
  )
  .map(([from, legs]) => {
    let [at, t, altM, segment] = [from, START, 100, 0];
    return legs.flatMap(({ count, gapMs, speed, bearing, offM, accuracyM, riseM, hr, isResumed }) => {
      segment += isResumed;
      return Array.from({ length: count }, (_, index) => {
        [at, t, altM] = [placeFrom(at, bearing, (speed * gapMs) / 1000), t + gapMs, altM + riseM];
        return { t, ...placeFrom(at, index * 137, offM), altM: riseM && altM, accuracyM, hr, segment };
      });
    });
  });

test('live, recovered and uploaded figures are identical, however the batches come', () => {
  const batch = fc.record({
    size: fc.integer({ min: 1, max: 30 }),
    repeats: fc.nat(5),
    isLate: fc.boolean(),
  });
  check(300, messyRun, some(batch, 8), (readings, plan) => {
    const [live, chunks] = [startTrack(), []];
    let delayed = [];
    for (let next = 0, turn = 0; next < readings.length; turn += 1) {
      const { size, repeats, isLate } = plan[turn % plan.length];
      const fresh = readings.slice(Math.max(0, next - repeats), (next += size)).reverse();
      const held = isLate ? fresh.splice(1, 2) : [];
      chunks.push(packFixes(takeFixes(live, [...fresh, ...delayed])));
      delayed = held;
      assert.equal(liveFiguresOf(live).distanceM, figuresOf(live).distanceM);
    }
    const saved = chunks.flatMap(unpackFixes);
    assert.deepEqual(liveFiguresOf(trackOf(saved)), liveFiguresOf(live));
    assert.deepEqual(pathOf(trackOf(unpackFixes(packFixes(saved)))), pathOf(live));
  });
});

test("any run's kept fixes give its figures again, and its splits add up to it", () => {
  check(500, messyRun, (readings) => {
    const track = trackOf(readings);
    const [figures, path] = [figuresOf(track), pathOf(track)];
    const saved = startTrack({ isSettled: true });
    takeFixes(saved, unpackFixes(packFixes(path)));
    assert.deepEqual(figuresOf(saved), figures);
    if (isTooShort(figures)) return;

    assert.ok(figures.movingSec <= (path.at(-1).t - path[0].t) / 1000 + 0.5);
    assert.ok(figures.distanceM <= 12 * (figures.movingSec + 1));
    const { splits, mileSplits, profile } = analyseTrack(track);
    for (const parts of [splits, mileSplits]) {
      const totals = ['distanceM', 'movingSec'].map((name) => sumOf(parts, (split) => split[name]));
      assert.deepEqual(totals, [figures.distanceM, figures.movingSec]);
    }
    const numbers = [...splits, ...profile].flatMap(Object.values);
    assert.ok(numbers.every((number) => number === null || Number.isFinite(number)));
  });
});

test('nothing is left within 200 m of either end, and no line is drawn across a cut', () => {
  const secret = fc.array(between(0, 1), { minLength: 3, maxLength: 3 });
  check(300, messyRun, secret, (readings, fractions) => {
    const path = pathOf(trackOf(readings)).map((point, index) => ({ ...point, index }));
    fc.pre(path.length > 0);
    const ends = [path[0], path.at(-1)];
    const fromEndsM = (point) => Math.min(...ends.map((end) => distanceBetweenM(end, point)));
    const zones = hiddenZonesOf(path, fractions);
    const shown = cutZones(path, zones);
    assert.ok(shown.every((point) => fromEndsM(point) > HIDDEN_END_M));
    assert.ok(shown.length >= path.filter((point) => fromEndsM(point) > 361).length);
    assert.ok(zones.every((zone, index) => distanceBetweenM(zone, ends[index]) > 19));
    for (const line of linesOf(shown)) assert.equal(line.at(-1).index - line[0].index, line.length - 1);
  });
});
