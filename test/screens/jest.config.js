const path = require('node:path');
const clientBabelConfig = require('../../client/babel.config');

const rootDir = path.resolve(__dirname, '../..');

const createTransformer = (platform, presets) => [
  'babel-jest',
  {
    presets,
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  },
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir,
  clearMocks: true,
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: [
    '<rootDir>/test/screens/hermes.js',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/screens/nativeModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/screens/nativeStyles.js' },
  transform: {
    '/client/src/.+\\.tsx$': createTransformer(platform, clientBabelConfig.presets),
    '\\.(m?js|jsx|tsx?)$': createTransformer(platform, ['babel-preset-expo']),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|nativewind|@shopify|@hookform|d3-|internmap|supercluster|kdbush|nanoid)',
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: `${__dirname}/globalSetup.js`,
  // The navigators' animations end outside act(), and React warns of each.
  silent: true,
  // React Query's garbage collection timers would keep Jest alive for five minutes.
  forceExit: true,
  testTimeout: 120_000,
};
