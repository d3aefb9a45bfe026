import { HOUR_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { formatDistance, formatDuration } from '@bus-ticket-running/text';
import { button, expectStored, openApp, question, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import {
  finishRun,
  liveFigures,
  openWithGps,
  readLiveFigures,
  runFigures,
  runThrough,
} from '../support/gps.js';
import { goOffline, goOnline, STORES_APP } from '../support/offline.js';
import { runningPositions } from '../support/positions.js';

test.use(STORES_APP);

const storedFixes = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('run-fixes.')));

test('check 6: 5.0 km in 30 minutes shows 5.00 km, 6:00/km and +5 points', async ({ page, server }) => {
  const rider = await server.rider();
  await openWithGps(page, rider);
  await button(page, 'Start Run').click();
  await expect(shown(page, /tracking may stop when the screen locks/)).toBeVisible();
  await button(page, 'Start').click();
  await expect(liveFigures(page)).toContainText('Finding GPS');

  await runThrough(page, runningPositions({ startMs: Date.now() - 30 * MINUTE_MS, seconds: 1800 }));
  await expect(liveFigures(page)).toContainText(/5\.00 km30:00Duration6:00\/kmCurrent pace/);
  await expect(page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
  await expectAccessible(page);

  await finishRun(page);
  await expect(runFigures(page)).toContainText(/5\.00 km\+5 points30:00Duration6:00\/km/);
  await expect(page.getByRole('row')).toHaveText([/^km/, /^16:00/, /^26:00/, /^36:00/, /^46:00/, /^56:00/]);
  await expectAccessible(page);
  expect((await rider.getMe()).points).toBe(5);

  await button(page, 'Back').click();
  await expect(page.getByTestId('run')).toContainText('5.00 km');
  expect(await page.evaluate(() => window.testGps.size)).toBe(0);
});

test('check 7: with location denied there is an explainer and no run; a short run is discarded', async ({
  page,
  context,
  server,
}) => {
  const rider = await server.rider();
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await openApp(page, rider);
  await button(page, 'Start Run').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();
  await button(page, 'Open Settings').click();
  await expect(question(page)).toContainText('allow Location');
  const { recording, unsent } = await page.evaluate(() => JSON.parse(localStorage.runs));
  expect([(await rider.listRuns()).items, recording, unsent]).toEqual([[], null, []]);

  // From here the positions are Chromium's own.
  await context.setGeolocation({ latitude: -7.7829, longitude: 110.3671, accuracy: 5 });
  await context.grantPermissions(['geolocation']);
  await button(question(page), 'Retry').click();
  await button(page, 'Start').click();
  await expect(liveFigures(page)).toContainText('Recording');
  await button(page, 'Finish').click();
  await expect(question(page)).toContainText('at least 100 m and 60 seconds');
  await button(question(page), 'Keep going').click();
  await button(page, 'Finish').click();
  await button(question(page), 'Discard').click();
  await expect(button(page, 'Start')).toBeVisible();
  expect([(await rider.listRuns()).items, await storedFixes(page)]).toEqual([[], []]);
});

test('a run that is paused, crashes and ends offline has the same figures throughout, and is saved once', async ({
  page,
  context,
  server,
}) => {
  const rider = await server.rider();
  const positions = runningPositions({ startMs: Date.now() - 2 * HOUR_MS, seconds: 6000, wobbleM: 1.5 });
  const standing = positions.slice(5761).map((position) => ({ ...position, coords: positions[5760].coords }));
  await openWithGps(page, rider, 'record');
  await button(page, 'Start').click();
  await runThrough(page, positions.slice(0, 1800));
  await button(page, 'Pause').click();
  await button(page, 'Resume').click();
  await runThrough(page, [...positions.slice(2400, 5761), ...standing]);
  await expect(liveFigures(page)).toContainText('Auto-paused');
  const live = await readLiveFigures(page);

  // Nothing but the autosave's timer stores the last of it.
  await expect.poll(() => storedFixes(page)).toHaveLength(91);
  await expectStored(page);
  const reopened = await context.newPage();
  await page.close();
  await reopened.clock.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await reopened.goto('/app/');
  await button(reopened, 'Run paused').click();
  await expect(shown(reopened, /has been recovered/)).toBeVisible();
  expect(await readLiveFigures(reopened)).toEqual(live);

  await goOffline(reopened);
  await finishRun(reopened);
  await expect(shown(reopened, 'Waiting to upload')).toBeVisible();
  const offlineSplits = await reopened.getByRole('table').innerText();

  // The first answer is lost on its way back.
  await reopened.route('**/runs', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await goOnline(reopened);
  await expect.poll(async () => (await rider.listRuns()).items).toHaveLength(1);
  await reopened.reload();
  await expect(runFigures(reopened)).toContainText(/\+\d+ points/);
  expect(await reopened.getByRole('table').innerText()).toBe(offlineSplits);
  await expect.poll(() => storedFixes(reopened)).toEqual([]);

  const { items } = await rider.listRuns();
  const [{ distanceM, movingSec, elevGainM, outline }] = items;
  expect([
    formatDistance(distanceM, 'en', { decimals: 2 }),
    formatDuration(movingSec),
    `${elevGainM} m`,
  ]).toEqual(live);
  expect([items.length, outline.length, Math.round(movingSec / 60)]).toEqual([1, 2, 86]);
});
