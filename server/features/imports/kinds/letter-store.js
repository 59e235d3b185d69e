import { randomUUID } from 'node:crypto';
import { isConfidential } from '@warkat/rules';
import { sql } from '../../../database/sql.js';
import { tellOwnUnit } from '../../letters/events.js';

const BATCH = 2000;

function storeBatch({ db, user, now, timeZone }, letters) {
  const old = sql`json_to_recordset(${JSON.stringify(letters)}) as old (
    id uuid, incoming boolean, import_key text, agenda_number int, number text, letter_date date, received_date date,
    sender_external text, external_addressee text, subject text, summary text, classification text, priority text,
    category_id uuid)`;

  return Promise.all([
    db.all(sql`
      insert into letters (id, unit_id, direction, state, classification, priority, number, letter_date, subject, summary,
        sender_external, external_addressee, sender_unit_name, sender_unit_code, created_by, created_at, updated_at, import_key)
      select old.id, ${user.unit_id}, case when incoming then 'incoming_external' else 'outgoing_external' end, 'sent',
        classification, priority, number, letter_date, subject, summary,
        case when incoming then sender_external end, case when not incoming then external_addressee end,
        sender.name, sender.code, ${user.id}, ${now}, ${now}, import_key
      from ${old} left join units sender on sender.id = ${user.unit_id} and not incoming`),
    db.all(sql`
      with filed as (
        insert into copies (letter_id, unit_id, incoming, listed_on, received_date, received_at, read_at, first_read_at,
          agenda_number, archived_at, category_id)
        select id, ${user.unit_id}, incoming, coalesce(day, letter_date), day, instant, instant, instant, agenda_number, ${now}, category_id
        from ${old}, lateral (select case when incoming then received_date end as day) received,
          timezone(${timeZone}, day::timestamp) instant
        returning letter_id, unit_id)
      insert into letter_events (letter_id, unit_id, actor_id, actor_name, unit_name, kind, at)
      select letter_id, unit_id, ${user.id}, ${user.full_name}, units.name, 'imported', ${now}
      from filed join units on units.id = unit_id`),
  ]);
}

/** A list that runs newest first, as the Archive does, keeps its order only if stored from its end. */
function oldestFirst(letters) {
  const days = letters.map((letter) => letter.letter_date);
  const falls =
    days[0] > days.at(-1) && days.every((day, index) => !index || day <= days[index - 1]);
  return falls ? letters.toReversed() : letters;
}

/** Puts old letters straight into the unit's archive, read, and numbered by no counter. */
export async function storeOldLetters(change, records) {
  const letters = oldestFirst(records).map((letter) => ({
    ...letter,
    id: randomUUID(),
    incoming: letter.box === 'inbox',
  }));
  for (let start = 0; start < letters.length; start += BATCH) {
    await storeBatch(change, letters.slice(start, start + BATCH));
  }
  // One signal is enough to have open lists fetched again.
  const letter = letters.find((each) => !isConfidential(each)) ?? letters[0];
  await tellOwnUnit({ ...change, letter });
}
