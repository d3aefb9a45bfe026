import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asFile, createRace, holdPlace } from '../support/events.js';
import { inboxOf, readAllPages, startSuiteServer } from '../support/suite.js';

// More entrants than one chunk of a task takes.
const CROWD = 230;

const server = await startSuiteServer();
const riders = await Promise.all(Array.from({ length: CROWD }, () => server.rider()));

async function crowdedRace(fields) {
  const event = await createRace(server, { quota: CROWD, ...fields });
  await Promise.all(riders.map(async (rider) => server.webhook((await holdPlace(rider, event)).payment)));
  return event;
}

const countOf = async (kind) =>
  (await Promise.all(riders.map(inboxOf))).flat().filter((found) => found === kind).length;

test("a crowd's announcement, tickets and refunds each arrive once, across a restart", async () => {
  const [admin, event] = [await server.admin(), await crowdedRace({ refundPercent: 0 })];
  await admin.updateEvent({ id: event.id, freeRides: true });
  await admin.announce({ id: event.id, title: 'Free buses', message: 'Your BIB is a ticket.' });
  await Promise.all([server.sweep(), server.sweep()]);
  await admin.cancelEvent({ id: event.id, message: 'Flooded course' });
  await server.restart();
  await server.sweep();

  for (const kind of ['free_rides_issued', 'event_announcement', 'payment_refunded', 'event_cancelled']) {
    assert.equal(await countOf(kind), CROWD, kind);
  }
  const { total, isWorking } = await admin.getEventFigures(event);
  assert.deepEqual(
    [total.cancelled, total.refundedIdr, total.revenueIdr, isWorking],
    [CROWD, CROWD * 150_000, 0, false],
  );
});

test("a crowd's results fill the board in order and earn everyone's points", async () => {
  const event = await crowdedRace();
  server.clock.set(event.startsAt);
  const admin = await server.admin();
  const lines = riders.map((_, index) => `${CROWD - index},${40 + Math.floor(index / 10)}:00`);
  await admin.importResults({ id: event.id, file: asFile(['bib,time', ...lines].join('\n')) });
  await server.sweep();

  const board = await readAllPages(riders[0].getLeaderboard, { id: event.id, limit: 17 });
  assert.deepEqual(
    board.map((row) => row.rank),
    riders.map((_, index) => index - (index % 10) + 1),
  );
  const users = await Promise.all(riders.map((rider) => rider.getMe()));
  assert.deepEqual(new Set(users.map((user) => user.points)), new Set([100]));
});
