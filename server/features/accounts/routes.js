import { MINUTE, parse, profileSchema, refreshSchema } from '@warkat/rules';
import { onePage } from '../../database/paging.js';
import { updateRow } from '../../database/sql.js';
import { access } from '../../http/access.js';
import { idParam } from '../../http/params.js';
import { activate, changePassword, confirmPassword, signIn } from './credentials.js';
import { dropExpired, endSession, listSessions, readProfile, refreshSession } from './sessions.js';

export async function accountRoutes(app) {
  const { database, time } = app;

  app.post('/auth/activate', access('public'), activate);
  app.post('/auth/sign-in', access('public'), signIn);
  app.post('/auth/refresh', access('public'), async ({ body }) =>
    refreshSession(database, parse(refreshSchema, body).refresh_token, time()),
  );
  app.post('/auth/sign-out', access('account'), async ({ user }) => {
    await endSession(database, user, user.session_id);
    return {};
  });

  app.get('/me', access('account'), ({ user }) => readProfile(database, user.id, time()));
  app.patch('/me', access('account'), async ({ user, body }) => {
    await database.all(updateRow('users', user.id, parse(profileSchema, body)));
    return readProfile(database, user.id, time());
  });
  app.post('/me/password', access('account'), changePassword);
  app.post('/me/unlock', access('account'), confirmPassword);

  app.get('/me/sessions', access('account'), async ({ user }) =>
    onePage(await listSessions(database, user, time().now)),
  );
  app.delete('/me/sessions/:id', access('account'), async (request) => {
    await endSession(database, request.user, idParam(request));
    return {};
  });

  app.every(10 * MINUTE, () => dropExpired(database, time().now));
}
