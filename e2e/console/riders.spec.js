import { expect, expectAccessible, test } from '../support/fixtures.js';
import {
  busyMorning,
  buyTicket,
  confirm,
  dialog,
  figure,
  fill,
  finish,
  open,
  oweARide,
  PHONE,
  press,
  row,
  signIn,
} from './support.js';

const totalOf = async (rider) => (await rider.getPass()).totalIdr;

async function reviewCashTopUp(page, amount) {
  await press(page, 'Cash top-up');
  await fill(page, { Amount: amount });
  await press(dialog(page), 'Review');
}

test('staff on a phone find a rider, take cash and grant a concession, and no more', async ({
  server,
  openDevice,
}) => {
  server.clock.set('2059-03-10T09:00:00+07:00');
  const rider = await server.rider({ identifier: '+62 812-0000-0001' });
  const staff = await server.operator('staff');
  const { page } = await openDevice(PHONE);
  await signIn(page, { as: staff.credentials });
  await press(page, 'Menu');
  await page.getByRole('link', { name: 'Riders' }).click();

  await page.getByLabel('Phone or e-mail').fill('0812 0000 0002');
  await press(page, 'Find rider');
  await expect(page.getByRole('alert')).toContainText('No rider signs in with that');
  await page.getByLabel('Phone or e-mail').fill('081200000001');
  await press(page, 'Find rider');
  await expect(page.getByRole('tab')).toHaveText(['Tickets']);
  await expect(page.getByRole('button', { name: 'Adjust balance' })).toHaveCount(0);

  await reviewCashTopUp(page, '5.000');
  await expect(dialog(page).getByLabel('Amount')).toHaveAccessibleDescription(
    'Enter Rp10,000 to Rp1,000,000.',
  );
  await fill(page, { Amount: '50.000' });
  await dialog(page).getByRole('button', { name: 'Review' }).dblclick();
  await expect(dialog(page)).toContainText('Have you received Rp50,000 in cash?');
  await expectAccessible(page);
  expect(await totalOf(rider)).toBe(0);
  await finish(page, 'Cash received');
  await expect(figure(page, 'Jogja')).toContainText('Rp50,000');
  const { items: payments } = await (await server.admin()).listAllPayments();
  expect(payments).toMatchObject([{ amountIdr: 50_000, method: 'counter', recordedByName: 'Sample staff' }]);

  await press(page, 'Grant concession');
  await fill(page, { 'Last day': '2059-06-30' });
  await finish(page, 'Grant concession');
  await expect(page.getByText('Student concession through 30 Jun 2059.')).toBeVisible();
  const [validator] = await server.validators('jogja_bus');
  expect((await rider.scan({ qr: validator.qr })).trip.fareIdr).toBe(60);
  await press(page, 'End concession');
  await finish(page, 'End concession');
  await expect(page.getByText('No concession')).toBeVisible();
});

test('cash whose reply is lost is counted once, even across a reload and a sign-out', async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  await signIn(page, { path: `riders/${rider.id}` });
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/top-ups', loseReply, { times: 2 });

  await reviewCashTopUp(page, '50000');
  await press(dialog(page), 'Cash received');
  await expect(dialog(page).getByRole('alert')).toContainText('No answer came');
  await expect(dialog(page).getByLabel('Amount')).toBeHidden();
  const failedAgain = page.waitForEvent('requestfailed');
  await press(dialog(page), 'Try again');
  await failedAgain;

  await page.reload();
  await press(page, 'Sign out');
  await expect(page.getByLabel('E-mail')).toBeVisible();
  await signIn(page, { path: `riders/${rider.id}` });
  await press(page, 'Cash top-up');
  await expect(dialog(page)).toContainText('Rp50,000');
  await finish(page, 'Try again');
  expect(await totalOf(rider)).toBe(50_000);

  // The same amount again is a new top-up.
  await reviewCashTopUp(page, '50000');
  await finish(page, 'Cash received');
  await expect(figure(page, 'Total')).toContainText('Rp100,000');
});

test('cash with no answer can be called off, unless it was recorded', async ({ page, server }) => {
  const rider = await server.rider();
  await signIn(page, { path: `riders/${rider.id}` });
  await page.route('**/top-ups', (route) => route.abort(), { times: 1 });
  await reviewCashTopUp(page, '50000');
  await press(dialog(page), 'Cash received');
  await press(dialog(page), 'Call it off');
  await expect(dialog(page).getByRole('alert')).toContainText('nothing was done');
  expect(await totalOf(rider)).toBe(0);

  await page.route('**/top-ups', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(dialog(page), 'Cash received');
  await finish(page, 'Call it off');
  await expect(page.getByText('That had already gone through.')).toBeVisible();
  expect(await totalOf(rider)).toBe(50_000);
});

test('an adjustment that is refused keeps what was typed, and one that passes is audited', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  await signIn(page, { path: `riders/${rider.id}` });
  await press(page, 'Adjust balance');
  await press(dialog(page), 'Review');
  await expect(dialog(page).getByLabel('Amount')).toHaveAccessibleDescription(/^Enter whole rupiah/);
  await fill(page, { 'Take off': true, Amount: '20,000', Reason: 'Counted twice' });
  await press(dialog(page), 'Review');
  await press(dialog(page), 'Adjust balance');
  await expect(dialog(page).getByRole('alert')).toContainText('The balance is too low');
  await expect(dialog(page).getByLabel('Reason')).toHaveValue('Counted twice');
  await fill(page, { Amount: '2,000' });
  await confirm(page, 'Take Rp2,000 off the Jogja balance of Sample Rider?', 'Adjust balance');
  await expect(row(page, 'Counted twice')).toContainText(/−Rp2,000.*Rp8,000/);

  await open(page, 'audit');
  await expect(row(page, 'Adjust balance')).toContainText(/Admin.*Counted twice/);
  await row(page, 'Adjust balance').getByRole('link').click();
  await expect(figure(page, 'Total')).toContainText('Rp8,000');
});

test("a rider's history is in each network's zone; a ticket, a ride and a top-up are refunded", async ({
  page,
  server,
}) => {
  const { rider } = await busyMorning(server);
  await buyTicket(rider, 'jogja_bus', 'multi');
  await signIn(page, { path: `riders/${rider.id}` });
  await expect(row(page, 'Moved out')).toContainText('10 Mar 2059, 06:50 WIB');
  await expect(row(page, 'Moved in')).toContainText('10 Mar 2059, 07:50 WITA');
  await press(page, 'Bali');
  await expect(row(page, 'Moved out')).toHaveCount(0);
  await page.getByLabel('Month').selectOption('March 2059');
  await expect(row(page, 'Moved in')).toBeVisible();
  await expect(figure(page, 'Jogja')).toContainText('Rp29,000');

  await page.getByRole('tab', { name: 'Tickets' }).click();
  await expect(row(page, 'Bali 24 Hours').getByRole('button')).toHaveCount(0);
  await press(row(page, 'Jogja 10 Rides'), 'Refund');
  await fill(page, { Reason: 'Bought by mistake' });
  await confirm(page, 'Rp27,000 goes back to the balance', 'Refund');
  await expect(figure(page, 'Jogja')).toContainText('Rp56,000');

  await page.getByRole('tab', { name: 'Trips' }).click();
  await press(row(page, '2 companions'), 'Refund');
  await fill(page, { Reason: 'The bus broke down' });
  await confirm(page, 'Rp10,500 goes back to the Jogja balance. Its 10 points are taken back.', 'Refund');
  await expect(figure(page, 'Jogja')).toContainText('Rp66,500');
  await expect(figure(page, 'Points')).toContainText('20');

  await page.getByRole('tab', { name: 'Payments' }).click();
  await page.getByRole('link', { name: 'Top-up' }).click();
  await press(page, 'Refund');
  await fill(page, { Amount: '60.000', Reason: 'Leaving Jogja' });
  await confirm(page, 'Take Rp60,000 off the Jogja balance', 'Refund');
  await expect(figure(page, 'Refunded')).toContainText('Rp60,000');
  expect(await totalOf(rider)).toBe(6500 + 18_000);
});

test('a reported problem is answered with a refund, and an owed ride is written off', async ({
  page,
  server,
}) => {
  const { rider, jogja } = await busyMorning(server);
  const debtor = await oweARide(server, jogja[2]);
  await signIn(page);
  await expect(figure(page, 'Problems to answer')).toContainText('1');
  await page.getByRole('link', { name: 'See problems to answer' }).click();
  await press(row(page, 'The bus was full and left <b>without</b> me.'), 'Answer');
  await fill(page, { Reply: 'Sorry about that.', 'Refund the ride': true });
  await confirm(page, 'Rp3,500 goes back', 'Send answer');
  await expect(page.getByText('No report is waiting')).toBeVisible();
  await press(page, 'Refunded');
  await expect(row(page, 'Sorry about that.')).toBeVisible();
  expect(await totalOf(rider)).toBe(59_500 + 18_000);

  await open(page, 'owed-rides');
  await press(row(page, 'Rp3,500'), 'Write off');
  await fill(page, { Reason: 'Goodwill' });
  await confirm(page, 'The Rp3,500 owed is written off.', 'Write off');
  await expect(page.getByText('Every ride is paid for.')).toBeVisible();
  expect((await debtor.getPass()).owedIdr).toBe(0);
});

test('a report shows that its trip has already been refunded', async ({ page, server }) => {
  await busyMorning(server);
  const admin = await server.admin();
  const [{ tripId }] = (await admin.listProblems()).items;
  await admin.refundTrip({ id: tripId, reason: 'Asked at the counter' });
  await signIn(page);
  await page.getByRole('link', { name: 'See problems to answer' }).click();
  await expect(row(page, 'The bus was full')).toContainText('Refunded');
  await press(row(page, 'The bus was full'), 'Answer');
  await fill(page, { Reply: 'The fare is back.' });
  await confirm(page, 'nothing more is refunded', 'Send answer');
  await press(page, 'Refunded');
  await expect(row(page, 'The fare is back.')).toBeVisible();
});
