import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureDependencies } from './support/dependencies.js';
import { main, npm, projectRoot, step } from './support/run.js';

const SOURCES = {
  async tarball(scratch) {
    await step('Packing', () => npm(['pack', '--pack-destination', scratch]));
    return join(
      scratch,
      readdirSync(scratch).find((name) => name.endsWith('.tgz')),
    );
  },
  // What is committed, not the working tree.
  git: () => `git+${pathToFileURL(projectRoot).href.replace(/\/$/, '')}`,
};

/** Each installs the package under `folder`, and gives the folder of its command. */
const PLACES = {
  async local(source, folder) {
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(['install', source], { cwd: folder });
    return join(folder, 'node_modules/.bin');
  },
  async global(source, folder) {
    await npm(['install', '--global', '--prefix', folder, source], { cwd: folder });
    return join(folder, 'bin');
  },
};

await main(async () => {
  await ensureDependencies();
  const { driveInstalledCommand } = await import('./support/installedJourney.js');
  const scratch = mkdtempSync(join(tmpdir(), 'bus-ticket-running-install-'));
  try {
    for (const [sourceName, makeSource] of Object.entries(SOURCES)) {
      const source = await makeSource(scratch);
      for (const [placeName, install] of Object.entries(PLACES)) {
        const folder = join(scratch, `${sourceName}-${placeName}`);
        mkdirSync(folder);
        const binDir = await step(`A ${placeName} install from ${sourceName}`, () => install(source, folder));
        await step('Sign-in, top-up and scan', () =>
          driveInstalledCommand(join(binDir, 'bus-ticket-running'), folder),
        );
      }
    }
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
});
