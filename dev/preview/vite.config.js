import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';
import { ORIGIN, PREVIEW_PORT } from '../settings.js';

// The libraries ship their own browser files, which come first.
const extensions = [
  '.web.js',
  '.js',
  '.mjs',
  '.json',
  '.web.ts',
  '.ts',
  '.web.tsx',
  '.tsx',
];
const alias = { 'react-native': 'react-native-web' };
const define = { __DEV__: 'true', global: 'globalThis' };

const HAS_JSX =
  /^(?!.*node_modules).*\.js$|node_modules\/@?react-native.*\.js$/;
const HAS_WORKLETS =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;

/** React Native code keeps JSX in .js files, and its animations need the worklets plugin. */
const reactNativeSyntax = () => ({
  name: 'react-native-syntax',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    if (!HAS_JSX.test(filename)) {
      return null;
    }
    const plain = await transformWithOxc(source, filename, {
      lang: 'jsx',
      jsx: { runtime: 'automatic', development: false },
    });
    const { code, map } = HAS_WORKLETS.test(filename)
      ? await transformAsync(plain.code, {
          filename,
          configFile: false,
          plugins: ['react-native-worklets/plugin'],
        })
      : plain;
    return { code, map };
  },
});

/** The panel's "offline" switch sets a cookie, and calls that carry it are cut off as bad Wi-Fi would. */
const proxy = {
  '/api': {
    target: ORIGIN,
    rewrite: path => path.slice('/api'.length),
    bypass: request => {
      if (request.headers.cookie?.includes('offline=true')) {
        request.socket.destroy();
        return false;
      }
    },
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [reactNativeSyntax()],
  // A cache serves one Vite at a time, and the tests may run beside `npm run dev`.
  cacheDir: `../../node_modules/.vite/${mode}`,
  clearScreen: false,
  define,
  resolve: { alias, extensions },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [reactNativeSyntax()],
      resolve: { extensions },
      transform: { define },
    },
  },
  server: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    strictPort: true,
    proxy,
  },
}));
