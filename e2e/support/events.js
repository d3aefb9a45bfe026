import { expect } from '@playwright/test';
import { answerCheckout, button, choice, field, question } from './app.js';

export const bib = (page) => page.getByTestId('bib').first();
export const category = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });
export const steps = (page) => page.getByRole('list', { name: 'Status' }).getByRole('listitem');

/** What every event asks. */
export async function fillDetails(page) {
  await choice(page, 'L').click();
  await field(page, 'Emergency contact name').fill('Sample Contact');
  await field(page, 'Emergency contact phone').fill('0812-3456-7890');
}

/** From a filled form, as far as the checkout. */
export async function goToCheckout(page) {
  await button(page, /^Continue · Rp/).click();
  await button(question(page), 'Go to checkout').click();
}

/** From the checkout to the BIB. */
export async function payForBib(page) {
  await answerCheckout(page);
  await button(page, 'See my BIB').click();
  await expect(bib(page)).toBeVisible();
}
