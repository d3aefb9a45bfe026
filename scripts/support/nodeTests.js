import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { projectRoot, run } from './run.js';

/** Runs the *.test.js files under the folders. Node 20 takes no globs, and would run helpers as tests. */
export function runNodeTests(folders, env) {
  const files = folders
    .filter((folder) => existsSync(join(projectRoot, folder)))
    .flatMap((folder) =>
      readdirSync(join(projectRoot, folder), { recursive: true })
        .filter((file) => file.endsWith('.test.js'))
        .map((file) => join(folder, file)),
    );
  if (files.length === 0) throw new Error(`No tests were found in ${folders.join(', ')}.`);
  return run(process.execPath, ['--test', '--test-reporter=spec', ...files], { live: true, env });
}
