import { buffer } from 'node:stream/consumers';
import { importSchema, LIMITS, MINUTE, parse, Refusal, SECOND, writesLetters } from '@warkat/rules';
import { access } from '../../http/access.js';
import { readUpload } from '../../http/bodies.js';
import { onThreads } from '../../worker-pool.js';
import { deliverInvitations, mailQueuedInvitations } from './invitations.js';

const LONGEST_IMPORT = 15 * MINUTE;

function explainFailure(error) {
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError') {
    throw new Refusal('too_large');
  }
  throw Object.assign(error, { code: error.code ?? error.cause });
}

export async function importRoutes(app) {
  const runImport = onThreads(app, new URL('importer.js', import.meta.url), {
    idleTimeout: 5 * SECOND,
    resourceLimits: { maxOldGenerationSizeMb: 1536 },
  });

  async function importUpload(kind, request) {
    const { fields, chunks } = await readUpload(request, LIMITS.importBytes);
    const options = parse(importSchema, { ...fields, ...request.query });
    const bytes = await buffer(chunks);
    if (bytes.length > LIMITS.importBytes) throw new Refusal('file_too_large');
    // The connection is silent while a large file is worked through.
    request.socket.setTimeout?.(LONGEST_IMPORT);
    const context = { options, user: request.user, mails: Boolean(app.mailer), ...app.time() };
    const { report, refusal } = await runImport(
      {
        databaseUrl: app.database.url,
        kind,
        bytes,
        context,
      },
      { signal: AbortSignal.timeout(LONGEST_IMPORT) },
    ).catch(explainFailure);
    if (refusal) throw new Refusal(refusal.code, refusal);
    if (kind !== 'users' || !options.commit) return report;
    const { invited = [], ...rest } = report;
    return { ...rest, invitations: await deliverInvitations(app, invited) };
  }

  app.post('/imports/users', access('admin'), (request) => importUpload('users', request));
  app.post('/imports/categories', access('admin'), (request) =>
    importUpload('categories', request),
  );
  app.post('/imports/letters', access('member'), async (request) => {
    if (!writesLetters(request.user)) throw new Refusal('not_allowed');
    return importUpload('letters', request);
  });

  if (app.mailer) app.every(5 * SECOND, () => mailQueuedInvitations(app));
}
