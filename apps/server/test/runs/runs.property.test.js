import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, sumOf } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { holdPlace } from '../support/events.js';
import { createOngoingEvent, recordRun } from '../support/runs.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();

const pick = (items, number) => items[number % items.length];
const onRun = (step) => (world, a, b) => world.runs.length && step(pick(world.runs, a), world, b);
const onEntry = (step) => (world, a, b) => world.entries.length && step(pick(world.entries, a), world, b);

/** Each step is handed the world and two random numbers. A refusal is a fair outcome. */
const STEPS = {
  async record(world, a, b) {
    const rider = pick(world.riders, a);
    const distanceM = pick([2000, 4950, 9000, 21_000], b);
    const { id } = await recordRun(server, rider, {
      distanceM,
      seconds: distanceM * pick([0.14, 0.3, 0.36], a >> 1),
      everySec: 120,
      endsAt: server.clock.now() - (b % 9) * HOUR_MS,
      visibility: pick(['public', 'public', 'private'], a >> 3),
    });
    world.runs.push({ rider, id });
  },
  async register(world, a, b) {
    const rider = pick(world.riders, a);
    const { registration } = await holdPlace(rider, pick(world.events, b));
    world.entries.push({ rider, id: registration.id });
  },
  remove: onRun(({ rider, id }) => rider.deleteRun({ id })),
  hide: onRun(({ rider, id }, _, b) =>
    rider.updateRun({ id, visibility: pick(['private', 'followers'], b) }),
  ),
  enter: onRun(
    ({ rider, id }, { entries }, b) =>
      entries.length && rider.enterRun({ id, registrationId: pick(entries, b).id }),
  ),
  cancel: onEntry(({ rider, id }) => rider.cancelRegistration({ id })),
  result: onEntry(({ id }, _, b) =>
    admin.setResult({ id, status: pick(['finished', 'dnf', 'confirmed'], b), time: '27:00' }),
  ),
  time: ({ events }, a) => admin.updateEvent({ id: events[0].id, officiallyTimed: a % 2 === 0 }),
  async review(_, a, b) {
    const { items } = await admin.listHeldRuns({ review: pick(['held', 'held', 'approved'], a), limit: 1 });
    if (items.length > 0) await admin.reviewRun({ id: items[0].id, isApproved: b % 3 > 0 });
  },
};

const name = fc.constantFrom('record', 'record', 'record', 'register', 'register', ...Object.keys(STEPS));
const together = fc.array(fc.tuple(name, fc.nat(999), fc.nat(999)), { minLength: 1, maxLength: 3 });

test('whatever runners and organisers do, at once or in turn, the boards and points add up', async () => {
  const property = fc.asyncProperty(fc.array(together, { minLength: 12, maxLength: 20 }), async (rounds) => {
    const world = {
      riders: await Promise.all([server.rider(), server.rider()]),
      events: [
        await createOngoingEvent(server),
        await createOngoingEvent(server, { kind: 'challenge', distanceM: 12_000 }),
      ],
      runs: [],
      entries: [],
    };
    for (const round of rounds) {
      const outcomes = await Promise.allSettled(round.map(([step, a, b]) => STEPS[step](world, a, b)));
      for (const { reason } of outcomes) if (reason && !reason.isAnswer) throw reason;
    }
    await server.sweep();
    assert.deepEqual((await admin.checkBooks()).problems, []);
    for (const rider of world.riders) {
      const { items } = await rider.listRegistrations();
      for (const { id } of world.events) {
        assert.ok(
          sumOf(
            items.filter((entry) => entry.eventId === id),
            (entry) => entry.pointsEarned,
          ) <= 100,
        );
      }
    }
  });
  await fc.assert(property, { seed: 20270301, numRuns: 15, endOnFailure: true });
});
