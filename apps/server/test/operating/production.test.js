import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { signNotice } from '../../src/adapters/outgoing.js';
import { newSigningSecret } from '../../src/platform/setup/dataFolder.js';
import { createLog } from '../../src/platform/setup/log.js';
import { createRace, holdPlace } from '../support/events.js';
import { setUpBus, startProductionServer } from '../support/production.js';
import { buy, refused } from '../support/suite.js';

const logLines = [];
const server = await startProductionServer(
  {},
  { log: createLog('warn', { write: (line) => logLines.push(line) }) },
);
after(server.close);
const { anonymous, mail } = server;
const admin = await server.admin();

test('production has no samples, demo pages or local checkout', async () => {
  const rider = await server.rider();
  const lists = await Promise.all([
    admin.listValidators(),
    rider.listEvents(),
    rider.listConnections(),
    rider.listFareProducts({ networkCode: 'jogja_bus' }),
  ]);
  assert.deepEqual(
    lists.flatMap((list) => list.items),
    [],
  );
  await refused(rider.linkPlatform({ platform: 'local' }), 'not_found');
  for (const path of ['/demo/validators', '/checkout/pay_x', '/metrics', '/ready'])
    assert.equal((await fetch(server.url + path)).status, 404, path);
  const notice = signNotice(newSigningSecret(), { providerRef: 'pay_x', status: 'paid', amountIdr: 1 });
  assert.equal((await fetch(`${server.url}/payments/webhook`, { method: 'POST', ...notice })).status, 401);
});

test('a code goes by e-mail in the language asked for, and is never in the reply', async () => {
  const identifier = 'Sample.Rider@example.test';
  for (const [language, words] of [
    [undefined, /Subject: Kode masuk[^]*Kode masuk Anda adalah \d{6}[^]*10 menit/],
    ['en', /Subject: Your Bus Ticket Running sign-in code[^]*Your sign-in code is \d{6}[^]*10 minutes/],
  ]) {
    assert.deepEqual(await anonymous.requestCode({ identifier, language }), {
      sentTo: 'sample.rider@example.test',
      expiresInSec: 600,
    });
    const { from, to, raw } = mail.received.at(-1);
    assert.deepEqual([from, to], ['codes@example.test', ['sample.rider@example.test']]);
    assert.match(raw, words);
  }
  assert.ok(
    (await anonymous.verifyCode({ identifier, code: mail.lastCodeFor(identifier.toLowerCase()) })).userId,
  );
});

test('a rider hears why no code came, and the log does not name them', async () => {
  await assert.rejects(anonymous.requestCode({ identifier: '0812-3456-7890' }), {
    fields: { identifier: 'no_phone_codes' },
  });
  await assert.rejects(anonymous.requestCode({ identifier: 'nobody@example.test' }), {
    fields: { identifier: 'undeliverable' },
  });
  mail.refusal = { responseCode: 554, message: '5.7.1 <private@example.test>: Relay access denied' };
  await assert.rejects(anonymous.requestCode({ identifier: 'private@example.test' }), {
    code: 'code_not_sent',
    status: 503,
  });
  mail.refusal = null;
  assert.match(logLines.join(''), /EENVELOPE RCPT TO 554/);
  assert.doesNotMatch(logLines.join(''), /private@/);
});

test('with no gateway nothing opens a checkout, and cash at the counter buys rides and tickets', async () => {
  const [rider, other, bus] = [await server.rider(), await server.rider(), await setUpBus(admin)];
  const product = { name: 'Sample day ticket', type: 'day', priceIdr: 12_000, validHours: 24 };
  await admin.createFareProduct({ networkCode: 'jogja_bus', ...product });
  const [paid, free] = [await createRace(server), await createRace(server, { feeIdr: 0 })];

  assert.equal((await anonymous.getHealth()).hasCheckout, false);
  await refused(rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 50_000 }), 'no_checkout');
  await refused(buy(rider, 'jogja_bus', 'day', { paidWith: 'checkout' }), 'no_checkout');
  const [, { registration }] = await Promise.all([
    refused(holdPlace(rider, paid), 'no_checkout'),
    holdPlace(other, free),
  ]);
  assert.equal(registration.status, 'confirmed');
  assert.equal((await rider.getEvent(paid)).categories[0].placesLeft, 100);
  assert.deepEqual((await rider.listPayments()).items, []);

  await admin.takeCashTopUp({ userId: rider.id, networkCode: 'jogja_bus', amountIdr: 50_000 });
  assert.equal((await rider.scan(bus)).balanceIdr, 46_500);
  await buy(rider, 'jogja_bus', 'day');
  await server.sweep();
  assert.deepEqual([(await rider.getPass()).totalIdr, (await admin.checkBooks()).problems], [34_500, []]);
});

test("pages carry the security headers, and the API's replies stay small", async () => {
  const headersOf = async (path) => (await fetch(server.url + path)).headers;
  for (const path of ['/app/', '/app/pass', '/console/', '/docs', '/media/none.jpg']) {
    const headers = await headersOf(path);
    assert.match(
      headers.get('content-security-policy'),
      /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
      path,
    );
    assert.equal(headers.get('strict-transport-security'), 'max-age=31536000');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
  }
  const api = await headersOf('/health');
  assert.deepEqual(
    ['content-security-policy', 'x-content-type-options', 'cache-control'].map((name) => api.get(name)),
    [null, 'nosniff', 'no-store'],
  );
});
