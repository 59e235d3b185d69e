import { Refusal } from '@warkat/rules';
import { sql } from '../database/sql.js';
import { holderOf } from '../features/accounts/sessions.js';

function memberFault({ role, unit_id }) {
  if (role === 'admin') return 'no_access';
  return unit_id ? null : 'no_unit';
}

/** Who may call a route. Each gives the refusal for a user who may not. */
const AUDIENCES = {
  account: () => null,
  admin: ({ role }) => (role === 'admin' ? null : 'not_allowed'),
  member: memberFault,
  head: (user) => memberFault(user) ?? (user.role === 'head' ? null : 'not_allowed'),
};

/** Route options. With `readsAsUser` the handler answers through readAsUser(), which checks access. */
export const access = (audience, { readsAsUser = false } = {}) => ({
  config: { audience, readsAsUser },
});

async function admit(request, question = sql`null`) {
  const { server } = request;
  const token = /^bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
  const row =
    token &&
    (await server.database.one(
      sql`select me.*, (${question})::text as answer from (${holderOf(token, server.time())}) me`,
    ));
  if (!row) throw new Refusal('no_session');

  const { answer, paused, ...user } = row;
  const fault = paused ? 'too_many_calls' : AUDIENCES[request.routeOptions.config.audience](user);
  if (fault) throw new Refusal(fault);
  server.countCall(user);
  request.user = user;
  return answer;
}

/**
 * Checks the session and asks the database a question in one round trip, which is most of what a
 * read costs. `ask` returns an SQL expression over `me`; the answer is its value as text.
 */
export async function readAsUser(request, ask) {
  let question;
  try {
    question = ask();
  } catch (badInput) {
    await admit(request);
    throw badInput;
  }
  return admit(request, question);
}

/** The handler of a read whose JSON comes whole from the database. */
export const sendJson = (ask) => async (request, reply) => {
  const json = await readAsUser(request, () => ask(request, request.server.time()));
  reply.type('application/json');
  return json;
};

/** Makes every route name its audience, and admits the caller before any body is read. */
export function guardRoutes(app) {
  app.decorateRequest('user', null);
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.audience) throw new Error(`${method} ${url} names no audience`);
  });
  app.addHook('onRequest', async (request) => {
    const { audience, readsAsUser } = request.routeOptions.config;
    if (!request.is404 && audience !== 'public' && !readsAsUser) await admit(request);
  });
}
