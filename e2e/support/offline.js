import { expect } from '@playwright/test';

/** For `test.use`: lets the browser store the app, as a test that calls `goOffline` needs. */
export const STORES_APP = { serviceWorkers: 'allow' };

/** Chromium's shell has `navigator.connection` but never fires its event. Without it, NetInfo hears `offline`. */
export const reportSignalChanges = (context) =>
  context.addInitScript(() => delete Navigator.prototype.connection);

/** Cuts the signal once the browser has stored the app, parts that it has yet to load included. */
export async function goOffline(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), {
      message: 'The browser stores the app, given test.use(STORES_APP)',
      timeout: 30_000,
    })
    .toBe(true);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

/** From the next load on, the app's own files arrive, but no call and no socket reaches the server. */
export async function cutOffServer(page) {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket/, (socket) => socket.close());
}
