import { setFlagsFromString } from 'node:v8';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../apps/server/test/support/server.js';
import { SHORT_LIVED_WASM } from '../../apps/server/test/support/wasm.js';
import { findTestBrowser } from '../../scripts/support/browser.js';
import { attachCamera } from './camera.js';
import { reportSignalChanges } from './offline.js';

export { expect };
export { expectAccessible } from './accessibility.js';
export { decodeQrs, readQrOn } from './qr.js';

setFlagsFromString(SHORT_LIVED_WASM);

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

/** Notes every request that leaves loopback, and every error that no code of the page caught. */
function watchForFaults(context, faults) {
  function checkAddress(address) {
    const { protocol, hostname } = new URL(address);
    const isOutside = /^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTS.includes(hostname);
    if (isOutside) faults.push(`A request left loopback: ${address}`);
  }
  context.on('request', (request) => checkAddress(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));
  context.on('weberror', (report) =>
    faults.push(`Uncaught in the page: ${report.error().stack || report.error()}`),
  );
}

export const test = base.extend({
  /** Cheaper than a whole browser on an emulated GPU. Not in the configuration, which the benchmark shares. */
  launchOptions: [
    ({ launchOptions }, use) =>
      use({ executablePath: findTestBrowser(), args: [...launchOptions.args, '--disable-gpu'] }),
    { scope: 'worker' },
  ],

  /** `test.use({ serverOptions })` passes them to `startTestServer`. */
  serverOptions: [{}, { option: true }],

  /** The real server with a database of its own, in this process, so that a test can set its clock. */
  async server({ serverOptions }, use) {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async faults({}, use) {
    const faults = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  async context({ context, faults }, use) {
    watchForFaults(context, faults);
    await reportSignalChanges(context);
    await use(context);
  },

  camera: async ({ context }, use) => use(await attachCamera(context)),

  /** Opens another person's phone or desk, `{ page, context, camera }`, with storage of its own. */
  async openDevice({ browser, baseURL, faults }, use) {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      watchForFaults(context, faults);
      await reportSignalChanges(context);
      const camera = await attachCamera(context);
      return { context, camera, page: await context.newPage() };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
