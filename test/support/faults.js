// A bad connection, and a client that gets its work through one.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { onTestFinished } from 'vitest';

export const FAULTS = ['drop request', 'cut request', 'hang up early', 'drop reply', 'cut reply'];

const sendHalf = (stream, bytes) =>
  stream.write(bytes.subarray(0, bytes.length / 2), () => stream.destroy());

async function relay(request, reply, target, fault) {
  const { url, method, headers } = request;
  const body = await buffer(request);
  if (fault === 'drop request') return reply.destroy();

  const onward = http.request(target + url, { method, headers });
  if (fault === 'cut request') sendHalf(onward, body);
  else onward.end(body);
  // The retry then meets its twin still at work.
  if (fault === 'hang up early') reply.destroy();

  const [answer] = await once(onward, 'response');
  const bytes = await buffer(answer);
  if (fault === 'drop reply') return reply.destroy();
  reply.writeHead(answer.statusCode, answer.headers);
  return fault === 'cut reply' ? sendHalf(reply, bytes) : reply.end(bytes);
}

/**
 * A proxy on loopback that spoils about half of all calls, or does to each what `choose(request)` says.
 * `dealt` collects the faults.
 */
export async function faultyProxy(target, choose) {
  const deck = fc.sample(fc.noBias(fc.option(fc.constantFrom(...FAULTS), { freq: 2 })), 5000);
  const dealt = [];
  const proxy = http.createServer((request, reply) => {
    dealt.push(choose ? choose(request) : deck[dealt.length % deck.length]);
    relay(request, reply, target, dealt.at(-1)).catch(() => reply.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close().closeAllConnections());
  return { address: `http://127.0.0.1:${proxy.address().port}`, dealt };
}

/** Repeats each call under one Idempotency-Key, until there is an answer other than "unavailable". */
export const retrying = (send) => async (call) => {
  const keyed = { ...call, headers: { ...call.headers, 'idempotency-key': randomUUID() } };
  for (let pause = 0; pause < 300; pause++) {
    const answer = await send(keyed).catch(() => undefined);
    if (answer && answer.status !== 503) return answer;
    await sleep(pause);
  }
  throw new Error(`${call.method} ${call.url} never got through`);
};
