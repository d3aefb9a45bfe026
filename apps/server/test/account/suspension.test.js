import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOCAL_PAYMENT_DELAY_MS: 'never' });
const admin = await server.admin();
const reason = 'Repeated abuse in comments';

async function suspended(prepare) {
  const rider = await server.rider({ balances: { jogja_bus: 30_000 } });
  const prepared = await prepare?.(rider);
  await admin.suspendRider({ userId: rider.id, reason });
  return Object.assign(rider, { prepared });
}

const refusalAtSignIn = ({ identifier }) => server.rider({ identifier }).then(assert.fail, (error) => error);

test('a suspended rider is signed out, and is told why only once they prove who they are', async () => {
  const password = 'sample password';
  const rider = await suspended((early) => early.setPassword({ password }));
  const { identifier } = rider;
  await refused(rider.getMe(), 'sign_in_needed');
  await refused(server.anonymous.signIn({ identifier, password: 'another password' }), 'wrong_password');
  await refused(server.anonymous.verifyCode({ identifier, code: '000000' }), 'wrong_code');

  const { code, details } = await refusalAtSignIn(rider);
  assert.deepEqual([code, details.reason, details.refund.amountIdr], ['account_suspended', reason, 30_000]);
  await assert.rejects(server.anonymous.signIn({ identifier, password }), { code, details });
  assert.equal((await admin.listSuspended()).items[0].id, rider.id);
});

test('lifting it gives everything back, and its claim code stops working', async () => {
  const rider = await suspended();
  const { refund } = (await refusalAtSignIn(rider)).details;
  await admin.liftSuspension({ userId: rider.id });
  await refused(admin.payClaim(refund), 'not_found');
  const again = await server.rider({ identifier: rider.identifier });
  assert.deepEqual([again.id, (await again.getPass()).totalIdr], [rider.id, 30_000]);
});

test('their balance can be paid out, and so can money that arrives later', async () => {
  const rider = await suspended((early) => early.startTopUp({ networkCode: 'bali_bus', amountIdr: 10_000 }));
  const first = (await refusalAtSignIn(rider)).details.refund;
  assert.equal((await admin.payClaim(first)).paidByName, 'Admin');
  await refused(admin.payClaim(first), 'claim_paid');
  assert.equal((await refusalAtSignIn(rider)).details.refund, null);

  await server.webhook(rider.prepared.payment);
  const second = (await refusalAtSignIn(rider)).details.refund;
  assert.equal((await admin.payClaim(second)).amountIdr, 10_000);
  assert.equal((await admin.getRider({ userId: rider.id })).pass.totalIdr, 0);
});

test('an operator or a deleted account cannot be suspended, or let in this way', async () => {
  const [staff, gone] = [await server.operator('staff'), await server.rider()];
  await gone.deleteMe();
  await refused(admin.suspendRider({ userId: staff.id, reason }), 'operator_account');
  await refused(admin.liftSuspension({ userId: staff.id }), 'operator_account');
  await refused(admin.liftSuspension({ userId: gone.id }), 'account_deleted');
});

test("a suspended rider's claim is listed at what their pass holds now", async () => {
  const admin = await server.admin();
  const { id: userId } = await server.rider({ balances: { jogja_bus: 30_000, bali_bus: 20_000 } });
  const owed = async () =>
    (await admin.listClaims({ status: 'owed' })).items
      .filter((claim) => claim.userId === userId)
      .map((claim) => claim.amountIdr);
  await admin.suspendRider({ userId, reason: 'Sample reason' });
  assert.deepEqual(await owed(), [50_000]);
  const correction = {
    networkCode: 'bali_bus',
    direction: 'debit',
    amountIdr: 5000,
    reason: 'Sample reason',
  };
  await admin.adjustBalance({ userId, ...correction });
  assert.deepEqual(await owed(), [45_000]);
  await admin.liftSuspension({ userId });
  assert.deepEqual(await owed(), []);
});
