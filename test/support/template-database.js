import { createDatabase, dropDatabase } from '../../dev/postgres.js';
import { openDatabase } from '../../server/database/database.js';
import { migrate } from '../../server/database/migrate.js';

/** Before a test run: one migrated, empty database, which each test copies. */
export default async function makeTemplate() {
  const name = `warkat_test_${process.pid}_template`;
  await dropDatabase(name);
  const database = openDatabase(await createDatabase(name));
  await migrate(database);
  await database.close();
  process.env.WARKAT_TEMPLATE = name;
  return async () => {
    await dropDatabase(name);
  };
}
