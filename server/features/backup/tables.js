// Rows out of the database and back in, in the text form of PostgreSQL's COPY.
import pg from 'pg';
import { from as copyFrom, to as copyTo } from 'pg-copy-streams';
import { sql } from '../../database/sql.js';
import { listFittings, listTables } from './catalog.js';
import { withProgress } from './progress.js';

// A server that has only been started, and perhaps been tried at its sign-in, has rows in these.
const FILLED_BY_ITSELF = ['organization', 'tallies'];

const quoted = pg.escapeIdentifier;
const allOf = (tables) => tables.map(({ name }) => quoted(name)).join();
const withColumns = ({ name, columns }) => `${quoted(name)} (${columns.map(quoted).join()})`;

/** Hands `write` each table with a stream of its rows. */
export async function dumpTables(client, tables, write) {
  // Holds off a migration, and nothing else.
  await client.query(`lock ${allOf(tables)} in access share mode`);
  await withProgress('Copying tables', tables, (table) =>
    write(table, client.query(copyTo(`copy ${withColumns(table)} to stdout`))),
  );
}

export async function holdsData(client) {
  for (const { name } of await listTables(client)) {
    const { rowCount } = await client.query(`select from ${quoted(name)} limit 1`);
    if (rowCount && !FILLED_BY_ITSELF.includes(name)) return true;
  }
  return false;
}

/**
 * Hands `read` each table with a stream to fill. Triggers are off meanwhile, since they would refuse
 * or repeat what is already recorded. Indexes and keys are built afterwards, which is far quicker.
 */
export async function loadTables(client, { tables, sequences }, read) {
  const fittings = await listFittings(client);
  for (const { remove } of fittings.toReversed()) await client.query(remove);
  await client.query(`truncate ${allOf(tables)}; set local maintenance_work_mem = '512MB'`);
  await withProgress('Loading tables', tables, (table) =>
    read(table, client.query(copyFrom(`copy ${withColumns(table)} from stdin (freeze)`))),
  );
  await withProgress('Building indexes and keys', fittings, ({ rebuild }) => client.query(rebuild));
  for (const [name, value] of Object.entries(sequences))
    await client.query(sql`select setval(${quoted(name)}, ${value})`);
  await client.query(`analyze ${allOf(tables)}`);
}
