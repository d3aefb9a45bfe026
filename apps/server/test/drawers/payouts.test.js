import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { HOUR_MS } from '@bus-ticket-running/rules';
import { claimOf, takeCash } from '../support/drawers.js';
import { refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const counter = async () => [await server.operator('cashier'), await server.operator('finance')];
const waitingOf = async (cashier) => (await cashier.listPayoutRequests({ status: 'waiting' })).items;

beforeEach(() => startNewDay(server));
afterEach(async () => assert.deepEqual((await (await server.admin()).checkBooks()).problems, []));

test('cash that was just recorded is paid out only once finance approves', async () => {
  const [[cashier, finance], rider] = [await counter(), await server.rider()];
  await takeCash(cashier, rider, 100_000);
  const { refund: claim } = await rider.deleteMe();
  await refused(cashier.payClaim(claim), 'approval_needed');
  await refused(cashier.payClaim(claim), 'approval_needed');
  assert.equal((await cashier.findClaim(claim)).paidAt, null);

  const waiting = await waitingOf(cashier);
  assert.deepEqual(
    waiting.map(({ amountIdr, cause }) => [amountIdr, cause]),
    [[100_000, 'recent']],
  );
  await finance.decidePayout({ id: waiting[0].id, status: 'approved' });
  await cashier.payClaim(claim);
  const { shift } = await cashier.getDrawer();
  assert.deepEqual([shift.takenIdr, shift.paidOutIdr], [100_000, 100_000]);
  await refused(finance.decidePayout({ id: waiting[0].id, status: 'declined' }), 'payout_paid');
});

test('after 48 hours up to Rp500,000 is paid at once, and more still waits', async () => {
  const [small, large] = [await claimOf(server, 500_000), await claimOf(server, 500_001)];
  server.clock.advance(48 * HOUR_MS - 1);
  const [cashier] = await counter();
  await refused(cashier.payClaim(small), 'approval_needed');
  server.clock.advance(1);
  await cashier.payClaim(small);
  await refused(cashier.payClaim(large), 'approval_needed');
  assert.deepEqual(
    (await waitingOf(cashier)).map(({ cause }) => cause),
    ['large'],
  );
});

test('a declined payout stays declined, at another counter and days later', async () => {
  const [[cashier, finance], claim] = [await counter(), await claimOf(server, 50_000)];
  await refused(cashier.payClaim(claim), 'approval_needed');
  const [{ id }] = await waitingOf(cashier);
  await finance.decidePayout({ id, status: 'declined' });

  server.clock.advance(72 * HOUR_MS);
  const [other, laterFinance] = await counter();
  await refused(other.payClaim(claim), 'payout_declined');
  await laterFinance.decidePayout({ id, status: 'approved' });
  await other.payClaim(claim);
});

test('a cashier who moves to finance cannot approve their own request', async () => {
  const [cashier] = await counter();
  await refused(cashier.payClaim(await claimOf(server, 50_000)), 'approval_needed');
  const [{ id }] = await waitingOf(cashier);
  await (await server.admin()).updateOperator({ id: cashier.id, role: 'finance' });
  await refused(cashier.decidePayout({ id, status: 'approved' }), 'own_cash');
});

/** Gives a function that credits a suspended rider's pass, and gives their claim as it then stands. */
async function suspendedRider() {
  const [admin, { id: userId, identifier }] = [await server.admin(), await server.rider()];
  await admin.suspendRider({ userId, reason: 'Sample reason' });
  return async (amountIdr) => {
    await admin.adjustBalance({
      userId,
      networkCode: 'jogja_bus',
      direction: 'credit',
      amountIdr,
      reason: 'Sample reason',
    });
    return (await server.rider({ identifier }).catch((error) => error)).details.refund;
  };
}

test('a large payout cannot be split between counters', async () => {
  const [credit, [first], [second]] = [await suspendedRider(), await counter(), await counter()];
  await first.payClaim(await credit(300_000));
  await refused(second.payClaim(await credit(300_000)), 'approval_needed');
});

test('an approval holds only for the amount that finance saw', async () => {
  const [credit, [cashier, finance]] = [await suspendedRider(), await counter()];
  await refused(cashier.payClaim(await credit(600_000)), 'approval_needed');
  await finance.decidePayout({ id: (await waitingOf(cashier))[0].id, status: 'approved' });
  await refused(cashier.payClaim(await credit(900_000)), 'approval_needed');
  assert.equal((await waitingOf(cashier))[0].amountIdr, 1_500_000);
});
