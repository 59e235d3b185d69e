import { invalid } from '@warkat/rules';
import { sql } from '../../database/sql.js';

const CONSTRAINTS = {
  units_code: { code: 'taken' },
  units_parent_id_fkey: { parent_id: 'unknown' },
  users_username: { username: 'taken' },
  users_unit_id_fkey: { unit_id: 'unknown' },
  archive_categories_code: { code: 'taken' },
};

/**
 * Runs `work({ db, user, now, … })` in a transaction. Admin changes take turns, so that two of them
 * cannot together remove the last admin or close a circle of units.
 */
export const administer = (database, context, work) =>
  database
    .transaction(async (db) => {
      await db.all(sql`select pg_advisory_xact_lock(hashtext('admin'))`);
      return work({ db, ...context });
    })
    .catch((error) => {
      throw error.constraint in CONSTRAINTS ? invalid(CONSTRAINTS[error.constraint]) : error;
    });

/** The route handler for one admin change. */
export const adminChange = (work) => (request) => {
  const { server, user, body } = request;
  return administer(server.database, { user, body, request, ...server.time() }, work);
};
