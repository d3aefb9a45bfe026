import { randomBytes, randomUUID } from 'node:crypto';
import { SECOND_MS } from '@bus-ticket-running/rules';
import { URI } from 'otpauth';
import { loadSettings } from '../../src/platform/setup/settings.js';
import { startServer } from '../../src/server.js';
import { createTestClient } from './client.js';
import { createTestClock } from './clock.js';
import { startMailServer } from './messages.js';
import { readMetric } from './metrics.js';
import { ADMIN } from './server.js';
import { createStorage } from './storage.js';

const CODE_STEP_MS = 30 * SECOND_MS;

/** All that production asks for but its storage and a sender. No test connects to this database address. */
export const PRODUCTION = {
  MODE: 'production',
  PORT: '0',
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  PUBLIC_URL: 'https://localhost',
  TOKEN_SECRET: randomBytes(32).toString('base64'),
};

/**
 * The server in production mode, with an empty database and a mail server. Only two things are eased, after
 * the settings are checked: it is reached without HTTPS, and is embedded unless there is a test PostgreSQL.
 */
export async function startProductionServer(environment, { log } = {}) {
  const [storage, mail] = await Promise.all([createStorage(), startMailServer()]);
  const clock = createTestClock();
  const checked = await loadSettings({
    ...PRODUCTION,
    ADMIN_EMAIL: ADMIN.identifier,
    ADMIN_PASSWORD: ADMIN.password,
    ...mail.environment,
    ...storage.environment,
    ...environment,
  });
  const settings = { ...checked, publicUrl: undefined, databaseUrl: storage.environment.DATABASE_URL };
  const running = await startServer(settings, { clock, log });
  const { url } = running;
  const anonymous = createTestClient(url);

  /** Sets up an admin's authenticator and gives their client, with `nextCode()`, which moves the clock. */
  async function enrol(credentials) {
    const authenticator = URI.parse(
      (await anonymous.signIn(credentials).catch((error) => error)).details.uri,
    );
    function nextCode() {
      clock.advance(CODE_STEP_MS);
      return authenticator.generate({ timestamp: clock.now() });
    }
    const session = await anonymous.signIn({ ...credentials, totp: nextCode() });
    return Object.assign(createTestClient(url, session), { id: session.userId, authenticator, nextCode });
  }

  async function rider(identifier = `rider-${randomUUID()}@example.test`) {
    await anonymous.requestCode({ identifier });
    const session = await anonymous.verifyCode({ identifier, code: mail.lastCodeFor(identifier) });
    const client = Object.assign(createTestClient(url, session), { id: session.userId, identifier });
    await client.updateMe({ displayName: 'Sample Rider', city: 'jogja' });
    return client;
  }

  let firstAdmin;
  return {
    url,
    clock,
    mail,
    anonymous,
    enrol,
    rider,
    invitation: running.invitation,
    admin: () => (firstAdmin ??= enrol({ ...ADMIN, invitation: running.invitation.token })),
    metric: (name) => readMetric(running.registry, name),
    newCall: running.newCall,
    sweep: running.sweepNow,
    async close() {
      await running.close();
      await Promise.all([storage.remove(), mail.close()]);
    },
  };
}

/** What an admin does in the console to put a first bus on the road. Gives its validator. */
export async function setUpBus(admin) {
  const route = { networkCode: 'jogja_bus', routeCode: '1A' };
  await admin.createRoute({ networkCode: route.networkCode, code: route.routeCode, name: 'Sample route' });
  await admin.scheduleFare({ networkCode: route.networkCode, fareIdr: 3500 });
  return admin.createValidator({ ...route, label: 'Sample bus' });
}
