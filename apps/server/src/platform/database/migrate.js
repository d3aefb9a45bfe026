import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('../../../migrations/', import.meta.url);
const MIGRATION_LOCK = 1;

async function getMigrations() {
  const migrationIn = (file) => ({
    up: async (db) => sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db),
  });
  const files = await readdir(FOLDER);
  return Object.fromEntries(files.map((file) => [file.replace(/\.sql$/, ''), migrationIn(file)]));
}

/** Applies what is missing in one transaction; a second server starting alongside waits its turn. */
export function migrate(database) {
  return database.transaction(async (db) => {
    await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(db);
    const migrator = new Migrator({
      db: db.withoutPlugins(),
      provider: { getMigrations },
      disableTransactions: true,
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
