import { asFile, createRace, enterRunners } from '../../apps/server/test/support/events.js';
import { button, choice, openApp, openTab, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const FINISHERS = 32;

const rows = (page) => page.getByTestId('rank');
const ownRow = (page) => page.getByTestId('own-rank');

test("the board fills live, pins the runner's own row, and pages on", async ({ page, server }) => {
  const event = await createRace(server, { feeIdr: 0 });
  const runners = await enterRunners(server, event, FINISHERS);
  await openApp(page, runners.at(-1), `events/${event.id}/leaderboard`);
  await expect(shown(page, 'No results yet')).toBeVisible();

  const times = runners.map((_, index) => `${index + 1},40:${10 + index}`);
  const file = asFile(['BIB,Time', ...times].join('\n'));
  await (await server.admin()).importResults({ id: event.id, file });
  await expect(rows(page).first()).toContainText(/^1.*10K-0001 · Official.*40:10.*4:01\/km/);
  await expect(ownRow(page)).toContainText(/^32.*10K-0032.*40:41/);
  await expect(ownRow(page)).toBeInViewport();
  await expectAccessible(page);

  await expect(async () => {
    await rows(page).nth(-2).scrollIntoViewIfNeeded();
    await expect(rows(page)).toHaveCount(FINISHERS + 1, { timeout: 500 });
  }).toPass();
});

test('following from the board makes the friends board, category by category', async ({ page, server }) => {
  const categories = ['5K', '10K'].map((code) => ({ code, distanceM: 5000, feeIdr: 0, quota: 9 }));
  const event = await createRace(server, { categories });
  for (const [index, runner] of (await enterRunners(server, event, 2)).entries()) {
    await runner.updateRegistration({ id: runner.entry.id, runnerName: `Sample ${index + 1}` });
    await (await server.admin()).setResult({ id: runner.entry.id, status: 'finished', time: `2${index}:00` });
  }
  await openApp(page, await server.rider(), `events/${event.id}`);
  await button(page, /^Leaderboard.*2 finishers/).click();

  await openTab(page, 'Friends');
  await button(page, 'See everyone').click();
  await button(page, 'Follow Sample 2').click();
  await expect(shown(page, 'Following Sample 2')).toBeVisible();
  await openTab(page, 'Friends');
  await expect(rows(page)).toHaveText([/^2Sample 2/]);
  await button(page, 'Unfollow Sample 2').click();
  await expect(shown(page, 'No friends on this board')).toBeVisible();

  await choice(page, '10K').click();
  await expect(shown(page, 'No results yet')).toBeVisible();
});

test('someone who blocked the viewer keeps their rank, with no name and no button', async ({
  page,
  server,
}) => {
  const event = await createRace(server, { feeIdr: 0 });
  const runners = await enterRunners(server, event, 3, { runnerName: 'Sample Named' });
  for (const [index, { entry }] of runners.entries()) {
    await (await server.admin()).setResult({ id: entry.id, status: 'finished', time: `4${index}:00` });
  }
  await runners[0].block({ id: runners[2].id });
  await openApp(page, runners[2], `events/${event.id}/leaderboard`);
  await expect(rows(page).first()).toContainText(/^1Runner10K-0001/);
  await expect(rows(page).first().getByRole('button')).toHaveCount(0);
  await expect(button(rows(page).nth(1), 'Follow Sample Named')).toBeVisible();
});
