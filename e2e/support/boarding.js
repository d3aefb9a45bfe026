import { expect } from '@playwright/test';
import { button, openApp } from './app.js';

export const proof = (page) => page.getByTestId('proof');
export const fareResult = (page) => page.getByTestId('fare-result');
export const sheet = (page, name) => page.getByRole('dialog', { name });

/** What the phone has stored for boarding with no signal. */
const storedRides = (page, rider) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `account.${rider.id}.rides`);

/** On Home, waits until the phone could board offline. */
export async function waitUntilReady(page, rider) {
  await expect.poll(async () => (await storedRides(page, rider))?.snapshot).toBeTruthy();
  await expect(page.getByTestId('total-balance')).toBeVisible();
}

export async function openReady(page, rider) {
  await openApp(page, rider);
  await waitUntilReady(page, rider);
}

/** From Home or Pass: opens the scanner and holds a validator before the camera. */
export async function scan({ page, camera }, validator, { riders } = {}) {
  await camera.showNothing();
  await button(page, 'Scan to Board').click();
  if (riders) await page.getByRole('radio', { name: `${riders} riders` }).click();
  await camera.showQr(validator.qr);
}

/** Scans, checks what the result says, and goes back. */
export async function ride(phone, validator, says, options) {
  await scan(phone, validator, options);
  for (const words of says) await expect(fareResult(phone.page)).toContainText(words);
  await button(phone.page, 'Done').click();
}

export async function typeCode(page, code) {
  await button(page, 'Type the code').click();
  await page.getByRole('textbox', { name: 'Bus code' }).fill(code);
  await button(page, 'Board').click();
}

export async function balanceOf(rider, networkCode) {
  const { accounts } = await rider.getPass();
  return accounts.find((account) => account.networkCode === networkCode).balanceIdr;
}

export const tripsOf = async (rider) => (await rider.listTrips()).items;

/** The same account on another phone. */
export const otherPhoneOf = (server, rider) => server.rider({ identifier: rider.identifier });
