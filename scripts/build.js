import { ensureBuilds } from './support/builds.js';
import { ensureDependencies } from './support/dependencies.js';
import { main } from './support/run.js';

await main(async () => {
  await ensureDependencies();
  await ensureBuilds();
});
