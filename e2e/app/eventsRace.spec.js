import { enterRunners } from '../../apps/server/test/support/events.js';
import { asUpload, tab } from '../console/eventSupport.js';
import { dialog, figure, finish, press, signIn } from '../console/support.js';
import { button, openApp, openTab, shown } from '../support/app.js';
import { ride } from '../support/boarding.js';
import { bib, fillDetails, goToCheckout, payForBib, steps } from '../support/events.js';
import { expect, expectAccessible, readQrOn, test } from '../support/fixtures.js';

const DESK = { viewport: { width: 1366, height: 900 }, isMobile: false, hasTouch: false };

async function fillIn(within, values) {
  for (const [label, value] of Object.entries(values)) {
    const field = within.getByLabel(label, { exact: true });
    await (value === true ? field.check() : field.fill(value));
  }
}

test('one whole race, from publishing to 100 points', async ({ page, camera, server, openDevice }) => {
  test.slow();
  server.clock.set('2059-03-10T09:00:00+07:00');
  const [rider, organiser] = [await server.rider(), await server.operator('organiser')];
  await rider.updateMe({ displayName: 'Sample Finisher' });
  const desk = await openDevice(DESK);

  await test.step('the organiser publishes', async () => {
    await signIn(desk.page, { as: organiser.credentials });
    await desk.page.getByRole('link', { name: 'New event' }).click();
    await fillIn(desk.page, {
      Name: 'Sample Whole Race',
      Jogja: true,
      'Starts (WIB)': '2059-03-10T16:00',
      'Ends (WIB)': '2059-03-10T18:00',
      'Registration closes (WIB)': '2059-03-10T12:00',
      'Free bus rides with the BIB': true,
    });
    await fillIn(figure(desk.page, 'Category 1'), {
      Code: '10K',
      Distance: '10',
      Fee: '150000',
      Quota: '50',
    });
    await press(desk.page, 'Save draft');
    await press(desk.page, 'Publish');
    await finish(desk.page, 'Publish');
  });
  const [event] = (await organiser.listOwnEvents()).items;
  await (await server.admin()).approveEvent({ id: event.id });
  const eventPage = `events/${event.id}`;

  await test.step('the runner finds it, registers, pays and has a BIB', async () => {
    await openApp(page, rider);
    await openTab(page, 'Events');
    await button(page, /Sample Whole Race/).click();
    await button(page, 'Register').click();
    await fillDetails(page);
    await goToCheckout(page);
    await payForBib(page);
    await expect(bib(page)).toHaveText('10K-0001');
    await expect(shown(page, 'Free today. Scan to board as usual.')).toBeVisible();
    await enterRunners(server, event, 1);
  });

  await test.step('the BIB rides the bus with an empty pass', async () => {
    server.clock.set('2059-03-10T14:00:00+07:00');
    await server.sweep();
    await button(page, /Free today/).click();
    const [bus] = await server.validators('jogja_bus');
    await ride({ page, camera }, bus, ['Covered by your ticket']);
  });

  await test.step('the desk scans the QR off the screen and hands over the pack', async () => {
    await page.goto('/app/');
    await button(page, /Sample Whole Race.*10K-0001/).click();
    await expect.poll(() => readQrOn(page)).toBeTruthy();
    await desk.camera.showQr(await readQrOn(page));
    await desk.page.goto('/console/#/checking');
    await press(desk.page, 'Nyalakan kamera · Start');
    await expect(dialog(desk.page)).toContainText(/10K-0001.*Shirt L.*Sample Finisher/);
    await desk.camera.showNothing();
    await press(dialog(desk.page), 'Serahkan · Hand over');
    await expect(steps(page).nth(2)).toContainText('Race pack collected');
    await press(desk.page, 'Berikutnya · Next');
  });

  await test.step('the organiser imports the results', async () => {
    server.clock.set('2059-03-10T17:30:00+07:00');
    await desk.page.goto(`/console/#/${eventPage}`);
    await tab(desk.page, 'Results').click();
    const results = asUpload('results.csv', 'BIB,Net time\n10k-1,0:45:28\n10K-0002,41:03\n');
    await desk.page.getByLabel('Choose a results file').setInputFiles(results);
    await press(desk.page, 'Save results');
    await finish(desk.page, 'Save');
  });

  await test.step('the runner has a time, a rank and 100 points beside the 10 of the ride', async () => {
    await expect(steps(page).last()).toContainText(/Finished\s*45:28/);
    await expect(shown(page, '2 of 2')).toBeVisible();
    await expect(shown(page, '+100')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Leaderboard').click();
    await expect(page.getByTestId('own-rank')).toContainText(/^2Sample Finisher.*45:28/);
    await page.goto('/app/');
    await expect(shown(page, '110 points')).toBeVisible();
  });

  expect(await (await server.admin()).checkBooks()).toMatchObject({ balanced: true });
});
