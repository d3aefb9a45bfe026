import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRace, enterRunners, messagesOf } from '../support/events.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const JUST_INTO_JUNE = {
  startsAt: '2026-06-01T00:10',
  endsAt: '2026-06-01T00:50',
  registrationClosesAt: '2026-05-20T12:00',
};

test('a race in Lombok is typed, found, told and exported in WITA', async () => {
  const event = await createRace(server, {
    ...JUST_INTO_JUNE,
    name: 'Lombok',
    city: 'other',
    timeZone: 'WITA',
  });
  assert.deepEqual([event.startsAt, event.timeZone], ['2026-05-31T16:10:00.000Z', 'WITA']);

  const [runner] = await enterRunners(server, event, 1);
  const countIn = async (month) => (await runner.listEvents({ search: 'Lombok', month })).items.length;
  assert.deepEqual([await countIn('2026-05'), await countIn('2026-06')], [0, 1]);
  const moved = await admin.postponeEvent({ id: event.id, startsAt: '2026-06-08T06:00', message: 'Storm' });
  assert.equal(moved.startsAt, '2026-06-07T22:00:00.000Z');
  const shown = [
    runner.entry.event,
    await admin.getEntrant(runner.entry),
    ...(await messagesOf(runner, 'event_postponed')),
  ];
  assert.deepEqual(
    shown.map(({ timeZone }) => timeZone),
    ['WITA', 'WITA', 'WITA'],
  );
  assert.match(await admin.exportStartList(event), /Checked in \(WITA\)/);
});

test('Bali and Jogja have their own zones, and elsewhere is WIB unless given', async () => {
  const zoneOf = async (fields) => (await createRace(server, fields)).timeZone;
  assert.equal(await zoneOf({ city: 'bali' }), 'WITA');
  assert.equal(await zoneOf({ city: 'other' }), 'WIB');
  await assert.rejects(zoneOf({ city: 'jogja', timeZone: 'WIT' }), { fields: { timeZone: 'zone_of_city' } });

  const { id } = await createRace(server, { city: 'other', timeZone: 'WIT' });
  assert.equal((await admin.updateEvent({ id, name: 'Sample Papua Run' })).timeZone, 'WIT');
  assert.equal((await admin.updateEvent({ id, city: 'bali' })).timeZone, 'WITA');
  assert.equal((await admin.updateEvent({ id, city: 'other' })).timeZone, 'WIB');
});
