import { sql } from 'kysely';
import { installJobStore } from '../background/index.js';
import { migrate } from '../database/index.js';
import { StartupError } from '../errors/startupError.js';

/** The mode that the database belongs to, or undefined if no server has opened it. */
async function findMode(db) {
  const { rows } = await sql`select to_regclass('installation') is not null as is_marked`.execute(db);
  if (!rows[0].isMarked) return undefined;
  return (await db.selectFrom('installation').select('mode').executeTakeFirst())?.mode;
}

/** Refuses a database of the other mode, and says whether it has been set up. */
export async function checkInstallation({ db }, mode) {
  const owner = await findMode(db);
  if (owner && owner !== mode)
    throw new StartupError(
      `DATABASE_URL: this database holds ${owner} data, which MODE=${mode} never opens.`,
    );
  return Boolean(owner);
}

/** Brings the database up to date. A new one is marked as this mode's for good. */
export async function install(database, mode) {
  await checkInstallation(database, mode);
  await migrate(database);
  await installJobStore(database);
  await sql`insert into installation (mode) values (${mode}) on conflict do nothing`.execute(database.db);
  // A server of the other mode may have started alongside.
  await checkInstallation(database, mode);
}
