import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { overInject, Person } from '../../dev/person.js';
import { createDatabase, dropDatabase } from '../../dev/postgres.js';
import { buildApp } from '../../server/app.js';
import { openDatabase } from '../../server/database/database.js';
import { openFileStore } from '../../server/features/attachments/file-store.js';

/** 10:00 in Jakarta. */
export const A_WORKDAY = '2024-02-14T03:00:00Z';

/** A migrated database (or, with `template: 'template0'`, a bare one) and a folder for files. */
export async function makeStorage(template = process.env.WARKAT_TEMPLATE) {
  const name = `warkat_test_${randomBytes(6).toString('hex')}`;
  const folder = await mkdtemp(path.join(tmpdir(), 'warkat-'));
  return {
    name,
    url: await createDatabase(name, template),
    folder,
    remove: () => Promise.all([dropDatabase(name), rm(folder, { recursive: true, force: true })]),
  };
}

/** A clock that runs, and can be set or moved. */
function makeClock(start) {
  let ahead = start ? new Date(start) - Date.now() : 0;
  const clock = () => new Date(Date.now() + ahead);
  clock.advance = (milliseconds) => (ahead += milliseconds);
  clock.set = (instant) => clock.advance(new Date(instant) - clock());
  return clock;
}

/** The real server on storage of its own, in this process. `at` sets its clock. */
export async function startServer({
  at,
  template,
  connections = 5,
  wrapFiles = (files) => files,
  ...options
} = {}) {
  const storage = await makeStorage(template);
  const database = openDatabase(storage.url, { connections });
  const files = wrapFiles(await openFileStore(storage.folder));
  const clock = makeClock(at);
  const log = [];
  const app = await buildApp({
    database,
    files,
    clock,
    logStream: { write: (line) => log.push(line) },
    ...options,
  });

  const close = () => app.close().then(database.close);
  const stop = () => close().then(storage.remove);
  const visitor = new Person(overInject(app));
  return { app, database, files, storage, clock, log, visitor, close, stop };
}
