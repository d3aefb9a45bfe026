import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, projectRoot, step } from './run.js';

const readPackages = (lockPath) => JSON.parse(readFileSync(lockPath, 'utf8')).packages;

/** npm records what it installed in node_modules/.package-lock.json, whoever ran it. */
function matchesLock() {
  const installedPath = join(projectRoot, 'node_modules/.package-lock.json');
  if (!existsSync(installedPath)) return false;
  const installed = readPackages(installedPath);
  return Object.entries(readPackages(join(projectRoot, 'package-lock.json')))
    .filter(([path, wanted]) => path.includes('node_modules/') && !wanted.optional)
    .every(([path, wanted]) => path in installed && installed[path].version === wanted.version);
}

export async function ensureDependencies() {
  if (matchesLock()) return;
  await step('Installing dependencies', () =>
    npm([
      'ci',
      // No dependency needs its install script, and @bugsnag/cli's downloads a binary.
      '--ignore-scripts',
      // These undo what NODE_ENV=production or an outer `npm install -g <git url>` would hand down.
      '--include=dev',
      '--global=false',
      '--location=project',
      '--no-audit',
      '--no-fund',
    ]),
  );
}
