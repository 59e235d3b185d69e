import { expect, test } from 'vitest';
import { openDatabase } from '../../server/database/database.js';
import { migrate, migrationsOn } from '../../server/database/migrate.js';
import { busyOffice } from '../support/backups.js';
import { bareStorage, runSql } from '../support/database.js';

async function officeAtVersion(version) {
  const { url, name } = await bareStorage();
  await openDatabase(url).withClient((client) => migrationsOn(client).migrate(version));
  return busyOffice({ template: name });
}

test('letters stored before the search index knew their boxes come through whole, and are found', async () => {
  const { database, storage, opsHead, logHead, sent, category } = await officeAtVersion('5');
  const everyLetter = (query) =>
    Promise.all(
      [opsHead, logHead].flatMap((head) =>
        ['inbox', 'outbox', 'archive'].map(async (box) =>
          Promise.all((await head.list(box, query)).map((letter) => head.open(letter))),
        ),
      ),
    );
  const before = await everyLetter();
  expect(before.flat()).toHaveLength(6);

  expect(await migrate(database)).toBeGreaterThan(0);
  expect(await everyLetter()).toEqual(before);
  expect(await everyLetter({ q: 'a' })).toEqual(before);
  expect(await opsHead.list('archive', { q: 'dua', category_id: category.id })).toMatchObject([
    { id: sent.id },
  ]);
  // Lists this short never reach the index, so its rows are held to what a change would write.
  const rowsOf = (table) => runSql(storage, `select t::text from ${table} t order by letter_id`);
  expect(await rowsOf('letter_texts')).toEqual(await rowsOf('current_letter_texts'));
});
