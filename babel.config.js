module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin. The worklets plugin has to come last.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs the server's ES modules as CommonJS, which has no import.meta.
    test: { plugins: ['babel-plugin-transform-import-meta'] },
  },
};
