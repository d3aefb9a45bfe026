import { DAY_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { buyTicket } from '../console/support.js';
import { button, choice, field, openApp, openTab, question, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

test('Trip History lists days with their totals, by network, and pages without gaps', async ({
  page,
  server,
}) => {
  server.clock.set('2059-03-10T07:00:00+07:00');
  const rider = await server.rider({ balances: { jogja_bus: 200_000, bali_bus: 10_000 } });
  const [[jogjaBus], [baliBus]] = [await server.validators('jogja_bus'), await server.validators('bali_bus')];
  await openApp(page, rider, 'pass');
  await button(page, /Trip History/).click();
  await expect(shown(page, 'No trips yet')).toBeVisible();
  await page.goto('/health');

  for (let rides = 0; rides < 34; rides += 1) {
    await rider.scan({ qr: jogjaBus.qr });
    server.clock.advance(6 * MINUTE_MS);
  }
  server.clock.advance(DAY_MS);
  await rider.scan({ qr: baliBus.qr, companions: 1 });
  await openApp(page, rider, 'trips');

  const trips = page.getByTestId('trip');
  await expect(trips.first()).toContainText(/11:24 WITA · Bali.*2 riders.*Rp8,800.*\+10 points/);
  await expect(shown(page, '1 ride · Rp8,800 · +10 points')).toBeVisible();
  await expect(shown(page, '34 rides · Rp119,000 · +340 points')).toBeVisible();
  await expectAccessible(page);
  await expect(async () => {
    await trips.last().scrollIntoViewIfNeeded();
    await expect(trips.last()).toContainText('07:00 WIB', { timeout: 200 });
  }).toPass();
  expect(new Set(await trips.allInnerTexts()).size).toBe(35);

  await choice(page, 'Bali').click();
  await expect(trips).toHaveCount(1);
});

test('a reported trip is answered and refunded, and the points history adds up', async ({ page, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 20_000 } });
  const [bus, nextBus] = await server.validators('jogja_bus');
  await rider.scan({ qr: bus.qr });
  await rider.scan({ qr: nextBus.qr, companions: 1 });
  await openApp(page, rider, 'trips');

  await page.getByTestId('trip').first().click();
  await expect(shown(page, nextBus.routeName)).toBeVisible();
  await expect(shown(page, '1 companion × Rp3,500')).toBeVisible();
  await button(page, /Report a problem/).click();
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert')).toHaveText('Choose one.');
  await choice(page, 'I did not ride').click();
  await field(page, 'Details (optional)').fill('The bus left <b>without</b> us.');
  await button(page, 'Back').click();
  await button(question(page), 'Keep editing').click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Waiting')).toBeVisible();
  await expect(shown(page, 'The bus left <b>without</b> us.')).toBeVisible();

  const admin = await server.admin();
  const [problem] = (await admin.listProblems()).items;
  await admin.answerProblem({ id: problem.id, reply: 'Sorry. The fare is back.', refund: true });
  await expect(shown(page, 'Sorry. The fare is back.')).toBeVisible();
  await expect(button(page, 'Show proof')).toHaveCount(0);
  await expectAccessible(page);

  await page.goto('/app/inbox');
  await expect(
    shown(page, `Rp7,000 for route ${nextBus.routeCode} is back in your Jogja balance.`),
  ).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await button(page, /10 points/).click();
  await button(page, 'Points history').click();
  await expect(page.getByTestId('points-balance')).toHaveText('10');
  await expect(page.getByTestId('points-entry')).toHaveText([
    /Ride cancelled.*−10\s*10 points/,
    /Bus ride.*\+10\s*20 points/,
    /Bus ride.*\+10\s*10 points/,
  ]);
  await expectAccessible(page);
});

test("trips around midnight stand under their network's own day, each day once", async ({ page, server }) => {
  server.clock.set('2059-03-11T00:00:00+08:00');
  const rider = await server.rider({ balances: { jogja_bus: 10_000, bali_bus: 10_000 } });
  const [[jogjaBus], [baliBus]] = [await server.validators('jogja_bus'), await server.validators('bali_bus')];
  await rider.scan({ qr: baliBus.qr });
  await rider.scan({ qr: jogjaBus.qr });
  server.clock.advance(63 * MINUTE_MS);
  await rider.scan({ qr: jogjaBus.qr });
  await openApp(page, rider, 'trips');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([/11 Mar/, /10 Mar/]);
  await expect(page.getByTestId('trip')).toHaveText([/00:03 WIB/, /00:00 WITA/, /23:00 WIB/]);
});

test('a written-off ride, and one that went back onto its ticket, do not read as money refunded', async ({
  page,
  server,
}) => {
  const rider = await server.rider({ balances: { bali_bus: 37_000 } });
  const [[jogjaBus], [baliBus]] = [await server.validators('jogja_bus'), await server.validators('bali_bus')];
  await buyTicket(rider, 'bali_bus', 'multi');
  const returned = await rider.scan({ qr: baliBus.qr });
  const owed = await rider.scan({ qr: jogjaBus.qr, companions: 1, queued: true });
  const admin = await server.admin();
  const { problem } = await rider.reportProblem({ id: owed.trip.id, kind: 'did_not_ride' });
  await admin.answerProblem({ id: problem.id, reply: 'We are sorry.', refund: true });
  await admin.refundTrip({ id: returned.trip.id, reason: 'The bus broke down' });
  await openApp(page, rider, 'trips');

  for (const [status, explained] of [
    ['Written off', 'Written off, never charged'],
    ['Back on ticket', 'The ride went back onto its ticket.'],
  ]) {
    await page.getByTestId('trip').filter({ hasText: status }).click();
    await expect(shown(page, explained)).toBeVisible();
    await expect(shown(page, /Refunded/)).toHaveCount(0);
    await button(page, 'Back').click();
  }
});
