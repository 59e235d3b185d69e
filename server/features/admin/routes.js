import { onePage } from '../../database/paging.js';
import { access } from '../../http/access.js';
import { browse } from './browse.js';
import { categoriesPage, CATEGORY } from './categories.js';
import { adminChange } from './change.js';
import { raiseCounters, readCounters } from './counters.js';
import { logPage } from './log.js';
import { deliverInvitation } from './mailer.js';
import { readOrganization, readOverview, updateOrganization } from './organization.js';
import { createRecord, namedRecord, removeRecord, updateRecord } from './records.js';
import { listUnits, UNIT } from './units.js';
import { endUserSessions, inviteAgain, inviteUser, USER, usersPage } from './users.js';

const admin = access('admin');
const reader = access('admin', { readsAsUser: true });

/** An admin change to the record that the path names. */
const onRecord = (type, work) =>
  adminChange(async (change) => work(change, await namedRecord(change, type)));

export async function adminRoutes(app) {
  const { database: db } = app;
  const thenDeliver = (invite) => async (request) => deliverInvitation(app, await invite(request));

  for (const [path, type] of Object.entries({ units: UNIT, users: USER, categories: CATEGORY })) {
    app.patch(
      `/admin/${path}/:id`,
      admin,
      onRecord(type, (change, record) => updateRecord(change, type, record, change.body)),
    );
    app.delete(
      `/admin/${path}/:id`,
      admin,
      onRecord(type, (change, record) => removeRecord(change, type, record)),
    );
  }

  app.get('/admin/units', admin, async () => onePage(await listUnits(db)));
  app.post(
    '/admin/units',
    admin,
    adminChange((change) => createRecord(change, UNIT, change.body)),
  );
  app.get('/admin/units/:id/counters', admin, async (request) =>
    readCounters(db, await namedRecord({ db, request }, UNIT), app.time().today),
  );
  app.patch('/admin/units/:id/counters', admin, onRecord(UNIT, raiseCounters));

  app.get('/admin/users', reader, browse(usersPage));
  app.post(
    '/admin/users',
    admin,
    thenDeliver(adminChange((change) => inviteUser(change, change.body))),
  );
  app.post('/admin/users/:id/invite', admin, thenDeliver(onRecord(USER, inviteAgain)));
  app.post('/admin/users/:id/end-sessions', admin, onRecord(USER, endUserSessions));

  app.get('/admin/categories', reader, browse(categoriesPage));
  app.post(
    '/admin/categories',
    admin,
    adminChange((change) => createRecord(change, CATEGORY, change.body)),
  );

  app.get('/admin/organization', admin, () => readOrganization(db));
  app.patch('/admin/organization', admin, adminChange(updateOrganization));
  app.get('/admin/overview', admin, () => readOverview(db));
  app.get('/admin/log', reader, browse(logPage));
}
