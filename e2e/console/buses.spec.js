import { DAY_MS } from '@bus-ticket-running/rules';
import { expect, readQrOn, test } from '../support/fixtures.js';
import { confirm, dialog, figure, fill, finish, open, press, row, signIn } from './support.js';

test("a network's transfer, cap, concession and points settings change what riders pay", async ({
  page,
  server,
}) => {
  await signIn(page, { path: 'networks' });
  const jogja = page.getByRole('region', { name: 'Trans Jogja' });
  await press(jogja, 'Edit settings');
  await fill(page, {
    'Free transfers, in minutes': '999',
    'Daily cap': '10.500',
    'Senior fare': '',
    'Free rides that earn points': '0',
  });
  await press(dialog(page), 'Review');
  await expect(dialog(page)).toContainText('Enter a whole number from 1 to 240.');
  await fill(page, { 'Free transfers, in minutes': '45' });
  await confirm(page, 'Rp10,500', 'Save');
  await expect(jogja.getByRole('definition')).toHaveText([
    'Rp3,500',
    '45 minutes',
    'Rp10,500',
    'Rp60',
    'Off',
    '0 a day',
  ]);

  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [first, second] = await server.validators('jogja_bus');
  await rider.scan({ qr: first.qr });
  expect((await rider.scan({ qr: second.qr })).trip).toMatchObject({
    basis: 'transfer',
    fareIdr: 0,
    pointsEarned: 0,
  });
});

test('a route is added, renamed and suspended, which stops its validator', async ({ page, server }) => {
  await signIn(page, { path: 'routes?networkCode=bali_bus' });
  await press(page, 'Add route');
  await fill(page, { Code: 'S9', Name: 'Sample Shuttle' });
  await finish(page, 'Add route');
  await press(row(page, 'S9'), 'Edit');
  await fill(page, { Name: 'Sample Night Shuttle', Colour: '#0072B2' });
  await finish(page, 'Save');
  await press(row(page, 'Sample Night Shuttle'), 'Suspend');
  const { qr } = (await server.validators('bali_bus')).find(({ routeCode }) => routeCode === 'S9');
  await finish(page, 'Suspend');
  await expect(row(page, 'S9')).toContainText('Suspended');

  const rider = await server.rider({ balances: { bali_bus: 10_000 } });
  await expect(rider.scan({ qr })).rejects.toMatchObject({ code: 'validator_revoked' });
});

test("a fare change starts at midnight in the network's zone, and a planned one can be dropped", async ({
  page,
  server,
}) => {
  server.clock.set('2059-03-10T09:00:00+08:00');
  await signIn(page, { path: 'fares?networkCode=bali_bus' });
  await press(page, 'Change a fare');
  await fill(page, { Fare: '5.000', 'Starts on': '2059-03-09' });
  await press(dialog(page), 'Review');
  await press(dialog(page), 'Change fare');
  await expect(dialog(page).getByRole('alert')).toContainText('That date has passed.');
  await fill(page, { 'Starts on': '2059-03-11' });
  await confirm(page, 'Rp5,000 from 00:00 WITA on Tuesday, 11 Mar 2059', 'Change fare');
  await expect(row(page, 'Rp5,000')).toContainText(/11 Mar 2059, 00:00 WITA.*Planned/);
  await expect(row(page, 'Rp4,400')).toContainText('In force');

  await press(page, 'Change a fare');
  await fill(page, { Route: { option: 'K1B' }, Fare: '9000', 'Starts on': '2059-03-11' });
  await confirm(page, 'route K1B will cost Rp9,000', 'Change fare');
  await press(row(page, 'Route K1B'), 'Drop');
  await finish(page, 'Drop');
  await expect(row(page, 'Route K1B')).toHaveCount(0);

  server.clock.advance(DAY_MS);
  await signIn(page, { path: 'fares?networkCode=bali_bus' });
  await expect(row(page, 'Rp5,000')).toContainText('In force');
  await expect(row(page, 'Rp4,400')).toContainText('Past');
  expect((await server.validators('bali_bus'))[0]).toMatchObject({ routeCode: 'K1B', fareIdr: 5000 });
});

test('a product goes on sale, changes price and goes off sale', async ({ page, server }) => {
  server.clock.set('2059-03-10T09:00:00+07:00');
  const rider = await server.rider();
  const onSale = async () =>
    (await rider.listFareProducts()).items.find(({ name }) => name === 'Sample Week');
  await signIn(page, { path: 'fare-products' });
  await press(page, 'Add product');
  await fill(page, {
    Name: 'Sample Week',
    'Multi-ride': true,
    'Runs for, in hours': '168',
    Price: 'Rp 30.000',
  });
  await press(dialog(page), 'Review');
  await expect(dialog(page)).toContainText('A multi-ride ticket needs 2 rides or more.');
  await fill(page, { Rides: '12' });
  await confirm(page, 'at Rp30,000: 12 rides within 7 days', 'Put on sale');
  await page.getByRole('link', { name: 'Sample Week' }).click();

  await press(page, 'Change price');
  await fill(page, { 'New price': '32000' });
  await confirm(page, 'will cost Rp32,000 from now', 'Change price');
  await press(page, 'Change price');
  await fill(page, { 'New price': '35000', 'Starts on': '2059-04-01' });
  await confirm(page, '00:00 WIB on Tuesday, 1 Apr 2059', 'Change price');
  await expect(page.getByRole('row')).toContainText([
    /Price/,
    /35,000.*Planned/,
    /32,000.*In force/,
    /30,000.*Past/,
  ]);
  await expect(figure(page, 'Price now')).toContainText('Rp32,000');
  expect(await onSale()).toMatchObject({ priceIdr: 32_000, rides: 12 });
  await press(page, 'Drop');
  await finish(page, 'Drop');
  await expect(row(page, 'Rp35,000')).toHaveCount(0);

  await press(page, 'Stop sale');
  await finish(page, 'Stop sale');
  expect(await onSale()).toBeUndefined();
});

test("a new validator's printed sign boards a rider until it is revoked", async ({ page, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  await signIn(page, { path: 'validators' });
  await press(page, 'Add validator');
  await fill(page, { Route: { option: '1A' }, 'Vehicle or stop': 'AB 0000 XX' });
  await finish(page, 'Add validator');
  await row(page, 'AB 0000 XX').getByRole('link', { name: 'Print' }).click();

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('article')).toContainText('AB 0000 XX');
  await expect(page.getByRole('navigation')).toBeHidden();
  const qr = await readQrOn(page.getByRole('article'));
  expect((await rider.scan({ qr })).trip).toMatchObject({ routeCode: '1A', validatorLabel: 'AB 0000 XX' });
  await page.emulateMedia({ media: null });

  await page.goBack();
  await press(row(page, 'AB 0000 XX'), 'Revoke');
  await finish(page, 'Revoke');
  await expect(row(page, 'AB 0000 XX')).toHaveCount(0);
  await press(page, 'Revoked');
  await expect(row(page, 'AB 0000 XX')).toContainText('WIB');
  await expect(rider.scan({ qr })).rejects.toMatchObject({ code: 'validator_revoked' });
});

test('long lists come a page at a time, and the sheets hold them all, four to a page', async ({
  page,
  server,
}) => {
  const admin = await server.admin();
  for (let number = 1; number <= 98; number += 1) {
    await admin.createValidator({ networkCode: 'bali_bus', routeCode: 'K1B', label: `Sample bus ${number}` });
  }
  await signIn(page, { path: 'validators?networkCode=bali_bus' });
  await expect(page.getByRole('link', { name: 'Print', exact: true })).toHaveCount(30);
  await press(page, 'Show more');
  await expect(page.getByRole('link', { name: 'Print', exact: true })).toHaveCount(60);

  await open(page, 'validators/sheet?networkCode=bali_bus');
  await expect(page.getByRole('article')).toHaveCount(104);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(26);
});
