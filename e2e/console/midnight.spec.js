import { MINUTE_MS } from '@bus-ticket-running/rules';
import { expect, test } from '../support/fixtures.js';
import { figure, open, press, signIn } from './support.js';

test('Today, left open, follows new money and starts each network’s day afresh', async ({ page, server }) => {
  async function wait(minutes) {
    server.clock.advance(minutes * MINUTE_MS);
    await page.clock.fastForward(minutes * MINUTE_MS);
  }
  server.clock.set('2059-03-10T23:50:00+08:00');
  const rider = await server.rider({ balances: { jogja_bus: 20_000, bali_bus: 50_000 } });
  await page.clock.install();
  await signIn(page, { path: 'today' });
  await expect(figure(page, 'Topped up')).toContainText(['Rp20,000', 'Rp50,000']);
  await server.topUp(rider, 'jogja_bus', 10_000);
  await wait(2);
  await expect(figure(page, 'Topped up')).toContainText(['Rp30,000', 'Rp50,000']);
  await wait(10);
  await expect(figure(page, 'Topped up')).toContainText(['Rp30,000', 'Rp0']);
  await expect(page.getByRole('link', { name: 'Report for' })).toContainText(['10 Mar', '11 Mar']);
});

test('at 00:10 in Bali, today and this month are those of the chosen clock', async ({ page, server }) => {
  server.clock.set('2059-03-31T22:00:00+08:00');
  await server.rider({ balances: { bali_bus: 50_000 } });
  server.clock.set('2059-04-01T00:10:00+08:00');
  const rider = await server.rider({ balances: { bali_bus: 10_000 } });
  await signIn(page, { path: 'takings?zone=WITA' });
  await press(page, 'Today');
  await expect(page.getByLabel('From')).toHaveValue('2059-04-01');
  await expect(figure(page, 'Net takings')).toContainText('Rp10,000');
  await press(page, 'Jogja time');
  await expect(page.getByLabel('From')).toHaveValue('2059-03-31');
  await expect(figure(page, 'Net takings')).toContainText('Rp60,000');

  await open(page, `riders/${rider.id}?networkCode=jogja_bus`);
  await expect(page.getByLabel('Month').locator('option')).toHaveText(['All months', 'March 2059']);
});
