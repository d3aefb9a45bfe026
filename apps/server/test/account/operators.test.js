import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { endpoints } from '@bus-ticket-running/contract';
import { HOUR_MS } from '@bus-ticket-running/rules';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test('every endpoint turns away strangers, and every role that it does not name', async () => {
  const callers = {
    stranger: server.anonymous,
    rider: await server.rider(),
    staff: await server.operator('staff'),
    organiser: await server.operator('organiser'),
  };
  for (const [name, { method, path, access }] of Object.entries(endpoints)) {
    if (path.startsWith('/admin/')) assert.ok(Array.isArray(access) && !access.includes('rider'), name);
    for (const [role, { session }] of Object.entries(callers)) {
      if (access === 'public' || (session && (!access || access.includes(role)))) continue;
      const headers = session ? { authorization: `Bearer ${session.accessToken}` } : {};
      const { status } = await fetch(server.url + path.replace(/:\w+/g, randomUUID()), { method, headers });
      assert.equal(status, session ? 403 : 401, `${name} as ${role}`);
    }
  }
});

test('staff take cash and check codes, but cannot refund, adjust, reprice or read reports', () => {
  const allowsStaff = (name) => endpoints[name].access.includes('staff');
  assert.ok(['takeCashTopUp', 'checkCode', 'findRider'].every(allowsStaff));
  const adminsOwn = [
    'refundTopUp',
    'refundTrip',
    'refundRiderTicket',
    'adjustBalance',
    'scheduleFare',
    'getFinanceReport',
    'createOperator',
  ];
  assert.deepEqual(adminsOwn.filter(allowsStaff), []);
});

test('a new role or a disabled account holds from the very next call', async () => {
  const [admin, other] = [await server.admin(), await server.operator('admin')];
  await other.listOperators();
  await admin.updateOperator({ id: other.id, role: 'staff' });
  await refused(other.listOperators(), 'forbidden');
  await admin.updateOperator({ id: other.id, disabled: true });
  await refused(other.getMe(), 'sign_in_needed');
  await refused(server.anonymous.signIn(other.credentials), 'wrong_password');
});

test("an admin can neither lock themselves out nor turn a rider's account into an operator's", async () => {
  const [admin, rider] = [await server.admin(), await server.rider()];
  const id = admin.session.userId;
  await refused(admin.updateOperator({ id, role: 'staff' }), 'own_account');
  await refused(admin.updateOperator({ id, disabled: true }), 'own_account');
  await refused(admin.updateOperator({ id: rider.id, password: 'taken over' }), 'not_found');
  const account = { email: rider.identifier, displayName: 'Sample', role: 'staff', password: 'taken over' };
  await refused(admin.createOperator(account), 'already_exists');
});

test('the audit log has what succeeded, once, without passwords or addresses', async () => {
  const [admin, rider] = [await server.operator('admin'), await server.rider()];
  const created = await admin.createOperator({
    email: 'logged@example.test',
    displayName: 'Sample',
    role: 'staff',
    password: 'a secret word',
  });
  await admin.findRider({ identifier: rider.identifier });
  const adjustment = {
    userId: rider.id,
    networkCode: 'bali_bus',
    direction: 'credit',
    amountIdr: 5000,
    reason: 'Goodwill',
  };
  for (let turn = 0; turn < 2; turn += 1) await admin.adjustBalance(adjustment, { idempotencyKey: 'once' });
  await refused(
    admin.adjustBalance({ ...adjustment, direction: 'debit', amountIdr: 5001 }),
    'insufficient_balance',
  );

  const { items } = await admin.listAuditLog({ operatorId: admin.id });
  assert.deepEqual(
    items.map(({ action, input }) => [action, input]),
    [
      ['adjustBalance', { ...adjustment, resultId: rider.id }],
      ['findRider', { resultId: rider.id }],
      ['createOperator', { displayName: 'Sample', role: 'staff', passwordSet: true, resultId: created.id }],
    ],
  );
});

test("an operator's sign-in lapses after 12 idle hours; a rider's does not", async () => {
  const [staff, rider] = [await server.operator('staff'), await server.rider()];
  server.clock.advance(12 * HOUR_MS + 1);
  await refused(staff.getMe(), 'sign_in_needed');
  assert.equal((await rider.getMe()).id, rider.id);
});
