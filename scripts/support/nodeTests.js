import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { SHORT_LIVED_WASM } from '../../apps/server/test/support/wasm.js';
import { projectRoot, run } from './run.js';

/** Runs the *.test.js files under the folders. Node 20 takes no globs, and would run helpers as tests. */
export function runNodeTests(folders, options) {
  const files = folders
    .filter((folder) => existsSync(join(projectRoot, folder)))
    .flatMap((folder) =>
      readdirSync(join(projectRoot, folder), { recursive: true })
        .filter((file) => file.endsWith('.test.js'))
        .map((file) => join(folder, file)),
    );
  if (files.length === 0) throw new Error(`No tests were found in ${folders.join(', ')}.`);
  const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${availableParallelism()}`];
  return run(process.execPath, [SHORT_LIVED_WASM, ...flags, ...files], options);
}
