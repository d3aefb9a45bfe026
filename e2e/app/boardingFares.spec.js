import { MINUTE_MS } from '@bus-ticket-running/rules';
import { buyTicket } from '../console/support.js';
import { answerCheckout, button, choice, openApp, question, shown } from '../support/app.js';
import {
  balanceOf,
  fareResult,
  openReady,
  otherPhoneOf,
  proof,
  ride,
  scan,
  sheet,
  tripsOf,
} from '../support/boarding.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const BALI_MORNING = '2059-03-10T07:00:00+08:00';

/** Moves the server's clock, and has the phone hear of it, as it would with any reply. */
async function later(page, server, minutes) {
  server.clock.advance(minutes * MINUTE_MS);
  const renewed = page.waitForResponse((reply) => reply.url().endsWith('/boarding/snapshot') && reply.ok());
  await page.reload();
  await renewed;
}

test('a ticket is used before the balance, until its last ride', async ({ page, camera, server }) => {
  const rider = await server.rider({ balances: { jogja_bus: 20_000 } });
  const buses = await server.validators('jogja_bus');
  const twoRides = { networkCode: 'jogja_bus', name: 'Two Rides', type: 'multi', rides: 2, validHours: 24 };
  const { id } = await (await server.admin()).createFareProduct({ ...twoRides, priceIdr: 6000 });
  const { ticket } = await rider.buyTicket({
    fareProductId: id,
    expectedPriceIdr: 6000,
    paidWith: 'balance',
  });
  await openApp(page, rider);

  await ride({ page, camera }, buses[0], [
    'One ride from your ticket',
    /Two Rides\s*1 ride left/,
    'Rp14,000',
  ]);
  await ride({ page, camera }, buses[1], ['+10 points', /Two Rides\s*0 rides left/, 'Rp14,000']);
  expect(await rider.getTicket({ id: ticket.id })).toMatchObject({ status: 'used', ridesLeft: 0 });
  await ride({ page, camera }, buses[2], ['Standard fare', 'Rp10,500']);
});

test('a Bali transfer is free at 89 minutes and paid at 91, and the day is capped', async ({
  page,
  camera,
  server,
}) => {
  server.clock.set(BALI_MORNING);
  const rider = await server.rider({ balances: { bali_bus: 50_000 } });
  const buses = await server.validators('bali_bus');
  const phone = { page, camera };
  await openApp(page, rider);

  await ride(phone, buses[0], ['Standard fare', 'Free transfer until 08:30 WITA', 'Rp45,600']);
  const [first] = await tripsOf(rider);
  server.clock.set(first.boardedAt);
  await later(page, server, 89);
  await ride(phone, buses[1], ['No charge', 'Free transfer until 08:30 WITA', 'Rp45,600']);
  server.clock.set(first.boardedAt);
  await later(page, server, 91);
  await ride(phone, buses[2], ['Standard fare', 'Rp41,200']);
  await later(page, server, 120);
  await ride(phone, buses[3], ['Standard fare', 'Rp36,800']);
  await later(page, server, 120);
  await ride(phone, buses[4], ['No charge', 'Daily cap reached', '+10 points', 'Rp36,800']);
});

test('a family of four boards on one phone and changes bus for free', async ({ page, camera, server }) => {
  server.clock.set(BALI_MORNING);
  const rider = await server.rider({ balances: { bali_bus: 30_000 } });
  const [bus, nextBus] = await server.validators('bali_bus');
  const riders = (count) => proof(page).getByRole('img', { name: `${count} riders` });
  await openApp(page, rider);

  await scan({ page, camera }, bus, { riders: 3 });
  await expect(riders(3)).toBeVisible();
  await expect(fareResult(page)).toContainText(/Rp13,200.*2 companions × Rp4,400\s*Rp8,800/);
  await button(page, 'Add companions').click();
  await choice(page, '2 companions').click();
  await expect(button(page, 'Add 2 for Rp8,800')).toBeVisible();
  await expectAccessible(page);
  await choice(page, '1 companion').click();
  await button(page, 'Add 1 for Rp4,400').click();
  await expect(riders(4)).toBeVisible();
  await expect(fareResult(page)).toContainText(/Rp17,600\s*\+10 points.*Rp12,400/);
  await button(page, 'Done').click();

  await later(page, server, 40);
  await scan({ page, camera }, nextBus, { riders: 2 });
  await button(page, 'Add companions: 2 transfer free').click();
  await button(page, 'Add 2 for free').click();
  await expect(riders(4)).toBeVisible();
  await expect(fareResult(page)).toContainText(/No charge.*3 companions, free transfer.*Rp12,400/);
  await expect(shown(page, /short of another fare/)).toHaveCount(0);
  expect((await rider.getMe()).points).toBe(20);

  // The rider's city is Jogja.
  await button(page, 'Done').click();
  await button(page, 'Top up').click();
  await expect(choice(page, 'Bali')).toBeChecked();
  await button(page, 'Back').click();
  await later(page, server, 51);
  await expect(shown(page, 'Your Bali balance is Rp5,200 short of another fare for 4.')).toBeVisible();
});

test('a party stays chosen while its transfer runs, and is asked before it pays again', async ({
  page,
  camera,
  server,
}) => {
  server.clock.set(BALI_MORNING);
  const rider = await server.rider({ balances: { bali_bus: 30_000, jogja_bus: 10_000 } });
  const [[bus, nextBus], [jogjaBus]] = [
    await server.validators('bali_bus'),
    await server.validators('jogja_bus'),
  ];
  await openReady(page, rider);
  await ride({ page, camera }, bus, ['Rp8,800'], { riders: 2 });

  await camera.showNothing();
  await button(page, 'Scan to Board').click();
  await expect(choice(page, '2 riders')).toBeChecked();
  await expect(
    shown(page, 'Still 2 of you. Your companion transfers free in Bali until 08:30 WITA.'),
  ).toBeVisible();
  await camera.showQr(jogjaBus.qr);
  await expect(sheet(page, 'The fare has changed')).toContainText(/Riders\s*2\s*Fare\s*Rp7,000/);
  await button(page, 'Close').click();
  await camera.showQr(nextBus.qr);
  await expect(fareResult(page)).toContainText(/No charge.*1 companion, free transfer/);
  expect(await balanceOf(rider, 'jogja_bus')).toBe(10_000);
  await button(page, 'Done').click();

  await camera.showNothing();
  await later(page, server, 91);
  await button(page, 'Scan to Board').click();
  await expect(choice(page, '1 rider')).toBeChecked();
});

test('a transfer that ends during a top-up is asked again at the new fare', async ({
  page,
  camera,
  server,
}) => {
  server.clock.set(BALI_MORNING);
  const rider = await server.rider({ balances: { bali_bus: 10_000 } });
  const [bus, nextBus] = await server.validators('bali_bus');
  await rider.scan({ qr: bus.qr });
  await rider.moveMoney({ fromNetworkCode: 'bali_bus', toNetworkCode: 'jogja_bus', amountIdr: 4800 });
  server.clock.advance(88 * MINUTE_MS);
  await openReady(page, rider);

  await scan({ page, camera }, nextBus, { riders: 2 });
  await button(sheet(page, 'Top up needed'), 'Top up').click();
  await button(page, 'Continue').click();
  await button(question(page), 'Go to checkout').click();
  await answerCheckout(page);
  await button(page, 'Done').click();
  await expect(sheet(page, 'Ready to board')).toContainText('Rp4,400');
  server.clock.advance(3 * MINUTE_MS);
  // The phone's clock has not moved, but no scan is dated before its last contact.
  await rider.getBoardingSnapshot();

  await button(page, 'Board this bus').click();
  await expect(sheet(page, 'The fare has changed')).toContainText(/Riders\s*2\s*Fare\s*Rp8,800/);
  await expectAccessible(page);
  expect(await balanceOf(rider, 'bali_bus')).toBe(10_800);
  await button(page, 'Board for Rp8,800').click();
  await expect(fareResult(page)).toContainText(/Rp8,800.*Bali balance\s*Rp2,000/);
});

test('"move and board" covers the owed ride that the money pays first', async ({ page, camera, server }) => {
  const rider = await server.rider({ balances: { bali_bus: 20_000 } });
  const [bus, nextBus] = await server.validators('jogja_bus');
  await rider.scan({ qr: bus.qr, queued: true });
  await openReady(page, rider);

  await scan({ page, camera }, nextBus);
  await expect(sheet(page, 'Top up needed')).toContainText(
    /Fare\s*Rp3,500\s*Owed from before\s*Rp3,500\s*Jogja balance\s*Rp0\s*Short by\s*Rp7,000/,
  );
  await button(page, 'Move Rp7,000 from Bali and board').click();
  await expect(proof(page)).toContainText('Boarded');
  expect(await rider.getPass()).toMatchObject({ totalIdr: 13_000, owedIdr: 0 });
});

test('a companion that the balance does not cover can be paid from the other network', async ({
  page,
  camera,
  server,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000, bali_bus: 10_000 } });
  const [bus] = await server.validators('jogja_bus');
  await openReady(page, rider);

  await scan({ page, camera }, bus);
  await button(page, 'Add companions').click();
  await choice(page, '2 companions').click();
  await button(page, 'Move Rp500 from Bali and add').click();
  await expect(fareResult(page)).toContainText(/Rp10,500.*Jogja balance\s*Rp0/);
  expect(await balanceOf(rider, 'bali_bus')).toBe(9500);
});

test('a day ticket on another phone can be left there, or moved here', async ({ page, camera, server }) => {
  const oldPhone = await server.rider({ balances: { jogja_bus: 20_000 } });
  const buses = await server.validators('jogja_bus');
  await buyTicket(oldPhone, 'jogja_bus', 'day');
  await oldPhone.scan({ qr: buses[0].qr });
  await openApp(page, await otherPhoneOf(server, oldPhone));

  await scan({ page, camera }, buses[0]);
  await expect(sheet(page, 'Already boarded')).toContainText('A proof shows only on the phone that scanned.');
  await expect(button(page, 'Show proof')).toHaveCount(0);
  await button(page, 'Close').click();

  await camera.showQr(buses[1].qr);
  await button(page, 'Pay for this ride instead').click();
  await expect(fareResult(page)).toContainText(/Standard fare.*Rp4,500/);
  await button(page, 'Done').click();

  await scan({ page, camera }, buses[2]);
  await button(page, 'Move it here and board').click();
  await expect(fareResult(page)).toContainText(/Covered by your ticket.*Rp4,500/);
});

test("a student's proof tells the crew which card to ask for", async ({ page, camera, server }) => {
  server.clock.set(BALI_MORNING);
  const rider = await server.rider({ balances: { bali_bus: 10_000 } });
  await (await server.admin()).grantConcession({ userId: rider.id, kind: 'student', lastDate: '2059-06-30' });
  await openReady(page, rider);

  await scan({ page, camera }, (await server.validators('bali_bus'))[0]);
  await expect(proof(page)).toContainText('Pelajar');
  await expect(fareResult(page)).toContainText(/Concession fare\s*Rp2,000/);
});
