import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from './server.js';
import { copyFolder } from './storage.js';

// No test cuts the power, and none fills the default 128 MB of buffers.
const THROWAWAY_SETTINGS = 'fsync = off\nshared_buffers = 16MB\n';

/** Removes the two databases that new ones are made from. They are half the files, and PGlite opens neither. */
function dropTemplates(database) {
  for (const oid of ['1', '4']) rmSync(path.join(database, 'base', oid), { recursive: true });
}

/** Migrates and loads the samples once, into a folder for `TEST_SAMPLES_DIR` that ends with this process. */
export async function makeSampleFolder({ startsAt } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'bus-ticket-running-samples-'));
  process.once('exit', () => rmSync(folder, { recursive: true }));
  const server = await startTestServer({ LOG_LEVEL: 'error' }, { startsAt });
  await server.restart(() => copyFolder(server.settings.dataDir, folder));
  await server.close();

  if (!server.settings.databaseUrl) {
    const database = path.join(folder, 'database');
    dropTemplates(database);
    appendFileSync(path.join(database, 'postgresql.auto.conf'), THROWAWAY_SETTINGS);
  }
  return folder;
}
