// Servers reached over real connections, each for the length of one test.
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { overHttp } from '../../dev/person.js';
import { office } from './office.js';
import { spawnServer } from './process.js';

/** An office on the real clock, which other server processes can share. */
export const officeOfToday = (options) => office({ at: undefined, ...options });

/** Puts a server of this process on a port. */
export async function listen(app) {
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return { address, send: overHttp(address) };
}

/** One more server on the same storage, in a process of its own. */
export async function anotherServer(storage, settings) {
  const server = await spawnServer(storage, { TRUST_PROXY: '127.0.0.1', ...settings });
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, send: overHttp(server.address) };
}

/** A connected live socket. Its `heard` collects `[name, payload]`. Rejects if it is turned away. */
export async function liveSocket(address, person, options) {
  const socket = io(address, {
    path: '/live',
    transports: ['websocket'],
    auth: { token: person.session.access_token },
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => socket.close());
  socket.heard = [];
  socket.onAny((...signal) => socket.heard.push(signal));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return socket;
}

/** An upload that has sent the first half of its file, and waits to `finish()`, `stopShort()` or be `cut()`. */
export function halfUpload(address, person, letter, { bytes }, id) {
  const request = http.request(`${address}/letters/${letter.id}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${person.session.access_token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  });
  const part = (name) => `--edge\r\nContent-Disposition: form-data; ${name}\r\n\r\n`;
  if (id) request.write(`${part('name="id"')}${id}\r\n`);
  request.write(part('name="file"; filename="scan.pdf"'));
  request.write(bytes.subarray(0, bytes.length / 2));

  async function endWith(rest) {
    const [answer] = await once(request.end(rest), 'response');
    return { status: answer.statusCode, body: await json(answer) };
  }
  return {
    finish: () =>
      endWith(Buffer.concat([bytes.subarray(bytes.length / 2), Buffer.from('\r\n--edge--\r\n')])),
    stopShort: () => endWith(),
    cut: () => request.on('error', () => {}).destroy(),
  };
}
