import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { insertMany, updateMany } from '../../src/platform/database/index.js';
import { startSuiteServer } from '../support/suite.js';

const { db, transact } = (await startSuiteServer()).newCall();
await sql`create table seats (bus text, number integer, label text, taken_at timestamptz, primary key (bus, number))`.execute(
  db,
);
const seatsOf = (bus) =>
  db.selectFrom('seats').selectAll().where('bus', '=', bus).orderBy('number').execute();

test('a failed statement undoes those sent with it, and each of them can be sent again', async () => {
  const divide = 'select 6 / $1::integer as share';
  const attempt = (divisor) =>
    transact(async (work) => {
      await insertMany(work.db, 'seats', [{ bus: 'again', number: 1 }]);
      return Promise.all([
        work.db.fetch(divide, [divisor]),
        work.db.fetch('select $1::text as word', ['next']),
      ]);
    });

  await assert.rejects(attempt(0), { code: '22012' });
  assert.deepEqual(await seatsOf('again'), []);
  assert.deepEqual(await attempt(2), [[{ share: 3 }], [{ word: 'next' }]]);
  assert.equal((await seatsOf('again')).length, 1);
});

test('a write that nobody waits for still fails its transaction', async () => {
  const twice = [1, 1].map((number) => ({ bus: 'twice', number }));
  await assert.rejects(
    transact(async (work) => {
      await insertMany(work.db, 'seats', [{ bus: 'twice', number: 2 }]);
      await insertMany(work.db, 'seats', twice);
    }),
    { code: '23505' },
  );
  assert.deepEqual(await seatsOf('twice'), []);
});

test('a list of changes reaches its own rows and no others', async () => {
  const takenAt = '2027-01-06T01:02:03.040Z';
  const seats = [1, 2, 3].map((number) => ({ bus: '__proto__', number, label: 'free', takenAt: null }));
  const changed = [
    { ...seats[0], label: '"quoted" \\ 🚌', takenAt },
    { ...seats[2], label: null },
  ];
  await transact(async (work) => {
    await insertMany(work.db, 'seats', seats);
    await updateMany(work.db, 'seats', changed, ['bus', 'number']);
  });
  assert.deepEqual(await seatsOf('__proto__'), [changed[0], seats[1], changed[1]]);
});
