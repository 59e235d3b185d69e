import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { OperatorError } from '../commands/operator-error.js';

const migrationPattern = fileURLToPath(new URL('../migrations/*.sql', import.meta.url));

export const migrationsOn = (client) =>
  new Postgrator({
    migrationPattern,
    driver: 'pg',
    database: client.database,
    newline: 'LF',
    execQuery: (text) => client.query(text),
  });

/** The number of the database's last migration, or 0. Refuses one that this release does not know. */
export async function schemaVersion(client) {
  const migrations = migrationsOn(client);
  const version = await migrations.getDatabaseVersion();
  if (version > (await migrations.getMaxVersion())) {
    throw new OperatorError(
      'A newer Warkat has upgraded this database. Run that release or a later one.',
    );
  }
  return version;
}

/**
 * Brings the database up to this release, all or nothing. Servers that start together take turns.
 * `prepare(client, version)` comes first, in the same transaction.
 */
export const migrate = (database, prepare) =>
  database.withClient(async (client) => {
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('migrate'))`);
    const version = await schemaVersion(client);
    await prepare?.(client, version);
    const applied = await migrationsOn(client).migrate();
    await client.query('commit');
    return applied.length;
  });
