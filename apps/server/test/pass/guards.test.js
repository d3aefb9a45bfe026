import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import pg from 'pg';
import { book, publishAttraction } from '../support/attractions.js';
import { buy, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const [bus] = await server.validators('jogja_bus');
const admins = [await server.admin(), await server.operator('admin')];
const [admin] = admins;
const reason = 'Sample reason';

const fundedRider = () => server.rider({ balances: { jogja_bus: 100_000 } });
const nearlyFullRider = () => server.rider({ balances: { jogja_bus: 1_000_000, bali_bus: 950_000 } });
const totalOf = async (rider) => (await rider.getPass()).totalIdr;

async function countWaiting() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
    server.db,
  );
  return rows.length;
}

/**
 * Has both admins make one call about a rider, and gives how they ended. On PostgreSQL the rider is kept
 * locked until both wait, so that the race always happens. The embedded database runs one at a time.
 */
async function race(rider, call) {
  const callBoth = async () =>
    (await Promise.allSettled(admins.map(call))).map((result) => result.reason?.code ?? 'ok').sort();
  if (!server.settings.databaseUrl) return callBoth();

  const holder = new pg.Client(server.settings.databaseUrl);
  await holder.connect();
  await holder.query('begin');
  await holder.query('select from users where id = $1 for no key update', [rider.id]);
  const endings = callBoth();
  const haveEnded = () => Promise.race([endings, sleep(10)]);
  while ((await countWaiting()) < admins.length && !(await haveEnded()));
  await holder.end();
  return endings;
}

describe('two operators at once', () => {
  test('refund a ticket once', async () => {
    const rider = await fundedRider();
    const { id } = (await buy(rider, 'jogja_bus', 'day')).ticket;
    assert.deepEqual(await race(rider, (one) => one.refundRiderTicket({ id, reason })), [
      'already_refunded',
      'ok',
    ]);
    assert.equal(await totalOf(rider), 100_000);
  });

  test('refund a ride once', async () => {
    const rider = await fundedRider();
    const { id } = (await rider.scan(bus)).trip;
    assert.deepEqual(await race(rider, (one) => one.refundTrip({ id, reason })), ['already_refunded', 'ok']);
    assert.equal(await totalOf(rider), 100_000);
  });

  test('cannot take cash past the limit of a pass', async () => {
    const rider = await nearlyFullRider();
    const cash = { userId: rider.id, networkCode: 'bali_bus', amountIdr: 50_000 };
    assert.deepEqual(await race(rider, (one) => one.takeCashTopUp(cash)), ['ok', 'over_pass_limit']);
  });
});

test('the limit of a pass holds for a correction, and leaves out a ticket that awaits payment', async () => {
  const rider = await nearlyFullRider();
  await buy(rider, 'jogja_bus', 'day', { paidWith: 'checkout' });
  const credit = { userId: rider.id, networkCode: 'bali_bus', direction: 'credit', reason };
  await refused(admin.adjustBalance({ ...credit, amountIdr: 50_001 }), 'over_pass_limit');
  assert.equal((await admin.adjustBalance({ ...credit, amountIdr: 50_000 })).pass.totalIdr, 2_000_000);
});

test('part refunds of a top-up never add up to more than was paid', async () => {
  const rider = await fundedRider();
  const { id } = await server.topUp(rider, 'jogja_bus', 50_000);
  await admin.refundTopUp({ id, amountIdr: 30_000, reason });
  await refused(admin.refundTopUp({ id, amountIdr: 20_001, reason }), 'refund_too_large');
  assert.equal((await admin.refundTopUp({ id, amountIdr: 20_000, reason })).status, 'refunded');
});

test('a refunded ride takes back only the points that are left', async () => {
  const rider = await fundedRider();
  const { trip } = await rider.scan(bus);
  await book(server, rider, await publishAttraction(server, { offer: { pricePoints: 7 } }));
  await admin.refundTrip({ id: trip.id, reason });
  const { points, xp } = await rider.getMe();
  assert.deepEqual([points, xp], [0, 0]);
});

test('the statement dates a late-settled fare at its ride', async () => {
  const rider = await fundedRider();
  const { idempotencyKey, body } = rider.signScan({ qr: bus.qr }, server.clock.now());
  server.clock.advance(HOUR_MS);
  await rider.scan({ ...body, queued: true }, { idempotencyKey });
  const [fare] = (await rider.getPass()).recentEntries;
  assert.deepEqual([fare.kind, fare.occurredAt], ['fare', body.scannedAt]);
});
