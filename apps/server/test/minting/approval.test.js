import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { createRace, enterRunners, messagesOf } from '../support/events.js';
import { createOngoingEvent, recordRun } from '../support/runs.js';
import { refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
let admin, organiser;
beforeEach(async () => {
  startNewDay(server);
  [admin, organiser] = [await server.admin(), await server.operator('organiser')];
});

const FREE_RIDES = { feeIdr: 0, refundPercent: 0, freeRides: true };
const pointsOf = async (rider) => (await rider.getMe()).points;
const ticketsOf = async (rider) =>
  (await rider.listTickets()).items.filter(({ status }) => status !== 'withdrawn').length;
const finish = (operator, { entry }) =>
  operator.setResult({ id: entry.id, status: 'finished', time: '45:00' });
const inHours = (hours) => toIso(clock.now() + hours * HOUR_MS);
const isListedAsWaiting = async ({ id }) =>
  (await admin.listOwnEvents({ awaitsApproval: true, limit: 100 })).items.some((event) => event.id === id);

async function approve({ id }) {
  await admin.approveEvent({ id });
  await server.sweep();
}

test("an organiser's results give no points until an admin approves the event", async () => {
  const event = await createOngoingEvent(server, { organiser });
  const [friend] = await enterRunners(server, event, 1);
  await finish(organiser, friend);
  await server.sweep();
  assert.equal(await pointsOf(friend), 0);
  assert.equal((await friend.getRegistration(friend.entry)).whyNoPoints, 'waiting');

  await refused(organiser.approveEvent({ id: event.id }), 'forbidden');
  await organiser.updateEvent({ id: event.id, isApproved: true, organiserId: null });
  await admin.updateEvent({ id: event.id, name: 'Sample Corrected Name' });
  assert.equal(await isListedAsWaiting(event), true);

  await Promise.all([approve(event), approve(event)]);
  assert.deepEqual([await pointsOf(friend), await isListedAsWaiting(event)], [100, false]);
  const told = await messagesOf(friend, 'result_published');
  assert.deepEqual(
    told.map(({ points }) => points),
    [0, 100],
  );
});

test('points wait for the start, and go only to those who are still finishers then', async () => {
  const event = await createRace(server, { feeIdr: 0 });
  const runners = await enterRunners(server, event, 2);
  for (const runner of runners) await finish(admin, runner);
  await admin.setResult({ id: runners[1].entry.id, status: 'dns' });
  for (const [offsetMs, expected] of [
    [-1, [0, 0]],
    [0, [100, 0]],
  ]) {
    clock.set(Date.parse(event.startsAt) + offsetMs);
    await server.sweep();
    assert.deepEqual(await Promise.all(runners.map(pointsOf)), expected);
  }
});

test('free rides are neither promised nor issued until they are approved', async () => {
  const event = await createRace(server, { organiser, ...FREE_RIDES });
  const [friend] = await enterRunners(server, event, 1);
  const seen = async () => [
    await ticketsOf(friend),
    (await friend.getEvent(event)).freeRides,
    (await friend.getRegistration(friend.entry)).freeRideDates.length,
  ];
  assert.deepEqual(await seen(), [0, false, 0]);
  assert.equal((await organiser.getOwnEvent(event)).freeRides, true);
  await approve(event);
  assert.deepEqual(await seen(), [1, true, 1]);
});

test('free days that are added after an approval wait for another', async () => {
  const event = await createRace(server, { organiser, ...FREE_RIDES, freeRides: false });
  const [friend] = await enterRunners(server, event, 1);
  await approve(event);
  const additions = [{ freeRides: true }, { packFrom: inHours(24), packUntil: inHours(73) }];
  const held = [];
  for (const addition of additions) {
    await organiser.updateEvent({ id: event.id, ...addition });
    assert.equal(await isListedAsWaiting(event), true);
    held.push(await ticketsOf(friend));
    await approve(event);
    held.push(await ticketsOf(friend));
  }
  assert.deepEqual(held, [0, 1, 1, 4]);
});

test('an approval is of what the admin saw', async () => {
  const { id, unapprovedRideDates } = await createRace(server, { organiser });
  await organiser.updateEvent({ id, freeRides: true });
  await refused(admin.approveEvent({ id, basedOn: { unapprovedRideDates } }), 'changed_meanwhile');
});

test('an approved free day moves with its race, but not once it has begun', async () => {
  const event = await createRace(server, { organiserId: organiser.id, ...FREE_RIDES });
  const [friend] = await enterRunners(server, event, 1);
  for (const hours of [48, 1, 24]) {
    const [startsAt, endsAt] = [inHours(hours), inHours(hours + 1)];
    await organiser.updateEvent({
      id: event.id,
      startsAt,
      endsAt,
      registrationClosesAt: startsAt,
      refundUntil: startsAt,
    });
    assert.equal(await ticketsOf(friend), 1, `moved to ${hours} hours from now`);
  }
  assert.equal(await isListedAsWaiting(event), true);
});

test('an event pays no more runners than its approved places, which only an admin raises', async () => {
  const withQuota = (quota) => ({ categories: [{ code: '5K', distanceM: 5000, feeIdr: 0, quota }] });
  const event = await createOngoingEvent(server, { organiserId: organiser.id, ...withQuota(1) });
  const [first] = await enterRunners(server, event, 1);
  await recordRun(server, first);
  await organiser.cancelEntrant({ id: first.entry.id, reason: 'Making room' });
  const [second] = await enterRunners(server, event, 1);
  await recordRun(server, second);
  assert.deepEqual([await pointsOf(first), await pointsOf(second)], [105, 5]);

  const resize = (operator, quota) => operator.updateEvent({ id: event.id, ...withQuota(quota) });
  await assert.rejects(resize(organiser, 500), { fields: { categories: 'places_not_approved' } });
  await resize(admin, 500);
  await resize(organiser, 400);
  assert.equal((await resize(organiser, 500)).approvedPlaces, 500);
});
