// Compiles the real entry for Android and iOS. Metro refuses an import from outside the app.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
// Only compiled styles hold this. Without them NativeWind says nothing, and the app is unstyled.
const STYLE_MARK = '--accent-tint';
// The compiler is not built for Linux on Arm.
const HERMES_BUILD = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
  linux: process.arch === 'x64' && 'linux64-bin',
}[process.platform];

/** Without the optimizer, which takes several times as long as the rest. */
function compile(file) {
  const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMES_BUILD, 'hermesc');
  execFileSync(hermesc, ['-O0', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);
}

function exportBundles(folder) {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // A release hands Hermes the same code, unminified.
  const options = [...platforms, '--no-bytecode', '--no-minify', '--output-dir', folder];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return JSON.parse(fs.readFileSync(path.join(folder, 'metadata.json'), 'utf8')).fileMetadata;
}

// A new address each time also shows that no cache keeps an earlier build's.
const address = `https://build-${Date.now()}.invalid`;
process.env.EXPO_PUBLIC_SERVER_URL = address;

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'warkat-bundles-'));
try {
  const built = exportBundles(folder);
  for (const platform of PLATFORMS) {
    const file = path.join(folder, built[platform].bundle);
    const code = fs.readFileSync(file);
    if (!code.includes(STYLE_MARK)) throw new Error(`The ${platform} bundle has no styles.`);
    if (!code.includes(address)) throw new Error(`The ${platform} bundle lacks its address.`);
    if (HERMES_BUILD) compile(file);
    console.log(
      `The ${platform} bundle ${HERMES_BUILD ? 'compiles' : 'is made, but not compiled'}.`,
    );
  }
} finally {
  fs.rmSync(folder, { recursive: true, force: true });
}
