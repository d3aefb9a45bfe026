import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { insertMany, openDatabase, updateMany } from '../../src/platform/database/index.js';
import { createLog } from '../../src/platform/log.js';
import { loadSettings } from '../../src/platform/settings.js';
import { createStorage } from '../support/storage.js';

const storage = await createStorage();
const { db, transaction, close } = await openDatabase(
  await loadSettings(storage.environment),
  createLog('warn'),
);
after(() => close().then(storage.remove));
await sql`create table seats (bus text, number integer, label text, taken_at timestamptz, primary key (bus, number))`.execute(
  db,
);
const seatsOf = (bus) =>
  db.selectFrom('seats').selectAll().where('bus', '=', bus).orderBy('number').execute();

test('a failed statement undoes those sent with it, and each of them can be sent again', async () => {
  const divide = 'select 6 / $1::integer as share';
  const attempt = (divisor) =>
    transaction(async (inside) => {
      await insertMany(inside, 'seats', [{ bus: 'again', number: 1 }]);
      return Promise.all([
        inside.fetch(divide, [divisor]),
        inside.fetch('select $1::text as word', ['next']),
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
    transaction(async (inside) => {
      await insertMany(inside, 'seats', [{ bus: 'twice', number: 2 }]);
      await insertMany(inside, 'seats', twice);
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
  await transaction(async (inside) => {
    await insertMany(inside, 'seats', seats);
    await updateMany(inside, 'seats', changed, ['bus', 'number']);
  });
  assert.deepEqual(await seatsOf('__proto__'), [changed[0], seats[1], changed[1]]);
});
