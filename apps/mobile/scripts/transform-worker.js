const worker = require(require('expo/metro-config').unstable_transformerPath);

/**
 * Expo's transformer, without live bindings in our own code, which has no `export let` and no circular
 * import. That spares a function for each export, and lets a default import wait for its first use too.
 * Libraries keep them, because their phone code cannot be tried without.
 */
function transform(config, projectRoot, filename, data, options) {
  const isOurs = !filename.includes('node_modules');
  const customTransformOptions = {
    ...options.customTransformOptions,
    ...(isOurs && { liveBindings: 'false' }),
  };
  return worker.transform(config, projectRoot, filename, data, { ...options, customTransformOptions });
}

module.exports = { ...worker, transform };
