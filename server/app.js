import Fastify from 'fastify';
import { LIMITS } from '@warkat/rules';
import { accountRoutes } from './features/accounts/routes.js';
import { adminRoutes } from './features/admin/routes.js';
import { attachmentRoutes } from './features/attachments/routes.js';
import { directoryRoutes } from './features/directory/routes.js';
import { dispositionRoutes } from './features/dispositions/routes.js';
import { exportRoutes } from './features/exports/routes.js';
import { formRoutes } from './features/forms/routes.js';
import { importRoutes } from './features/imports/routes.js';
import { readFileTexts } from './features/file-text/queue.js';
import { letterRoutes } from './features/letters/routes.js';
import { liveUpdates } from './features/live/sockets.js';
import { unitRoutes } from './features/unit/routes.js';
import { guardRoutes } from './http/access.js';
import { readBodies } from './http/bodies.js';
import { keepCalendar } from './http/calendar.js';
import { limitCalls } from './http/call-limit.js';
import { runChores } from './http/chores.js';
import { answerError, answerErrors } from './http/errors.js';
import { healthRoute } from './http/health.js';
import { loggerOptions } from './http/log.js';
import { secureTransport } from './http/transport.js';

const FEATURES = [
  healthRoute,
  accountRoutes,
  adminRoutes,
  unitRoutes,
  directoryRoutes,
  letterRoutes,
  dispositionRoutes,
  attachmentRoutes,
  formRoutes,
  exportRoutes,
  importRoutes,
  liveUpdates,
];

/** The server, not yet listening. All that it needs from outside is handed in. */
export async function buildApp({
  database,
  files,
  mailer,
  textReader,
  clock = () => new Date(),
  timeZone = 'Asia/Jakarta',
  tls,
  trustProxy,
  callsPerMinute,
  logStream,
}) {
  const app = Fastify({
    https: tls && { ...tls, minVersion: 'TLSv1.2' },
    trustProxy,
    logger: loggerOptions(logStream),
    bodyLimit: LIMITS.jsonBytes,
    // Silence on a connection ends it; a slow upload that still moves may take as long as it needs.
    connectionTimeout: 120_000,
    frameworkErrors: answerError,
  });
  app
    .decorate('database', database)
    .decorate('files', files)
    .decorate('mailer', mailer || null);

  answerErrors(app);
  keepCalendar(app, { clock, timeZone });
  runChores(app);
  await secureTransport(app, { proxy: tls ? undefined : trustProxy });
  limitCalls(app, callsPerMinute);
  guardRoutes(app);
  await readBodies(app);
  for (const feature of FEATURES) app.register(feature);
  if (textReader) app.register(readFileTexts, { textReader });
  await app.ready();
  return app;
}
