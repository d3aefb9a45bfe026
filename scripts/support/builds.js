import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { npm, projectRoot, step } from './run.js';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

const BUILDS = [
  { label: "Building the app's web version", workspace: 'apps/mobile', script: 'build:web', env: EXPO_ENV },
  { label: 'Building the console', workspace: 'apps/console', script: 'build' },
];
const NOT_SOURCE = new Set(['node_modules', 'dist', '.expo', '.cache', 'android', 'ios', 'test', 'coverage']);

function sourceFiles(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.has(entry.name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name),
    )
    .sort();
}

function hashSources(workspace) {
  const hash = createHash('sha256');
  const folders = [workspace, 'packages'].map((folder) => join(projectRoot, folder));
  for (const file of [join(projectRoot, 'package-lock.json'), ...folders.flatMap(sourceFiles)]) {
    hash.update(relative(projectRoot, file)).update('\0').update(readFileSync(file)).update('\0');
  }
  // Expo writes these settings into the bundle.
  const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(publicSettings.sort())).digest('hex');
}

async function ensureBuilt({ label, workspace, script, env }) {
  // The stamp lives in dist, so that a build made by hand, which empties the folder, drops it too.
  const stampPath = join(projectRoot, workspace, 'dist/.source-hash');
  const sourceHash = hashSources(workspace);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === sourceHash) return;
  await step(label, () => npm(['run', script], { cwd: join(projectRoot, workspace), env }));
  writeFileSync(stampPath, sourceHash);
}

export async function ensureBuilds() {
  await Promise.all(BUILDS.map(ensureBuilt));
}
