import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { HOUR_MS } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { NIL as BEFORE_ALL_IDS } from 'uuid';
import { unpackFolder } from '../../../../e2e/stored/archive.js';
import { openDatabase } from '../../src/platform/database/index.js';
import { startTestGateway } from '../support/gateway.js';
import { startTestServer } from '../support/server.js';

const RELEASE = new URL('../../../../e2e/stored/releases/0.1.0/', import.meta.url);
const { writtenAt } = JSON.parse(await readFile(new URL('facts.json', RELEASE)));

/** Leaves one of each kind of work undone, as 0.1.0 stored it. */
async function leaveWork(db) {
  const one = async (statement) => (await statement.execute(db)).rows[0];
  const refunded = await one(sql`
    update payments set refunded_idr = 1000
    where id = (select id from payments where status = 'paid' and method = 'checkout' and refunded_idr = 0 limit 1)
    returning *`);
  await one(sql`
    insert into refunds (id, payment_id, amount_idr, reason, next_try_at, created_at)
    values (gen_random_uuid(), ${refunded.id}, 1000, 'operator', ${writtenAt}, ${writtenAt})`);

  const open = await one(sql`
    insert into payments (
      id, user_id, purpose, description, network_code, amount_idr, method, provider_ref, status, expires_at, created_at)
    values (
      gen_random_uuid(), ${refunded.userId}, 'topup', 'Sample', 'jogja_bus', 10000, 'checkout', 'pay_sample', 'pending',
      ${writtenAt}::timestamptz + interval '30 minutes', ${writtenAt})
    returning *`);
  await one(sql`insert into open_checkouts values (${open.id}, 'en', null, ${writtenAt})`);

  const sync = await one(sql`update run_syncs set status = 'pending', tries = 1 returning run_id`);

  for (const [title, hours] of [
    ['Due', 0],
    ['Later', 1],
  ]) {
    await one(sql`
      insert into event_tasks
      select gen_random_uuid(), event_id, 'tell', ${{ kind: 'event_announcement', title, message: 'Carried' }},
        ${BEFORE_ALL_IDS}, ${writtenAt}::timestamptz + ${hours} * interval '1 hour'
      from registrations where status = 'confirmed' order by id desc limit 1`);
  }
  return { refunded, open, sync };
}

test('the work that a database of 0.1.0 still owed is done after the upgrade, once', async (t) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'bus-ticket-running-'));
  await unpackFolder(new URL('data.tar.br', RELEASE), dataDir);
  const stored = await openDatabase({ dataDir });
  const { refunded, open, sync } = await leaveWork(stored.db).finally(stored.close);

  const gateway = await startTestGateway();
  t.after(gateway.close);
  for (const { providerRef, amountIdr } of [refunded, open])
    gateway.checkouts.set(providerRef, { status: 'paid', amountIdr });
  const server = await startTestServer(
    { ...gateway.environment, DATA_DIR: dataDir, DATABASE_URL: undefined },
    { startsAt: writtenAt },
  );
  t.after(() => server.close().then(() => rm(dataDir, { recursive: true })));
  const readState = async () => {
    const { rows } = await sql`
      select (select status from payments where id = ${open.id}) as payment,
        (select status from run_syncs where run_id = ${sync.runId}) as sync,
        (select count(*) from refunds where status <> 'returned') as unsent_refunds,
        array(select distinct data ->> 'title' from notifications where data ->> 'message' = 'Carried' order by 1) as news`.execute(
      server.db,
    );
    return rows[0];
  };

  await server.sweep();
  assert.deepEqual(await readState(), { payment: 'paid', sync: 'synced', unsentRefunds: 0, news: ['Due'] });
  await server.restart();
  server.clock.advance(HOUR_MS);
  await server.sweep();
  assert.deepEqual((await readState()).news, ['Due', 'Later']);
  assert.equal(gateway.checkouts.get(refunded.providerRef).refundedIdr, 1000);
});
