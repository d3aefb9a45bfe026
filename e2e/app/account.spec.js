import { DAY_MS, HOUR_MS } from '@bus-ticket-running/rules';
import {
  button,
  choice,
  expectStored,
  field,
  openApp,
  openTab,
  question,
  shown,
  signInWithCode,
  signUp,
} from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const storedSession = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('vault.session')));

async function signOut(page) {
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await button(question(page), 'Sign out').click();
  await expect(button(page, 'Get started')).toBeVisible();
}

test('a new account sees no balance, no points, level 1 and the prompt to run', async ({ page }) => {
  await signUp(page, { name: 'Wayan' });

  await expect(page.getByTestId('total-balance')).toHaveText('Rp0');
  await expect(shown(page, '0 points')).toBeVisible();
  await expect(shown(page, 'Level 1')).toBeVisible();
  await expect(shown(page, '1,500 XP to level 2')).toBeVisible();
  await expect(shown(page, 'No runs yet — start your first')).toBeVisible();
  await expect(shown(page, 'Demo · no real money')).toBeVisible();
  await expectAccessible(page);
});

test('each step of signing in says under its field what is wrong', async ({ page }) => {
  await page.goto('/app/');
  await expectAccessible(page);
  await button(page, 'Get started').click();
  await field(page, 'Phone number or e-mail').fill('0812');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a phone number or an e-mail address.');
  await expectAccessible(page);

  await field(page, 'Phone number or e-mail').fill(' New@Example.test ');
  await button(page, 'Send code').click();
  const [code] = (await shown(page, /Your code is/).innerText()).match(/\d{6}/);
  expect(page.url()).not.toContain('xample');
  await field(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await expectAccessible(page);

  // As pasted from a message.
  await field(page, '6-digit code').fill(`Code: ${code.slice(0, 3)}-${code.slice(3)}`);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText(['This is too short.', 'Choose one.']);
  await expectAccessible(page);
});

test('another spelling of the number is the same account, on the same phone', async ({ page }) => {
  await signUp(page, { identifier: '081234567890', name: 'Wayan' });
  const first = await storedSession(page);
  await signOut(page);

  await signInWithCode(page, '+62 812-3456-7890');
  await expect(page.getByRole('heading', { name: 'Wayan' })).toBeVisible();
  expect(await storedSession(page)).toMatchObject({ userId: first.userId, deviceId: first.deviceId });
});

test('a profile finished elsewhere is not asked for again, and the link still opens', async ({
  page,
  server,
}) => {
  await signInWithCode(page, 'wayan@example.test');
  await expectStored(page, '"displayName":null');
  await page.goto('/health');
  await server.rider({ identifier: 'wayan@example.test' });

  await page.goto('/app/profile');
  await expect(button(page, 'Edit profile')).toBeVisible();
});

test('a password set in the profile signs in', async ({ page }) => {
  await signUp(page, { identifier: 'wayan@example.test', name: 'Wayan' });
  await button(page, 'Profile').click();
  await expectAccessible(page);
  await button(page, 'Settings').click();
  await button(page, /^Set a password/).click();
  await field(page, 'New password').fill('short');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use 8 characters or more.');
  await field(page, 'New password').fill('a sample password');
  await button(page, 'Save').click();
  await expect(button(page, /^Change password/)).toBeVisible();
  await signOut(page);

  await button(page, 'Get started').click();
  await button(page, 'Use a password instead').click();
  await field(page, 'Phone number or e-mail').fill('wayan@example.test');
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('Those details do not match an account.');
  await field(page, 'Password').fill('a sample password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Wayan' })).toBeVisible();
});

test('an edit of the profile is not lost without a question, and shows once saved', async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  await openApp(page, rider, 'profile/edit');
  await field(page, 'Name').fill('Made');
  await choice(page, 'Bali').click();
  await button(page, 'Back').click();
  await button(question(page), 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Made' })).toBeVisible();
  expect(await rider.getMe()).toMatchObject({ displayName: 'Made', city: 'bali' });
});

test("the language follows the phone, and the rider's own choice outlasts a restart", async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice({ locale: 'id-ID' });
  await openApp(page, await server.rider({ balances: { jogja_bus: 50_000 } }));
  await expect(page.getByTestId('total-balance')).toHaveText('Rp50.000');
  await expect(page.locator('html')).toHaveAttribute('lang', 'id');

  await button(page, 'Profil').click();
  await button(page, /^Pengaturan/).click();
  await choice(page, 'English').click();
  await page.goto('/app/');
  await expect(page.getByTestId('total-balance')).toHaveText('Rp50,000');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('signing out leaves nothing of the account on the phone, and ends the sign-in', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 73_000 } });
  await openApp(page, rider);
  await expectStored(page, '"totalIdr":73000');
  await signOut(page);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(rider.id);
  await expect(server.anonymous.refreshSession(rider.session)).rejects.toMatchObject({ status: 401 });
});

test.describe('when the access token has expired', () => {
  /** Opens the app, closes it, and lets the token run out. */
  async function leaveFor(ms, { page, server }) {
    const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
    await openApp(page, rider);
    await expectStored(page, '"totalIdr":50000');
    await page.goto('/health');
    server.clock.advance(ms);
    return rider;
  }

  async function expectFreshBalance(page, server, rider) {
    const admin = await server.admin();
    await admin.takeCashTopUp({ userId: rider.id, networkCode: 'jogja_bus', amountIdr: 10_000 });
    await expect(page.getByTestId('total-balance')).toHaveText('Rp60,000');
  }

  test('five calls at once make one refresh', async ({ page, server }) => {
    const rider = await leaveFor(HOUR_MS, { page, server });
    const [refused, refreshes] = [[], []];
    page.on('response', (reply) => reply.status() === 401 && refused.push(reply.url()));
    // The refresh waits until every call of the opening screen has been refused.
    await page.route('**/auth/refresh', async (route) => {
      refreshes.push(route.request());
      await expect.poll(() => refused.length).toBeGreaterThanOrEqual(5);
      await route.continue();
    });
    await page.goto('/app/tickets/00000000-0000-4000-8000-000000000000');
    await button(page, 'Back').click();

    await expectFreshBalance(page, server, rider);
    expect(refreshes).toHaveLength(1);
  });

  test('a refresh whose reply is lost leaves the rider signed in', async ({ page, server }) => {
    const rider = await leaveFor(HOUR_MS, { page, server });
    const lost = [];
    const loseReply = async (route) => {
      lost.push((await route.fetch()).status());
      await route.abort();
    };
    await page.route('**/auth/refresh', loseReply, { times: 1 });
    await page.goto('/app/');

    await expectFreshBalance(page, server, rider);
    expect(lost).toEqual([200]);
  });

  test('no signal leaves the rider signed in', async ({ page, server }) => {
    const rider = await leaveFor(HOUR_MS, { page, server });
    await page.route('**/auth/refresh', (route) => route.abort());
    await page.goto('/app/');
    await openTab(page, 'Pass');
    await expect(shown(page, /^Offline\. Updated/)).toBeVisible();
    await expect(page.getByTestId('network-balance')).toHaveText('Rp50,000');

    await page.unroute('**/auth/refresh');
    await openTab(page, 'Home');
    await expectFreshBalance(page, server, rider);
  });

  test('only a refused refresh signs out', async ({ page, server }) => {
    const rider = await leaveFor(DAY_MS, { page, server });
    await server.anonymous.signOut(rider.session);
    await page.goto('/app/');

    await expect(button(page, 'Get started')).toBeVisible();
    await expect(shown(page, /You were signed out/)).toBeVisible();
    expect(await storedSession(page)).toBeNull();
  });
});

test('a notification shows as it arrives, counts on the bell, and is read in the inbox', async ({
  page,
  server,
}) => {
  await openApp(page, await server.rider(), 'settings/notifications');
  await button(page, 'Send a test notification').click();
  await expect(shown(page, 'Test notification. Notifications reach this phone.')).toBeVisible();

  await button(page, 'Inbox, 1 unread').click();
  await expect(shown(page, 'New')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Inbox')).toBeVisible();
});
