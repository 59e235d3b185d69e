import { subscribe, unsubscribe } from 'node:diagnostics_channel';

/** What `start()` gives, with the `routes` of the server that it built and the audience of each. */
export async function withRoutes(start) {
  const routes = new Map();
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, config }) => {
      if (method !== 'HEAD') routes.set(`${method} ${url}`, config.audience);
    });
  subscribe('fastify.initialization', watch);
  return { ...(await start().finally(() => unsubscribe('fastify.initialization', watch))), routes };
}
