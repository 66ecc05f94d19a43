const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir,
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/nativeModules.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/screens/noStyles.js' },
  transform: Object.fromEntries(
    ['\\.[jt]sx?$', '\\.mjs$'].map((files) => [
      files,
      [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    ]),
  ),
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|nativewind|@shopify|@hookform|d3-|internmap|supercluster|kdbush|nanoid)',
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: `${__dirname}/globalSetup.js`,
  // The navigators' animations end outside act(), and React warns of each.
  silent: true,
  testTimeout: 120_000,
};
