import { startTestGateway } from '../../apps/server/test/support/gateway.js';
import { startProductionServer } from '../../apps/server/test/support/production.js';
import { test as base } from './fixtures.js';
import { STORES_APP } from './offline.js';

/** `server` is in production mode, with a mail server and, unless `hasGateway` is false, the test gateway. */
export const test = base.extend({
  // The content policy must let the browser store the app.
  ...STORES_APP,

  hasGateway: [true, { option: true }],

  async gateway({ hasGateway }, use) {
    const gateway = hasGateway ? await startTestGateway() : null;
    await use(gateway);
    await gateway?.close();
  },

  async server({ gateway }, use) {
    const server = await startProductionServer(gateway?.environment);
    await use(server);
    await server.close();
  },
});
