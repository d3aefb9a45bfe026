import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import { queueTask } from '../../src/features/events/tasks.js';
import { book, dateIn, publishAttraction, riderWithPoints } from '../support/attractions.js';
import { breakWrites } from '../support/backgroundWork.js';
import { createRace, enterRunners, holdPlace } from '../support/events.js';
import { takeRides } from '../support/rewards.js';
import { buy, inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ LOG_LEVEL: 'silent' });
const { clock } = server;

const failedWork = async () => (await (await server.admin()).listFailedWork()).items;
const metric = (figure, kind, name) => server.metric(`btr_work_${figure}{kind="${kind}",name="${name}"}`);

/** What an admin does once the cause is mended. The clock stands still, so only Retry can have done it. */
async function retryAll() {
  const admin = await server.admin();
  for (const { id } of await failedWork()) await admin.retryFailedWork({ id });
  await server.sweep();
  assert.deepEqual(await failedWork(), []);
}

test('an overdue payment that cannot be updated is set aside and shown, and the other holds expire', async () => {
  const event = await createRace(server, { quota: 3 });
  const holds = [];
  for (let count = 0; count < 3; count += 1) holds.push(await holdPlace(await server.rider(), event));
  const { id } = holds[0].payment;
  const mend = await breakWrites(server, 'update on payments', `new.id = '${id}'`);
  const watcher = await server.rider();
  const placesLeft = async () => (await watcher.getEvent(event)).categories[0].placesLeft;

  clock.advance(30 * MINUTE_MS);
  await server.sweep();
  assert.equal(await placesLeft(), 2);
  clock.advance(MINUTE_MS);
  await server.sweep();
  const [{ name, subject, attempts, lastError }, ...others] = await failedWork();
  assert.deepEqual(
    [name, subject, attempts, lastError, others],
    ['overdue payments', { paymentId: id }, 2, 'Sample defect', []],
  );
  const figures = () =>
    Promise.all(
      ['failing', 'failures_total', 'oldest_seconds'].map((figure) => metric(figure, 'sweep', name)),
    );
  assert.deepEqual(await figures(), [1, 2, 60]);

  await mend();
  await retryAll();
  assert.deepEqual([await placesLeft(), await figures()], [3, [0, 2, 0]]);
  assert.equal(await metric('last_success_timestamp_seconds', 'sweep', name), clock.now() / SECOND_MS);
});

test('ten event tasks that fail starve no other, and are shown until they succeed', async () => {
  const [broken, sound] = [await createRace(server), await createRace(server)];
  const [[unlucky], [lucky]] = [await enterRunners(server, broken, 1), await enterRunners(server, sound, 1)];
  const mend = await breakWrites(server, 'insert on notifications', `new.user_id = '${unlucky.id}'`);
  const data = { kind: 'event_announcement', title: 'Sample', message: 'Sample news' };
  await server.transact(async (work) => {
    for (const event of [...Array(10).fill(broken), sound]) await queueTask(work, event, 'tell', { data });
  });
  const newsOf = async (rider) => (await inboxOf(rider)).filter((kind) => kind === data.kind).length;

  await server.sweep();
  assert.equal(await newsOf(lucky), 1);
  const failed = await failedWork();
  assert.deepEqual(
    failed.map(({ name, subject, attempts, lastError }) => [name, subject.eventId, attempts, lastError]),
    Array(10).fill(['event-tasks', broken.id, 1, 'Sample defect']),
  );
  clock.advance(4 * SECOND_MS);
  const figures = () =>
    Promise.all(
      ['failing', 'failures_total', 'oldest_seconds'].map((figure) => metric(figure, 'queue', 'event-tasks')),
    );
  assert.deepEqual(await figures(), [10, 10, 4]);

  await mend();
  await retryAll();
  assert.deepEqual([await newsOf(unlucky), await figures()], [10, [0, 10, 0]]);
  assert.equal(
    await metric('last_success_timestamp_seconds', 'queue', 'event-tasks'),
    clock.now() / SECOND_MS,
  );
  await refused((await server.admin()).retryFailedWork({ id: failed[0].id }), 'not_found');
});

/** Each makes its sweep owe a rider a `kind` of message once `afterMs` have passed. */
const OTHER_SWEEPS = {
  'lapsed offers': {
    kind: 'offer_lapsed',
    afterMs: 2 * HOUR_MS,
    async arrange(rider) {
      const event = await createRace(server, { quota: 1, offerHours: 2 });
      const [holder] = await enterRunners(server, event, 1);
      await rider.joinWaitingList({ id: event.id, categoryCode: '10K' });
      await holder.cancelRegistration(holder.entry);
    },
  },
  'ticket reminders': {
    kind: 'ticket_expiring',
    afterMs: 29.5 * DAY_MS,
    arrange: (rider) => buy(rider, 'jogja_bus', 'multi'),
  },
  'closed dates': {
    kind: 'booking_cancelled',
    afterMs: 0,
    async arrange(rider) {
      const garden = await publishAttraction(server);
      await book(server, rider, garden);
      await (
        await server.admin()
      ).closeAttraction({ id: garden.id, date: dateIn(server, 3, garden), reason: 'Ash fall' });
    },
  },
  'badges to check': {
    kind: 'badge_earned',
    // Trips are followed by their ids, which hold the real time.
    afterMs: Date.now() - clock.now() + HOUR_MS,
    arrange: (rider) => takeRides(server, rider, 1),
  },
};

for (const [name, { kind, afterMs, arrange }] of Object.entries(OTHER_SWEEPS)) {
  test(`among ${name}, a row that fails holds up no other`, async () => {
    const riders = [await riderWithPoints(server, 100), await riderWithPoints(server, 100)];
    const mend = await breakWrites(
      server,
      'insert on notifications',
      `new.user_id = '${riders[0].id}' and new.kind = '${kind}'`,
    );
    for (const rider of riders) {
      await server.topUp(rider, 'jogja_bus', 100_000);
      await arrange(rider);
    }
    const messages = server.db.selectFrom('notifications').select('userId').where('kind', '=', kind);
    async function whoWasTold() {
      const told = (await messages.execute()).map((message) => message.userId);
      return riders.map((rider) => told.includes(rider.id));
    }

    clock.advance(afterMs);
    await server.sweep();
    assert.deepEqual(
      [await whoWasTold(), (await failedWork()).map((work) => work.name)],
      [[false, true], [name]],
    );
    await mend();
    await retryAll();
    assert.deepEqual(await whoWasTold(), [true, true]);
  });
}
