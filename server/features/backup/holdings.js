// The files that the database says there are.
import { OperatorError } from '../../commands/operator-error.js';
import { schemaVersion } from '../../database/migrate.js';
import { sql } from '../../database/sql.js';
import { SWEEP_LOCK } from '../attachments/sweep.js';

/** Runs `work(client)` on a database that servers may be using, and lets them remove no file meanwhile. */
export const whileFilesStay = (database, work) =>
  database.withClient(async (client) => {
    if (!(await schemaVersion(client)))
      throw new OperatorError('DATABASE_URL names a database that holds nothing of Warkat.');
    await client.query(sql`select pg_advisory_lock_shared(${SWEEP_LOCK})`);
    return work(client);
  });

export const recordedFiles = async (client) =>
  (await client.query('select sha256 from files')).rows.map((file) => file.sha256);

/** Adds its letters to each problem. A file that drafts have let go of is missed by no one. */
export async function withTheirLetters(client, problems) {
  const { rows } = await client.query(sql`
    select sha256, string_agg(distinct letter_id::text, ', ') as letters
    from attachments where sha256 = any(${[...problems.keys()]}) group by sha256 order by sha256`);
  return rows.map(({ sha256, letters }) => `${problems.get(sha256)} (letter ${letters})`);
}

/**
 * An upload puts its file in place just before it commits. Inserting the same row waits for that
 * upload to end, and goes through only if no one has recorded the file.
 */
export async function isUnrecorded(client, sha256) {
  await client.query('begin');
  const { rowCount } = await client.query(sql`
    insert into files (sha256, mime, size_bytes) values (${sha256}, 'application/pdf', 1) on conflict do nothing`);
  await client.query('rollback');
  return rowCount > 0;
}
