import assert from 'node:assert/strict';
import { createRace } from '../../apps/server/test/support/events.js';
import { balanceOf, tripsOf } from '../support/boarding.js';
import { runningPositions } from '../support/positions.js';
import { openAs, payAtCheckout, signIn, testOnPhones } from './support.js';

testOnPhones(
  'a rider tops up, boards, and boards with no signal after a restart',
  async ({ phone, server }) => {
    const rider = await server.rider();
    const [first, second] = await server.validators('jogja_bus');
    const { device } = phone;
    await openAs({ phone, server }, rider);
    await phone.press('Top up');
    await phone.type('Amount', '50000');
    await phone.press('Continue');
    await payAtCheckout(phone);
    await phone.see('Top-up complete');
    await phone.press('Done');

    await phone.press('Scan to Board');
    await phone.showQr(first.qr);
    await phone.see('Proof of boarding for staff to scan');
    await phone.until('a bright screen', () => device.brightness === 1);
    await phone.press('Done');
    await phone.see('Rp46,500');
    await phone.until("the rider's own brightness", () => device.brightness === device.usersBrightness);
    assert.deepEqual(device.buzzes.slice(-1), ['success']);

    const isStored = ([key, value]) => key.endsWith('.reads') && value.includes('"totalIdr":46500');
    await phone.until('the balance to be stored', () => [...device.storage].some(isStored));
    phone.setSignal(false);
    phone.launch();
    await phone.see('Rp46,500');
    await phone.press('Scan to Board');
    await phone.showQr(second.qr);
    await phone.see('Boarded offline · pending');
    assert.equal((await tripsOf(rider)).length, 1);

    phone.launch();
    await phone.see('Scan to Board');
    phone.setSignal(true);
    await phone.see('Offline ride settled');
    assert.deepEqual(
      (await tripsOf(rider)).map(({ validatorId }) => validatorId),
      [second.id, first.id],
    );
    assert.equal(await balanceOf(rider, 'jogja_bus'), 43_000);

    // Only the socket can tell the phone of this.
    await phone.see('Rp43,000');
    await server.topUp(rider, 'jogja_bus', 20_000);
    await phone.see('Rp63,000');
  },
);

testOnPhones(
  "an event's link leads through signing in to a paid entry and its BIB",
  async ({ phone, server }) => {
    const rider = await server.rider();
    const event = await createRace(server);
    phone.launch();
    await phone.see('Get started');
    phone.followLink(`events/${event.id}`);
    await signIn({ phone, server }, rider.identifier);

    await phone.press('Register');
    await phone.press('L');
    await phone.type('Emergency contact name', 'Sample Contact');
    await phone.type('Emergency contact phone', '0812-3456-7890');
    await phone.press(/^Continue · Rp/);
    await payAtCheckout(phone);
    await phone.press('See my BIB');
    await phone.see('10K-0001');
    const [{ status, bib, shirtSize }] = (await rider.listRegistrations()).items;
    assert.deepEqual([status, bib, shirtSize], ['confirmed', '10K-0001', 'L']);
  },
);

testOnPhones('the link that started the app is not followed again for the next user', async (world) => {
  const { phone, server } = world;
  phone.launch('settings');
  await signIn(world, (await server.rider()).identifier);
  await phone.press('Sign out');
  await phone.see('Cancel');
  await phone.press('Sign out');
  await signIn(world, (await server.rider()).identifier);
  await phone.see('Scan to Board');
});

testOnPhones(
  'the background task records a run, also once the system has ended the app',
  async ({ phone, server }) => {
    const rider = await server.rider();
    await openAs({ phone, server }, rider);
    phone.followLink('record');
    await phone.press('Start');

    const [lastKnown, ...positions] = runningPositions({ startMs: Date.now() - 601_000, seconds: 601 });
    await phone.deliverPositions([lastKnown]);
    await phone.deliverPositions(positions.slice(0, 200));
    phone.setAppState('background');
    await phone.deliverPositions(positions.slice(200, 400));
    phone.kill();
    await phone.deliverPositions(positions.slice(400));

    phone.launch('record');
    await phone.press('Finish');
    await phone.press('Save run');
    await phone.see(/\+\d+ point/);
    const { items: runs } = await rider.listRuns();
    assert.equal(runs.length, 1);
    // Ten minutes at 6:00/km.
    assert.ok(Math.abs(runs[0].distanceM - 1667) < 30, `${runs[0].distanceM} m`);
    assert.equal(phone.device.locationTask, null);
  },
);
