import path from 'node:path';
import { Outage } from '../errors/outage.js';
import { createDb, runTransaction } from './session.js';

export { insertMany, insertManyReturning, isAnyOf, updateMany } from './bulk.js';
export { compiledOnce } from './compiled.js';
export { isWithin, localTime } from './localTime.js';
export { migrate, takeStartupTurn } from './migrate.js';
export { pageQuery, paginate, toPage, wholeList } from './pages.js';
export { hasWords, isNamedLike } from './words.js';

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

  /** `options` are those of `runTransaction`. After a deadlock the action runs again. */
  async function transaction(action, options) {
    for (let tries = 1; ; tries += 1) {
      try {
        return await withConnection((run) => runTransaction(run, action, options), options);
      } catch (error) {
        if (error.code !== DEADLOCK) throw error;
        if (tries === MAX_TRIES) throw new Outage('The transaction kept meeting others', error);
      }
    }
  }

  // Never use `db` inside a transaction: on the embedded database it waits for that transaction to end.
  const db = createDb((statement) => withConnection((run) => run(statement)));
  return { db, transaction, listen, maintain, close };
}
