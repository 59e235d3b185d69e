// The writes that several changes share.
import { yearOf } from '@warkat/rules';
import { sql, updateRow } from '../../database/sql.js';
import { takeNumbers } from './counters.js';

/** Changes a letter's own fields, which makes a new version of it. */
export const updateLetter = ({ db, letter, now }, fields) =>
  db.all(
    updateRow('letters', letter.id, { ...fields, version: letter.version + 1, updated_at: now }),
  );

/** Takes an outgoing letter to its action's next state, and to the top of the Outbox. */
export const moveLetter = (change, fields) =>
  Promise.all([
    updateLetter(change, { state: change.nextState, ...fields }),
    change.db.all(sql`
      update copies set position = default, listed_on = ${change.today}
      where letter_id = ${change.letter.id} and not incoming`),
  ]);

/**
 * Puts a letter in the Inbox of units that do not have it, each under its next agenda number.
 * The sender's two copies share one revision, since a phone keeps the letter once.
 */
export const deliver = ({ db, letter, now, today }, unitIds, receivedDate = today) =>
  db.all(sql`
    with agenda as (${takeNumbers('agenda', unitIds, yearOf(today))})
    insert into copies (letter_id, unit_id, incoming, listed_on, received_at, received_date, agenda_year, agenda_number, revision)
    select ${letter.id}, unit_id, true, ${today}, ${now}, ${receivedDate}, year, last_seq,
      coalesce((select revision from copies where letter_id = ${letter.id} and unit_id = agenda.unit_id), 1)
    from agenda`);

/** The units that have a copy of the letter. */
export async function holdersOf({ db, letter }) {
  const copies = await db.all(sql`select unit_id from copies where letter_id = ${letter.id}`);
  return copies.map((copy) => copy.unit_id);
}
