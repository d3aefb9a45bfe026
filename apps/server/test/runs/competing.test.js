import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { asFile, enterRace, enterRunners, holdPlace } from '../support/events.js';
import { createOngoingEvent, recordRun } from '../support/runs.js';
import { inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const admin = await server.admin();

const hoursAgo = (hours) => clock.now() - hours * HOUR_MS;
const run = (rider, options) => recordRun(server, rider, options);
const standingOf = async (rider, { id }) => (await rider.getRun({ id, points: false })).entries[0]?.standing;

async function resultOf(rider) {
  const { status, resultSec, pointsEarned } = await rider.getRegistration({ id: rider.entry.id });
  return [status, resultSec, pointsEarned];
}

async function boardOf({ id }) {
  const { items } = await admin.getLeaderboard({ id });
  return items.map(({ rank, bib, value, source }) => `${rank} #${Number(bib.slice(-4))} ${value} ${source}`);
}

test("a race ranks each runner's best time to its distance, and a finish earns 100 once", async () => {
  const event = await createOngoingEvent(server);
  const [first, second, third] = await enterRunners(server, event, 3);
  const longer = await run(first, { distanceM: 8000, endsAt: hoursAgo(5) });
  assert.deepEqual([longer.eventId, await resultOf(first)], [event.id, ['finished', 1800, 100]]);
  await run(second, { distanceM: 4900, seconds: 1764 });
  const short = await run(third, { distanceM: 4899 });
  assert.deepEqual(await boardOf(event), ['1 #1 1800 phone', '1 #2 1800 phone']);
  assert.deepEqual([short.eventId, await standingOf(third, short)], [null, 'too_short']);

  const best = await run(first, { seconds: 1500, endsAt: hoursAgo(3) });
  await run(first, { seconds: 1600 });
  assert.deepEqual(await boardOf(event), ['1 #1 1500 phone', '2 #2 1800 phone']);
  await first.deleteRun({ id: best.id });
  assert.deepEqual(await resultOf(first), ['finished', 1600, 100]);
  assert.equal((await first.getMe()).points, 118);
  assert.deepEqual(await inboxOf(first), ['registration_confirmed', 'result_published']);
});

test('a challenge adds up the runs inside its window, without overlaps, imports or the future', async () => {
  const event = await createOngoingEvent(server, { kind: 'challenge', distanceM: 15_000 });
  const [runner, rival, importer] = await enterRunners(server, event, 3);
  const start = Date.parse(event.startsAt);
  const early = await run(runner, { startsAt: start - 1000, distanceM: 1000 });
  const counted = await run(rival, { startsAt: start, distanceM: 6000 });
  await run(runner, { endsAt: hoursAgo(2) });
  const repeat = await run(runner, { endsAt: hoursAgo(2) + MINUTE_MS });
  const future = await run(runner, { endsAt: clock.now() + HOUR_MS });
  const file = asFile(await rival.exportRun({ id: counted.id }));
  const { run: imported } = await importer.importRun({ file, visibility: 'public' });
  assert.deepEqual(
    await Promise.all([
      ...[early, repeat, future].map((each) => standingOf(runner, each)),
      standingOf(importer, imported),
    ]),
    [undefined, 'overlap', 'future', 'imported'],
  );
  assert.deepEqual(await boardOf(event), ['1 #2 6000 phone', '2 #1 5000 phone']);
  assert.deepEqual(await resultOf(runner), ['confirmed', null, 0]);

  const last = await run(runner, { distanceM: 10_000, visibility: 'followers' });
  assert.deepEqual(
    [await boardOf(event), await resultOf(runner)],
    [
      ['1 #1 15000 phone', '2 #2 6000 phone'],
      ['finished', null, 100],
    ],
  );

  // The points stay, so the entry cannot be traded for a fresh one that would earn them again.
  await runner.deleteRun({ id: last.id });
  assert.deepEqual(await resultOf(runner), ['confirmed', null, 100]);
  await refused(runner.cancelRegistration({ id: runner.entry.id }), 'race_started');
  await run(runner, { distanceM: 10_000 });
  assert.deepEqual([await resultOf(runner), (await runner.getMe()).points], [['finished', null, 100], 115]);
});

test('a run must end by the end of its event, and one that is held keeps out a second of its time', async () => {
  const event = await createOngoingEvent(server, { kind: 'challenge', distanceM: 50_000 });
  const [punctual, tardy, hasty] = await enterRunners(server, event, 3);
  const endsAt = hoursAgo(1);
  const end = toIso(endsAt);
  await admin.updateEvent({ id: event.id, endsAt: end, registrationClosesAt: end, refundUntil: end });
  await run(punctual, { endsAt });
  await run(tardy, { endsAt: endsAt + 1 });
  await run(tardy, { endsAt: hoursAgo(3), distanceM: 1000 });
  const held = await run(hasty, { endsAt, seconds: 700 });
  const second = await run(hasty, { endsAt });
  assert.deepEqual([await standingOf(hasty, held), await standingOf(hasty, second)], ['held', 'overlap']);
  assert.deepEqual(await boardOf(event), ['1 #1 5000 phone', '2 #2 1000 phone']);
  await hasty.deleteRun({ id: held.id });
});

test('a private run counts only while its owner has entered it, and stays private', async () => {
  const event = await createOngoingEvent(server);
  const [runner, other] = await enterRunners(server, event, 2);
  const { id } = await run(runner, { visibility: 'private' });
  const entry = { id, registrationId: runner.entry.id };
  const choices = async () =>
    (await runner.getRun({ id })).entries.map((link) => [link.canEnter, link.canWithdraw]);
  assert.deepEqual([await boardOf(event), await choices()], [[], [[true, false]]]);
  await refused(runner.enterRun({ id, registrationId: other.entry.id }), 'not_found');
  await refused(other.enterRun({ id, registrationId: other.entry.id }), 'not_found');

  await runner.enterRun(entry);
  assert.deepEqual([await boardOf(event), await choices()], [['1 #1 1800 phone'], [[false, true]]]);
  await refused(other.getRun({ id }), 'not_found');
  await runner.withdrawRun(entry);
  assert.deepEqual(await boardOf(event), []);
  for (const [visibility, length] of [
    ['public', 1],
    ['private', 0],
  ]) {
    await runner.updateRun({ id, visibility });
    assert.equal((await boardOf(event)).length, length);
  }

  const short = await run(runner, { visibility: 'private', distanceM: 1000, endsAt: hoursAgo(2) });
  await refused(runner.enterRun({ ...entry, id: short.id }), 'run_not_eligible');
});

test('earlier runs count once the entry is paid for, and stop when it is cancelled', async () => {
  const event = await createOngoingEvent(server, { kind: 'challenge', distanceM: 50_000, feeIdr: 50_000 });
  const runner = await server.rider();
  const earlier = await run(runner, { endsAt: hoursAgo(20) });
  const { registration, payment } = await holdPlace(runner, event);
  await run(runner);
  await server.sweep();
  assert.deepEqual(await boardOf(event), []);

  await server.webhook(payment);
  await server.sweep();
  assert.deepEqual(await boardOf(event), ['1 #1 10000 phone']);
  await runner.cancelRegistration({ id: registration.id });
  assert.deepEqual([await boardOf(event), await standingOf(runner, earlier)], [[], undefined]);
  await enterRace(server, runner, event);
  await server.sweep();
  assert.deepEqual(await boardOf(event), ['1 #2 10000 phone']);
});

test('official results replace and outrank phone results, and alone finish an officially timed race', async () => {
  const event = await createOngoingEvent(server, { officiallyTimed: true });
  const runners = await enterRunners(server, event, 3);
  for (const runner of runners) await run(runner, { seconds: 1500 });
  assert.deepEqual(await resultOf(runners[0]), ['confirmed', null, 0]);

  await admin.importResults({ id: event.id, file: asFile('BIB,Time\n1,31:00\n2,DQ') });
  await run(runners[0], { seconds: 1400, endsAt: hoursAgo(2) });
  assert.deepEqual(await boardOf(event), ['1 #1 1860 official', '2 #3 1500 phone']);
  assert.deepEqual(await resultOf(runners[0]), ['finished', 1860, 100]);

  await admin.updateEvent({ id: event.id, officiallyTimed: false });
  await admin.setResult({ id: runners[0].entry.id, status: 'confirmed' });
  await server.sweep();
  assert.deepEqual(await Promise.all(runners.map(resultOf)), [
    ['finished', 1400, 100],
    ['disqualified', null, 0],
    ['finished', 1500, 100],
  ]);

  await admin.setResult({ id: runners[2].entry.id, status: 'finished', time: '25:00' });
  assert.deepEqual(await boardOf(event), ['1 #3 1500 official', '2 #1 1400 phone']);
  assert.equal((await runners[2].getMe()).points, 105);
});

test("a run faster than 2:30/km waits for its own event's organiser", async () => {
  const [organiser, outsider] = await Promise.all([
    server.operator('organiser'),
    server.operator('organiser'),
  ]);
  const event = await createOngoingEvent(server, { organiserId: organiser.id });
  const [runner, shy] = await enterRunners(server, event, 2);
  const fast = await run(runner, { seconds: 700 });
  await run(shy, { seconds: 700, visibility: 'private' });
  assert.deepEqual([await boardOf(event), await standingOf(runner, fast)], [[], 'held']);

  const { items } = await organiser.listHeldRuns();
  assert.deepEqual(
    items.map((held) => [held.bib, held.fastestKmSec, held.raceSec]),
    [['GOAL-0001', 140, 700]],
  );
  const [{ id }] = items;
  assert.equal((await organiser.getHeldRun({ id })).splits.length, 5);
  assert.deepEqual((await outsider.listHeldRuns()).items, []);
  await refused(outsider.reviewRun({ id, isApproved: true }), 'not_found');
  await refused(runner.reviewRun({ id, isApproved: true }), 'forbidden');

  await Promise.all([organiser, admin].map((operator) => operator.reviewRun({ id, isApproved: true })));
  assert.deepEqual(
    [await boardOf(event), await resultOf(runner)],
    [['1 #1 700 phone'], ['finished', 700, 100]],
  );
  await organiser.reviewRun({ id, isApproved: false });
  assert.deepEqual([await boardOf(event), await resultOf(runner)], [[], ['confirmed', null, 0]]);
  assert.equal((await inboxOf(runner)).filter((kind) => kind === 'run_reviewed').length, 2);

  // Hiding it and showing it again does not undo the verdict.
  for (const visibility of ['private', 'public']) await runner.updateRun({ id: fast.id, visibility });
  assert.equal(await standingOf(runner, fast), 'rejected');
  assert.equal((await organiser.listHeldRuns({ review: 'rejected' })).items.length, 1);
});

test('a new distance or window recounts the runs, and phone finishes do not stop a cancellation', async () => {
  const event = await createOngoingEvent(server, { feeIdr: 50_000 });
  const [older, newer] = await enterRunners(server, event, 2);
  await run(older, { endsAt: hoursAgo(30) });
  await run(newer);
  const categories = [{ code: 'GOAL', distanceM: 3000, feeIdr: 50_000, quota: 100 }];
  await admin.updateEvent({ id: event.id, categories, startsAt: toIso(clock.now() - DAY_MS) });
  await server.sweep();
  assert.deepEqual(
    [await boardOf(event), await resultOf(older)],
    [['1 #2 1080 phone'], ['confirmed', null, 0]],
  );

  await admin.cancelEvent({ id: event.id, message: 'Sample reason' });
  const { status, refundedIdr } = await newer.getRegistration({ id: newer.entry.id });
  assert.deepEqual([status, refundedIdr, await boardOf(event)], ['cancelled', 50_000, []]);
});

test('an event pays a runner once, also when the organiser cancels their entry and they enter again', async () => {
  const event = await createOngoingEvent(server);
  const [runner] = await enterRunners(server, event, 1);
  await run(runner);
  await admin.cancelEntrant({ id: runner.entry.id, reason: 'Sample reason', refund: true });
  runner.entry = await enterRace(server, runner, event);
  await server.sweep();
  assert.deepEqual([await resultOf(runner), (await runner.getMe()).points], [['finished', 1800, 0], 105]);

  await admin.setResult({ id: runner.entry.id, status: 'finished', time: '29:00' });
  await enterRace(server, runner, await createOngoingEvent(server));
  await run(runner, { endsAt: hoursAgo(1) });
  assert.equal((await runner.getMe()).points, 210);
});

test('twenty runners who finish at once are all ranked', async () => {
  const event = await createOngoingEvent(server);
  const runners = await enterRunners(server, event, 20);
  await Promise.all(runners.map((runner, index) => run(runner, { seconds: 2000 - index, everySec: 60 })));
  const expected = runners.map((_, index) => `${index + 1} #${20 - index} ${1981 + index} phone`);
  assert.deepEqual(await boardOf(event), expected);
});

test('a board takes runs until 3 days after its event ends', async () => {
  const event = await createOngoingEvent(server, { kind: 'challenge', distanceM: 5000 });
  const [punctual, tardy] = await enterRunners(server, event, 2);
  const endsAt = hoursAgo(1);
  clock.set(Date.parse(event.endsAt) + 3 * DAY_MS);
  const inTime = await run(punctual, { endsAt });
  clock.advance(1);
  const late = await run(tardy, { endsAt });
  assert.deepEqual([await standingOf(punctual, inTime), await standingOf(tardy, late)], ['counted', 'late']);
  assert.deepEqual(
    [await resultOf(punctual), await resultOf(tardy)],
    [
      ['finished', null, 100],
      ['confirmed', null, 0],
    ],
  );
});
