import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
// Expo is to call no one.
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command line in one of the projects under dev/. */
export const runExpo = (project, args, { env, stdio = 'inherit' } = {}) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: fileURLToPath(new URL(project, import.meta.url)),
    env: { ...process.env, ...QUIET, ...env },
    stdio,
  });

/** Ends Expo on Ctrl-C, and everything else when Expo ends. */
export function endTogether(expo, stopOthers = async () => {}) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.on(signal, () => expo.kill());
  expo.once('exit', (code) => stopOthers().finally(() => process.exit(code ?? 0)));
}
