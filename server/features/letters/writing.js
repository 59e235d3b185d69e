// Creating and revising a letter: what drafts and registered letters share.
import { randomUUID } from 'node:crypto';
import {
  creationSchema,
  isRegistered,
  parse,
  Refusal,
  revisionSchema,
  writesLetters,
} from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { announceFiles, detachFiles } from '../attachments/records.js';
import { changeLetter, concludeChange, withLetter } from './change.js';
import { editDraft, insertDraft } from './drafts.js';
import { correctRegistered, insertRegistered } from './registering.js';
import { holdersOf } from './store.js';
import { linkToThread } from './threads.js';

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
