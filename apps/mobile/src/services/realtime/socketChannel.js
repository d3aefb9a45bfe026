import { SOCKET_PATH, SOCKET_SIGN_IN_NEEDED } from '@bus-ticket-running/contract/client';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { settings } from '../../config/settings';
import { api, isExpired } from '../server/api';
import { session } from '../server/session';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure, and is spread so that phones do not all return to a restarted server at once. */
export const backoffMs = (failures) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2);

/** The server's socket, kept open until `close`. It hands `onEvent` each JSON event. */
export function openSocketChannel({ onEvent, topics }) {
  let socket = null;
  let timer = null;
  let failures = 0;
  let signedIn = false;
  let refusedToken = null;
  let closed = false;

  const send = (request) => signedIn && socket.send(JSON.stringify(request));

  function retryLater() {
    if (!closed) timer = setTimeout(connect, backoffMs(failures++));
  }

  async function usableToken() {
    const current = session.read();
    const usable = current.accessToken !== refusedToken && !isExpired(current.accessToken);
    return (usable ? current : await api.renewSession(current)).accessToken;
  }

  async function connect() {
    timer = null;
    const accessToken = await usableToken().catch(() => null);
    if (closed || !accessToken) return retryLater();

    socket = new WebSocket(settings.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'signIn', accessToken }));
    socket.onmessage = ({ data }) => {
      if (!signedIn) {
        signedIn = true;
        failures = 0;
        for (const topic of topics) send({ type: 'watch', ...topic });
      }
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      signedIn = false;
      if (code === SOCKET_SIGN_IN_NEEDED) refusedToken = accessToken;
      retryLater();
    };
  }

  function stopWaiting(isBack) {
    if (!isBack || timer === null) return;
    clearTimeout(timer);
    connect();
  }

  const listeners = [onlineManager.subscribe(stopWaiting), focusManager.subscribe(stopWaiting)];
  connect();

  return {
    send,
    close() {
      closed = true;
      signedIn = false;
      clearTimeout(timer);
      listeners.forEach((unsubscribe) => unsubscribe());
      socket?.close();
    },
  };
}
