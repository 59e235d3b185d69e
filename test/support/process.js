// The server as an operator runs it: a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));

function launch({ url, folder }, args, settings) {
  const env = {
    ...process.env,
    DATABASE_URL: url,
    FILES_DIR: folder,
    HOST: '127.0.0.1',
    PORT: '0',
    ...settings,
  };
  const child = spawn(process.execPath, [MAIN, ...args], { env });
  const printed = { stdout: '', stderr: '' };
  for (const name of Object.keys(printed))
    child[name].setEncoding('utf8').on('data', (text) => (printed[name] += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...printed }));
  return { child, printed, ended };
}

/** Runs a command to its end. Gives `{ exitCode, stdout, stderr }`. */
export const runCommand = (storage, args, settings) => launch(storage, args, settings).ended;

/** Serves until `stop(signal)`, which gives what runCommand does. */
export async function spawnServer(storage, settings = { TRUST_PROXY: '127.0.0.1' }) {
  const { child, printed, ended } = launch(storage, [], settings);
  await Promise.race([once(child.stdout, 'data'), ended]);
  const address = /serving at (\S+)/.exec(printed.stdout)?.[1];
  if (!address) throw new Error(`The server did not start: ${printed.stdout}${printed.stderr}`);

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { address, pid: child.pid, printed, stop };
}
