import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function onTestCluster(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database of its own: on `TEST_DATABASE_URL`'s PostgreSQL if set, else embedded. */
export async function createStorage() {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'bus-ticket-running-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onTestCluster(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => Promise.all([removeFolder(), onTestCluster(`drop database ${name} with (force)`)]),
  };
}
