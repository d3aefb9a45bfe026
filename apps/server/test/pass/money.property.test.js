import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS, NETWORK_CODES, otherNetwork, sumOf } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { readAllPages, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const buses = (await Promise.all(NETWORK_CODES.map(server.validators))).flatMap((all) => all.slice(0, 3));
const products = (await (await server.rider()).listFareProducts()).items;

const pick = (items, number) => items[number % items.length];

/** Each step is handed the rider's world and two random numbers. A refusal is a fair outcome. */
const STEPS = {
  topUp: (world, a, b) =>
    world.call('startTopUp', { networkCode: pick(NETWORK_CODES, a), amountIdr: 10_000 + b * 50 }),
  move(world, a, b) {
    const fromNetworkCode = pick(NETWORK_CODES, a);
    return world.call('moveMoney', {
      fromNetworkCode,
      toNetworkCode: otherNetwork(fromNetworkCode),
      amountIdr: 1 + b * 20,
    });
  },
  buy(world, a, b) {
    const { id, priceIdr } = pick(products, a);
    return world.call('buyTicket', {
      fareProductId: id,
      expectedPriceIdr: priceIdr,
      paidWith: pick(['balance', 'checkout'], b),
    });
  },
  refundTicket: (world, a) =>
    world.ticketIds.length && world.call('refundTicket', { id: pick(world.ticketIds, a) }),
  scan: (world, a, b) =>
    world.call('scan', { qr: pick(buses, a).qr, companions: b % 3, queued: b % 5 === 0 }),
  refundTrip: (world, a) =>
    world.tripIds.length &&
    world.call('refundTrip', { id: pick(world.tripIds, a), reason: 'Test' }, world.admin),
  refundTopUp: (world, a, b) =>
    world.payments.length &&
    world.call(
      'refundTopUp',
      { id: pick(world.payments, a).id, amountIdr: 1 + b * 10, reason: 'Test' },
      world.admin,
    ),
  abandon: (world, a) =>
    world.payments.length && world.call('abandonPayment', { id: pick(world.payments, a).id }),
  retry: (world, a) => world.calls.length && pick(world.calls, a)(),
  async paid(world, a) {
    const payment = world.payments.at(-1 - (a % 3));
    if (payment && (await server.webhook(payment)).ok) world.receivedIdr.set(payment.id, payment.amountIdr);
  },
  declined: (world, a) => world.payments.length && server.webhook(pick(world.payments, a), 'failed'),
  async wrongAmount(world, a, b) {
    const payment = pick(world.payments, a);
    if (payment)
      assert.equal((await server.webhook({ ...payment, amountIdr: payment.amountIdr + 1 + b })).status, 422);
  },
  async unsigned(world, a) {
    const payment = pick(world.payments, a);
    if (payment)
      await assert.rejects(server.anonymous.receivePaymentNotice({ ...payment, status: 'paid' }), {
        code: 'bad_signature',
      });
  },
  sweep: () => server.sweep(),
};

async function createWorld() {
  const [rider, admin] = [await server.rider(), await server.admin()];
  const first = await server.topUp(rider, 'jogja_bus', 30_000);
  const world = {
    rider,
    admin,
    payments: [first],
    ticketIds: [],
    tripIds: [],
    calls: [],
    receivedIdr: new Map([[first.id, 30_000]]),
  };

  world.call = async (name, input, client = rider) => {
    const idempotencyKey = randomUUID();
    const send = () =>
      client[name](input, { idempotencyKey }).catch((error) => {
        assert.ok(error.isAnswer, `${name}: ${error.message}`);
        return { refusal: error.code };
      });
    const answer = send();
    world.calls.push(async () =>
      assert.deepEqual(await send(), await answer, `${name} answered a retry differently`),
    );
    const { payment, ticket, trip } = await answer;
    if (payment) world.payments.push(payment);
    if (ticket?.id ?? payment?.refId) world.ticketIds.push(ticket?.id ?? payment.refId);
    if (trip) world.tripIds.push(trip.id);
  };
  return world;
}

/** What the provider took, by the test's own count, is held, spent or sent back. */
async function assertNoMoneyMadeOrLost({ rider, receivedIdr }) {
  const [pass, payments, tickets, trips] = await Promise.all([
    rider.getPass(),
    ...[rider.listPayments, rider.listTickets, rider.listTrips].map((list) =>
      readAllPages(list, { limit: 100 }),
    ),
  ]);
  const spentIdr =
    sumOf(
      tickets.filter((ticket) => ticket.status !== 'refunded'),
      (ticket) => ticket.priceIdr,
    ) +
    sumOf(
      trips.filter((trip) => trip.status === 'paid'),
      (trip) => trip.fareIdr,
    );
  const sentBackIdr = sumOf(payments, (payment) => payment.refundedIdr);
  assert.equal(pass.totalIdr + spentIdr + sentBackIdr, sumOf([...receivedIdr.values()], Number));
  assert.ok(pass.accounts.every((account) => account.balanceIdr >= 0));
}

test('no interleaving of payments, moves, purchases, refunds, scans and retries makes or loses money', async () => {
  const likelier = ['topUp', 'paid', 'paid', 'paid', 'buy', 'scan', 'retry'];
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), ...likelier), fc.nat(999), fc.nat(999));
  const moment = fc.record({
    together: fc.array(step, { minLength: 1, maxLength: 5 }),
    thenMinutes: fc.constantFrom(0, 0, 0, 1, 6, 31),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(moment, { minLength: 12, maxLength: 20 }), async (moments) => {
      const world = await createWorld();
      for (const { together, thenMinutes } of moments) {
        await Promise.all(together.map(([name, a, b]) => STEPS[name](world, a, b)));
        server.clock.advance(thenMinutes * MINUTE_MS);
      }
      await assertNoMoneyMadeOrLost(world);
      assert.deepEqual((await world.admin.checkBooks()).problems, []);
    }),
    { seed: Number(process.env.TEST_SEED ?? 20270106), numRuns: 20, endOnFailure: true },
  );
});
