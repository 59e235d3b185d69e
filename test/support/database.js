// Reaching past the server, into its database.
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { makeStorage } from './server.js';

/** Runs SQL on a connection of its own, and gives the rows. */
export async function runSql({ url }, text, values) {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Ends every connection that a server has to this test's database. */
export const cutConnections = (storage) =>
  runSql(
    storage,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );

/** A database with no tables and an empty folder, for the length of one test. */
export async function bareStorage() {
  const storage = await makeStorage('template0');
  onTestFinished(storage.remove);
  return storage;
}
