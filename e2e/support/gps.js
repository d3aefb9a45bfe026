import { expect } from '@playwright/test';
import { button, openApp, question } from './app.js';

/** Runs in the page. Only the source of positions is replaced: the permission and the recorder are real. */
function replaceGps() {
  const watchers = new Map();
  let lastId = 0;
  navigator.geolocation.watchPosition = (watcher) => {
    watchers.set(++lastId, watcher);
    return lastId;
  };
  navigator.geolocation.clearWatch = (id) => watchers.delete(id);
  window.testGps = watchers;
}

/** Allows location, and from the next load on gives the page a GPS that `runThrough` feeds. */
export async function attachGps(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(replaceGps);
}

export async function openWithGps(page, rider, path) {
  await attachGps(page);
  await openApp(page, rider, path);
}

/** Hands the recorder `positions`, `{ timestamp, coords }`, one by one. */
export async function runThrough(page, positions) {
  await page.waitForFunction(() => window.testGps.size > 0);
  await page.evaluate((json) => {
    for (const position of JSON.parse(json)) window.testGps.forEach((watcher) => watcher(position));
  }, JSON.stringify(positions));
}

export const liveFigures = (page) => page.getByTestId('live-figures');
export const runFigures = (page) => page.getByTestId('run-figures');

/** Distance, duration and the rest, as the recorder shows them. */
export const readLiveFigures = async (page) =>
  (await liveFigures(page).innerText()).split('\n').filter((line) => /\d/.test(line));

export async function finishRun(page) {
  await button(page, 'Finish').click();
  await button(question(page), 'Save run').click();
  await expect(runFigures(page)).toBeVisible();
}
