import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { SHORT_LIVED_WASM } from '../apps/server/test/support/wasm.js';
import { ensureBrowser } from './support/browser.js';
import { ensureBuilds, EXPO_ENV } from './support/builds.js';
import { ensureDependencies } from './support/dependencies.js';
import { findTests, runNodeTests, runNodeTestsInLanes } from './support/nodeTests.js';
import { main, npm, projectRoot, step } from './support/run.js';

const tool = (args, options) => npm(['exec', '--', ...args], options);
const mobileScript = (args, options) =>
  npm(['run', '-w', 'apps/mobile', ...args], { ...options, env: EXPO_ENV });

// Playwright's loader for TypeScript would pass every import of the server through a second thread.
const PLAYWRIGHT_ENV = { PW_DISABLE_TS_ESM: '1' };

function once(task) {
  let result;
  return (...args) => (result ??= task(...args));
}

const builds = once(ensureBuilds);
const exportBundles = once((output) => mobileScript(['export:native'], output));

// Imported late, as they need the dependencies.
const support = (name) => import(`../apps/server/test/support/${name}.js`);

async function loadSamples(startsAt) {
  const { makeSampleFolder } = await support('sampleFolder');
  return { TEST_SAMPLES_DIR: await makeSampleFolder({ startsAt }) };
}
const serverSamples = once(async () => loadSamples((await support('suite')).SUITE_STARTS_AT));
// The app runs on the real time.
const realTimeSamples = once(loadSamples);

const packageTests = readdirSync(join(projectRoot, 'packages')).map((name) => `packages/${name}/test`);

const STAGES = {
  format: (output) => tool(['prettier', '--check', '.'], output),
  lint: (output) => tool(['eslint', '--max-warnings=0', '.'], output),
  imports: (output) => tool(['depcruise', 'apps', 'packages'], output),
  unit: (output) => runNodeTests(findTests(packageTests), output),
  phone: (output) => mobileScript(['test'], output),
  export: exportBundles,
  async bundles(output) {
    await exportBundles(output);
    const env = await realTimeSamples();
    return runNodeTests([SHORT_LIVED_WASM, ...findTests(['e2e/bundles'])], { ...output, env });
  },
  server: async (output) =>
    runNodeTestsInLanes(findTests(['apps/server/test']), { ...output, env: await serverSamples() }),
  async browser(output) {
    await ensureBrowser();
    await builds();
    return tool(['playwright', 'test'], {
      ...output,
      env: { ...PLAYWRIGHT_ENV, ...(await realTimeSamples()) },
    });
  },
};

/** These groups run side by side. The stages in none then get every core in turn, as they have deadlines. */
const SIDE_BY_SIDE = [['format', 'lint', 'imports', 'unit'], ['phone'], ['export']];

await main(async () => {
  const named = process.argv.slice(2);
  const unknown = named.find((name) => !Object.hasOwn(STAGES, name));
  if (unknown)
    throw new Error(`"${unknown}" is not a stage. Choose from: ${Object.keys(STAGES).join(', ')}.`);
  const isAsked = (name) => named.length === 0 || named.includes(name);
  await ensureDependencies();

  // Every stage runs, so that one run shows all that is wrong.
  const failed = [];
  async function runStages(names, output) {
    for (const name of names.filter(isAsked)) {
      const runStage = async () => process.stdout.write(await STAGES[name](output));
      await step(`Stage: ${name}`, runStage, output).catch((error) => {
        console.error(`✗ ${error.message}`);
        failed.push(name);
      });
    }
  }

  const groups = SIDE_BY_SIDE.filter((group) => group.some(isAsked));
  await Promise.all(groups.map((group) => runStages(group, { live: groups.length === 1 })));
  // A failure here is told by the stage that needs the result.
  await Promise.allSettled([
    isAsked('server') && serverSamples(),
    ...(isAsked('browser') ? [builds(), realTimeSamples()] : []),
  ]);
  await runStages(['server', 'bundles', 'browser'], { live: true });
  if (failed.length > 0) throw new Error(`Failed. Run these again with: npm test -- ${failed.join(' ')}`);
});
