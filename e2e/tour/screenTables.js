import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const NAVIGATION = join(import.meta.dirname, '../../apps/mobile/src/navigation');
const RESOURCES = join(import.meta.dirname, '../../apps/console/src/resources');
const SCREEN = /(?:(\w+): \{|name: '(\w+)',)\s+path: '([^']*)'/g;

/** The link of every screen and tab, by name. Node cannot import the app's tables, so they are read as text. */
export function readScreenPaths() {
  const source = readdirSync(NAVIGATION, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(join(NAVIGATION, file), 'utf8'))
    .join();
  const screens = [...source.matchAll(SCREEN)].map(([, screen, tab, path]) => [screen ?? tab, path]);
  if (screens.length !== source.match(/\bpath: '/g).length)
    throw new Error("Write each screen as `Name: { path: '…'` and each tab as `name: '…', path: '…'`.");
  return Object.fromEntries(screens);
}

/** The address of every page of the console, such as `payments/:id`, read from the resources as text. */
export const readConsolePaths = () =>
  readdirSync(RESOURCES, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name: folder }) => {
      const source = readFileSync(join(RESOURCES, folder, 'index.js'), 'utf8');
      const [, name] = source.match(/name: '(.+?)'/);
      const pages = [...source.matchAll(/(?:'([^']*)'|(\w+)): lazy\(/g)];
      if (pages.length === 0) throw new Error(`Write each page of ${folder} as \`path: lazy(…)\`.`);
      return pages.map(([, quoted, bare]) => [name, quoted ?? bare].filter(Boolean).join('/'));
    });

/** `trips/:tripId` with its blanks filled from `params`. */
export const fillPath = (path, params = {}) =>
  path.replace(/\/:(\w+)(\?)?/g, (_, name, isOptional) =>
    isOptional && !params[name] ? '' : `/${params[name]}`,
  );
