import { HOUR_MS } from '@bus-ticket-running/rules';
import { ADMIN } from '../../apps/server/test/support/server.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { dialog, fill, fillSignIn, finish, open, press, row, signIn } from './support.js';

const menu = (page) => page.getByRole('navigation').getByRole('link');
const signInHeading = (page) => page.getByRole('heading', { name: 'Operator console' });

test("a wrong password and a rider's account are refused; signing out ends the sign-in", async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  await rider.setPassword({ password: 'sample rider password' });

  await open(page, 'payments');
  await fillSignIn(page, { ...ADMIN, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('Those details do not match an account.');
  await fillSignIn(page, { identifier: rider.identifier, password: 'sample rider password' });
  await expect(page.getByRole('alert')).toContainText('rider’s account');

  await fillSignIn(page, ADMIN);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Payments');
  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Payments');

  const signedOut = page.waitForRequest('**/auth/logout');
  await press(page, 'Sign out');
  const request = await signedOut;
  await request.response();
  await expect(signInHeading(page)).toBeVisible();
  await expect(server.anonymous.refreshSession(request.postDataJSON())).rejects.toMatchObject({
    status: 401,
  });
  await open(page, 'payments');
  await expect(signInHeading(page)).toBeVisible();
});

test('an admin adds staff, who see only their own pages until they are disabled', async ({
  page,
  openDevice,
}) => {
  const credentials = { identifier: 'counter@example.test', password: 'sample counter password' };
  await signIn(page, { path: 'operators' });
  await press(page, 'Add operator');
  await fill(page, { Name: 'Sample Counter', 'E-mail': ADMIN.identifier, Password: 'short' });
  await press(dialog(page), 'Add operator');
  await expect(dialog(page).getByLabel('Password', { exact: true })).toHaveAccessibleDescription(
    'Use 8 characters or more.',
  );
  await fill(page, { Password: credentials.password });
  await press(dialog(page), 'Add operator');
  await expect(dialog(page).getByLabel('E-mail')).toHaveAccessibleDescription('This is already in use.');
  await expectAccessible(page);
  await fill(page, { 'E-mail': credentials.identifier, Staff: true });
  await finish(page, 'Add operator');
  await expect(row(page, 'Sample Counter')).toContainText('Staff');
  await expect(row(page, ADMIN.identifier).getByRole('button')).toHaveText(['Edit']);

  const { page: desk } = await openDevice();
  await signIn(desk, { as: credentials });
  await expect(desk.getByRole('heading', { level: 1 })).toHaveText('Check codes');
  await expect(menu(desk)).toContainText(['Check codes', 'Riders']);
  await expect(menu(desk).filter({ hasText: /Payments|Finance|Operators|Validators|Audit/ })).toHaveCount(0);
  await open(desk, 'finance');
  await expect(desk.getByRole('heading', { level: 1 })).toHaveText('Not for your role');

  await press(row(page, 'Sample Counter'), 'Disable');
  await finish(page, 'Disable');
  await expect(row(page, 'Sample Counter')).toContainText('Disabled');
  await open(desk, 'riders');
  await desk.getByLabel('Phone or e-mail').fill('0812 0000 0001');
  await press(desk, 'Find rider');
  await expect(signInHeading(desk)).toBeVisible();
});

test('a changed role shows after a reload, and the password is kept unless a new one is typed', async ({
  page,
  server,
  openDevice,
}) => {
  const staff = await server.operator('staff');
  const { page: desk } = await openDevice();
  await signIn(desk, { as: staff.credentials });

  await signIn(page, { path: 'operators' });
  await press(row(page, 'Sample staff'), 'Edit');
  await fill(page, { Organiser: true });
  await finish(page, 'Save');

  await desk.reload();
  await expect(menu(desk).filter({ hasText: 'Check codes' })).toBeVisible();
  await expect(menu(desk).filter({ hasText: 'Riders' })).toHaveCount(0);
  expect(await server.anonymous.signIn(staff.credentials)).toMatchObject({ userId: staff.id });
});

test('an expired token is renewed unnoticed, and a night away asks for the password', async ({
  page,
  server,
}) => {
  await signIn(page, { path: 'networks' });
  await expect(page.getByText('Trans Jogja')).toBeVisible();
  server.clock.advance(2 * HOUR_MS);
  await open(page, 'operators');
  await expect(row(page, ADMIN.identifier)).toBeVisible();

  server.clock.advance(13 * HOUR_MS);
  await open(page, 'payments');
  await expect(signInHeading(page)).toBeVisible();
  await fillSignIn(page, ADMIN);
  await expect(page.getByText('Nobody has paid yet.')).toBeVisible();
});
