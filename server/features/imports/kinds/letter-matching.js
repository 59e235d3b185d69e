// Which lines of an old book the unit already has. Only letters that the user may see, or has
// imported, count: otherwise an import would confirm a guess about a confidential one.
import { createHash } from 'node:crypto';
import { sql } from '../../../database/sql.js';
import { bookDay, bookNumber, copiesWithLetters, inBooks, party } from '../../books/entries.js';
import { asUser, ownCopy, visible } from '../../letters/visibility.js';

const boxColumn = sql`case when c.incoming then 'inbox' else 'outbox' end as box`;

/** What makes two letters the same one. */
export function contentOf(letter) {
  const other =
    letter.party ?? (letter.box === 'inbox' ? letter.sender_external : letter.external_addressee);
  return [letter.box, letter.number, letter.letter_date, other, letter.subject]
    .join('\n')
    .toLowerCase();
}

/** A key for each letter. A book may hold the same letter twice, so its nth appearance has its own. */
function keysOf(letters) {
  const seen = new Map();
  return letters.map((letter) => {
    const hash = createHash('sha256').update(contentOf(letter)).digest('base64url').slice(0, 22);
    seen.set(hash, (seen.get(hash) ?? 0) + 1);
    return `${hash}.${seen.get(hash)}`;
  });
}

/** Gives each letter's standing, and sets its `import_key`. */
export async function compareLetters({ db, user }, letters) {
  const keys = keysOf(letters);
  const days = [...new Set(letters.map((letter) => letter.letter_date))];
  const [alike, imported] = await Promise.all([
    db.once(sql`
      select ${boxColumn}, l.number, l.letter_date, l.subject, ${party} as party
      from ${asUser(user)}, ${copiesWithLetters}
      where ${inBooks} and c.letter_date = any(${days}::date[]) and ${visible}`),
    // The key still finds an imported letter that has since been corrected.
    db.once(sql`
      select split_part(l.import_key, ' ', 1) as key from ${asUser(user)}, letters l
      where l.unit_id = me.unit_id and l.import_key is not null
        and (l.created_by = me.id or (select true from (${ownCopy(sql`l.id`)}) c))`),
  ]);
  const held = new Set([...keysOf(alike), ...imported.map(({ key }) => key)]);

  return letters.map((letter, index) => {
    letter.import_key = `${keys[index]} ${user.id}`;
    return held.has(keys[index]) ? 'already' : 'new';
  });
}

/** Gives a test of whether the user's agenda book shows a line as just this number and date. */
export async function findNumbersOnly(db, user) {
  const hidden = await db.once(sql`
    select ${boxColumn}, ${bookNumber} as number, ${bookDay} as day
    from ${asUser(user)}, ${copiesWithLetters}
    where ${inBooks} and c.confidential and not ${visible}`);
  const lines = new Set(hidden.map(({ box, number, day }) => [box, number, day].join()));
  return ({ box, agenda_number, received_date, letter_date }) =>
    lines.has([box, agenda_number, received_date ?? letter_date].join());
}
