import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, localDate, WITA } from '@bus-ticket-running/rules';
import { createRace, enterRunners, messagesOf } from '../support/events.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const [{ qr }] = await server.validators('bali_bus');

/** A Bali race on day 10 with its packs on day 9, whose refunds close on day 2. */
async function raceWithFreeRides({ refundsToTheStart = false } = {}) {
  const today = server.clock.now();
  const day = (days) => localDate(today + days * DAY_MS, WITA);
  const event = await createRace(server, {
    city: 'bali',
    freeRides: true,
    refundUntil: refundsToTheStart ? `${day(10)}T05:00` : `${day(2)}T12:00`,
    packFrom: `${day(9)}T09:00`,
    packUntil: `${day(9)}T20:00`,
    startsAt: `${day(10)}T05:00`,
    endsAt: `${day(10)}T10:00`,
  });
  return { event, day };
}

const ticketDatesOf = async (rider) =>
  (await rider.getPass()).tickets.map((ticket) => localDate(Date.parse(ticket.validFrom), WITA));

test('a BIB rides free on pack day and race day, once refunds have closed', async () => {
  const { event, day } = await raceWithFreeRides();
  const [runner, quitter] = await enterRunners(server, event, 2);
  assert.equal(runner.entry.freeRidesFrom, event.refundUntil);
  server.clock.set(Date.parse(event.refundUntil) - 1);
  await server.sweep();
  assert.deepEqual(await ticketDatesOf(runner), []);

  server.clock.advance(1);
  await server.sweep();
  const [latecomer] = await enterRunners(server, event, 1);
  for (const rider of [runner, quitter, latecomer])
    assert.deepEqual(await ticketDatesOf(rider), [day(9), day(10)]);
  await quitter.cancelRegistration(quitter.entry);
  assert.deepEqual(await ticketDatesOf(quitter), []);

  server.clock.set(`${day(8)}T23:59:00+08:00`);
  assert.equal((await runner.scan({ qr })).status, 'top_up_needed');
  server.clock.set(`${day(10)}T04:00:00+08:00`);
  const { trip } = await runner.scan({ qr });
  assert.deepEqual([trip.basis, trip.fareIdr], ['day_ticket', 0]);
  assert.equal((await quitter.scan({ qr })).status, 'top_up_needed');

  const report = await (
    await server.admin()
  ).getFinanceReport({ networkCode: 'bali_bus', from: day(9), to: day(10) });
  assert.deepEqual([report.total.eventTickets, report.total.eventTicketRides], [4, 1]);
});

test('free tickets follow a postponement, reopened refunds and a cancellation', async () => {
  const { event, day } = await raceWithFreeRides();
  const [runner] = await enterRunners(server, event, 1);
  server.clock.set(event.refundUntil);
  await server.sweep();
  const postpone = async (fields) =>
    (await server.admin()).postponeEvent({ id: event.id, message: 'Storm', ...fields });

  await postpone({ startsAt: `${day(17)}T05:00` });
  assert.deepEqual(await ticketDatesOf(runner), [day(16), day(17)]);
  const { refundUntil } = await postpone({
    startsAt: `${day(24)}T05:00`,
    fullRefundUntil: `${day(20)}T12:00`,
  });
  assert.deepEqual(await ticketDatesOf(runner), []);
  server.clock.set(refundUntil);
  await server.sweep();
  assert.deepEqual(await ticketDatesOf(runner), [day(23), day(24)]);
  await (await server.admin()).cancelEvent({ id: event.id, message: 'Storm' });
  assert.deepEqual(await ticketDatesOf(runner), []);
});

async function arriveAt(time) {
  server.clock.set(`${time}:00+08:00`);
  await server.sweep();
}

test('with refunds open until the start, pack day is free too, and its fares come off a refund', async () => {
  const { event, day } = await raceWithFreeRides({ refundsToTheStart: true });
  const [rider, walker] = await enterRunners(server, event, 2);
  await arriveAt(`${day(9)}T00:00`);
  assert.equal((await rider.scan({ qr })).trip?.basis, 'day_ticket');

  const { id, refundIdr, freeRidesIdr } = await rider.getRegistration(rider.entry);
  assert.deepEqual([refundIdr, freeRidesIdr], [145_600, 4400]);
  await refused(rider.cancelRegistration({ id, expectedRefundIdr: 150_000 }), 'refund_changed');
  assert.equal((await rider.cancelRegistration({ id })).refundedIdr, 145_600);
  assert.equal((await walker.cancelRegistration(walker.entry)).refundedIdr, 150_000);
  assert.deepEqual([await ticketDatesOf(rider), await messagesOf(rider, 'free_rides_cancelled')], [[], []]);
});

test('a race postponed on its morning leaves the ride home free, and the whole fee on offer', async () => {
  const { event, day } = await raceWithFreeRides();
  const [runner] = await enterRunners(server, event, 1);
  await arriveAt(`${day(10)}T04:30`);
  const times = { startsAt: `${day(24)}T05:00`, fullRefundUntil: `${day(15)}T12:00` };
  await (await server.admin()).postponeEvent({ id: event.id, message: 'Storm', ...times });
  assert.equal((await runner.scan({ qr })).trip?.basis, 'day_ticket');
  const { refundIdr, freeRideDates } = await runner.getRegistration(runner.entry);
  assert.deepEqual([refundIdr, freeRideDates.slice(-3)], [150_000, [day(10), day(23), day(24)]]);
});

test("a race cancelled on pack day leaves that day's rides, and names the days that go", async () => {
  const { event, day } = await raceWithFreeRides();
  const [runner] = await enterRunners(server, event, 1);
  await arriveAt(`${day(9)}T10:00`);
  await (await server.admin()).cancelEvent({ id: event.id, message: 'Storm' });
  assert.deepEqual(await ticketDatesOf(runner), [day(9)]);
  assert.deepEqual((await messagesOf(runner, 'free_rides_cancelled'))[0].dates, [day(10)]);
});

test('free rides that are turned off are told of once, whether or not their tickets were out', async () => {
  for (const areIssued of [false, true]) {
    const { event, day } = await raceWithFreeRides();
    const [runner] = await enterRunners(server, event, 1);
    if (areIssued) await arriveAt(`${day(3)}T10:00`);
    await (await server.admin()).updateEvent({ id: event.id, freeRides: false });
    const told = (await messagesOf(runner, 'free_rides_cancelled')).map(({ dates }) => dates);
    assert.deepEqual([told, await ticketDatesOf(runner)], [[[day(9), day(10)]], []]);
  }
});
