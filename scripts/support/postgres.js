import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { findFreePort } from './ports.js';
import { run } from './run.js';

// Debian keeps the server's programs off PATH, in a folder for each version.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinDir() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = process.env.POSTGRES_BIN_DIR
    ? [process.env.POSTGRES_BIN_DIR]
    : [
        ...process.env.PATH.split(delimiter),
        ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
      ];
  const initdb = folders.map((folder) => join(folder, 'initdb')).find(existsSync);
  if (!initdb) {
    throw new Error(
      'PostgreSQL was not found. Install it, or set POSTGRES_BIN_DIR to the folder that holds initdb.',
    );
  }
  return dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root, so root runs it as the postgres user. */
function serverUser() {
  if (process.getuid?.() !== 0) return null;
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts a throwaway PostgreSQL on a free loopback port, with its durable default settings.
 * `stop` removes it, and so does the end of this process. For faults, `crash` ends it without a checkpoint
 * until `start`, and `freeze` makes it hang until `thaw`.
 */
export async function startPostgres() {
  const binDir = findBinDir();
  const user = serverUser();
  const port = await findFreePort();
  const password = randomBytes(16).toString('hex');
  const home = mkdtempSync(join(tmpdir(), 'bus-ticket-running-postgres-'));
  const passwordFile = join(home, 'password');
  writeFileSync(passwordFile, password);
  if (user) for (const path of [home, passwordFile]) chownSync(path, user.uid, user.gid);

  const options = { cwd: home, ...user };
  const control = join(binDir, 'pg_ctl');
  const data = ['--pgdata', join(home, 'data')];
  const access = ['--username=postgres', '--auth=scram-sha-256', `--pwfile=${passwordFile}`];
  await run(
    join(binDir, 'initdb'),
    [...data, ...access, '--encoding=UTF8', '--no-locale', '--no-sync'],
    options,
  );
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=200`;
  let isRunning = false;
  async function start() {
    await run(control, ['start', ...data, '--wait', '--log', join(home, 'log'), '-o', settings], options);
    isRunning = true;
  }
  await start();

  const crashing = ['stop', ...data, '--wait', '--mode=immediate'];
  async function crash() {
    isRunning = false;
    await run(control, crashing, options);
  }

  // Each backend is a process group of its own, so each is signalled by its id.
  let frozenIds = [];
  function signalFrozen(signal) {
    for (const id of frozenIds) {
      try {
        process.kill(id, signal);
      } catch (error) {
        if (error.code !== 'ESRCH') throw error;
      }
    }
  }
  function freeze() {
    const parentId = parseInt(readFileSync(join(home, 'data', 'postmaster.pid'), 'utf8'));
    process.kill(parentId, 'SIGSTOP');
    const children = execFileSync('pgrep', ['-P', String(parentId)], { encoding: 'utf8' });
    frozenIds = [parentId, ...children.trim().split('\n').map(Number)];
    signalFrozen('SIGSTOP');
  }
  function thaw() {
    signalFrozen('SIGCONT');
    frozenIds = [];
  }

  const interrupt = () => process.exit(130);
  function stop() {
    process.off('exit', stop).off('SIGINT', interrupt).off('SIGTERM', interrupt);
    thaw();
    if (isRunning) execFileSync(control, crashing, options);
    rmSync(home, { recursive: true });
  }
  process.on('exit', stop).on('SIGINT', interrupt).on('SIGTERM', interrupt);

  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  return { url, binDir, stop, crash, start, freeze, thaw };
}
