// The attachments of a letter, as rows.
import { invalid, isRegistered, Refusal } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { holdersOf } from '../letters/store.js';
import { attachmentColumns } from '../letters/view.js';

const CONSTRAINTS = {
  ten_attachments: () => new Refusal('too_many_files'),
  attachments_pkey: () => invalid({ id: 'taken' }),
};

/** Notes files that are on their way, so that the letter cannot be sent without them. Gives the new ones. */
export async function announceFiles({ db, user, letter }, files) {
  const fresh = files.filter(({ id }) => !letter.attachments.some((file) => file.id === id));
  if (!fresh.length) return fresh;
  await db
    .all(
      sql`
      insert into attachments (id, file_name, size_bytes, letter_id, uploaded_by)
      select f.*, ${letter.id}, ${user.id}
      from json_to_recordset(${JSON.stringify(fresh)}) as f (id uuid, file_name text, size_bytes int)`,
    )
    .catch((error) => {
      throw CONSTRAINTS[error.constraint]?.() ?? error;
    });
  return fresh;
}

/** Ties an announced attachment to its bytes. The update locks the file's row against the sweep. */
export const fillAttachment = ({ db, user }, id, { sha256, mime, size }) =>
  db.all(sql`
    with file as (
      insert into files (sha256, mime, size_bytes) values (${sha256}, ${mime}, ${size})
      on conflict (sha256) do update set mime = excluded.mime returning sha256, size_bytes)
    update attachments set sha256 = file.sha256, size_bytes = file.size_bytes, uploaded_by = ${user.id}
    from file where id = ${id}`);

export const loadAttachment = (db, id) =>
  db.one(
    sql`select ${attachmentColumns} from attachments a left join files f using (sha256) where a.id = ${id}`,
  );

/** A draft's files go; the scan of a registered letter is only withdrawn. Returns the events. */
export async function detachFiles(change, ids) {
  const { db, letter, now } = change;
  const files = letter.attachments.filter(
    (file) => ids.includes(file.id) && file.state !== 'withdrawn',
  );
  if (!files.length) return [];
  const [affects] = await Promise.all([
    holdersOf(change),
    ...files.map(({ id, state }) =>
      db.all(
        isRegistered(letter) && state === 'stored'
          ? sql`update attachments set withdrawn_at = ${now} where id = ${id}`
          : sql`delete from attachments where id = ${id}`,
      ),
    ),
  ]);
  return files.map((file) => ({ kind: 'file_removed', note: file.file_name, affects }));
}
