import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { enterRunners } from '../../apps/server/test/support/events.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { asUpload, enterAs, organise, region, tab, TWO_CATEGORIES } from './eventSupport.js';
import { dialog, figure, fill, finish, press, row } from './support.js';

const REAL_FILE = fileURLToPath(
  new URL('../../../shared/data/results/marathon-gun-net-misaligned.csv', import.meta.url),
);

const picker = (page) => page.getByLabel('Choose a results file');
const choose = (page, lines) => picker(page).setInputFiles(asUpload('results.csv', lines.join('\n')));
const rowsOf = (page, table) => region(page, table).locator('tbody tr');
const saveButton = (page) => page.getByRole('button', { name: 'Save results' });

async function save(page, question) {
  await saveButton(page).click();
  await expect(dialog(page)).toContainText(question);
  await finish(page, 'Save');
}

test('a file with problems saves nothing; corrected, it fills the leaderboard once', async ({
  page,
  server,
}) => {
  const { event, organiser, visit } = await organise(server);
  const [first] = await enterRunners(server, event, 4);
  await visit(page, 'results');

  await choose(page, ['BIB;Time', '10k-1;45:28', '2;soon', '3;DNF', '77;50:00']);
  await expect(rowsOf(page, 'Problems by line')).toHaveText([
    /^3Write a time as.*In the file: soon/,
    /^5Nobody has this BIB\..*10K-0077/,
  ]);
  await expect(saveButton(page)).toBeDisabled();
  await expectAccessible(page);
  await page.getByLabel('Leave out unknown and cancelled BIBs').check();
  await expect(page.getByText('1 problem, so nothing can be saved.')).toBeVisible();
  await expect(saveButton(page)).toBeDisabled();
  expect((await organiser.getEventFigures(event)).total).toMatchObject({ finished: 0, dnf: 0 });

  const corrected = ['BIB;Time', '10k-1;45:28', '2;00:45:28,00', '3;DNF', '4;1:02:03'];
  await choose(page, corrected);
  await save(page, 'Save 4 results?');
  await page.getByRole('link', { name: 'See ranks' }).click();
  await expect(rowsOf(page, '10K ranking')).toHaveText([
    /#1.*45:284:33\/km/,
    /#1.*45:28/,
    /#3.*10K-0004 · Official1:02:03/,
  ]);

  await tab(page, 'Results').click();
  await choose(page, corrected);
  await expect(page.getByText('This file changes no result.')).toBeVisible();
  await choose(page, ['BIB;Time', '1;44:00']);
  await save(page, '0 new, 1 changed.');
  await server.sweep();
  expect(await first.getRegistration(first.entry)).toMatchObject({ resultSec: 44 * 60, rank: 1 });
  await (await server.admin()).approveEvent({ id: event.id });
  server.clock.set(event.startsAt);
  await server.sweep();
  expect(await first.getMe()).toMatchObject({ points: 100 });
});

test('an entry cancelled after the preview stops the whole save', async ({ page, server }) => {
  const { event, organiser, visit } = await organise(server);
  const [, second] = await enterRunners(server, event, 2);
  await visit(page, 'results');
  await choose(page, ['BIB,Time', '1,45:28', '2,50:00']);
  await saveButton(page).click();
  await second.cancelRegistration({ id: second.entry.id });
  await press(dialog(page), 'Save');
  await expect(dialog(page)).toContainText('Nothing was saved');
  await finish(page, 'Cancel');

  await expect(rowsOf(page, 'Problems by line')).toHaveText([/^3This entry was cancelled\./]);
  expect((await organiser.getEventFigures(event)).total).toMatchObject({ finished: 0 });
});

test('the organiser chooses the category, and gun time over net; one result is corrected by hand', async ({
  page,
  server,
}) => {
  const { event, visit } = await organise(server, { categories: TWO_CATEGORIES });
  await enterAs(server, event, 'Sample Half', { categoryCode: 'HM' });
  await visit(page, 'results');
  await choose(page, ['Bib,Gun time,Net time', '1,1:41:00,1:40:00']);
  await expect(region(page, 'Problems')).toContainText('Choose their category.');

  await page.getByLabel('Category', { exact: true }).selectOption('HM');
  await expect(row(page, 'HM-0001')).toContainText('Sample Half1:40:00New');
  await page.getByLabel('Time column').selectOption('Gun time');
  await expect(row(page, 'HM-0001')).toContainText('1:41:00');
  await save(page, 'Save 1 result?');

  await tab(page, 'Entrants').click();
  await page.getByRole('link', { name: 'Sample Half' }).click();
  await expect(figure(page, 'Result')).toContainText('1:41:00Rank 1 in HM');
  await press(page, 'Correct result');
  await fill(page, { Time: 'fast' });
  await press(dialog(page), 'Save');
  await expect(page.getByLabel('Time', { exact: true })).toHaveAccessibleDescription(/Write a time as/);
  await fill(page, { Disqualified: true });
  await finish(page, 'Save');
  await expect(figure(page, 'Result')).toHaveText('ResultDisqualified');
});

test("a timing company's file previews with its net times", async ({ page, server }) => {
  test.skip(!existsSync(REAL_FILE), '../shared/data/results is absent');
  const { visit } = await organise(server, {
    categories: [{ code: 'FM', distanceM: 42_195, feeIdr: 0, quota: 100 }],
  });
  await visit(page, 'results');
  await picker(page).setInputFiles(REAL_FILE);
  await expect(rowsOf(page, 'Results in the file').first()).toHaveText('2FM-00152:20:22Unmatched');
  await expect(page.getByLabel('Time column')).toHaveValue('time');
});

test('a preview of 20,000 rows draws a page of them, and is paged and searched', async ({ page, server }) => {
  const { event, visit } = await organise(server);
  await enterAs(server, event, 'Sample One');
  await visit(page, 'results');
  const lines = Array.from({ length: 20_000 }, (_, index) => `${index + 1},${40 + (index % 20)}:00`);
  await choose(page, ['BIB,Time', ...lines]);
  const preview = region(page, 'Preview');

  await expect(page.getByText('The first 1,000 of 19,999 are listed.')).toBeVisible();
  await expect(page.locator('tbody tr')).toHaveCount(35);
  await press(preview, 'Next');
  await expect(preview).toContainText('26–50 of 20,000');
  await page.getByLabel('Find in the file').fill('10K-19999');
  await expect(rowsOf(page, 'Results in the file')).toHaveText(['2000010K-1999958:00Unmatched']);
  await page.getByLabel('Leave out unknown and cancelled BIBs').check();
  await save(page, '1 new, 0 changed, 19,999 left out.');
  await expect(page.getByText('1 result saved.')).toBeVisible();
});
