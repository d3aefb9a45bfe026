import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@bus-ticket-running/rules';
import { enterRace } from '../../apps/server/test/support/events.js';
import { fit } from '../../apps/server/test/support/runFiles.js';
import {
  createOngoingEvent,
  backdateAccount,
  recordRun,
  runPoints,
} from '../../apps/server/test/support/runs.js';
import { button, choice, field, openApp, openTab, question, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { runFigures } from '../support/gps.js';

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await file.path()),
  };
}

async function importFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles(file);
}

test('a private run is entered in a race, opened up, shared without its ends, and deleted', async ({
  page,
  server,
  openDevice,
}) => {
  const [rider, stranger] = await Promise.all([server.rider(), server.rider()]);
  const event = await createOngoingEvent(server);
  await enterRace(server, rider, event);
  const run = await recordRun(server, rider, { visibility: 'private' });
  const board = async () => (await rider.getLeaderboard({ id: event.id })).items.map(({ value }) => value);

  const { page: other } = await openDevice();
  await openApp(other, stranger, `runs/${run.id}`);
  await expect(shown(other, 'This run is not available')).toBeVisible();

  await openApp(page, rider, `runs/${run.id}`);
  await button(page, 'Enter this run').click();
  await expect(shown(page, 'Counts on the leaderboard: 30:00')).toBeVisible();
  expect(await board()).toEqual([1800]);

  await button(page, 'Share run').click();
  await expect(button(page, 'Share to feed')).toBeHidden();
  await button(page, 'Change who can see it').click();
  await field(page, 'Title').fill(' ');
  await choice(page, 'Public').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Title').fill('Sample loop');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Sample loop' })).toBeVisible();

  await other.reload();
  await expect(shown(other, 'The start and finish are hidden.')).toBeVisible();
  const cutFigures = /4\.\d\d km.*Without its hidden start and finish/;
  await expect(runFigures(other)).toContainText(cutFigures);
  await expect(shown(page, /Others see the 4\.\d\d km in between/)).toBeVisible();
  await expect(button(other, /Delete run|Edit run|Share run/)).toHaveCount(0);

  await button(page, 'Share run').click();
  await expect(page.getByTestId('poster')).toContainText(cutFigures);
  const { sharedRoute } = await rider.getRun({ id: run.id });
  const outline = await page.getByTestId('poster').locator('path').getAttribute('d');
  expect(outline.match(/[ML]/g)).toHaveLength(sharedRoute.flat().length);
  expect((await download(page, 'Share as image')).buffer.toString('latin1', 1, 4)).toBe('PNG');
  await button(page, 'Share to feed').click();
  await expect(page).toHaveURL(/compose/);
  await expect(shown(page, 'Sample loop')).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByTestId('post')).toContainText([/Sample loop.*5\.00 km/]);

  await page.goto(`/app/runs/${run.id}`);
  await button(page, 'Delete run').click();
  await button(question(page), 'Delete run').click();
  await expect(shown(page, 'No runs yet — start your first')).toBeVisible();
  expect(await board()).toEqual([]);
});

test('a run syncs and exports, and its file imports once, heart rate included', async ({ page, server }) => {
  const [rider, newcomer] = await Promise.all([server.rider(), server.rider()]);
  const points = runPoints({ endsAt: server.clock.now() }).map((point) => ({ ...point, hr: 150 }));
  const run = await rider.saveRun({ title: 'Sample run', visibility: 'public', points });

  await openApp(page, rider, `runs/${run.id}`);
  await button(page, /^Connections/).click();
  await button(page, 'Link').click();
  await expect(shown(page, 'Linked · Nothing synced yet')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sync').click();
  await expect(button(page, /^Connections.*Synced/)).toBeVisible();
  const gpx = await download(page, 'Export as GPX');
  expect(gpx.name).toMatch(/^run-\d{4}-\d\d-\d\d\.gpx$/);
  await button(page, /^Connections/).click();
  await expect(page.getByTestId('platform')).toContainText(/Last sync .* WIB1Synced0Pending0Failed/);
  await expectAccessible(page);

  await openApp(page, newcomer, 'runs');
  await expect(shown(page, 'No runs yet — start your first')).toBeVisible();
  await button(page, /^Connections/).click();
  await importFile(page, { ...gpx, buffer: Buffer.from('no track') });
  await expect(page.getByRole('alert')).toContainText('No run can be read');
  for (const outcome of ['Run imported', 'You already have this run']) {
    await importFile(page, gpx);
    await expect(shown(page, outcome)).toBeVisible();
    await expect(runFigures(page).last()).toContainText(/5\.00 km30:00.*not for points/);
    await expect(shown(page, 'Average 150 bpm · highest 150 bpm')).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'Back').click();
  await expect(page.getByTestId('totals')).toBeVisible();
  expect((await newcomer.listRuns()).items).toHaveLength(1);
});

test("a watch's files bring heart rate to a recorded run, and a treadmill run, but no ride", async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  const hoursAgo = (hours) => server.clock.now() - hours * HOUR_MS;
  const importFit = (points) =>
    importFile(page, { name: 'sample.fit', mimeType: 'application/octet-stream', buffer: fit([points]) });
  await backdateAccount(server, rider);
  const points = runPoints({ endsAt: hoursAgo(1) });
  await rider.saveRun({ title: 'Sample run', visibility: 'public', points: points.toSpliced(73, 71) });

  await openApp(page, rider, 'runs');
  await button(page, /^Connections/).click();
  await importFit(runPoints({ endsAt: hoursAgo(5), distanceM: 24_000, seconds: 3000 }));
  await expect(page.getByRole('alert')).toContainText('faster than the world record');

  await importFit(points);
  await expect(shown(page, 'Heart rate added to the run that you already have')).toBeVisible();
  await expect(runFigures(page)).toContainText(/4\.00 km\+4 points.*There was no GPS for 6:00/);
  await expect(shown(page, 'Average 150 bpm · highest 150 bpm')).toBeVisible();
  await button(page, 'Back').click();

  await importFit(runPoints({ endsAt: hoursAgo(3) }).map(({ t }, index) => ({ t, distanceM: index * 15 })));
  await expect(runFigures(page).last()).toContainText(/5\.40 km.*No route/);
  await expect(button(page, 'Delete run')).toBeVisible();
  await expect(button(page, 'Export as GPX')).toBeHidden();
});

test("totals follow Jogja's calendar and the runner's units, and a best opens its run", async ({
  page,
  server,
}) => {
  server.clock.set('2031-03-01T08:00:00+07:00');
  const rider = await server.rider();
  const startsAt = Date.parse('2031-03-01T05:30:00+07:00');
  await recordRun(server, rider, { title: 'In March', startsAt });
  await recordRun(server, rider, {
    title: 'In February',
    distanceM: 10_000,
    startsAt: startsAt - 24 * HOUR_MS,
  });

  await openApp(page, rider);
  await button(page, /^In March/).click();
  const totals = page.getByTestId('totals');
  await expect(totals).toContainText('Week of 24 Feb 203115.00 km');
  await openTab(page, 'Monthly');
  await expect(totals).toContainText('March 20315.00 km');
  await button(page, 'Earlier').click();
  await expect(totals).toContainText('February 203110.00 km');
  await expectAccessible(page);

  await rider.updateMe({ units: 'mi' });
  await button(page, /^10 km\s*1:00:00/).click();
  await expect(runFigures(page)).toContainText(/6\.21 mi.*9:39\/mi/);
  await expect(page.getByRole('row').last()).toContainText(/^0\.219:39/);

  await test.step('dragging across a chart reads it', async () => {
    const chart = page.getByRole('img', { name: /^Pace: / });
    await chart.hover();
    const { x, y, width, height } = await chart.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width - 25, y + height / 2, { steps: 5 });
    await expect(shown(page, /^9:39\/mi at 5\.\d\d mi$/)).toBeVisible();
    await page.mouse.up();
    await expect(shown(page, 'Average 9:39/mi')).toBeVisible();
  });
});
