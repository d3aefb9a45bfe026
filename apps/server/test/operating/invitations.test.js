import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR_MS } from '@bus-ticket-running/rules';
import { URI } from 'otpauth';
import { describeServer } from '../../src/commands/banner.js';
import { inviteFirstAdmin } from '../../src/features/account/index.js';
import { createTestClient } from '../support/client.js';
import { startProductionServer } from '../support/production.js';
import { ADMIN } from '../support/server.js';
import { refused } from '../support/suite.js';

const server = await startProductionServer();
after(server.close);
const { anonymous, clock } = server;
clock.freeze();

const isKeptOut = (credentials) =>
  assert.rejects(anonymous.signIn(credentials), { code: 'invitation_needed', details: undefined });

async function addOperator(role = 'admin') {
  const [email, password] = [`${randomUUID()}@example.test`, 'sample operator password'];
  const added = await (await server.admin()).createOperator({ email, password, displayName: 'Sample', role });
  const credentials = { identifier: email, password };
  return { ...added, credentials, invited: { ...credentials, invitation: added.invitation?.token } };
}

test('the admin of the settings needs the invitation that each start prints until it is used', async () => {
  await isKeptOut(ADMIN);
  const invitation = await inviteFirstAdmin(server.newCall());
  assert.deepEqual(invitation, server.invitation);
  const banner = describeServer({ invitation }, { mode: 'production', publicUrl: 'https://localhost' });
  assert.ok(banner.includes(`https://localhost/console/#/login?invitation=${invitation.token}`));
  await server.admin();
  assert.equal(await inviteFirstAdmin(server.newCall()), undefined);
});

test("neither the password, the invitation nor someone else's invitation is enough", async () => {
  const [{ credentials, invited }, other] = [await addOperator(), await addOperator()];
  await isKeptOut(credentials);
  await isKeptOut({ ...credentials, invitation: other.invitation.token });
  await refused(anonymous.signIn({ ...invited, password: 'wrong' }), 'wrong_password');
  await server.enrol(invited);
});

test('an invitation is shown once and works once; a reset authenticator needs a new one', async () => {
  const boss = await server.admin();
  const { id, credentials, invited } = await addOperator();
  const shown = JSON.stringify([await boss.listOperators(), await boss.listAuditLog()]);
  assert.ok(!shown.includes(invited.invitation));
  await server.enrol(invited);
  await refused(anonymous.signIn(invited), 'second_factor_needed');

  const { invitation } = await boss.updateOperator({ id, resetSecondFactor: true });
  await isKeptOut(credentials);
  await isKeptOut(invited);
  await server.enrol({ ...credentials, invitation: invitation.token });
});

test('a promotion invites, a later promotion replaces that invitation, and a new name keeps it', async () => {
  const boss = await server.admin();
  const { id, credentials, invitation } = await addOperator('staff');
  assert.equal(invitation, undefined);
  const first = await boss.updateOperator({ id, role: 'admin' });
  await isKeptOut(credentials);
  await boss.updateOperator({ id, role: 'staff' });
  const second = await boss.updateOperator({ id, role: 'admin' });
  await boss.updateOperator({ id, role: 'admin', displayName: 'Sample Renamed' });
  await isKeptOut({ ...credentials, invitation: first.invitation.token });
  await server.enrol({ ...credentials, invitation: second.invitation.token });
});

test('an invitation ends after 48 hours, even half-way through the set-up', async () => {
  const { nextCode } = await server.admin();
  const { id, credentials, invited } = await addOperator();
  clock.advance(48 * HOUR_MS - 1);
  const { details } = await anonymous.signIn(invited).catch((error) => error);
  clock.advance(1);
  await isKeptOut({ ...invited, totp: URI.parse(details.uri).generate({ timestamp: clock.now() }) });

  const boss = createTestClient(server.url, await anonymous.signIn({ ...ADMIN, totp: nextCode() }));
  const { invitation } = await boss.updateOperator({ id, resetSecondFactor: true });
  await server.enrol({ ...credentials, invitation: invitation.token });
});
