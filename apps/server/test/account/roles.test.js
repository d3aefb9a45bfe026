import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from '@bus-ticket-running/contract';
import { bookAndPay, dateIn, publishAttraction } from '../support/attractions.js';
import { refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOCAL_PAYMENT_DELAY_MS: 'never' });

const callsOf = (...roles) =>
  Object.keys(endpoints).filter((name) => roles.some((role) => endpoints[name].access?.includes(role)));

test('crew only check, and staff are crew and cashier in one', () => {
  assert.deepEqual(callsOf('crew').sort(), [
    'admitBooking',
    'checkCode',
    'checkIn',
    'takeRideFromTicket',
    'undoCheckIn',
  ]);
  assert.deepEqual(callsOf('staff'), callsOf('crew', 'cashier'));
});

test('a gate lets in the bookings of its attraction, and learns nothing of others', async () => {
  startNewDay(server);
  const [temple, museum] = [await publishAttraction(server), await publishAttraction(server)];
  const [gate, rider] = [await server.operator('gate', { attractionId: temple.id }), await server.rider()];
  const today = { visitDate: dateIn(server, 0) };
  const [own, other] = [
    await bookAndPay(server, rider, temple, today),
    await bookAndPay(server, rider, museum, today),
  ];

  assert.equal((await gate.checkCode({ qr: own.qrToken })).verdict, 'valid');
  assert.equal((await gate.admitBooking({ id: own.id })).status, 'used');
  assert.deepEqual(await gate.checkCode({ qr: other.qrToken }), {
    subject: 'booking',
    verdict: 'not_valid',
    reason: 'other_attraction',
  });
  await refused(gate.admitBooking({ id: other.id }), 'other_attraction');

  const moved = await (await server.admin()).updateOperator({ id: gate.id, attractionId: museum.id });
  assert.equal(moved.attractionName, museum.name);
  await gate.admitBooking({ id: other.id });
});

test('a gate needs an attraction, and has none once that is deleted or its role changes', async () => {
  const [admin, temple] = [await server.admin(), await publishAttraction(server)];
  const needsOne = { code: 'invalid_input', fields: { attractionId: 'required' } };
  await assert.rejects(server.operator('gate'), needsOne);
  const { id } = await server.operator('gate', { attractionId: temple.id });
  assert.equal((await admin.updateOperator({ id, role: 'crew' })).attractionId, null);
  await assert.rejects(admin.updateOperator({ id, role: 'gate' }), needsOne);

  await admin.updateOperator({ id, role: 'gate', attractionId: temple.id });
  await admin.deleteAttraction({ id: temple.id });
  assert.equal((await admin.updateOperator({ id, disabled: true })).attractionId, null);
});
