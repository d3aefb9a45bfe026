import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishAttraction } from '../support/attractions.js';
import { createRace, enterRace } from '../support/events.js';
import { publishReward, takeRides } from '../support/rewards.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();

const lastEntry = async () => (await admin.listAuditLog({ limit: 1 })).items[0];

async function expectAbout(action, recordName, user) {
  const entry = await lastEntry();
  assert.deepEqual([entry.action, entry.recordName, entry.person?.id], [action, recordName, user?.id]);
}

test('a new password and a disabling say so, and name the operator', async () => {
  const { id } = await server.operator('staff');
  const person = { id, displayName: 'Sample staff', role: 'staff' };
  await admin.updateOperator({ id, password: 'sample secret words' });
  const reset = await lastEntry();
  assert.deepEqual([reset.input.passwordSet, reset.person], [true, person]);
  assert.doesNotMatch(JSON.stringify(reset), /secret words/);

  await admin.updateOperator({ id, disabled: true });
  const { input, ...disabling } = await lastEntry();
  assert.deepEqual([input.disabled, input.passwordSet, disabling.person], [true, undefined, person]);
});

test('a removed post names its author, until they delete their account', async () => {
  const author = await server.rider();
  await author.updateMe({ displayName: 'Sample Author' });
  const { id } = await author.createPost({ type: 'diary', text: 'Sample words' });
  await admin.removePost({ id, ground: 'spam' });
  assert.equal((await lastEntry()).person?.displayName, 'Sample Author');
  await author.deleteMe();
  assert.doesNotMatch(JSON.stringify(await lastEntry()), /Sample (Author|words)/);
});

test("a change to a rider's record names the record and the rider", async () => {
  const rider = await server.rider();
  const [trip] = await takeRides(server, rider, 1);
  await admin.refundTrip({ id: trip.id, reason: 'Sample reason' });
  await expectAbout('refundTrip', `Ride on ${trip.routeCode}`, rider);

  const race = await createRace(server);
  const entry = await enterRace(server, rider, race);
  await admin.cancelEntrant({ id: entry.id, reason: 'Sample reason', refund: true });
  await expectAbout('cancelEntrant', race.name, rider);
});

test('a record is named, also once it is deleted', async () => {
  const reward = await publishReward(server);
  await admin.changeStock({ id: reward.id, change: 5 });
  await expectAbout('changeStock', reward.name);

  const [validator] = await server.validators('bali_bus');
  await admin.revokeValidator({ id: validator.id });
  await expectAbout('revokeValidator', `${validator.routeCode}, ${validator.label}`);

  const garden = await publishAttraction(server, { published: false });
  await admin.deleteAttraction({ id: garden.id });
  await expectAbout('deleteAttraction', garden.name);

  const draft = await createRace(server, { published: false });
  await admin.deleteEvent({ id: draft.id });
  await expectAbout('deleteEvent', draft.name);

  const fare = await admin.scheduleFare({ networkCode: 'jogja_bus', fareIdr: 4000, startsOn: '2027-01-01' });
  await admin.cancelFare({ id: fare.id });
  await expectAbout('cancelFare', 'Trans Jogja, Rp4000');
});
