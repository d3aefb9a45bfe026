import { createRace } from '../../apps/server/test/support/events.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { enterAs, organise } from './eventSupport.js';
import { dialog, figure, fill, PHONE, press, signIn } from './support.js';

test.use(PHONE);

const verdict = (page) => page.locator('#verdict');
const next = (page) => press(page, 'Berikutnya · Next');
const handOver = (page) => press(dialog(page), 'Serahkan · Hand over');

/** As a handheld scanner does. */
async function scan(page, runner) {
  await page.getByLabel('Kode · Code').fill(runner.entry.qrToken);
  await page.keyboard.press('Enter');
}

const signInAsStaff = async (page, server) =>
  signIn(page, { as: (await server.operator('staff')).credentials });

test('a pack is handed over once, and a second scan says who collected it and when', async ({
  page,
  server,
  camera,
}) => {
  const { event } = await organise(server, { city: 'bali' });
  const runner = await enterAs(server, event, 'Sample One', { shirtSize: 'XL' });
  server.clock.set('2059-03-10T14:05:00+08:00');
  await signInAsStaff(page, server);
  await press(page, 'Nyalakan kamera · Start');

  await camera.showQr(runner.entry.qrToken);
  await expect(verdict(page)).toContainText('Pack not collected yet');
  await expect(dialog(page)).toContainText(/10K-0001.*Shirt XL.*Sample One/);
  await expectAccessible(page);
  await camera.showNothing();
  await handOver(page);
  await expect(verdict(page)).toContainText('Handed over');
  await expectAccessible(page);
  await next(page);

  await scan(page, runner);
  await expect(verdict(page)).toContainText('Already collected');
  await expect(dialog(page)).toContainText(/BySample One.*When10 Mar 2059, 14:0\d WITA/);
  await expect(page.getByRole('button', { name: /Hand over/ })).toHaveCount(0);
  await expectAccessible(page);
});

test('a proxy must be named, and a mistake is undone', async ({ page, server }) => {
  const { event } = await organise(server);
  const runner = await enterAs(server, event, 'Sample One');
  await signInAsStaff(page, server);
  await scan(page, runner);
  await press(page, 'Diwakilkan · By proxy');
  await handOver(page);
  await expect(dialog(page)).toContainText('Fill this in.');
  await fill(page, { "Nama pengambil · Collector's name": 'Sample Sister' });
  await handOver(page);
  await expect(verdict(page)).toContainText('Handed over');
  await next(page);

  await scan(page, runner);
  await expect(dialog(page)).toContainText(/Already collected.*BySample Sister/);
  await press(page, 'Urungkan · Undo');
  await press(dialog(page), 'Urungkan · Undo');
  await expect(verdict(page)).toContainText('Pack not collected yet');
  expect(await runner.getRegistration(runner.entry)).toMatchObject({
    packCollectedAt: null,
    packCollectedBy: null,
  });
});

test("a cancelled entry, an altered code and another event's BIB are refused with the reason", async ({
  page,
  server,
}) => {
  const { event, organiser, visit } = await organise(server);
  const leaver = await enterAs(server, event, 'Sample One');
  await leaver.cancelRegistration({ id: leaver.entry.id });
  const stranger = await enterAs(
    server,
    await createRace(server, { organiser, name: 'Sample Other' }),
    'Sample Two',
  );
  await visit(page, 'desk');
  await page.getByRole('link', { name: 'Scan BIBs' }).click();

  const refusals = [
    [leaver, /This entry has been cancelled\..*The runner.*When10 Mar 2059, 09:0\d WIB/],
    [{ entry: { qrToken: `${leaver.entry.qrToken}x` } }, /This BIB is not known\./],
    [stranger, /This BIB is for another event\..*Sample Other/],
  ];
  for (const [runner, reason] of refusals) {
    await scan(page, runner);
    await expect(verdict(page)).toHaveText('Ditolak Refused');
    await expect(dialog(page)).toContainText(reason);
    await expect(page.getByRole('button', { name: /Hand over|By proxy/ })).toHaveCount(0);
    await expectAccessible(page);
    await next(page);
  }
});

test('a desk that another got ahead of is told so, and a lost reply is settled by trying again', async ({
  page,
  server,
}) => {
  const { event, organiser } = await organise(server);
  const [first, second] = [
    await enterAs(server, event, 'Sample One'),
    await enterAs(server, event, 'Sample Two'),
  ];
  await signInAsStaff(page, server);

  await scan(page, first);
  await expect(verdict(page)).toContainText('Pack not collected yet');
  await organiser.checkIn({ id: first.entry.id, point: 'pack', proxyName: 'Sample Friend' });
  await handOver(page);
  await expect(dialog(page)).toContainText(/Already collected.*BySample Friend/);
  await next(page);

  await scan(page, second);
  await page.route('**/check-in', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await handOver(page);
  await expect(verdict(page)).toContainText('No answer');
  await press(page, 'Coba lagi · Try again');
  await expect(verdict(page)).toContainText('Handed over');
});

test('at the start a scan admits the runner, once, and a scanner needs no taps between runners', async ({
  page,
  server,
}) => {
  const { event, organiser, visit } = await organise(server);
  const [first, second] = [
    await enterAs(server, event, 'Sample One'),
    await enterAs(server, event, 'Sample Two'),
  ];
  await visit(page, 'desk');
  await press(page, 'Start');
  await page.getByRole('link', { name: 'Scan BIBs' }).click();

  await scan(page, first);
  await expect(dialog(page)).toContainText(/Checked in.*10K-0001/);
  for (const [runner, answer] of [
    [second, /Checked in.*10K-0002/],
    [first, /Already checked in.*10K-0001.*When10 Mar 2059/],
  ]) {
    await page.keyboard.type(`${runner.entry.qrToken}\n`);
    await expect(dialog(page)).toContainText(answer);
  }
  expect((await organiser.getEventFigures(event)).total).toMatchObject({ checkedIn: 2, packsCollected: 0 });
});

test('a runner with no phone is found by search, and the field is ready for the next', async ({
  page,
  server,
}) => {
  const { event, visit } = await organise(server);
  await enterAs(server, event, 'Sample One');
  await enterAs(server, event, 'Sample Two');
  await visit(page, 'desk');
  const search = page.getByLabel('Or find a runner');
  const matches = figure(page, 'Matches').getByRole('button');

  await search.fill('two');
  await expect(matches).toHaveText([/10K-0002 Sample Two/]);
  await expectAccessible(page);
  await matches.click();
  await handOver(page);
  await expect(verdict(page)).toContainText('Handed over');
  await next(page);

  await expect(page.getByText('1 of 2 packs collected')).toBeVisible();
  await expect(search).toBeFocused();
  await page.keyboard.type('2');
  await expect(matches).toHaveText([/Sample Two.*Collected/]);
});
