import assert from 'node:assert/strict';
import { plainPicture } from '../../apps/server/test/support/community.js';
import { createRace, enterRace } from '../../apps/server/test/support/events.js';
import { recordRun } from '../../apps/server/test/support/runs.js';
import { openAs, testOnPhones } from './support.js';

/** Presses a button, and gives what it handed to another app. */
async function handOver(phone, name) {
  await phone.press(name);
  return phone.until(`${name} to hand something over`, () => phone.device.handedOver.pop());
}

testOnPhones(
  'files are shared, picked and uploaded, and signing out leaves none',
  async ({ phone, server }) => {
    const [rider, friend] = [await server.rider(), await server.rider()];
    const event = await createRace(server);
    const entry = await enterRace(server, rider, event);
    await openAs({ phone, server }, rider);

    await phone.leaveFor(`my-events/${entry.id}`);
    assert.equal((await handOver(phone, 'Add to calendar')).title, event.name);
    assert.match((await handOver(phone, 'Print')).content, /10K-0001/);
    await phone.press('Share');
    assert.match((await handOver(phone, 'Share image')).uri, /\/BIB-10K-0001\.png$/);
    await phone.press('Close');

    await phone.leaveFor('compose');
    phone.device.toPick = {
      name: 'view.jpg',
      content: await plainPicture().toBuffer(),
      width: 4000,
      height: 3000,
    };
    await phone.type('Your story', 'From the phone');
    await phone.press('Add photos');
    await phone.see('Photos (1 of 6)');
    await phone.press('Post');
    const post = await phone.until('the post', async () => (await rider.getFeed()).items[0]);
    assert.deepEqual([post.text, post.mediaUrls.length], ['From the phone', 1]);

    await phone.leaveFor('connections');
    const { id } = await recordRun(server, friend);
    phone.device.toPick = { name: 'run.gpx', content: await friend.exportRun({ id }) };
    await phone.press('Choose a file');
    const run = await phone.until('the run', async () => (await rider.listRuns()).items[0]);
    assert.equal(Math.round(run.distanceM / 100), 50);

    await phone.leaveFor('settings');
    assert.ok((await handOver(phone, /Download my data/)).content.includes(rider.identifier));
    await phone.press('Sign out');
    await phone.see('Cancel');
    await phone.press('Sign out');
    await phone.until('every file to be erased', () => phone.device.disk.files.size === 0);
  },
);
