import { randomUUID } from 'node:crypto';
import { signNotice } from '../../src/adapters/outgoing.js';
import { loadSettings } from '../../src/platform/setup/settings.js';
import { startServer } from '../../src/server.js';
import { createTestClient } from './client.js';
import { createTestClock } from './clock.js';
import { readMetric } from './metrics.js';
import { createStorage } from './storage.js';

export const ADMIN = { identifier: 'admin@example.test', password: 'sample admin password' };
const OPERATOR_PASSWORD = 'sample operator password';

/**
 * The real server with the sample content on a database of its own, and shortcuts through its API.
 *
 * @param startsAt what its clock reads as it starts, if not the real time
 */
export async function startTestServer(environment = {}, { log, startsAt } = {}) {
  const storage = await createStorage({ copyOf: process.env.TEST_SAMPLES_DIR });
  const clock = createTestClock();
  if (startsAt) clock.set(startsAt);
  const settings = await loadSettings({
    PORT: '0',
    ADMIN_EMAIL: ADMIN.identifier,
    ADMIN_PASSWORD: ADMIN.password,
    LOCAL_PAYMENT_DELAY_MS: '100',
    ...storage.environment,
    ...environment,
  });
  let running = await startServer(settings, { clock, log });
  const { url } = running;
  const anonymous = createTestClient(url);

  const signIn = async (credentials) => createTestClient(url, await anonymous.signIn(credentials));

  let lastAdmin = { at: -Infinity };
  /** An operator's sign-in lapses overnight, so ask again after moving the clock. */
  async function admin() {
    if (Math.abs(clock.now() - lastAdmin.at) > 3_600_000)
      lastAdmin = { at: clock.now(), client: signIn(ADMIN) };
    return lastAdmin.client;
  }

  /** Posts the provider's signed notice about a payment, and gives the `Response`. */
  const webhook = ({ providerRef, amountIdr }, status = 'paid') =>
    fetch(`${url}/payments/webhook`, {
      method: 'POST',
      ...signNotice(settings.webhookSecret, { providerRef, status, amountIdr }),
    });

  async function topUp(rider, networkCode, amountIdr) {
    const { payment } = await rider.startTopUp({ networkCode, amountIdr });
    await webhook(payment);
    return payment;
  }

  /** A signed-in rider's client, with `id` and `identifier`. `balances` are by network code. */
  async function rider({ identifier = `rider-${randomUUID()}@example.test`, installId, balances = {} } = {}) {
    const { demoCode } = await anonymous.requestCode({ identifier });
    const session = await anonymous.verifyCode({ identifier, code: demoCode, installId });
    const client = Object.assign(createTestClient(url, session), { id: session.userId, identifier });
    await client.updateMe({ displayName: 'Sample Rider', city: 'jogja' });
    for (const [networkCode, amountIdr] of Object.entries(balances))
      await topUp(client, networkCode, amountIdr);
    return client;
  }

  /** A new operator's client, with `id` and the `credentials` to sign in with. */
  async function operator(role, more) {
    const credentials = { identifier: `${role}-${randomUUID()}@example.test`, password: OPERATOR_PASSWORD };
    const account = {
      email: credentials.identifier,
      password: OPERATOR_PASSWORD,
      displayName: `Sample ${role}`,
      role,
      ...more,
    };
    const { id } = await (await admin()).createOperator(account);
    return Object.assign(await signIn(credentials), { id, credentials });
  }

  return {
    url,
    clock,
    settings,
    anonymous,
    admin,
    operator,
    rider,
    webhook,
    topUp,
    validators: async (networkCode) =>
      (await (await admin()).listValidators({ networkCode, limit: 100 })).items,
    get db() {
      return running.database.db;
    },
    get gateway() {
      return running.gateway;
    },
    metric: (name) => readMetric(running.registry, name),
    newCall: () => running.newCall(),
    /** Runs a service directly, for set-up that would take too long through the API. */
    transact: (action) => running.newCall().transact(action),
    /** Runs every sweep and every job that is due. */
    sweep: () => running.sweepNow(),
    /** Stops, runs `whileDown`, and starts again on the same data and port. */
    async restart(whileDown) {
      await running.close();
      await whileDown?.();
      running = await startServer({ ...settings, port: Number(new URL(url).port) }, { clock, log });
    },
    async close() {
      await running.close();
      await storage.remove();
    },
  };
}
