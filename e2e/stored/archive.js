import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import * as tar from 'tar';

// A window of 16 MB lets the database's three copies of its catalogue be stored about once.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 } };

// Far more than stopping writes.
const LOG_BYTES_KEPT = 256 * 1024;

/**
 * Starts a new file of the database's log, which is most of its size. Gives a function that, after a
 * clean stop, removes the other files and blanks what this one has left from an earlier use.
 */
export async function startNewLogFile({ db, settings }) {
  await db.fetch('select pg_switch_wal()', []);
  const [{ name }] = await db.fetch('select pg_walfile_name(pg_current_wal_insert_lsn()) as name', []);
  const folder = path.join(settings.dataDir, 'database', 'pg_wal');
  return async () => {
    const current = await readFile(path.join(folder, name));
    for (const entry of await readdir(folder, { withFileTypes: true }))
      if (entry.isFile()) await rm(path.join(folder, entry.name));
    await writeFile(path.join(folder, name), current.fill(0, LOG_BYTES_KEPT));
  };
}

export async function packFolder(folder, file) {
  const whole = await buffer(tar.create({ cwd: folder, portable: true, noMtime: true }, ['.']));
  await writeFile(file, brotliCompressSync(whole, BROTLI));
}

export async function unpackFolder(file, folder) {
  tar.extract({ cwd: folder, sync: true, strict: true }).end(brotliDecompressSync(await readFile(file)));
}
