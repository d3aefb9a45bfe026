import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensureBrowser } from './support/browser.js';
import { ensureBuilds, EXPO_ENV } from './support/builds.js';
import { ensureDependencies } from './support/dependencies.js';
import { runNodeTests } from './support/nodeTests.js';
import { main, npm, projectRoot, step } from './support/run.js';

const tool = (...args) => npm(['exec', '--', ...args], { live: true });
const mobileScript = (script) => npm(['run', script, '-w', 'apps/mobile'], { live: true, env: EXPO_ENV });

// Imported late, as it needs the dependencies.
const withSamples = async (runTests) =>
  (await import('../apps/server/test/support/sampleFolder.js')).withSampleFolder(runTests);

const STAGES = {
  format: () => tool('prettier', '--check', '.'),
  lint: () => tool('eslint', '--max-warnings=0', '.'),
  imports: () => tool('depcruise', 'apps', 'packages'),
  unit: () => runNodeTests(readdirSync(join(projectRoot, 'packages')).map((name) => `packages/${name}/test`)),
  server: () => withSamples((env) => runNodeTests(['apps/server/test'], env)),
  phone: () => mobileScript('test'),
  export: () => mobileScript('export:native'),
  async browser() {
    await ensureBrowser();
    await ensureBuilds();
    await withSamples((env) => npm(['exec', '--', 'playwright', 'test'], { live: true, env }));
  },
};

await main(async () => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !Object.hasOwn(STAGES, name));
  if (unknown)
    throw new Error(`"${unknown}" is not a stage. Choose from: ${Object.keys(STAGES).join(', ')}.`);
  await ensureDependencies();

  // Every stage runs, so that one run shows all that is wrong.
  const failed = [];
  for (const name of asked.length > 0 ? asked : Object.keys(STAGES)) {
    await step(`Stage: ${name}`, STAGES[name], { live: true }).catch((error) => {
      console.error(`✗ ${error.message}`);
      failed.push(name);
    });
  }
  if (failed.length > 0) throw new Error(`Failed. Run these again with: npm test -- ${failed.join(' ')}`);
});
