import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { localDate, WIB } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { riders } from '../support/community.js';
import { closeOwnShift, outcomeOf, takeCash } from '../support/drawers.js';
import { refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const MILLION = 1_000_000;
const problems = async () => (await (await server.admin()).checkBooks()).problems;
const counter = async () => [
  await server.operator('cashier'),
  await server.operator('finance'),
  await server.rider(),
];

async function fillDrawer(cashier) {
  const outcomes = (await riders(server, 7)).flatMap((rider) =>
    [1, 2].map(() => outcomeOf(takeCash(cashier, rider, MILLION))),
  );
  assert.deepEqual((await Promise.all(outcomes)).sort(), [
    ...Array(4).fill('drawer_full'),
    ...Array(10).fill('ok'),
  ]);
}

beforeEach(() => startNewDay(server));
afterEach(async () => assert.deepEqual(await problems(), []));

test('one account records no more than its drawer holds, however fast it tries', async () => {
  await fillDrawer(await server.operator('staff'));
});

test('nobody puts cash or a concession on their own pass', async () => {
  for (const operator of [await server.operator('staff'), await server.operator('admin')]) {
    await refused(takeCash(operator, operator, MILLION), 'own_pass');
    await refused(
      operator.grantConcession({ userId: operator.id, kind: 'senior', lastDate: '2199-01-01' }),
      'own_pass',
    );
  }
});

test('a closed shift counts against the limit until finance signs it off', async () => {
  const [cashier, finance, rider] = await counter();
  await fillDrawer(cashier);
  const { id } = await closeOwnShift(cashier, { countedIdr: 0 });
  await refused(takeCash(cashier, rider, 10_000), 'drawer_full');

  await finance.signOffShift({ id, receivedIdr: 10 * MILLION });
  await takeCash(cashier, rider, 10_000);
  const { shift, roomIdr } = await cashier.getDrawer();
  assert.deepEqual([shift.id === id, shift.takenIdr, roomIdr], [false, 10_000, 9_990_000]);
});

test('a shift closes with one count, and finance sees the difference and must explain it', async () => {
  const [cashier, finance, rider] = await counter();
  assert.equal((await cashier.getDrawer()).shift, null);
  await takeCash(cashier, rider, 80_000);
  const { id } = (await cashier.getDrawer()).shift;
  await refused(finance.signOffShift({ id, receivedIdr: 80_000 }), 'shift_open');
  await cashier.closeShift({ id, countedIdr: '175.000', floatIdr: 100_000 });
  await refused(cashier.closeShift({ id, countedIdr: 80_000 }), 'shift_closed');

  const [listed] = (await finance.listShifts({ status: 'closed' })).items;
  assert.deepEqual([listed.id, listed.expectedIdr, listed.differenceIdr], [id, 180_000, -5000]);
  await assert.rejects(finance.signOffShift({ id, receivedIdr: 170_000 }), { fields: { note: 'required' } });
  const signed = await finance.signOffShift({ id, receivedIdr: 170_000, note: 'Wrong change' });
  assert.deepEqual([signed.countedIdr, signed.differenceIdr], [175_000, -10_000]);
  await refused(finance.signOffShift({ id, receivedIdr: 180_000 }), 'shift_signed_off');
});

test('a cashier who moves to finance cannot sign off their own shift', async () => {
  const [cashier, , rider] = await counter();
  await takeCash(cashier, rider, 10_000);
  const { id } = await closeOwnShift(cashier, { countedIdr: 10_000 });
  await (await server.admin()).updateOperator({ id: cashier.id, role: 'finance' });
  await refused(cashier.signOffShift({ id, receivedIdr: 10_000 }), 'own_cash');
});

test('a cash refund leaves the drawer of whoever pays it, and drawers agree with the takings', async () => {
  const [[cashier, finance, rider], admin] = [await counter(), await server.operator('admin')];
  const { id } = await takeCash(cashier, rider, 75_000);
  for (const reason of ['Too much', 'Still too much'])
    await admin.refundTopUp({ id, amountIdr: 10_000, reason });

  const today = localDate(server.clock.now(), WIB);
  const { rows } = (await finance.getTakings({ from: today, to: today })).cash;
  for (const [operator, netIdr] of [
    [cashier, 75_000],
    [admin, -20_000],
  ]) {
    assert.equal((await operator.getDrawer()).shift.expectedIdr, netIdr);
    assert.equal(rows.find((row) => row.operatorId === operator.id).netIdr, netIdr);
  }
});

test('a top-up can be checked before the cash is asked for, which records nothing', async () => {
  const [cashier, , rider] = await counter();
  const check = () =>
    cashier.checkCashTopUp({ userId: rider.id, networkCode: 'bali_bus', amountIdr: MILLION });
  await check();
  await server.topUp(rider, 'jogja_bus', MILLION);
  await server.topUp(rider, 'jogja_bus', 10_000);
  await refused(check(), 'over_pass_limit');
  assert.equal((await cashier.getDrawer()).shift, null);
});

test('the books notice cash that was changed in a drawer', async () => {
  const [cashier, , rider] = await counter();
  const { id } = await takeCash(cashier, rider, 50_000);
  const change = (byIdr) =>
    sql`update cash_movements set delta_idr = delta_idr + ${byIdr} where ref_id = ${id}`.execute(server.db);
  await change(-1);
  assert.equal((await problems()).length, 2);
  await change(1);
});
