import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateSpan, DAY_MS, localDate, sumOf, WIB, WITA } from '@bus-ticket-running/rules';
import { parse } from 'csv-parse/sync';
import { createRace, enterRace } from '../support/events.js';
import { buy, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ CASH_PAYOUT_WAIT_HOURS: '0' });
const { clock } = server;

test('the takings account for every rupiah that changed hands, and their file lists each', async () => {
  startNewDay(server);
  const [admin, staff] = [await server.admin(), await server.operator('staff')];
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  const leaver = await server.rider({ balances: { bali_bus: 30_000 } });
  const cash = await staff.takeCashTopUp({ userId: rider.id, networkCode: 'jogja_bus', amountIdr: 75_000 });
  await admin.refundTopUp({ id: cash.id, amountIdr: 20_000, reason: 'Paid too much' });
  await server.webhook((await buy(rider, 'jogja_bus', 'day', { paidWith: 'checkout' })).payment);
  const race = await createRace(server, { name: '=Sample Race', refundPercent: 50 });
  await rider.cancelRegistration({ id: (await enterRace(server, rider, race)).id });
  const { payment: late } = await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 10_000 });
  await rider.abandonPayment(late);
  await server.webhook(late);
  await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 999_000 });
  const { refund: claim } = await leaver.deleteMe();

  const today = localDate(clock.now(), WIB);
  const period = { from: today, to: today };
  assert.equal((await admin.getTakings(period)).openClaimsIdr, 30_000);
  await staff.payClaim(claim);

  const { checkout, cash: drawers, events, openClaimsIdr } = await admin.getTakings(period);
  assert.deepEqual(
    checkout.rows.map((row) => [row.purpose, row.networkCode, row.receivedIdr, row.refundedIdr]),
    [
      ['topup', 'jogja_bus', 50_000, 0],
      ['topup', 'bali_bus', 30_000, 0],
      ['ticket', 'jogja_bus', 12_000, 0],
      ['event', null, 150_000, -75_000],
      ['late', 'jogja_bus', 10_000, -10_000],
    ],
  );
  assert.deepEqual(
    Object.fromEntries(
      drawers.rows.map((row) => [row.operatorId, [row.receivedIdr, row.refundedIdr, row.claimsPaidIdr]]),
    ),
    { [(await admin.getMe()).id]: [0, -20_000, 0], [staff.id]: [75_000, 0, -30_000] },
  );
  assert.deepEqual(
    events.rows.map((row) => [row.eventId, row.netIdr]),
    [[race.id, 75_000]],
  );
  assert.deepEqual([checkout.total.netIdr, drawers.total.netIdr, openClaimsIdr], [167_000, 25_000, 0]);

  const lines = parse(await admin.exportTakings(period), { bom: true, columns: true });
  const sumFor = (method) =>
    sumOf(
      lines.filter((line) => line.Method === method),
      (line) => Number(line['Amount (IDR)']),
    );
  assert.deepEqual([lines.length, sumFor('Checkout'), sumFor('Cash')], [10, 167_000, 25_000]);
  const fee = lines.find((line) => line.For === 'Event');
  assert.match(fee.Description, /^'=Sample Race/);

  const { items } = await admin.listAllPayments({ providerRef: fee['Payment reference'] });
  assert.equal(items.length, 1);
  const { refunds } = await admin.getAnyPayment({ id: items[0].id });
  assert.deepEqual(
    refunds.map(({ amountIdr, reason }) => [amountIdr, reason]),
    [[75_000, 'entry_cancelled']],
  );
});

test("on a network's clock the takings match its report, and a later refund leaves a closed day alone", async () => {
  const date = localDate(clock.now() + 2 * DAY_MS, WITA);
  const period = { from: date, to: date };
  clock.set(dateSpan(date, date, WITA).until - 1);
  const rider = await server.rider();
  const topUp = await server.topUp(rider, 'bali_bus', 20_000);
  clock.advance(1);
  await server.topUp(rider, 'bali_bus', 10_000);
  const admin = await server.admin();
  await admin.refundTopUp({ id: topUp.id, amountIdr: 5000, reason: 'Asked for it' });

  const netOn = async (zone) => (await admin.getTakings({ ...period, zone })).checkout.total.netIdr;
  const { total } = await admin.getFinanceReport({ ...period, networkCode: 'bali_bus' });
  assert.deepEqual([total.topUpsIdr, await netOn('WITA'), await netOn('WIB')], [20_000, 20_000, 25_000]);
});
