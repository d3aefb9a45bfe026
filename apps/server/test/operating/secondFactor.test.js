import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import { URI } from 'otpauth';
import { makeAdmin } from '../../src/features/account/index.js';
import { createTestClient } from '../support/client.js';
import { startProductionServer } from '../support/production.js';
import { refused } from '../support/suite.js';

const server = await startProductionServer();
after(server.close);
server.clock.freeze();
const { anonymous, clock } = server;
const boss = await server.admin();

async function addOperator(role = 'admin') {
  const credentials = { identifier: `${randomUUID()}@example.test`, password: 'sample operator password' };
  const { identifier: email, password } = credentials;
  const { id, invitation } = await boss.createOperator({
    email,
    password,
    displayName: 'Sample operator',
    role,
  });
  credentials.invitation = invitation?.token;
  return { id, credentials, signIn: (totp) => anonymous.signIn({ ...credentials, totp }) };
}

/** RFC 6238 by hand, so that the test does not lean on the library that it checks. */
function codeOf(uri, atMs) {
  const step = Buffer.alloc(8);
  step.writeBigUInt64BE(BigInt(Math.floor(atMs / 30_000)));
  const digest = createHmac('sha1', URI.parse(uri).secret.bytes).update(step).digest();
  return String((digest.readUInt32BE(digest[19] & 15) & 0x7fffffff) % 1e6).padStart(6, '0');
}

test('a password and an invitation only start the set-up, and a key shown earlier is worth nothing', async () => {
  const { id, credentials, signIn } = await addOperator();
  await assert.rejects(anonymous.signIn({ ...credentials, password: 'wrong' }), {
    code: 'wrong_password',
    details: undefined,
  });
  await refused(signIn('000000'), 'wrong_second_factor');
  const [earlier, later] = [await signIn().catch((error) => error), await signIn().catch((error) => error)];
  assert.deepEqual([earlier.code, later.code], Array(2).fill('second_factor_setup_needed'));
  await refused(signIn(codeOf(earlier.details.uri, clock.now())), 'wrong_second_factor');
  assert.equal((await boss.getOperator({ id })).hasSecondFactor, false);

  assert.equal((await signIn(codeOf(later.details.uri, clock.now()))).userId, id);
  assert.equal((await boss.getOperator({ id })).hasSecondFactor, true);
  await assert.rejects(signIn(), { code: 'second_factor_needed', details: undefined });
});

test('a code works once, even sent twice at once, and half a minute either side', async () => {
  const { credentials, signIn } = await addOperator();
  const { authenticator, nextCode } = await server.enrol(credentials);
  const code = nextCode();
  const outcomes = await Promise.allSettled([signIn(code), signIn(code), signIn(code)]);
  assert.equal(outcomes.filter((outcome) => outcome.value).length, 1);

  clock.advance(20 * MINUTE_MS);
  const codeIn = (seconds) => authenticator.generate({ timestamp: clock.now() + seconds * SECOND_MS });
  for (const seconds of [-60, 60]) await refused(signIn(codeIn(seconds)), 'wrong_second_factor');
  for (const seconds of [-30, 30]) await signIn(codeIn(seconds));
  await refused(signIn(codeIn(0)), 'wrong_second_factor');
});

test('guessing stops after five, though the password is right', async () => {
  const { credentials, signIn } = await addOperator();
  const { authenticator, nextCode } = await server.enrol(credentials);
  const stale = authenticator.generate({ timestamp: clock.now() });
  for (let guess = 0; guess < 5; guess += 1) await refused(signIn(stale), 'wrong_second_factor');
  await refused(signIn(nextCode()), 'too_many_attempts');
  clock.advance(15 * MINUTE_MS);
  await signIn(nextCode());
});

test('staff need no second factor, until they are made an admin', async () => {
  const { id, signIn } = await addOperator('staff');
  const staff = createTestClient(server.url, await signIn());
  await boss.updateOperator({ id, role: 'admin' });
  await refused(staff.listOperators(), 'sign_in_needed');
  await refused(signIn(), 'invitation_needed');
});

test('another admin resets a lost authenticator; nobody resets their own', async () => {
  const { id, credentials } = await addOperator();
  const admin = await server.enrol(credentials);
  await refused(admin.updateOperator({ id, resetSecondFactor: true }), 'own_account');
  const { hasSecondFactor, invitation } = await boss.updateOperator({ id, resetSecondFactor: true });
  assert.equal(hasSecondFactor, false);
  await refused(admin.getMe(), 'sign_in_needed');
  const again = await server.enrol({ ...credentials, invitation: invitation.token });
  assert.notEqual(again.authenticator.secret.hex, admin.authenticator.secret.hex);
});

test("make-admin gives a locked-out admin their account back, and leaves a rider's alone", async () => {
  const { id, credentials, signIn } = await addOperator();
  const before = await server.enrol(credentials);
  const { password, invitation } = await makeAdmin(server.newCall(), { email: credentials.identifier });
  await refused(before.getMe(), 'sign_in_needed');
  await refused(signIn(), 'wrong_password');
  const admin = await server.enrol({ ...credentials, password, invitation: invitation.token });
  const [entry] = (await admin.listAuditLog({ operatorId: id })).items;
  assert.equal(entry.action, 'makeAdminByCommand');

  const rider = await server.rider();
  await assert.rejects(makeAdmin(server.newCall(), { email: rider.identifier }), /is a rider's account/);
});
