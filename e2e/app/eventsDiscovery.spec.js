import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@bus-ticket-running/rules';
import { createRace, enterRunners } from '../../apps/server/test/support/events.js';
import { button, choice, openApp, openTab, shown } from '../support/app.js';
import { category, fillDetails } from '../support/events.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const names = (page) => shown(page, /^Sample (?!Rider)/);

async function filterBy(page, filter, value) {
  await button(page, new RegExp(`^${filter}`)).click();
  await choice(page, value).click();
}

test('events are found by search and by every filter', async ({ page, server }) => {
  server.clock.set('2059-03-10T09:00:00+07:00');
  const race = (name, distanceM, fields) =>
    createRace(server, { name, categories: [{ code: 'A', distanceM, feeIdr: 0, quota: 5 }], ...fields });
  await race('Sample Palace Five', 5000, { venueName: 'Kraton' });
  await race('Sample Beach Half', 21_098, { city: 'bali', registrationOpensAt: '2059-03-12T10:00' });
  await race('Sample April Hundred', 100_000, {
    kind: 'challenge',
    startsAt: '2059-04-01T00:00',
    endsAt: '2059-04-30T23:59',
  });
  await openApp(page, await server.rider(), 'events');
  await expect(names(page)).toHaveCount(3);
  await expectAccessible(page);

  for (const [filter, value, found] of [
    ['City', 'Bali', ['Sample Beach Half']],
    ['Type', 'Challenge', ['Sample April Hundred']],
    ['Distance', 'Half marathon', ['Sample Beach Half']],
    ['Month', 'April 2059', ['Sample April Hundred']],
    ['Status', 'Open now', ['Sample Palace Five', 'Sample April Hundred']],
  ]) {
    await filterBy(page, filter, value);
    await expect(names(page)).toHaveText(found);
    await button(page, `${filter}: ${value}`).click();
    await button(page, 'Remove this filter').click();
  }

  await page.getByRole('searchbox').fill('kraton');
  await expect(names(page)).toHaveText(['Sample Palace Five']);
  await filterBy(page, 'City', 'Bali');
  await expect(shown(page, 'No events match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await button(page, 'Clear').click();
  await filterBy(page, 'Status', 'Past events');
  await expect(shown(page, 'Sample Kridosono Night 5K')).toBeVisible();
});

test("Home leads to an event's course, its nearest route and the calendar", async ({ page, server }) => {
  const rider = await server.rider();
  const [event] = (await rider.listEvents({ search: 'Heritage' })).items;
  const [stop] = (await rider.getNearbyStops(event)).stops;
  await openApp(page, rider);
  await button(page, /Sample Jogja Heritage Run/).click();

  await category(page, 'Half marathon').click();
  await expect(category(page, 'Half marathon')).toContainText(
    /Rp375,000.*21.098 km · Start 05:00 WIB · Cut-off 3 hours 30 min/,
  );
  await expect(page.getByRole('img', { name: 'Course · Half marathon' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Elevation profile' })).toBeVisible();
  await expect(shown(page, /21:00 WIB, you get 80% of the fee back/)).toBeVisible();
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const appointment = await readFile(await (await downloading).path(), 'utf8');
  expect(appointment).toContain(`DTSTART:${event.startsAt.replace(/[-:]|\.000/g, '')}`);
  expect(appointment).toContain('LOCATION:Alun-alun Utara\\, Jogja');

  const [route] = stop.routes;
  await button(page, `${route.code}: ${route.name}`).first().click();
  await expect(button(page, new RegExp(`^${stop.name}`)).first()).toBeInViewport();
});

test('a category whose one place is taken shows Full, and Register is disabled', async ({ page, server }) => {
  const event = await createRace(server, { quota: 1 });
  await openApp(page, await server.rider());
  await openTab(page, 'Events');
  await button(page, /Sample Test Race/).click();
  await expect(category(page, '10K')).toContainText(/Quota 1.*1 place left/);
  await expect(button(page, 'Register')).toBeEnabled();

  await enterRunners(server, event, 1);
  await expect(category(page, '10K')).toContainText('Full');
  await expect(button(page, 'Register')).toBeDisabled();
  await expectAccessible(page);
});

test('Register counts down to the opening, opens by itself, and says when it has closed', async ({
  page,
  server,
}) => {
  server.clock.set('2059-03-10T09:30:00+08:00');
  const event = await createRace(server, { city: 'bali', registrationOpensAt: '2059-03-10T10:00' });
  await page.clock.install();
  await openApp(page, await server.rider(), `events/${event.id}`);
  await expect(page.getByRole('timer')).toHaveText(/^Opens in 2\d:\d\d$/);
  await expect(button(page, 'Register')).toBeDisabled();
  await button(page, 'Fill in the form now').click();
  await fillDetails(page);
  await expect(button(page, /^Continue/)).toBeDisabled();

  server.clock.set('2059-03-10T10:00:00+08:00');
  await page.clock.fastForward('30:00');
  await expect(button(page, /^Continue/)).toBeEnabled();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Register')).toBeEnabled();

  server.clock.advance(8 * DAY_MS);
  await page.reload();
  await expect(shown(page, 'Registration has closed.')).toBeVisible();
  await expect(button(page, 'Register')).toBeDisabled();
});
