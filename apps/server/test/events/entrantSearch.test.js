import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createRace, holdPlace } from '../support/events.js';
import { readAllPages, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();

// More than a search reads before it turns to the indexes.
const RUNNERS = 700;

async function fillRace() {
  const event = await createRace(server, { quota: RUNNERS, feeIdr: 0 });
  await sql`
    with runners as (
      select n, gen_random_uuid() as user_id, (select id from event_categories where event_id = ${event.id}) as category_id
      from generate_series(1, ${RUNNERS}::int) n
    ), people as (
      insert into users (id, created_at) select user_id, now() from runners
    ), places as (
      update quotas set taken = capacity where id in (select category_id from runners)
    ), bibs as (
      update event_categories set last_bib_number = ${RUNNERS} where event_id = ${event.id}
    )
    insert into registrations (id, event_id, category_id, user_id, status, fee_idr, refunded_idr, bib_number, bib_name,
      token, shirt_size, emergency_name, emergency_phone, ride_dates, is_result_new, points_earned, created_at, confirmed_at,
      runner_name)
    select (left(${event.id}::uuid::text, 24) || lpad(n::text, 12, '0'))::uuid, ${event.id}, category_id, user_id,
      'confirmed', 0, 0, n, case when n in (3, 650) then 'KILAT' end, n, 'M', 'Sample Contact', '+6281234567890', '[]',
      false, 0, now(), now(), 'Sample Runner-' || n
    from runners`.execute(server.db);
  return event;
}

test('in a large race a name is found wherever its runner stands, and only in that race', async () => {
  const [event] = [await fillRace(), await fillRace()];
  const numbersOf = async (search, limit) =>
    (await readAllPages(admin.listEntrants, { id: event.id, search, limit })).map(({ bib }) =>
      Number(bib.slice(-4)),
    );
  const from = (first, count) => Array.from({ length: count }, (_, index) => first + index);

  assert.deepEqual(await numbersOf('sam', 100), from(1, RUNNERS));
  assert.deepEqual(await numbersOf('runner 65', 4), [65, ...from(650, 10)]);
  assert.deepEqual(await numbersOf('Runner-700', 30), [700]);
  assert.deepEqual(await numbersOf('kil', 1), [3, 650]);
  for (const search of ['nobody', '%', "':*&"]) assert.deepEqual(await numbersOf(search, 30), [], search);
});

test("the filter for unpaid entries gives this event's holds", async () => {
  const [event, other] = [await createRace(server), await createRace(server)];
  const { registration } = await holdPlace(await server.rider(), event);
  await holdPlace(await server.rider(), other);
  const idsOf = async (status) =>
    (await admin.listEntrants({ id: event.id, status })).items.map(({ id }) => id);
  assert.deepEqual([await idsOf('pending_payment'), await idsOf('confirmed')], [[registration.id], []]);
});
