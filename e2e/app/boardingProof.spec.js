import { MINUTE_MS, PROOF_STEP_MS, RIDE_LENGTH_MS } from '@bus-ticket-running/rules';
import { PHONE, press, signIn } from '../console/support.js';
import { button, shown } from '../support/app.js';
import { balanceOf, openReady, proof, scan, tripsOf } from '../support/boarding.js';
import { expect, readQrOn, test } from '../support/fixtures.js';
import { goOffline, goOnline, STORES_APP } from '../support/offline.js';

test.use(STORES_APP);

/** Staff with the console's checking page open on a phone of their own. */
async function meetStaff(openDevice, server) {
  const { page, camera } = await openDevice(PHONE);
  await signIn(page, { as: (await server.operator('staff')).credentials });
  await press(page, 'Nyalakan kamera · Start');
  return async function expectVerdict(picture, verdict) {
    await camera.showPicture(picture);
    await expect(page.getByRole('dialog')).toContainText(verdict);
    await camera.showNothing();
    await press(page, 'Berikutnya · Next');
  };
}

const photograph = (page) => page.screenshot();

test.use({ deviceScaleFactor: 2 });

test('staff accept a live proof, and refuse a picture of it two minutes old', async ({
  page,
  camera,
  server,
  openDevice,
}) => {
  const rider = await server.rider({ balances: { bali_bus: 50_000 } });
  const expectVerdict = await meetStaff(openDevice, server);
  await openReady(page, rider);
  await scan({ page, camera }, (await server.validators('bali_bus'))[0], { riders: 4 });
  await button(page, 'Done').click();

  await button(page, /Show proof/).click();
  await expect(proof(page)).toBeVisible();
  await expectVerdict(await photograph(page), /Boarded.*4 people/);

  const picture = await photograph(page);
  server.clock.advance(2 * MINUTE_MS);
  await expectVerdict(picture, /Expired.*This is an old picture/);
});

test('checking a pending proof settles its ride, once', async ({ page, camera, server, openDevice }) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const expectVerdict = await meetStaff(openDevice, server);
  await openReady(page, rider);
  await button(page, 'Scan to Board').click();
  await expect.poll(camera.isFilming).toBe(true);
  await goOffline(page);
  await camera.showQr((await server.validators('jogja_bus'))[0].qr);
  await expect(proof(page)).toContainText('pending');

  await expectVerdict(await photograph(page), 'Boarded');
  expect(await balanceOf(rider, 'jogja_bus')).toBe(6500);

  await goOnline(page);
  await expect(shown(page, 'Offline ride settled')).toBeVisible();
  expect(await tripsOf(rider)).toHaveLength(1);
});

test.describe('on the smallest phone, set to reduce motion', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 1, reducedMotion: 'reduce' });

  test('the proof moves, renews its QR with no signal, and ends with the ride', async ({
    page,
    camera,
    server,
  }) => {
    const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
    const staff = await server.operator('staff');
    await page.clock.install();
    await openReady(page, rider);
    await scan({ page, camera }, (await server.validators('jogja_bus'))[0]);
    await expect(proof(page).getByRole('img', { name: /Proof of boarding/ })).toBeInViewport({ ratio: 1 });
    await goOffline(page);

    const motion = page.getByTestId('proof-motion');
    const place = async () => (await motion.boundingBox()).x;
    await expect.poll(place).not.toBe(await place());
    const clock = page.getByTestId('proof-clock');
    await expect(clock).not.toHaveText(await clock.innerText());
    await proof(page).getByRole('switch').click();
    await expect(proof(page).getByRole('switch')).toBeChecked();

    const first = await readQrOn(page);
    server.clock.advance(6 * PROOF_STEP_MS);
    await page.clock.fastForward(6 * PROOF_STEP_MS);
    await expect.poll(() => readQrOn(page)).not.toBe(first);
    expect(await staff.checkCode({ qr: await readQrOn(page) })).toMatchObject({ verdict: 'boarded' });
    expect(await staff.checkCode({ qr: first })).toMatchObject({ reason: 'old_picture' });

    await page.clock.fastForward(RIDE_LENGTH_MS);
    await expect(shown(page, 'This ride is over')).toBeVisible();
    await button(page, 'Done').click();
    await expect(button(page, /Show proof/)).toHaveCount(0);
  });
});
