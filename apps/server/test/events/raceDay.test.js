import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, localDate, toIso, WITA } from '@bus-ticket-running/rules';
import { createRace, enterRunners, holdPlace } from '../support/events.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test('a pack is handed over once, to the runner or a proxy, and that can be undone', async () => {
  const [admin, staff] = [await server.admin(), await server.operator('staff')];
  const [runner] = await enterRunners(server, await createRace(server), 1);
  const { id, qrToken: qr } = runner.entry;
  const { verdict, entry } = await staff.checkCode({ qr });
  assert.deepEqual([verdict, entry.bib, entry.shirtSize, entry.whyNotPack], ['valid', '10K-0001', 'M', null]);
  assert.doesNotMatch(JSON.stringify(entry), /emergency|birth|blood|example\.test/i);

  const handOver = (desk) => desk.checkIn({ id, point: 'pack', proxyName: 'Sample Friend' });
  const outcomes = await Promise.allSettled([handOver(staff), handOver(admin)]);
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.code ?? []),
    ['pack_collected'],
  );
  const collected = await runner.getRegistration({ id });
  assert.deepEqual([collected.packCollectedBy, collected.whyNotCancel], ['Sample Friend', 'pack_collected']);

  const undone = await staff.undoCheckIn({ id, point: 'pack' });
  assert.deepEqual([undone.packCollectedAt, undone.packCollectedBy], [null, null]);
  assert.equal((await staff.checkIn({ id, point: 'start' })).checkedInAt, toIso(server.clock.now()));
  await refused(staff.checkIn({ id, point: 'start' }), 'already_checked_in');
});

test('the desk refuses a cancelled, unpaid or made-up BIB, with the reason', async () => {
  const [admin, event] = [await server.admin(), await createRace(server)];
  const [runner] = await enterRunners(server, event, 1);
  const { id, qrToken: qr } = runner.entry;
  for (const madeUp of [`BTR:B:${id}:guess`, `BTR:B:${id}`, 'BTR:B:1:2', 'BTR:B']) {
    assert.deepEqual(await admin.checkCode({ qr: madeUp }), {
      subject: 'bib',
      verdict: 'not_valid',
      reason: 'unknown_bib',
    });
  }
  await runner.cancelRegistration({ id });
  const { verdict, reason, entry } = await admin.checkCode({ qr });
  assert.deepEqual([verdict, reason, entry.cancelReason], ['not_valid', 'entry_cancelled', 'runner']);
  await refused(admin.checkIn({ id, point: 'pack' }), 'entry_cancelled');
  const { registration } = await holdPlace(runner, event);
  await refused(admin.checkIn({ id: registration.id, point: 'pack' }), 'entry_unpaid');
});

/** A Bali race on day 10 with its packs on day 9, whose refunds close on day 2. */
async function raceWithFreeRides() {
  const today = server.clock.now();
  const day = (days) => localDate(today + days * DAY_MS, WITA);
  const event = await createRace(server, {
    city: 'bali',
    freeRides: true,
    refundUntil: `${day(2)}T12:00`,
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

  const [{ qr }] = await server.validators('bali_bus');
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
