import { expect, expectAccessible, test } from '../support/fixtures.js';
import { enterAs, organise, region, title, TWO_CATEGORIES } from './eventSupport.js';
import { dialog, figure, finish, press } from './support.js';

const field = (within, label) => within.getByLabel(label, { exact: true });

test("an older form, even reloaded, cannot undo a colleague's fee or category", async ({ page, server }) => {
  const { event, organiser, visit } = await organise(server);
  await visit(page, 'edit');
  await field(page, 'Description').fill('Flat and fast.');
  await field(page, 'Quota').fill('200');
  const [tenK, half] = TWO_CATEGORIES;
  await organiser.updateEvent({ id: event.id, categories: [{ ...tenK, feeIdr: 175_000 }, half] });
  page.on('dialog', (question) => question.accept());
  await page.reload();
  await press(page, 'Save changes');
  await expect(page.getByText('Someone else has also changed: Categories.')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Load their version');
  await expect(field(figure(page, 'Category 2'), 'Code')).toHaveValue('HM');
  await field(figure(page, 'Category 1'), 'Quota').fill('200');
  await press(page, 'Save changes');
  await expect(title(page)).toHaveText(event.name);
  expect(await organiser.getOwnEvent(event)).toMatchObject({
    description: 'Flat and fast.',
    categories: [{ feeIdr: 175_000, quota: 200 }, half],
  });
});

test('a race moved to Lombok keeps its clock times, in WITA', async ({ page, server }) => {
  const { event, organiser, visit } = await organise(server);
  await visit(page, 'edit');
  await field(page, 'Elsewhere').check();
  await field(page, 'WITA').check();
  await expect(field(page, 'Starts (WITA)')).toHaveValue('2059-03-20T09:00');
  await press(page, 'Save changes');
  await expect(region(page, 'Schedule')).toContainText('20 Mar 2059, 09:00 WITA');
  expect((await organiser.getOwnEvent(event)).startsAt).toBe('2059-03-20T01:00:00.000Z');
});

test("an organiser corrects an entrant's name", async ({ page, server }) => {
  const { event, visit } = await organise(server);
  await enterAs(server, event, 'Sample Ayo');
  await visit(page, 'entrants');
  await page.getByRole('link', { name: 'Sample Ayo' }).click();
  await press(page, 'Correct name');
  await field(dialog(page), 'Name').fill('Sample Ayu');
  await finish(page, 'Save');
  await expect(title(page)).toHaveText('Sample Ayu');
});
