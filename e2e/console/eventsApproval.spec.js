import { createRace } from '../../apps/server/test/support/events.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { enterAs, organise, region } from './eventSupport.js';
import { dialog, finish, press, signIn } from './support.js';

test('an admin finds an event that awaits approval, reads its cost and approves it', async ({
  page,
  server,
}) => {
  const { event } = await organise(server, { freeRides: true, refundPercent: 0 });
  await createRace(server, { name: 'Sample Approved Race' });
  const runner = await enterAs(server, event, 'Sample Runner');
  await signIn(page, { path: 'events' });
  await expect(page.getByRole('link', { name: 'Sample Approved Race' })).toBeVisible();
  await press(page, 'Show');
  await expect(region(page, 'Events').locator('tbody tr')).toHaveText([/Sample Test Race.*Awaits approval/]);

  await page.getByRole('link', { name: event.name }).click();
  await press(page, 'Approve');
  await expect(dialog(page)).toContainText(/10,000 points in all, to 100 runners.*100 if it fills.*20 Mar/);
  await expectAccessible(page);
  await finish(page, 'Approve');
  await expect(page.getByRole('note')).toHaveCount(0);
  expect((await runner.listTickets()).items).toHaveLength(1);
});

test('an organiser is told what waits, and cannot approve it', async ({ page, server }) => {
  await (await organise(server, { freeRides: true })).visit(page);
  await expect(page.getByRole('note')).toContainText('no points or free rides until an admin approves it');
  await expect(page.getByRole('button', { name: 'Approve' })).toHaveCount(0);
});
