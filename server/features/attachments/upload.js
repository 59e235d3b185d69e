import { randomUUID } from 'node:crypto';
import {
  attachmentType,
  checkAction,
  DAY,
  invalid,
  isRegistered,
  later,
  parse,
  Refusal,
  uploadSchema,
  writesLetters,
} from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { readUpload } from '../../http/bodies.js';
import { letterId, withLetter } from '../letters/change.js';
import { recordEvents } from '../letters/events.js';
import { holdersOf, updateLetter } from '../letters/store.js';
import { asUser, ownCopy, visible } from '../letters/visibility.js';
import { announceFiles, fillAttachment, loadAttachment } from './records.js';

/**
 * The clerk who registered a confidential letter cannot see it, but may finish uploading: any scan
 * for a day, and the scans that they announced for as long as it takes.
 */
const uploadable = (attachmentId, now) => sql`(${visible} or (c.unit_id = me.unit_id and exists (
  select from letters l
  where l.id = c.letter_id and l.direction = 'incoming_external' and l.unit_id = me.unit_id
    and ((l.created_by = me.id and l.created_at > ${later(now, -DAY)} and c.archived_at is null)
      or exists (select from attachments where id = ${attachmentId} and letter_id = l.id and uploaded_by = me.id)))))`;

async function attach(change, { id, file_name, announced }, file) {
  const { db, user, letter } = change;
  const known = letter.attachments.find((attachment) => attachment.id === id);
  if (known?.sha256) {
    if (known.sha256 !== file.sha256) throw invalid({ id: 'taken' });
    return known;
  }
  // The unit that announced a file may finish it whatever has become of the letter since.
  if (!known || !letter.own) checkAction('attach', user, letter);
  if (!known) {
    if (announced) throw new Refusal('file_removed');
    await announceFiles(change, [{ id, file_name }]);
    // Its author must not send a draft without having seen a colleague's file.
    if (!isRegistered(letter) && letter.created_by !== user.id) await updateLetter(change, {});
  }
  const [affects] = await Promise.all([holdersOf(change), fillAttachment(change, id, file)]);
  const [attachment] = await Promise.all([
    loadAttachment(db, id),
    recordEvents(change, { kind: 'file_added', note: known?.file_name ?? file_name, affects }),
  ]);
  await file.keep();
  return attachment;
}

export async function uploadAttachment(request) {
  const { user, server } = request;
  const id = letterId(request);
  const { fields, chunks } = await readUpload(request);
  const upload = parse(uploadSchema, fields);
  upload.id ??= randomUUID();

  // Asked before the file is read, so that a refusal is quick, and again once the letter is locked.
  const seen = uploadable(upload.id, server.time().now);
  if (
    !(await server.database.one(sql`select from ${asUser(user)}, lateral (${ownCopy(id, seen)}) c`))
  ) {
    throw new Refusal('no_access');
  }
  if (!writesLetters(user)) throw new Refusal('not_allowed');

  return server.files.receive(chunks, (file) => {
    const mime = attachmentType(file.firstBytes, file.size);
    return withLetter(request, { id, madeId: upload.id, seen }, async (change) => {
      if (change.retryOf)
        return (await loadAttachment(change.db, change.retryOf)) ?? { id: change.retryOf };
      if (!change.letter) throw new Refusal('no_access');
      return attach(change, upload, { ...file, mime });
    });
  });
}
