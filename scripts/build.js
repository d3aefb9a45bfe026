import { ensureBuilds } from './support/builds.js';
import { ensureDependencies } from './support/dependencies.js';
import { undoLinkToTemporaryClone } from './support/globalGitInstall.js';
import { main } from './support/run.js';

await main(async () => {
  await undoLinkToTemporaryClone();
  await ensureDependencies();
  await ensureBuilds(process.argv.slice(2));
});
