import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SOCKET_SIGN_IN_NEEDED } from '@bus-ticket-running/contract';
import { MINUTE_MS } from '@bus-ticket-running/rules';
import { riders } from '../support/community.js';
import { createRace, holdPlace } from '../support/events.js';
import { connect, listenAs } from '../support/socket.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test("a rider hears what of theirs went stale, and nothing of anyone else's", async () => {
  const [rider, other] = [await server.rider(), await server.rider()];
  const [own, others] = [await listenAs(server.url, rider), await listenAs(server.url, other)];
  const payment = await server.topUp(rider, 'jogja_bus', 10_000);
  await (await server.admin()).updateNetwork({ code: 'bali_bus', transferMinutes: 60 });

  const heard = await own.hearUntil((message) => message.resource === 'inbox');
  assert.deepEqual(
    heard.find((message) => message.resource === 'payments'),
    { type: 'stale', resource: 'payments', id: payment.id },
  );
  await other.sendTestNotification();
  const overheard = await others.hearUntil((message) => message.resource === 'inbox');
  assert.deepEqual(
    overheard.filter((message) => ['payments', 'pass'].includes(message.resource)),
    [],
  );
  await own.hearUntil((message) => message.resource === 'networks');
});

test('a socket without a good token, or with nonsense, is closed', async () => {
  for (const message of [
    { type: 'signIn', accessToken: 'guess' },
    { type: 'watch', resource: 'events', id: 'any' },
  ]) {
    assert.equal(await (await connect(server.url, message)).closeCode(), SOCKET_SIGN_IN_NEEDED);
  }
  assert.equal(await (await connect(server.url, '{')).closeCode(), 1008);
  assert.equal(await (await connect(server.url, 'x'.repeat(5000))).closeCode(), 1009);
});

test('a user has 20 sockets at most, and gets a place back when one closes', async () => {
  const rider = await server.rider();
  const [first] = await Promise.all(Array.from({ length: 20 }, () => listenAs(server.url, rider)));
  const extra = await connect(server.url, { type: 'signIn', accessToken: rider.session.accessToken });
  assert.equal(await extra.closeCode(), 1013);
  await listenAs(server.url, await server.rider());
  first.close();
  await first.closeCode();
  await listenAs(server.url, rider);
});

test('more than 100 who hear the same news are given time to come back for it, and the places left', async () => {
  const race = await createRace(server);
  async function watcher(rider) {
    const socket = await listenAs(server.url, rider);
    socket.send({ type: 'watch', resource: 'events', id: race.id });
    return socket;
  }
  const crowd = await riders(server, 10);
  const sockets = await Promise.all(Array.from({ length: 100 }, (_, index) => watcher(crowd[index % 10])));
  async function hearOfAnEntry(rider) {
    await holdPlace(rider, race);
    return (await sockets[0].hearUntil((message) => message.id === race.id)).at(-1);
  }

  assert.equal((await hearOfAnEntry(crowd[1])).withinMs, undefined);
  sockets.push(await watcher(crowd[0]));
  const { withinMs, placesLeft } = await hearOfAnEntry(crowd[2]);
  assert.deepEqual([withinMs, placesLeft], [1010, { '10K': 98 }]);
  sockets.forEach((socket) => socket.close());
});

test('a socket that floods is cut off', async () => {
  const socket = await listenAs(server.url, await server.rider());
  for (let count = 0; count < 301; count += 1)
    socket.send({ type: 'unwatch', resource: 'events', id: 'any' });
  assert.equal(await socket.closeCode(), 1006);
});

test('a socket closes when its token runs out', async () => {
  const rider = await server.rider();
  server.clock.advance(15 * MINUTE_MS - 1001);
  assert.equal(await (await listenAs(server.url, rider)).closeCode(), SOCKET_SIGN_IN_NEEDED);
});

test('reading the inbox leaves what arrived meanwhile unread', async () => {
  const rider = await server.rider();
  await rider.sendTestNotification();
  const [seen] = (await rider.listNotifications()).items;
  await rider.sendTestNotification();
  await (await server.rider()).markRead({ throughId: seen.id });
  assert.equal((await rider.countUnread()).count, 2);
  await rider.markRead({ throughId: seen.id });
  assert.equal((await rider.countUnread()).count, 1);
});
