// The ESLint rules that keep a phone's bundle to what Hermes, React Native and Expo provide.
// Node and Chromium have more, so no other test would notice.
import { builtinModules } from 'node:module';
import globals from 'globals';

const ON_A_PHONE = new Set([
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'performance', 'console', 'require', 'process'],
  ...['AbortController', 'AbortSignal', 'fetch', 'FormData', 'WebSocket', 'URL', 'URLSearchParams'],
  ...['atob', 'btoa', 'structuredClone', 'TextDecoder', 'TextEncoder'],
]);
// Hermes has part of Intl, and that part answers differently on the two phones. packages/text has our formats.
const NOT_IN_HERMES = ['Intl', 'Iterator', 'Atomics', 'SharedArrayBuffer', 'FinalizationRegistry'];
const MISSING_METHODS = [
  ...['toSorted', 'groupBy', 'fromAsync', 'isWellFormed', 'toWellFormed'],
  ...['toBase64', 'fromBase64', 'toHex', 'fromHex', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
  ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'],
];
const BROWSER_PACKAGES = ['react-dom', 'barcode-detector', 'zxing-wasm', 'html2canvas', 'idb'];

const message = 'A phone cannot be relied on for this. What only a browser needs goes in a .web.js twin.';

const callOf = (path, names) => `[${path}callee.property.name=/^(${names})$/]`;
const MISSING_CALLS = [
  // Iterators have no helpers: spread them into an array first.
  `CallExpression${callOf('', 'map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray')}${callOf('callee.object.', 'keys|values|entries|matchAll')}[callee.object.callee.object.name!='Object']`,
  // zod has methods of the same names as a Set's.
  `CallExpression${callOf('', 'union|intersection|difference|symmetricDifference')}[callee.object.name!='z']`,
  "MemberExpression[object.name='process'][property.name!='env']",
];

export default {
  files: ['apps/mobile/{App,index}.js', 'apps/mobile/src/**', 'packages/*/src/**'],
  ignores: ['**/*.web.js'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...[...Object.keys({ ...globals.browser, ...globals.node }), ...NOT_IN_HERMES]
        .filter((name) => !ON_A_PHONE.has(name))
        .map((name) => ({ name, message })),
    ],
    'no-restricted-properties': ['error', ...MISSING_METHODS.map((property) => ({ property, message }))],
    'no-restricted-syntax': ['error', ...MISSING_CALLS.map((selector) => ({ selector, message }))],
    'no-restricted-imports': [
      'error',
      {
        paths: builtinModules.map((name) => ({ name, message })),
        patterns: [{ group: ['node:*', '*.web', '*.web.js', ...BROWSER_PACKAGES], message }],
      },
    ],
  },
};
