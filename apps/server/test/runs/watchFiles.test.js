import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS, MAX_RUN_FIXES, toIso } from '@bus-ticket-running/rules';
import { zipSync } from 'fflate';
import { FIT, fit, gpx, gpxTrack, importAs, tcx, tcxLap } from '../support/runFiles.js';
import { recordRun, runPoints, TUGU } from '../support/runs.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const endsAt = server.clock.now() - HOUR_MS;
const POINTS = runPoints({ endsAt });
const ON_A_BELT = POINTS.map(({ t }, index) => ({ t, distanceM: (5000 * index) / 360 }));

async function read(content) {
  const rider = await server.rider();
  return rider.getRun({ id: (await importAs(rider, content)).run.id });
}
const figuresIn = ({ distanceM, movingSec, avgHr, hasRoute }) => [distanceM, movingSec, avgHr, hasRoute];

test('a FIT file gives its route, climb and heart rate', async () => {
  const run = await read(
    fit([POINTS.map((point, index) => ({ ...point, altM: Math.min(Math.max(index, 100), 150) }))]),
  );
  assert.deepEqual(
    [...figuresIn(run), run.elevGainM, run.startedAt],
    [5000, 1800, 150, true, 50, POINTS[0].t],
  );
});

test("nothing counts while a FIT file's timer is stopped", async () => {
  const [before, whileStopped, after] = [POINTS.slice(0, 73), POINTS.slice(73, 144), POINTS.slice(144)];
  assert.deepEqual(figuresIn(await read(fit([before, after], { whileStopped }))), [4000, 1440, 150, true]);
});

test('a FIT file that is damaged, packed, a plan, too long or not one run is refused for that', async () => {
  const rider = await server.rider();
  const whole = fit([POINTS]);
  const yesterday = fit([runPoints({ endsAt: endsAt - DAY_MS })]);
  const refusals = {
    bad_run_file: [whole.subarray(0, 3000), Buffer.from(whole).fill(7, 3000, 3001)],
    run_file_packed: [gzipSync(whole), zipSync({ 'run.fit': whole })],
    run_file_untimed: [
      fit([POINTS], { type: FIT.course }),
      tcx(tcxLap(POINTS)).replace(/Activity\b/g, 'Course'),
    ],
    run_file_not_one_run: [fit([POINTS], { sport: FIT.cycling }), Buffer.concat([yesterday, whole])],
    run_too_long: [fit([Array.from({ length: MAX_RUN_FIXES + 1 }, () => ({ t: toIso(endsAt) }))])],
  };
  for (const [code, files] of Object.entries(refusals)) {
    for (const file of files) await refused(importAs(rider, file), code);
  }
});

test('a treadmill run has the distance that its file gives, splits, and no route', async () => {
  const lapOf = (points) =>
    tcxLap(points).replace(
      '<Lap>',
      `<Lap StartTime="${POINTS[0].t}"><TotalTimeSeconds>1800</TotalTimeSeconds><DistanceMeters>5000</DistanceMeters>`,
    );
  const files = {
    tcx: tcx(tcxLap(ON_A_BELT)),
    fit: fit([ON_A_BELT], { subSport: FIT.treadmill }),
    'corrected on the watch afterwards': fit(
      [ON_A_BELT.map((point) => ({ ...point, distanceM: point.distanceM * 0.9 }))],
      { totalM: 5000 },
    ),
    'with the last known position': fit([ON_A_BELT.map((point) => ({ ...point, ...TUGU }))]),
    "with only a lap's totals": tcx(lapOf(POINTS.map(({ t }) => ({ t })))),
    'with a distance every half minute': tcx(
      tcxLap(ON_A_BELT.map((point, index) => (index % 6 ? { t: point.t } : point))),
    ),
    'counted from zero in each lap': tcx(
      tcxLap(ON_A_BELT.slice(0, 181)),
      tcxLap(ON_A_BELT.slice(181).map((point) => ({ ...point, distanceM: point.distanceM - 2500 }))),
    ),
  };
  for (const [name, file] of Object.entries(files)) {
    const run = await read(file);
    assert.deepEqual(figuresIn(run), [5000, 1800, 150, false], name);
    assert.deepEqual([run.splits.length, run.route, run.points, run.hidesEnds], [5, [], [], false], name);
  }
});

test('a treadmill run gives no made-up place to others, to an export or to a platform', async () => {
  const [owner, viewer] = await Promise.all([server.rider(), server.rider()]);
  await owner.linkPlatform({ platform: 'local' });
  const { id } = (await importAs(owner, tcx(tcxLap(ON_A_BELT)), { visibility: 'public' })).run;
  for (const hideRunEnds of [true, false]) {
    await owner.updateMe({ hideRunEnds });
    const { distanceM, route, points } = await viewer.getRun({ id });
    const [{ outline }] = (await viewer.listUserRuns({ id: owner.id })).items;
    assert.deepEqual([distanceM, route, points, outline], [5000, [], [], []]);
  }
  assert.equal((await owner.getRun({ id })).canSync, false);
  assert.equal((await owner.exportMe()).runs[0].gpxUrl, null);
  for (const call of ['exportRun', 'syncRun']) await refused(owner[call]({ id }), 'run_has_no_route');
});

test('a ride is refused by its speed, or by the number that Strava gives it', async () => {
  const rider = await server.rider();
  const ofType1 = (points) => gpx(gpxTrack(points)).replace('running', '1');
  for (const secPerKm of [125, 155]) {
    const ride = runPoints({ endsAt, distanceM: 24_000, seconds: 24 * secPerKm });
    await refused(importAs(rider, ofType1(ride)), 'run_file_too_fast');
  }
  await refused(
    importAs(rider, ofType1(POINTS).replace('<gpx', '<gpx creator="StravaGPX iPhone"')),
    'run_file_not_one_run',
  );
  assert.deepEqual((await rider.getRunStats()).bests, []);
  // To Garmin, 1 is running.
  assert.equal((await importAs(rider, ofType1(POINTS))).isNew, true);
});

test('a ride that the phone recorded is kept, and holds no personal best', async () => {
  const rider = await server.rider();
  const run = await recordRun(server, rider, { endsAt });
  const ride = await recordRun(server, rider, { distanceM: 24_000, seconds: 24 * 125 });
  const holders = (await rider.getRunStats()).bests.map((best) => best.runId);
  assert.deepEqual(holders, [run.id, run.id, run.id]);
  assert.equal((await rider.getRun({ id: ride.id })).isTooFast, true);
});

test('a file dated next year is refused, with its date', async () => {
  const rider = await server.rider();
  const startsAt = endsAt + 365 * DAY_MS;
  await assert.rejects(importAs(rider, gpx(gpxTrack(runPoints({ startsAt })))), {
    code: 'run_file_in_future',
    details: { startedAt: toIso(startsAt) },
  });
  assert.deepEqual((await rider.listRuns()).items, []);
});

test('20 minutes with no fix are left out of a run and marked, recorded or imported', async () => {
  const before = runPoints({ endsAt: endsAt - HOUR_MS, distanceM: 2000 });
  const lost = runPoints({
    startsAt: endsAt - HOUR_MS,
    from: before.at(-1),
    distanceM: 830,
    seconds: 1200,
  }).at(-1);
  const points = [...before, ...runPoints({ startsAt: Date.parse(lost.t), from: lost, distanceM: 1000 })];
  const rider = await server.rider();
  const recorded = await rider.saveRun({ title: 'Sample run', visibility: 'private', points });
  await importAs(rider, fit([points]));
  for (const run of [await rider.getRun({ id: recorded.id }), await read(gpx(gpxTrack(points)))]) {
    assert.deepEqual([...figuresIn(run), run.noFixSec, run.route.length], [3000, 1080, 150, true, 1200, 2]);
  }
});
