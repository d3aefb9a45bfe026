import path from 'node:path';
import { createDb, runTransaction } from './session.js';

export { insertMany, insertManyReturning, isAnyOf, updateMany } from './bulk.js';
export { compiledOnce } from './compiled.js';
export { isWithin, localTime } from './localTime.js';
export { migrate } from './migrate.js';
export { pageQuery, paginate, toPage } from './pages.js';

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

async function openEngine({ databaseUrl, databasePoolSize, dataDir }, log) {
  if (databaseUrl) {
    const { connectPostgres } = await import('./postgres.js');
    return connectPostgres({ url: databaseUrl, poolSize: databasePoolSize, log });
  }
  const { openEmbedded } = await import('./embedded.js');
  return openEmbedded({ folder: path.join(dataDir, 'database') });
}

export async function openDatabase(settings, log) {
  const { withConnection, listen, maintain, close } = await openEngine(settings, log);

  async function transaction(action, tries = 1) {
    try {
      return await withConnection((run) => runTransaction(run, action));
    } catch (error) {
      if (error.code === DEADLOCK && tries < MAX_TRIES) return transaction(action, tries + 1);
      throw error;
    }
  }

  // Never use `db` inside a transaction: on the embedded database it waits for that transaction to end.
  const db = createDb((...statement) => withConnection((run) => run(...statement)));
  return { db, transaction, listen, maintain, close };
}
