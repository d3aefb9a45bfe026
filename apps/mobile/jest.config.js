const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@noble',
  'react-qr-code',
];

// Every test runs twice, once as each phone resolves files.
const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/phone.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  clearMocks: true,
});

module.exports = {
  projects: ['android', 'ios'].map(onPlatform),
  // React Native loads its parts on first use, so on a cold cache a test waits for Babel.
  testTimeout: 180_000,
};
