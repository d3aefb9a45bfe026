import { readFile } from 'node:fs/promises';
import { MINUTE_MS } from '@bus-ticket-running/rules';
import { createRace, enterRace } from '../../apps/server/test/support/events.js';
import { buy } from '../../apps/server/test/support/suite.js';
import { button, choice, openApp, question, shown, signInWithCode } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const toggle = (page, name) => page.getByRole('switch', { name });
const storedOn = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('settings are kept by the account, and miles reach other screens', async ({ page, server }) => {
  const rider = await server.rider();
  const event = await createRace(server);
  await openApp(page, rider, 'settings');
  await choice(page, 'Miles').click();
  await toggle(page, /Hide where my runs/).click();
  await button(page, /Notifications/).click();
  await toggle(page, /Payments/).click();
  await toggle(page, /Community/).click();
  await expect
    .poll(() => rider.getMe())
    .toMatchObject({ units: 'mi', hideRunEnds: false, mutedKinds: ['payments', 'community'] });

  await page.route('**/me', (route) => route.abort());
  await toggle(page, /Events/).click();
  await expect(shown(page, /No connection/)).toBeVisible();
  await expect(toggle(page, /Events/)).toBeChecked();
  await page.unroute('**/me');

  await page.goto(`/app/events/${event.id}`);
  await expect(shown(page, /6\.21 mi/).first()).toBeVisible();
});

test('a lost phone is signed out from another, which also downloads its data', async ({
  page,
  server,
  openDevice,
}) => {
  const rider = await server.rider();
  const lost = await openDevice();
  await openApp(lost.page, rider);
  await expect(lost.page.getByRole('heading', { name: 'Sample Rider' })).toBeVisible();

  await signInWithCode(page, rider.identifier);
  await expect(page.getByRole('heading', { name: 'Sample Rider' })).toBeVisible();
  await page.goto('/app/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /Download my data/).click(),
  ]);
  expect(JSON.parse(await readFile(await download.path())).profile.email).toBe(rider.identifier);

  await button(page, 'Signed-in phones').click();
  await button(page, 'Sign it out').click();
  await button(question(page), 'Sign it out').click();
  await expect(button(lost.page, 'Get started')).toBeVisible();
  await expect(button(page, 'Sign it out')).toHaveCount(0);
});

test('deleting shows what is left, clears the phone and keeps the claim until it is paid', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  await buy(rider, 'jogja_bus', 'day');
  await enterRace(server, rider, await createRace(server, { refundPercent: 50 }));
  server.clock.advance(15 * MINUTE_MS);
  await openApp(page, rider, 'settings/delete');
  await expect(shown(page, 'Rp75,000 goes back the way you paid')).toBeVisible();
  await expect(shown(page, 'Rp12,000 is added to your refund')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete account').click();
  await button(page, 'Use this code').click();
  await button(question(page), 'Delete for good').click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(shown(page, 'Rp50,000')).toBeVisible();
  const claimCode = await shown(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
  await expect
    .poll(() => storedOn(page))
    .not.toMatch(new RegExp(`${rider.id}|Sample Rider|${rider.identifier}`));

  await button(page, 'Done').click();
  await page.reload();
  await button(page, 'Show claim code').click();
  await expect(shown(page, claimCode)).toBeVisible();
  await (await server.admin()).payClaim({ claimCode, amountIdr: 50_000 });
  await page.goto('/app/');
  await expect.poll(() => storedOn(page)).not.toContain(claimCode);
});

test('a deletion whose reply is lost still ends with the claim code', async ({ page, server }) => {
  const rider = await server.rider({ balances: { bali_bus: 20_000 } });
  await openApp(page, rider, 'settings/delete');
  const deleted = page.waitForEvent('requestfailed', (request) => request.method() === 'DELETE');
  await page.route('**/refund-claims/status', (route) => route.abort());
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await button(page, 'Delete account').click();
  await button(question(page), 'Delete for good').click();
  await deleted;

  await page.unrouteAll();
  await page.reload();
  const claimCode = await shown(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
  expect(await server.anonymous.getClaimStatus({ claimCode })).toEqual({
    amountIdr: 20_000,
    paidAt: null,
    openRefundsIdr: 0,
  });
  await expect.poll(() => storedOn(page)).not.toContain(rider.id);
});
