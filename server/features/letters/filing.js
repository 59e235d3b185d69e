// What a unit does with its own copy of a letter.
import { archiveSchema, isConfidential, shareSchema } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { checkCategory } from '../admin/categories.js';
import { shelveTasks } from '../dispositions/store.js';
import { changeLetter } from './change.js';

export const markRead = changeLetter(
  (letter) => letter.unread && 'read',
  null,
  async ({ db, user, letter, now }) => {
    const { first } = await db.one(sql`
      update copies c set read_at = ${now}, first_read_at = coalesce(c.first_read_at, ${now})
      from copies was where c.id = ${letter.delivery_id} and was.id = c.id returning was.first_read_at is null as first`);
    const addressed = letter.recipients.some((unit) => unit.unit_id === user.unit_id);
    return { kind: 'read', shared_with: first && addressed ? letter.sender_unit_id : null };
  },
);

const fileCopies = ({ db, user, letter }, archivedAt, categoryId) =>
  Promise.all([
    db.all(sql`
      update copies set archived_at = ${archivedAt}, category_id = ${categoryId}
      where letter_id = ${letter.id} and unit_id = ${user.unit_id}`),
    letter.dispositions.length && shelveTasks(db, letter, [user.unit_id], Boolean(archivedAt)),
  ]);

export const archiveLetter = changeLetter('archive', archiveSchema, async (change) => {
  const { category_id, note } = change.input;
  await checkCategory(change.db, category_id);
  await fileCopies(change, change.now, category_id);
  return { kind: 'archived', note };
});

export const unarchiveLetter = changeLetter('unarchive', null, async (change) => {
  await fileCopies(change, null, null);
  return { kind: 'unarchived' };
});

/** The app asks before a file leaves it. For a confidential letter, that goes on the timeline. */
export const recordSharing = changeLetter('print', shareSchema, ({ letter, input }) => {
  const file = letter.attachments.find(({ id }) => id === input.attachment_id);
  return isConfidential(letter) ? { kind: 'printed', note: file?.file_name } : [];
});
