import { createDatabase, dropDatabase } from '../../dev/postgres.js';
import { openDatabase } from '../../server/database/database.js';
import { migrate } from '../../server/database/migrate.js';
import { A_WORKDAY, startServer } from './server.js';
import { hire } from './staff.js';

/** Before a test run: a migrated, empty database and a staffed one, of which each test copies one. */
export default async function makeTemplates() {
  const name = `warkat_test_${process.pid}_template`;
  await dropDatabase(name);
  const database = openDatabase(await createDatabase(name));
  await migrate(database);
  await database.close();
  process.env.WARKAT_TEMPLATE = name;

  const staffed = await startServer({ at: A_WORKDAY });
  const roster = await hire(staffed).finally(staffed.close);
  process.env.WARKAT_STAFFED = JSON.stringify({ template: staffed.storage.name, roster });
  return async () => {
    await staffed.storage.remove();
    await dropDatabase(name);
  };
}
