import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { RATES } from '../../src/platform/http/rates.js';
import { startServer } from '../../src/server.js';
import { createTestClient } from '../support/client.js';
import { spawnServer } from '../support/process.js';
import { ADMIN, startTestServer } from '../support/server.js';
import { listenAs } from '../support/socket.js';
import { createStorage } from '../support/storage.js';
import { buy, inboxOf, refused } from '../support/suite.js';

describe(
  'two servers on one PostgreSQL',
  { skip: !process.env.TEST_DATABASE_URL && 'needs PostgreSQL' },
  () => {
    let first, second;
    before(async () => {
      first = await startTestServer({ TRUSTED_PROXIES: '127.0.0.1' });
      first.clock.freeze();
      second = await startServer(first.settings, { clock: first.clock });
    });
    after(() => second.close().finally(first.close));
    const onSecond = (client) => createTestClient(second.url, client.session);

    test('started together on an empty database, they set it up once', async (t) => {
      const storage = await createStorage();
      const settings = { ...storage.environment, PROCESSES: '1', ADMIN_PASSWORD: ADMIN.password };
      const starts = [1, 2, 3].map(() => spawnServer(settings));
      t.after(async () => {
        await Promise.allSettled(starts.map(async (start) => (await start).stop()));
        await storage.remove();
      });
      const servers = await Promise.all(starts);
      assert.equal(servers.filter((server) => /sample content/.test(server.output())).length, 1);
      const session = await createTestClient(servers[0].url).signIn(ADMIN);
      for (const { url } of servers)
        assert.equal((await createTestClient(url, session).listOperators()).items.length, 1);
    });

    test('a socket on one hears of a change on the other, and a new fare holds there at once', async () => {
      const rider = await first.rider({ balances: { bali_bus: 20_000 } });
      const [bus] = await first.validators('bali_bus');
      const socket = await listenAs(second.url, rider);
      await onSecond(rider).getBoardingSnapshot();

      await (
        await first.admin()
      ).scheduleFare({ networkCode: 'bali_bus', routeCode: bus.routeCode, fareIdr: 5000 });
      assert.equal((await onSecond(rider).scan(bus)).trip.fareIdr, 5000);
      await socket.hearUntil((message) => message.resource === 'networks');
      await rider.sendTestNotification();
      await socket.hearUntil((message) => message.resource === 'inbox');
    });

    test('when both sweep at once, each timer fires once', async () => {
      const rider = await first.rider({ balances: { jogja_bus: 100_000 } });
      await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 10_000 });
      const { ticket } = await buy(rider, 'jogja_bus', 'day');
      first.clock.set(Date.parse(ticket.validUntil) - MINUTE_MS);
      await Promise.all([first.sweep(), second.sweepNow(), first.sweep(), second.sweepNow()]);
      const timed = (await inboxOf(rider)).filter((kind) =>
        ['payment_failed', 'ticket_expiring'].includes(kind),
      );
      assert.deepEqual(timed.sort(), ['payment_failed', 'ticket_expiring']);
    });

    test('wrong passwords are counted across them', async () => {
      const guess = { identifier: 'guessed@example.test', password: 'not the password' };
      const clients = [first.anonymous, createTestClient(second.url)];
      for (let turn = 0; turn < 10; turn += 1)
        await refused(clients[turn % 2].signIn(guess), 'wrong_password');
      await refused(clients[0].signIn(guess), 'too_many_attempts');
    });

    test("a user's rate is counted across them, and spares the others at that address", async () => {
      first.clock.advance(DAY_MS);
      const [greedy, neighbour] = [await first.rider(), await first.rider()];
      async function statusOf({ url }, { session }) {
        const headers = { authorization: `Bearer ${session.accessToken}`, 'x-forwarded-for': '192.0.2.1' };
        const response = await fetch(`${url}/me`, { headers });
        await response.arrayBuffer();
        return response.status;
      }
      for (let sent = 0; sent < RATES.user; sent += 2)
        assert.deepEqual(await Promise.all([statusOf(first, greedy), statusOf(second, greedy)]), [200, 200]);

      for (const server of [first, second]) {
        // A server learns the total when it next reports its own count.
        for (let tries = 0; (await statusOf(server, greedy)) !== 429; tries += 1) {
          assert.ok(tries < 20);
          await sleep(250);
        }
        assert.equal(await statusOf(server, neighbour), 200);
      }
      first.clock.advance(MINUTE_MS);
      assert.equal(await statusOf(second, greedy), 200);
    });
  },
);
