// The steps of a native build that need no SDK: linking the libraries, and generating their glue code.
import { execFileSync } from 'node:child_process';

const reactNative = (...args) =>
  execFileSync('npx', ['react-native', ...args], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const { project, dependencies } = JSON.parse(reactNative('config'));
const libraries = Object.values(dependencies);

for (const platform of ['android', 'ios']) {
  if (!project[platform]) {
    throw new Error(`React Native finds no ${platform} project`);
  }
  const unlinked = libraries
    .filter(library => !library.platforms[platform])
    .map(library => library.name);
  if (unlinked.length > 0) {
    throw new Error(`Not linked on ${platform}: ${unlinked.join(', ')}`);
  }

  reactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    'build/codegen',
  );
  console.log(
    `${platform}: ${libraries.length} libraries link, and codegen passes`,
  );
}
