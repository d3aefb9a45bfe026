import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const choice = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const question = (page) => page.getByRole('alertdialog');

/** Text on the screen in front. Screens under it, and the other tabs, stay in the page but hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).and(page.locator(':not([aria-hidden="true"] *)'));

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Opens the app at `path` (such as 'pass'), signed in as a rider from `server.rider()`. */
export async function openApp(page, rider, path = '') {
  await page.goto('/health');
  await page.evaluate(
    (session) => localStorage.setItem('vault.session', JSON.stringify(session)),
    rider.session,
  );
  await page.goto(`/app/${path}`);
}

export async function signInWithCode(page, identifier) {
  await page.goto('/app/');
  await signInFromWelcome(page, identifier);
}

/** Types the code that the demo shows. */
export async function signInFromWelcome(page, identifier) {
  await button(page, 'Get started').click();
  await field(page, 'Phone number or e-mail').fill(identifier);
  await button(page, 'Send code').click();
  const [code] = (await shown(page, /Your code is/).innerText()).match(/\d{6}/);
  await field(page, '6-digit code').fill(code);
}

/** A newcomer's way to Home: a code, then the first profile. */
export async function signUp(
  page,
  { identifier = '0812-3456-7890', name = 'Sample Rider', city = 'Jogja' } = {},
) {
  await signInWithCode(page, identifier);
  await field(page, 'Name').fill(name);
  await choice(page, city).click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Presses "Pay" or "Decline" on the local checkout's page. */
export const answerCheckout = (page, name = 'Pay') =>
  page.frameLocator('iframe[title="Payment page"]').getByRole('button', { name }).click();

/** From a screen with a Top up button, as far as the checkout. */
export async function startTopUp(page, { network, amount }) {
  await button(page, 'Top up').click();
  if (network) await choice(page, network).click();
  await field(page, 'Amount').fill(amount);
  await button(page, 'Continue').click();
  await button(question(page), 'Go to checkout').click();
}

/** Tops up from a screen with a Top up button, and comes back to it. */
export async function topUp(page, order) {
  await startTopUp(page, order);
  await answerCheckout(page);
  await expect(shown(page, 'Top-up complete')).toBeVisible();
  await button(page, 'Done').click();
}

/**
 * Waits until the phone's stored reads hold each of `texts` and the profile, as they must before a restart.
 * They are written a little late, and after the copy for offline boarding, which has tickets and balances too.
 */
export async function expectStored(page, ...texts) {
  const storedReads = () =>
    page.evaluate(() => Object.entries(localStorage).find(([key]) => key.endsWith('.reads'))?.[1] ?? '');
  for (const part of [...texts, '"getMe"']) await expect.poll(storedReads).toContain(part);
}
