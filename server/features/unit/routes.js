// What a head looks after in their own unit.
import { logSeenSchema, parse } from '@warkat/rules';
import { onePage } from '../../database/paging.js';
import { access } from '../../http/access.js';
import { browse } from '../admin/browse.js';
import { adminChange } from '../admin/change.js';
import { logPage, markLogSeen } from '../admin/log.js';
import { endActingHead, listActingHeads, nameActingHead } from './acting-heads.js';

const head = access('head');

export async function unitRoutes(app) {
  const { database } = app;

  app.get('/unit/log', access('head', { readsAsUser: true }), browse(logPage, { ownUnit: true }));
  app.post('/unit/log/seen', head, async ({ user, body }) => {
    await markLogSeen(database, user, parse(logSeenSchema, body).up_to);
    return {};
  });

  app.get('/unit/acting-heads', head, async ({ user }) =>
    onePage(await listActingHeads(database, user, app.time().today)),
  );
  app.post('/unit/acting-heads', head, adminChange(nameActingHead));
  app.delete('/unit/acting-heads/:id', head, adminChange(endActingHead));
}
