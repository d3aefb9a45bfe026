const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const cutIcons = require('./scripts/cut-icons');
const writeCalls = require('./scripts/write-calls');

const ICONS = join(__dirname, 'generated/Ionicons.js');
const CALLS = join(__dirname, 'generated/calls.js');
const CONTRACT = dirname(require.resolve('@bus-ticket-running/contract'));
const ICON_SETS = [
  '@expo/vector-icons/Ionicons',
  // Paper asks for this font of 1.3 MB by both names, though we use none of its parts that draw an icon.
  '@expo/vector-icons/MaterialCommunityIcons',
  'react-native-vector-icons/MaterialCommunityIcons',
];

// Expo's defaults already watch the workspaces and resolve their packages.
const config = getDefaultConfig(__dirname);

// The web build serves its own QR decoder.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used and not at start-up. One that is needed for its effect is imported bare.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

function generatedInPlaceOf(name, importer) {
  if (ICON_SETS.includes(name)) return ICONS;
  return name === './calls.js' && dirname(importer) === CONTRACT ? CALLS : name;
}

// Development keeps the originals, so that a new icon or endpoint needs no restart.
config.resolver.resolveRequest = (context, name, platform) => {
  const wanted = context.dev ? name : generatedInPlaceOf(name, context.originModulePath);
  return context.resolveRequest(context, wanted, platform);
};

// These settings are written into cached modules, so a changed one must not find the old cache.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion += publicSettings.sort().join();

module.exports = Promise.all([cutIcons(ICONS), writeCalls(CALLS)]).then(() => config);
