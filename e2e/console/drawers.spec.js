import { publishAttraction } from '../../apps/server/test/support/attractions.js';
import { claimOf } from '../../apps/server/test/support/drawers.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { confirm, dialog, figure, fill, finish, open, PHONE, press, row, signIn } from './support.js';

test('a cashier learns that a pass is full before asking for the cash', async ({ page, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 1_000_000 } });
  await signIn(page, { as: (await server.operator('staff')).credentials, path: `riders/${rider.id}` });
  await press(page, 'Cash top-up');
  await server.topUp(rider, 'bali_bus', 950_000);
  await fill(page, { Jogja: true, Amount: '100.000' });
  await press(dialog(page), 'Review');
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await expect(dialog(page)).toContainText('The pass has room for Rp50,000.');
  await expect(dialog(page)).not.toContainText('Have you received');
  await fill(page, { Amount: '50.000' });
  await confirm(page, 'Have you received Rp50,000 in cash?', 'Cash received');
});

test('a shift takes cash, pays out with approval, closes short and is signed off', async ({
  page,
  server,
  openDevice,
}) => {
  const [rider, { claimCode }] = [await server.rider(), await claimOf(server, 600_000)];
  const { page: counter } = await openDevice(PHONE);
  await signIn(counter, { as: (await server.operator('cashier')).credentials, path: `riders/${rider.id}` });
  await press(counter, 'Cash top-up');
  await fill(counter, { Jogja: true, Amount: '900.000' });
  await confirm(counter, 'Rp900,000', 'Cash received');

  await open(counter, 'refund-claims');
  await counter.getByLabel('Claim code').fill(claimCode);
  await press(counter, 'Find claim');
  await press(counter, 'Pay out');
  await press(dialog(counter), 'Record payout');
  await expect(dialog(counter).getByRole('alert')).toContainText('Do not pay yet.');

  await signIn(page, { as: (await server.operator('finance')).credentials, path: 'cash-payouts' });
  await press(row(page, 'Large amount'), 'Approve');
  await finish(page, 'Approve');
  await expectAccessible(page);
  await finish(counter, 'Record payout');
  await expect(counter.getByText('Recorded. Hand over Rp600,000 now.')).toBeVisible();

  await open(counter, 'drawers');
  await expect(figure(counter, 'Room left')).toContainText('Rp9,700,000');
  await expectAccessible(counter);
  await press(counter, 'Close shift');
  await fill(counter, { 'Cash in the drawer': '395.000', Float: '100.000' });
  await confirm(counter, 'Rp5,000 short', 'Close shift');

  await open(page, 'drawers');
  await press(row(page, 'Rp5,000 short'), 'Sign off');
  await fill(page, { 'Cash received': '395.000', Note: 'Wrong <b>change</b>' });
  await confirm(page, 'Rp5,000 short', 'Sign off');
  await expect(row(page, 'Signed off')).toContainText('Wrong <b>change</b>');
  await expectAccessible(page);
  await counter.reload();
  await expect(figure(counter, 'Room left')).not.toContainText('Rp9,700,000');
  await expect(figure(counter, 'Taken')).toContainText('No open shift');
});

test('an admin gives a gate its attraction', async ({ page, server }) => {
  const { name } = await publishAttraction(server);
  await signIn(page, { path: 'operators' });
  await press(page, 'Add operator');
  await fill(page, {
    Name: 'East door',
    'E-mail': 'gate@example.test',
    Password: 'sample password',
    Gate: true,
  });
  await dialog(page).getByRole('combobox').click();
  await page.getByRole('option', { name, exact: true }).click();
  await finish(page, 'Add operator');
  await expect(row(page, 'East door')).toContainText(name);
});
