import { sql } from '../../database/sql.js';

/** While any connection holds this advisory lock shared, as a backup does, no file is removed. */
export const SWEEP_LOCK = 7_001;

/** Removes the files that drafts have let go of and no letter holds. */
export const sweepFiles = ({ database, files, log }) =>
  database
    .transaction(async (db) => {
      const { free } = await db.one(sql`select pg_try_advisory_xact_lock(${SWEEP_LOCK}) as free`);
      if (!free) return;
      const unused = await db.all(sql`
        with released as (delete from released_files returning sha256)
        delete from files f where sha256 = any(array(select sha256 from released))
          and not exists (select from attachments a where a.sha256 = f.sha256)
        returning sha256`);
      // Before the commit: until then an upload of the same bytes waits for the row.
      for (const { sha256 } of unused) await files.remove(sha256);
    })
    // The next sweep tries again, so whoever let go of the file need not hear of this.
    .catch((err) => log.error({ err }, 'sweep_failed'));
