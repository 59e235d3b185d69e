// An outgoing letter while its unit is still writing it.
import { draftSchema, parse, settleAddressing } from '@warkat/rules';
import { findAll } from '../../database/references.js';
import { insertRow, sql } from '../../database/sql.js';
import { changeLetter } from './change.js';
import { tellOwnUnit } from './events.js';
import { moveLetter } from './store.js';

// A draft may name a unit that has since been closed; submitting it is what gets refused.
const anyUnit = sql`select id, name from units`;

/** A draft's columns, and a function that stores its recipients once its row exists. */
async function readDraft({ db, today }, id, fields) {
  const { recipient_unit_ids, copy_unit_ids, ...columns } = settleAddressing(
    parse(draftSchema, fields, { today }),
  );
  const [to] = await Promise.all([
    findAll(db, 'recipient_unit_ids', recipient_unit_ids, anyUnit),
    findAll(db, 'copy_unit_ids', copy_unit_ids, anyUnit),
  ]);
  return {
    columns: {
      ...columns,
      letter_date: today,
      first_recipient_name: to[0]?.name ?? null,
      recipient_count: to.length,
    },
    addRecipients: () =>
      db.all(sql`
        insert into letter_recipients (letter_id, unit_id, position, kind)
        select ${id}, unit_id, place, case when place <= ${to.length} then 'to' else 'copy' end
        from unnest(${[...recipient_unit_ids, ...copy_unit_ids]}::uuid[]) with ordinality as named (unit_id, place)`),
  };
}

export async function insertDraft(change, row, fields) {
  const { db, user, today } = change;
  const { columns, addRecipients } = await readDraft(change, row.id, fields);
  const letter = { ...row, ...columns, state: 'draft' };
  await Promise.all([
    db.all(insertRow('letters', letter)),
    db.all(
      insertRow('copies', {
        letter_id: row.id,
        unit_id: user.unit_id,
        incoming: false,
        listed_on: today,
      }),
    ),
    addRecipients(),
  ]);
  return { letter, events: [{ kind: 'created' }] };
}

export async function editDraft(change) {
  const { db, letter, request, today } = change;
  const { columns, addRecipients } = await readDraft(change, letter.id, {
    ...letter,
    letter_date: today,
    ...request.body,
  });
  await Promise.all([
    moveLetter(change, columns),
    db.all(sql`delete from letter_recipients where letter_id = ${letter.id}`),
    addRecipients(),
  ]);
  return [{ kind: 'edited' }];
}

export const deleteDraft = changeLetter('delete', null, async (change) => {
  // First, while the draft still leads to its thread.
  await tellOwnUnit(change);
  await change.db.all(sql`delete from letters where id = ${change.letter.id}`);
  return [];
});
