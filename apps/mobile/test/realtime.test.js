import { SOCKET_SIGN_IN_NEEDED } from '@bus-ticket-running/contract';
import { onlineManager } from '@tanstack/react-query';
import { api } from '../src/services/server/api';
import { openLocalChannel } from '../src/services/realtime/localChannel';
import { backoffMs, openSocketChannel } from '../src/services/realtime/socketChannel';

jest.mock('../src/services/server/session', () => ({ session: { read: () => ({ accessToken: 'first' }) } }));
jest.mock('../src/services/server/api', () => ({
  isExpired: () => false,
  api: { renewSession: jest.fn(async () => ({ accessToken: 'second' })) },
}));

const EVENT = { resource: 'event', id: 'e1' };
const onEvent = jest.fn();
let sockets;
let channel;

async function open(openChannel) {
  channel = openChannel({ onEvent, topics: new Set([EVENT]) });
  await jest.advanceTimersByTimeAsync(0);
}

function accept(socket) {
  socket.onopen();
  socket.onmessage({ data: '{"type":"ready"}' });
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  global.WebSocket = class {
    sent = [];
    constructor(url) {
      sockets.push(Object.assign(this, { url }));
    }
    send(text) {
      this.sent.push(JSON.parse(text));
    }
    close() {
      this.onclose({ code: 1000 });
    }
  };
});

afterEach(() => channel?.close());

test('signs in with a message and not in the address, and watches its topics on every connection', async () => {
  await open(openSocketChannel);
  accept(sockets[0]);
  sockets[0].onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);
  accept(sockets[1]);

  for (const { url, sent } of sockets) {
    expect(url).toBe('ws://localhost:3000/socket');
    expect(sent).toEqual([
      { type: 'signIn', accessToken: 'first' },
      { type: 'watch', ...EVENT },
    ]);
  }
  expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }], [{ type: 'ready' }]]);
});

test('the wait doubles up to half a minute', () => {
  for (const [failures, longestMs] of [
    [0, 1000],
    [1, 2000],
    [4, 16_000],
    [5, 30_000],
    [2000, 30_000],
  ]) {
    const waitMs = backoffMs(failures);
    expect(waitMs).toBeGreaterThanOrEqual(longestMs / 2);
    expect(waitMs).toBeLessThanOrEqual(longestMs);
  }
});

test('a refused token is renewed before the next try', async () => {
  await open(openSocketChannel);
  sockets[0].onclose({ code: SOCKET_SIGN_IN_NEEDED });
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1].onopen();
  expect(api.renewSession).toHaveBeenCalledTimes(1);
  expect(sockets[1].sent).toEqual([{ type: 'signIn', accessToken: 'second' }]);
});

test('a returning connection ends the wait, and closing ends the tries', async () => {
  await open(openSocketChannel);
  onlineManager.setOnline(false);
  sockets[0].onclose({ code: 1006 });
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(sockets).toHaveLength(2);

  channel.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(2);
});

test('the local stand-in emits the same events', async () => {
  await open(openLocalChannel);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(onEvent.mock.calls.flat()).toEqual(
    expect.arrayContaining([
      { type: 'ready' },
      ...['pass', 'bookings', 'registrations', 'posts'].map((resource) => ({ type: 'stale', resource })),
      { type: 'stale', ...EVENT },
    ]),
  );
  expect(sockets).toEqual([]);
});
