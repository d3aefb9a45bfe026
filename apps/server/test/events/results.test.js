import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { asFile, createRace, createStartedRace, enterRunners } from '../support/events.js';
import { inboxOf, readAllPages, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const upload = ({ id }, content, options) => admin.importResults({ id, file: asFile(content), ...options });
const pointsOf = (riders) => Promise.all(riders.map(async (rider) => (await rider.getMe()).points));

async function boardOf(rider, event, options) {
  const rows = await readAllPages(rider.getLeaderboard, { id: event.id, limit: 2, ...options });
  return rows.map(({ rank, bib, value }) => `${rank} ${bib} ${value}`);
}

test('results rank the finishers, equal ones alike, and earn 100 points', async () => {
  const event = await createStartedRace(server);
  const runners = await enterRunners(server, event, 7);
  const file = 'BIB,Net time\n1,50:00\n2,45:28\n3,0:45:28\n4,1:02:03\n5,DNF\n6,DNS\n7,DQ\n';
  const preview = await upload(event, file, { preview: true });
  assert.deepEqual([preview.saved, preview.problems, await boardOf(runners[0], event)], [false, [], []]);

  assert.deepEqual(await upload(event, file), { ...preview, saved: true });
  assert.deepEqual(await boardOf(runners[0], event), [
    '1 10K-0002 2728',
    '1 10K-0003 2728',
    '3 10K-0001 3000',
    '4 10K-0004 3723',
  ]);
  const entries = await Promise.all(runners.map((runner) => runner.getRegistration(runner.entry)));
  assert.deepEqual(
    entries.slice(3).map(({ status, rank, resultSec }) => [status, rank, resultSec]),
    [
      ['finished', 4, 3723],
      ['dnf', null, null],
      ['dns', null, null],
      ['disqualified', null, null],
    ],
  );
  assert.deepEqual(await pointsOf(runners), [100, 100, 100, 100, 0, 0, 0]);

  await runners[3].follow({ id: runners[1].id });
  assert.deepEqual(await boardOf(runners[3], event, { scope: 'friends' }), [
    '1 10K-0002 2728',
    '4 10K-0004 3723',
  ]);
  const { items, own, finishers } = await runners[3].getLeaderboard({ id: event.id, limit: 2 });
  assert.deepEqual(
    [items.map((row) => row.isFollowed), own.rank, own.source, finishers],
    [[true, false], 4, 'official', 4],
  );
  await refused(admin.cancelEvent({ id: event.id, message: 'Too late' }), 'event_has_results');
});

test('a time goes up to the next second, and its fraction orders those who share one', async () => {
  const event = await createRace(server);
  const runners = await enterRunners(server, event, 4);
  const { rows } = await upload(event, 'bib,time\n1,0:41:07.9\n2,0:41:07.3\n3,"41:07,30"\n4,41:07.0');
  assert.deepEqual(
    rows.map((row) => row.resultSec),
    [2468, 2468, 2468, 2467],
  );
  const board = ['1 10K-0004 2467', '2 10K-0002 2468', '2 10K-0003 2468', '4 10K-0001 2468'];
  assert.deepEqual(await boardOf(runners[0], event), board);

  await upload(event, await admin.exportStartList(event));
  assert.deepEqual(await boardOf(runners[0], event), board);
  const corrected = await admin.setResult({ id: runners[0].entry.id, status: 'finished', time: '41:07.1' });
  assert.deepEqual([corrected.resultSec, corrected.rank], [2468, 2]);
});

test('importing again changes only what differs, and points come once', async () => {
  const event = await createStartedRace(server);
  const runners = await enterRunners(server, event, 3);
  const first = 'bib,time\n1,40:00\n2,41:00\n3,42:00';
  await Promise.all([upload(event, first), upload(event, first)]);
  await server.sweep();
  assert.deepEqual((await inboxOf(runners[0])).slice(2), ['result_published']);

  const { rows } = await upload(event, 'bib,time\n1,DSQ\n2,43:00');
  assert.deepEqual(
    rows.map((row) => row.change),
    ['changed', 'changed'],
  );
  assert.deepEqual(await boardOf(runners[0], event), ['1 10K-0003 2520', '2 10K-0002 2580']);
  assert.deepEqual(await pointsOf(runners), [0, 100, 100]);

  const correct = (runner, result) => admin.setResult({ id: runner.entry.id, ...result });
  assert.equal((await correct(runners[0], { status: 'finished', time: '40:00' })).rank, 1);
  await assert.rejects(correct(runners[1], { status: 'finished', time: '1:21' }), {
    fields: { time: 'time_doubtful' },
  });
  await correct(runners[2], { status: 'confirmed' });
  assert.deepEqual(await pointsOf(runners), [100, 100, 0]);
  assert.equal((await runners[0].getMe()).xp, 100);
});

test('a very slow time is saved only if the organiser allows it, and the sheet has its rank', async () => {
  const event = await createRace(server);
  const [walker, limper] = await enterRunners(server, event, 2);
  const admin = await server.admin();
  const file = { id: event.id, file: asFile('bib,time\n1,6:40:01') };
  await assert.rejects(admin.importResults(file), { code: 'results_have_problems' });
  await admin.importResults({ ...file, allowSlow: true });
  const result = { id: limper.entry.id, status: 'finished', time: '7:00:00' };
  await assert.rejects(admin.setResult(result), { fields: { time: 'time_doubtful' } });
  await assert.rejects(admin.setResult({ ...result, time: '1:21', allowSlow: true }), {
    fields: { time: 'time_doubtful' },
  });
  await admin.setResult({ ...result, allowSlow: true });
  assert.deepEqual(await boardOf(walker, event), ['1 10K-0001 24001', '2 10K-0002 25200']);
  assert.match(
    await admin.exportStartList({ id: event.id }),
    /finished,6:40:01,1\r\n.*finished,7:00:00,2\r\n/,
  );
});

test('one problem saves nothing, and each is named by its line', async () => {
  const event = await createRace(server);
  const [runner, quitter] = await enterRunners(server, event, 2);
  await quitter.cancelRegistration(quitter.entry);
  const file = 'bib,time\n1,45:28\n\n2,46:00\n9,47:00\n';
  const { details } = await upload(event, `${file}10k-1,48:00\n`).catch((error) => error);
  assert.deepEqual(
    details.problems.map(({ line, message }) => [line, message]),
    [
      [4, '10K-0002: This entry was cancelled.'],
      [5, '10K-0009: Nobody has this BIB.'],
      [6, '10K-0001: This BIB is on an earlier line too.'],
    ],
  );
  assert.equal((await runner.getRegistration(runner.entry)).status, 'confirmed');

  await upload(event, file, { skipUnmatched: true });
  assert.deepEqual(await boardOf(runner, event), ['1 10K-0001 2728']);
  assert.equal((await quitter.getRegistration(quitter.entry)).status, 'cancelled');
  await refused(upload(await createRace(server, { kind: 'challenge' }), file), 'not_a_race');
});

const REAL_RESULTS = new URL('../../../../../shared/data/results/', import.meta.url);

describe(
  'real results',
  { skip: !existsSync(REAL_RESULTS) && 'the folder of real results is absent' },
  () => {
    const categories = [
      { code: '15K', distanceM: 15_000, feeIdr: 0, quota: 10 },
      { code: 'FM', distanceM: 42_195, feeIdr: 0, quota: 10 },
    ];
    const files = [
      ['stockade-net-time.csv', '15K', 'NETTIME', 8, [2728, 8671]],
      ['marathon-gun-net-misaligned.csv', 'FM', 'time', 20, [8422, 21_767]],
    ];
    for (const [name, categoryCode, heading, timeIndex, firstAndLast] of files) {
      test(`${name} previews with its net times once a category is chosen`, async () => {
        const event = await createRace(server, { categories });
        await enterRunners(server, event, 3, { categoryCode });
        const text = readFileSync(new URL(name, REAL_RESULTS), 'utf8');
        const unchosen = await upload(event, text, { preview: true });
        assert.deepEqual(
          unchosen.problems.map((problem) => problem.code),
          ['category_needed'],
        );

        const { rows, problems, chosen } = await upload(event, text, { preview: true, categoryCode });
        const lines = text
          .trim()
          .split('\n')
          .slice(1)
          .map((line) => line.split(','));
        const secondsOf = (cell) =>
          /[\d:]+/
            .exec(cell)[0]
            .split(':')
            .reduce((total, part) => total * 60 + Number(part), 0);
        assert.deepEqual(
          rows.map((row) => row.resultSec),
          lines.map((cells) => secondsOf(cells[timeIndex])),
        );
        assert.deepEqual(
          [chosen.timeColumn, rows[0].resultSec, rows[59].resultSec],
          [heading, ...firstAndLast],
        );
        assert.deepEqual(
          problems.map(({ line, code }) => [line, code]),
          lines.flatMap((cells, index) => (cells[1] > 3 ? [[index + 2, 'bib_unknown']] : [])),
        );
      });
    }
  },
);
