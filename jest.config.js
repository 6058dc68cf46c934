// These publish ES modules only, which Jest has to turn into CommonJS.
const ES_MODULES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  'uuid',
  'p-retry',
  'p-timeout',
  'is-network-error',
];

const shared = {
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${ES_MODULES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
};

const NEEDS_REACT_NATIVE = [
  '<rootDir>/test/screens/',
  '<rootDir>/src/services/',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testPathIgnorePatterns: ['/node_modules/', ...NEEDS_REACT_NATIVE],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: NEEDS_REACT_NATIVE.map(folder => `${folder}**/*.test.js`),
    },
  ],
};
