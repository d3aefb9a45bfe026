import { writeValidatorQr } from '@bus-ticket-running/contract';
import { MINUTE_MS } from '@bus-ticket-running/rules';
import { answerCheckout, button, openApp, openTab, question, shown } from '../support/app.js';
import {
  balanceOf,
  fareResult,
  openReady,
  proof,
  ride,
  scan,
  sheet,
  tripsOf,
  typeCode,
} from '../support/boarding.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

test('an empty pass is refused, and Top up leads back to that bus, asking first', async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider();
  const [bus] = await server.validators('jogja_bus');
  await openApp(page, rider);

  await scan({ page, camera }, bus);
  await expect(sheet(page, 'Top up needed')).toContainText(/Short by\s*Rp3,500/);
  await expectAccessible(page);
  expect(await tripsOf(rider)).toEqual([]);

  await button(page, 'Top up').click();
  await expect.poll(camera.isFilming).toBe(false);
  await button(page, 'Continue').click();
  await button(question(page), 'Go to checkout').click();
  await answerCheckout(page);
  await button(page, 'Done').click();

  await expect(sheet(page, 'Ready to board')).toContainText(bus.routeCode);
  await expect.poll(camera.isFilming).toBe(true);
  expect(await tripsOf(rider)).toEqual([]);
  await button(page, 'Board this bus').click();
  await expect(fareResult(page)).toContainText(/Jogja balance\s*Rp6,500/);
});

test('a scan takes the fare and earns 10 points; another within 5 minutes is a duplicate', async ({
  page,
  camera,
  server,
}) => {
  server.clock.set('2059-03-10T07:00:00+07:00');
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  const [bus, nextBus] = await server.validators('jogja_bus');
  await openApp(page, rider);

  await scan({ page, camera }, bus);
  await expect(proof(page)).toContainText(new RegExp(`Boarded.*${bus.routeCode}.*${bus.label}.*07:00 WIB`));
  await expect(fareResult(page)).toContainText(/Rp3,500\s*\+10 points\s*Standard fare.*Rp46,500/);
  await expect(shown(page, '1,490 XP to level 2')).toBeVisible();
  await expect.poll(camera.isFilming).toBe(false);
  await expectAccessible(page);
  expect(await tripsOf(rider)).toMatchObject([
    { routeCode: bus.routeCode, fareIdr: 3500, source: 'balance' },
  ]);
  expect((await rider.listPoints()).items).toMatchObject([{ delta: 10, reason: 'trip' }]);
  await button(page, 'Done').click();
  await expect(page.getByTestId('total-balance')).toHaveText('Rp46,500');

  server.clock.advance(4 * MINUTE_MS);
  await scan({ page, camera }, bus);
  await expect(sheet(page, 'Already boarded')).toContainText('This duplicate scan was not charged.');
  expect(await balanceOf(rider, 'jogja_bus')).toBe(46_500);
  await button(sheet(page, 'Already boarded'), 'Show proof').click();
  await expect(proof(page)).toContainText('Since 07:00 WIB');
  await button(page, 'Done').click();

  await test.step('leaving the scanner and coming back, from Pass, scans another bus', async () => {
    await openTab(page, 'Pass');
    await ride({ page, camera }, nextBus, ['Rp43,000']);
  });
});

test('a camera that reports one code 20 times at once takes one fare, with no duplicate message', async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  const [bus] = await server.validators('jogja_bus');
  const scans = [];
  page.on('request', (request) => request.url().includes('/trips/scan') && scans.push(request));
  await openReady(page, rider);
  await page.evaluate(() => {
    const { detect } = BarcodeDetector.prototype;
    // Each report is a little to the side of the last, or expo-camera itself would drop it.
    const shifted = (code, x) => ({ ...code, cornerPoints: [{ x, y: 0 }] });
    BarcodeDetector.prototype.detect = async function (frame) {
      const codes = await detect.call(this, frame);
      window.reports = (window.reports ?? 0) + 20 * codes.length;
      return codes.flatMap((code) => Array.from({ length: 20 }, (_, x) => shifted(code, x)));
    };
  });

  await scan({ page, camera }, bus);
  await expect(fareResult(page)).toContainText('Rp46,500');
  expect(await page.evaluate(() => window.reports)).toBeGreaterThanOrEqual(20);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(scans).toHaveLength(1);
});

test('a foreign, unknown or revoked code says so, and scanning goes on', async ({ page, camera, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [revoked, bus] = await server.validators('jogja_bus');
  await (await server.admin()).revokeValidator({ id: revoked.id });
  await openApp(page, rider, 'scan');
  const refusal = page.getByRole('alert');

  await camera.showQr('https://example.test/menu');
  await expect(refusal).toContainText('That is not one of our bus codes.');
  await camera.showQr(revoked.qr);
  await expect(refusal).toContainText('This code is out of use.');
  await camera.showQr(writeValidatorQr({ ...bus, id: 'made-up' }));
  await expect(refusal).toContainText('That is not one of our bus codes.');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeChecked();
  await expectAccessible(page);

  await camera.showQr(bus.qr);
  await expect(fareResult(page)).toContainText('Rp6,500');
});

test("the other network's balance is moved and boarded with in one tap", async ({ page, camera, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [bus] = await server.validators('bali_bus');
  await openApp(page, rider);

  await scan({ page, camera }, bus);
  await button(page, 'Move Rp4,400 from Jogja and board').click();
  await expect(fareResult(page)).toContainText(/Bali balance\s*Rp0/);
  expect(await balanceOf(rider, 'jogja_bus')).toBe(5600);
});

test('the camera is asked for at the first scan, and not before', async ({ page, camera, server }) => {
  const permission = () =>
    page.evaluate(async () => (await navigator.permissions.query({ name: 'camera' })).state);
  await openReady(page, await server.rider());
  expect(await permission()).toBe('prompt');

  await button(page, 'Scan to Board').click();
  await expect.poll(camera.isFilming).toBe(true);
  expect(await permission()).toBe('granted');
});

test('a denied camera gets an explainer and a typed code, and films once allowed in Settings', async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [bus, nextBus] = await server.validators('jogja_bus');
  await camera.deny();
  await openApp(page, rider, 'scan');
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expectAccessible(page);

  await typeCode(page, 'ABC');
  await expect(page.getByRole('alert')).toContainText('Enter the 8 letters and digits');
  await button(page, 'Close').click();
  await typeCode(page, '0000 0000');
  await expect(page.getByRole('alert')).toContainText('That is not one of our bus codes.');
  await typeCode(page, bus.shortCode.toLowerCase().replace('-', ' '));
  await expect(fareResult(page)).toContainText('Rp6,500');
  await button(page, 'Done').click();

  await scan({ page, camera }, nextBus);
  await button(page, 'Open Settings').click();
  await expect(question(page)).toContainText('set Camera to Allow');
  await button(question(page), 'Close').click();
  await camera.allow();
  await expect(fareResult(page)).toContainText('Rp3,000');
});
