import { openDatabase } from './platform/database/index.js';
import { install } from './platform/setup/installation.js';
import { createLog } from './platform/setup/log.js';

/** Opens and migrates the database, fills an empty demo, and serves. `close()` undoes it all in order. */
export async function startServer(
  settings,
  { clock = Date, log = createLog(settings.logLevel), onProgress } = {},
) {
  const cleanUps = [];
  async function close() {
    while (cleanUps.length > 0) await cleanUps.pop()?.();
  }

  try {
    onProgress?.('Opening the database');
    // The features load while the database is read and compiled.
    const [database, { serve }] = await Promise.all([openDatabase(settings, log), import('./serve.js')]);
    cleanUps.push(database.close);
    await install(database, settings.mode);
    return { ...(await serve({ settings, database, clock, log, onProgress, cleanUps })), close };
  } catch (error) {
    await close();
    throw error;
  }
}
