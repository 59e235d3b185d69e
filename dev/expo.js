import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
// Expo is to call no one.
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
// Metro's cache has one name for all of a machine's users, and only the first can write to it.
const TMPDIR = path.join(tmpdir(), `warkat-expo-${userInfo().username}`);
mkdirSync(TMPDIR, { recursive: true });

/** Runs Expo's command line in one of the projects under dev/. */
export const runExpo = (project, args, { env, stdio = 'inherit' } = {}) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: fileURLToPath(new URL(project, import.meta.url)),
    env: { ...process.env, ...QUIET, TMPDIR, ...env },
    stdio,
  });

/** Ends Expo on Ctrl-C, and everything else when Expo ends. */
export function endTogether(expo, stopOthers = async () => {}) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.on(signal, () => expo.kill());
  expo.once('exit', (code) => stopOthers().finally(() => process.exit(code ?? 0)));
}
