import sharp from 'sharp';
import { gpxOf, holdPlace, RUNNER_DETAILS } from '../../apps/server/test/support/events.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { asUpload, enterAs, organise, region, tab, title, TWO_CATEGORIES } from './eventSupport.js';
import { dialog, figure, fillSignIn, finish, press, row, signIn } from './support.js';

const field = (within, label) => within.getByLabel(label, { exact: true });

async function type(within, values) {
  for (const [label, value] of Object.entries(values)) {
    await (value === true ? field(within, label).check() : field(within, label).fill(value));
  }
}

test.describe('in Jakarta', () => {
  test.use({ timezoneId: 'Asia/Jakarta' });

  test('an organiser drafts a Bali race whose sales open at 10:00 WITA', async ({ page, server }) => {
    server.clock.set('2059-03-10T08:00:00+08:00');
    const organiser = await server.operator('organiser');
    await signIn(page, { as: organiser.credentials });
    await expect(page.getByText('No events yet.')).toBeVisible();
    await page.getByRole('link', { name: 'New event' }).click();

    await type(page, {
      Name: 'Sample Sunrise Run',
      Bali: true,
      'Venue name': 'Sample Beach',
      Latitude: '-8,7',
      Longitude: '115.26',
      'Starts (WITA)': '2059-04-06T05:30',
      'Ends (WITA)': '2059-04-06T11:00',
      'Registration opens (WITA)': '2059-03-10T10:00',
      'Registration closes (WITA)': '2059-03-30T23:59',
      'Blood type': true,
      'Minimum age': '17',
      Waiver: 'I run at my own risk.',
      'Refund on cancelling': '50',
      'Collection from (WITA)': '2059-04-05T09:00',
      'Collection until (WITA)': '2059-04-05T18:00',
      'Free bus rides with the BIB': true,
    });
    await expect(field(page, 'Starts (WITA)')).toHaveAccessibleDescription('Sunday, 6 Apr 2059, 05:30 WITA');
    await type(figure(page, 'Category 1'), { Code: '10k', Distance: '10', Fee: '150.000', Quota: '10.000' });
    await press(page, 'Add category');
    await type(figure(page, 'Category 2'), {
      Code: 'HM',
      Distance: '21,1',
      Fee: '0',
      Quota: '500',
      'Own start (WITA)': '2059-04-06T06:00',
    });
    const picture = sharp({ create: { width: 640, height: 360, channels: 3, background: 'teal' } });
    await field(page, 'Choose a cover picture').setInputFiles(
      asUpload('cover.png', await picture.png().toBuffer()),
    );
    await expect(page.getByAltText('The cover picture')).toHaveJSProperty('naturalWidth', 640);
    await expectAccessible(page);
    await press(page, 'Save draft');

    await expect(title(page)).toHaveText('Sample Sunrise Run');
    await expect(region(page, 'Schedule')).toContainText('Registration opens10 Mar 2059, 10:00 WITA');
    const [{ id }] = (await organiser.listOwnEvents()).items;
    const rider = await server.rider();
    await expect(rider.getEvent({ id })).rejects.toMatchObject({ status: 404 });
    await press(page, 'Publish');
    await expect(dialog(page)).toContainText('Registration opens on 10 Mar 2059, 10:00 WITA');
    await finish(page, 'Publish');
    await expect(page.getByText('Opens later')).toBeVisible();

    await (await server.admin()).approveEvent({ id });
    const event = await rider.getEvent({ id });
    expect(event).toMatchObject({
      registrationOpensAt: '2059-03-10T02:00:00.000Z',
      venueLat: -8.7,
      coverUrl: expect.stringContaining('/media/'),
      asks: ['birthDate', 'bloodType'],
      minAge: 17,
      refundPercent: 50,
      freeRideDates: ['2059-04-05', '2059-04-06'],
      categories: [
        { code: '10K', distanceM: 10_000, feeIdr: 150_000, quota: 10_000 },
        { code: 'HM', distanceM: 21_100, feeIdr: 0, startsAt: '2059-04-05T22:00:00.000Z' },
      ],
    });
    const details = { birthDate: '2030-01-01', bloodType: 'O', waiverAccepted: true };
    server.clock.set('2059-03-10T09:59:30+08:00');
    await expect(holdPlace(rider, event, details)).rejects.toMatchObject({ code: 'registration_not_open' });
    server.clock.set('2059-03-10T10:00:00+08:00');
    expect((await holdPlace(rider, event, details)).registration).toMatchObject({
      shirtSize: RUNNER_DETAILS.shirtSize,
      status: 'pending_payment',
    });
  });
});

test('each mistake is named at its field, and nothing typed is lost', async ({ page, server }) => {
  const { event, organiser, visit } = await organise(server, { categories: TWO_CATEGORIES });
  await enterAs(server, event, 'Sample One');
  await enterAs(server, event, 'Sample Two');
  await visit(page, 'edit');
  const first = figure(page, 'Category 1');
  await expect(field(page, 'Bali')).toBeDisabled();

  await type(page, { Description: 'Flat and fast.' });
  await type(first, { Distance: 'ten' });
  await field(page, 'Registration opens (WIB)').pressSequentially('11');
  await press(page, 'Save changes');
  await expect(field(page, 'Registration opens (WIB)')).toHaveAccessibleDescription(
    'Enter both the date and the time.',
  );
  await expect(field(page, 'Registration opens (WIB)')).toBeFocused();
  await expect(field(first, 'Distance')).toHaveAccessibleDescription(/Enter kilometres/);
  await expectAccessible(page);

  await type(page, { 'Registration opens (WIB)': '2059-03-01T10:00', 'Refund on cancelling': '50' });
  await type(first, { Distance: '10', Quota: '1' });
  await press(page, 'Save changes');
  await expect(field(page, 'Refund on cancelling')).toHaveAccessibleDescription(/only become more generous/);
  await expect(field(page, 'Refund on cancelling')).toBeFocused();
  await type(page, { 'Refund on cancelling': '100' });
  await press(page, 'Save changes');
  await expect(field(first, 'Quota')).toHaveAccessibleDescription(/cannot go under the places already taken/);

  await type(first, { Quota: '2', Code: '5K' });
  await press(page, 'Save changes');
  await expect(page.getByText('A category that has been entered cannot be removed')).toBeVisible();
  await type(first, { Code: '10K' });
  await page.route('**/admin/events/*', (route) => route.abort(), { times: 1 });
  await press(page, 'Save changes');
  await expect(page.getByRole('alert')).toContainText('Not saved. No connection');

  await organiser.updateEvent({ id: event.id, venueName: 'Set by a colleague' });
  await press(page, 'Save changes');
  await expect(title(page)).toHaveText(event.name);
  expect(await organiser.getOwnEvent(event)).toMatchObject({
    description: 'Flat and fast.',
    venueName: 'Set by a colleague',
    startsAt: event.startsAt,
    categories: [{ quota: 2, placesLeft: 0 }, { distanceM: 21_098 }],
  });
});

test('leaving a changed form asks first, and the changes outlast a reload and a sign-out', async ({
  page,
  server,
}) => {
  const { event, organiser } = await organise(server);
  await signIn(page, { as: organiser.credentials });
  await page.getByRole('link', { name: event.name }).click();
  await page.getByRole('link', { name: 'Edit' }).click();
  await type(page, { Waiver: 'A long text that took an hour.' });

  await page.goBack();
  await expect(dialog(page)).toContainText('Discard what you typed?');
  await expectAccessible(page);
  await finish(page, 'Keep editing');
  const asked = page.waitForEvent('dialog').then((question) => question.accept().then(() => question.type()));
  await page.reload();
  expect(await asked).toBe('beforeunload');
  await expect(field(page, 'Waiver')).toHaveValue('A long text that took an hour.');

  await press(page, 'Sign out');
  await fillSignIn(page, organiser.credentials);
  await page.getByRole('link', { name: event.name }).click();
  await page.getByRole('link', { name: 'Edit' }).click();
  await expect(field(page, 'Waiver')).toHaveValue('A long text that took an hour.');

  await page.getByRole('link', { name: 'Cancel' }).click();
  await finish(page, 'Discard');
  await expect(title(page)).toHaveText(event.name);
  await page.getByRole('link', { name: 'Edit' }).click();
  await expect(field(page, 'Waiver')).toHaveValue('');
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect(title(page)).toHaveText(event.name);
});

test('a course is uploaded, checked against its distance and removed', async ({ page, server }) => {
  const { visit } = await organise(server, { published: false });
  await visit(page);
  await tab(page, 'Courses').click();
  await press(page, 'Upload GPX');
  await field(page, 'Choose a GPX file').setInputFiles(asUpload('course.gpx', 'not a track'));
  await press(dialog(page), 'Upload');
  await expect(dialog(page)).toContainText('This is not a GPX file');

  const climb = Array.from({ length: 51 }, (_, step) => [step * 100, 100 + step]);
  await field(page, 'Choose a GPX file').setInputFiles(asUpload('course.gpx', gpxOf(climb)));
  await finish(page, 'Upload');
  await expect(page.getByRole('img', { name: 'Map of the 10K course' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Elevation of the 10K course' })).toBeVisible();
  await expect(page.getByText('This track is 5.0 km, but 10K is 10 km.')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Remove');
  await finish(page, 'Remove');
  await expect(page.getByText('No course yet.')).toBeVisible();
});

test('an event is copied with new dates, and one that nobody entered is withdrawn', async ({
  page,
  server,
}) => {
  const { visit } = await organise(server, { categories: TWO_CATEGORIES });
  await visit(page);
  await page.getByRole('link', { name: 'Copy' }).click();
  await expect(field(page, 'Starts (WIB)')).toHaveValue('');
  await type(page, {
    Name: 'Sample Second Edition',
    'Starts (WIB)': '2060-03-20T06:00',
    'Ends (WIB)': '2060-03-20T12:00',
    'Registration closes (WIB)': '2060-03-01T12:00',
  });
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/admin/events', loseReply, { times: 1 });
  await press(page, 'Save draft');
  await expect(page.getByRole('alert')).toContainText('No answer came');
  await press(page, 'Try again');
  await expect(title(page)).toHaveText('Sample Second Edition');
  await expect(row(page, 'Half marathon')).toContainText('Rp300,000');

  await page.getByRole('main').getByRole('link', { name: 'Events' }).click();
  await page.getByLabel('Search').fill('test race');
  await expect(row(page, 'Sample Second Edition')).toHaveCount(0);
  await page.getByRole('link', { name: 'Sample Test Race' }).click();
  await press(page, 'Unpublish');
  await finish(page, 'Unpublish');
  await expect(page.getByText('This is a draft.')).toBeVisible();
  await press(page, 'Delete');
  await finish(page, 'Delete');
  await expect(page.getByRole('row')).toHaveText([/Event/, /Sample Second Edition.*Draft/]);
});

test('an admin hands an event to an organiser', async ({ page, server }) => {
  const { event } = await organise(server);
  const heir = await server.operator('organiser');
  await (await server.admin()).updateOperator({ id: heir.id, displayName: 'Sample Heir' });
  await signIn(page, { path: `events/${event.id}/edit` });
  await page.getByRole('combobox', { name: 'Organiser' }).click();
  await page.getByRole('option', { name: 'Sample Heir' }).click();
  await press(page, 'Save changes');
  await expect(region(page, 'Terms')).toContainText('Sample Heir');
  expect((await heir.listOwnEvents()).items).toMatchObject([{ id: event.id }]);
});
