import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { ANSWERS_KEPT_MS } from '../../src/platform/calls/oldAnswers.js';
import { balancesOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const [bus] = await server.validators('jogja_bus');
const newRider = () => server.rider({ balances: { jogja_bus: 50_000 } });

async function sweepAfter(ms) {
  server.clock.advance(ms);
  await server.sweep();
}

test('a repeat gets the first answer for 30 days, and after them is refused, not charged', async () => {
  const rider = await newRider();
  const input = { fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr: 10_000 };
  const move = () => rider.moveMoney(input, { idempotencyKey: 'one' });
  server.clock.advance(HOUR_MS);
  const answer = await move();

  await sweepAfter(ANSWERS_KEPT_MS);
  assert.deepEqual(await move(), answer);
  await sweepAfter(1);
  await refused(move(), 'answer_forgotten');
  assert.deepEqual(await balancesOf(rider), { jogja_bus: 40_000, bali_bus: 10_000 });
});

test("a scan's answer is kept while its phone is silent, whatever the rider's other phone does", async () => {
  const rider = await newRider();
  const otherPhone = await server.rider({ identifier: rider.identifier });
  const { body, idempotencyKey } = rider.signScan({ qr: bus.qr }, server.clock.now());
  server.clock.advance(1000);
  const send = () => rider.scan({ ...body, queued: true }, { idempotencyKey });
  const answer = await send();

  server.clock.advance(DAY_MS);
  await otherPhone.getBoardingSnapshot();
  await sweepAfter(150 * DAY_MS);
  assert.deepEqual(await send(), answer);

  await rider.getBoardingSnapshot();
  await server.sweep();
  await refused(send(), 'answer_forgotten');
  assert.equal((await balancesOf(rider)).jogja_bus, 46_500);
});

test('one sweep clears a backlog of many chunks, with expired codes and counts', async () => {
  const rider = await newRider();
  await server.anonymous.requestCode({ identifier: 'never-used@example.test' });
  await sql`
    insert into idempotency_keys
    select ${rider.id}, n, '', '{}', to_timestamp(${server.clock.now() / 1000}::float + n)
    from generate_series(1, 5000) n`.execute(server.db);
  await sweepAfter(ANSWERS_KEPT_MS + DAY_MS);
  const { rows } = await sql`
    select count(*) as keys, count(answer) as answers,
      (select count(*) from sign_in_codes) + (select count(*) from attempts) as others
    from idempotency_keys where user_id = ${rider.id} and key ~ '^[0-9]+$'`.execute(server.db);
  assert.deepEqual(rows, [{ keys: 5000, answers: 0, others: 0 }]);
});
