import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { npm, projectRoot } from './run.js';

/**
 * `npm install -g <git url>` prepares its temporary clone with an inner `npm install` that inherits
 * -g. That puts a link to the clone where the package is about to be unpacked, and the clone is then
 * deleted. This puts the empty folder back. (package.json's bundleDependencies makes npm unpack this
 * package before its dependencies, so nothing else is in the folder yet.)
 */
export async function undoLinkToTemporaryClone() {
  const isGitPreparation = Boolean(process.env._PACOTE_NO_PREPARE_);
  const isGlobal = process.env.npm_config_global === 'true' || process.env.npm_config_location === 'global';
  if (!isGitPreparation || !isGlobal) return;

  const globalRoot = (await npm(['root', '--global', '--loglevel=silent'])).trim();
  const target = join(globalRoot, process.env.npm_package_name);
  const isLink = lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || realpathSync(target) !== realpathSync(projectRoot)) return;
  unlinkSync(target);
  mkdirSync(target);
}
