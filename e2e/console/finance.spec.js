import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { expect, test } from '../support/fixtures.js';
import { busyMorning, buyTicket, figure, open, press, row, signIn } from './support.js';

const cellsOf = (page, heading) =>
  page
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader', { name: heading, exact: true }) })
    .getByRole('cell');

test('the finance report and its CSV agree with the day, to the rupiah', async ({ page, server }) => {
  const { rider } = await busyMorning(server);
  const kept = await buyTicket(rider, 'jogja_bus', 'multi', 'checkout');
  const returned = await buyTicket(rider, 'jogja_bus', 'single', 'checkout');
  for (const { payment } of [kept, returned]) await server.webhook(payment);
  await rider.refundTicket({ id: (await rider.getPayment(returned.payment)).refId });

  await signIn(page);
  await expect(figure(page.getByRole('region', { name: 'Jogja' }), 'Sales')).toContainText('Rp41,000');
  await expect(figure(page.getByRole('region', { name: 'Bali' }), 'Held for riders')).toContainText(
    'Rp18,000',
  );

  await open(page, 'finance');
  await expect(page.getByLabel('From', { exact: true })).toHaveValue('2059-03-01');
  await expect(figure(page, 'Jogja owes Bali')).toContainText('Rp30,000');
  const day =
    'Rp0 +Rp100,000 Rp0 Rp0 −Rp30,000 −Rp14,000 Rp0 Rp0 Rp0 Rp0 Rp0 Rp0 Rp0 Rp56,000 Rp30,500 −Rp3,500 Rp0 Rp30,000 0 0 Rp41,000';
  await expect(cellsOf(page, '10 Mar')).toHaveText(day.split(' '));
  await expect(
    page.getByRole('img', { name: 'Top-ups and sales' }).locator('.recharts-rectangle'),
  ).toHaveCount(2);

  await press(page, 'Monthly');
  await press(page, 'Bali');
  await press(page, 'This year');
  await expect(page.getByRole('rowheader')).toHaveText(['Jan 2059', 'Feb 2059', 'Mar 2059', 'Total']);
  await expect(figure(page, 'Jogja owes Bali')).toContainText('Rp30,000');

  const downloading = page.waitForEvent('download');
  await press(page, 'Download CSV');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('finance-bali_bus-2059-01-01-to-2059-03-10.csv');
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toMatch(/^\uFEFFNetwork,/);
  expect(parse(text, { bom: true, columns: true }).at(-1)).toMatchObject({
    'Moved in (IDR)': '30000',
    'Tickets from balance (IDR)': '-12000',
    'Closing balance (IDR)': '18000',
  });

  await page.getByLabel('From', { exact: true }).fill('2057-01-01');
  await expect(page.getByRole('alert')).toContainText('by a year at most');

  await open(page, 'takings');
  await expect(cellsOf(page, 'Tickets, Jogja')).toHaveText(['2', 'Rp30,500', '−Rp3,500', 'Rp0', 'Rp27,000']);
  await expect(figure(page, 'Net takings')).toContainText('Rp127,000');
  await open(page, 'payments');
  await page.getByLabel('Reference').fill(` ${returned.payment.providerRef} `);
  await expect(page.getByRole('row')).toHaveCount(2);
  await row(page, 'Rp3,500').getByRole('link', { name: 'Ticket' }).click();
  await expect(row(page, 'The rider returned the ticket')).toContainText('Rp3,500');
});

test('ridership counts people by route and local hour, and names nobody', async ({ page, server }) => {
  const { jogja } = await busyMorning(server);
  await signIn(page, { path: 'ridership' });
  await expect(figure(page, 'People boarding')).toContainText(/4From 2 scans/);
  await expect(figure(page, 'Busiest hour')).toContainText('07:00 WIB');
  await expect(cellsOf(page, jogja[1].routeCode).nth(1 + 7)).toHaveText('3');
  await expect(page.getByRole('main')).not.toContainText('Sample Rider');
  await press(page, 'Bali');
  await expect(figure(page, 'Busiest hour')).toContainText('08:00 WITA');
  await press(page, 'Last month');
  await expect(page.getByText('Nobody boarded in this period.')).toBeVisible();
});

test('payments are filtered by network and status', async ({ page, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  const { payment } = await rider.startTopUp({ networkCode: 'bali_bus', amountIdr: 20_000 });
  await server.webhook(payment, 'failed');
  await signIn(page, { path: 'payments' });
  await expect(row(page, 'Rp50,000')).toContainText('Paid');
  await press(page, 'Jogja');
  await expect(row(page, 'Rp20,000')).toHaveCount(0);
  await page.getByLabel('Status').selectOption('Failed');
  await expect(page.getByText('No payment matches')).toBeVisible();
  await press(page, 'All');
  await row(page, 'Rp20,000').getByRole('link', { name: 'Top-up' }).click();
  await expect(page.getByText('Declined')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Refund' })).toBeDisabled();
});

test('the books check passes, then names a balance that was changed by hand', async ({ page, server }) => {
  const { rider } = await busyMorning(server);
  await signIn(page, { path: 'books' });
  await expect(page.getByRole('alert')).toContainText('The books balance');
  await server.db.updateTable('passAccounts').set({ balanceIdr: 1 }).where('userId', '=', rider.id).execute();
  await press(page, 'Check again');
  await expect(page.getByRole('alert')).toContainText('The books do not balance');
  await expect(row(page, 'Each balance is the sum')).toContainText(rider.id);
});
