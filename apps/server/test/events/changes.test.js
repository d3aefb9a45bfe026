import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { createRace, createStartedRace, enterRunners, messagesOf } from '../support/events.js';
import { inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const after = (instant, ms) => toIso(Date.parse(instant) + ms);
const newsOf = async (rider) => (await inboxOf(rider)).filter((kind) => kind.startsWith('event_'));

/** A race whose 5K starts two hours after its 10K, with one runner in each. */
async function raceOfTwoStarts(fields) {
  const { id, startsAt, categories } = await createRace(server, fields);
  const fiveK = { code: '5K', distanceM: 5000, feeIdr: 0, quota: 9, startsAt: after(startsAt, 2 * HOUR_MS) };
  const event = await admin.updateEvent({ id, categories: [...categories, fiveK] });
  const [ten] = await enterRunners(server, event, 1);
  const [five] = await enterRunners(server, event, 1, { categoryCode: '5K' });
  const changeFiveK = (changes) =>
    admin.updateEvent({ id, categories: [...categories, { ...fiveK, ...changes }] });
  return { event, ten, five, changeFiveK };
}

test("a category's new start or distance is told to its own runners only", async () => {
  const { event, ten, five, changeFiveK } = await raceOfTwoStarts();
  const startsAt = after(event.startsAt, 3 * HOUR_MS);
  await changeFiveK({ startsAt });
  assert.equal((await messagesOf(five, 'event_postponed'))[0]?.startsAt, startsAt);
  await changeFiveK({ startsAt, distanceM: 6000, quota: 20 });
  assert.equal((await messagesOf(five, 'event_distance_changed'))[0]?.distanceM, 6000);
  assert.deepEqual([await newsOf(ten), (await newsOf(five)).length], [[], 2]);
});

test("the event's new start is no news to a category that keeps its own", async () => {
  const { event, ten, five } = await raceOfTwoStarts();
  await admin.updateEvent({ id: event.id, startsAt: after(event.startsAt, HOUR_MS) });
  assert.deepEqual([await newsOf(ten), await newsOf(five)], [['event_postponed'], []]);
});

test('a postponement gives each runner their own start, and a payer the refund deadline', async () => {
  const { event, ten, five } = await raceOfTwoStarts();
  const [startsAt, fullRefundUntil] = [7, 1].map((days) => after(event.startsAt, days * DAY_MS));
  await admin.postponeEvent({ id: event.id, startsAt, fullRefundUntil, message: 'Storm' });
  const told = async (rider) =>
    (await messagesOf(rider, 'event_postponed')).map((data) => [data.startsAt, data.fullRefundUntil]);
  assert.deepEqual(await told(five), [[after(startsAt, 2 * HOUR_MS), null]]);
  assert.deepEqual(await told(ten), [[startsAt, fullRefundUntil]]);
});

test('a new venue is told to everyone, and new pack days to those without their pack', async () => {
  const { event, ten, five } = await raceOfTwoStarts();
  const { id, startsAt } = event;
  await admin.updateEvent({ id, description: 'Flat and fast' });
  await admin.updateEvent({ id, venueName: 'Sample Stadium' });
  await admin.checkIn({ id: five.entry.id, point: 'pack' });
  const pack = { packFrom: after(startsAt, -DAY_MS), packUntil: after(startsAt, -HOUR_MS) };
  await admin.updateEvent({ id, ...pack });

  assert.deepEqual(await newsOf(five), ['event_venue_changed']);
  assert.deepEqual(await newsOf(ten), ['event_venue_changed', 'event_pack_changed']);
  assert.equal((await messagesOf(ten, 'event_venue_changed'))[0].venueName, 'Sample Stadium');
  const [{ packFrom, packUntil }] = await messagesOf(ten, 'event_pack_changed');
  assert.deepEqual({ packFrom, packUntil }, pack);
});

test('a new end is told where it is the deadline for recorded runs', async () => {
  for (const [fields, news] of [
    [{ kind: 'challenge' }, ['event_end_changed']],
    [{ officiallyTimed: true }, []],
  ]) {
    const { event, ten } = await raceOfTwoStarts(fields);
    await admin.updateEvent({ id: event.id, endsAt: after(event.endsAt, -HOUR_MS) });
    assert.deepEqual(await newsOf(ten), news);
  }
});

test('a runner is told that their result was removed, and of the points that went with it', async () => {
  const [runner] = await enterRunners(server, await createStartedRace(server), 1);
  const { id } = runner.entry;
  await admin.setResult({ id, status: 'finished', time: '45:28' });
  await admin.setResult({ id, status: 'confirmed' });
  assert.deepEqual(
    (await messagesOf(runner, 'result_removed')).map(({ pointsLost }) => pointsLost),
    [100],
  );
  await admin.setResult({ id, status: 'finished', time: '45:28' });
  await admin.setResult({ id, status: 'disqualified' });
  assert.equal((await messagesOf(runner, 'result_published')).at(-1).pointsLost, 100);
});

test('an event that nobody has entered has nothing going out', async () => {
  const draft = await createRace(server, { published: false, freeRides: true, refundPercent: 0 });
  assert.equal((await admin.getEventFigures(draft)).isWorking, false);
});

test("a postponement's full refund is also for runners who have the pack or were checked in", async () => {
  const event = await createRace(server, { refundPercent: 50 });
  const [withPack, atStart, staying] = await enterRunners(server, event, 3);
  for (const { entry } of [withPack, staying]) await admin.checkIn({ id: entry.id, point: 'pack' });
  for (const { entry } of [atStart, staying]) await admin.checkIn({ id: entry.id, point: 'start' });
  const [startsAt, fullRefundUntil] = [7, 1].map((days) => after(event.startsAt, days * DAY_MS));
  await admin.postponeEvent({ id: event.id, startsAt, fullRefundUntil, message: 'Storm' });

  for (const runner of [withPack, atStart]) {
    assert.equal((await runner.getRegistration(runner.entry)).refundIdr, 150_000);
    assert.equal((await runner.cancelRegistration(runner.entry)).refundedIdr, 150_000);
  }
  const kept = await staying.getRegistration(staying.entry);
  assert.deepEqual([kept.checkedInAt, Boolean(kept.packCollectedAt)], [null, true]);
  server.clock.set(fullRefundUntil);
  await refused(staying.cancelRegistration(staying.entry), 'pack_collected');
});
