import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { asFile, createRace, enterRace } from '../support/events.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const startList = async ({ id }, options) =>
  parse(await admin.exportStartList({ id, ...options }), { bom: true, columns: true });

async function finish(event, displayName, time, details) {
  const rider = await server.rider();
  await rider.updateMe({ displayName });
  rider.entry = await enterRace(server, rider, event, details);
  await admin.setResult({ id: rider.entry.id, status: 'finished', time });
  return rider;
}

/** The first runner's name in every place that shows it, without repeats. */
async function namesShown(event, runner) {
  const { id } = event;
  const preview = await admin.importResults({ id, file: asFile('bib,time\n1,45:28'), preview: true });
  const names = [
    (await startList(event))[0].Name,
    (await runner.getLeaderboard({ id })).items[0].displayName,
    (await runner.getRegistration(runner.entry)).runnerName,
    (await admin.getEntrant(runner.entry)).runnerName,
    (await admin.checkCode({ qr: runner.entry.qrToken })).entry.runnerName,
    preview.rows[0].runnerName,
  ];
  return [...new Set(names)];
}

test('an entry keeps its name when the profile is renamed', async () => {
  const event = await createRace(server);
  const runner = await finish(event, 'Sample Ayu', '45:28');
  await runner.updateMe({ displayName: 'Speedy' });
  assert.deepEqual(await namesShown(event, runner), ['Sample Ayu']);
  const found = async (search) => (await admin.listEntrants({ id: event.id, search })).items.length;
  assert.deepEqual([await found('ayu'), await found('speedy')], [1, 0]);
});

test('the runner chooses and edits the name on an entry, and the organiser corrects it', async () => {
  const event = await createRace(server);
  const runner = await finish(event, 'Speedy', '45:28', { runnerName: 'Sample Ayu' });
  const { id } = runner.entry;
  await runner.updateRegistration({ id, shirtSize: 'L' });
  assert.deepEqual(await namesShown(event, runner), ['Sample Ayu']);
  await runner.updateRegistration({ id, runnerName: 'Sample Ayu Lestary' });
  assert.deepEqual(await namesShown(event, runner), ['Sample Ayu Lestary']);
  await admin.renameEntrant({ id, runnerName: 'Sample Ayu Lestari' });
  assert.deepEqual(await namesShown(event, runner), ['Sample Ayu Lestari']);
  assert.equal((await runner.getMe()).displayName, 'Speedy');
});

test('on a leaderboard a block hides both names from each other, and moves no rank', async () => {
  const event = await createRace(server);
  const [a, b, c] = [
    await finish(event, 'Sample A', '41:00'),
    await finish(event, 'Sample B', '42:00'),
    await finish(event, 'Sample C', '43:00'),
  ];
  const boardOf = async (viewer) =>
    (await viewer.getLeaderboard(event)).items.map(
      (row) => `${row.rank} ${row.displayName} ${row.canFollow}`,
    );
  await a.block({ id: b.id });
  assert.deepEqual(await boardOf(a), ['1 Sample A false', '2 null false', '3 Sample C true']);
  assert.deepEqual(await boardOf(b), ['1 null false', '2 Sample B false', '3 Sample C true']);
  assert.deepEqual(await boardOf(c), ['1 Sample A true', '2 Sample B true', '3 Sample C false']);

  await a.deleteMe();
  assert.equal((await boardOf(c))[0], '1 null false');
});

test('a start list holds contacts and blood types only when asked to', async () => {
  const event = await createRace(server, { asks: ['bloodType'] });
  await finish(event, 'Sample Ayu', '45:28', { bloodType: 'AB' });
  assert.doesNotMatch(await admin.exportStartList(event), /blood|phone|mail|emergency|@|0812|Contact|AB/i);
  const [row] = await startList(event, { withContacts: true });
  assert.deepEqual([row['Blood type'], row['Emergency phone']], ['AB', '0812-3456-7890']);
});
