import { consoleWords } from '@bus-ticket-running/text/console';
import { enterRunners } from '../../apps/server/test/support/events.js';
import { createOngoingEvent, recordRun } from '../../apps/server/test/support/runs.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { setTourScene } from '../tour/scene.js';
import { fillPath, readConsolePaths } from '../tour/screenTables.js';
import { open, oweARide, signIn } from './support.js';

const WIDTHS = { desk: { width: 1366, height: 900 }, 'small phone': { width: 320, height: 640 } };

/** Leaves something in each of the operators' queues, and gives the run that is held. */
async function fillQueues(server, { rider, friend, ride, post }) {
  const admin = await server.admin();
  await rider.reportProblem({ id: ride.id, kind: 'did_not_ride', text: 'Sample problem' });
  await friend.reportPost({ id: post.id, reason: 'spam' });
  await oweARide(server, (await server.validators('jogja_bus'))[2]);
  const suspended = await server.rider({ balances: { bali_bus: 20_000 } });
  await admin.suspendRider({ userId: suspended.id, reason: 'Sample reason' });
  const [runner] = await enterRunners(server, await createOngoingEvent(server), 1);
  await recordRun(server, runner, { seconds: 700 });
  return (await admin.listHeldRuns()).items[0];
}

/** The pages about one thing: the `params` of each, and its heading. The others need nothing to be visited. */
const detailVisits = (scene, heldRun) => ({
  'riders/:userId': [{ userId: scene.rider.id }, 'Sample name'],
  'fare-products/:id': [{ id: scene.ticket.fareProductId }, scene.ticket.name],
  'payments/:id': [scene.payment, 'Top-up: Trans Jogja'],
  'events/:id/:tab?': [scene.openRace, 'Sample Test Race'],
  'events/:id/edit': [scene.sampleEvent, 'Edit event'],
  'events/:id/entrants/:entrantId': [{ id: scene.event.id, entrantId: scene.entry.id }, 'Sample name'],
  'held-runs/:id': [heldRun, 'Sample Rider'],
  'attractions/:id': [scene.attraction, 'Sample Garden'],
  'rewards/:id': [scene.reward, 'Sample Cap'],
});

for (const [size, viewport] of Object.entries(WIDTHS)) {
  test(`every page loads with its data, fits and passes axe on a ${size}`, async ({ page, server }) => {
    test.slow();
    const scene = await setTourScene(server);
    const details = detailVisits(scene, await fillQueues(server, scene));
    const paths = readConsolePaths();
    expect(Object.keys(details).sort()).toEqual(paths.filter((path) => path.includes(':')).sort());

    const consoleErrors = [];
    page.on('console', (line) => line.type() === 'error' && consoleErrors.push(line.text()));
    const heading = page.getByRole('heading', { level: 1 });

    async function inspect(name) {
      await expect(page.locator('[role="progressbar"]:not([aria-valuenow])')).toHaveCount(0);
      await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
      const width = await page.evaluate(() => document.documentElement.scrollWidth);
      expect.soft(width, `the width of ${name}`).toBe(viewport.width);
      expect.soft(consoleErrors.splice(0), `the console on ${name}`).toEqual([]);
      await expect.soft(expectAccessible(page)).resolves.toBeUndefined();
    }

    async function visit(path) {
      const [params, title = /\w/] = details[path] ?? [];
      // By way of a dead end, so that the last page cannot pass for this one.
      await open(page, 'no-such-page');
      await expect(heading).toHaveText('Page not found');
      await open(page, fillPath(path, params));
      await expect(heading).not.toHaveText(/Page not found|Not for your role/);
      await expect.soft(heading).toContainText(title);
      await inspect(path);
      for (const tab of await page.getByRole('tab', { selected: false }).allTextContents()) {
        await page.getByRole('tab', { name: tab, exact: true }).click();
        await expect(page.getByRole('tab', { selected: true })).toHaveText(tab);
        await inspect(`${path}, ${tab}`);
      }
    }

    await page.setViewportSize(viewport);
    await page.goto('/console/');
    await expect(page.getByRole('heading', { name: 'Operator console' })).toBeVisible();
    await inspect('sign-in');
    await signIn(page);
    for (const path of paths) await test.step(path, () => visit(path));
  });
}

test('an admin chooses Indonesian, and every page has it and fits a small phone', async ({
  page,
  server,
}) => {
  test.slow();
  const scene = await setTourScene(server);
  const details = detailVisits(scene, await fillQueues(server, scene));
  const heading = page.getByRole('heading', { level: 1 });
  const keyOrBlank = new RegExp(`{{|\\b(${Object.keys(consoleWords.id).join('|')})\\.[a-z]`);
  await signIn(page);
  await page.getByRole('button', { name: 'Bahasa Indonesia' }).click();
  await expect(heading).toHaveText('Hari ini');
  await expect(page.locator('html')).toHaveAttribute('lang', 'id');

  await page.setViewportSize(WIDTHS['small phone']);
  for (const path of readConsolePaths()) {
    await open(page, 'no-such-page');
    await expect(heading).toHaveText('Halaman tidak ditemukan');
    await open(page, fillPath(path, details[path]?.[0]));
    await expect(heading).not.toHaveText('Halaman tidak ditemukan');
    await expect(page.locator('[role="progressbar"]:not([aria-valuenow])')).toHaveCount(0);
    await expect.soft(page.getByRole('main'), path).not.toContainText(keyOrBlank);
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(320);
  }
});

test('a failed read says so and offers Retry, rather than looking empty', async ({ page }) => {
  await signIn(page);
  await page.route('**/admin/payments*', (route) => route.abort(), { times: 1 });
  await open(page, 'payments');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(page.getByText('Nobody has paid yet.')).toHaveCount(0);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nobody has paid yet.')).toBeVisible();
});
