import { LIMITS } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { lockLetter } from '../letters/change.js';
import { signalLetter } from '../live/signals.js';

export const filesOwed = (db, most) =>
  db.all(sql`select sha256 from files where reading_owed order by pages_read limit ${most}`);

export const fileIfOwed = (db, sha256) =>
  db.one(sql`select * from files where sha256 = ${sha256} and reading_owed`);

/** Phones show a file's page count, so they are told to fetch the letters that hold it. */
async function announcePageCount(database, sha256) {
  const letters = await database.all(
    sql`select distinct letter_id as id from attachments where sha256 = ${sha256} and withdrawn_at is null`,
  );
  for (const { id } of letters) {
    await database.transaction(async (db) => {
      await lockLetter(db, id);
      const copies = await db.all(
        sql`update copies set revision = revision + 1 where letter_id = ${id} returning unit_id`,
      );
      await signalLetter(db, {
        id,
        units: copies.map((copy) => copy.unit_id),
        wasOpen: false,
        users: [],
      });
    });
  }
}

/** Adds a turn's pages to a file's text, unless another server has already done so. */
export async function saveTurn(database, file, { text, pageCount, pagesRead }) {
  const { sha256 } = file;
  await database.all(sql`
    with advanced as (
      update files set page_count = coalesce(${pageCount}, page_count), pages_read = greatest(${pagesRead}, pages_read),
        reading_owed = ${pagesRead < Math.min(pageCount, LIMITS.filePagesRead)}
          and coalesce((select length(text) from file_texts where sha256 = ${sha256}), 0) < ${LIMITS.fileText - text.length}
      where sha256 = ${sha256} and reading_owed and pages_read = ${file.pages_read} returning sha256)
    insert into file_texts select sha256, ${text} from advanced where ${text !== ''}
    on conflict (sha256) do update set text = left(file_texts.text || ' ' || excluded.text, ${LIMITS.fileText})`);
  if (pageCount && !file.page_count) await announcePageCount(database, sha256);
}

export const giveUpOn = (db, sha256) =>
  db.all(sql`update files set reading_owed = false where sha256 = ${sha256}`);
