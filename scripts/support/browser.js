import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { npm, step } from './run.js';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** The browser named by CHROMIUM_PATH or found on PATH. Without one, Playwright uses its own. */
export function findBrowser(names = BROWSER_NAMES) {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders = process.env.PATH.split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Tests prefer Chromium's shell, which opens no window for each of them. */
export const findTestBrowser = () => findBrowser(['chromium-headless-shell', ...BROWSER_NAMES]);

export async function ensureBrowser() {
  const browserPath = findTestBrowser();
  if (!browserPath) {
    await step('Installing Chromium', () =>
      npm(['exec', '--', 'playwright', 'install', '--only-shell', 'chromium']),
    );
  } else if (!existsSync(browserPath)) {
    throw new Error(`CHROMIUM_PATH is ${browserPath}, but there is no such file.`);
  }
}
