import { sql } from '../../database/sql.js';

/**
 * A change leaves a letter's keys on a list that every search reads through. Moving them into the
 * index takes longer than the change itself, so it is done apart, while nobody waits.
 */
export const mergePendingKeys = (db) =>
  db.all(sql`select gin_clean_pending_list('letter_texts_keys')`);
