import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { SHORT_LIVED_WASM } from '../../apps/server/test/support/wasm.js';
import { projectRoot, run } from './run.js';

const LANE_MODULE = new URL('../../apps/server/test/support/lane.js', import.meta.url);

// These start first, so that no core is left with one of them at the end.
const SLOWEST = ['embedded', 'slowGateway', 'access', 'openApi', 'places.property', 'limits', 'kill'];
const isSlow = (file) => SLOWEST.includes(basename(file, '.test.js'));

/** The *.test.js files under the folders. Node 20 takes no globs, and would run helpers as tests. */
export function findTests(folders) {
  const files = folders
    .filter((folder) => existsSync(join(projectRoot, folder)))
    .flatMap((folder) =>
      readdirSync(join(projectRoot, folder), { recursive: true })
        .filter((file) => file.endsWith('.test.js'))
        .map((file) => join(folder, file)),
    );
  if (files.length === 0) throw new Error(`No tests were found in ${folders.join(', ')}.`);
  return files.sort();
}

/** Runs each file in a process of its own. Node's flags may come before them. */
export const runNodeTests = (files, options) =>
  run(process.execPath, ['--test', '--test-reporter=spec', ...files], options);

/** Shares the files out among one process for each core. */
export async function runNodeTestsInLanes(files, options) {
  const folder = mkdtempSync(join(tmpdir(), 'bus-ticket-running-lanes-'));
  const inOrder = files.toSorted((a, b) => isSlow(b) - isSlow(a));
  const script = `import { runLane } from ${JSON.stringify(LANE_MODULE)};
await runLane(${JSON.stringify(inOrder)}, ${JSON.stringify(folder)});`;
  const lanes = Array.from({ length: availableParallelism() }, (_, index) =>
    join(folder, `lane-${index}.mjs`),
  );
  for (const lane of lanes) writeFileSync(lane, script);
  try {
    return await runNodeTests([SHORT_LIVED_WASM, `--test-concurrency=${lanes.length}`, ...lanes], options);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
