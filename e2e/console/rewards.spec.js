import { riderWithPoints } from '../../apps/server/test/support/attractions.js';
import { publishReward, redeem, takeRides } from '../../apps/server/test/support/rewards.js';
import { expect, test } from '../support/fixtures.js';
import { confirm, dialog, figure, fill, finish, open, press, row, signIn } from './support.js';

test('a voucher is stocked by paste and by file, published, and found by its code', async ({
  page,
  server,
}) => {
  await signIn(page, { path: 'rewards' });
  await press(page, 'Add reward');
  await fill(page, { Voucher: true, Name: 'Sample Tea', 'Cost, in points': '40' });
  await finish(page, 'Save as hidden');

  await press(page, 'Add codes');
  await fill(page, { Codes: 'TEH-01\n1.2E+15' });
  await press(dialog(page), 'Review');
  await expect(dialog(page)).toContainText('Line 2, “1.2E+15”: A spreadsheet has turned this code');
  await fill(page, { Codes: 'TEH-01\nTEH-02' });
  await press(dialog(page), 'Review');
  await finish(page, 'Add 2 codes');

  await press(page, 'Add codes');
  await fill(page, { 'From a file': true });
  const buffer = Buffer.from('Daftar voucer\r\nNo;Kode\r\n1;TEH-02\r\n2;TEH-03\r\n');
  await page
    .getByLabel('Choose a CSV or text file')
    .setInputFiles({ name: 'kode.csv', mimeType: 'text/csv', buffer });
  await press(dialog(page), 'Review');
  await expect(dialog(page)).toContainText(/Repeated or already held\s*1/);
  await finish(page, 'Add 1 code');
  await expect(figure(page, 'In stock')).toContainText('3');

  await press(page, 'Publish');
  await finish(page, 'Publish');
  await press(page, 'Edit');
  await fill(page, { 'Cost, in points': '45' });
  await finish(page, 'Save');

  const rider = await riderWithPoints(server, 45);
  const tea = (await rider.listRewards()).items.find(({ name }) => name === 'Sample Tea');
  expect(await redeem(rider, tea)).toMatchObject({ code: 'TEH-01', costPoints: 45 });
  await open(page, 'redemptions');
  await page.getByLabel('Find a voucher code').fill('teh-01');
  await press(row(page, 'TEH-01'), 'Refund');
  await fill(page, { Reason: 'The stall has closed' });
  await confirm(page, 'gets 45 points back, and the code is written off', 'Return the points');
  await expect(row(page, 'TEH-01')).toContainText('Cancelled');
  expect((await rider.getMe()).points).toBe(45);
});

test('a parcel is shipped, and a new badge reaches a rider who already qualifies', async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  await takeRides(server, rider, 2);
  const parcel = await redeem(rider, await publishReward(server, { costPoints: 20 }));
  await signIn(page, { path: 'redemptions' });
  await press(row(page, 'Jl. Contoh 1'), 'Ship');
  await fill(page, { 'Courier and tracking number': 'Sample Courier 0042' });
  await finish(page, 'Mark as shipped');
  await expect(page.getByText('Nothing is waiting to be shipped.')).toBeVisible();
  expect(await rider.getRedemption(parcel)).toMatchObject({ status: 'shipped' });

  await open(page, 'badges');
  await press(page, 'Add badge');
  await fill(page, { Name: 'Return Trip', Threshold: '2' });
  await confirm(page, 'Bus rides: 2 or more', 'Save');
  await expect(row(page, 'Return Trip').getByRole('cell', { name: '1', exact: true })).toBeVisible();
});
