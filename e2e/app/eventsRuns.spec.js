import { HOUR_MS } from '@bus-ticket-running/rules';
import { enterRunners } from '../../apps/server/test/support/events.js';
import { createOngoingEvent, recordRun } from '../../apps/server/test/support/runs.js';
import { button, openApp, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const rows = (page) => page.getByTestId('rank');

test("a challenge's entry and board follow the runs, up to the finish", async ({ page, server }) => {
  const event = await createOngoingEvent(server, { kind: 'challenge', distanceM: 12_000 });
  const [runner, rival] = await enterRunners(server, event, 2);
  await openApp(page, runner, `my-events/${runner.entry.id}`);
  const progress = page.getByTestId('entry-runs');
  await expect(progress).toContainText('12.00 km to go of 12 km');

  await recordRun(server, rival, { distanceM: 6000 });
  await recordRun(server, runner, { endsAt: server.clock.now() - 2 * HOUR_MS });
  await expect(progress).toContainText(/5\.00 km.*2 of 2.*7\.00 km to go of 12 km/);
  await expectAccessible(page);

  await button(page, 'Leaderboard').click();
  await expect(rows(page).first()).toContainText(/^1.*GOAL-0002 · Phone.*6 km\+.*50%/);
  await recordRun(server, runner, { distanceM: 7500 });
  await expect(rows(page).first()).toContainText(/^1.*GOAL-0001 · Phone.*12\.50 km.*Finished/);

  await page.goBack();
  await expect(shown(page, '+100')).toBeVisible();
  await expect(button(page, 'Certificate')).toBeVisible();
  await openApp(page, runner, 'inbox');
  await expect(shown(page, 'Your runs reached the goal, and you earned 100 points.')).toBeVisible();
});

test('an officially timed race shows a phone time until its results come', async ({ page, server }) => {
  const event = await createOngoingEvent(server, { officiallyTimed: true });
  const [runner] = await enterRunners(server, event, 1);
  await recordRun(server, runner);
  await openApp(page, runner, `my-events/${runner.entry.id}`);
  await expect(page.getByTestId('entry-runs')).toContainText(/30:00Phone time.*officially timed/);

  await (await server.admin()).setResult({ id: runner.entry.id, status: 'finished', time: '30:12' });
  await expect(shown(page, 'Official time')).toBeVisible();
  await expect(page.getByTestId('entry-runs')).toHaveCount(0);
});

test('a finish says that its points wait, and shows them once the event is approved', async ({
  page,
  server,
}) => {
  const event = await createOngoingEvent(server, { organiser: await server.operator('organiser') });
  const [runner] = await enterRunners(server, event, 1);
  await recordRun(server, runner);
  await openApp(page, runner, `my-events/${runner.entry.id}`);
  await expect(page.getByText(/Your points come once/)).toBeVisible();
  await (await server.admin()).approveEvent({ id: event.id });
  await server.sweep();
  await expect(shown(page, '+100')).toBeVisible();
  await expect(page.getByText(/Your points come once/)).toHaveCount(0);
});
