import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, localDate, monthSpan, WIB, WITA } from '@bus-ticket-running/rules';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { balancesOf, buy, readAllPages, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const [[jogjaBus, secondBus], [baliBus]] = [
  await server.validators('jogja_bus'),
  await server.validators('bali_bus'),
];
const toBali = (amountIdr) => ({ fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr });

test("a day's report accounts for every rupiah, and its CSV says the same", async () => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  startNewDay(server);
  const [admin, staff] = [await server.admin(), await server.operator('staff')];
  const topUp = await server.topUp(rider, 'jogja_bus', 50_000);
  await staff.takeCashTopUp({ userId: rider.id, networkCode: 'jogja_bus', amountIdr: 20_000 });
  await rider.moveMoney(toBali(25_000));
  await rider.moveMoney({ fromNetworkCode: 'bali_bus', toNetworkCode: 'jogja_bus', amountIdr: 5000 });
  await rider.scan(jogjaBus);
  await rider.scan(baliBus);
  await admin.refundTrip({ id: (await rider.scan(secondBus)).trip.id, reason: 'Broke down' });
  await rider.refundTicket((await buy(rider, 'jogja_bus', 'day')).ticket);
  await buy(rider, 'jogja_bus', 'multi');
  for (const type of ['day', 'single'])
    await server.webhook((await buy(rider, 'jogja_bus', type, { paidWith: 'checkout' })).payment);
  await rider.refundTicket((await rider.listTickets()).items[0]);
  await admin.refundTopUp({ id: topUp.id, amountIdr: 7000, reason: 'Asked for it' });
  await admin.adjustBalance({
    userId: rider.id,
    networkCode: 'jogja_bus',
    direction: 'debit',
    amountIdr: 100,
    reason: 'Counted twice',
  });
  const late = (await buy(rider, 'jogja_bus', 'day', { paidWith: 'checkout' })).payment;
  await rider.abandonPayment(late);
  await server.webhook(late);

  const today = localDate(clock.now(), WIB);
  const query = { networkCode: 'jogja_bus', from: today, to: today };
  const expected = {
    period: today,
    openingIdr: 10_000,
    topUpsIdr: 50_000,
    counterTopUpsIdr: 20_000,
    movedInIdr: 5000,
    movedOutIdr: -25_000,
    faresIdr: -7000,
    ticketsIdr: -39_000,
    refundsInIdr: 15_500,
    refundsOutIdr: -7000,
    adjustmentsIdr: -100,
    claimsIdr: 0,
    closingIdr: 22_400,
    checkoutTicketsIdr: 15_500,
    checkoutTicketRefundsIdr: -3500,
    claimsPaidIdr: 0,
    owedToOtherNetworkIdr: 20_000,
    eventTickets: 0,
    eventTicketRides: 0,
    salesIdr: 42_500,
    owedRefundsInIdr: 0,
    withdrawalsIdr: 0,
  };
  assert.deepEqual((await admin.getFinanceReport(query)).rows, [expected]);
  const bali = (await admin.getFinanceReport({ ...query, networkCode: 'bali_bus' })).total;
  assert.deepEqual([bali.closingIdr, bali.owedToOtherNetworkIdr], [15_600, -20_000]);
  assert.deepEqual(await balancesOf(rider), { jogja_bus: 22_400, bali_bus: 15_600 });

  await admin.updateNetwork({ code: 'jogja_bus', name: '=SUM(A1)' });
  const [, row] = parse(await admin.exportFinanceReport(query), { bom: true });
  assert.deepEqual(row, ["'=SUM(A1)", ...Object.values(expected).map(String)]);

  startNewDay(server);
  await rider.scan(jogjaBus);
  await server.topUp(rider, 'jogja_bus', 10_000);
  assert.deepEqual(
    (await (await server.admin()).getFinanceReport(query)).rows,
    [expected],
    'a closed day stays as it was',
  );
});

test("a month ends at each network's own midnight, in the report and the statement alike", async () => {
  const month = localDate(clock.now() + 40 * DAY_MS, WIB).slice(0, 7);
  clock.set(monthSpan(month, WITA).until - 1);
  const rider = await server.rider({ balances: { jogja_bus: 10_000, bali_bus: 20_000 } });
  clock.advance(1);
  await rider.moveMoney(toBali(1000));

  const { networks } = await rider.summariseStatement({ month });
  assert.deepEqual(networks, [
    { networkCode: 'bali_bus', openingIdr: 0, inIdr: 20_000, outIdr: 0, closingIdr: 20_000 },
    { networkCode: 'jogja_bus', openingIdr: 0, inIdr: 10_000, outIdr: 1000, closingIdr: 9000 },
  ]);
  assert.deepEqual(
    (await rider.listStatement({ month })).items.map((entry) => entry.kind),
    ['move_out', 'top_up', 'top_up'],
  );
  const nextDay = localDate(clock.now(), WITA);
  assert.equal(
    (await rider.summariseStatement({ month: nextDay.slice(0, 7) })).networks[0].openingIdr,
    20_000,
  );

  const admin = await server.admin();
  const { rows } = await admin.getFinanceReport({
    networkCode: 'bali_bus',
    from: `${month}-01`,
    to: nextDay,
    by: 'month',
  });
  assert.deepEqual(
    rows.map((row) => [row.period, row.topUpsIdr, row.movedInIdr]),
    [
      [month, 20_000, 0],
      [nextDay.slice(0, 7), 0, 1000],
    ],
  );
  assert.equal(rows[1].openingIdr, rows[0].closingIdr);
  await refused(
    admin.getFinanceReport({ networkCode: 'bali_bus', from: '2027-01-01', to: '2028-06-01' }),
    'invalid_input',
  );
});

test('a statement pages without gaps, and each balance follows from the one before', async () => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  await Promise.all(Array.from({ length: 12 }, (_, turn) => rider.moveMoney(toBali(100 + turn))));
  const entries = await readAllPages(rider.listStatement, { limit: 4 });
  assert.equal(new Set(entries.map((entry) => entry.id)).size, 25);
  const running = { bali_bus: 0, jogja_bus: 0 };
  for (const entry of entries.reverse())
    assert.equal(entry.balanceAfterIdr, (running[entry.networkCode] += entry.deltaIdr));
  assert.deepEqual(running, await balancesOf(rider));
  for (const cursor of ['nonsense', Buffer.from('["a","b"]').toString('base64url')]) {
    await assert.rejects(rider.listStatement({ cursor }), { status: 400, fields: { cursor: 'cursor' } });
  }
});

describe('at the counter', () => {
  test('cash is a paid payment with the name of who took it', async () => {
    const [admin, staff] = [await server.admin(), await server.operator('staff')];
    await server.rider({ identifier: '+6281200001111' });
    const { user } = await staff.findRider({ identifier: '0812-0000-1111' });
    const payment = await staff.takeCashTopUp({
      userId: user.id,
      networkCode: 'bali_bus',
      amountIdr: 'Rp 25.000',
    });
    const { status, method, recordedByName } = await admin.getAnyPayment(payment);
    assert.deepEqual([status, method, recordedByName], ['paid', 'counter', 'Sample staff']);
    assert.equal((await staff.getRider({ userId: user.id })).pass.totalIdr, 25_000);
    await refused(staff.findRider({ identifier: 'nobody@example.test' }), 'not_found');
  });

  test('a top-up is refunded only up to its amount and what is left of it', async () => {
    const [admin, rider] = [await server.admin(), await server.rider({ balances: { jogja_bus: 10_000 } })];
    const { id } = await server.topUp(rider, 'jogja_bus', 20_000);
    const refund = (amountIdr) => admin.refundTopUp({ id, amountIdr, reason: 'Asked for it' });
    await refused(refund(20_001), 'refund_too_large');
    await rider.moveMoney(toBali(15_000));
    await refused(refund(15_001), 'insufficient_balance');
    const { status, refundedIdr, refundableIdr } = await refund(15_000);
    assert.deepEqual([status, refundedIdr, refundableIdr], ['paid', 15_000, 5000]);
  });
});

describe('the books', () => {
  const BREAKS = {
    'a balance': (id, by) =>
      sql`update pass_accounts set balance_idr = balance_idr + ${by} where user_id = ${id}`,
    'a debt': (id, by) => sql`update pass_accounts set owed_idr = owed_idr + ${by} where user_id = ${id}`,
    points: (id, by) => sql`update users set points = points + ${by} where id = ${id}`,
    XP: (id, by) => sql`update users set xp = xp + ${by} where id = ${id}`,
    'a top-up': (id, by) =>
      sql`update payments set amount_idr = amount_idr + ${by} where user_id = ${id} and purpose = 'topup'`,
    "a ticket's payment": (id, by) =>
      sql`update payments set amount_idr = amount_idr + ${by} where user_id = ${id} and purpose = 'ticket'`,
    'a refund': (id, by) =>
      sql`update payments set refunded_idr = refunded_idr + ${by} where user_id = ${id}`,
    'a fare': (id, by) =>
      sql`update trips set fare_idr = fare_idr + ${by}, holder_fare_idr = holder_fare_idr + ${by} where user_id = ${id}`,
    "a trip's points": (id, by) =>
      sql`update trips set points_earned = points_earned + ${by} where user_id = ${id}`,
    "a ticket's rides": (id, by) =>
      sql`update tickets set rides_taken = rides_taken + ${by} where user_id = ${id}`,
    "a ticket's price": (id, by) =>
      sql`update tickets set price_idr = price_idr + ${by} where user_id = ${id} and paid_with = 'balance'`,
  };

  test('fail when any row is changed by hand', async () => {
    const [admin, rider] = [await server.admin(), await server.rider({ balances: { jogja_bus: 50_000 } })];
    await rider.scan(jogjaBus);
    await buy(rider, 'jogja_bus', 'multi');
    await server.webhook((await buy(rider, 'jogja_bus', 'day', { paidWith: 'checkout' })).payment);
    for (const [name, change] of Object.entries(BREAKS)) {
      await change(rider.id, 1).execute(server.db);
      assert.equal((await admin.checkBooks()).balanced, false, name);
      await change(rider.id, -1).execute(server.db);
    }
    assert.equal((await admin.checkBooks()).balanced, true);
  });

  test('cannot be rewritten', async () => {
    for (const table of ['moneyLedger', 'pointsLedger', 'auditLog']) {
      await assert.rejects(server.db.deleteFrom(table).execute(), /append-only/);
    }
    await assert.rejects(server.db.updateTable('moneyLedger').set({ deltaIdr: 1 }).execute(), /append-only/);
  });
});
