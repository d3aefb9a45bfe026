import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { newSigningSecret } from '../../src/platform/setup/dataFolder.js';
import { openDatabase } from '../../src/platform/database/index.js';
import { install } from '../../src/platform/setup/installation.js';
import { createLog } from '../../src/platform/setup/log.js';
import { loadSettings } from '../../src/platform/setup/settings.js';
import { PRODUCTION } from '../support/production.js';
import { createStorage } from '../support/storage.js';

const root = await mkdtemp(path.join(tmpdir(), 'bus-ticket-running-'));
after(() => rm(root, { recursive: true }));
const folder = (name) => path.join(root, name);

const MAIL = { SMTP_URL: 'smtp://127.0.0.1', MAIL_FROM: 'codes@example.test' };
const READY = { ...PRODUCTION, ...MAIL, DATA_DIR: folder('ready') };
const GATEWAY = {
  PAYMENT_GATEWAY_URL: 'https://pay.example.test/api/',
  PAYMENT_GATEWAY_KEY: 'sample-key',
  PAYMENT_WEBHOOK_SECRET: newSigningSecret(),
};

const namedIn = (environment) =>
  loadSettings(environment).then(
    () => [],
    ({ message }) => [...new Set([...message.matchAll(/^ {2}([^:]+):/gm)].map((match) => match[1]))],
  );

test('production names all that is missing at once, and NODE_ENV alone is production', async () => {
  const needed = ['DATABASE_URL', 'DATA_DIR', 'PUBLIC_URL', 'TOKEN_SECRET', 'SMTP_URL or SMS_HOOK_URL'];
  assert.deepEqual(await namedIn({ MODE: 'production' }), needed);
  assert.deepEqual(await namedIn({ NODE_ENV: 'production', MODE: '', PORT: 'x' }), ['PORT', ...needed]);
  assert.deepEqual(await namedIn({ NODE_ENV: 'production', MODE: 'demo', DATA_DIR: folder('demo') }), []);
  assert.deepEqual(await namedIn({ MODE: 'prod' }), ['MODE']);
});

test('a forgotten MODE does not put a demo in front of a real gateway or code sender', async () => {
  const demo = { DATA_DIR: folder('demo') };
  const services = [
    GATEWAY,
    { ...MAIL, SMTP_URL: 'smtps://mail.example.test' },
    { SMS_HOOK_URL: 'https://sms.example.test', SMS_HOOK_SECRET: newSigningSecret() },
  ];
  for (const service of services) {
    assert.deepEqual(await namedIn({ ...demo, ...service }), ['MODE']);
    assert.deepEqual(await namedIn({ ...demo, ...service, MODE: 'demo' }), []);
  }
  assert.deepEqual(await namedIn({ ...demo, ...GATEWAY, PAYMENT_GATEWAY_URL: 'http://127.0.0.1:1' }), []);
  assert.deepEqual(await namedIn({ ...demo, ...GATEWAY, PAYMENT_GATEWAY_URL: 'x' }), ['PAYMENT_GATEWAY_URL']);
});

test('production refuses weak secrets, plain HTTP and half-set services, without quoting them', async () => {
  const wrong = [
    ['PUBLIC_URL', 'http://bus.example.test'],
    ['PUBLIC_URL', 'https://bus.example.test/buses'],
    ['PUBLIC_URL', 'bus.example.test'],
    ['TOKEN_SECRET', 'hunter2'],
    ['TOKEN_SECRET', 'changeme'.repeat(5)],
    ['PAYMENT_WEBHOOK_SECRET', 'whsec_c2hvcnQ='],
    ['PAYMENT_WEBHOOK_SECRET', newSigningSecret().replace('=', '')],
    ['PAYMENT_WEBHOOK_SECRET', ''],
    ['PAYMENT_GATEWAY_URL', 'http://pay.example.test'],
    ['PAYMENT_GATEWAY_URL', 'https://user:hunter2@pay.example.test'],
    ['PAYMENT_GATEWAY_URL', ''],
    ['PAYMENT_GATEWAY_KEY', ''],
    ['PAYMENT_PAGE_ORIGINS', "https://a.example.test; script-src 'unsafe-inline'"],
    ['MAIL_FROM', ''],
    ['TRUSTED_PROXIES', '10.0.0.0/8, nginx'],
  ];
  for (const [name, value] of wrong) {
    const environment = { ...READY, ...GATEWAY, [name]: value };
    assert.deepEqual(await namedIn(environment), [name], value);
    await assert.rejects(loadSettings(environment), ({ message }) => !/hunter2|changeme/.test(message));
  }
  assert.deepEqual(await namedIn({ ...READY, ADMIN_PASSWORD: 'long enough' }), [
    'ADMIN_EMAIL and ADMIN_PASSWORD',
  ]);
});

test('production makes up no admin and keeps no secret in its folder', async () => {
  const settings = await loadSettings({ ...READY, ...GATEWAY, DEMO_SECOND_FACTOR: 'false' });
  assert.deepEqual([settings.admin, settings.requiresSecondFactor], [undefined, true]);
  assert.deepEqual(settings.gateway.pageOrigins, ['https://pay.example.test']);
  assert.deepEqual(await readdir(READY.DATA_DIR), ['mode']);
});

test('demos that start together on one folder agree on their secrets', async () => {
  const DATA_DIR = folder('shared');
  const all = await Promise.all(Array.from({ length: 20 }, () => loadSettings({ DATA_DIR })));
  assert.equal(new Set(all.map((settings) => settings.tokenSecret + settings.webhookSecret)).size, 1);
  assert.deepEqual(await readdir(DATA_DIR), ['mode', 'secrets.json']);
  assert.equal((await stat(path.join(DATA_DIR, 'secrets.json'))).mode & 0o077, 0);
});

test("neither mode opens the other's folder or database", async (t) => {
  await loadSettings({ DATA_DIR: folder('demo') });
  await loadSettings(READY);
  await assert.rejects(loadSettings({ ...READY, DATA_DIR: folder('demo') }), /holds demo data/);
  await assert.rejects(loadSettings({ DATA_DIR: READY.DATA_DIR }), /holds production data/);

  for (const [owner, other] of [
    ['demo', 'production'],
    ['production', 'demo'],
  ]) {
    const storage = await createStorage();
    const database = await openDatabase(await loadSettings(storage.environment), createLog('silent'));
    t.after(() => database.close().then(storage.remove));
    await install(database, owner);
    await assert.rejects(install(database, other), new RegExp(`holds ${owner} data`));
    await install(database, owner);
  }
});
