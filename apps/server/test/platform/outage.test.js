import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { startPostgres } from '../../../../scripts/support/postgres.js';
import { startTestServer } from '../support/server.js';
import { listenAs } from '../support/socket.js';

const UNAVAILABLE = { code: 'unavailable', status: 503, isAnswer: false };

async function timed(promise) {
  const start = performance.now();
  await promise;
  return performance.now() - start;
}

describe('a PostgreSQL in trouble', { skip: !process.env.TEST_DATABASE_URL && 'needs PostgreSQL' }, () => {
  let postgres, server, bus;
  before(async () => {
    // One of its own, as the others' must stay up.
    postgres = await startPostgres();
    server = await startTestServer({ DATABASE_URL: postgres.url, LOG_LEVEL: 'silent' });
    [bus] = await server.validators('jogja_bus');
  });
  after(() => server.close().finally(postgres.stop));

  const newRider = () => server.rider({ balances: { jogja_bus: 10_000 } });
  const scanOnce = (rider) => rider.scan(bus, { idempotencyKey: 'one' });
  const everyCallFails = (rider) =>
    Promise.all(
      [
        scanOnce(rider),
        rider.getPass(),
        rider.startTopUp({ networkCode: 'bali_bus', amountIdr: 10_000 }),
        server.anonymous.refreshSession(rider.session),
        server.anonymous.getHealth(),
      ].map((call) => assert.rejects(call, UNAVAILABLE)),
    );

  async function expectRecovery(rider, socket) {
    await socket.hearUntil((message) => message.type === 'ready');
    assert.equal((await scanOnce(rider)).balanceIdr, 6500);
    await socket.hearUntil((message) => message.resource === 'pass');
    assert.equal((await rider.listTrips()).items.length, 1);
  }

  test('while it is down calls fail at once, and afterwards calls and sockets work unaided', async () => {
    const rider = await newRider();
    const socket = await listenAs(server.url, rider);
    await postgres.crash();
    assert.ok((await timed(everyCallFails(rider))) < 1000);
    assert.equal((await fetch(`${server.url}/health`)).headers.get('retry-after'), '1');
    await postgres.start();
    await expectRecovery(rider, socket);
  });

  test('while it hangs the first calls fail within seconds, and later ones at once', async (t) => {
    const rider = await newRider();
    const socket = await listenAs(server.url, rider);
    postgres.freeze();
    t.after(postgres.thaw);
    const [firstMs, laterMs] = [await timed(everyCallFails(rider)), await timed(everyCallFails(rider))];
    t.diagnostic(`first ${Math.round(firstMs)} ms, later ${Math.round(laterMs)} ms`);
    assert.ok(firstMs < 7000 && laterMs < 1000);
    postgres.thaw();
    await expectRecovery(rider, socket);
  });

  async function connectBeside(t) {
    const client = new pg.Client(postgres.url);
    await client.connect();
    t.after(() => client.end());
    return client;
  }

  test('while it is read-only, reads work and writes are to be tried again', async (t) => {
    const [rider, operator] = [await newRider(), await connectBeside(t)];
    async function setReadOnly(value) {
      await operator.query(`alter system set default_transaction_read_only = ${value}`);
      await operator.query('select pg_reload_conf()');
      // Every backend is signalled at once, and reads the settings before its next statement.
      const show = 'show default_transaction_read_only';
      while ((await operator.query(show)).rows[0].default_transaction_read_only !== value) await sleep(10);
    }
    await setReadOnly('on');
    await assert.rejects(scanOnce(rider), UNAVAILABLE);
    assert.equal((await rider.getPass()).totalIdr, 10_000);
    await setReadOnly('off');
    assert.equal((await scanOnce(rider)).status, 'ok');
  });

  test('a connection that goes silent alone is given up', async () => {
    await assert.rejects(server.db.fetch('select pg_sleep(60)', []), { name: 'Outage' });
    assert.equal((await scanOnce(await newRider())).status, 'ok');
  });

  test("a lock that is never let go fails its rider's calls, and nobody else's", async (t) => {
    const [stuck, other] = [await newRider(), await newRider()];
    const holder = await connectBeside(t);
    await holder.query('begin');
    await holder.query('select from users where id = $1 for update', [stuck.id]);

    const failing = assert.rejects(scanOnce(stuck), UNAVAILABLE);
    const waiting = 'select from pg_locks where not granted';
    while ((await holder.query(waiting)).rowCount === 0) await sleep(10);
    assert.equal((await scanOnce(other)).status, 'ok');
    await failing;
    await holder.query('rollback');
    assert.equal((await scanOnce(stuck)).status, 'ok');
  });
});
