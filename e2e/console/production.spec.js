import { invitationLink } from '@bus-ticket-running/contract';
import { URI } from 'otpauth';
import { expect, expectAccessible, readQrOn } from '../support/fixtures.js';
import { test } from '../support/production.js';
import { ADMIN } from '../../apps/server/test/support/server.js';
import { confirm, dialog, fill, fillSignIn, finish, open, press, row } from './support.js';

async function enterCode(page, code) {
  await page.getByLabel('6-digit code').fill(code);
  await press(page, 'Sign in');
}

/** A first sign-in. Gives a function for the code that the admin's phone shows now. */
async function setUpAuthenticator(page, { clock, invitation }) {
  await page.goto(invitationLink('', invitation));
  await fillSignIn(page, ADMIN);
  const qr = page.getByRole('img', { name: 'QR code for an authenticator app' });
  const authenticator = URI.parse(await readQrOn(qr.locator('..')));
  await expectAccessible(page);
  const codeNow = () => authenticator.generate({ timestamp: clock.now() });
  await enterCode(page, codeNow());
  await expect(page.getByRole('navigation')).toBeVisible();
  return codeNow;
}

async function takeInvitation(page) {
  const link = await page.getByLabel('Invitation link').inputValue();
  await finish(page, 'Done');
  return link.split('/console/#/login?invitation=')[1];
}

test('an admin sets up an authenticator, needs a fresh code each time, and resets a colleague’s', async ({
  page,
  server,
}) => {
  server.clock.freeze();
  await page.goto('/console/');
  await fillSignIn(page, ADMIN);
  await expect(page.getByRole('alert')).toContainText('Sign in at your invitation link.');
  const codeNow = await setUpAuthenticator(page, server);
  await press(page, 'Sign out');
  await fillSignIn(page, ADMIN);
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await enterCode(page, codeNow());
  await expect(page.getByRole('alert')).toContainText('already used');
  server.clock.advance(30_000);
  await enterCode(page, codeNow());
  await expect(page.getByRole('navigation')).toBeVisible();

  await press(page, 'Change password');
  await fill(page, { 'Current password': ADMIN.password, 'New password': 'sample new password' });
  await finish(page, 'Change password');
  await expect(server.anonymous.signIn(ADMIN)).rejects.toMatchObject({ code: 'wrong_password' });

  const credentials = { identifier: 'second@example.test', password: 'sample second password' };
  await open(page, 'operators');
  await press(page, 'Add operator');
  await fill(page, {
    Name: 'Sample Second',
    'E-mail': credentials.identifier,
    Password: credentials.password,
    Admin: true,
  });
  await press(dialog(page), 'Add operator');
  const lost = await takeInvitation(page);
  await expect(row(page, 'Sample Second')).toContainText('Not set up');
  await press(row(page, 'Sample Second'), 'Invite again');
  await press(dialog(page), 'Invite again');
  const invitation = await takeInvitation(page);
  expect(invitation).not.toBe(lost);
  const colleague = await server.enrol({ ...credentials, invitation });
  await page.reload();
  await press(row(page, 'Sample Second'), 'Reset authenticator');
  await press(dialog(page), 'Reset authenticator');
  await takeInvitation(page);
  await expect(row(page, 'Sample Second')).not.toContainText('authenticator');
  await expect(colleague.getMe()).rejects.toMatchObject({ code: 'sign_in_needed' });
});

test('on an empty database every page opens, and a first bus is put on the road', async ({
  page,
  server,
}) => {
  await setUpAuthenticator(page, server);
  for (const link of await page.getByRole('navigation').getByRole('link').all()) {
    await link.click();
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await page.waitForLoadState('networkidle');
    await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
  }

  await open(page, 'routes?networkCode=jogja_bus');
  await press(page, 'Add route');
  await fill(page, { Code: '1A', Name: 'Sample route' });
  await finish(page, 'Add route');
  await open(page, 'fares?networkCode=jogja_bus');
  await press(page, 'Change a fare');
  await fill(page, { Fare: '3500' });
  await confirm(page, 'Rp3,500', 'Change fare');
  await open(page, 'validators/sheet?networkCode=jogja_bus');
  const qr = await readQrOn(page.getByRole('article'));

  const rider = await server.rider();
  await open(page, `riders/${rider.id}`);
  await press(page, 'Cash top-up');
  await fill(page, { Amount: '10000' });
  await confirm(page, 'Rp10,000', 'Cash received');
  expect((await rider.scan({ qr })).balanceIdr).toBe(6500);
});

test('the API docs work under the content policy', async ({ page }) => {
  await page.goto('/docs');
  // Swagger UI draws every operation at once, which takes a busy machine most of the usual wait.
  await expect(page.getByText('/trips/scan', { exact: true })).toBeVisible({ timeout: 90_000 });
});
