import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { riders } from '../support/community.js';
import { EMERGENCY_PHONE, HOME, useEveryFeature } from '../support/everyFeature.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOCAL_PAYMENT_DELAY_MS: 'never' });
const mediaFolder = () => readdir(path.join(server.settings.dataDir, 'media'));
const rowsOf = async (query) => (await query.execute(server.db)).rows;

/** What a deletion keeps, under an id that no longer leads to anyone. docs/privacy.md lists the same. */
const KEPT = [
  'audit_log',
  'bookings',
  'cash_movements',
  'money_ledger',
  'notifications',
  'pass_accounts',
  'payments',
  'payout_requests',
  'points_ledger',
  'redemptions',
  'refund_claims',
  'refunds',
  'registrations',
  'tickets',
  'trips',
  'users',
];
/** Tables that point at users, but at no rider whose account stands. */
const NOT_FOR_RIDERS = ['events', 'refund_claims', 'second_factors', 'shifts'];

async function tablesHolding(pattern) {
  const holding = [];
  for (const { name } of await rowsOf(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const found = await rowsOf(
      sql`select 1 from ${sql.table(name)} stored where stored::text ~* ${pattern} limit 1`,
    );
    if (found.length > 0) holding.push(name);
  }
  return holding;
}

async function suspendAndLift(identifier, reason) {
  const [{ id: userId }, admin] = [await server.rider({ identifier }), await server.admin()];
  await admin.suspendRider({ userId, reason });
  await admin.liftSuspension({ userId });
}

const IDENTIFIERS = { '0812-5550-0777': '81255500777', 'Zebrafish@example.test': 'zebrafish@example' };

for (const [identifier, asStored] of Object.entries(IDENTIFIERS)) {
  test(`nothing of ${identifier} is left in any table or in the media folder`, async () => {
    const picturesBefore = await mediaFolder();
    await suspendAndLift(identifier, 'Zebrafish suspension');
    const rider = await server.rider({ identifier, installId: 'zebrafish-install-id' });
    const [friend, foe] = await riders(server, 2);
    const made = await useEveryFeature(server, {
      rider,
      friend,
      foe,
      words: (label) => `Zebrafish ${label}`,
    });
    await rider.setPassword({ password: 'sample password' });
    await server.anonymous.signIn({ identifier, password: 'a wrong password' }).catch(() => {});
    await server.anonymous.requestCode({ identifier });

    const used = await tablesHolding(rider.id);
    const pointingAtUsers = await rowsOf(
      sql`select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass order by 1`,
    );
    const unused = pointingAtUsers.map(({ name }) => name).filter((name) => !used.includes(name));
    assert.deepEqual(unused, NOT_FOR_RIDERS, 'useEveryFeature must reach every table that can hold a rider');

    const download = JSON.stringify(await rider.exportMe());
    const typed = ['name', 'phone', 'problem', 'answer', 'adjustment', 'top-up refund', 'emergency', 'proxy'];
    for (const label of [...typed, 'private run', 'address', 'parcel', 'post', 'comment']) {
      assert.ok(download.includes(`Zebrafish ${label}`), `the download has the ${label}`);
    }
    for (const secret of [
      'argon2',
      rider.session.scanKey,
      made.ticket.qrToken.split(':').at(-1),
      made.booking.qrToken,
    ]) {
      assert.ok(!download.includes(secret), 'the download lets nobody in');
    }

    const place = `${HOME.lat.toFixed(3)}|${String(HOME.lng).slice(0, 7)}\\d`.replaceAll('.', '\\.');
    const traces = ['zebrafish', asStored, EMERGENCY_PHONE.slice(1), '1987-06-05', place];
    for (const trace of traces.slice(0, -1)) assert.notDeepEqual(await tablesHolding(trace), [], trace);

    await rider.confirmCode({
      code: (await server.anonymous.requestCode({ identifier: rider.identifier })).demoCode,
    });
    await rider.deleteMe();
    for (const trace of traces) assert.deepEqual(await tablesHolding(trace), [], trace);
    assert.deepEqual(await rowsOf(sql`select run_id from run_tracks`), []);
    assert.deepEqual(await mediaFolder(), picturesBefore);
    assert.equal((await fetch(made.pictureUrls[0])).status, 404);
    await server.sweep();
    assert.deepEqual(await tablesHolding(rider.id), KEPT);
    assert.deepEqual((await (await server.admin()).checkBooks()).problems, []);
  });
}
