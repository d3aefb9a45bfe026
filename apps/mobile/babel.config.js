module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites imports from paper to the few components that we use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
