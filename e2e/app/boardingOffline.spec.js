import { MINUTE_MS } from '@bus-ticket-running/rules';
import { buyTicket } from '../console/support.js';
import { button, expectStored, question, shown, signInWithCode, topUp } from '../support/app.js';
import {
  balanceOf,
  fareResult,
  openReady,
  otherPhoneOf,
  proof,
  ride,
  scan,
  sheet,
  tripsOf,
  typeCode,
} from '../support/boarding.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { goOffline, goOnline, STORES_APP } from '../support/offline.js';

const SCANS = '**/trips/scan*';

test.use(STORES_APP);

async function boardOffline(phone, bus) {
  await goOffline(phone.page);
  await scan(phone, bus);
  await expect(proof(phone.page)).toContainText('Boarded offline · pending');
}

test('the app opens and boards with no signal, once, and settles as ok at the time of the scan', async ({
  page,
  camera,
  server,
}) => {
  server.clock.set('2059-03-10T07:00:00+07:00');
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [bus, nextBus] = await server.validators('jogja_bus');
  await openReady(page, rider);
  await expectStored(page, 'totalIdr');
  await goOffline(page);
  await page.reload();

  await boardOffline({ page, camera }, bus);
  await expect(fareResult(page)).toContainText(/Rp3,500\s*\+10 points to come.*Rp6,500/);
  await expectAccessible(page);
  await page.reload();
  await expect(proof(page)).toContainText(bus.label);
  await button(page, 'Done').click();
  await expect(button(page, /Show proof/)).toContainText('Pending');
  await expect(shown(page, 'Rp3,500 for an offline ride is still to come off')).toBeVisible();

  await scan({ page, camera }, bus);
  await expect(sheet(page, 'Already boarded')).toBeVisible();
  await button(page, 'Close').click();
  await camera.showQr(nextBus.qr);
  await expect(sheet(page, 'Not boarded yet')).toContainText('Your last offline ride is still pending.');
  await camera.showNothing();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  expect(await tripsOf(rider)).toEqual([]);

  // Long enough for the access token to expire.
  server.clock.advance(70 * MINUTE_MS);
  await goOnline(page);
  await expect(shown(page, 'Route 1A at 07:00 WIB: Rp3,500 paid. You earned 10 points.')).toBeVisible();
  await expect(page.getByTestId('total-balance')).toHaveText('Rp6,500');
  expect(await tripsOf(rider)).toHaveLength(1);
  await button(page, 'Got it').click();
  await expect(shown(page, 'Offline ride settled')).toHaveCount(0);
});

test('an offline ride settles as a duplicate of one made on another phone', async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [bus] = await server.validators('jogja_bus');
  await openReady(page, rider);
  await boardOffline({ page, camera }, bus);
  await (await otherPhoneOf(server, rider)).scan({ qr: bus.qr });

  await goOnline(page);
  await expect(shown(page, 'The proof is on another phone')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Offline scan was a duplicate')).toBeVisible();
  expect(await balanceOf(rider, 'jogja_bus')).toBe(6500);
});

test('an offline ride that the balance no longer covers stays owed until the next top-up', async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000, bali_bus: 10_000 } });
  const [bus] = await server.validators('jogja_bus');
  await openReady(page, rider);
  await boardOffline({ page, camera }, bus);
  await buyTicket(rider, 'bali_bus', 'single');
  await rider.moveMoney({ fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr: 10_000 });

  await goOnline(page);
  await expect(shown(page, 'Top up needed')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Rp3,500 owed for a ride')).toBeVisible();
  expect(await tripsOf(rider)).toMatchObject([{ status: 'owed', pointsEarned: 0 }]);

  await goOffline(page);
  await scan({ page, camera }, (await server.validators('bali_bus'))[0]);
  await expect(sheet(page, 'Not boarded yet')).toContainText(
    'While a ride is owed, boarding needs a signal.',
  );
  await camera.showNothing();
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await goOnline(page);
  await topUp(page, { network: 'Jogja', amount: '10000' });
  await expect(shown(page, '10 points')).toBeVisible();
  await expect(shown(page, 'Rp3,500 owed for a ride')).toHaveCount(0);
  expect(await tripsOf(rider)).toMatchObject([{ status: 'paid', pointsEarned: 10 }]);
});

test('an offline ride at a revoked validator ends, and the rider is told', async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [bus] = await server.validators('jogja_bus');
  await (await server.admin()).revokeValidator({ id: bus.id });
  await openReady(page, rider);
  await boardOffline({ page, camera }, bus);

  await goOnline(page);
  await expect(shown(page, /This code is out of use.*Nothing was charged/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Offline ride not accepted')).toBeVisible();
  await expect(button(page, /Show proof/)).toHaveCount(0);
});

const FAULTS = {
  hangs: () => {},
  'loses its reply': async (route) => {
    await route.fetch();
    await route.abort();
  },
};

for (const [fault, handle] of Object.entries(FAULTS)) {
  test(`a scan that ${fault} on a phone that seems online is queued, and charged once`, async ({
    page,
    camera,
    server,
  }) => {
    const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
    const [bus] = await server.validators('jogja_bus');
    const keys = new Set();
    let isFaulty = true;
    await openReady(page, rider);
    await page.route(SCANS, (route) => {
      keys.add(route.request().headers()['idempotency-key']);
      return isFaulty ? handle(route) : route.continue();
    });

    await scan({ page, camera }, bus);
    await expect(proof(page)).toContainText('Boarded offline · pending');
    isFaulty = false;
    await expect(shown(page, 'Offline ride settled')).toBeVisible({ timeout: 30_000 });
    await expect(proof(page)).not.toContainText('pending');
    expect(keys.size).toBe(1);
    expect(await balanceOf(rider, 'jogja_bus')).toBe(6500);
  });
}

test('the next offline scan is judged on what the last ride left', async ({ page, camera, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [bus, nextBus] = await server.validators('jogja_bus');
  await openReady(page, rider);
  await page.route('**/boarding/snapshot', (route) => route.abort());
  await ride({ page, camera }, bus, ['Rp3,000'], { riders: 2 });

  await goOffline(page);
  await scan({ page, camera }, nextBus);
  await expect(sheet(page, 'Not boarded yet')).toContainText(
    'the balance saved on this phone is below the fare',
  );
  await goOnline(page);
  await button(sheet(page, 'Not boarded yet'), 'Retry').click();
  await expect(sheet(page, 'Top up needed')).toContainText(/Short by\s*Rp500/);
  expect(await tripsOf(rider)).toHaveLength(1);
});

test('a typed code whose reply is lost is not queued, and its fare does not go untold', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [bus] = await server.validators('jogja_bus');
  await openReady(page, rider);
  const lost = [];
  await page.route(SCANS, (route) => {
    lost.push(route.request());
    return route.abort();
  });

  await button(page, 'Scan to Board').click();
  await typeCode(page, bus.shortCode);
  await expect(sheet(page, 'Not boarded yet')).toContainText('a typed code needs it');
  await page.request.fetch(lost[0]);

  await expect(proof(page)).toContainText(bus.label);
  await expect(shown(page, 'Your scan did get through')).toBeVisible();
  expect(await balanceOf(rider, 'jogja_bus')).toBe(6500);
});

test("a queued ride outlives signing out, and is never sent under another's account", async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 }, installId: 'a'.repeat(32) });
  const other = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [bus, nextBus] = await server.validators('jogja_bus');
  await openReady(page, rider);
  await page.evaluate(() => localStorage.setItem('vault.install', JSON.stringify('a'.repeat(32))));
  async function signOut() {
    await button(page, 'Profile').click();
    await button(page, 'Settings').click();
    await button(page, /Sign out/).click();
    await button(question(page), 'Sign out').click();
    await expect(button(page, 'Get started')).toBeVisible();
  }

  await boardOffline({ page, camera }, bus);
  await button(page, 'Done').click();
  await signOut();
  await goOnline(page);
  await signInWithCode(page, other.identifier);
  await ride({ page, camera }, nextBus, ['Rp6,500']);
  expect(await tripsOf(other)).toMatchObject([{ validatorId: nextBus.id }]);
  expect(await tripsOf(await otherPhoneOf(server, rider))).toEqual([]);

  await signOut();
  await signInWithCode(page, rider.identifier);
  await expect(shown(page, 'Offline ride settled')).toBeVisible();
  await expect(page.getByTestId('total-balance')).toHaveText('Rp6,500');
});

test('an offline ride on a 30-day ticket speaks of no fare and no day ticket', async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 100_000 } });
  const month = { networkCode: 'jogja_bus', name: 'Monthly', type: 'day', validHours: 720, priceIdr: 90_000 };
  const { id } = await (await server.admin()).createFareProduct(month);
  await rider.buyTicket({ fareProductId: id, expectedPriceIdr: month.priceIdr, paidWith: 'balance' });
  await openReady(page, rider);

  await boardOffline({ page, camera }, (await server.validators('jogja_bus'))[0]);
  await expect(fareResult(page)).toContainText(/No charge.*Covered by your ticket.*Monthly/);
  await expect(shown(page, /The ride is recorded once you have a signal/)).toBeVisible();
  await expect(shown(page, /fare|day ticket/i)).toHaveCount(0);
});
