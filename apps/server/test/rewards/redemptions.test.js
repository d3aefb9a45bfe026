import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { riderWithPoints } from '../support/attractions.js';
import { asFile } from '../support/events.js';
import { ADDRESS, publishReward, redeem } from '../support/rewards.js';
import { inboxOf, readAllPages, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();

const pointsOf = async (rider) => (await rider.getMe()).points;
const stockOf = async ({ id }) => (await admin.getManagedReward({ id })).stock;

/** How many of these calls ended each way: `ok`, or a refusal's code. */
async function tally(calls) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const outcome = reason?.code ?? 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function voucherWith(...codes) {
  const reward = await publishReward(server, { type: 'voucher', stock: 0, instructions: 'Show it.' });
  await admin.importCodes({ id: reward.id, file: asFile(codes.join('\n')) });
  return reward;
}

test('the catalog shows what is published, cheapest first, across pages', async () => {
  const rider = await riderWithPoints(server, 100);
  const draft = await publishReward(server, { published: false });
  const catalog = await readAllPages(rider.listRewards, { limit: 3 });
  assert.deepEqual(
    catalog.map((reward) => reward.costPoints),
    [30, 50, 300, 450, 800, 1200, 1500, 3000],
  );
  assert.equal((await fetch(catalog[0].coverUrl)).headers.get('content-type'), 'image/jpeg');
  assert.equal((await rider.listRewards({ type: 'experience' })).items.length, 2);
  await refused(rider.getReward(draft), 'not_found');
  await refused(redeem(rider, draft), 'reward_withdrawn');
});

test('too few points, no stock, a changed cost or no address is refused, and changes nothing', async () => {
  const rider = await riderWithPoints(server, 200);
  const [dear, gone, cap] = await Promise.all(
    [{ costPoints: 300 }, { stock: 0 }, {}].map((fields) => publishReward(server, fields)),
  );
  await refused(redeem(rider, dear), 'insufficient_points');
  await refused(redeem(rider, gone), 'out_of_stock');
  await refused(redeem(rider, cap, { shippingAddress: undefined }), 'invalid_input');
  for (const costPoints of [99, 101]) {
    await admin.updateReward({ id: cap.id, costPoints });
    await refused(redeem(rider, cap, { expectedCostPoints: 100 }), 'price_changed');
  }
  assert.deepEqual([await pointsOf(rider), await stockOf(dear), await stockOf(cap)], [200, 10, 10]);
  assert.deepEqual((await rider.listRedemptions()).items, []);

  await admin.updateReward({ id: dear.id, costPoints: 201 });
  await refused(redeem(rider, dear), 'insufficient_points');
  await admin.updateReward({ id: dear.id, costPoints: 200 });
  await redeem(rider, dear, { expectedCostPoints: 200 });
  const { points, xp } = await rider.getMe();
  assert.deepEqual([points, xp], [0, 200]);
});

test('a voucher gives its oldest code at once, keeps no address, and a repeat gives the same code', async () => {
  const [rider, voucher] = [await riderWithPoints(server, 200), await voucherWith('KOPI-01', 'KOPI-02')];
  const options = { idempotencyKey: randomUUID() };
  const first = await redeem(rider, voucher, {}, options);
  assert.deepEqual(
    [first.status, first.code, first.instructions, first.shippingAddress, first.canCancel],
    ['issued', 'KOPI-01', 'Show it.', null, false],
  );
  assert.deepEqual(await redeem(rider, voucher, {}, options), first);
  assert.deepEqual([await pointsOf(rider), await stockOf(voucher)], [100, 1]);
  await refused(rider.cancelRedemption({ id: first.id }), 'redemption_fulfilled');
  await refused(admin.shipRedemption({ id: first.id }), 'redemption_fulfilled');
  assert.equal((await admin.listAllRedemptions({ code: 'kopi-01' })).items[0].id, first.id);
});

test('merchandise waits in a queue, is shipped once, and then cannot be cancelled by its rider', async () => {
  const [rider, cap] = [await riderWithPoints(server, 200), await publishReward(server)];
  const [first, second] = [await redeem(rider, cap), await redeem(rider, cap)];
  const queue = await readAllPages(admin.listAllRedemptions, {
    rewardId: cap.id,
    status: 'requested',
    limit: 1,
  });
  assert.deepEqual(
    queue.map(({ id, shippingAddress }) => [id, shippingAddress]),
    [first, second].map(({ id }) => [id, ADDRESS]),
  );
  await admin.shipRedemption({ id: first.id, note: 'Courier 123' });
  await refused(admin.shipRedemption({ id: first.id }), 'redemption_fulfilled');
  await refused(rider.cancelRedemption({ id: first.id }), 'redemption_fulfilled');
  const { status, shippingNote } = await rider.getRedemption(first);
  assert.deepEqual([status, shippingNote], ['shipped', 'Courier 123']);
  assert.deepEqual(await inboxOf(rider), ['redemption_shipped']);
});

test("one rider cannot see or cancel another's redemption", async () => {
  const [rider, other] = [await riderWithPoints(server, 100), await server.rider()];
  const { id } = await redeem(rider, await publishReward(server));
  await refused(other.getRedemption({ id }), 'not_found');
  await refused(other.cancelRedemption({ id }), 'not_found');
  assert.deepEqual((await other.listRedemptions()).items, []);
});

test('cancelling from many places at once returns the cost charged, and the stock, once', async () => {
  const [rider, cap] = [await riderWithPoints(server, 100), await publishReward(server, { stock: 1 })];
  const { id } = await redeem(rider, cap);
  await admin.updateReward({ id: cap.id, costPoints: 900, published: false });
  const calls = Array.from({ length: 10 }, (_, index) =>
    index % 2 ? rider.cancelRedemption({ id }) : admin.refundRedemption({ id, reason: 'Asked to' }),
  );
  assert.deepEqual(await tally(calls), { ok: 1, redemption_cancelled: 9 });
  assert.deepEqual([await pointsOf(rider), await stockOf(cap)], [100, 1]);
});

test('shipping and cancelling at once: only one happens', async () => {
  const [rider, cap] = [await riderWithPoints(server, 100), await publishReward(server)];
  const { id } = await redeem(rider, cap);
  assert.equal((await tally([rider.cancelRedemption({ id }), admin.shipRedemption({ id })])).ok, 1);
  const { status } = await rider.getRedemption({ id });
  assert.equal(await pointsOf(rider), status === 'cancelled' ? 100 : 0);
});

test('redeeming and cancelling in a loop earns no XP', async () => {
  const [rider, cap] = [await riderWithPoints(server, 100), await publishReward(server, { stock: 1 })];
  for (let round = 0; round < 10; round += 1) {
    await rider.cancelRedemption({ id: (await redeem(rider, cap)).id });
  }
  const { points, xp } = await rider.getMe();
  assert.deepEqual([points, xp, await stockOf(cap)], [100, 100, 1]);
});

test('a cancelled code is given out again only if the admin says so', async () => {
  const [rider, voucher] = [await riderWithPoints(server, 100), await voucherWith('TEH-01', 'TEH-02')];
  const dead = await redeem(rider, voucher);
  await admin.refundRedemption({ id: dead.id, reason: 'The code did not work' });
  const { code, cancelReason } = await rider.getRedemption(dead);
  assert.deepEqual([code, cancelReason, await stockOf(voucher)], [null, 'The code did not work', 1]);

  const unused = await redeem(rider, voucher);
  await admin.refundRedemption({ id: unused.id, reason: 'Not wanted', restock: true });
  assert.deepEqual([unused.code, (await redeem(rider, voucher)).code], ['TEH-02', 'TEH-02']);
});

for (const type of ['merch', 'voucher']) {
  test(`50 riders at once for the last unit of ${type}: one gets it, and only they pay`, async () => {
    const reward = await publishReward(server, { type, stock: 1 });
    const riders = await Promise.all(Array.from({ length: 50 }, () => riderWithPoints(server, 100)));
    assert.deepEqual(await tally(riders.map((rider) => redeem(rider, reward))), { ok: 1, out_of_stock: 49 });
    const left = await Promise.all(riders.map(pointsOf));
    assert.deepEqual([left.filter((points) => points === 100).length, await stockOf(reward)], [49, 0]);
  });
}

test('the same points spent on many things at once buy one', async () => {
  const rider = await riderWithPoints(server, 100);
  const rewards = [await publishReward(server), await publishReward(server, { type: 'experience' })];
  const calls = Array.from({ length: 10 }, (_, index) => redeem(rider, rewards[index % 2]));
  assert.deepEqual(await tally(calls), { ok: 1, insufficient_points: 9 });
  assert.equal(await pointsOf(rider), 0);
});

test('stock is added and removed, never below what is left, and the newest codes go first', async () => {
  const [rider, voucher] = [await riderWithPoints(server, 300), await voucherWith('ES-01', 'ES-02', 'ES-03')];
  const { id } = voucher;
  await redeem(rider, voucher);
  await refused(admin.changeStock({ id, change: -3 }), 'invalid_input');
  await admin.changeStock({ id, change: -1 });
  assert.equal((await admin.changeStock({ id, change: 1 })).stock, 2);
  assert.equal((await redeem(rider, voucher)).code, 'ES-02');
  assert.match((await redeem(rider, voucher)).code, /^\w{4}-\w{4}-\w{4}$/);
});

test('a preview adds nothing, no code is held twice, and the audit log holds none', async () => {
  await voucherWith('SOTO-01');
  const { id } = await publishReward(server, { type: 'voucher', stock: 0 });
  const file = asFile('soto-01\nSOTO-02\nSOTO-02\nSOTO-03');
  const expected = { added: 2, skipped: 2, sample: ['soto-01', 'SOTO-02', 'SOTO-03'] };
  assert.deepEqual(await admin.importCodes({ id, file, preview: true }), expected);
  assert.equal(await stockOf({ id }), 0);
  assert.deepEqual(await admin.importCodes({ id, file }), expected);
  assert.equal((await admin.importCodes({ id, file })).added, 0);
  assert.equal(await stockOf({ id }), 2);
  assert.doesNotMatch(JSON.stringify(await server.db.selectFrom('auditLog').selectAll().execute()), /SOTO/);
  await refused(admin.importCodes({ id: (await publishReward(server)).id, file }), 'reward_has_no_codes');
});

test('the books notice stock that has gone astray', async () => {
  const { id } = await publishReward(server, { type: 'voucher' });
  const setTaken = (taken) => server.db.updateTable('quotas').set({ taken }).where('id', '=', id).execute();
  await setTaken(1);
  const { problems } = await admin.checkBooks();
  await setTaken(0);
  assert.deepEqual(
    problems.map((problem) => problem.id),
    [id, id],
  );
});
