import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { HOUR_MS, localDate, MINUTE_MS, WIB } from '@bus-ticket-running/rules';
import { createTestClient } from '../support/client.js';
import { createRace, enterRace, enterRunners, holdPlace } from '../support/events.js';
import { buy, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ CASH_PAYOUT_WAIT_HOURS: '0', LOCAL_PAYMENT_DELAY_MS: 'never' });
const [bus] = await server.validators('jogja_bus');
const holding = (jogjaIdr, baliIdr) =>
  server.rider({ balances: { jogja_bus: jogjaIdr, ...(baliIdr && { bali_bus: baliIdr }) } });
const paymentNow = async ({ id }) => (await server.admin()).getAnyPayment({ id });

async function spendDownTo(rider, balanceIdr) {
  const amountIdr = (await rider.getPass()).accounts.at(-1).balanceIdr - balanceIdr;
  const debit = {
    userId: rider.id,
    networkCode: 'jogja_bus',
    direction: 'debit',
    amountIdr,
    reason: 'Sample',
  };
  await (await server.admin()).adjustBalance(debit);
}

async function rideOnCredit(rider) {
  const { idempotencyKey, body } = rider.signScan({ qr: bus.qr }, server.clock.now());
  const { trip } = await rider.scan({ ...body, queued: true }, { idempotencyKey });
  assert.equal(trip.status, 'owed');
}

describe('the balance', () => {
  test('is shown first, becomes a claim, and is paid out once', async () => {
    startNewDay(server);
    const rider = await holding(50_000, 20_000);
    const preview = await rider.previewDeletion();
    assert.deepEqual([preview.balanceIdr, preview.claimIdr], [70_000, 70_000]);
    await refused(server.anonymous.getClaimStatus(preview), 'not_found');

    const { refund, ...user } = await rider.deleteMe();
    assert.deepEqual(refund, { claimCode: preview.claimCode, amountIdr: 70_000 });
    assert.deepEqual([user.id, user.displayName, user.email], [rider.id, null, null]);

    const [admin, staff] = [await server.admin(), await server.operator('staff')];
    const date = localDate(server.clock.now(), WIB);
    const finance = async (networkCode) => {
      const { total } = await admin.getFinanceReport({ networkCode, from: date, to: date });
      return [total.claimsIdr, total.claimsPaidIdr, total.closingIdr - total.openingIdr];
    };
    assert.deepEqual(await finance('jogja_bus'), [-50_000, 0, 0]);
    assert.equal((await admin.listClaims({ status: 'owed' })).items[0].amountIdr, 70_000);

    const claimCode = refund.claimCode.toLowerCase().replaceAll('-', ' ');
    await refused(staff.payClaim({ claimCode, amountIdr: 80_000 }), 'claim_changed');
    const tries = await Promise.allSettled(
      [staff, admin, staff, admin].map((operator) => operator.payClaim({ claimCode, amountIdr: 70_000 })),
    );
    assert.deepEqual(tries.map(({ reason }) => reason?.code ?? 'paid').sort(), [
      ...Array(3).fill('claim_paid'),
      'paid',
    ]);
    assert.notEqual((await server.anonymous.getClaimStatus(refund)).paidAt, null);
    assert.deepEqual(
      [await finance('jogja_bus'), await finance('bali_bus')],
      [
        [-50_000, 50_000, 0],
        [-20_000, 20_000, 0],
      ],
    );
    assert.doesNotMatch(JSON.stringify(await admin.listAuditLog()), new RegExp(refund.claimCode));
  });

  test('pays an owed ride first, from either network', async () => {
    const rider = await holding(10_000, 20_000);
    await spendDownTo(rider, 1000);
    await rideOnCredit(rider);
    const { owedIdr, claimIdr } = await rider.previewDeletion();
    assert.deepEqual([owedIdr, claimIdr], [3500, 17_500]);
    assert.equal((await rider.deleteMe()).refund.amountIdr, 17_500);
  });

  test('goes towards a ride that it cannot cover, and leaves no claim', async () => {
    const rider = await holding(10_000);
    await spendDownTo(rider, 1000);
    await rideOnCredit(rider);
    assert.equal((await rider.previewDeletion()).claimIdr, 0);
    assert.equal((await rider.deleteMe()).refund, null);
    const [last] = (await (await server.admin()).listRiderStatement({ userId: rider.id })).items;
    assert.deepEqual([last.kind, last.deltaIdr], ['part_fare', -1000]);
  });

  test('cannot be added to afterwards', async () => {
    const rider = await holding(10_000);
    const { trip } = await rider.scan({ qr: bus.qr });
    await rider.deleteMe();
    const admin = await server.admin();
    const credit = { userId: rider.id, networkCode: 'jogja_bus', amountIdr: 10_000, reason: 'Sample' };
    await refused(admin.takeCashTopUp(credit), 'account_deleted');
    await refused(admin.adjustBalance({ ...credit, direction: 'credit' }), 'account_deleted');
    await refused(admin.refundTrip({ id: trip.id, reason: 'Sample' }), 'account_deleted');
  });
});

test('unused tickets go back to where their money came from, and a used one ends', async () => {
  const rider = await holding(200_000);
  const { ticket: used } = await buy(rider, 'jogja_bus', 'multi');
  await rider.scan({ qr: bus.qr });
  const { ticket: unused } = await buy(rider, 'jogja_bus', 'day');
  const { payment } = await buy(rider, 'jogja_bus', 'single', { paidWith: 'checkout' });
  await server.webhook(payment);

  const { holdings, claimIdr } = await rider.previewDeletion();
  assert.deepEqual(
    Object.fromEntries(holdings.map(({ id, refundIdr, refundTo }) => [id, [refundIdr, refundTo]])),
    {
      [used.id]: [0, 'claim'],
      [unused.id]: [unused.priceIdr, 'claim'],
      [payment.refId]: [payment.amountIdr, 'payment'],
    },
  );
  assert.equal(claimIdr, 200_000 - used.priceIdr);
  assert.equal((await rider.deleteMe()).refund.amountIdr, claimIdr);
  assert.equal((await (await server.admin()).checkCode({ qr: used.qrToken })).verdict, 'not_valid');
  await server.sweep();
  const { status, unsentRefundIdr } = await paymentNow(payment);
  assert.deepEqual([status, unsentRefundIdr], ['refunded', 0]);
});

test('a pending payment is closed, and money that still arrives goes back', async () => {
  const rider = await server.rider();
  const { payment } = await rider.startTopUp({ networkCode: 'bali_bus', amountIdr: 50_000 });
  assert.equal((await rider.previewDeletion()).pendingIdr, 50_000);
  await rider.deleteMe();
  assert.equal((await paymentNow(payment)).status, 'failed');

  assert.equal((await server.webhook(payment)).status, 200);
  await server.sweep();
  const { refundedIdr, unsentRefundIdr, payerName } = await paymentNow(payment);
  assert.deepEqual([refundedIdr, unsentRefundIdr, payerName], [50_000, 0, null]);
  assert.deepEqual(
    await server.db.selectFrom('notifications').selectAll().where('userId', '=', rider.id).execute(),
    [],
  );
});

describe('places', () => {
  test('pass down the waiting list, from an entry, an offer and a hold', async () => {
    const event = await createRace(server, { quota: 1, refundPercent: 50 });
    const [entrant] = await enterRunners(server, event, 1);
    const waiting = [await server.rider(), await server.rider(), await server.rider()];
    for (const rider of waiting) await rider.joinWaitingList({ id: event.id, categoryCode: '10K' });
    const statusOf = async (rider) => (await rider.listWaiting()).items[0].status;

    assert.equal((await entrant.previewDeletion()).holdings[0].refundIdr, 75_000);
    await entrant.deleteMe();
    assert.equal((await paymentNow({ id: entrant.entry.paymentId })).refundedIdr, 75_000);
    assert.deepEqual([await statusOf(waiting[0]), await statusOf(waiting[1])], ['offered', 'waiting']);

    await waiting[0].deleteMe();
    await holdPlace(waiting[1], event);
    await waiting[1].deleteMe();
    assert.equal((await enterRace(server, waiting[2], event)).bib, '10K-0002');
  });

  test('a result keeps its rank, with no name', async () => {
    const event = await createRace(server, { feeIdr: 0 });
    const [first, second] = await enterRunners(server, event, 2);
    server.clock.set(Date.parse(event.startsAt) + 2 * HOUR_MS);
    const admin = await server.admin();
    await admin.setResult({ id: first.entry.id, status: 'finished', time: '45:00' });
    await admin.setResult({ id: second.entry.id, status: 'finished', time: '50:00' });
    await first.deleteMe();
    const { items } = await second.getLeaderboard({ id: event.id });
    assert.deepEqual(
      items.map(({ rank, displayName }) => [rank, displayName]),
      [
        [1, null],
        [2, 'Sample Rider'],
      ],
    );
    assert.match(await admin.exportStartList({ id: event.id }), /10K-0001,10K,,/);
  });
});

describe('the sign-in', () => {
  test('gets the same claim again after a lost reply, and can do nothing else', async () => {
    const rider = await holding(30_000);
    const otherPhone = await server.rider({ identifier: rider.identifier });
    const first = await rider.deleteMe();
    assert.deepEqual(await rider.deleteMe(), first);
    await refused(otherPhone.deleteMe(), 'sign_in_needed');
    await refused(rider.getMe(), 'sign_in_needed');
  });

  test('needs a code of the last 15 minutes to turn money into a claim, and a password will not do', async () => {
    const [rider, penniless] = [await holding(30_000), await server.rider()];
    server.clock.advance(15 * MINUTE_MS);
    assert.equal((await penniless.deleteMe()).refund, null);
    assert.equal((await rider.previewDeletion()).needsCode, true);
    await refused(rider.deleteMe(), 'code_needed');

    const { identifier } = rider;
    await rider.setPassword({ password: 'set by a borrower' });
    const borrowed = await server.anonymous.signIn({ identifier, password: 'set by a borrower' });
    await refused(createTestClient(server.url, borrowed).deleteMe(), 'code_needed');

    const { demoCode: code } = await server.anonymous.requestCode({ identifier });
    await refused(rider.confirmCode({ code: code === '000000' ? '000001' : '000000' }), 'wrong_code');
    await rider.confirmCode({ code });
    assert.equal((await rider.deleteMe()).refund.amountIdr, 30_000);
  });

  test('must still stand, and be a rider’s', async () => {
    const rider = await server.rider();
    await server.anonymous.signOut(rider.session);
    await refused(rider.deleteMe(), 'sign_in_needed');
    await refused((await server.operator('staff')).deleteMe(), 'operator_account');
  });

  test('of the same number starts afresh', async () => {
    const [identifier, installId, password] = ['0812-5550-0101', randomUUID(), 'sample password'];
    const old = await server.rider({ identifier, installId, balances: { jogja_bus: 30_000 } });
    await old.scan({ qr: bus.qr });
    await old.setPassword({ password });
    await old.updateMe({ units: 'mi' });
    await old.deleteMe();
    await refused(server.anonymous.signIn({ identifier, password }), 'wrong_password');

    const fresh = await server.rider({ identifier, installId });
    const { id, points, units, hasPassword } = await fresh.getMe();
    assert.notEqual(id, old.id);
    assert.deepEqual([points, units, hasPassword, (await fresh.getPass()).totalIdr], [0, 'km', false, 0]);
    assert.deepEqual((await fresh.listTrips()).items, []);
  });
});

test('whatever races a deletion, every rupiah is spent, claimed or refunded, and no name comes back', async () => {
  for (let round = 0; round < 15; round += 1) {
    server.clock.set(server.clock.now() + MINUTE_MS);
    const rider = await holding(20_000);
    const { payment } = await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr: 50_000 });
    const { accessToken } = rider.session;
    const send = (method, path, body) =>
      fetch(server.url + path, {
        method,
        headers: {
          authorization: `Bearer ${accessToken}`,
          'content-type': 'application/json',
          'idempotency-key': randomUUID(),
        },
        body: JSON.stringify(body),
      });
    const racers = [
      () => send('DELETE', '/me', {}),
      () => server.webhook(payment),
      () => send('POST', '/trips/scan', { qr: bus.qr }),
      () => send('PATCH', '/me', { displayName: 'Sample Return' }),
      () => send('POST', '/pass/top-ups', { networkCode: 'bali_bus', amountIdr: 10_000 }),
    ];
    const replies = [];
    for (const index of racers.keys())
      replies[(index + round) % racers.length] = racers[(index + round) % racers.length]();
    const [deletion, webhook, scan, ...others] = await Promise.all(replies);
    assert.deepEqual([deletion.status, webhook.status], [200, 200]);
    for (const { status } of [scan, ...others]) assert.ok([200, 401].includes(status), `answered ${status}`);

    const fareIdr = scan.ok ? (await scan.json()).trip.fareIdr : 0;
    const { refund } = await deletion.json();
    assert.equal(refund.amountIdr + fareIdr + (await paymentNow(payment)).refundedIdr, 70_000);
    const { user, pass } = await (await server.admin()).getRider({ userId: rider.id });
    assert.deepEqual([user.displayName, pass.totalIdr, pass.pendingPayments], [null, 0, []]);
  }
});
