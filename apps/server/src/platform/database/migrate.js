import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('../../../migrations/', import.meta.url);
const STARTUP_LOCK = 1;

async function getMigrations() {
  const migrationIn = (file) => ({
    up: async (db) => sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db),
  });
  const files = await readdir(FOLDER);
  return Object.fromEntries(files.map((file) => [file.replace(/\.sql$/, ''), migrationIn(file)]));
}

/** Servers that start together do their set-up one after another, however long each takes. */
export async function takeStartupTurn(db) {
  await sql`set local lock_timeout = 0`.execute(db);
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
  await sql`select pg_advisory_xact_lock(${sql.lit(STARTUP_LOCK)})`.execute(db);
}

/** Applies what is missing in one transaction. */
export function migrate(database) {
  return database.transaction(async (db) => {
    await takeStartupTurn(db);
    const migrator = new Migrator({
      db: db.withoutPlugins(),
      provider: { getMigrations },
      disableTransactions: true,
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
