import { createRace } from '../../apps/server/test/support/events.js';
import { setUpBus } from '../../apps/server/test/support/production.js';
import {
  answerCheckout,
  button,
  choice,
  field,
  openApp,
  openTab,
  shown,
  startTopUp,
} from '../support/app.js';
import { ride } from '../support/boarding.js';
import { expect, expectAccessible } from '../support/fixtures.js';
import { test } from '../support/production.js';

test('a rider signs in by e-mailed code, pays at a gateway that stumbles and loses its webhook, and boards', async ({
  page,
  camera,
  server,
  gateway,
}) => {
  const bus = await setUpBus(await server.admin());
  await page.goto('/app/');
  await button(page, 'Get started').click();
  await field(page, 'Phone number or e-mail').fill('0812-3456-7890');
  await button(page, 'Send code').click();
  await expect(shown(page, /cannot be sent by SMS here/)).toBeVisible();
  await field(page, 'Phone number or e-mail').fill('rider@example.test');
  await button(page, 'Send code').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  await expect(shown(page, /demo/i)).toHaveCount(0);
  expect(server.mail.received[0].raw).toContain('Your sign-in code is');
  await field(page, '6-digit code').fill(server.mail.lastCodeFor('rider@example.test'));
  await field(page, 'Name').fill('Sample Rider');
  await choice(page, 'Jogja').click();
  await button(page, 'Continue').click();

  Object.assign(gateway, { interfere: () => 400, pageDeliveries: [] });
  await startTopUp(page, { amount: '50000' });
  const checkout = page.frameLocator('iframe[title="Payment page"]');
  await expect(checkout.getByRole('status')).toContainText('cannot be reached');
  gateway.interfere = () => null;
  await checkout.getByRole('link', { name: 'Try again' }).click();
  await answerCheckout(page);
  await expect(shown(page, 'Top-up complete')).toBeVisible();
  await button(page, 'Done').click();

  await ride({ page, camera }, bus, ['Rp3,500', 'Rp46,500']);
});

test.describe('with no gateway', () => {
  test.use({ hasGateway: false });

  test('the app says so wherever it would open a checkout', async ({ page, server }) => {
    const [admin, rider, race] = [await server.admin(), await server.rider(), await createRace(server)];
    const product = { name: 'Sample day ticket', type: 'day', priceIdr: 12_000, validHours: 24 };
    await admin.createFareProduct({ networkCode: 'jogja_bus', ...product });

    await openApp(page, rider);
    await button(page, 'Top up').click();
    await expect(shown(page, 'Top up at a counter')).toBeVisible();
    await expect(shown(page, rider.identifier)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Done').click();

    await openTab(page, 'Pass');
    await button(page, /Buy Ticket/i).click();
    await shown(page, product.name).click();
    await expect(shown(page, /Top up at a counter, then pay from your balance/)).toBeVisible();
    await expect(button(page, /^Pay Rp12,000/)).toBeDisabled();
    await admin.takeCashTopUp({ userId: rider.id, networkCode: 'jogja_bus', amountIdr: 20_000 });
    await expect(button(page, /^Pay Rp12,000/)).toBeEnabled();

    await page.goto(`/app/events/${race.id}/register`);
    await expect(shown(page, /cannot be paid for in the app/)).toBeVisible();
    await expect(button(page, /Rp150,000/)).toBeDisabled();
  });
});
