import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createRace, enterRunners, holdPlace } from '../support/events.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test('an entry whose answer 0.1.0 stored is answered again', async () => {
  const [rider, event] = [await server.rider(), await createRace(server)];
  const options = { idempotencyKey: randomUUID() };
  const { registration } = await holdPlace(rider, event, {}, options);
  await sql`
    update idempotency_keys set answer = answer::jsonb
      #- '{reply,registration,runnerName}' #- '{reply,registration,freeRidesIdr}'
      #- '{reply,registration,event,timeZone}' #- '{reply,registration,event,cancelMessage}'
    where user_id = ${rider.id}`.execute(server.db);
  assert.equal((await holdPlace(rider, event, {}, options)).registration.id, registration.id);
});

test("0.1.0's events gain their zone, its entries their name, and its free rides an earlier day", async () => {
  const event = await createRace(server, {
    city: 'bali',
    freeRides: true,
    packFrom: '2026-02-13T07:00',
    packUntil: '2026-02-14T17:00',
    refundUntil: '2026-02-15T05:00',
    startsAt: '2026-02-15T05:00',
    endsAt: '2026-02-15T10:00',
  });
  const [runner] = await enterRunners(server, event, 1);
  await runner.updateMe({ displayName: 'Sample Ayu' });
  const asStored = `
    update event_tasks set due_at = refund_until from events where events.id = event_id and event_tasks.kind = 'rides';
    alter table events drop column time_zone;
    alter table registrations drop column runner_name, drop column exact_sec;
    alter table waiting_list rename constraint waiting_list_status to waiting_list_status_check;
    alter table waiting_list rename constraint waiting_list_offer to waiting_list_check;`;
  const migration = await readFile(new URL('../../migrations/0022-events.sql', import.meta.url));
  await sql.raw(asStored + migration).execute(server.db);

  const { rows } = await sql`
    select distinct time_zone, runner_name, due_at from events
    join registrations on registrations.event_id = events.id join event_tasks on event_tasks.event_id = events.id
    where events.id = ${event.id}`.execute(server.db);
  assert.deepEqual(rows, [{ timeZone: 'WITA', runnerName: 'Sample Ayu', dueAt: '2026-02-11T16:00:00.000Z' }]);
});
