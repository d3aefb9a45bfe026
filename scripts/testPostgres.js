import { ensureDependencies } from './support/dependencies.js';
import { findTests, runNodeTests } from './support/nodeTests.js';
import { startPostgres } from './support/postgres.js';
import { main, step } from './support/run.js';

await main(async () => {
  await ensureDependencies();
  const postgres = await step('Starting a throwaway PostgreSQL', startPostgres);
  try {
    await runNodeTests(findTests(['apps/server/test']), {
      live: true,
      env: { TEST_DATABASE_URL: postgres.url },
    });
  } finally {
    postgres.stop();
  }
});
