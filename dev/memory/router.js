import { Refusal } from '@warkat/rules';
import { accountCalls } from './accounts.js';
import { adminCalls } from './admin.js';
import { asJson } from './answers.js';
import { approvalCalls } from './approval.js';
import { attachmentCalls, readForm } from './attachments.js';
import { directoryCalls } from './directory.js';
import { handlingCalls } from './handling.js';
import { readingCalls } from './reading.js';
import { writingCalls } from './writing.js';

// A handler is synchronous, so no two changes ever overlap.
const ROUTES = Object.entries({
  'GET /health': () => ({ status: 'ok' }),
  ...accountCalls,
  ...adminCalls,
  ...directoryCalls,
  ...readingCalls,
  ...writingCalls,
  ...approvalCalls,
  ...handlingCalls,
  ...attachmentCalls,
}).map(([call, handle]) => ({
  pattern: new RegExp(`^${call.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  handle,
}));

const NEEDS_SERVER = { code: 'needs_server', message: 'This needs the Warkat server.' };

export async function route(context, { method, url, headers, body = {} }) {
  const { pathname, searchParams } = new URL(url, 'memory:/');
  const name = `${method.toUpperCase()} ${pathname.toLowerCase()}`;
  const found = ROUTES.find(({ pattern }) => pattern.test(name));
  if (!found) return asJson(NEEDS_SERVER, 501);

  try {
    const answer = found.handle({
      ...context,
      name,
      params: found.pattern.exec(name).groups,
      query: Object.fromEntries(searchParams),
      headers: new Headers(headers),
      body: body instanceof FormData ? await readForm(body) : JSON.parse(JSON.stringify(body)),
    });
    return answer.bytes ? answer : asJson(answer);
  } catch (error) {
    if (error instanceof Refusal) return asJson(error, error.status);
    throw error;
  }
}
