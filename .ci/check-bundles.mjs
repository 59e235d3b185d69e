// Compiles the real entry for Android and iOS. Metro refuses an import from outside the app.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
// Only compiled styles hold this. Without them NativeWind says nothing, and the app is unstyled.
const STYLE_MARK = '--accent-tint';

function exportBundles(folder) {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler for Linux is built for x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  execFileSync('npx', ['expo', 'export', ...platforms, ...bytecode, '--output-dir', folder], {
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
    const bundle = fs.readFileSync(path.join(folder, built[platform].bundle));
    if (!bundle.includes(STYLE_MARK)) throw new Error(`The ${platform} bundle has no styles.`);
    if (!bundle.includes(address)) throw new Error(`The ${platform} bundle lacks its address.`);
    console.log(`The ${platform} bundle compiles to ${(bundle.length / 1e6).toFixed(1)} MB.`);
  }
} finally {
  fs.rmSync(folder, { recursive: true, force: true });
}
