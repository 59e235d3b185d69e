import { createServer } from 'node:http';
import { createProxyServer } from 'http-proxy-3';

/** The path under which a browser finds the server, on the page's own origin. */
export const API_PATH = '/api';

/**
 * One origin for the page and the server, as a browser needs. `page` is Metro's address or a
 * request handler; `server` is the server's address.
 */
export function frontDoor({ page, server }) {
  const proxy = createProxyServer().on('error', (_error, _request, answer) => answer.destroy());

  function targetOf(request) {
    if (!server || !request.url.startsWith(`${API_PATH}/`)) return page;
    request.url = request.url.slice(API_PATH.length);
    return server;
  }

  return createServer((request, response) => {
    const target = targetOf(request);
    if (typeof target === 'function') target(request, response);
    else proxy.web(request, response, { target });
  }).on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head, { target: targetOf(request) }),
  );
}
