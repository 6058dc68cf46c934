const within = folders => folders.map(folder => `./${folder}/**`);

const SHIPPED = ['./{App,index}.js', ...within(['src', 'server', 'rules'])];

// A layer may import only from the layers after it.
const APP_LAYERS = [
  './src/navigation/**',
  './src/screens/**',
  './src/{components,scanning/components,printing/components}/**',
  './src/{hooks,scanning/hooks}/**',
  './src/redux/**',
  './src/{offline/**,scanning/*,printing/*}',
  './src/api/**',
  './src/{styles,utils}/**',
];

const zones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  { target: ['./App.js', ...APP_LAYERS], from: within(['src/services']) },
  { target: SHIPPED, from: within(['dev', 'test', 'bench']) },
  { target: within(['server', 'rules']), from: within(['src']) },
  { target: within(['src', 'rules']), from: within(['server']) },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  globals: { atob: 'readonly', btoa: 'readonly' },
  ignorePatterns: ['build/', 'coverage/', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones }],
    'import/newline-after-import': 'error',
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
      },
    ],
    'no-console': 'error',
    // Each is hundreds of modules, which the app and every server thread would load. Name the function's own.
    'no-restricted-imports': ['error', 'date-fns', 'date-fns-tz', 'lodash'],
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.js'],
      env: { node: true },
    },
    { files: ['bench/screens.js'], env: { jest: true } },
    { files: ['dev/preview/**'], env: { browser: true } },
    {
      files: ['dev/**', 'bench/**', 'server/admin.js'],
      rules: { 'no-console': 'off' },
    },
    {
      files: ['*.test.js', 'test/**'],
      env: { jest: true, node: true },
      rules: {
        'import/no-restricted-paths': 'off',
        'jest/expect-expect': 'error',
      },
    },
  ],
};
