import { generateSW } from 'workbox-build';

// Stores the whole web build in the browser, so that it opens and boards with no signal.
// It answers for nothing else: every call of the API goes to the server.
const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{css,html,ico,js,png,ttf,wasm}'],
  // Expo files fonts and the QR decoder under a node_modules folder, which the default leaves out.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: 'index.html',
  swDest: 'dist/service-worker.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});

// A file that was left out would only be missed at a bus door.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
