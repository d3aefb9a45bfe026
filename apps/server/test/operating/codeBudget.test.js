import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@bus-ticket-running/rules';
import pino from 'pino';
import { createTestClient } from '../support/client.js';
import { startSmsHook } from '../support/messages.js';
import { startProductionServer } from '../support/production.js';
import { refused } from '../support/suite.js';

const logged = [];
const log = pino({ level: 'warn' }, { write: (line) => logged.push(JSON.parse(line)) });
const hook = await startSmsHook();
const BUDGETS = { SMS_CODES_PER_HOUR: '40', SMS_CODES_PER_DAY: '60', MAIL_CODES_PER_HOUR: '10' };
const server = await startProductionServer(
  { ...hook.environment, ...BUDGETS, SMS_COUNTRIES: 'id, AU' },
  { log },
);
after(() => Promise.all([server.close(), hook.close()]));
beforeEach(() => server.clock.advance(DAY_MS));

let numbers = 0;
const newNumber = () => `+62812000${10_000 + (numbers += 1)}`;
const from = (address) => createTestClient(server.url, null, { address });
const ask = (address, identifier = newNumber()) => from(address).requestCode({ identifier });
const useCode = (identifier, { code } = hook.received.findLast(({ to }) => to === identifier)) =>
  server.anonymous.verifyCode({ identifier, code });

async function countSent(length, send) {
  const outcomes = await Promise.allSettled(Array.from({ length }, (_, index) => send(index)));
  for (const { reason } of outcomes) if (reason) assert.equal(reason.status, 429);
  return outcomes.filter(({ reason }) => !reason).length;
}

test('a number of another country is offered e-mail, unless it already has an account', async () => {
  const [address, identifier] = ['192.0.2.1', '+447400123456'];
  await assert.rejects(ask(address, identifier), { fields: { identifier: 'no_sms_to_country' } });
  assert.deepEqual(hook.received, []);
  await ask(address, '+61412345678');

  const { id } = await server.rider();
  await server.newCall().db.updateTable('users').set({ phone: identifier }).where('id', '=', id).execute();
  await ask(address, identifier);
  assert.equal((await useCode(identifier)).userId, id);
});

test('a flood from one address gets its small share, and its refusals cost the others nothing', async () => {
  const before = hook.received.length;
  assert.equal(await countSent(50, () => ask('192.0.2.1')), 2);
  assert.equal(await countSent(10, (n) => ask(`2001:db8:1:${n}::1`)), 2);
  assert.equal(hook.received.length - before, 4);
  await refused(ask('192.0.2.1'), 'phone_codes_paused');
  await ask('192.0.2.2');

  assert.equal(await countSent(12, (n) => ask('192.0.2.1', `flood${n}@example.test`)), 2);
  await ask('192.0.2.2', 'real@example.test');
});

test('a crowd that uses its codes is served from one address, up to half of the budget', async () => {
  for (let count = 0; count < 20; count += 1) await useCode((await ask('192.0.2.1')).sentTo);
  await refused(ask('192.0.2.1'), 'phone_codes_paused');
  await ask('192.0.2.2');
});

test('many addresses together stop at the budget of the hour and of the day, with an alert', async () => {
  const used = (period) => server.metric(`btr_code_budget_used_ratio{channel="sms",period="${period}"}`);
  assert.equal(await used('hour'), 0);
  logged.length = 0;
  assert.equal(await countSent(45, (n) => ask(`192.0.2.${n}`)), 40);
  assert.deepEqual([await used('hour'), await used('day')], [1, 40 / 60]);
  assert.deepEqual(logged.map(({ channel, period, sent }) => `${channel} ${period} ${sent}`).sort(), [
    'sms hour 32',
    'sms hour 40',
  ]);
  await server.rider();

  server.clock.advance(HOUR_MS);
  assert.equal(await countSent(25, (n) => ask(`198.51.100.${n}`)), 20);
});

test('a send that failed uses up nothing, spoils no earlier code and gives no code to guess at', async () => {
  const { sentTo } = await ask('192.0.2.1');
  const delivered = hook.received.at(-1);
  for (let count = 0; count < 41; count += 1) {
    hook.statuses.push(403);
    await refused(ask('192.0.2.1', sentTo), 'code_not_sent');
  }
  await refused(useCode(sentTo), 'wrong_code');
  await useCode(sentTo, delivered);
  await ask('192.0.2.1', sentTo);
});

test('numbers that cannot be reached count against their sender alone', async () => {
  hook.statuses.push(422, 422);
  for (let count = 0; count < 2; count += 1) await refused(ask('192.0.2.1'), 'invalid_input');
  await refused(ask('192.0.2.1'), 'phone_codes_paused');
  assert.equal(await server.metric('btr_code_budget_used_ratio{channel="sms",period="hour"}'), 0);
});
