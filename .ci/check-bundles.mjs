// Bundles the real entry for Android and iOS, and fails if anything but the app got in.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN = /^(dev|test|bench|server|node_modules\/@warkat\/(server|dev-\w+))\//;
// If these are missing, the maps no longer name files in the way that FORBIDDEN expects.
const EXPECTED = ['index.js', 'App.js', 'src/services/device/index.js'];

function exportBundles(folder) {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler for Linux is built for x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const options = [...platforms, ...bytecode, '--source-maps', '--output-dir', folder];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function sourcesOf(folder, platform) {
  const bundles = path.join(folder, '_expo/static/js', platform);
  return fs
    .readdirSync(bundles)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(bundles, name), 'utf8')).sources)
    .map((source) => source.replace(/^\//, ''));
}

const faultsOf = (sources) => [
  ...sources.filter((source) => FORBIDDEN.test(source)).map((source) => `holds ${source}`),
  ...EXPECTED.filter((source) => !sources.includes(source)).map((source) => `lacks ${source}`),
];

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'warkat-bundles-'));
try {
  exportBundles(folder);
  for (const platform of PLATFORMS) {
    const sources = sourcesOf(folder, platform);
    const faults = faultsOf(sources);
    for (const fault of faults) console.error(`The ${platform} bundle ${fault}.`);
    if (faults.length > 0) process.exitCode = 1;
    else console.log(`The ${platform} bundle holds ${sources.length} files, all of the app.`);
  }
} finally {
  fs.rmSync(folder, { recursive: true, force: true });
}
