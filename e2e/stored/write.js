import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { chromium, expect } from '@playwright/test';
import { useEveryFeature } from '../../apps/server/test/support/everyFeature.js';
import { startTestServer } from '../../apps/server/test/support/server.js';
import config from '../../playwright.config.js';
import { findTestBrowser } from '../../scripts/support/browser.js';
import { button, expectStored, signInWithCode } from '../support/app.js';
import { proof, scan, waitUntilReady } from '../support/boarding.js';
import { attachCamera } from '../support/camera.js';
import { attachGps, readLiveFigures, runThrough } from '../support/gps.js';
import { goOffline } from '../support/offline.js';
import { runningPositions } from '../support/positions.js';
import { packFolder, startNewLogFile } from './archive.js';
import { readFacts } from './facts.js';

// In the past, so that a test which came to depend on today's date would fail at once.
const STARTS_AT = '2026-08-17T06:00:00+07:00';
const RIDER = 'stored-sample-rider@example.test';
const NOTE = 'Sample data for a test. Its people, keys and tokens belong to no real installation.';
const RUN_SECONDS = 600;
const patiently = expect.configure({ timeout: 60_000 });

async function fillServer(server) {
  const [rider, friend, foe] = [
    await server.rider({ identifier: RIDER }),
    await server.rider(),
    await server.rider(),
  ];
  const organiser = await server.operator('organiser');
  await useEveryFeature(server, { rider, friend, foe, organiser, words: (label) => `Sample ${label}` });
  server.clock.advance(3 * 60 * MINUTE_MS);
  await server.sweep();
  return rider;
}

/** Signs in, loses the signal, boards a bus and is left recording a run. */
async function fillPhone(server, browser, rider) {
  const { use: device } = config.projects.find(({ name }) => name === 'app');
  const context = await browser.newContext({ ...device, locale: config.use.locale, baseURL: server.url });
  const camera = await attachCamera(context);
  const page = await context.newPage();
  await page.clock.install({ time: server.clock.now() });
  await signInWithCode(page, RIDER);
  await waitUntilReady(page, rider);
  await expectStored(page, 'totalIdr');
  const shownBalance = await page.getByTestId('total-balance').innerText();

  await goOffline(page);
  const [bus] = await server.validators('bali_bus');
  await scan({ page, camera }, bus);
  await patiently(proof(page)).toContainText('pending');

  await attachGps(page);
  await page.goto('/app/record');
  await button(page, 'Start').click();
  const startMs = server.clock.now() - RUN_SECONDS * 1000;
  await runThrough(page, runningPositions({ startMs, seconds: RUN_SECONDS }));
  const readStorage = () => page.evaluate(() => ({ ...localStorage }));
  await patiently.poll(async () => Object.keys(await readStorage()).join()).toContain('run-fixes.');
  const [runDistance] = await readLiveFigures(page);
  return { storage: await readStorage(), facts: { shownBalance, queuedValidatorId: bus.id, runDistance } };
}

/** Has this release's server and app make their data, and keeps it in `folder` with what it should hold. */
export async function writeStoredRelease(folder) {
  const server = await startTestServer(
    { DATABASE_URL: undefined, LOG_LEVEL: 'error' },
    { startsAt: STARTS_AT },
  );
  const browser = await chromium.launch({ ...config.use.launchOptions, executablePath: findTestBrowser() });
  try {
    const rider = await fillServer(server);
    const phone = await fillPhone(server, browser, rider);
    const facts = {
      note: NOTE,
      writtenAt: toIso(server.clock.now()),
      identifier: RIDER,
      phone: phone.facts,
      server: await readFacts(rider),
    };

    const dropOldLog = await startNewLogFile(server);
    await mkdir(folder, { recursive: true });
    await server.restart(async () => {
      await dropOldLog();
      await packFolder(server.settings.dataDir, path.join(folder, 'data.tar.br'));
    });
    const save = (name, value) => writeFile(path.join(folder, name), `${JSON.stringify(value, null, 2)}\n`);
    await save('phone.json', { note: NOTE, serverUrl: server.url, storage: phone.storage });
    await save('facts.json', facts);
  } finally {
    await browser.close();
    await server.close();
  }
}
