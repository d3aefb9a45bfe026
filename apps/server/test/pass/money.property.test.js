import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS, NETWORK_CODES, otherNetwork, sumOf } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { BANK_ACCOUNT, enterFreshCode, oweRefund } from '../support/refunds.js';
import { readAllPages, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const buses = (await Promise.all(NETWORK_CODES.map(server.validators))).flatMap((all) => all.slice(0, 3));
const products = (await (await server.rider()).listFareProducts()).items;

const pick = (items, number) => items[number % items.length];

/** The refunds that the provider really made. It refuses some, and ends others late. */
const returnedIds = new Set();
const lateAnswers = new Map();
function report(id, word) {
  if (word === 'succeeded') returnedIds.add(id);
  return word;
}
server.gateway.askRefund = async (id) => report(id, lateAnswers.get(id));
server.gateway.refund = async ({ id, amountIdr }) => {
  const fates = [['succeeded'], ['pending', 'succeeded'], ['pending', 'failed']];
  const [now, later] = fates[amountIdr % 7] ?? ['failed'];
  lateAnswers.set(id, later);
  return report(id, now);
};

/** Mostly a refund that is owed, and otherwise any. */
const withRefund = (act) => async (world, a, b) => {
  const { items } = await world.rider.listRefunds();
  const refund = pick(
    items.filter(({ status }) => status === 'owed' || b % 5 === 0),
    a,
  );
  if (refund) await act(world, refund.id, b);
};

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
  async withdraw(world) {
    const { totalIdr } = await world.rider.getPass();
    if (totalIdr > 0) await world.call('withdrawBalance', { amountIdr: totalIdr });
  },
  refundToPass: withRefund((world, id, b) =>
    world.call('takeRefundToPass', { id, networkCode: pick(NETWORK_CODES, b) }),
  ),
  refundInCash: withRefund(async (world, id) => {
    const { claimCode } = await world.call('takeRefundAtCounter', { id });
    const paid = claimCode && (await world.call('payRefundInCash', { id, claimCode }, world.admin));
    if (paid?.status === 'paid_out') world.handedOverIdr += paid.amountIdr;
  }),
  refundByBank: withRefund(async (world, id, b) => {
    await world.call('takeRefundToAccount', { id, ...BANK_ACCOUNT });
    const { id: batchId, totalIdr } = await world.call('startTransfers', {}, world.admin);
    if (!batchId) return;
    const isSent = b % 4 > 0;
    if (isSent) world.handedOverIdr += totalIdr;
    const { items } = await world.admin.listAllRefunds({ stage: 'at_bank' });
    for (const refund of items.filter((item) => item.batchId === batchId)) {
      const transfer = { id: refund.id, batchId, reference: 'Test' };
      await world.call(isSent ? 'markTransferPaid' : 'markTransferFailed', transfer, world.admin);
    }
  }),
};

async function createWorld() {
  const [rider, admin] = [await server.rider(), await server.admin()];
  const first = await server.topUp(rider, 'jogja_bus', 30_000);
  const owed = await oweRefund(server, rider, 10_000);
  const world = {
    rider,
    admin,
    payments: [first],
    ticketIds: [],
    tripIds: [],
    calls: [],
    handedOverIdr: 0,
    receivedIdr: new Map([
      [first.id, 30_000],
      [owed.id, 10_000],
    ]),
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
    return answer;
  };
  return world;
}

/** What the provider took, by the test's own count, is held, spent, sent back or still owed. */
async function assertNoMoneyMadeOrLost({ rider, receivedIdr, handedOverIdr }) {
  const [pass, refunds, tickets, trips] = await Promise.all([
    rider.getPass(),
    ...[rider.listRefunds, rider.listTickets, rider.listTrips].map((list) =>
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
  const sumOfRefunds = (isCounted) => sumOf(refunds.filter(isCounted), (refund) => refund.amountIdr);
  const sentBackIdr =
    sumOfRefunds(({ id, status }) => returnedIds.has(id) || status === 'sending') + handedOverIdr;
  const owedIdr = sumOfRefunds(({ status }) => status === 'owed');
  assert.equal(pass.totalIdr + spentIdr + sentBackIdr + owedIdr, sumOf([...receivedIdr.values()], Number));
  assert.ok(pass.accounts.every((account) => account.balanceIdr >= 0));
}

test('no interleaving of payments, moves, purchases, refunds, withdrawals, scans and retries makes or loses money', async () => {
  const likelier = ['topUp', 'paid', 'paid', 'paid', 'buy', 'scan', 'retry', 'refundTopUp'];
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
        if (thenMinutes > 15) await enterFreshCode(server, world.rider);
      }
      await assertNoMoneyMadeOrLost(world);
      assert.deepEqual((await world.admin.checkBooks()).problems, []);
    }),
    { seed: Number(process.env.TEST_SEED ?? 20270106), numRuns: 20, endOnFailure: true },
  );
  const ways = await server.db
    .selectFrom('refunds')
    .select('way')
    .distinct()
    .where('status', '=', 'paid_out')
    .execute();
  assert.equal(ways.length, 3, 'refunds were paid in every way');
});
