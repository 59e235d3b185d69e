import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { OperatorError } from '../commands/operator-error.js';

const migrationPattern = fileURLToPath(new URL('../migrations/*.sql', import.meta.url));

/** Brings the database up to this release, all or nothing. Servers that start together take turns. */
export async function migrate(database) {
  const client = await database.connect();
  try {
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('migrate'))`);
    const migrations = new Postgrator({
      migrationPattern,
      driver: 'pg',
      database: client.database,
      newline: 'LF',
      execQuery: (text) => client.query(text),
    });
    if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
      throw new OperatorError(
        'A newer Warkat has upgraded this database. Run that release or a later one.',
      );
    }
    const applied = await migrations.migrate();
    await client.query('commit');
    return applied.length;
  } finally {
    await client.end();
  }
}
