import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import axios from 'axios';
import { createApiClient } from '../src/clientSide.js';

// What the real server never does: these stand for the networks in between.

const STALE = { userId: 'rider', accessToken: 'old', refreshToken: 'first' };
const REFUSED = [401, { error: { code: 'sign_in_needed', message: '' } }];

async function connect(t, answer) {
  const server = createServer((request, response) => {
    const [status, body] = answer(request) ?? [];
    if (!status) return request.socket.destroy();
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const kept = { session: STALE };
  const session = {
    read: () => kept.session,
    write: (next) => (kept.session = next),
    clear: () => (kept.session = null),
  };
  return { kept, api: createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, session }) };
}

const isRefresh = (request) => request.url === '/auth/refresh';

test('five calls with an expired token share one refresh', async (t) => {
  let refreshes = 0;
  const { api, kept } = await connect(t, (request) => {
    if (!isRefresh(request))
      return request.headers.authorization === 'Bearer new' ? [200, { id: 'rider' }] : REFUSED;
    refreshes += 1;
    return [200, { accessToken: 'new', refreshToken: 'second' }];
  });
  assert.equal((await Promise.all(Array.from({ length: 5 }, () => api.getMe()))).length, 5);
  assert.deepEqual([refreshes, kept.session.refreshToken], [1, 'second']);
});

test('only a refused refresh signs out', async (t) => {
  const replies = [
    null,
    [502, 'Bad gateway'],
    [401, '<h1>Wi-Fi sign-in</h1>'],
    [200, '<h1>Wi-Fi sign-in</h1>'],
    REFUSED,
  ];
  const { api, kept } = await connect(t, (request) => (isRefresh(request) ? replies.shift() : REFUSED));
  while (replies.length > 0) {
    assert.equal(kept.session, STALE);
    await assert.rejects(api.getMe(), { name: 'ApiError', isAnswer: false });
  }
  assert.equal(kept.session, null);
});

test("a call is never retried under another account's sign-in", async (t) => {
  const tokensSeen = [];
  const { api, kept } = await connect(t, (request) => {
    tokensSeen.push(request.headers.authorization);
    kept.session = { userId: 'someone else', accessToken: 'theirs', refreshToken: 'theirs' };
    return REFUSED;
  });
  await assert.rejects(api.scan({ qr: 'qr' }, { idempotencyKey: 'key' }), { code: 'sign_in_needed' });
  assert.deepEqual([tokensSeen, kept.session.userId], [['Bearer old'], 'someone else']);
});

test('a money call without a key is never sent', async (t) => {
  const { api } = await connect(t, () => assert.fail('sent'));
  await assert.rejects(api.scan({ qr: 'qr' }), TypeError);
});

test('the books and reports are waited for as long as a file', async (t) => {
  const { adapter } = axios.defaults;
  t.after(() => (axios.defaults.adapter = adapter));
  axios.defaults.adapter = async ({ timeout }) => ({ status: 200, headers: {}, data: { timeout } });
  const { api } = await connect(t, () => null);
  const replies = await Promise.all([api.checkBooks(), api.getFinanceReport(), api.getPass()]);
  assert.deepEqual(
    replies.map((reply) => reply.timeout),
    [120_000, 120_000, 15_000],
  );
});
