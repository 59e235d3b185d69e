import { expect, test } from 'vitest';
import { office } from '../support/office.js';
import { csv, formatted, shownRows, xlsx } from '../support/spreadsheets.js';

const HEADER = 'No. Agenda;Tgl Terima;Asal Surat;No. Surat;Tgl Surat;Perihal;Sifat';
const preview = (person, file, options) => person.upload('/imports/letters', file, options);
const commit = (person, file, category) =>
  person.upload(`/imports/letters?commit=true&category_id=${category.id}`, file);
const faultsOf = ({ problems }) => problems.map(({ row, fields }) => [row, fields]);

test('an old book goes into the archive in agenda order, and uses no counter', async () => {
  const { logClerk, category } = await office();
  const file = csv(
    `\uFEFF${HEADER}`,
    '100;04/01/24;Dinas C;C/3;2 januari 2024;Laporan;Terbatas/Segera',
    '2;5-1-2024;Dinas A;0042;Selasa, 2 Jan 2024;Undangan;Biasa',
    '10;2024-01-06;Dinas B;B/2;2.1.2024;Permohonan;',
  );

  const seen = await preview(logClerk, file);
  expect(seen).toMatchObject({ rows: 3, ready: 3, added: 0, problems: [], needs: ['category_id'] });
  expect(seen.columns[2]).toEqual({
    header: 'Asal Surat',
    field: 'sender_external',
    sample: 'Dinas C',
  });
  await expect(preview(logClerk, file, { commit: true })).rejects.toMatchObject({
    fields: { category_id: 'required' },
  });
  expect(await logClerk.list('archive')).toEqual([]);

  expect(await commit(logClerk, file, category)).toMatchObject({ added: 3, needs: [] });
  const [found] = await logClerk.list('archive', { q: 'laporan' });
  expect(await logClerk.open(found)).toMatchObject({
    state: 'archived',
    agenda_number: 100,
    letter_date: '2024-01-02',
    received_date: '2024-01-04',
    classification: 'restricted',
    priority: 'urgent',
    unread: false,
    events: [{ kind: 'imported' }],
  });
  const book = shownRows(await logClerk.get('/agenda.xlsx'));
  expect(book.map((row) => row['Nomor Agenda'])).toEqual(['2', '10', '100']);
  expect(await logClerk.registerLetter()).toMatchObject({ agenda_number: 1 });
});

test('each bad row is named with its cause, and the good ones are taken', async () => {
  const { logClerk, category } = await office();
  const file = csv(
    'BUKU AGENDA',
    '',
    HEADER,
    '1;13/1/2024;Dinas;A/1;2/1/2024;"Dua\nbaris";',
    '2;31/02/2024;Dinas;A/2;2/1/2024;Undangan;',
    '3;1/1/2024;Dinas;A/3;2/1/2024;;',
    '4;3/1/2030;Dinas;1,97001E+17;2/1/2024;Undangan;Khusus',
    '1;13/1/2024;Dinas;A/1;2/1/2024;Dua baris;',
    '6;3/1/2024;Dinas;A/6;2/1/2024;Rapat; apel;Biasa',
    '7;3/1/2024;#REF!;A/7;2/1/2024;Caf\uFFFD;',
    ';;;;;Hanya perihal;',
  );

  const report = await commit(logClerk, file, category);
  expect(report).toMatchObject({ rows: 8, added: 1, problem_count: 7 });
  expect(report.problems[0]).toMatchObject({
    value: '31/02/2024',
    message: expect.stringContaining('not a real date'),
  });
  expect(faultsOf(report)).toEqual([
    [5, { received_date: 'unreadable_date' }],
    [6, { received_date: 'before_letter_date', subject: 'required' }],
    [7, { received_date: 'future_date', number: 'digits_lost', classification: 'unknown_word' }],
    [8, { row: 'repeats_row:4' }],
    [9, { row: 'extra_cells' }],
    [10, { sender_external: 'cell_error', subject: 'bad_encoding' }],
    [11, expect.objectContaining({ number: 'required' })],
  ]);
});

test('dates that look month first are not guessed at', async () => {
  const { logClerk } = await office();
  const file = csv(
    'Nomor,Tanggal,Dari,Hal',
    'A/1,01/25/2023,Dinas,Apel',
    'A/2,02/03/2023,Dinas,Apel',
    'A/3,03/03/2023,Dinas,Apel',
  );
  expect(faultsOf(await preview(logClerk, file))).toEqual([
    [2, { letter_date: 'month_first' }],
    [3, { letter_date: 'month_first' }],
  ]);
});

test('a number and its date may share a cell, and "Rahasia" counts under any header', async () => {
  const { logHead, category } = await office();
  const file = csv(
    'No. Urut;Tanggal;Nomor & Tanggal Surat;Dari;Hal;Jenis',
    '1.200;5/1/2024;"B/12/I/2024\n2 Januari 2024";Dinas;Apel;RAHASIA',
    '1.201;5/1/2024;005 / 7, tgl. 3-1-24;Dinas;Rapat;Undangan',
    '-;-;-;-;-;-',
  );
  expect(await commit(logHead, file, category)).toMatchObject({ rows: 2, problems: [] });
  expect(await logHead.list('archive')).toMatchObject([
    {
      agenda_number: 1201,
      number: '005 / 7',
      letter_date: '2024-01-03',
      received_date: '2024-01-05',
      classification: 'ordinary',
    },
    {
      agenda_number: 1200,
      number: 'B/12/I/2024',
      letter_date: '2024-01-02',
      classification: 'confidential',
    },
  ]);
});

test('a workbook is read as the office laid it out', async () => {
  const { logClerk, category } = await office();
  const header = [
    ['NO', 'TGL DATANG', 'SURAT', null, 'DARI', 'ISI SINGKAT', 'KLASIFIKASI', 'DISPOSISI'],
    [null, null, 'NOMOR', 'TANGGAL', null, null, null, 'KEPADA', 'TANGGAL'],
    [1, 2, 3, 4, 5, 6, 7, 8, 9],
  ];
  const file = xlsx(
    {
      2023: [
        ['BUKU AGENDA SURAT MASUK'],
        [],
        ...header,
        ['BULAN JANUARI 2023'],
        [
          1,
          formatted(44930, 'm/d/yy'),
          formatted(7, '000'),
          '2 Januari 2023',
          'Dinas A',
          'Undangan',
          'ops.1',
        ],
        [2, null, 'B/2', '3/1/23', 'Dinas B', 'Laporan', 'OPS.1', 'Kabag'],
        ['Jumlah', 2],
        ['PEBRUARI'],
        ...header,
        [3, '2 Peb 2023', 'B/3', '1-2-2023', 'Dinas C', 'Edaran', 'OPS.1'],
        [4],
        [5],
        [],
        [null, 'Mengetahui,', null, null, null, 'Mataram, 28 Februari 2023'],
        [],
        [null, 'HENDRA GUNAWAN', null, null, null, 'RINA MARLINA'],
      ],
      'Surat Keluar': [
        ['Tanggal', 'No Surat', 'Tujuan', 'Hal'],
        ['5 Maret 2023', 'B/9/LOG', 'Polres', 'Jawaban'],
      ],
      Petunjuk: [['Isi satu baris untuk tiap surat.']],
      Lanjutan: [[6, '4/4/2023', 'B/6', '3/4/2023', 'Dinas D', 'Tanpa judul kolom']],
    },
    { merges: ['A1:I1', 'A3:A4', 'B3:B4', 'C3:D3', 'H3:I3', 'B7:B8'] },
  );

  expect(await commit(logClerk, file, category)).toMatchObject({
    rows: 4,
    added: 4,
    problems: [{ sheet: 'Lanjutan', row: 1, fields: { number: 'no_column' } }],
  });
  expect(await logClerk.list('archive')).toMatchObject([
    {
      number: 'B/9/LOG',
      direction: 'outgoing_external',
      external_addressee: 'Polres',
      letter_date: '2023-03-05',
    },
    { number: 'B/3', letter_date: '2023-02-01', received_date: '2023-02-02', subject: 'Edaran' },
    { number: 'B/2', letter_date: '2023-01-03', received_date: '2023-01-04' },
    {
      number: '007',
      letter_date: '2023-01-02',
      received_date: '2023-01-04',
      sender_external: 'Dinas A',
    },
  ]);
});

test('the same file adds nothing twice: at once, by a colleague, or after a correction', async () => {
  const { logClerk, logHead, category } = await office();
  const file = csv(
    HEADER,
    '1;3/1/2024;Dinas;A/1;2/1/2024;Undangan;',
    '2;3/1/2024;Dinas;A/2;2/1/2024;Sandi;Rahasia',
  );
  const reports = await Promise.all([
    commit(logClerk, file, category),
    commit(logClerk, file, category),
  ]);
  expect(reports.map(({ added }) => added).sort()).toEqual([0, 2]);

  const [letter] = await logClerk.list('archive');
  await logClerk.edit(await logHead.unarchive(letter), { subject: 'Undangan apel' });
  expect(await commit(logHead, file, category)).toMatchObject({ added: 0, already: 2 });
});

test('an import tells a clerk nothing of confidential letters', async () => {
  const { logClerk, logHead, sdmClerk, category } = await office();
  await logHead.registerLetter({
    classification: 'confidential',
    sender_external: 'Dinas',
    number: 'R/1',
    subject: 'Sandi',
  });
  const file = csv(
    HEADER,
    '1;3/1/2024;Dinas;R/1;2/1/2024;Sandi;Rahasia',
    '2;3/1/2024;Dinas;R/2;2/1/2024;Sandi;R',
  );
  expect(await commit(logHead, file, category)).toMatchObject({ added: 1, already: 1 });

  expect(await commit(logClerk, file, category)).toEqual(await commit(sdmClerk, file, category));
  expect(await logClerk.list('archive')).toEqual([]);
});

test('clerks and heads import letters, and admins users and categories', async () => {
  const { admin, logStaff, logHead } = await office();
  const file = csv(HEADER);
  for (const [person, kind] of [
    [admin, 'letters'],
    [logStaff, 'letters'],
    [logHead, 'users'],
    [logHead, 'categories'],
  ]) {
    await expect(person.upload(`/imports/${kind}`, file)).rejects.toMatchObject({ status: 403 });
  }
  await expect(commit(logHead, file, logHead)).rejects.toMatchObject({
    fields: { category_id: 'unknown' },
  });
  await expect(preview(logHead, file, { box: 'outbox' })).rejects.toMatchObject({
    code: 'import_columns_missing',
    details: { missing: ['external_addressee'] },
  });
});
