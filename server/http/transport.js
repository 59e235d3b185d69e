import compress from '@fastify/compress';
import proxyAddress from '@fastify/proxy-addr';
import { Refusal, SECOND } from '@warkat/rules';

const HEADERS = {
  'strict-transport-security': 'max-age=31536000',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};
const STOP_GRACE = 10 * SECOND;

/** A test of whether an address is in a list of addresses and ranges. */
export const proxiesIn = (list) =>
  proxyAddress.compile(list.split(',').map((address) => address.trim()));

/** Behind a proxy, a request was encrypted only if it came through that proxy, and not over http. */
function throughProxy(proxy) {
  const isProxy = proxiesIn(proxy);
  return ({ socket, headers }) =>
    isProxy(socket.remoteAddress) && headers['x-forwarded-proto'] !== 'http';
}

export async function secureTransport(app, { proxy }) {
  app.decorate('cameEncrypted', proxy ? throughProxy(proxy) : () => true);

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(HEADERS);
    const welcome = app.cameEncrypted(request.raw) || request.url === '/health';
    done(welcome ? undefined : new Refusal('https_required'));
  });

  // Calls under way may finish; connections that fall idle or outstay the grace are closed.
  app.addHook('preClose', async () => {
    const idle = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const late = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE).unref();
    app.server.once('close', () => [idle, late].forEach(clearTimeout));
  });

  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
    // A page is compressed in less time than it takes to hand it to another thread.
    syncThreshold: 64 * 1024,
  });
}
