import { after } from 'node:test';
import { openDatabase } from '../../src/platform/database/index.js';
import { createLog } from '../../src/platform/setup/log.js';
import { loadSettings } from '../../src/platform/setup/settings.js';
import { createStorage } from './storage.js';

/** A test's options, for one that needs two connections. */
export const ON_POSTGRES = { skip: !process.env.TEST_DATABASE_URL && 'needs PostgreSQL' };

/** An empty database for a whole test file, with no server on it. */
export async function openSuiteDatabase() {
  const storage = await createStorage();
  const database = await openDatabase(await loadSettings(storage.environment), createLog('warn'));
  after(() => database.close().then(storage.remove));
  return database;
}
