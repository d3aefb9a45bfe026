import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { buy, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const [bus] = await server.validators('jogja_bus');
const admin = await server.admin();

const fundedRider = () => server.rider({ balances: { jogja_bus: 50_000 } });
const refund = ({ id }) => admin.refundTrip({ id, reason: 'The bus broke down' });

for (const [outcome, createRider, ticketType] of [
  ['refunded', fundedRider],
  ['written_off', () => server.rider()],
  ['returned', fundedRider, 'multi'],
  ['cancelled', fundedRider, 'day'],
]) {
  test(`a refund tells the rider that the ride was ${outcome}`, async () => {
    const rider = await createRider();
    if (ticketType) await buy(rider, 'jogja_bus', ticketType);
    const { trip } = await rider.scan({ qr: bus.qr, queued: true });
    await refund(trip);
    const { data } = (await rider.listNotifications()).items.find(({ kind }) => kind === 'trip_refunded');
    assert.equal(data.outcome, outcome);
    assert.equal((await rider.getTrip(trip)).writtenOff, outcome === 'written_off');
  });
}

test('a report is listed as refunded when its trip is refunded elsewhere, before or after the answer', async () => {
  const answer = ({ problem }) => admin.answerProblem({ id: problem.id, reply: 'We are sorry' });
  for (const steps of [
    [refund, answer],
    [answer, refund],
  ]) {
    const rider = await fundedRider();
    const trip = await rider.reportProblem({ id: (await rider.scan(bus)).trip.id, kind: 'did_not_ride' });
    for (const step of steps) await step(trip);
    assert.equal((await admin.listProblems({ status: 'refunded' })).items[0]?.tripId, trip.id);
  }
});

test('the rides that 0.1.0 wrote off are found from the ledger', async () => {
  const writtenOff = () =>
    server.db.selectFrom('trips').select('id').where('writtenOff', '=', true).orderBy('id').execute();
  for (const rider of [await server.rider(), await fundedRider()])
    await refund((await rider.scan({ qr: bus.qr, queued: true })).trip);
  const expected = await writtenOff();
  assert.notEqual(expected.length, 0);

  const migration = await readFile(new URL('../../migrations/0020-written-off-rides.sql', import.meta.url));
  await sql.raw(`alter table trips drop column written_off; ${migration}`).execute(server.db);
  assert.deepEqual(await writtenOff(), expected);
});
