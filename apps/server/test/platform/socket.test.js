import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { test } from 'node:test';
import { SOCKET_PATH, SOCKET_SIGN_IN_NEEDED } from '@bus-ticket-running/contract';
import { MINUTE_MS } from '@bus-ticket-running/rules';
import WebSocket from 'ws';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

async function connect(firstMessage) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  const [messages, closed] = [on(socket, 'message'), once(socket, 'close')];
  await once(socket, 'open');
  socket.send(typeof firstMessage === 'string' ? firstMessage : JSON.stringify(firstMessage));
  /** Every message up to and including the first that matches. */
  async function hearUntil(isLast) {
    const heard = [];
    while (!heard.some(isLast)) heard.push(JSON.parse((await messages.next()).value[0]));
    return heard;
  }
  return { hearUntil, closeCode: async () => (await closed)[0] };
}

async function listenAs({ session }) {
  const socket = await connect({ type: 'signIn', accessToken: session.accessToken });
  await socket.hearUntil((message) => message.type === 'ready');
  return socket;
}

test("a rider hears what of theirs went stale, and nothing of anyone else's", async () => {
  const [rider, other] = [await server.rider(), await server.rider()];
  const [own, others] = [await listenAs(rider), await listenAs(other)];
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
    assert.equal(await (await connect(message)).closeCode(), SOCKET_SIGN_IN_NEEDED);
  }
  assert.equal(await (await connect('{')).closeCode(), 1008);
  assert.equal(await (await connect('x'.repeat(5000))).closeCode(), 1009);
});

test('a socket closes when its token runs out', async () => {
  const rider = await server.rider();
  server.clock.advance(15 * MINUTE_MS - 1001);
  assert.equal(await (await listenAs(rider)).closeCode(), SOCKET_SIGN_IN_NEEDED);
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
