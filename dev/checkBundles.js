// Builds both release bundles, compiles them with hermesc, and checks what went into them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const HERMESC = `node_modules/hermes-compiler/hermesc/${{ linux: 'linux64', darwin: 'osx' }[process.platform]}-bin/hermesc`;
const NOT_FOR_RELEASE =
  /^(dev|test|bench|server)\/|^(src|rules)\/.*\.test\.js$/;

const run = (program, args) =>
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });

mkdirSync('build', { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundle = `build/${platform}.js`;
  run(
    'npx',
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundle} --sourcemap-output ${bundle}.map`.split(
      ' ',
    ),
  );

  const { sources } = JSON.parse(readFileSync(`${bundle}.map`));
  const strays = sources
    .map(source => relative('.', source))
    .filter(source => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) {
    throw new Error(`The ${platform} release holds ${strays.join(', ')}`);
  }

  run(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    `build/${platform}.hbc`,
    bundle,
  ]);
  const megabytes = (statSync(`build/${platform}.hbc`).size / 2 ** 20).toFixed(
    1,
  );
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`,
  );
}
