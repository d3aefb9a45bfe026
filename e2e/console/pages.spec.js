import { expect, expectAccessible, test } from '../support/fixtures.js';
import { busyMorning, open, oweARide, signIn } from './support.js';

const WIDTHS = { desk: { width: 1366, height: 900 }, 'small phone': { width: 320, height: 640 } };

for (const [size, viewport] of Object.entries(WIDTHS)) {
  test(`every page loads, fits and passes axe on a ${size}`, async ({ page, server }) => {
    test.slow();
    const { rider, payment, ticket, jogja } = await busyMorning(server);
    await oweARide(server, jogja[2]);
    const headings = {
      today: 'Today',
      checking: 'Check codes',
      riders: 'Riders',
      [`riders/${rider.id}`]: 'Sample Rider',
      problems: 'Reported problems',
      'owed-rides': 'Owed rides',
      networks: 'Networks',
      'routes?networkCode=bali_bus': 'Routes',
      fares: 'Fares',
      'fare-products': 'Fare products',
      [`fare-products/${ticket.fareProductId}`]: 'Bali 24 Hours',
      'validators?networkCode=bali_bus': 'Validators',
      'validators/sheet?networkCode=bali_bus': 'Validator sheets',
      payments: 'Payments',
      [`payments/${payment.id}`]: 'Top-up: Trans Jogja',
      takings: 'Takings',
      finance: 'Finance report',
      ridership: 'Ridership',
      books: 'Books check',
      operators: 'Operators',
      audit: 'Audit log',
      'no-such-page': 'Page not found',
    };

    await page.setViewportSize(viewport);
    await page.goto('/console/');
    await expect(page.getByRole('heading', { name: 'Operator console' })).toBeVisible();
    await expectAccessible(page);
    await signIn(page);
    for (const [path, heading] of Object.entries(headings)) {
      await test.step(path, async () => {
        await open(page, path);
        await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
        await expectAccessible(page);
      });
    }
  });
}

test('a failed read says so and offers Retry, rather than looking empty', async ({ page }) => {
  await signIn(page);
  await page.route('**/admin/payments*', (route) => route.abort(), { times: 1 });
  await open(page, 'payments');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(page.getByText('Nobody has paid yet.')).toHaveCount(0);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nobody has paid yet.')).toBeVisible();
});
