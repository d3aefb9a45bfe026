import { plainPicture } from '../../apps/server/test/support/community.js';
import {
  button,
  choice,
  field,
  openApp,
  openTab,
  question,
  shown,
  signInFromWelcome,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { finishRun, openWithGps, runThrough } from '../support/gps.js';
import { runningPositions } from '../support/positions.js';

const draft = (page) => page.getByTestId('draft');

async function signOut(page) {
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await button(question(page), 'Sign out').click();
}

async function fillProfile(page, city) {
  await field(page, 'Name').fill('Sample Newcomer');
  await choice(page, city).click();
  await button(page, 'Continue').click();
}

/** Finishes a run and writes a post with a photo, neither of which reaches the server. */
async function leaveWorkUnsent(page, rider) {
  await page.route(
    ({ pathname }) => /^\/(media|runs)/.test(pathname),
    (route) => route.abort(),
  );
  await openWithGps(page, rider, 'record');
  await button(page, 'Start').click();
  await runThrough(page, runningPositions({ startMs: Date.now() - 600_000, seconds: 600 }));
  await finishRun(page);

  await page.goto('/app/compose');
  await field(page, 'Your story').fill('Kept for me');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles({
    name: 'view.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainPicture().toBuffer(),
  });
  await expect(shown(page, 'Photos (1 of 6)')).toBeVisible();
  await button(page, 'Post').click();
  await expect(draft(page)).toContainText('Not posted yet');
}

test("a draft and a run wait for their owner through a forced sign-out and another account's visit", async ({
  page,
  server,
}) => {
  const [owner, guest] = [await server.rider(), await server.rider()];
  await leaveWorkUnsent(page, owner);
  server.clock.advance(60_000);
  const otherPhone = await server.rider({ identifier: owner.identifier });
  await otherPhone.setPassword({ password: 'a new sample password' });
  await page.goto('/app/');
  await expect(button(page, 'Get started')).toBeVisible();
  await page.unrouteAll();

  await signInFromWelcome(page, guest.identifier);
  await expect(shown(page, 'No runs yet — start your first')).toBeVisible();
  await openTab(page, 'Feed');
  await expect(shown(page, 'Your feed is empty')).toBeVisible();
  await expect(draft(page)).toHaveCount(0);
  await signOut(page);

  server.clock.advance(60_000);
  await signInFromWelcome(page, owner.identifier);
  await expect
    .configure({ soft: true })
    .poll(async () => (await otherPhone.listRuns()).items.map(({ distanceM }) => distanceM > 1600))
    .toEqual([true]);
  await openTab(page, 'Feed');
  await expect(draft(page)).toContainText('Kept for me');
  await button(draft(page), 'Retry').click();
  await expect(draft(page)).toHaveCount(0);
  expect((await otherPhone.getFeed()).items).toMatchObject([
    { text: 'Kept for me', mediaUrls: [expect.any(String)] },
  ]);
});

test("an event's link leads there after signing up, and leads the next user nowhere", async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  const [event] = (await rider.listEvents()).items;
  await page.goto(`/app/events/${event.id}`);
  await signInFromWelcome(page, 'newcomer@example.test');
  await fillProfile(page, 'Jogja');
  await expect(page).toHaveURL(`/app/events/${event.id}`);
  await expect(shown(page, event.name).first()).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Profile/).click();
  await button(page, /^Settings/).click();
  await button(page, 'Sign out').click();
  await button(question(page), 'Sign out').click();
  server.clock.advance(60_000);
  await signInFromWelcome(page, rider.identifier);
  await expect(page.getByRole('heading', { name: 'Sample Rider' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test("a new user gets their own island, not the last user's", async ({ page, server }) => {
  await openApp(page, await server.rider(), 'pass');
  await choice(page, 'Bali').click();
  await page.reload();
  await expect(choice(page, 'Bali')).toBeChecked();
  await signOut(page);

  await signInFromWelcome(page, 'newcomer@example.test');
  await fillProfile(page, 'Jogja');
  await openTab(page, 'Pass');
  await expect(choice(page, 'Jogja')).toBeChecked();
});
