import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@bus-ticket-running/rules';
import { formatDistance } from '@bus-ticket-running/text';
import { createTestClient } from '../../apps/server/test/support/client.js';
import { startTestServer } from '../../apps/server/test/support/server.js';
import { unpackFolder } from '../stored/archive.js';
import { readFacts } from '../stored/facts.js';
import { button, shown } from '../support/app.js';
import { balanceOf, tripsOf } from '../support/boarding.js';
import { expect, readQrOn, test as base } from '../support/fixtures.js';
import { finishRun, readLiveFigures, runFigures } from '../support/gps.js';
import { cutOffServer } from '../support/offline.js';

const RELEASES = new URL('../stored/releases/', import.meta.url);
const readJson = (url) => JSON.parse(readFileSync(url, 'utf8'));

/** Another phone of the same rider. Unlike `server.rider`, it leaves their profile alone. */
async function signIn({ url, anonymous }, identifier) {
  const { demoCode } = await anonymous.requestCode({ identifier });
  return createTestClient(url, await anonymous.verifyCode({ identifier, code: demoCode }));
}

/** An operator's server keeps its address, but a test's gets a new port, and pictures are stored by address. */
function readPhoneStorage(file, server) {
  const { storage, serverUrl } = readJson(file);
  return JSON.parse(JSON.stringify(storage).replaceAll(serverUrl, server.url));
}

for (const release of readdirSync(RELEASES)) {
  const fileOf = (name) => new URL(`${release}/${name}`, RELEASES);
  const facts = readJson(fileOf('facts.json'));
  // Whatever today's date is, the server and the phone come back an hour after they stopped.
  const startsAt = Date.parse(facts.writtenAt) + HOUR_MS;

  const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async server({}, use) {
      const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'bus-ticket-running-'));
      await unpackFolder(fileOf('data.tar.br'), DATA_DIR);
      const server = await startTestServer({ DATA_DIR, DATABASE_URL: undefined }, { startsAt });
      await use(server);
      await server.close();
      await rm(DATA_DIR, { recursive: true });
    },
  });

  test(`what release ${release} stored on a server and a phone still opens`, async ({ page, server }) => {
    const rider = await signIn(server, facts.identifier);
    const expectBooksToHold = async () =>
      expect((await (await server.admin()).checkBooks()).problems).toEqual([]);

    await test.step('the database and the pictures hold what they held', async () => {
      expect(await readFacts(rider)).toMatchObject(facts.server);
      await expectBooksToHold();
      const staff = await server.operator('staff');
      const { qrToken } = facts.server.entries.find((entry) => entry.status === 'confirmed');
      expect(await staff.checkCode({ qr: qrToken })).toMatchObject({ subject: 'bib', verdict: 'valid' });
    });

    await test.step('others get a stored run without its ends, and with the figures of what they see', async () => {
      await server.sweep();
      const stranger = await server.rider();
      const [{ id, outline }] = (await stranger.listUserRuns({ id: rider.session.userId })).items;
      const [seen, own] = await Promise.all([stranger, rider].map((viewer) => viewer.getRun({ id })));
      expect([outline.length, seen.route.length, seen.isCut]).toEqual([1, 1, true]);
      expect(own.distanceM - seen.distanceM).toBeGreaterThan(400);
    });

    await test.step('with no server, the phone is signed in and shows what it last read', async () => {
      await page.clock.install({ time: startsAt });
      await page.goto('/health');
      const storage = readPhoneStorage(fileOf('phone.json'), server);
      // Until its next release this app has the last one's number, and it must still count as an update.
      const readsKey = `account.${rider.session.userId}.reads`;
      storage[readsKey] = JSON.stringify({ ...JSON.parse(storage[readsKey]), buster: `${release}-stored` });
      await page.evaluate((stored) => Object.assign(localStorage, stored), storage);
      await cutOffServer(page);
      await page.goto('/app/');
      await expect(page.getByTestId('total-balance')).toHaveText(facts.phone.shownBalance);
    });

    await test.step('with no server, the pass, the ticket, the BIB and the booking open', async () => {
      const isConfirmed = ({ status }) => status === 'confirmed';
      const [ticket] = facts.server.tickets;
      const entry = facts.server.entries.find(isConfirmed);
      const booking = facts.server.bookings.find(isConfirmed);
      const lists = {
        pass: /Rp\d/,
        tickets: /rides left/,
        'my-events': entry.bib,
        events: 'Sample',
        routes: 'K1B',
      };
      for (const [link, words] of Object.entries(lists)) {
        await page.goto(`/app/${link}`);
        await expect(shown(page, new RegExp(words)).first()).toBeVisible();
      }
      for (const [link, held] of Object.entries({ tickets: ticket, 'my-events': entry, bookings: booking })) {
        await page.goto(`/app/${link}/${held.id}`);
        expect(await readQrOn(page.getByRole('img', { name: /QR/ }).first())).toBe(held.qrToken);
      }
      await page.goto('/app/');
    });

    await test.step('the queued scan is sent, and charged once', async () => {
      await page.unrouteAll();
      await page.reload();
      await expect(shown(page, 'Offline ride settled')).toBeVisible();
      const renewed = page.waitForResponse('**/boarding/snapshot');
      await page.reload();
      await renewed;

      const [trip, ...earlier] = await tripsOf(rider);
      expect(earlier).toHaveLength(facts.server.trips.length);
      expect(trip).toMatchObject({ validatorId: facts.phone.queuedValidatorId, status: 'paid' });
      expect(Date.parse(trip.boardedAt)).toBeLessThanOrEqual(Date.parse(facts.writtenAt));
      expect(trip.fareIdr).toBeGreaterThan(0);
      expect(await balanceOf(rider, 'bali_bus')).toBe(facts.server.balancesIdr.bali_bus - trip.fareIdr);
    });

    await test.step('the autosaved run is recovered, and saved', async () => {
      await button(page, 'Run paused').click();
      await expect(shown(page, /has been recovered/)).toBeVisible();
      expect((await readLiveFigures(page))[0]).toBe(facts.phone.runDistance);
      await finishRun(page);
      await expect(runFigures(page)).toContainText(/\+\d+ point/);

      const [run, ...earlier] = (await rider.listRuns()).items;
      expect(earlier).toHaveLength(facts.server.runs.length);
      expect(formatDistance(run.distanceM, 'en', { decimals: 2 })).toBe(facts.phone.runDistance);
    });

    await expectBooksToHold();
  });
}
