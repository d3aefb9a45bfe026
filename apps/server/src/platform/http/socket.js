import { MAX_WATCHED, SOCKET_PATH, SOCKET_SIGN_IN_NEEDED, SocketRequest } from '@bus-ticket-running/contract';
import websocket from '@fastify/websocket';
import { watchersOf } from '../calls/realtime.js';
import { Refusal } from '../errors/refusal.js';
import { createPerHolderLimit } from './perHolderLimit.js';
import { addressOf } from './rates.js';

const SIGN_IN_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const MAX_MESSAGE_BYTES = 2048;
const MAX_MESSAGES_PER_PING = 300;
const MAX_UNSENT_BYTES = 256 * 1024;
// These guard one process's memory, so each process counts its own.
const MAX_SOCKETS = 20_000;
const MAX_SOCKETS_PER_USER = 20;
const MAX_UNNAMED_PER_ADDRESS = 2000;
const [BAD_MESSAGE, TRY_LATER] = [1008, 1013];

function serve(socket, request, { authenticate, realtime, clock, sockets }) {
  let giveUpSeat = sockets.take(addressOf(request), 1, MAX_UNNAMED_PER_ADDRESS);
  if (!giveUpSeat) return socket.terminate();

  const send = (message) =>
    socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(JSON.stringify(message));
  const signInNeeded = () => socket.close(SOCKET_SIGN_IN_NEEDED);
  const subscriptions = new Map();
  let deadline = setTimeout(signInNeeded, SIGN_IN_WITHIN_MS);
  let signedIn = null;

  function subscribe(audience) {
    const isOpen = socket.readyState === socket.OPEN;
    if (isOpen && !subscriptions.has(audience))
      subscriptions.set(audience, realtime.subscribe(send, audience));
  }

  async function signIn(accessToken) {
    const caller = await authenticate(accessToken);
    if (socket.readyState !== socket.OPEN) return;
    const giveUpUsersSeat = sockets.take(caller.id, 1, MAX_SOCKETS_PER_USER);
    if (!giveUpUsersSeat) return socket.close(TRY_LATER);
    giveUpSeat();
    giveUpSeat = giveUpUsersSeat;
    clearTimeout(deadline);
    deadline = setTimeout(signInNeeded, caller.expiresAt - clock.now());
    subscribe(caller.id);
    subscribe(undefined);
    send({ type: 'ready' });
  }

  async function receive(data) {
    const { type, accessToken, resource, id } = SocketRequest.parse(JSON.parse(data));
    if (type === 'signIn') {
      signedIn ??= signIn(accessToken).catch((error) =>
        socket.close(error instanceof Refusal ? SOCKET_SIGN_IN_NEEDED : TRY_LATER),
      );
      return;
    }
    if (!signedIn) return signInNeeded();
    await signedIn;
    const audience = watchersOf(resource, id);
    if (type === 'watch' && subscriptions.size < MAX_WATCHED + 2) subscribe(audience);
    if (type === 'unwatch') {
      subscriptions.get(audience)?.();
      subscriptions.delete(audience);
    }
  }

  // Finds phones that vanished without a word, and keeps proxies from closing a quiet socket.
  let hasAnswered = true;
  let heardSincePing = 0;
  const pings = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    heardSincePing = 0;
    socket.ping();
  }, PING_EVERY_MS);

  for (const frame of ['message', 'ping', 'pong'])
    socket.on(frame, () => (heardSincePing += 1) > MAX_MESSAGES_PER_PING && socket.terminate());
  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', (data) => receive(data).catch(() => socket.close(BAD_MESSAGE)));
  socket.on('close', () => {
    giveUpSeat();
    clearTimeout(deadline);
    clearInterval(pings);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions.clear();
  });
}

export async function registerSocket(app, platform) {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A phone's bad frame is not ours to log; the library has already begun to close.
    errorHandler() {},
    // A polite close waits 30 s for a phone that has lost its signal.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  const sockets = createPerHolderLimit(MAX_SOCKETS);
  app.get(SOCKET_PATH, { websocket: true }, (socket, request) =>
    serve(socket, request, { ...platform, sockets }),
  );
}
