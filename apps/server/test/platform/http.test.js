import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { endpoints } from '@bus-ticket-running/contract';
import { sql } from 'kysely';
import { RATES } from '../../src/platform/http/rates.js';
import { createLog } from '../../src/platform/setup/log.js';
import { startSuiteServer } from '../support/suite.js';

const logLines = [];
const server = await startSuiteServer(
  { LOG_LEVEL: 'debug', TRUSTED_PROXIES: '127.0.0.1' },
  { log: createLog('debug', { write: (line) => logLines.push(line) }) },
);
const admin = await server.admin();

async function post(path, body, { method = 'POST', type = 'application/json' } = {}) {
  const headers = {
    authorization: `Bearer ${admin.session.accessToken}`,
    'content-type': type,
    'idempotency-key': randomUUID(),
  };
  const response = await fetch(server.url + path, { method, headers, body });
  const text = await response.text();
  return [response.status, response.ok ? null : JSON.parse(text).error.code];
}

test('OpenAPI describes every endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/docs/json`)).json();
  const described = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map((operation) => operation.operationId),
  );
  assert.deepEqual(described.sort(), Object.keys(endpoints).sort());
  assert.ok(paths['/trips/scan'].post.parameters.some((parameter) => parameter.name === 'Idempotency-Key'));
});

test('a malformed request gets our one shape of refusal', async () => {
  assert.deepEqual(await post('/trips/scan', '{'), [400, 'invalid_input']);
  assert.deepEqual(await post('/trips/scan', 'null'), [400, 'invalid_input']);
  assert.deepEqual(await post('/trips/scan', 'qr', { type: 'text/xml' }), [400, 'invalid_input']);
  assert.deepEqual(await post('/trips/scan', `${'['.repeat(100_000)}${']'.repeat(100_000)}`), [
    400,
    'invalid_input',
  ]);
  assert.deepEqual(await post('/trips/scan', JSON.stringify({ qr: 'x'.repeat(300_000) })), [
    413,
    'too_large',
  ]);
  assert.deepEqual(await post('/admin/networks/bali_bus/gtfs', '{}'), [400, 'invalid_input']);
  assert.deepEqual(await post('/admin/networks/bali_bus/gtfs', 'x', { type: 'multipart/form-data' }), [
    400,
    'invalid_input',
  ]);
  assert.deepEqual(
    await post('/admin/networks/bali_bus/gtfs', '--b\r\nbroken', { type: 'multipart/form-data; boundary=b' }),
    [400, 'invalid_input'],
  );
  assert.deepEqual(await post('/nowhere', '{}'), [404, 'not_found']);
  assert.deepEqual(await post('/tickets/%E0/refund', '{}'), [400, 'invalid_input']);
});

test('no endpoint fails on an empty body or an id that does not exist', async () => {
  for (const [name, { method, path }] of Object.entries(endpoints)) {
    const url = path.replace(':code', 'bali_bus').replace(/:\w+/g, randomUUID());
    const [status] = await post(url, method === 'GET' ? undefined : '{}', { method });
    assert.ok(status < 500, name);
  }
});

test("a fault in one rider's write undoes all of it and spares the rest of the batch", async () => {
  const [bus] = await server.validators('jogja_bus');
  const riders = await Promise.all([1, 2, 3, 4].map(() => server.rider({ balances: { jogja_bus: 10_000 } })));
  const key = { idempotencyKey: 'one' };
  await sql`alter table points_ledger add constraint fault check (user_id <> ${sql.lit(riders[0].id)})`.execute(
    server.db,
  );
  const answers = await Promise.all(riders.map((rider) => rider.scan(bus, key).catch((error) => error)));
  assert.deepEqual(
    answers.map((answer) => answer.status),
    [500, 'ok', 'ok', 'ok'],
  );
  assert.deepEqual([(await riders[0].getPass()).totalIdr, (await riders[0].listTrips()).items], [10_000, []]);

  await sql`alter table points_ledger drop constraint fault`.execute(server.db);
  assert.equal((await riders[0].scan(bus, key)).balanceIdr, 6500);
});

test('logs name routes and errors, but no person or secret', async () => {
  const identifier = 'private@example.test';
  const rider = await server.rider({ identifier });
  await rider.setPassword({ password: 'a private password' });
  const { payment, checkoutUrl } = await rider.startTopUp({ networkCode: 'bali_bus', amountIdr: 10_000 });
  await fetch(checkoutUrl);
  const log = logLines.join('');
  assert.match(log, /"route":"\/me\/password"/);
  const { accessToken, refreshToken, scanKey } = rider.session;
  for (const secret of [
    identifier,
    'a private password',
    accessToken,
    refreshToken,
    scanKey,
    payment.providerRef,
    rider.id,
  ]) {
    assert.ok(!log.includes(secret), secret);
  }
});

test("an operator's words stay text on the server's pages", async () => {
  await admin.createRoute({ networkCode: 'jogja_bus', code: '<i>', name: '<script>alert(1)</script>' });
  const page = await (await fetch(`${server.url}/demo/validators`)).text();
  assert.ok(page.includes('&lt;script&gt;') && !/<script|<i>/.test(page));
});

test('30 right passwords at once all sign in, and of 30 wrong ones only 10 are checked', async () => {
  const { credentials } = await server.operator('staff');
  const burst = (password) =>
    Promise.allSettled(
      Array.from({ length: 30 }, () => server.anonymous.signIn({ ...credentials, password })),
    );
  assert.ok((await burst(credentials.password)).every(({ status }) => status === 'fulfilled'));
  const codes = (await burst('not the password')).map(({ reason }) => reason.code);
  assert.equal(codes.filter((code) => code === 'wrong_password').length, 10);
});

test('a flood of passwords from one address stops more of them there, and nothing else', async () => {
  const rider = await server.rider();
  async function statusOf(path, address, body = {}) {
    const headers = { 'x-forwarded-for': address, 'content-type': 'application/json' };
    const response = await fetch(server.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    await response.arrayBuffer();
    return response.status;
  }
  for (let sent = 0; sent < RATES.password; sent += 1)
    assert.equal(await statusOf('/auth/login', `2001:db8::${sent}`), 400);
  assert.equal(await statusOf('/auth/login', '2001:db8::ffff'), 429);
  assert.equal(await statusOf('/auth/otp/request', '2001:db8::ffff'), 400);
  assert.equal(await statusOf('/auth/login', '2001:db8:0:1::1'), 400);
  assert.equal(await statusOf('/auth/refresh', '2001:db8::1', rider.session), 200);
});

test('requests count against their address even when refused, except from loopback', async () => {
  const leftFor = async (headers) =>
    (await fetch(`${server.url}/me`, { headers })).headers.get('x-ratelimit-remaining');
  const proxied = { 'x-forwarded-for': '192.0.2.1' };
  assert.deepEqual(
    [await leftFor(proxied), await leftFor(proxied), await leftFor({})],
    ['59999', '59998', null],
  );
});
