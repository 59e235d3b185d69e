import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { buildApp } from '../server/app.js';
import { openDatabase } from '../server/database/database.js';
import { migrate } from '../server/database/migrate.js';
import { appointAdmin } from '../server/features/admin/users.js';
import { openFileStore } from '../server/features/attachments/file-store.js';
import { openTextReader } from '../server/features/file-text/reader.js';
import { overInject, Person } from './person.js';
import {
  createDatabase,
  databaseExists,
  databaseUrl,
  dropDatabase,
  PostgresUnusable,
} from './postgres.js';
import { fillSample, turnableClock } from './sample/fill.js';

// Each checkout, user and PostgreSQL has its own database, and beside it its own folder of files.
const ROOT = path.join(import.meta.dirname, '..');
const owner = createHash('sha256')
  .update([ROOT, userInfo().username, databaseUrl('')].join())
  .digest('hex');
const NAME = `warkat_dev_${owner.slice(0, 8)}`;
const FOLDER = path.join(ROOT, '.data', NAME);
const FILLED = path.join(FOLDER, 'filled');

/** Says whether the database is new. One that was only half filled is made again. */
async function prepareDatabase() {
  try {
    if (existsSync(FILLED) && (await databaseExists(NAME))) return false;
    await dropDatabase(NAME);
    await createDatabase(NAME);
    await rm(FOLDER, { recursive: true, force: true });
    return true;
  } catch (error) {
    if (!(error instanceof PostgresUnusable)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Starts the real server, over plain HTTP, on the sample organization. Gives `{ port, stop }`. */
export async function serveSample(host) {
  const isNew = await prepareDatabase();
  const database = openDatabase(databaseUrl(NAME));
  await migrate(database);
  const clock = turnableClock();
  const files = await openFileStore(path.join(FOLDER, 'files'));
  const app = await buildApp({
    database,
    files,
    clock,
    textReader: openTextReader(),
    timeZone: process.env.TIME_ZONE,
  });

  if (isNew) {
    console.log(`Filling the database ${NAME} with a sample organization…`);
    await fillSample({
      visitor: new Person(overInject(app)),
      clock,
      appointAdmin: (fields) => appointAdmin(database, fields, clock()),
    });
    await writeFile(FILLED, '');
  }
  const port = await getPort({ port: Number(process.env.PORT ?? 8090) });
  await app.listen({ host, port });
  return { port, stop: () => app.close().then(database.close) };
}
