import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addDays, cleanLine, foldText } from '@warkat/rules';
import { databaseUrl, dropDatabase } from '../../dev/postgres.js';
import { openDatabase } from '../../server/database/database.js';
import { migrate } from '../../server/database/migrate.js';
import { raw, sql } from '../../server/database/sql.js';
import { A_WORKDAY, emptyServer, office } from '../support/office.js';
import { csv } from '../support/spreadsheets.js';

const ids = (letters) => letters.map(({ id }) => id);

/** 900 old letters over sixteen years, in no order of date: far more than a search tries one by one. */
function oldBook() {
  const every = (row, steps) =>
    Object.keys(steps)
      .filter((word) => row % steps[word] === 0)
      .join(' ');
  return Array.from({ length: 900 }, (_, row) => {
    const day = addDays(row % 25 ? '2019-01-01' : '2008-01-01', ((row * 7) % 150) * 12);
    return {
      agenda: row + 1,
      day,
      number: `B/${row}/KEP.${row % 7}`,
      subject: `Surat ${every(row, { Koordinasi: 2, pengamanan: 9, '100%': 31, Évaluasi: 200 })} ${day < '2019-07' ? 'vaksin' : ''}`,
      summary: every(row, { anggaran: 3, rompi: 23, pengamanan: 41 }),
    };
  });
}

test('a search pages through exactly what its list holds of it, in the same order', async () => {
  const { logClerk, category } = await office();
  const book = oldBook();
  await logClerk.upload(
    `/imports/letters?commit=true&category_id=${category.id}`,
    csv(
      'No. Agenda;Tgl Surat;No. Surat;Perihal;Isi Ringkas;Tgl Terima;Asal Surat',
      ...book.map((line) => [...Object.values(line), line.day, 'Dinas'].join(';')),
    ),
  );
  const lines = new Map(book.map((line) => [line.number, line]));
  const answers = (q) => (letter) => {
    const { agenda, number, subject, summary } = lines.get(letter.number);
    const heading = foldText(`${agenda} ${number} ${subject} Dinas`);
    return foldText(q)
      .split(' ')
      .every((word) => heading.includes(word) || summary.split(' ').includes(word));
  };

  const searches = `pengamanan|vaksin|evaluasi|rompi|%|77|aman|val|ngaman|b/12/kep.5|kep.3 koordinasi anggaran|surat rompi 1|rom|absen`;
  for (const filter of [{}, { year: 2019 }, { from: '2020-02-29', to: '2022-12-31' }]) {
    const listed = await logClerk.list('archive', filter);
    expect(listed.length).toBeGreaterThan(150);
    for (const q of searches.split('|')) {
      const found = await logClerk.list('archive', { q, ...filter });
      expect(ids(found), q).toEqual(ids(listed.filter(answers(q))));
    }
  }
});

test('a letter far down its list is found in whichever box it lies, and by its category and party', async () => {
  const { database, opsHead, logHead, category, travelTo } = await office();
  const to = [logHead.unit];
  const draft = await opsHead.draftLetter({ to, body: 'Pawai' });
  const sent = await opsHead.sendLetter({ to, body: 'Pawai' });
  const late = await logHead.registerLetter({ summary: 'Pawai', letter_date: '2019-05-02' });
  await travelTo('2025-06-02T03:00:00Z');
  await Promise.all(Array.from({ length: 100 }, () => opsHead.sendLetter({ to })));
  const find = async (head, box, more) => ids(await head.list(box, { q: 'pawai', ...more }));
  const fileAll = (at, id) =>
    database.all(
      sql`update copies set archived_at = ${at}, category_id = ${id} where state = 'sent'`,
    );

  await fileAll(new Date(A_WORKDAY), category.id);
  const category_id = category.id;
  expect(await find(logHead, 'archive', { category_id })).toEqual(ids([sent, late]));
  expect(await find(logHead, 'archive', { unit_id: opsHead.unit_id })).toEqual([sent.id]);
  expect(await find(opsHead, 'archive', { category_id, unit_id: logHead.unit_id })).toEqual([
    sent.id,
  ]);

  await fileAll(null, null);
  expect(await find(logHead, 'inbox')).toEqual(ids([late, sent]));
  expect(await find(opsHead, 'outbox', { unit_id: logHead.unit_id })).toEqual(ids([sent, draft]));
});

test('letters of one instant each appear once, while more arrive between the pages', async () => {
  const { logClerk } = await office({ clock: () => new Date(A_WORKDAY) });
  const register = (count, fields) =>
    Promise.all(Array.from({ length: count }, () => logClerk.registerLetter(fields)));
  const wanted = await register(60, { summary: 'Pawai' });
  await register(3, { summary: 'Pawai', classification: 'confidential' });
  await register(90);

  const seen = [];
  let cursor;
  do {
    const page = await logClerk.get('/letters', { q: 'pawai', cursor });
    seen.push(...page.items);
    cursor = page.next_cursor;
    await register(2, { summary: 'Pawai' });
  } while (cursor);
  expect(ids(seen).sort()).toEqual(ids(wanted).sort());
});

test('the database folds text as the rules do', async () => {
  const { database } = await emptyServer();
  const unit = fc.constantFrom(...'aZ9 /%_éÉÅñÇİıßẞŁøĐỆﬁ№²Ａ…’ΆΣςЙЁЖ公が한بَ\u0301😀');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }).map(cleanLine), async (text) => {
      const { folded } = await database.one(sql`select fold_text(${text}) as folded`);
      expect(cleanLine(folded)).toBe(foldText(text));
    }),
  );
});

test('case and accents do not count in a database of the C locale either', async () => {
  const name = `warkat_test_${process.pid}_c_locale`;
  const { database } = await emptyServer();
  await database.once(
    sql`create database ${raw(name)} template template0 encoding 'UTF8' locale 'C'`,
  );
  onTestFinished(() => dropDatabase(name));
  const template = openDatabase(databaseUrl(name));
  await migrate(template).finally(template.close);
  vi.stubEnv('WARKAT_TEMPLATE', name);
  const { logClerk } = await office().finally(vi.unstubAllEnvs);

  await logClerk.registerLetter({ subject: 'Kunjungan ŁÓDŹ', summary: 'Dari «МОСКВА», Ärzte' });
  expect(await logClerk.list('inbox', { q: 'łodz москва arzte' })).toMatchObject([
    { match: { field: 'summary' } },
  ]);
});
