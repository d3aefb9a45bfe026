import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOCAL_PAYMENT_DELAY_MS: 'never' });
const settingsOf = ({ units, hideRunEnds, mutedKinds }) => ({ units, hideRunEnds, mutedKinds });

test('settings start safe, and each changes alone', async () => {
  const rider = await server.rider();
  assert.deepEqual(settingsOf(await rider.getMe()), { units: 'km', hideRunEnds: true, mutedKinds: [] });
  await rider.updateMe({ units: 'mi' });
  await rider.updateMe({ mutedKinds: ['community'] });
  await rider.updateMe({ hideRunEnds: false });
  await refused(rider.updateMe({ mutedKinds: ['everything'] }), 'invalid_input');
  assert.deepEqual(settingsOf(await rider.getMe()), {
    units: 'mi',
    hideRunEnds: false,
    mutedKinds: ['community'],
  });
});

test('a muted kind reaches the inbox already read, and a correction cannot be muted', async () => {
  const rider = await server.rider();
  await rider.updateMe({ mutedKinds: ['payments', 'rides'] });
  await server.topUp(rider, 'jogja_bus', 20_000);
  const debit = {
    userId: rider.id,
    networkCode: 'jogja_bus',
    direction: 'debit',
    amountIdr: 1000,
    reason: 'Sample',
  };
  await (await server.admin()).adjustBalance(debit);
  const { items } = await rider.listNotifications();
  assert.deepEqual(
    items.map(({ kind, readAt }) => [kind, readAt !== null]),
    [
      ['balance_adjusted', false],
      ['payment_paid', true],
    ],
  );
  assert.equal((await rider.countUnread()).count, 1);
});

test('a rider sees their signed-in phones and signs one out', async () => {
  const lost = await server.rider();
  await lost.nameThisPhone({ name: 'Sample phone' });
  const rider = await server.rider({ identifier: lost.identifier });
  const phones = async () => (await rider.listPhones()).items.map(({ name, isCurrent }) => [name, isCurrent]);
  assert.deepEqual(await phones(), [
    [null, true],
    ['Sample phone', false],
  ]);

  const id = lost.session.deviceId;
  await refused((await server.rider()).signOutPhone({ id }), 'not_found');
  await rider.signOutPhone({ id });
  await refused(lost.getMe(), 'sign_in_needed');
  assert.deepEqual(await phones(), [[null, true]]);
});

test('the download is limited to five an hour', async () => {
  const rider = await server.rider();
  for (let count = 0; count < 5; count += 1)
    assert.equal((await rider.exportMe()).profile.email, rider.identifier);
  await refused(rider.exportMe(), 'too_many_attempts');
});

test('erasing typed words is the only change that the ledger and the audit log allow', async () => {
  const rewrites = [
    sql`update money_ledger set note = 'Another reason'`,
    sql`update money_ledger set note = null, delta_idr = delta_idr + 1`,
    sql`update audit_log set input = without_typed_words(input) - 'amountIdr'`,
    sql`update audit_log set input = without_typed_words(input), action = 'other'`,
  ];
  for (const rewrite of rewrites) await assert.rejects(rewrite.execute(server.db), /append-only/);
});
