// Exports the Android and iOS release bundles, and checks that they hold only the product.
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const NOT_PRODUCT = /^\/(dev|test|bench)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;

const project = path.join(__dirname, '..');
const output = path.join(project, 'dist-phone');

function exportBundles() {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const options = [...platforms, ...bytecode, '--source-maps', '--output-dir', output];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: project,
    stdio: 'inherit',
    env: { EXPO_PUBLIC_SERVER_URL: 'https://book.example.com', ...process.env },
  });
}

function checkBundle(platform) {
  const folder = path.join(output, '_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources);

  if (!sources.includes('/apps/mobile/index.ts')) {
    throw new Error(`The ${platform} source map does not name the phone's entry point`);
  }
  const strays = sources.filter((source) => NOT_PRODUCT.test(source));
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${strays.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
