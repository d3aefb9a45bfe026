import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADDRESS, publishReward, redeem, takeRides } from '../support/rewards.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test('a rider can download their redemptions and badges, and deleting leaves no address or badge', async () => {
  const [rider, cap] = [await server.rider(), await publishReward(server, { costPoints: 10 })];
  await takeRides(server, rider, 3);
  await rider.listBadges();
  const admin = await server.admin();
  const [shipped] = [await redeem(rider, cap), await redeem(rider, cap), await redeem(rider, cap)];
  await admin.shipRedemption({ id: shipped.id, note: 'Courier 0042' });

  const { redemptions, badges } = await rider.exportMe();
  assert.deepEqual(
    redemptions.map((redemption) => redemption.shippingAddress),
    [ADDRESS, ADDRESS, ADDRESS],
  );
  assert.deepEqual(
    badges.map((badge) => badge.name),
    ['First Ride'],
  );

  const holders = async () =>
    (await admin.listAllBadges()).items.find(({ name }) => name === 'First Ride').holders;
  assert.equal(await holders(), 1);
  await rider.deleteMe();
  assert.equal(await holders(), 0);
  await server.sweep();
  const { items } = await admin.listAllRedemptions({ rewardId: cap.id });
  assert.deepEqual(
    items.map((redemption) => redemption.status),
    ['cancelled', 'cancelled', 'shipped'],
  );
  assert.equal((await admin.getManagedReward(cap)).stock, 9);
  for (const table of ['redemptions', 'auditLog', 'idempotencyKeys', 'notifications']) {
    const rows = await server.db.selectFrom(table).selectAll().execute();
    assert.doesNotMatch(JSON.stringify(rows), /Jl\. Contoh|Courier 0042/, table);
  }
  const held = await server.db.selectFrom('userBadges').selectAll().where('userId', '=', rider.id).execute();
  assert.deepEqual(held, []);
});
