import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '@bus-ticket-running/rules';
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
