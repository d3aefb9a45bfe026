import { readFile } from 'node:fs/promises';
import { holdPlace } from '../../apps/server/test/support/events.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { enterAs, organise, region, tab, title, TWO_CATEGORIES } from './eventSupport.js';
import { confirm, dialog, figure, fill, open, press, row, signIn } from './support.js';

const cells = (page, table, heading) => row(region(page, `${table} by category`), heading).getByRole('cell');
const inboxKinds = async (rider) => (await rider.listNotifications()).items.map(({ kind }) => kind);

test('counts, revenue and shirt sizes follow the entries without a reload', async ({ page, server }) => {
  const { event, visit } = await organise(server, { categories: TWO_CATEGORIES, refundPercent: 50 });
  await enterAs(server, event, 'Sample One', { shirtSize: 'S' });
  const leaver = await enterAs(server, event, 'Sample Two');
  await visit(page);
  await expect(figure(page, 'Revenue')).toContainText('Rp300,000');

  await enterAs(server, event, 'Sample Three', { categoryCode: 'HM', shirtSize: 'XL' });
  await leaver.cancelRegistration({ id: leaver.entry.id });
  await holdPlace(await server.rider(), event);
  await expect(cells(page, 'Places', 'Total')).toHaveText([
    '150',
    '2',
    '1',
    '0',
    '147',
    '0',
    '1',
    'Rp525,000',
  ]);
  await expect(figure(page, 'Revenue')).toContainText('Rp525,000After Rp75,000 refunded');
  await expect(cells(page, 'Shirts', 'Total')).toHaveText(['0', '1', '0', '0', '1', '0']);
});

test('entrants are found, read, exported and cancelled with a refund', async ({ page, server }) => {
  const { event, visit } = await organise(server, { categories: TWO_CATEGORIES, asks: ['bloodType'] });
  await enterAs(server, event, 'Sample One', { bloodType: 'O' });
  const runner = await enterAs(server, event, '<b>Sample</b> Two', {
    identifier: '0812 0000 0002',
    bloodType: 'AB',
  });
  await enterAs(server, event, 'Sample Three', { categoryCode: 'HM', bloodType: 'A' });
  await visit(page, 'entrants');
  const names = region(page, 'Entrant list').getByRole('link');
  await expect(names).toHaveCount(3);

  await page.getByLabel('Category').selectOption('HM');
  await expect(names).toHaveText(['Sample Three']);
  const downloading = page.waitForEvent('download');
  await press(page, 'Export start list');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Sample Test Race HM start list.csv');
  const sheet = await readFile(await download.path(), 'utf8');
  expect(sheet).toMatch(/HM-0001.*Sample Three/);
  expect(sheet).not.toMatch(/10K-|0812|Blood/);
  await page.getByLabel('With contacts and blood types').check();
  const [withContacts] = await Promise.all([page.waitForEvent('download'), press(page, 'Export start list')]);
  expect(await readFile(await withContacts.path(), 'utf8')).toMatch(/Sample Three.*0812-3456-7890,A,/);
  await page.getByLabel('Category').selectOption('All');

  for (const [search, found] of [
    ['nobody', []],
    ['10k-1', ['Sample One']],
    ['0812-0000-0002', ['<b>Sample</b> Two']],
  ]) {
    await page.getByLabel('Search').fill(search);
    await expect(page).toHaveURL(new RegExp(search));
    await expect(names).toHaveText(found);
  }
  await names.click();
  await expect(figure(page, 'BIB')).toContainText('10K-0002');
  await expect(region(page, 'Runner')).toContainText(/Blood typeAB.*Sample Contact/);

  await press(page, 'Cancel entry');
  await fill(page, { Reason: 'Entered twice' });
  await confirm(page, 'loses the place and BIB 10K-0002. Rp150,000 is refunded.', 'Cancel entry');
  await expect(figure(page, 'Fee')).toContainText('Rp150,000 refunded');
  expect(await runner.getRegistration(runner.entry)).toMatchObject({
    status: 'cancelled',
    refundedIdr: 150_000,
  });
});

test('an announcement survives Escape, and reaches the inbox', async ({ page, server }) => {
  const { event, visit } = await organise(server);
  const runner = await enterAs(server, event, 'Sample One');
  await visit(page, 'announcements');
  await press(page, 'New announcement');
  await fill(page, { Title: 'Parking', 'Message to runners': 'Use the <north> gate.' });
  await page.keyboard.press('Escape');
  await press(dialog(page), 'Keep editing');
  await confirm(page, 'Use the <north> gate.', 'Send');

  await expect(page.getByRole('article')).toHaveText(/Parking10 Mar 2059, 09:0\d WIBUse the <north> gate\./);
  await server.sweep();
  expect(await inboxKinds(runner)).toContain('event_announcement');
});

test('postponing moves the event on the venue’s clock and tells the runners', async ({ page, server }) => {
  const { event, visit } = await organise(server, { city: 'bali', refundPercent: 0 });
  const runner = await enterAs(server, event, 'Sample One');
  await visit(page);
  await press(page, 'Postpone');
  await fill(page, { 'New start (WITA)': '2059-03-19T06:00', 'Message to runners': 'The road is flooded.' });
  await press(dialog(page), 'Review');
  await press(dialog(page), 'Postpone');
  await expect(page.getByLabel('New start (WITA)')).toHaveAccessibleDescription(/after the current one/);
  await expectAccessible(page);
  await fill(page, {
    'New start (WITA)': '2059-04-06T06:00',
    'Full refunds until (WITA)': '2059-03-25T12:00',
  });
  await confirm(page, 'Sunday, 6 Apr 2059, 06:00 WITA, and 1 runner will be told', 'Postpone');

  await expect(region(page, 'Schedule')).toContainText(
    'Ends6 Apr 2059, 11:00 WITAPostponed from20 Mar 2059, 09:00 WITA',
  );
  await expect(region(page, 'Terms')).toContainText('100% until 25 Mar 2059, 12:00 WITA');
  await server.sweep();
  expect(await inboxKinds(runner)).toContain('event_postponed');
});

test('cancelling the event refunds everyone in full, whatever its terms', async ({ page, server }) => {
  const { event, visit } = await organise(server, { refundPercent: 0 });
  const runners = [await enterAs(server, event, 'Sample One'), await enterAs(server, event, 'Sample Two')];
  await visit(page);
  await press(page, 'Cancel event');
  await fill(page, { 'Message to runners': 'The volcano is active.' });
  await confirm(page, '2 runners will be told and refunded in full', 'Cancel and refund');
  await server.sweep();

  await expect(page.getByText('Cancelled: The volcano is active.')).toBeVisible();
  await expect(figure(page, 'Revenue')).toContainText('Rp0After Rp300,000 refunded');
  await expect(page.getByRole('link', { name: 'Edit' })).toHaveCount(0);
  for (const runner of runners) {
    expect(await runner.getRegistration(runner.entry)).toMatchObject({
      status: 'cancelled',
      refundedIdr: 150_000,
    });
  }
  expect(await (await server.admin()).checkBooks()).toMatchObject({ balanced: true });
});

test("an organiser sees nothing of another's event", async ({ page, server }) => {
  const { event } = await organise(server);
  const { entry } = await enterAs(server, event, 'Sample Private');
  await signIn(page, { as: (await server.operator('organiser')).credentials });
  await expect(page.getByText('No events yet.')).toBeVisible();

  for (const path of ['', 'entrants', 'edit', 'results', `entrants/${entry.id}`]
    .map((end) => `${event.id}/${end}`)
    .concat(`new?copy=${event.id}`)) {
    await open(page, `events/${path}`);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
    await expect(page.getByRole('main')).not.toContainText(/Sample|10K/);
  }
  await open(page, 'checking');
  await page.getByLabel('Kode · Code').fill(entry.qrToken);
  await press(page, 'Cek · Check');
  await expect(dialog(page)).toContainText('This BIB is for another event.');
  await expect(dialog(page)).not.toContainText(/Sample|10K/);
});

for (const viewport of [
  { width: 1366, height: 900 },
  { width: 320, height: 640 },
]) {
  test(`every event page fits and passes axe at ${viewport.width} wide`, async ({ page, server }) => {
    test.slow();
    const name = `Sample ${'Loooooooong'.repeat(5)} Race`;
    const { event, organiser, visit } = await organise(server, {
      name,
      categories: TWO_CATEGORIES,
      freeRides: true,
    });
    const { entry } = await enterAs(server, event, 'S'.repeat(40));
    await organiser.setResult({ id: entry.id, status: 'finished', time: '45:28' });
    await organiser.announce({ id: event.id, title: 'Parking', message: 'x'.repeat(200) });
    async function expectFinished() {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
      await expectAccessible(page);
    }

    await page.setViewportSize(viewport);
    await visit(page);
    for (const label of [
      'Overview',
      'Entrants',
      'Check-in',
      'Announcements',
      'Courses',
      'Results',
      'Leaderboard',
    ]) {
      await tab(page, label).click();
      await expect(page.getByRole('tabpanel', { name: label })).toBeVisible();
      await test.step(label, expectFinished);
    }
    const headings = {
      '': 'Events',
      [`/${event.id}/edit`]: 'Edit event',
      [`/${event.id}/entrants/${entry.id}`]: 'S'.repeat(40),
    };
    for (const [path, heading] of Object.entries(headings)) {
      await open(page, `events${path}`);
      await expect(title(page)).toHaveText(heading);
      await test.step(heading, expectFinished);
    }
  });
}
