import { MINUTE_MS } from '@bus-ticket-running/rules';
import { breakWrites } from '../../apps/server/test/support/backgroundWork.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { finish, press, row, signIn } from './support.js';

test.use({ serverOptions: { LOG_LEVEL: 'silent' } });

test('an admin sees failed work with its error, and retries it', async ({ page, server }) => {
  server.clock.freeze();
  const rider = await server.rider();
  const topUp = async (amountIdr) =>
    (await rider.startTopUp({ networkCode: 'jogja_bus', amountIdr })).payment;
  const [stuck, late] = [await topUp(20_000), await topUp(30_000)];
  const mends = [
    await breakWrites(server, 'update on payments', `new.id = '${stuck.id}'`),
    await breakWrites(server, 'update on refunds', 'true'),
  ];
  server.clock.advance(30 * MINUTE_MS);
  await server.webhook(late);
  await server.sweep();

  await signIn(page, { path: 'failed-work' });
  await expect(row(page, 'Overdue payments')).toContainText('Sample defect');
  await expectAccessible(page);
  await row(page, 'Sending a refund').getByRole('link', { name: 'Open the payment' }).click();
  await expect(page.getByRole('main')).toContainText('Rp30,000');
  await page.goBack();

  for (const mend of mends) await mend();
  for (const title of ['Overdue payments', 'Sending a refund']) {
    await press(row(page, title), 'Retry');
    await finish(page, 'Retry');
    await expect(row(page, title)).toHaveCount(0, { timeout: 15_000 });
  }
  await expect(page.getByText('Nothing is failing.')).toBeVisible();
});
