import { on, once } from 'node:events';
import { SOCKET_PATH } from '@bus-ticket-running/contract';
import WebSocket from 'ws';

export async function connect(url, firstMessage) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const [messages, closed] = [on(socket, 'message'), once(socket, 'close')];
  const send = (message) => socket.send(typeof message === 'string' ? message : JSON.stringify(message));
  await once(socket, 'open');
  send(firstMessage);
  /** Every message up to and including the first that matches. */
  async function hearUntil(isLast) {
    const heard = [];
    while (!heard.some(isLast)) heard.push(JSON.parse((await messages.next()).value[0]));
    return heard;
  }
  return { send, hearUntil, close: () => socket.close(), closeCode: async () => (await closed)[0] };
}

export async function listenAs(url, { session }) {
  const socket = await connect(url, { type: 'signIn', accessToken: session.accessToken });
  await socket.hearUntil((message) => message.type === 'ready');
  return socket;
}
