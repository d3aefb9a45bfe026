const worker = require(require('expo/metro-config').unstable_transformerPath);

// These run the same code in the browser tests as on a phone. No test runs other libraries' phone code.
const PORTABLE_LIBRARY =
  /node_modules[\\/](zod|axios|react-i18next|@tanstack|@noble|react-native-paper[\\/].*[\\/]themes)[\\/]/;

/**
 * Expo's transformer, without live bindings in our own code and the portable libraries. That spares a
 * function for each export, and lets a default import wait for its first use too.
 */
function transform(config, projectRoot, filename, data, options) {
  const copiesExports = !filename.includes('node_modules') || PORTABLE_LIBRARY.test(filename);
  const customTransformOptions = {
    ...options.customTransformOptions,
    ...(copiesExports && { liveBindings: 'false' }),
    // Expo would not minify what goes to Hermes, whose bytecode then keeps every function's long name.
    bytecode: undefined,
  };
  return worker.transform(config, projectRoot, filename, data, { ...options, customTransformOptions });
}

module.exports = { ...worker, transform };
