import { randomUUID } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openEmbedded } from '../../src/platform/database/embedded.js';

// Under node_modules, so that it goes when PGlite is installed again.
const BLANK_DATABASE = fileURLToPath(
  new URL('../../../../node_modules/.cache/blank-database', import.meta.url),
);

/** `fs.cp` checks each of a database's thousand files several times, which takes four times as long. */
export function copyFolder(from, to) {
  mkdirSync(to, { recursive: true });
  for (const entry of readdirSync(from, { withFileTypes: true })) {
    const copy = entry.isDirectory() ? copyFolder : copyFileSync;
    copy(path.join(from, entry.name), path.join(to, entry.name));
  }
}

/** Making an embedded database takes seconds, so it is made once and copied. It has no tables of ours. */
async function copyBlankDatabase(folder) {
  if (!existsSync(BLANK_DATABASE)) {
    const draft = `${BLANK_DATABASE}-${randomUUID()}`;
    await (await openEmbedded({ folder: draft })).close();
    // Of several test files that start together, the first to finish wins.
    await rename(draft, BLANK_DATABASE).catch(() => rm(draft, { recursive: true }));
  }
  copyFolder(BLANK_DATABASE, folder);
}

async function onTestCluster(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty database of its own: on `TEST_DATABASE_URL`'s PostgreSQL if set, else embedded.
 *
 * @param copyOf a data folder for an embedded database to start from
 */
export async function createStorage({ copyOf } = {}) {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'bus-ticket-running-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) {
    if (copyOf) copyFolder(copyOf, DATA_DIR);
    else await copyBlankDatabase(path.join(DATA_DIR, 'database'));
    return { environment: { DATA_DIR }, remove: removeFolder };
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onTestCluster(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => Promise.all([removeFolder(), onTestCluster(`drop database ${name} with (force)`)]),
  };
}
