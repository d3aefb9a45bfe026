import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ensureBrowser } from './support/browser.js';
import { ensureBuilds } from './support/builds.js';
import { ensureDependencies } from './support/dependencies.js';
import { main, projectRoot, step } from './support/run.js';

await main(async () => {
  const [version = ''] = process.argv.slice(2);
  if (!/^\d[\w.-]*$/.test(version)) throw new Error('Name the release, as in: npm run fixture -- 0.2.0');
  const name = `e2e/stored/releases/${version}`;
  const folder = join(projectRoot, name);
  if (existsSync(folder)) throw new Error(`${name} exists. What a release has stored is never rewritten.`);

  await ensureDependencies();
  await ensureBrowser();
  await ensureBuilds(['app']);
  // Imported late, as it needs the dependencies.
  const { writeStoredRelease } = await import('../e2e/stored/write.js');
  await step(`Writing ${name}`, () => writeStoredRelease(folder));
});
