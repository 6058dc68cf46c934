// These publish ES modules only, which Jest has to turn into CommonJS.
const ES_MODULES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
  'p-retry',
  'get-port',
  'p-timeout',
  'is-network-error',
];

const shared = {
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${ES_MODULES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
};

const SCREEN_TESTS = '<rootDir>/test/screens/';

module.exports = {
  testTimeout: 60_000,
  // A worker keeps the modules of every file that it has run, and would grow to 4 GB.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testPathIgnorePatterns: ['/node_modules/', SCREEN_TESTS],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      // React Native's own conditions, and "node" for the server that runs in the same process.
      testEnvironment: 'node',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native', 'node'],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        `${SCREEN_TESTS}setup.js`,
      ],
      testMatch: [`${SCREEN_TESTS}*.test.js`],
    },
  ],
};
