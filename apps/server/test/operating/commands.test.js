import assert from 'node:assert/strict';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import sharp from 'sharp';
import { openDatabase } from '../../src/platform/database/index.js';
import { createLog } from '../../src/platform/setup/log.js';
import { loadSettings } from '../../src/platform/setup/settings.js';
import { createTestClient } from '../support/client.js';
import { runCommand } from '../support/command.js';
import { spawnServer } from '../support/process.js';
import { PRODUCTION } from '../support/production.js';
import { ADMIN } from '../support/server.js';
import { createStorage } from '../support/storage.js';

const isPostgres = Boolean(process.env.TEST_DATABASE_URL);
const DEMO = { ADMIN_PASSWORD: ADMIN.password, TOKEN_SECRET: PRODUCTION.TOKEN_SECRET, PROCESSES: '1' };
const picture = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'gold' } })
  .png()
  .toBuffer();

async function useInstallation(t, settings = DEMO) {
  const storage = await createStorage();
  const environment = { ...settings, ...storage.environment };
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(storage.remove));
  return {
    environment,
    run: (...words) => runCommand(environment, ...words),
    async start(extras) {
      servers.push(await spawnServer({ ...environment, ...extras }));
      return servers.at(-1);
    },
  };
}

async function expectCommand(running, exitCode, words) {
  const result = await running;
  assert.match(result.output, words);
  assert.equal(result.exitCode, exitCode);
  return result.output;
}

const signIn = async ({ url }, credentials = ADMIN) =>
  createTestClient(url, await createTestClient(url).signIn(credentials));

test('migrate, make-admin and check-books work on a new database, and check-books finds a broken balance', async (t) => {
  const { environment, run, start } = await useInstallation(t);
  await expectCommand(run('check-books'), 1, /This database is empty/);
  await expectCommand(run('migrate'), 0, /up to date/);
  await expectCommand(run('make-admin', 'not an address'), 1, /is not an e-mail address/);
  const output = await expectCommand(
    run('make-admin', 'Desk@example.test', '--name', 'Sample Desk'),
    0,
    /desk@/,
  );

  const server = await start();
  const admin = await signIn(server, {
    identifier: 'desk@example.test',
    password: /password {2,}(\S+)/.exec(output)[1],
  });
  assert.deepEqual(
    (await admin.listOperators()).items.map((operator) => operator.displayName),
    ['Sample Desk'],
  );
  await server.stop();

  const database = await openDatabase(await loadSettings(environment), createLog('silent'));
  await sql`update pass_accounts set balance_idr = 1`.execute(database.db).finally(database.close);
  await expectCommand(run('check-books'), 2, new RegExp(`do not hold[^]*${admin.session.userId}`));
});

/** Riders who each top up, board and change their photo, until stopped. `done` is what was acknowledged. */
function startLoad(server, admin, bus) {
  const anonymous = createTestClient(server.url);
  const done = [];
  let isStopped = false;
  async function ride(lane) {
    for (let turn = 0; !isStopped; turn += 1) {
      const identifier = `rider-${lane}-${turn}@example.test`;
      const { demoCode: code } = await anonymous.requestCode({ identifier });
      const rider = createTestClient(server.url, await anonymous.verifyCode({ identifier, code }));
      await admin.takeCashTopUp({
        userId: rider.session.userId,
        networkCode: 'jogja_bus',
        amountIdr: 10_000,
      });
      const { url } = await rider.uploadMedia({ file: new Blob([picture]) });
      await rider.updateMe({ displayName: 'Sample Rider', avatarUrl: url });
      await rider.scan(bus);
      done.push({ session: rider.session, photo: new URL(url).pathname });
    }
  }
  const lanes = Promise.all([1, 2, 3].map(ride));
  return {
    done,
    warmUp: () =>
      Promise.race([
        lanes,
        (async () => {
          while (done.length < 6 && !isStopped) await sleep(20);
        })(),
      ]),
    stop() {
      isStopped = true;
      return lanes;
    },
  };
}

test('a backup restores into an empty database with the books balanced and photos in place', async (t) => {
  const [source, target] = [await useInstallation(t), await useInstallation(t)];
  // A test's folder comes with a blank embedded database, which a new machine would not have.
  await rm(path.join(target.environment.DATA_DIR, 'database'), { recursive: true, force: true });
  const server = await source.start();
  const admin = await signIn(server);
  const load = startLoad(server, admin, (await admin.listValidators({ networkCode: 'jogja_bus' })).items[0]);
  await load.warmUp();
  // Only PostgreSQL can be saved while it serves.
  if (!isPostgres) await load.stop().then(() => server.stop());

  const file = path.join(source.environment.DATA_DIR, 'backup.tgz');
  const before = [...load.done];
  await expectCommand(source.run('backup', file).finally(load.stop), 0, /the database and \d+ pictures/);
  if (isPostgres) assert.ok(load.done.length > before.length + 3, 'the load ran during the backup');
  t.diagnostic(`${before.length} riders before the backup, ${load.done.length - before.length} during it`);
  assert.equal((await stat(file)).mode & 0o077, 0);
  await expectCommand(source.run('backup', file), 1, /already exists/);

  const cut = `${file}.cut`;
  await writeFile(cut, (await readFile(file)).subarray(0, -2000));
  await expectCommand(target.run('restore', cut), 1, /cannot be read as a whole backup/);
  await expectCommand(target.run('restore', file), 0, /Restored[^]*The books hold/);
  await expectCommand(target.run('restore', file), 1, /not empty/);

  const restored = await target.start();
  for (const { session, photo } of before) {
    assert.equal((await createTestClient(restored.url, session).getPass()).totalIdr, 6500);
    assert.equal((await fetch(restored.url + photo)).status, 200);
  }
  if (!isPostgres) await restored.stop();
  const database = await openDatabase(await loadSettings(target.environment), createLog('silent'));
  const idsIn = (table) => database.db.selectFrom(table).select('id').orderBy('id').execute();
  const tasks = await idsIn('eventTasks');
  assert.ok(tasks.length > 0, 'the sample events have work that is not due yet');
  assert.deepEqual(await idsIn('pgboss.job'), tasks);
  const named = await database.db.selectFrom('media').select('name').execute().finally(database.close);
  const files = await readdir(path.join(target.environment.DATA_DIR, 'media'));
  assert.deepEqual(
    named.filter(({ name }) => !files.includes(name)),
    [],
  );

  if (!isPostgres) return;
  const production = await useInstallation(t, {
    ...PRODUCTION,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: ADMIN.identifier,
  });
  await expectCommand(production.run('restore', file), 1, /holds demo data/);
});

test('metrics count every process, on a port of their own', async (t) => {
  const processes = isPostgres ? 3 : 1;
  const server = await (await useInstallation(t)).start({ METRICS_PORT: '0', PROCESSES: String(processes) });
  const [, monitorUrl] = /Metrics +(\S+)\/metrics/.exec(server.output());
  const admin = await signIn(server);
  await admin.startTopUp({ networkCode: 'jogja_bus', amountIdr: 50_000 });
  await Promise.all(Array.from({ length: 30 }, () => admin.getPass()));

  const metrics = await (await fetch(`${monitorUrl}/metrics`)).text();
  for (const line of [
    `btr_processes ${processes}`,
    'btr_ready 1',
    'btr_pending_payments 1',
    'btr_request_seconds_count{endpoint="getPass",status="200"} 30',
  ]) {
    assert.ok(metrics.split('\n').includes(line), line);
  }
  assert.ok(!metrics.includes(admin.session.userId));
  assert.equal((await fetch(`${monitorUrl}/ready`)).status, 200);
  assert.equal((await fetch(`${server.url}/metrics`)).status, 404);
  assert.equal(await server.stop(), 0);
});
