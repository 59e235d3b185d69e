import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { ERRORS } from '@warkat/rules';
import { badValue, waysToSpoil } from '../support/bad-input.js';
import { anotherServer, listen, liveSocket, officeOfToday } from '../support/network.js';
import { A_WORKDAY } from '../support/office.js';
import { soon } from '../support/outcomes.js';
import { makeCall, officeWithRoutes, soundCalls } from '../support/routes.js';

// Tries for each field, path, header and body of each route. Set BAD_INPUTS for a longer run.
const TRIES = Number(process.env.BAD_INPUTS ?? 4);

/** Sends what fetch would refuse to, such as a body with GET. */
const asItIs =
  (address) =>
  async ({ method, url, headers, body }) => {
    const isJson = body && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const encoded = isJson ? Response.json(body) : new Response(body);
    const bytes = Buffer.from(await encoded.arrayBuffer());
    const request = http.request(address + url, {
      method,
      headers: {
        ...Object.fromEntries(encoded.headers),
        'content-length': bytes.length,
        ...headers,
      },
    });
    const [answer] = await once(request.on('error', () => {}).end(bytes), 'response');
    const isZipped = answer.headers['content-encoding'];
    return {
      status: answer.statusCode,
      headers: isZipped ? {} : answer.headers,
      bytes: await buffer(answer),
    };
  };

test(
  'bad input on any route is taken or gets a coded refusal, never a 500',
  { timeout: TRIES * 60_000 },
  async () => {
    const place = await officeWithRoutes({
      trustProxy: '127.0.0.1',
      callsPerMinute: 1e9,
      clock: () => new Date(A_WORKDAY),
    });
    const send = asItIs((await listen(place.app)).address);
    const faults = [];
    let { seed } = fc.readConfigureGlobal();

    // From the end, so that the books are printed while they are still short.
    for (const [route, prepare] of soundCalls(place).reverse()) {
      let sound = await prepare();
      for (const spoil of waysToSpoil(route, sound, TRIES, seed++)) {
        const { as, ...call } = spoil(sound);
        const { status, body } = await makeCall(route, { ...call, as: as.via(send) }).catch(
          (error) => ({ body: error }),
        );
        if (!(status < 400 || (status < 500 && ERRORS[body?.code]?.[0] === status)))
          faults.push(
            inspect(
              { route, call, status, body, log: place.log.splice(0) },
              { maxStringLength: 300, depth: 4 },
            ),
          );
        const sceneIsSpent = status === 429 || (status < 400 && !route.startsWith('GET'));
        if (sceneIsSpent) sound = await prepare();
      }
    }
    expect(faults).toEqual([]);
  },
);

test('broken HTTP and broken socket handshakes leave the server serving', async () => {
  const { opsClerk, storage } = await officeOfToday();
  const server = await anotherServer(storage);
  const upgrade = 'HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n';
  const handshake = `${upgrade}Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: ${'A'.repeat(22)}==\r\n\r\n`;
  const live = '/live/?EIO=4&transport=websocket';

  for (const text of [
    '\0\xff\r\n\r\n',
    'GET //[ HTTP/1.1\r\nHost: a\r\n\r\n',
    'POST /auth/sign-in HTTP/1.1\r\nHost: a\r\nContent-Length: 99\r\n\r\n{',
    'POST /auth/sign-in HTTP/1.1\r\nHost: a\r\nTransfer-Encoding: chunked\r\n\r\nzz\r\n',
    `GET /me ${handshake}`,
    `GET ${live} ${upgrade}\r\n`,
    `GET ${live} ${handshake}\xff\xff\xff\xff`,
    `GET ${live}&sid=__proto__ ${handshake}`,
    `GET /live/?EIO=3&transport=constructor ${handshake}`,
    'POST /live/?EIO=4&transport=polling HTTP/1.1\r\nHost: a\r\n\r\n',
  ]) {
    for (const hangUp of ['end', 'resetAndDestroy']) {
      const socket = net.connect(new URL(server.address).port, '127.0.0.1').on('error', () => {});
      socket.resume().write(text, 'latin1', () => socket[hangUp]());
      await new Promise((resolve) =>
        socket.setTimeout(200, () => socket.destroy()).on('close', resolve),
      );
    }
  }

  const joined = `40${JSON.stringify({ token: opsClerk.session.access_token })}`;
  const packet = fc
    .tuple(fc.constantFrom('', '3', '4', '40', '40/x,', '41', '42', '43', '451-', '9'), badValue)
    .map(([type, value]) => type + (JSON.stringify(value) ?? ''));
  const withToken = badValue.map((token) => `40${JSON.stringify({ token })}`);
  for (const packets of fc.sample(
    fc.array(fc.oneof(fc.constant(joined), withToken, packet), { maxLength: 3 }),
    25 * TRIES,
  )) {
    const socket = new WebSocket(server.address + live);
    await once(socket, 'message');
    for (const text of packets) socket.send(text);
    socket.close();
    await once(socket, 'close');
  }

  const { heard } = await liveSocket(server.address, opsClerk);
  await opsClerk.via(server.send).registerLetter();
  await soon(() => heard).toHaveLength(1);
  expect(await server.stop()).toEqual({
    exitCode: 0,
    stdout: expect.not.stringContaining('server_fault'),
    stderr: '',
  });
});
