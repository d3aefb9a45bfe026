import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { npm, projectRoot, step } from './run.js';

// Metro keeps one cache for everyone in the system's temporary folder, where only its first user can write.
const TMPDIR = join(projectRoot, '.cache', 'tmp');
mkdirSync(TMPDIR, { recursive: true });

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', TMPDIR };

const BUILDS = {
  app: {
    label: "Building the app's web version",
    workspace: 'apps/mobile',
    script: 'build:web',
    env: EXPO_ENV,
  },
  console: { label: 'Building the console', workspace: 'apps/console', script: 'build' },
};
const NOT_SOURCE = new Set([
  'node_modules',
  'dist',
  '.expo',
  '.cache',
  'generated',
  'android',
  'ios',
  'test',
  'coverage',
]);

const COMPRESSIBLE = /\.(css|js|svg|ttf|wasm)$/;
const ENCODINGS = {
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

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

/** The server sends these copies to browsers that accept them, so it compresses nothing itself. */
async function precompress(dist) {
  for (const file of readdirSync(dist, { recursive: true }).filter((name) => COMPRESSIBLE.test(name))) {
    const bytes = readFileSync(join(dist, file));
    for (const [suffix, compress] of Object.entries(ENCODINGS)) {
      writeFileSync(join(dist, `${file}.${suffix}`), await compress(bytes));
    }
  }
}

async function ensureBuilt({ label, workspace, script, env }) {
  const dist = join(projectRoot, workspace, 'dist');
  // The stamp lives in dist, so that a build made by hand, which empties the folder, drops it too.
  const stampPath = join(dist, '.source-hash');
  const sourceHash = hashSources(workspace);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === sourceHash) return;
  await step(label, () => npm(['run', script], { cwd: join(projectRoot, workspace), env }));
  await precompress(dist);
  writeFileSync(stampPath, sourceHash);
}

/** Builds those named, `app` or `console`, or both if none is. */
export async function ensureBuilds(names = []) {
  const asked = Object.keys(BUILDS).filter((name) => names.length === 0 || names.includes(name));
  await Promise.all(asked.map((name) => ensureBuilt(BUILDS[name])));
}
