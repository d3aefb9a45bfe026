import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { createTestClient } from '../../apps/server/test/support/client.js';
import { startTestGateway } from '../../apps/server/test/support/gateway.js';
import { spawnServer } from '../../apps/server/test/support/process.js';
import { ADMIN } from '../../apps/server/test/support/server.js';
import { findFreePort } from '../support/ports.js';
import { startPostgres } from '../support/postgres.js';

/** A server process that comes back on its port. */
function createServer(port, environment) {
  let running = null;
  const signal = (name) => running && process.kill(running.pid, name);
  process.on('exit', () => running?.stop('SIGKILL'));
  return {
    url: `http://127.0.0.1:${port}`,
    start: async () => void (running = await spawnServer({ ...environment, PORT: String(port) })),
    async kill() {
      const { stop, output } = running;
      running = null;
      // An exit code means that it had ended by itself.
      if ((await stop('SIGKILL')) !== null) throw new Error(`A server crashed:\n${output().slice(-3000)}`);
    },
    pause: () => signal('SIGSTOP'),
    resume: () => signal('SIGCONT'),
  };
}

const LATE_REFUNDS_END_EVERY_MS = 1000;

/** A throwaway PostgreSQL, a payment gateway and two servers, all on loopback and gone with this process. */
export async function openSite() {
  const [postgres, gateway] = await Promise.all([
    startPostgres(),
    startTestGateway({ provider: 'midtrans' }),
  ]);
  setInterval(() => {
    [...gateway.refunds.keys()].forEach((id, index) =>
      gateway.endRefund(id, index % 3 ? 'succeeded' : 'failed'),
    );
  }, LATE_REFUNDS_END_EVERY_MS).unref();
  const ports = await Promise.all([findFreePort(), findFreePort()]);
  const environment = {
    ...gateway.environment,
    DATABASE_URL: postgres.url,
    DATA_DIR: mkdtempSync(path.join(tmpdir(), 'bus-ticket-running-faults-')),
    PUBLIC_URL: `http://127.0.0.1:${ports[0]}`,
    PROCESSES: '1',
    PAYMENT_ASK_AFTER_MS: '1000',
    ADMIN_EMAIL: ADMIN.identifier,
    ADMIN_PASSWORD: ADMIN.password,
  };
  const servers = ports.map((port) => createServer(port, environment));
  process.on('exit', () => rmSync(environment.DATA_DIR, { recursive: true, force: true }));
  await Promise.all(servers.map((server) => server.start()));

  const [{ url }] = servers;
  return {
    postgres,
    gateway,
    servers,
    admin: async () => createTestClient(url, await createTestClient(url).signIn(ADMIN)),
    /** Rows, read past the servers. */
    async query(text) {
      const client = new pg.Client(postgres.url);
      await client.connect();
      return (await client.query(text).finally(() => client.end())).rows;
    },
  };
}
