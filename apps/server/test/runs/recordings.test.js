import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { figuresOf, packFixes, startTrack, takeFixes, trackOf, unpackFixes } from '@bus-ticket-running/rules';
import { parse } from 'csv-parse/sync';
import { asFile } from '../support/events.js';
import { startSuiteServer } from '../support/suite.js';

const FOLDER = new URL('../../../../../shared/data/runs/', import.meta.url);
const server = await startSuiteServer();

// The watches' own figures.
const WATCHES = {
  'road-5k.csv': { distanceM: 4827, elevGainM: 39, avgHr: 170, maxHr: 190 },
  'rolling-9k.csv': { distanceM: 9008, elevGainM: 64 },
  'road-11k.csv': { distanceM: 11_233, elevGainM: 57, avgHr: 143, maxHr: 199 },
  'marathon.csv': { distanceM: 42_635, maxHr: 170 },
};

function readPoints(name) {
  const cast = (value, { column, header }) =>
    header || column === 't' ? value : value === '' ? null : Number(value);
  return parse(readFileSync(new URL(name, FOLDER)), { columns: true, cast });
}

function assertNear(t, run, watch, distanceShare = 0.01) {
  const allowed = {
    distanceM: watch.distanceM * distanceShare,
    elevGainM: watch.elevGainM * 0.15,
    avgHr: 2,
    maxHr: 2,
  };
  for (const [name, expected] of Object.entries(watch)) {
    const comparison = `${name} is ${run[name]}, against ${expected}`;
    t.diagnostic(comparison);
    assert.ok(Math.abs(run[name] - expected) <= allowed[name], comparison);
  }
}

describe('real recordings', { skip: !existsSync(FOLDER) && 'the folder of real runs is absent' }, () => {
  for (const [name, watch] of Object.entries(WATCHES)) {
    test(`${name} agrees with its watch, and is the same live, recovered and on the server`, async (t) => {
      const points = readPoints(name);
      const [live, chunks] = [startTrack(), []];
      for (let start = 0; start < points.length; start += 10) {
        const batch = points.slice(start, start + 10).map((point) => ({ ...point, t: Date.parse(point.t) }));
        chunks.push(packFixes(takeFixes(live, batch)));
      }
      const recovered = chunks.flatMap(unpackFixes);
      assert.deepEqual(figuresOf(trackOf(recovered)), figuresOf(live));

      const rider = await server.rider();
      for (const fixes of [{ points }, { packed: packFixes(recovered) }]) {
        const run = await rider.saveRun({ title: name, visibility: 'private', ...fixes });
        assert.deepEqual(run, { ...run, ...figuresOf(live) });
      }
      assertNear(t, figuresOf(live), watch);
    });
  }

  const imported = async (name) =>
    (await (await server.rider()).importRun({ file: asFile(readFileSync(new URL(name, FOLDER))) })).run;

  test("a phone's altitudes climb under 110 m where a watch climbed 74", async (t) => {
    const points = readPoints('phone-flat-10k.csv');
    const run = await (await server.rider()).saveRun({ title: 'Sample run', visibility: 'private', points });
    t.diagnostic(`elevGainM is ${run.elevGainM}, against 74`);
    assert.ok(run.elevGainM > 50 && run.elevGainM < 110);
  });

  test("a watch's FIT file agrees with the watch", async (t) =>
    assertNear(t, await imported('watch-9k.fit'), { distanceM: 9008, elevGainM: 64 }));

  test('the paused TCX run is within 5% of a watch that disagrees with its own fixes', async (t) =>
    assertNear(t, await imported('pauses-12k.tcx'), { distanceM: 12_008, maxHr: 174 }, 0.05));

  test('a GPX export from another service has its name and distance', async (t) => {
    const run = await imported('strava-export-5k.gpx');
    assert.equal(run.title, '03/08/2017 Intra Run Club');
    assertNear(t, run, { distanceM: 4900 });
  });
});
