import { WebSocket } from 'ws';
import { EMITS } from './standIns.js';

/** The test's server stands at the address that the bundle was built for. Nothing else can be reached. */
function addressOf({ build, device }, url) {
  const address = new URL(url);
  const server = new URL(device.serverUrl);
  if (![new URL(build.apiUrl).host, server.host].includes(address.host)) {
    device.report(`A request went to another host: ${url}`);
    throw new Error('Unknown host');
  }
  if (!device.hasSignal) throw new Error('No signal');
  return server.origin + address.pathname + address.search;
}

/** Resolves to `{ status, headers, text }`, or never if the app has been ended meanwhile. */
export async function request(app, url, options) {
  const exchange = fetch(addressOf(app, url), { ...options, redirect: 'manual' }).then(async (reply) => ({
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    text: await reply.text(),
  }));
  app.device.requests.push(exchange);
  return exchange.finally(() => app.engine.isRunning() || new Promise(() => {}));
}

const headersOf = (given) => new Headers(Array.isArray(given) ? given : Object.entries(given));

function formOf(device, parts) {
  const form = new FormData();
  for (const { fieldName, string, uri, name, type } of parts) {
    if (uri) form.append(fieldName, new Blob([device.disk.read(uri)], { type }), name);
    else form.append(fieldName, string);
  }
  return form;
}

/** What XMLHttpRequest calls. The two platforms take a request in different forms. */
export function networking(app) {
  const { build, device, engine } = app;
  let lastId = 0;

  async function send(id, { method, url, headers: given, data }) {
    try {
      const headers = headersOf(given);
      // A phone adds the form's boundary to its type, as `fetch` does when given none.
      if (data.formData) headers.delete('content-type');
      const body = data.formData ? formOf(device, data.formData) : data.string;
      const reply = await request(app, url, { method, headers, body });
      engine.emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
      engine.emit('didReceiveNetworkData', [id, reply.text]);
      engine.emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      engine.soon(engine.emit, 'didCompleteNetworkResponse', [id, error.message]);
    }
  }

  const sendRequest = {
    android: (method, url, id, headers, data) => void send(id, { method, url, headers, data }),
    ios(request, tellId) {
      tellId(++lastId);
      send(lastId, request);
    },
  }[build.platform];
  // An aborted request has stopped listening, so its reply may as well arrive.
  return { ...EMITS, sendRequest, abortRequest() {} };
}

export function webSockets(app) {
  const { device, engine } = app;
  const { sockets } = device;

  function connect(url, _protocols, _options, id) {
    const fail = ({ message }) => engine.soon(engine.emit, 'websocketFailed', { id, message });
    try {
      const socket = new WebSocket(addressOf(app, url))
        .on('open', () => engine.emit('websocketOpen', { id, protocol: '' }))
        .on('message', (data) => engine.emit('websocketMessage', { id, type: 'text', data: String(data) }))
        .on('close', (code, reason) => engine.emit('websocketClosed', { id, code, reason: String(reason) }))
        .on('error', fail);
      sockets.set(id, socket);
    } catch (error) {
      fail(error);
    }
  }

  return {
    ...EMITS,
    connect,
    send: (text, id) => sockets.get(id).send(text),
    close: (code, reason, id) => sockets.get(id)?.close(code, reason),
  };
}

/** What Expo's `fetch` calls. The app reads only a reply's status from it. */
export function expoFetch(app, SharedObject) {
  class NativeResponse extends SharedObject {
    get status() {
      return this.reply.status;
    }
  }
  class NativeRequest {
    constructor(response) {
      this.response = response;
    }
    async start(url, { method }) {
      this.response.reply = await request(app, url, { method });
    }
    cancel() {}
  }
  return { NativeRequest, NativeResponse };
}
