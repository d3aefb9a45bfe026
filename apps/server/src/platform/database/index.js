import path from 'node:path';
import {
  CamelCasePlugin,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';

export { insertMany, isAnyOf, updateMany } from './bulk.js';
export { localTime } from './localTime.js';
export { migrate } from './migrate.js';
export { pageQuery, paginate, toPage } from './pages.js';

const DEADLOCK = '40P01';
const MAX_TRIES = 3;
const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** Kysely only builds SQL here. Its own transactions would queue statements that we send together. */
function queryBuilder(run) {
  const connection = {
    async executeQuery({ sql, parameters }) {
      const { rows, count } = await run(sql, [...parameters]);
      return { rows, numAffectedRows: BigInt(count) };
    },
  };
  const driver = Object.assign(new DummyDriver(), { acquireConnection: async () => connection });
  return new Kysely({
    plugins: [camelCase],
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });
}

async function runTransaction(run, action) {
  let isOpen = true;
  // A statement that outlived a failed sibling must not land in the connection's next transaction.
  const db = queryBuilder((sql, values) =>
    isOpen ? run(sql, values) : Promise.reject(new Error('The transaction has ended')),
  );
  await run('begin');
  try {
    const result = await action(db);
    isOpen = false;
    await run('commit');
    return result;
  } catch (error) {
    isOpen = false;
    await run('rollback').catch(() => {});
    throw error;
  }
}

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
  const db = queryBuilder((sql, values) => withConnection((run) => run(sql, values)));
  return { db, transaction, listen, maintain, close };
}
