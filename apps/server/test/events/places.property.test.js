import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, sumOf } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { createRace, holdPlace } from '../support/events.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const riders = await Promise.all(Array.from({ length: 7 }, () => server.rider()));
const CATEGORIES = [
  { code: '10K', distanceM: 10_000, feeIdr: 100_000, quota: 2 },
  { code: '5K', distanceM: 5000, feeIdr: 0, quota: 1 },
];

const pick = (items, number) => items[number % items.length];
const codeOf = (number) => (number % 4 === 0 ? '5K' : '10K');
const withHold = (step) => (world, a, b) =>
  world.holds.length && step(world.holds.at(-1 - (a % Math.min(4, world.holds.length))), world, b);

/** Each step is handed the race's world and two random numbers. A refusal is a fair outcome. */
const STEPS = {
  async register(world, a, b) {
    const rider = pick(riders, a);
    world.holds.push({ rider, ...(await holdPlace(rider, world.event, { categoryCode: codeOf(b) })) });
  },
  wait: ({ event }, a, b) => pick(riders, a).joinWaitingList({ id: event.id, categoryCode: codeOf(b) }),
  leave: ({ event }, a) => pick(riders, a).leaveWaitingList(event),
  paid: withHold(async ({ payment }, world) => {
    if (!payment) return;
    assert.ok((await server.webhook(payment)).ok);
    world.received.add(payment);
  }),
  declined: withHold(
    async ({ payment }) => payment && assert.ok((await server.webhook(payment, 'failed')).ok),
  ),
  abandon: withHold(({ rider, payment }) => payment && rider.abandonPayment(payment)),
  cancel: withHold(({ rider, registration }) => rider.cancelRegistration(registration)),
  remove: withHold(({ registration: { id } }, { admin }) => admin.cancelEntrant({ id, reason: 'Test' })),
  resize: ({ admin, event }, a) =>
    admin.updateEvent({
      id: event.id,
      categories: [{ ...CATEGORIES[0], quota: 1 + (a % 3) }, CATEGORIES[1]],
    }),
  sweep: () => server.sweep(),
};

async function assertPlacesAreFair({ admin, event }) {
  for (const category of (await admin.getEventFigures(event)).categories) {
    const { quota, placesLeft, pending, confirmed, offered, waiting } = category;
    assert.equal(pending + confirmed + offered + placesLeft, quota);
    assert.ok(placesLeft === 0 || (placesLeft > 0 && waiting === 0), 'a place is free while someone waits');
  }
}

/** What the provider took, by the test's own count, is the organiser's revenue or was sent back. */
async function assertNoMoneyMadeOrLost({ admin, event, holds, received }) {
  const paid = holds.filter((hold) => received.has(hold.payment));
  const payments = await Promise.all(paid.map(({ rider, payment }) => rider.getPayment(payment)));
  const { revenueIdr } = (await admin.getEventFigures(event)).total;
  assert.equal(revenueIdr + sumOf(payments, (payment) => payment.refundedIdr), received.size * 100_000);
}

test('no interleaving of holds, offers, webhooks and refunds oversells, jumps the line or loses money', async () => {
  const likelier = ['register', 'register', 'register', 'paid', 'paid', 'wait', 'wait'];
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), ...likelier), fc.nat(999), fc.nat(999));
  const moment = fc.record({
    together: fc.array(step, { minLength: 2, maxLength: 6 }),
    thenMinutes: fc.constantFrom(0, 0, 0, 5, 31, 61),
  });
  const allowRefusal = (error) => assert.ok(error.isAnswer, error);

  async function runRace(moments, isCalledOff) {
    const event = await createRace(server, { categories: CATEGORIES, offerHours: 1, refundPercent: 70 });
    const world = { event, holds: [], received: new Set() };
    for (const [index, { together, thenMinutes }] of moments.entries()) {
      world.admin = await server.admin();
      const steps = together.map(async ([name, a, b]) => STEPS[name](world, a, b));
      if (isCalledOff && index === moments.length - 1)
        steps.push(world.admin.cancelEvent({ id: event.id, message: 'Test' }));
      await Promise.all(steps.map((running) => running.catch(allowRefusal)));
      await assertPlacesAreFair(world);
      server.clock.advance(thenMinutes * MINUTE_MS);
    }
    await server.sweep();
    await assertNoMoneyMadeOrLost(world);
    assert.deepEqual((await world.admin.checkBooks()).problems, []);
  }
  await fc.assert(
    fc.asyncProperty(fc.array(moment, { minLength: 12, maxLength: 18 }), fc.boolean(), runRace),
    {
      seed: Number(process.env.TEST_SEED ?? 20270106),
      numRuns: 12,
      endOnFailure: true,
    },
  );
});
