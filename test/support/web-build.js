import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { runExpo } from '../../dev/expo.js';
import { API_PATH, frontDoor } from '../../dev/front-door.js';

/** Builds the app for a browser, unless WARKAT_WEB names a build. Gives the function that removes it. */
export default async function buildWebApp({ minify } = {}) {
  if (process.env.WARKAT_WEB) return async () => {};
  const folder = await mkdtemp(path.join(tmpdir(), 'warkat-web-'));
  const args = ['export', '--platform', 'web', '--output-dir', folder];
  // Minifying nearly doubles the time of a first build.
  const expo = runExpo('app', minify ? args : [...args, '--no-minify'], {
    env: { EXPO_PUBLIC_SERVER_URL: API_PATH },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error('The app could not be built.');
  process.env.WARKAT_WEB = folder;
  return () => rm(folder, { recursive: true });
}

/** Serves that build, with the server at `server` under a sub-path. Gives `{ address, close }`. */
export async function serveWebApp(server) {
  const door = frontDoor({
    page: sirv(process.env.WARKAT_WEB, { single: true, ignores: false }),
    server,
  });
  await once(door.listen(0, '127.0.0.1'), 'listening');
  return {
    address: `http://127.0.0.1:${door.address().port}`,
    close: () => door.close().closeAllConnections(),
  };
}
