import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { insertMany, insertManyReturning, updateMany } from '../../src/platform/database/index.js';
import { lockUsers } from '../../src/platform/calls/work.js';
import { ON_POSTGRES, openSuiteDatabase } from '../support/database.js';

const PIPELINED = { isPipelined: true };
const DUPLICATE = { code: '23505' };
const DIVIDE = 'select 6 / $1::integer as share';

const { db, transaction } = await openSuiteDatabase();
await sql`
  create table users (id uuid primary key);
  create table steps (position serial, step integer);
  create table seats (
    bus text, number integer, label text default 'free', taken_at timestamptz, primary key (bus, number))`.execute(
  db,
);
const seatsOf = (bus) =>
  db.selectFrom('seats').selectAll().where('bus', '=', bus).orderBy('number').execute();
const seatsOn = (bus, numbers) => numbers.map((number) => ({ bus, number }));

for (const [kind, options] of [
  ['an ordinary', {}],
  ['a pipelined', PIPELINED],
]) {
  test(`in ${kind} transaction, statements of every form run in the order written`, async () => {
    const forms = [
      (inside, step) => inside.insertInto('steps').values({ step }).execute(),
      (inside, step) => inside.insertInto('steps').values({ step }).returningAll().executeTakeFirst(),
      (inside, step) => sql`insert into steps (step) values (${step})`.execute(inside),
      (inside, step) => sql`select 1; insert into steps (step) values (${sql.lit(step)})`.execute(inside),
      (inside, step) => insertMany(inside, 'steps', [{ step }]),
      (inside, step) => insertManyReturning(inside, 'steps', [{ step }], 'returning step'),
    ];
    const runsInOrder = (isBuiltFirst, chosen) =>
      transaction(async (inside) => {
        await Promise.all([
          isBuiltFirst ? inside.deleteFrom('steps').execute() : inside.send('delete from steps'),
          ...chosen.map((form, step) => forms[form](inside, step)),
        ]);
        const rows = await inside.selectFrom('steps').select('step').orderBy('position').execute();
        assert.deepEqual(
          rows.map((row) => row.step),
          [...chosen.keys()],
        );
      }, options);
    const choices = fc.array(fc.nat(forms.length - 1), { minLength: 1 });
    await fc.assert(fc.asyncProperty(fc.boolean(), choices, runsInOrder), { seed: 1, numRuns: 40 });
  });

  test(`a failed statement undoes ${kind} transaction, whose statements can all be sent again`, async () => {
    const attempt = (divisor) =>
      transaction(async (inside) => {
        await insertMany(inside, 'seats', seatsOn(kind, [1]));
        return Promise.all([
          inside.fetch(DIVIDE, [divisor]),
          inside.fetch('select $1::text as word', ['next']),
        ]);
      }, options);

    await assert.rejects(attempt(0), { code: '22012' });
    assert.deepEqual(await seatsOf(kind), []);
    assert.deepEqual(await attempt(2), [[{ share: 3 }], [{ word: 'next' }]]);
    assert.equal((await seatsOf(kind)).length, 1);
  });

  test(`${kind} transaction takes no statement once it has ended`, async () => {
    const { inside } = await transaction(async (given) => ({ inside: given }), options);
    await assert.rejects(insertMany(inside, 'seats', seatsOn('late', [1])), /has ended/);
    assert.deepEqual(await seatsOf('late'), []);
  });
}

test('a write throws where it is called, so its caller can explain it', async () => {
  const explained = transaction(async (inside) => {
    try {
      await insertMany(inside, 'seats', seatsOn('caught', [1, 1]));
    } catch (error) {
      throw new Error(`Seat taken (${error.code})`);
    }
  });
  await assert.rejects(explained, { message: 'Seat taken (23505)' });
});

test('a statement is not blamed for the one after it, and a swallowed failure commits nothing', async () => {
  let outcomes;
  const swallowing = transaction(async (inside) => {
    const writes = [[1], [2, 2]].map((numbers) => insertMany(inside, 'seats', seatsOn('blame', numbers)));
    outcomes = (await Promise.allSettled(writes)).map(({ status }) => status);
  });
  await assert.rejects(swallowing, DUPLICATE);
  assert.deepEqual([outcomes, await seatsOf('blame')], [['fulfilled', 'rejected'], []]);
});

test('a pipelined write is not waited for, and still fails its transaction', async () => {
  let hasGoneOn = false;
  const pipelined = transaction(async (inside) => {
    await insertMany(inside, 'seats', seatsOn('twice', [2]));
    await insertMany(inside, 'seats', seatsOn('twice', [1, 1]));
    hasGoneOn = true;
  }, PIPELINED);
  await assert.rejects(pipelined, DUPLICATE);
  assert.deepEqual([hasGoneOn, await seatsOf('twice')], [true, []]);
});

test('only a pipelined transaction steers the planner', async () => {
  const planner = (inside) =>
    inside.fetch("select current_setting('enable_seqscan') scans, current_setting('plan_cache_mode') plans");
  assert.deepEqual(await transaction(planner, PIPELINED), [{ scans: 'off', plans: 'force_generic_plan' }]);
  assert.deepEqual(await transaction(planner), [{ scans: 'on', plans: 'auto' }]);
});

test('lockUsers returns only once the lock is held', ON_POSTGRES, async () => {
  const id = randomUUID();
  await insertMany(db, 'users', [{ id }]);
  const steps = [];
  const withLock = (action) =>
    transaction(async (inside) => {
      await lockUsers({ db: inside, lockedUserIds: new Set() }, [id]);
      await action();
    });
  let second;
  await withLock(async () => {
    second = withLock(() => steps.push('second has it'));
    await sleep(300);
    steps.push('first lets go');
  });
  await second;
  assert.deepEqual(steps, ['first lets go', 'second has it']);
});

test('lockUsers refuses to run outside a transaction', () =>
  assert.rejects(lockUsers({ db }, [randomUUID()]), /transaction/));

test('a list keeps the fields that its first row lacks, and a lacking one gets its default', async () => {
  const [bus, takenAt] = ['uneven', '2027-01-06T01:02:03.040Z'];
  await transaction(async (inside) => {
    await insertMany(inside, 'seats', [
      { bus, number: 1 },
      { bus, number: 2, label: 'window' },
      { bus, number: 3, takenAt },
    ]);
    const changes = [
      { bus, number: 1, takenAt },
      { bus, number: 3, label: 'aisle' },
    ];
    await updateMany(inside, 'seats', changes, ['bus', 'number']);
  });
  assert.deepEqual(await seatsOf(bus), [
    { bus, number: 1, label: 'free', takenAt },
    { bus, number: 2, label: 'window', takenAt: null },
    { bus, number: 3, label: 'aisle', takenAt },
  ]);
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
