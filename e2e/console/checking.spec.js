import { writePendingProofQr, writeProofQr } from '@bus-ticket-running/contract';
import { MINUTE_MS, RIDE_LENGTH_MS } from '@bus-ticket-running/rules';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { buyTicket, dialog, fill, PHONE, press, signIn } from './support.js';

test.use(PHONE);

const verdict = (page) => page.getByRole('dialog').getByRole('heading');

async function startChecking(page, server) {
  await signIn(page, { as: (await server.operator('staff')).credentials });
  await press(page, 'Nyalakan kamera · Start');
}

async function typeCode(page, text) {
  await page.getByLabel('Kode · Code').fill(text);
  await page.keyboard.press('Enter');
}

async function next(page, camera) {
  await camera.showNothing();
  await press(page, 'Berikutnya · Next');
}

test('a live proof is boarded; an old, altered or foreign code is not', async ({ page, server, camera }) => {
  server.clock.set('2059-03-10T07:00:00+08:00');
  const rider = await server.rider({ balances: { bali_bus: 50_000 } });
  const [validator] = await server.validators('bali_bus');
  const { trip } = await rider.scan({ qr: validator.qr, companions: 3 });
  const proofNow = (session = rider.session) => writeProofQr(session, trip.id, server.clock.now());
  await startChecking(page, server);

  await camera.showQr(proofNow());
  await expect(verdict(page)).toHaveText('Sudah naik Boarded');
  await expect(dialog(page)).toContainText(/4 orang 4 people.*Bali K1B.*07:00 WITA/);
  await expectAccessible(page);
  await next(page, camera);

  await camera.showQr((await server.validators('bali_bus'))[1].qr);
  await press(page, 'Ini bus saya · My bus');
  await camera.showQr(proofNow());
  await expect(verdict(page)).toHaveText('Rute lain Another route');
  await next(page, camera);

  server.clock.advance(MINUTE_MS);
  const picture = proofNow();
  server.clock.advance(2 * MINUTE_MS);
  await camera.showQr(picture);
  await expect(verdict(page)).toHaveText('Kedaluwarsa Expired');
  await expect(dialog(page)).toContainText('This is an old picture.');
  await expectAccessible(page);
  await next(page, camera);

  await camera.showQr(proofNow({ ...rider.session, scanKey: '00'.repeat(32) }));
  await expect(verdict(page)).toHaveText('Tidak sah Not valid');
  await next(page, camera);

  await camera.showQr('https://example.test/menu');
  await expect(dialog(page)).toContainText('This is not one of our codes.');
  await next(page, camera);

  await press(page, 'Menu');
  await page.getByRole('link', { name: 'Riders' }).click();
  await expect.poll(camera.isFilming).toBe(false);
});

test('checking a pending offline ride settles it, once', async ({ page, server, camera }) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [validator] = await server.validators('jogja_bus');
  await startChecking(page, server);
  const queued = rider.signScan({ qr: validator.qr }, server.clock.now());
  await camera.showQr(writePendingProofQr(rider.session, queued, server.clock.now()));
  await expect(verdict(page)).toHaveText('Sudah naik Boarded');
  expect((await rider.getPass()).totalIdr).toBe(6500);

  const { idempotencyKey, body } = queued;
  expect(await rider.scan({ ...body, queued: 'true' }, { idempotencyKey })).toMatchObject({
    status: 'ok',
    balanceIdr: 6500,
  });
});

test("a ticket's QR is not boarded until staff take the ride on their bus", async ({
  page,
  server,
  camera,
}) => {
  const [first, second] = await server.validators('jogja_bus');
  const holders = [];
  for (const type of ['multi', 'single', 'day']) {
    const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
    holders.push({ rider, ...(await buyTicket(rider, 'jogja_bus', type)) });
  }
  const [multi, single, day] = holders;
  await startChecking(page, server);

  await camera.showQr(multi.ticket.qrToken);
  await expect(verdict(page)).toHaveText('Belum naik Not boarded');
  await expectAccessible(page);
  await press(page, 'Pakai tiket · Take the ride');
  await fill(page, { "Kode bus ini · This bus's code": first.shortCode.toLowerCase() });
  await press(dialog(page), 'Review');
  await press(dialog(page), 'Pakai · Take');
  await expect(verdict(page)).toHaveText('Sudah naik Boarded');
  expect((await multi.rider.getTicket(multi.ticket)).ridesLeft).toBe(9);
  await next(page, camera);

  // The bus is remembered, until its own sign or another's is scanned.
  await camera.showQr(single.ticket.qrToken);
  await press(page, 'Pakai tiket · Take the ride');
  await expect(dialog(page)).toContainText(first.label);
  await press(dialog(page), 'Pakai · Take');
  await expect(verdict(page)).toHaveText('Sudah naik Boarded');
  await next(page, camera);

  await camera.showQr(second.qr);
  await press(page, 'Ini bus saya · My bus');
  await camera.showQr(day.ticket.qrToken);
  await press(page, 'Pakai tiket · Take the ride');
  await press(dialog(page), 'Pakai · Take');
  await expect(verdict(page)).toHaveText('Sudah naik Boarded');
  expect((await day.rider.listTrips()).items).toMatchObject([
    { validatorId: second.id, basis: 'day_ticket' },
  ]);
  await next(page, camera);

  await camera.showQr(single.ticket.qrToken);
  await expect(verdict(page)).toHaveText('Sedang naik Ride under way');
  await next(page, camera);

  server.clock.advance(RIDE_LENGTH_MS);
  await typeCode(page, single.ticket.qrToken);
  await expect(dialog(page)).toContainText('This ticket has no rides left.');
});

test("a ticket's QR shows its ride under way, and gives another only at the cost of a ride", async ({
  page,
  server,
  camera,
}) => {
  const [bus] = await server.validators('bali_bus');
  const rider = await server.rider({ balances: { bali_bus: 50_000 } });
  const { ticket } = await buyTicket(rider, 'bali_bus', 'multi');
  await rider.scan({ qr: bus.qr });
  await startChecking(page, server);
  await typeCode(page, bus.shortCode);
  await press(page, 'Ini bus saya · My bus');

  await camera.showQr(ticket.qrToken);
  await expect(verdict(page)).toHaveText('Sedang naik Ride under way');
  await expect(dialog(page)).toContainText(/Bali K1B.*Rides left\s*9/);
  await expectAccessible(page);
  await press(page, 'Pakai lagi · Take another');
  await press(dialog(page), 'Pakai · Take');
  await expect(dialog(page)).toContainText('already boarded this route, so no ride was taken');

  server.clock.advance(10 * MINUTE_MS);
  await press(dialog(page), 'Pakai · Take');
  await expect(verdict(page)).toHaveText('Sudah naik Boarded');
  await expect(dialog(page)).toContainText(/Rides left\s*8/);
});

test('a revoked sign and a typed BIB number are named', async ({ page, server, camera }) => {
  const [sign] = await server.validators('jogja_bus');
  await (await server.admin()).revokeValidator({ id: sign.id });
  await startChecking(page, server);
  await camera.showQr(sign.qr);
  await expect(dialog(page)).toContainText('This sign was revoked');
  await expect(dialog(page).getByRole('button')).toHaveText(['Berikutnya · Next']);
  await next(page, camera);

  await typeCode(page, '10K-0001');
  await expect(verdict(page)).toHaveText('Belum diperiksa Not checked');
  await expect(dialog(page)).toContainText('This looks like a BIB number.');
});

test('no signal gives no verdict; a denied camera explains itself', async ({
  page,
  context,
  server,
  camera,
}) => {
  await camera.deny();
  await startChecking(page, server);
  await expect(page.getByRole('status')).toContainText('Allow the camera');
  await typeCode(page, 'typed by a handheld scanner');
  await expect(verdict(page)).toHaveText('Tidak sah Not valid');
  await next(page, camera);

  await camera.allow();
  await press(page, 'Coba lagi · Try again');
  await expect(page.getByRole('status', { name: 'Looking for a code' })).toBeVisible();
  await context.setOffline(true);
  await camera.showQr('anything');
  await expect(verdict(page)).toHaveText('Belum diperiksa Not checked');
  await context.setOffline(false);
  await press(dialog(page), 'Coba lagi · Try again');
  await expect(verdict(page)).toHaveText('Tidak sah Not valid');
});

test.describe('on an Indonesian phone', () => {
  test.use({ locale: 'id-ID' });

  test('staff sign in and take cash in Indonesian', async ({ page, server }) => {
    const [{ credentials }, rider] = [await server.operator('staff'), await server.rider()];
    await page.goto(`${server.url}/console/`);
    await page.getByLabel('Email').fill(credentials.identifier);
    await page.getByLabel('Kata sandi', { exact: true }).fill(credentials.password);
    await press(page, 'Masuk');
    await expect(page.getByRole('heading', { name: 'Periksa kode' })).toBeVisible();
    await press(page, 'Menu');
    await page.getByRole('link', { name: 'Penumpang' }).click();
    await page.getByLabel('Nomor HP atau email').fill(rider.identifier);
    await press(page, 'Cari penumpang');
    await press(page, 'Isi saldo tunai');
    await fill(page, { Nominal: '25000' });
    await press(dialog(page), 'Lanjut');
    await expect(dialog(page)).toContainText('Sudah terima uang tunai Rp25.000?');
    await press(dialog(page), 'Uang diterima');
    await expect(page.getByText('Isi saldo tercatat')).toBeVisible();
  });
});
