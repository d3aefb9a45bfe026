const WORKLETS = 'react-native-worklets/plugin';

module.exports = (api) => {
  const forWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [
      // Rewrites imports from paper to the few components that we use.
      'react-native-paper/babel',
      // A browser has no UI thread, so it needs no second copy of each worklet as text.
      // Phones get no options at all: the plugin writes to them, which would change Jest's cache key.
      forWeb ? [WORKLETS, { omitNativeOnlyData: true }] : WORKLETS,
    ],
  };
};
