import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { StartupError } from '../platform/errors/startupError.js';
import { requireInstalled, withDatabase } from './tasks.js';

async function runPostgresTool(tool, { databaseUrl }, options) {
  const url = new URL(databaseUrl);
  // Anyone on the machine can read a command's arguments.
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  await promisify(execFile)(tool, ['--no-password', `--dbname=${url}`, ...options], { env }).catch(
    (error) => {
      throw new StartupError(
        error.code === 'ENOENT'
          ? `${tool} was not found. Install PostgreSQL's client programs, as new as its server.`
          : `${tool} failed:\n${error.stderr}`,
      );
    },
  );
}

const refuseOverwrite = () => new StartupError('The database is not empty. Restore into a new one.');

/** A dump is one moment of the database, however busy the servers are. */
const postgres = {
  engine: 'PostgreSQL',
  async save(settings, target) {
    await withDatabase(settings, (database) => requireInstalled(database, settings));
    await runPostgresTool('pg_dump', settings, ['--format=custom', `--file=${target}`]);
  },
  async requireEmpty(settings) {
    const anyTable = sql`select from pg_tables where schemaname = current_schema() limit 1`;
    const { rows } = await withDatabase(settings, ({ db }) => anyTable.execute(db));
    if (rows.length > 0) throw refuseOverwrite();
  },
  load: (settings, source) =>
    runPostgresTool('pg_restore', settings, ['--single-transaction', '--no-owner', '--no-acl', source]),
};

const folderOf = ({ dataDir }) => path.join(dataDir, 'database');

/** Holding the folder's lock keeps a server from writing to it meanwhile. */
const embedded = {
  engine: 'the embedded database',
  save: (settings, target) =>
    withDatabase(settings, async (database) => {
      await requireInstalled(database, settings);
      await cp(folderOf(settings), target, { recursive: true });
    }),
  async requireEmpty(settings) {
    if (existsSync(folderOf(settings))) throw refuseOverwrite();
  },
  load: (settings, source) => rename(source, folderOf(settings)),
};

/** How this installation's database is saved to a path and loaded from one. */
export const databaseCopier = ({ databaseUrl }) => (databaseUrl ? postgres : embedded);
