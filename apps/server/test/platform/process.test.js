import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestClient } from '../support/client.js';
import { spawnServer } from '../support/process.js';
import { createStorage } from '../support/storage.js';

async function useStorage(t) {
  const storage = await createStorage();
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await storage.remove();
  });
  return async function start(settings) {
    servers.push(await spawnServer({ ...storage.environment, ...settings }));
    return servers.at(-1);
  };
}

async function signInAsPrinted(server) {
  const [, identifier, password] = /e-mail +(\S+)\s+password +(\S+)/.exec(server.output());
  return createTestClient(server.url, await createTestClient(server.url).signIn({ identifier, password }));
}

async function prepareRide(server) {
  const admin = await signInAsPrinted(server);
  await admin.adjustBalance({
    userId: admin.session.userId,
    direction: 'credit',
    reason: 'Sample reason',
    networkCode: 'jogja_bus',
    amountIdr: 50_000,
  });
  return { admin, bus: (await admin.listValidators({ networkCode: 'jogja_bus' })).items[0] };
}

test('a demo listens on loopback, prints a sign-in that works, keeps a ride through a kill, and stops cleanly', async (t) => {
  const start = await useStorage(t);
  const first = await start();
  assert.match(first.url, /^http:\/\/127\.0\.0\.1:/);
  const { admin, bus } = await prepareRide(first);
  const answer = await admin.scan(bus, { idempotencyKey: 'one' });
  await first.stop('SIGKILL');

  const second = await start();
  const again = await signInAsPrinted(second);
  assert.deepEqual(await again.scan(bus, { idempotencyKey: 'one' }), answer);
  assert.deepEqual([(await again.getPass()).totalIdr, (await again.checkBooks()).balanced], [46_500, true]);
  assert.doesNotMatch(second.output(), /sample content/);
  assert.equal(await second.stop('SIGINT'), 0);
});

test('a second server shares a PostgreSQL, and is refused an embedded database', async (t) => {
  const start = await useStorage(t);
  const first = await start();
  if (!process.env.TEST_DATABASE_URL)
    return assert.rejects(start(), { exitCode: 1, message: /Another server is using/ });

  const { admin, bus } = await prepareRide(first);
  const phones = [admin, createTestClient((await start()).url, admin.session)];
  const answers = await Promise.all(Array.from({ length: 20 }, (_, turn) => phones[turn % 2].scan(bus)));
  assert.equal(answers.filter((answer) => answer.status === 'ok').length, 1);
});

test('bad settings are all named, and production never falls back to a demo', async (t) => {
  const start = await useStorage(t);
  const message = /PORT: .*\n.*DATABASE_URL: .*\n.*PAYMENT_WEBHOOK_SECRET: /;
  await assert.rejects(
    start({ PORT: 'eighty', DATABASE_URL: 'mysql://db', PAYMENT_WEBHOOK_SECRET: 'plain' }),
    { exitCode: 1, message },
  );
  for (const settings of [{ MODE: 'production' }, { NODE_ENV: 'production' }]) {
    await assert.rejects(start(settings), { exitCode: 1, message: /TOKEN_SECRET: production needs/ });
  }
});

test(
  'on PostgreSQL several processes share the port, stop together, and report a taken port once',
  { skip: !process.env.TEST_DATABASE_URL && 'the embedded database has one process' },
  async (t) => {
    const start = await useStorage(t);
    const server = await start({ PROCESSES: '3' });
    const { admin, bus } = await prepareRide(server);
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => admin.scan(bus, { idempotencyKey: 'one' })),
    );
    assert.ok(answers.every((answer) => answer.balanceIdr === 46_500));
    await assert.rejects(start({ PROCESSES: '3', PORT: new URL(server.url).port }), {
      exitCode: 1,
      message: /^Cannot listen on [^\n]+\n$/,
    });
    assert.equal(await server.stop(), 0);
  },
);
