import { publishReward, takeRides } from '../../apps/server/test/support/rewards.js';
import { button, choice, field, openApp, question, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const balance = (page) => page.getByTestId('rewards-balance');
const badge = (page, name) => page.getByTestId('badge').filter({ hasText: name });

async function riderAfter(server, rides) {
  const rider = await server.rider();
  await takeRides(server, rider, rides);
  await server.sweep();
  return rider;
}

test('200 points cannot redeem a reward of 300, and do buy a voucher at the cost shown', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const rider = await riderAfter(server, 20);
  const [coffee, meal] = (await rider.listRewards({ type: 'voucher' })).items;
  await openApp(page, rider);
  await button(page, /200 points/).click();
  await choice(page, 'Vouchers').click();
  await expect(button(page, /sticker/)).toHaveCount(0);

  await button(page, /off a meal/).click();
  await expect(
    page.getByRole('status').filter({ hasText: /Not enough points\s*You need 100 points more/ }),
  ).toBeVisible();
  await expect(button(page, 'Redeem for 300 points')).toBeDisabled();
  await expect(rider.redeem({ rewardId: meal.id })).rejects.toMatchObject({ code: 'insufficient_points' });
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(balance(page)).toHaveText('200');

  await button(page, /Cup of coffee/).click();
  await button(page, 'Redeem for 30 points').click();
  await (await server.admin()).updateReward({ id: coffee.id, costPoints: 40 });
  await button(question(page), 'Redeem').click();
  await expect(shown(page, 'The price has changed. Check it and confirm again.')).toBeVisible();
  await button(page, 'Redeem for 40 points').click();
  await button(question(page), 'Redeem').click();

  await button(page, 'Copy code').click();
  const [{ code }] = (await rider.listRedemptions()).items;
  await expect(page.getByTestId('voucher-code')).toHaveText(code);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await button(page, 'Back').click();
  await expect(balance(page)).toHaveText('160');
});

test('merchandise takes an address, can be cancelled, and shows its shipping live', async ({
  page,
  server,
}) => {
  const rider = await riderAfter(server, 2);
  await publishReward(server, { costPoints: 20, stock: 1 });
  await openApp(page, rider, 'rewards');

  async function order() {
    await button(page, /Sample Cap/).click();
    await button(page, 'Redeem for 20 points').click();
    await field(page, 'Phone number').fill('0812-3456-7890');
    await field(page, 'Address').fill('Jl. Contoh 1, RT 02/RW 03');
    await field(page, 'City or regency, and province').fill('Sleman, DIY');
    await field(page, 'Postcode').fill('552');
    await button(page, 'Redeem for 20 points').click();
    await expect(shown(page, 'Enter the 5 digits of the postcode.')).toBeVisible();
    await field(page, 'Postcode').fill('55281');
    await button(page, 'Redeem for 20 points').click();
    await button(question(page), 'Redeem').click();
    await expect(shown(page, 'Request received')).toBeVisible();
  }

  await order();
  await button(page, 'Cancel redemption').click();
  await button(question(page), 'Cancel redemption').click();
  await expect(shown(page, 'Points returned')).toBeVisible();
  await button(page, 'Back').click();
  await expect(balance(page)).toHaveText('20');

  await order();
  const admin = await server.admin();
  const [parcel] = (await admin.listAllRedemptions({ status: 'requested' })).items;
  expect(parcel.shippingAddress).toBe(
    'Sample Rider\n0812-3456-7890\nJl. Contoh 1, RT 02/RW 03\nSleman, DIY 55281',
  );
  await admin.shipRedemption({ id: parcel.id, note: 'Sample Courier 0042' });
  await expect(shown(page, 'Sample Courier 0042')).toBeVisible();
  await expect(button(page, 'Cancel redemption')).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(button(page, /Sample Cap/)).toContainText('Out of stock');
  await button(page, 'My redemptions').click();
  await expect(button(page, /Sample Cap/)).toHaveText([/Shipped/, /Cancelled/]);
});

test('a ride earns a badge, which the inbox tells of, and XP', async ({ page, camera, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  await openApp(page, rider);
  await button(page, /Level 1/).click();
  await expect(badge(page, 'First Ride')).toContainText(/Take a bus ride\s*0 of 1/);
  await button(page, 'Back').click();

  await camera.showQr((await server.validators('jogja_bus'))[0].qr);
  await button(page, 'Scan to Board').click();
  await expect.poll(async () => (await rider.getMe()).xp).toBe(10);
  server.clock.advance(60_000);
  await server.sweep();

  await page.goto('/app/inbox');
  await button(page, /First Ride is yours/).click();
  await expect(badge(page, 'First Ride')).toContainText('Earned');
  await expect(badge(page, 'Regular')).toContainText('1 of 10');
  await page.getByRole('tab', { name: 'XP history' }).click();
  await expect(page.getByTestId('xp-entry')).toHaveText([/Bus ride.*\+10\s*10 XP/]);
});
