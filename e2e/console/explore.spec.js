import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { bookAndPay, dateIn, publishAttraction } from '../../apps/server/test/support/attractions.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { confirm, dialog, figure, fill, finish, open, PHONE, press, row, signIn } from './support.js';

async function photo(background) {
  const picture = sharp({ create: { width: 160, height: 90, channels: 3, background } });
  return { name: 'photo.png', mimeType: 'image/png', buffer: await picture.png().toBuffer() };
}

test('an attraction outside Bali and Jogja is given its time zone', async ({ page, server }) => {
  const { id } = await publishAttraction(server);
  await signIn(page, { path: `attractions/${id}` });
  await press(page, 'Edit details');
  await fill(page, { Elsewhere: true, WIT: true });
  await finish(page, 'Save');
  expect(await (await server.admin()).getAnyAttraction({ id })).toMatchObject({ timeZone: 'WIT' });
});

test('an admin publishes an attraction, refunds its bookings and reads the report', async ({
  page,
  server,
}) => {
  server.clock.set('2059-03-10T09:00:00+07:00');
  const rider = await server.rider();
  const find = async () => (await rider.listAttractions({ search: 'kite field' })).items;
  await signIn(page, { path: 'attractions' });
  await press(page, 'New attraction');
  await fill(page, {
    Name: 'Kite Field',
    Bali: true,
    Description: 'Wind, and <b>room</b> to run.',
    Latitude: '-8.66',
    Longitude: '115.26',
    'Opening hours': '09:00–17:00',
    'Last entry': '16:30',
    Sun: true,
  });
  await finish(page, 'Save as draft');

  await press(page, 'Add offer');
  await fill(page, { Name: 'Kite hire', 'People a day': '5' });
  await press(dialog(page), 'Add offer');
  await expect(dialog(page)).toContainText('Give a price in rupiah, in points or both.');
  await fill(page, { Price: '35.000' });
  await finish(page, 'Add offer');
  for (const [index, color] of ['teal', 'orange'].entries()) {
    await page.getByLabel('Add a photo').setInputFiles(await photo(color));
    await expect(page.getByRole('img', { name: `Photo ${index + 1}` })).toBeVisible();
  }
  const coverUrl = await page.getByRole('img', { name: 'Photo 2' }).getAttribute('src');
  await press(page, 'Make cover');
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveAttribute('src', coverUrl);
  await press(page, 'Edit details');
  await fill(page, { 'Last entry': '' });
  await finish(page, 'Save');

  expect(await find()).toEqual([]);
  await press(page, 'Publish');
  await finish(page, 'Publish');
  const [field] = await find();
  expect(field).toMatchObject({
    city: 'bali',
    closedWeekdays: [7],
    lastEntry: null,
    fromIdr: 35_000,
    coverUrl,
  });

  const attraction = { ...field, offer: field.offers[0] };
  for (const [qty, visitDate] of [
    [1, '2059-03-11'],
    [2, '2059-03-12'],
    [3, '2059-03-13'],
  ]) {
    await bookAndPay(server, rider, attraction, { qty, visitDate });
  }
  await press(page, 'Close a date');
  await fill(page, { Date: '2059-03-11', Reason: 'Storm warning' });
  await confirm(page, 'refunded in full', 'Close and refund');
  await server.sweep();

  await page.getByRole('main').getByRole('link', { name: 'Bookings' }).click();
  await expect(row(page, '1 person')).toContainText(/Refunded.*Date closed/);
  await press(row(page, '2 people'), 'Cancel');
  await fill(page, { Reason: 'Asked by phone' });
  await confirm(page, 'Rp70,000 goes back to them', 'Cancel booking');
  await expect(row(page, '2 people')).toContainText('By an admin');
  await expectAccessible(page);

  await open(page, 'booking-report');
  await expect(figure(page, 'Sales')).toContainText(/Rp105,000.*After Rp105,000 of refunds/);
  const download = page.waitForEvent('download');
  await press(page, 'Download CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Kite Field,WITA,6,3,0,210000,105000,105000',
  );
  await open(page, 'payments');
  await expect(row(page, 'Kite hire × 3')).toContainText('Attraction');
});

test.describe('at the gate', () => {
  test.use(PHONE);

  test('staff admit a booking once, on its date, at its own attraction', async ({ page, server, camera }) => {
    server.clock.set('2059-03-10T09:00:00+07:00');
    const [garden, museum] = [
      await publishAttraction(server),
      await publishAttraction(server, { name: 'Sample Museum' }),
    ];
    const rider = await server.rider();
    const visitDate = dateIn(server, 0);
    const [today, later] = [
      await bookAndPay(server, rider, garden, { visitDate, qty: 3 }),
      await bookAndPay(server, rider, garden),
    ];
    const elsewhere = await bookAndPay(server, rider, museum, { visitDate });
    const verdict = dialog(page).getByRole('heading');
    async function scan({ qrToken }) {
      await camera.showNothing();
      await press(page, 'Berikutnya · Next');
      await camera.showQr(qrToken);
    }

    await signIn(page, { as: (await server.operator('staff')).credentials });
    await press(page, 'Nyalakan kamera · Start');
    await camera.showQr(today.qrToken);
    await expect(dialog(page)).toContainText(/Valid, not admitted yet.*3 people.*Sample Garden/);
    await expectAccessible(page);
    await press(page, 'Izinkan masuk · Admit');
    await expect(verdict).toHaveText('Silakan masuk Admitted');

    await scan(later);
    await expect(dialog(page)).toContainText('This booking is for a later date.');
    await scan(elsewhere);
    await expect(dialog(page)).toContainText('This booking is for another attraction.');
    await scan(today);
    await expect(verdict).toHaveText('Sudah dipakai Already used');
    await expect(dialog(page)).toContainText('10 Mar 2059, 09:00 WIB');
  });
});
