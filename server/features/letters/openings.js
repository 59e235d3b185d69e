// The record of who has had a confidential letter, or one of its files, from the server.
import { isConfidential } from '@warkat/rules';
import { sql } from '../../database/sql.js';

export async function recordOpening(db, { user, now }, letter, attachmentId = null) {
  if (!isConfidential(letter)) return;
  await db.all(sql`
    insert into openings (letter_id, unit_id, user_id, attachment_id, at)
    values (${letter.id}, ${user.unit_id}, ${user.id}, ${attachmentId}, ${now})`);
}

/** One line for each person of the unit and each thing that they opened, latest first. */
export const listOpenings = (db, user, letter) =>
  db.all(sql`
    select o.user_id, u.full_name, o.attachment_id, a.file_name,
      count(*) as times, min(o.at) as first_at, max(o.at) as last_at
    from openings o join users u on u.id = o.user_id left join attachments a on a.id = o.attachment_id
    where o.letter_id = ${letter.id} and o.unit_id = ${user.unit_id}
    group by 1, 2, 3, 4 order by max(o.position) desc`);
