import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { newToken } from '../ids.js';
import { StartupError } from '../errors/startupError.js';

const SECRETS_FILE = 'secrets.json';

export const newSigningSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

/** Gives the file's text, which is `text` if nobody wrote it first. No reader ever sees half of it. */
async function writeOnce(file, text) {
  if (!existsSync(file)) {
    const draft = `${file}.${newToken()}`;
    await writeFile(draft, text, { mode: 0o600, flush: true });
    // Unlike a rename, a link fails if another server got there first.
    await link(draft, file)
      .catch((error) => (error.code === 'EEXIST' ? null : Promise.reject(error)))
      .finally(() => rm(draft));
  }
  return readFile(file, 'utf8');
}

/** Makes the folder if need be. One that has served a demo never serves production, nor the reverse. */
export async function claimDataFolder(dataDir, mode) {
  const firstMode = existsSync(path.join(dataDir, SECRETS_FILE)) ? 'demo' : mode;
  const owner = await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => writeOnce(path.join(dataDir, 'mode'), firstMode))
    .catch((error) => {
      throw new StartupError(`DATA_DIR: cannot use ${dataDir} (${error.code}).`);
    });
  if (owner !== mode)
    throw new StartupError(`DATA_DIR: ${dataDir} holds ${owner} data, which MODE=${mode} never opens.`);
}

/** What a demo uses for the secrets that were not set. They are made once and kept. */
export async function readDemoSecrets(dataDir) {
  const fresh = {
    tokenSecret: randomBytes(32).toString('base64url'),
    webhookSecret: newSigningSecret(),
    adminPassword: newToken(),
  };
  return JSON.parse(await writeOnce(path.join(dataDir, SECRETS_FILE), JSON.stringify(fresh)));
}
