import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createRace, enterRace } from '../../apps/server/test/support/events.js';
import { button, expectStored, openApp, shown } from '../support/app.js';
import { bib, steps } from '../support/events.js';
import { decodeQrs, expect, expectAccessible, readQrOn, test } from '../support/fixtures.js';
import { goOffline, STORES_APP } from '../support/offline.js';

test.use(STORES_APP);

// Each as long as it may be.
const MARKUP = {
  runner: '<i>Sample</i> & Co'.padEnd(40, ' Name').trim(),
  event: 'Sample <img src=x> "Run"'.padEnd(120, ' Long').trim(),
  venue: '</td><b>Field</b>'.padEnd(160, ' Place').trim(),
};

/** Presses a button that prints, and opens what would be printed on a sheet of its own. */
async function print(page, label, openDevice) {
  await button(page, label).click();
  const markup = await page.locator('iframe[name=document]').getAttribute('srcdoc');
  const { page: sheet } = await openDevice({ viewport: { width: 800, height: 1100 }, isMobile: false });
  await sheet.setContent(markup);
  return sheet;
}

const pagesOf = async (sheet) =>
  (await sheet.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g).length;

test('a BIB that was never opened shows with no signal, after a restart', async ({ page, server }) => {
  const rider = await server.rider();
  const entry = await enterRace(server, rider, await createRace(server));
  await openApp(page, rider, 'pass');
  await expectStored(page, entry.qrToken, 'totalIdr');
  await goOffline(page);

  await page.goto('/app/');
  await button(page, /Sample Test Race.*10K-0001/).click();
  await expect(shown(page, /^Offline\./)).toBeVisible();
  await expect.poll(() => readQrOn(page)).toBe(entry.qrToken);
});

test("the shared picture has no QR, and users' text stays text on both one-page PDFs", async ({
  page,
  server,
  openDevice,
}) => {
  const rider = await server.rider();
  await rider.updateMe({ displayName: MARKUP.runner });
  const event = await createRace(server, { name: MARKUP.event, venueName: MARKUP.venue });
  const entry = await enterRace(server, rider, event);
  await openApp(page, rider, `my-events/${entry.id}`);

  await button(page, 'Share').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Share image').click();
  const download = await downloading;
  const picture = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('BIB-10K-0001.png');
  expect((await sharp(picture).metadata()).width).toBeGreaterThan(1000);
  expect((await sharp(picture).stats()).entropy).toBeGreaterThan(2);
  expect(await decodeQrs(picture)).toEqual([]);
  await button(page, 'Close').click();

  const printedBib = await print(page, 'Print', openDevice);
  expect(await readQrOn(printedBib)).toBe(entry.qrToken);

  await (await server.admin()).setResult({ id: entry.id, status: 'finished', time: '45:28' });
  const certificate = await print(page, 'Certificate', openDevice);
  await expect(certificate.locator('dd')).toHaveText(['45:28', '1 of 1', '4:33/km', '10K-0001']);

  for (const sheet of [printedBib, certificate]) {
    for (const text of Object.values(MARKUP)) await expect(sheet.locator('body')).toContainText(text);
    await expect(sheet.locator('img, b, i')).toHaveCount(0);
    expect(await pagesOf(sheet)).toBe(1);
  }
});

test("news, a new date and a cancellation reach the runner, in the venue's time", async ({
  page,
  server,
}) => {
  server.clock.set('2059-03-10T09:00:00+08:00');
  const [rider, admin] = [await server.rider(), await server.admin()];
  const { id } = await createRace(server, { city: 'bali' });
  const entry = await enterRace(server, rider, await rider.getEvent({ id }));
  await openApp(page, rider, `my-events/${entry.id}`);
  await expect(bib(page)).toBeVisible();

  await admin.announce({ id, title: 'Parking', message: 'Use the {{north}} gate.' });
  await admin.postponeEvent({ id, startsAt: '2059-04-06T05:30', message: 'Storm warning.' });
  await expect(shown(page, /^It now starts on 6 Apr 2059, 05:30 WITA, instead of 20 Mar 2059/)).toBeVisible();

  await admin.cancelEvent({ id, message: 'No permit.' });
  await expect(steps(page).last()).toContainText('Cancelled');
  await expect(bib(page)).toBeHidden();

  await server.sweep();
  await page.goto('/app/inbox');
  await expect(button(page, /is cancelled.*You get Rp150,000 back\. No permit\./)).toBeVisible();
  await expect(button(page, /is postponed.*6 Apr 2059, 05:30 WITA\. Storm warning\./)).toBeVisible();
  await button(page, /Parking.*Use the {{north}} gate\./).click();
  await expect(shown(page, 'Use the {{north}} gate.')).toBeVisible();
  await expectAccessible(page);
});
