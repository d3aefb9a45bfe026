import { createWriteStream, existsSync } from 'node:fs';
import { link, mkdir, mkdtemp, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { install } from '../platform/setup/installation.js';
import { StartupError } from '../platform/errors/startupError.js';
import { version } from '../platform/setup/version.js';
import { databaseCopier } from './databaseCopies.js';
import { reportOnBooks, withDatabase } from './tasks.js';

const [MANIFEST, DATABASE, MEDIA] = ['manifest.json', 'database', 'media'];

/** A folder beside the media, so that pictures can be linked and moved instead of copied. */
async function withStage({ dataDir }, action) {
  const stage = await mkdtemp(path.join(dataDir, 'staging-'));
  const media = path.join(dataDir, MEDIA);
  await mkdir(media, { recursive: true });
  return action({ stage, staged: (name) => path.join(stage, name), media }).finally(() =>
    rm(stage, { recursive: true, force: true }),
  );
}

async function linkPictures(from, to) {
  await mkdir(to, { recursive: true });
  for (const name of await readdir(from)) {
    await link(path.join(from, name), path.join(to, name)).catch((error) => {
      if (!['EEXIST', 'ENOENT'].includes(error.code)) throw error;
    });
  }
}

/** Writes the database and the pictures to one archive, which appears only once it is whole. */
export async function backUp(settings, file) {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose another name.`);
  const copier = databaseCopier(settings);
  const draft = `${file}.partial`;
  await writeFile(draft, '', { mode: 0o600 }).catch((error) => {
    throw new StartupError(`Cannot write ${file} (${error.code}).`);
  });

  await withStage(settings, async ({ stage, staged, media }) => {
    const manifest = { mode: settings.mode, engine: copier.engine, version, takenAt: new Date() };
    await writeFile(staged(MANIFEST), JSON.stringify(manifest));
    // Before, for pictures deleted while the database is saved; after, for those just added.
    await linkPictures(media, staged(MEDIA));
    await copier.save(settings, staged(DATABASE));
    await linkPictures(media, staged(MEDIA));

    // JPEGs and the dump are compressed already; gzip is here for its checksum.
    const archive = tar.create({ cwd: stage, gzip: { level: 1 }, strict: true }, [MANIFEST, DATABASE, MEDIA]);
    await pipeline(archive, createWriteStream(draft, { flush: true }));
    await rename(draft, file);
    const [pictures, { size }] = await Promise.all([readdir(staged(MEDIA)), stat(file)]);
    console.log(
      `Wrote ${file}: the database and ${pictures.length} pictures, ${(size / 1e6).toFixed(1)} MB.`,
    );
  }).finally(() => rm(draft, { force: true }));
}

async function unpack(file, stage) {
  try {
    // The other form reports a damaged file while it is still writing into the stage.
    tar.extract({ file, cwd: stage, sync: true, strict: true, preserveOwner: false });
    return JSON.parse(await readFile(path.join(stage, MANIFEST), 'utf8'));
  } catch (error) {
    throw new StartupError(`${file} cannot be read as a whole backup (${error.code ?? error.name}).`);
  }
}

/** Fills an empty database and the media folder from a backup, and checks the books. It overwrites nothing. */
export async function restore(settings, file) {
  const copier = databaseCopier(settings);
  await copier.requireEmpty(settings);
  await withStage(settings, async ({ stage, staged, media }) => {
    const { mode, engine, takenAt } = await unpack(file, stage);
    if (mode !== settings.mode)
      throw new StartupError(`${file} holds ${mode} data, which MODE=${settings.mode} never opens.`);
    if (engine !== copier.engine) throw new StartupError(`${file} can be restored only into ${engine}.`);
    // The database goes last: until it is there, a failed restore can simply be run again.
    await linkPictures(staged(MEDIA), media);
    await copier.load(settings, staged(DATABASE));
    await withDatabase(settings, (database) => install(database, mode));
    console.log(`Restored the backup of ${takenAt}.`);
  });
  await reportOnBooks(settings);
}
