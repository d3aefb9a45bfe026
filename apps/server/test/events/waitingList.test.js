import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, PAYMENT_WINDOW_MS, toIso } from '@bus-ticket-running/rules';
import { createRace, enterRace, enterRunners, holdPlace } from '../support/events.js';
import { inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const join = (rider, { id }, categoryCode = '10K') => rider.joinWaitingList({ id, categoryCode });

/** A race whose one place is taken, with three runners in line. */
async function fullRace(fields) {
  const event = await createRace(server, { quota: 1, offerHours: 2, ...fields });
  const [holder] = await enterRunners(server, event, 1);
  const line = await Promise.all([server.rider(), server.rider(), server.rider()]);
  for (const rider of line) await join(rider, event);
  async function standings() {
    const views = await Promise.all(line.map((rider) => rider.getEvent(event)));
    return views.map(({ myWaiting }) => myWaiting && (myWaiting.position ?? myWaiting.status));
  }
  return { event, holder, line, standings };
}

test('a freed place goes to the first in line, and shows as Full to everyone else', async () => {
  const { event, holder, line, standings } = await fullRace();
  assert.equal((await join(line[0], event)).position, 1);
  assert.deepEqual(await standings(), [1, 2, 3]);
  await holder.cancelRegistration(holder.entry);

  assert.deepEqual(await standings(), ['offered', 1, 2]);
  assert.deepEqual(await inboxOf(line[0]), ['place_offered']);
  const [offer] = (await line[0].listWaiting()).items;
  assert.deepEqual([offer.event.id, offer.offerUntil], [event.id, toIso(server.clock.now() + 2 * HOUR_MS)]);
  for (const other of [line[1], holder]) await refused(holdPlace(other, event), 'full');
  const { placesLeft, canRegister } = (await line[0].getEvent(event)).categories[0];
  assert.deepEqual([placesLeft, canRegister], [0, true]);
  assert.equal((await enterRace(server, line[0], event)).bib, '10K-0002');
});

test('when an offer was used and that entry is cancelled, the next in line gets the place', async () => {
  const { event, holder, line, standings } = await fullRace();
  await holder.cancelRegistration(holder.entry);
  await line[0].cancelRegistration(await enterRace(server, line[0], event));
  assert.deepEqual(await standings(), [null, 'offered', 1]);
  await refused(holdPlace(line[0], event), 'full');
});

test('an offer passes on when it lapses or is turned down', async () => {
  const { event, holder, line, standings } = await fullRace();
  await holder.cancelRegistration(holder.entry);
  server.clock.advance(2 * HOUR_MS - 1);
  await server.sweep();
  assert.deepEqual(await standings(), ['offered', 1, 2]);
  server.clock.advance(1);
  await refused(holdPlace(line[0], event), 'full');
  await server.sweep();
  assert.deepEqual(await inboxOf(line[0]), ['place_offered', 'offer_lapsed']);

  server.clock.advance(2 * HOUR_MS - 1);
  await holdPlace(line[1], event);
  server.clock.advance(PAYMENT_WINDOW_MS - 1);
  await server.sweep();
  assert.deepEqual(await standings(), [null, null, 1]);
  server.clock.advance(1);
  await server.sweep();
  assert.deepEqual(await standings(), [null, null, 'offered']);
  await line[2].leaveWaitingList(event);
  assert.equal((await holder.getEvent(event)).categories[0].placesLeft, 1);
});

test('a raised quota serves the line first', async () => {
  const { event, standings } = await fullRace();
  const setQuota = async (quota) =>
    (await server.admin()).updateEvent({ id: event.id, categories: [{ ...event.categories[0], quota }] });
  assert.equal((await setQuota(3)).categories[0].placesLeft, 0);
  assert.deepEqual(await standings(), ['offered', 'offered', 1]);
  await assert.rejects(setQuota(2), { fields: { 'categories.0.quota': 'quota_below_taken' } });
  assert.equal((await setQuota(10)).categories[0].placesLeft, 6);
});

test('entering another category gives up the offer; only a full one can be waited for', async () => {
  const categories = [
    { code: '10K', distanceM: 10_000, feeIdr: 0, quota: 1 },
    { code: '5K', distanceM: 5000, feeIdr: 0, quota: 5 },
    { code: '21K', distanceM: 21_098, feeIdr: 0, quota: 0 },
  ];
  const { event, holder, line, standings } = await fullRace({ categories });
  await refused(join(holder, event), 'already_registered');
  await refused(join(line[0], event, '5K'), 'not_full');
  await refused(join(line[0], event, '21K'), 'already_waiting');
  await holder.cancelRegistration(holder.entry);
  await holdPlace(line[0], event, { categoryCode: '5K' });
  assert.deepEqual(await standings(), [null, 'offered', 1]);
});

test('no offer is made after closing, until the organiser reopens', async () => {
  const { event, holder, standings } = await fullRace();
  server.clock.set(event.registrationClosesAt);
  await holder.cancelRegistration(holder.entry);
  assert.deepEqual(await standings(), [null, null, null]);
  const registrationClosesAt = toIso(server.clock.now() + HOUR_MS);
  await (await server.admin()).updateEvent({ id: event.id, registrationClosesAt });
  assert.deepEqual(await standings(), ['offered', 1, 2]);
});

test('cancelling the event empties the line and tells those in it', async () => {
  const { event, holder, line, standings } = await fullRace();
  await holder.cancelRegistration(holder.entry);
  await (await server.admin()).cancelEvent({ id: event.id, message: 'Flooded course' });
  assert.deepEqual(await standings(), [null, null, null]);
  await refused(holdPlace(line[0], event), 'event_cancelled');
  for (const rider of line) assert.equal((await inboxOf(rider)).at(-1), 'waiting_list_cancelled');
});

test('an offer outlasts a payment that is declined, given up or left to run out', async () => {
  const { event, holder, line, standings } = await fullRace();
  await holder.cancelRegistration(holder.entry);
  const { offerUntil } = (await line[0].getEvent(event)).myWaiting;
  const failures = [
    (payment) => server.webhook(payment, 'failed'),
    (payment) => line[0].abandonPayment(payment),
    () => server.clock.advance(PAYMENT_WINDOW_MS),
  ];
  for (const fail of failures) {
    await fail((await holdPlace(line[0], event)).payment);
    await server.sweep();
    assert.deepEqual(await standings(), ['offered', 1, 2]);
  }
  assert.equal((await line[0].getEvent(event)).myWaiting.offerUntil, offerUntil);
  assert.equal((await enterRace(server, line[0], event)).bib, '10K-0002');
  assert.deepEqual(await standings(), [null, 1, 2]);
});

test('cancelling the unpaid entry made from an offer passes the place on', async () => {
  const { event, holder, line, standings } = await fullRace();
  await holder.cancelRegistration(holder.entry);
  await line[0].cancelRegistration((await holdPlace(line[0], event)).registration);
  assert.deepEqual(await standings(), [null, 'offered', 1]);
});

test('a place in line, or an offer, is kept until an entry in another category is paid', async () => {
  const categories = [
    { code: '10K', distanceM: 10_000, feeIdr: 0, quota: 1 },
    { code: '5K', distanceM: 5000, feeIdr: 50_000, quota: 5 },
  ];
  const { event, holder, line, standings } = await fullRace({ categories });
  const holdFiveK = () => holdPlace(line[0], event, { categoryCode: '5K' });
  await line[0].cancelRegistration((await holdFiveK()).registration);
  assert.deepEqual(await standings(), [1, 2, 3]);

  const { payment } = await holdFiveK();
  await holder.cancelRegistration(holder.entry);
  await server.webhook(payment, 'failed');
  assert.deepEqual(await standings(), ['offered', 1, 2]);
  await server.webhook((await holdFiveK()).payment);
  assert.deepEqual(await standings(), [null, 'offered', 1]);
});
