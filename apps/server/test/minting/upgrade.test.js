import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createRace, enterRace, enterRunners } from '../support/events.js';
import { createOngoingEvent, recordRun } from '../support/runs.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test("an organiser's events from 0.1.0 keep their promises, and its runs have had their 100", async () => {
  const organiser = await server.operator('organiser');
  const race = await createRace(server, { organiser, freeRides: true, refundPercent: 0 });
  const [virtual, other] = await Promise.all([1, 2].map(() => createOngoingEvent(server, { organiser })));
  const [early, late] = await enterRunners(server, virtual, 2);
  await recordRun(server, early);
  await (await server.admin()).approveEvent(virtual);
  await server.sweep();

  const asStored = `
    drop table carry_overs, finish_earnings;
    alter table events drop column is_approved, drop column approved_places, drop column unapproved_ride_dates;
    alter table registrations drop column why_no_points;
    alter table run_earnings drop column is_carried_over;
    alter table pass_accounts drop column earlier_free_rides;`;
  const migration = await readFile(
    new URL('../../migrations/0029-approvals-and-carry-overs.sql', import.meta.url),
  );
  await sql.raw(asStored + migration).execute(server.db);
  // Statements that were prepared for the old columns go with their connections.
  await server.restart();

  await recordRun(server, late);
  await enterRace(server, late, race);
  await enterRace(server, early, other);
  await server.sweep();
  assert.deepEqual([(await early.getMe()).points, (await late.getMe()).points], [105, 105]);
  assert.equal((await late.listTickets()).items.length, 1);
  const categories = [{ ...race.categories[0], quota: 5000 }];
  assert.equal((await organiser.updateEvent({ id: race.id, categories })).awaitsApproval, false);
});
