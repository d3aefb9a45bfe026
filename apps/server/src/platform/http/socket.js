import { MAX_WATCHED, SOCKET_PATH, SOCKET_SIGN_IN_NEEDED, SocketRequest } from '@bus-ticket-running/contract';
import websocket from '@fastify/websocket';
import { watchersOf } from '../realtime.js';
import { Refusal } from '../refusal.js';

const SIGN_IN_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const MAX_MESSAGE_BYTES = 2048;
const [BAD_MESSAGE, TRY_LATER] = [1008, 1013];

function serve(socket, { authenticate, realtime, clock }) {
  const send = (message) => socket.send(JSON.stringify(message));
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
  const pings = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, PING_EVERY_MS);

  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', (data) => receive(data).catch(() => socket.close(BAD_MESSAGE)));
  socket.on('close', () => {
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
  app.get(SOCKET_PATH, { websocket: true }, (socket) => serve(socket, platform));
}
