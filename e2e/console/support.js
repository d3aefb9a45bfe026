import { MINUTE_MS } from '@bus-ticket-running/rules';
import { ADMIN } from '../../apps/server/test/support/server.js';
import { expect } from '../support/fixtures.js';

export const PHONE = { viewport: { width: 360, height: 740 }, isMobile: true, hasTouch: true };

export async function fillSignIn(page, { identifier, password }) {
  await page.getByLabel('E-mail').fill(identifier);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const open = (page, path) => page.goto(`/console/#/${path}`);

/** Signs in, as the admin unless told otherwise, and opens `path` if given. */
export async function signIn(page, { as = ADMIN, path } = {}) {
  await page.goto('/console/');
  await fillSignIn(page, as);
  await expect(page).toHaveURL(/#\/(?!login)\w/);
  if (path) await open(page, path);
}

export const press = (within, name) => within.getByRole('button', { name, exact: true }).click();
export const dialog = (page) => page.getByRole('dialog').last();
export const row = (page, text) => page.getByRole('row').filter({ hasText: text });
export const figure = (within, name) => within.getByRole('group', { name, exact: true });

/** Fills the open dialog by label: text is typed, `true` is ticked and `{ option }` is chosen. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    const field = dialog(page).getByLabel(label, { exact: true });
    if (value === true) await field.check();
    else if (value.option) {
      await dialog(page).getByRole('combobox', { name: label }).click();
      await page.getByRole('option', { name: value.option }).click();
    } else await field.fill(value);
  }
}

/** Presses the open dialog's last button and waits for it to close. */
export async function finish(page, name) {
  await press(dialog(page), name);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Goes through a dialog's Review step, which must say `sentence`. */
export async function confirm(page, sentence, name) {
  await press(dialog(page), 'Review');
  await expect(dialog(page)).toContainText(sentence);
  await finish(page, name);
}

export async function buyTicket(rider, networkCode, type, paidWith = 'balance') {
  const product = (await rider.listFareProducts({ networkCode })).items.find((item) => item.type === type);
  return rider.buyTicket({ fareProductId: product.id, expectedPriceIdr: product.priceIdr, paidWith });
}

/** A rider with an empty pass whose offline ride arrives, and stays owed. */
export async function oweARide(server, validator) {
  const rider = await server.rider();
  const { idempotencyKey, body } = rider.signScan({ qr: validator.qr }, server.clock.now());
  await rider.scan({ ...body, queued: 'true' }, { idempotencyKey });
  return rider;
}

/**
 * One rider's morning on 10 March 2059. Jogja: tops up 100,000, moves 30,000 to Bali, rides twice at
 * 3,500, once with two companions, and reports the first ride. Bali: buys a 12,000 day ticket and rides.
 */
export async function busyMorning(server) {
  server.clock.set('2059-03-10T06:50:00+07:00');
  const [jogja, bali] = [await server.validators('jogja_bus'), await server.validators('bali_bus')];
  const rider = await server.rider({ identifier: '0812 0000 0001' });
  const payment = await server.topUp(rider, 'jogja_bus', 100_000);
  await rider.moveMoney({ fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr: 30_000 });
  const { trip } = await rider.scan({ qr: jogja[0].qr });
  server.clock.advance(20 * MINUTE_MS);
  await rider.scan({ qr: jogja[1].qr, companions: 2 });
  const { ticket } = await buyTicket(rider, 'bali_bus', 'day');
  await rider.scan({ qr: bali[0].qr });
  await rider.reportProblem({
    id: trip.id,
    kind: 'did_not_ride',
    text: 'The bus was full and left <b>without</b> me.',
  });
  return { rider, payment, ticket, jogja, bali };
}
