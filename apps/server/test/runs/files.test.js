import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MAX_RUN_FIXES, placeFrom } from '@bus-ticket-running/rules';
import { gpxOf } from '../support/events.js';
import { gpx, gpxTrack, importAs, tcx, tcxLap } from '../support/runFiles.js';
import { runPoints, TUGU } from '../support/runs.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const POINTS = runPoints({ endsAt: server.clock.now() - HOUR_MS, distanceM: 2000, everySec: 10 });
const HALVES = [POINTS.slice(0, 37), POINTS.slice(37)];
const GPX = gpx(gpxTrack(POINTS));

const read = async (text) => (await importAs(await server.rider(), text)).run;

test('an import is private, has its heart rate, and counts in statistics but not for points', async () => {
  const rider = await server.rider();
  const { run, isNew } = await importAs(rider, GPX);
  const { title, visibility, source, distanceM, movingSec, avgHr, pointsEarned } = run;
  assert.deepEqual([isNew, title, visibility, source], [true, 'Pagi & <kopi>', 'private', 'import']);
  assert.deepEqual([distanceM, movingSec, avgHr, pointsEarned], [2000, 720, 150, 0]);
  assert.deepEqual([(await rider.getRunStats()).total.distanceM, (await rider.getMe()).points], [2000, 0]);
});

test('the same run is one run: twice at once, in the other format, or from our own export', async () => {
  const rider = await server.rider();
  const replies = await Promise.all([GPX, GPX].map((text) => importAs(rider, text)));
  const { id } = replies[0].run;
  replies.push(
    await importAs(rider, tcx(tcxLap(POINTS))),
    await importAs(rider, await rider.exportRun({ id })),
  );
  assert.deepEqual(replies.map((reply) => reply.isNew).sort(), [false, false, false, true]);
  assert.ok(replies.every(({ run }) => run.id === id));

  await rider.deleteRun({ id });
  assert.equal((await importAs(rider, tcx(tcxLap(POINTS)), { title: 'Lari' })).run.title, 'Lari');
});

test('a new segment or track is a pause, and a lap is one only after a wait', async () => {
  const lateHalf = POINTS.slice(42);
  const files = [
    gpx(gpxTrack(...HALVES)),
    gpx(...HALVES.map((half) => gpxTrack(half))),
    tcx(tcxLap(...HALVES)),
    tcx(...HALVES.map((half) => tcxLap(half))),
    tcx(tcxLap(HALVES[0]), tcxLap(lateHalf)),
  ];
  const runs = await Promise.all(files.map(read));
  assert.deepEqual(
    runs.map((run) => run.movingSec),
    [710, 710, 710, 720, 660],
  );
});

test('times are read with an offset or with no zone, and places of 0, 0 are left out', async () => {
  const withTimes = (write) => gpx(gpxTrack(POINTS.map((point) => ({ ...point, t: write(point.t) }))));
  const inJogja = (t) => new Date(Date.parse(t) + 7 * HOUR_MS).toISOString().replace('Z', '+07:00');
  const searching = gpx(
    gpxTrack(POINTS.map((point, index) => (index % 9 === 4 ? { ...point, lat: 0, lng: 0 } : point))),
  );
  for (const text of [withTimes(inJogja), withTimes((t) => t.slice(0, -1)), `\uFEFF\r\n${GPX}`, searching]) {
    const { startedAt, distanceM } = await read(text);
    assert.deepEqual([startedAt, distanceM], [POINTS[0].t, 2000]);
  }
});

test('a file that could be misread is refused, with the line at fault', async () => {
  const rider = await server.rider();
  const yesterday = runPoints({ endsAt: server.clock.now() - 24 * HOUR_MS });
  const refusals = {
    bad_run_file: [
      '',
      'time,lat,lng',
      '<gpx/>',
      GPX.slice(0, -400),
      GPX.replace('110.5', '110,5'),
      GPX.replace('lat="-7', 'lat="-97'),
      `<!DOCTYPE gpx [<!ENTITY a "b">]>${GPX.replace('Pagi', '&a;')}`,
      '<a>'.repeat(100_000),
    ],
    run_file_untimed: [
      gpxOf([
        [0, 5],
        [900, 5],
      ]),
      GPX.replace(POINTS[3].t, '01/02/2027 05:30'),
    ],
    run_file_not_one_run: [
      gpx(gpxTrack(yesterday), gpxTrack(POINTS)),
      GPX.replace('running', 'cycling'),
      tcx(tcxLap(POINTS)).replace('Running', 'Biking'),
    ],
    run_too_short: [gpx(gpxTrack(POINTS.slice(0, 3)))],
    run_too_long: [
      gpx(`<trk><trkseg>${'<trkpt lat="1" lon="1"/>'.repeat(MAX_RUN_FIXES + 1)}</trkseg></trk>`),
    ],
  };
  for (const [code, texts] of Object.entries(refusals)) {
    for (const text of texts) await refused(importAs(rider, text), code);
  }
  await assert.rejects(importAs(rider, GPX.replace('110.5', '110,5')), { message: /line 3: 110,5$/ });
  assert.deepEqual((await rider.listRuns()).items, []);
});

test('an export gives another account the same run, pauses and title included', async () => {
  const rider = await server.rider();
  const second = runPoints({ endsAt: server.clock.now(), distanceM: 1000, from: placeFrom(TUGU, 90, 3000) });
  const points = [...POINTS, ...second.map((point) => ({ ...point, segment: 1 }))].map((point, index) => ({
    ...point,
    altM: index / 3,
    hr: 120 + (index % 40),
  }));
  const saved = await rider.saveRun({ title: '</name> & "run"\u0007é', visibility: 'public', points });
  const copy = await read(await rider.exportRun({ id: saved.id }));
  const facts = ['startedAt', 'endedAt', 'distanceM', 'movingSec', 'elevGainM', 'avgHr', 'maxHr'];
  assert.deepEqual(
    facts.map((name) => copy[name]),
    facts.map((name) => saved[name]),
  );
  assert.deepEqual([copy.title, copy.distanceM], ['</name> & "run" é', 3000]);
});
