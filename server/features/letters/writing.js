// Writing a draft or registering a letter from outside, and changing either afterwards.
import { randomUUID } from 'node:crypto';
import {
  creationSchema,
  draftSchema,
  isRegistered,
  lowersClassification,
  parse,
  Refusal,
  registerSchema,
  revisionSchema,
  settleAddressing,
  writesLetters,
} from '@warkat/rules';
import { insertRow, sql } from '../../database/sql.js';
import { announceFiles, detachFiles } from '../attachments/records.js';
import { changeLetter, concludeChange, withLetter } from './change.js';
import { tellOwnUnit } from './events.js';
import { deliver, findAll, holdersOf, moveLetter, updateLetter } from './store.js';
import { linkToThread } from './threads.js';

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

async function insertDraft(change, row, fields) {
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

async function insertRegistered(change, row, fields) {
  const { db, user, today } = change;
  const { received_date, ...columns } = parse(registerSchema, fields, { today });
  const letter = { ...row, ...columns, state: 'sent' };
  await Promise.all([
    db.all(insertRow('letters', letter)),
    deliver({ ...change, letter }, [user.unit_id], received_date),
  ]);
  return { letter, events: [{ kind: 'created' }, { kind: 'received' }] };
}

export async function createLetter(request) {
  if (!writesLetters(request.user)) throw new Refusal('not_allowed');
  const input = parse(creationSchema, request.body);
  if (input.for_unit_id && input.for_unit_id !== request.user.unit_id)
    throw new Refusal('unit_changed');
  const id = input.id ?? randomUUID();

  return withLetter(request, { id }, async (change) => {
    const { db, user, retryOf, now } = change;
    if (retryOf) return concludeChange(change, retryOf);
    const earlier =
      input.id && (await db.one(sql`select created_by, unit_id from letters where id = ${id}`));
    if (earlier) {
      if (earlier.created_by !== user.id || earlier.unit_id !== user.unit_id)
        throw new Refusal('no_access');
      return concludeChange(change, id);
    }

    const thread = await linkToThread(change, input.reply_to_id);
    const row = {
      id,
      unit_id: user.unit_id,
      created_by: user.id,
      created_at: now,
      updated_at: now,
      ...thread,
    };
    const { letter, events } = await (isRegistered(input) ? insertRegistered : insertDraft)(
      change,
      row,
      request.body,
    );
    const made = { ...change, letter: { ...letter, attachments: [] } };
    await announceFiles(made, input.coming_files);
    return concludeChange(made, id, events);
  });
}

async function editDraft(change) {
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

async function correctRegistered(change) {
  const { db, user, letter, request, today } = change;
  const corrected = parse(registerSchema, { ...letter, ...request.body }, { today });
  if (
    user.role !== 'head' &&
    lowersClassification(letter.classification, corrected.classification)
  ) {
    throw new Refusal('not_allowed', { fields: { classification: 'head_lowers' } });
  }
  const changed = Object.keys(corrected).filter((name) => corrected[name] !== letter[name]);
  if (!changed.length) return [];

  const { received_date, ...columns } = corrected;
  const [affects] = await Promise.all([
    holdersOf(change),
    updateLetter(change, columns),
    db.all(
      sql`update copies set received_date = ${received_date} where id = ${letter.delivery_id}`,
    ),
  ]);
  const changes = Object.fromEntries(
    changed.map((name) => [name, { from: letter[name], to: corrected[name] }]),
  );
  return [{ kind: 'corrected', changes, affects }];
}

export const reviseLetter = changeLetter(
  (letter) => (isRegistered(letter) ? 'correct' : 'edit'),
  revisionSchema,
  async (change) => {
    const revised = await (isRegistered(change.letter) ? correctRegistered : editDraft)(change);
    const detached = await detachFiles(change, change.input.removed_file_ids);
    const awaited = await announceFiles(change, change.input.coming_files);
    // A file that is on its way shows at once, but reaches the timeline only when it has come.
    const announced = awaited.length ? [{ affects: await holdersOf(change) }] : [];
    return [...revised, ...detached, ...announced];
  },
);

export const deleteDraft = changeLetter('delete', null, async (change) => {
  // First, while the draft still leads to its thread.
  await tellOwnUnit(change);
  await change.db.all(sql`delete from letters where id = ${change.letter.id}`);
  return [];
});
