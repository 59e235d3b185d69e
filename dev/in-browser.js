import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import open from 'open';
import { endTogether, runExpo } from './expo.js';
import { API_PATH, frontDoor } from './front-door.js';
import { LOGINS } from './sample/people.js';

/** Metro builds at the first request. That wait is better spent here than before a blank page. */
async function build(metro) {
  try {
    const script = /<script src="([^"]+)"/.exec(await (await fetch(metro)).text())[1];
    await (await fetch(metro + script)).arrayBuffer();
  } catch (error) {
    // A failure of the connection has a cause: Metro is starting, still building, or being stopped.
    if (!error.cause) throw error;
    await sleep(300);
    await build(metro);
  }
}

/** Serves one of the Expo projects under dev/ to the local browser, with `server` behind it. */
export async function showInBrowser(project, server) {
  console.log('Building the app; the first time takes a minute…');
  const metroPort = await getPort();
  const env = { EXPO_PUBLIC_SERVER_URL: API_PATH, EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
  endTogether(
    runExpo(project, ['start', '--localhost', '--port', metroPort], {
      env,
      stdio: ['pipe', 'ignore', 'inherit'],
    }),
    server?.stop,
  );
  const page = `http://localhost:${metroPort}`;
  await build(page);

  const api = server && `http://127.0.0.1:${server.port}`;
  const port = await getPort({ port: 8081 });
  await once(frontDoor({ page, server: api }).listen(port, '127.0.0.1'), 'listening');
  const address = `http://localhost:${port}`;
  console.log(
    `\nWarkat is running.\n  App  ${address}\n${api ? `  API  ${api}\n` : ''}\n${LOGINS}`,
  );
  if (process.stdout.isTTY) await open(address).catch(() => {});
}
