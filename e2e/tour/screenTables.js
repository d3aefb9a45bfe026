import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const NAVIGATION = join(import.meta.dirname, '../../apps/mobile/src/navigation');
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

/** `trips/:tripId` with its blanks filled from `params`. */
export const fillPath = (path, params = {}) =>
  path.replace(/\/:(\w+)(\?)?/g, (_, name, isOptional) =>
    isOptional && !params[name] ? '' : `/${params[name]}`,
  );
