import { readXlsx } from 'hucre/xlsx';
import { expect, test, vi } from 'vitest';
import { overHttp } from '../../dev/person.js';
import { office } from '../support/office.js';
import { csv, firstSheet, shownRows } from '../support/spreadsheets.js';

test("users' text is text in the spreadsheet", async () => {
  const { logClerk } = await office();
  await logClerk.registerLetter({ number: '0042', subject: '=1+1' });
  await logClerk.registerLetter({ number: '197001012000031001', subject: 'a_x0041_b <b>&amp;' });

  const sheet = firstSheet(await logClerk.get('/agenda.xlsx'));
  const cells = [sheet.D2, sheet.F2, sheet.D3, sheet.F3];
  expect(cells.map(({ v }) => v)).toEqual([
    '0042',
    '=1+1',
    '197001012000031001',
    'a_x0041_b <b>&amp;',
  ]);
  for (const { t, z, f } of cells) expect({ t, z, f }).toEqual({ t: 's', z: '@' });
  expect(sheet.B2).toMatchObject({ t: 'n', w: '03/01/2024' });
});

test('a long letter number fits its column, and a summary shows its first line', async () => {
  const { logClerk } = await office();
  const number = 'R/ND-2766-b/XII/WAS.2.4/2022/Divpropam';
  await logClerk.registerLetter({ number, summary: 'Baris satu\nBaris dua' });

  const { sheets } = await readXlsx(await logClerk.get('/agenda.xlsx'), { readStyles: true });
  expect(sheets[0].columns[3].width).toBeGreaterThan(number.length);
  expect(sheets[0].cells.get('1,8').style.alignment).toEqual({
    horizontal: 'left',
    vertical: 'top',
  });
});

test('a confidential letter exports without its summary, and for a clerk as a number and a date', async () => {
  const { logClerk, logHead, category } = await office();
  const letter = await logHead.registerLetter({
    classification: 'confidential',
    summary: 'Sasaran',
    body: 'Sasaran',
  });
  await logHead.archive(letter, category);

  expect(shownRows(await logClerk.get('/agenda.xlsx'))).toEqual([
    { 'Nomor Agenda': '1', 'Tanggal Diterima': '03/01/2024' },
  ]);
  expect(shownRows(await logClerk.get('/archive.xlsx'))).toEqual([]);
  for (const path of ['/agenda.xlsx', '/archive.xlsx']) {
    const rows = shownRows(await logHead.get(path));
    expect(rows).toMatchObject([{ Perihal: letter.subject, Klasifikasi: 'Rahasia' }]);
    expect(JSON.stringify(rows)).not.toContain('Sasaran');
  }
});

test('an archive export holds what the Archive lists, in its order', async () => {
  const { logClerk, category } = await office();
  const lines = Array.from(
    { length: 600 },
    (_, n) =>
      `B/${n};${(n % 28) + 1}/3/${2020 + (n % 3)};Dinas;${n % 7 ? 'Laporan' : 'Rapat koordinasi'}`,
  );
  await logClerk.upload('/imports/letters', csv('No. Surat;Tanggal;Dari;Hal', ...lines), {
    commit: true,
    category_id: category.id,
  });

  for (const [query, count] of [
    [{}, 600],
    [{ q: 'KOORDI rapat', year: 2021 }, 29],
  ]) {
    const listed = await logClerk.list('archive', query);
    const rows = shownRows(await logClerk.get('/archive.xlsx', query));
    expect(rows).toHaveLength(count);
    expect(rows.map((row) => row['Nomor Surat'])).toEqual(listed.map(({ number }) => number));
  }
});

test('a book whose entries cannot be read never arrives as a whole file', async () => {
  const { app, database, logClerk } = await office();
  await logClerk.registerLetter();
  const clerk = logClerk.via(overHttp(await app.listen({ host: '127.0.0.1', port: 0 })));
  const { one } = database;
  const cut = vi
    .spyOn(database, 'one')
    .mockImplementation((query) =>
      query.text.includes('as entries')
        ? Promise.reject(new Error('Connection terminated'))
        : one(query),
    );

  for (const path of ['/agenda.xlsx', '/agenda.pdf']) {
    await expect(clerk.get(path)).rejects.toMatchObject({ code: 'unavailable' });
  }
  cut.mockRestore();
  expect(shownRows(await clerk.get('/agenda.xlsx'))).toHaveLength(1);
});

test('downloads that are given up leave their user free to ask again', async () => {
  const { app, logClerk } = await office();
  await logClerk.registerLetter();
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  const clerk = logClerk.via(overHttp(address));
  const hangUp = (_request, reply) => reply.once('pipe', () => reply.destroy());
  app.server.on('request', hangUp);
  for (let tries = 0; tries < 3; tries++)
    await expect(clerk.get('/agenda.xlsx')).rejects.toThrow('fetch failed');
  app.server.off('request', hangUp);
  expect(shownRows(await clerk.get('/agenda.xlsx'))).toHaveLength(1);
});

test.each([
  ['/agenda.xlsx', { box: 'inbox' }, 4],
  ['/agenda.xlsx', { box: 'outbox' }, 1],
  ['/archive.xlsx', {}, 5],
])('%s %o imports back unchanged', async (path, query, count) => {
  const { logHead, opsHead, addUnit, addUser, ops, sdm, logistics, category } = await office();
  const newcomer = await addUser('baru', 'head', await addUnit('BARU'));
  const letters = [
    await logHead.registerLetter({
      number: '0042',
      subject: '=1+1',
      summary: 'Baris satu\nBaris "dua"',
    }),
    await logHead.registerLetter({ number: '0042', subject: '=1+1' }),
    await logHead.registerLetter({
      classification: 'confidential',
      priority: 'very_urgent',
      subject: 'Perihal',
      sender_external: 'Pengirim',
    }),
    await opsHead.sendLetter({
      to: [logistics],
      classification: 'restricted',
      subject: `Apel Jum'at <b>100%</b> "a_b" \\`,
    }),
    await logHead.sendLetter({ to: [ops, sdm], priority: 'urgent' }),
  ];
  for (const letter of letters) await logHead.archive(letter, category);
  const file = { bytes: await logHead.get(path, query) };
  const options = { commit: true, category_id: category.id };

  expect(await logHead.upload('/imports/letters', file, options)).toMatchObject({
    rows: count,
    added: 0,
    already: count,
    problems: [],
  });
  expect(await newcomer.upload('/imports/letters', file, options)).toMatchObject({
    added: count,
    problems: [],
  });
  expect(shownRows(await newcomer.get(path, query))).toEqual(shownRows(file.bytes));
});

test("the hidden lines of a clerk's export are already there, and nowhere else make a letter", async () => {
  const { logClerk, sdmClerk } = await office();
  await logClerk.registerLetter({ classification: 'confidential' });
  const file = { bytes: await logClerk.get('/agenda.xlsx') };

  expect(await logClerk.upload('/imports/letters', file)).toMatchObject({
    already: 1,
    ready: 0,
    problems: [],
  });
  expect(await sdmClerk.upload('/imports/letters', file)).toMatchObject({
    ready: 0,
    problems: [{ row: 2, fields: { row: 'number_only' } }],
  });
});
