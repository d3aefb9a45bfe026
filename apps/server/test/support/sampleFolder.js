import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from './server.js';

/** Migrates and loads the samples once, and gives `runTests` the setting that makes each server copy them. */
export async function withSampleFolder(runTests) {
  const folder = await mkdtemp(path.join(tmpdir(), 'bus-ticket-running-samples-'));
  try {
    const server = await startTestServer({ LOG_LEVEL: 'error' });
    await server.restart(() => cp(server.settings.dataDir, folder, { recursive: true }));
    await server.close();
    await runTests({ TEST_SAMPLES_DIR: folder });
  } finally {
    await rm(folder, { recursive: true });
  }
}
