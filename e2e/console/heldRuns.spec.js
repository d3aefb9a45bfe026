import { enterRunners } from '../../apps/server/test/support/events.js';
import { createOngoingEvent, recordRun } from '../../apps/server/test/support/runs.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { figure, finish, open, press, row, signIn } from './support.js';

test('an organiser counts a held run, then marks the race as officially timed', async ({ page, server }) => {
  const organiser = await server.operator('organiser');
  const event = await createOngoingEvent(server, { organiser });
  const [runner] = await enterRunners(server, event, 1);
  await recordRun(server, runner, { seconds: 700 });
  const statusNow = async () => (await runner.getRegistration({ id: runner.entry.id })).status;

  await signIn(page, { as: organiser.credentials });
  await page.getByRole('alert').getByRole('link', { name: 'Review' }).click();
  await expect(row(page, 'GOAL-0001')).toContainText('2:20');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Sample Rider' }).click();
  await expect(figure(page, 'Race time')).toContainText('11:40');
  await page.setViewportSize({ width: 320, height: 640 });
  await expect(row(page, '2:20/km')).toHaveCount(5);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expectAccessible(page);

  await press(page, 'Count it');
  await finish(page, 'Count it');
  await open(page, `events/${event.id}/leaderboard`);
  await expect(row(page, 'GOAL-0001 · Phone')).toContainText('11:40');
  expect(await statusNow()).toBe('finished');

  await open(page, `events/${event.id}/edit`);
  await page.getByLabel('Officially timed').check();
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText('Your results only')).toBeVisible();
  await expect.poll(statusNow).toBe('confirmed');
});
