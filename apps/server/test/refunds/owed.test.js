import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { localDate, WIB } from '@bus-ticket-running/rules';
import { createRace, holdPlace } from '../support/events.js';
import { openCheckout, startTestGateway } from '../support/gateway.js';
import { BANK_ACCOUNT, enterFreshCode } from '../support/refunds.js';
import { balancesOf, inboxOf, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const gateway = await startTestGateway({ provider: 'midtrans' });
const server = await startSuiteServer(gateway.environment);
after(gateway.close);

async function pay({ payment }, channel) {
  await openCheckout(payment);
  await gateway.settle(payment.providerRef, 'paid', { channel });
  return payment;
}

/** Runners who paid Rp150,000 by bank transfer days ago, for a race cancelled since. Each has its `refund`. */
async function owedRunners(count) {
  const race = await createRace(server);
  const runners = await Promise.all(Array.from({ length: count }, () => server.rider()));
  for (const runner of runners) await pay(await holdPlace(runner, race), 'bank_transfer');
  startNewDay(server);
  startNewDay(server);
  await (await server.admin()).cancelEvent({ id: race.id, message: 'Flooded course' });
  await server.sweep();
  await server.sweep();
  for (const runner of runners) {
    await enterFreshCode(server, runner);
    runner.refund = { id: (await runner.listRefunds()).items[0].id };
  }
  return runners;
}

const today = () => ({ from: localDate(server.clock.now(), WIB), to: localDate(server.clock.now(), WIB) });
const toPass = (runner) => runner.takeRefundToPass({ ...runner.refund, networkCode: 'jogja_bus' });
const toAccount = (runner, account) =>
  runner.takeRefundToAccount({ ...runner.refund, ...BANK_ACCOUNT, ...account });
const credit = async (rider, amountIdr) =>
  (await server.admin()).adjustBalance({
    userId: rider.id,
    networkCode: 'bali_bus',
    direction: 'credit',
    amountIdr,
    reason: 'Sample reason',
  });

test('owed refunds are paid in each way, and the reports follow the money', async () => {
  const [byPass, byCash, byBank, undecided] = await owedRunners(4);
  const [finance, cashier] = [await server.operator('finance'), await server.operator('cashier')];
  await toPass(byPass);
  const { claimCode } = await byCash.takeRefundAtCounter(byCash.refund);
  await refused(cashier.payRefundInCash({ ...undecided.refund, claimCode }), 'not_found');
  await cashier.payRefundInCash({ ...byCash.refund, claimCode });
  await toAccount(byBank, { number: '+62 812-3456-7890', holder: '=Sample' });
  const batch = await finance.startTransfers();
  assert.match(await finance.exportTransfers(batch), /BCA,081234567890,'=Sample,150000/);
  await finance.markTransferPaid({ ...byBank.refund, batchId: batch.id, reference: 'TRF-1' });
  assert.equal((await byBank.getRefund(byBank.refund)).reference, 'TRF-1');
  for (const runner of [byPass, byCash, byBank]) await refused(toPass(runner), 'refund_not_owed');

  const { checkout, cash, transfers, events, ...open } = await finance.getTakings(today());
  assert.deepEqual(
    [checkout, cash, transfers, events].map(({ total }) => total.netIdr),
    [0, -150_000, -150_000, -600_000],
  );
  assert.deepEqual([open.owedRefundsIdr, open.unsentRefundsIdr], [150_000, 0]);
  assert.match(await finance.exportTakings(today()), /Refund,Transfer,Event,[^\n]*-150000/);
  const { total } = await finance.getFinanceReport({ networkCode: 'jogja_bus', ...today() });
  assert.deepEqual(
    [total.owedRefundsInIdr, total.closingIdr - total.openingIdr, total.salesIdr],
    [150_000, 150_000, 0],
  );
});

test('a refund is paid once however the rider, two cashiers and finance race', async () => {
  const runners = await owedRunners(8);
  const [finance, ...cashiers] = await Promise.all(
    ['finance', 'cashier', 'cashier'].map((role) => server.operator(role)),
  );
  for (const [turn, runner] of runners.entries()) {
    const { claimCode } = await runner.takeRefundAtCounter(runner.refund);
    if (turn % 2) await toAccount(runner);
    async function transfer() {
      const batch = await finance.startTransfers();
      // Whatever is in a batch the bank pays, so it must be possible to mark it.
      await finance
        .markTransferPaid({ ...runner.refund, batchId: batch.id, reference: 'TRF' })
        .catch(({ code }) => assert.fail(code));
    }
    const inCash = cashiers.map((cashier) => () => cashier.payRefundInCash({ ...runner.refund, claimCode }));
    const ways = [() => toPass(runner), transfer, inCash[0], transfer, inCash[1]];
    const outcomes = await Promise.allSettled(ways.map((_, index) => ways[(index + turn) % ways.length]()));
    assert.equal(outcomes.filter(({ status }) => status === 'fulfilled').length, 1);
    assert.deepEqual(
      outcomes.filter(({ reason }) => reason && !reason.isAnswer),
      [],
    );
  }
});

test('a transfer at the bank cannot be redirected, and one that fails is chosen again', async () => {
  const [runner] = await owedRunners(1);
  const finance = await server.operator('finance');
  await assert.rejects(toAccount(runner, { number: '12x' }), { fields: { number: 'account_number' } });
  await toAccount(runner);
  const first = { ...runner.refund, batchId: (await finance.startTransfers()).id };
  await refused(toPass(runner), 'refund_at_bank');
  await refused(toAccount(runner, { number: '9999999999' }), 'refund_at_bank');
  await finance.markTransferFailed(first);
  assert.equal((await inboxOf(runner)).at(-1), 'refund_transfer_failed');

  await toAccount(runner, { number: '9999999999' });
  const { id: batchId } = await finance.startTransfers();
  await refused(finance.markTransferFailed(first), 'refund_changed');
  await runner.deleteMe();
  assert.match(await finance.exportTransfers({ id: batchId }), /9999999999/);
  const paid = await finance.markTransferPaid({ ...runner.refund, batchId, reference: 'TRF-2' });
  assert.deepEqual([paid.status, paid.account], ['paid_out', null]);
});

test('a phone left signed in cannot send money elsewhere, and a full pass takes no refund', async () => {
  const [runner] = await owedRunners(1);
  startNewDay(server);
  await credit(runner, 1_900_000);
  await refused(toAccount(runner), 'code_needed');
  await refused(runner.takeRefundAtCounter(runner.refund), 'code_needed');
  await refused(runner.withdrawBalance({ amountIdr: 1_900_000 }), 'code_needed');
  await refused(toPass(runner), 'over_pass_limit');
});

test("a refund that fails after its account was deleted is collected with the deletion's code", async () => {
  const rider = await server.rider();
  await pay(await holdPlace(rider, await createRace(server, { refundPercent: 100 })), 'bank_transfer');
  const { claimCode } = await rider.previewDeletion();
  assert.equal((await rider.deleteMe()).openRefundsIdr, 150_000);
  await server.sweep();
  startNewDay(server);
  startNewDay(server);
  const cashier = await server.operator('cashier');
  const [{ id }] = (await cashier.findCounterRefunds({ claimCode })).items;
  await cashier.payRefundInCash({ id, claimCode });
  assert.equal((await server.anonymous.getClaimStatus({ claimCode })).openRefundsIdr, 0);
});

test('a withdrawal goes back the way it came where it can, once, and the rest is owed', async () => {
  startNewDay(server);
  const rider = await server.rider();
  const byWallet = await pay(
    await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 50_000 }),
    'gopay',
  );
  await pay(await rider.startTopUp({ networkCode: 'bali_bus', amountIdr: 20_000 }), 'bank_transfer');
  await rider.moveMoney({ fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr: 30_000 });
  await credit(rider, 5000);
  await refused(rider.withdrawBalance({ amountIdr: 70_000 }), 'balance_changed');
  await Promise.allSettled([1, 2].map(() => rider.withdrawBalance({ amountIdr: 75_000 })));
  await server.sweep();

  const { items } = await rider.listRefunds();
  assert.deepEqual(
    items.map(({ amountIdr, status }) => [amountIdr, status]),
    [
      [5000, 'owed'],
      [50_000, 'returned'],
      [20_000, 'owed'],
    ],
  );
  assert.equal(gateway.checkouts.get(byWallet.providerRef).refundedIdr, 50_000);
  assert.deepEqual(await balancesOf(rider), { jogja_bus: 0, bali_bus: 0 });
  const { total } = await (await server.admin()).getFinanceReport({ networkCode: 'bali_bus', ...today() });
  assert.deepEqual([total.withdrawalsIdr, total.closingIdr], [-5000, total.openingIdr]);
});

test('cash that just came in is withdrawn in cash only once finance approves, from the drawer', async () => {
  const [rider, cashier, finance] = [
    await server.rider(),
    await server.operator('cashier'),
    await server.operator('finance'),
  ];
  await cashier.takeCashTopUp({ userId: rider.id, networkCode: 'bali_bus', amountIdr: 40_000 });
  const [{ id }] = (await rider.withdrawBalance({ amountIdr: 40_000 })).refunds;
  const { claimCode } = await rider.takeRefundAtCounter({ id });
  await refused(cashier.payRefundInCash({ id, claimCode }), 'approval_needed');
  const [request] = (await finance.listPayoutRequests({ status: 'waiting' })).items;
  await finance.decidePayout({ id: request.id, status: 'approved' });
  await cashier.payRefundInCash({ id, claimCode });
  assert.equal((await cashier.getDrawer()).shift.paidOutIdr, 40_000);
});

test('the books notice a refund that is owed though it reached a pass', async () => {
  const [runner] = await owedRunners(1);
  const { status, way, settledAt } = await toPass(runner);
  const change = (fields) =>
    server.db.updateTable('refunds').set(fields).where('id', '=', runner.refund.id).execute();
  await change({ status: 'owed', way: null, settledAt: null });
  const { problems } = await (await server.admin()).checkBooks();
  await change({ status, way, settledAt });
  assert.deepEqual(
    problems.map(({ id }) => id),
    [runner.refund.id],
  );
});
