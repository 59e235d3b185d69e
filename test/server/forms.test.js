import { expect, test } from 'vitest';
import { letterLink } from '@warkat/rules';
import { office, somePdf } from '../support/office.js';
import { readPdf } from '../support/pdf-text.js';

const letterOf = async (person, { id }) => readPdf(await person.get(`/letters/${id}/letter.pdf`));
const sheetOf = async (person, { id }) =>
  readPdf(await person.get(`/letters/${id}/disposition-sheet.pdf`));
const bookOf = async (person, query) => readPdf(await person.get('/agenda.pdf', query));
const expectAll = (text, parts) => parts.forEach((part) => expect(text).toContain(part));

test('a sent letter prints with the names that it was sent under', async () => {
  const { admin, opsHead, logStaff, ops, logistics, sdm } = await office();
  await admin.patch('/admin/organization', {
    letterhead: ['Kepolisian Daerah Nusa Raya'],
    city: 'Mataram',
    paper_size: 'F4',
  });
  const draft = await opsHead.draftLetter({
    to: [logistics],
    copies: [sdm],
    body: '1. Mohon hadir.',
  });
  await opsHead.attach(draft, somePdf());
  const letter = await opsHead.approve(draft);
  for (const unit of [ops, logistics, sdm])
    await admin.patch(`/admin/units/${unit.id}`, { name: 'Satker Pengganti' });
  await admin.patch(`/admin/users/${opsHead.id}`, {
    full_name: 'Nama Pengganti',
    post: 'Pengganti',
  });

  const { text, pages } = await letterOf(logStaff, letter);
  expect(pages).toMatchObject([{ size: [215, 330] }]);
  expectAll(text, [
    'KEPOLISIAN DAERAH NUSA RAYA BIRO OPERASI',
    'Mataram, 14 Februari 2024',
    'Nomor : 0001/OPS/II/2024',
    'Klasifikasi : Biasa',
    'Lampiran : 1 berkas',
    'Yth. Biro Logistik',
    '1. Mohon hadir.',
    'Kepala Biro Operasi',
    'Bambang Prakoso Kombes Pol',
    'Tembusan: Biro SDM',
  ]);
  expect(text).not.toMatch(/pengganti|konsep|Plh/i);
  expect((await sheetOf(logStaff, letter)).text).toContain('Pengirim Biro Operasi');
  expect((await bookOf(opsHead, { box: 'outbox' })).text).toContain(
    '0001/OPS/II/2024 Biro Logistik',
  );
});

test('an unsent letter is a draft on every page, and an acting head signs it as Plh.', async () => {
  const { opsClerk, opsHead, opsStaff, logClerk, logistics } = await office();
  const paragraphs = Array.from(
    { length: 70 },
    (_, index) => `Butir ${index} ${'pengamanan wilayah '.repeat(12)}selesai.`,
  );
  const letter = await opsClerk.submitLetter({ to: [logistics], body: paragraphs.join('\n') });

  const draft = await letterOf(opsClerk, letter);
  expect(draft.pages.length).toBeGreaterThanOrEqual(5);
  for (const page of draft.pages)
    expect(page).toMatchObject({
      text: expect.stringContaining('KONSEP'),
      size: [210, 297],
      overflows: false,
    });
  expect(draft.text.match(/pengamanan/g)).toHaveLength(70 * 12);
  expect(draft.text).not.toMatch(/\/OPS\/|Bambang/);
  await expect(letterOf(logClerk, letter)).rejects.toMatchObject({ code: 'no_access' });

  await opsHead.post('/unit/acting-heads', {
    user_id: opsStaff.id,
    from_date: '2024-02-14',
    to_date: '2024-02-15',
  });
  const { text } = await letterOf(opsClerk, await opsStaff.approve(letter));
  expectAll(text, ['Plh. Kepala Biro Operasi', 'Dimas Nugraha']);
});

test('a letter to 70 units names them all', async () => {
  const { opsHead, addUnit } = await office();
  const units = [];
  for (let index = 1; index <= 70; index += 1)
    units.push(await addUnit(`RES${index}`, `Polres ${index} Kota`));
  const { text } = await letterOf(opsHead, await opsHead.sendLetter({ to: units }));
  expectAll(text, ['70 satuan kerja', ...units.map(({ name }) => name)]);
  expect((await bookOf(opsHead, { box: 'outbox' })).text).toContain(
    units.map(({ code }) => code).join(', '),
  );
});

test('text prints as typed, and a character without a glyph prints as its code', async () => {
  const { opsHead, logClerk, logistics } = await office();
  const subject = `Apel Jum'at <b>100%</b> "a_b" \\`;
  const letter = await opsHead.sendLetter({
    to: [logistics],
    subject,
    body: `José Nguyễn Şahin ≥ 5 ✓ 公文\n${'W'.repeat(300)}`,
  });

  const printed = await letterOf(opsHead, letter);
  expectAll(printed.text, [subject, 'José Nguyễn Şahin ≥ 5 ✓ [U+516C][U+6587]']);
  expect(printed.text.replaceAll(' ', '')).toContain('W'.repeat(300));
  expect(printed.pages).toMatchObject([{ overflows: false }]);
  expect((await sheetOf(logClerk, letter)).text).toContain(subject);
  expect((await bookOf(logClerk)).text).toContain(subject);
});

test("the disposition sheet holds the unit's standing instructions and a link to the letter", async () => {
  const { logClerk, logHead, logStaff, logStaff2, opsHead, logistics } = await office();
  const letter = await logClerk.registerLetter({ priority: 'very_urgent' });
  const mistake = await logHead.dispose(letter, {
    people: [logClerk],
    instruction: 'Salah alamat',
  });
  await logHead.withdraw(letter, mistake.dispositions[0]);
  await logHead.dispose(letter, {
    people: [logStaff, logStaff2],
    instruction: 'Siapkan dua regu',
    due_date: '2024-02-20',
  });

  const { text, pages } = await sheetOf(logClerk, letter);
  expect(pages).toMatchObject([{ links: [letterLink(letter.id)] }]);
  expectAll(text, [
    'BIRO LOGISTIK',
    'Nomor agenda 1 Tanggal diterima 3 Januari 2024',
    'Derajat Sangat Segera',
    'Dinas Perhubungan Provinsi',
    '551/2210/DISHUB',
    'Hendra Gunawan 14 Februari 2024, 10.00 WIB',
    'Agus Setiawan Putri Anggraini',
    'Siapkan dua regu Batas waktu: 20 Februari 2024',
  ]);
  expect(text).not.toContain('Salah alamat');

  const refusal = { status: 409, code: 'no_such_form' };
  await expect(letterOf(logClerk, letter)).rejects.toMatchObject(refusal);
  await expect(
    sheetOf(opsHead, await opsHead.sendLetter({ to: [logistics] })),
  ).rejects.toMatchObject(refusal);
});

test('only a head prints a confidential letter, and that is recorded', async () => {
  const { admin, opsHead, logHead, logClerk, logStaff, sdmHead, logistics } = await office();
  const letter = await opsHead.sendLetter({ to: [logistics], classification: 'confidential' });
  for (const print of [letterOf, sheetOf])
    expect((await print(logHead, letter)).text).toContain('RAHASIA');
  expect(await logHead.all(`/letters/${letter.id}/openings`)).toMatchObject([
    { user_id: logHead.id, times: 2 },
  ]);

  await logHead.dispose(letter, { people: [logStaff] });
  for (const print of [letterOf, sheetOf]) {
    await expect(print(logStaff, letter)).rejects.toMatchObject({ code: 'not_allowed' });
    for (const outsider of [logClerk, sdmHead, admin])
      await expect(print(outsider, letter)).rejects.toMatchObject({ code: 'no_access' });
  }
  const { events } = await logHead.open(letter);
  expect(events.filter(({ kind }) => kind === 'printed')).toHaveLength(2);
  await expect(bookOf(admin)).rejects.toMatchObject({ code: 'no_access' });
});

test('the incoming book runs in agenda order, with a hidden letter as its number and date', async () => {
  const { admin, logClerk, logHead, logistics, category } = await office();
  const registerAs = async (next_agenda_number, fields) => {
    await admin.patch(`/admin/units/${logistics.id}/counters`, { next_agenda_number });
    return logClerk.registerLetter(fields);
  };
  await logClerk.archive(await registerAs(2, { received_date: '2024-02-03' }), category);
  await registerAs(10, {
    received_date: '2024-02-02',
    classification: 'confidential',
    subject: 'Operasi senyap',
    sender_external: 'Badan Sandi',
    number: 'R/77',
  });
  await registerAs(100, { received_date: '2024-02-01' });

  const { text, pages } = await bookOf(logClerk);
  expect(pages).toMatchObject([{ size: [297, 210] }]);
  expect(text).toMatch(
    / 2 03-02-2024 Dinas .* OPS\.1 10 02-02-2024 100 01-02-2024 Dinas .*Jumlah: 3 surat/,
  );
  expect(text).not.toMatch(/senyap|Sandi|R\/77|rahasia/i);

  const oneDay = await bookOf(logHead, { from: '2024-02-02', to: '2024-02-02' });
  expectAll(oneDay.text, ['10 02-02-2024 Badan Sandi R/77', 'RAHASIA', 'Jumlah: 1 surat']);
  expect((await bookOf(logHead, { to: '2023-12-31' })).text).toContain('Nihil');
  await expect(bookOf(logHead, { from: '2024-02-31' })).rejects.toMatchObject({
    fields: { from: 'bad_date' },
  });
});

test('the outgoing book holds sent letters only, in number order', async () => {
  const { opsClerk, opsHead, logistics } = await office();
  const sentLast = await opsClerk.submitLetter({ to: [logistics], subject: 'Laporan bulanan' });
  await opsHead.sendLetter({ to: [logistics], classification: 'confidential' });
  await opsHead.approve(sentLast);
  await opsClerk.submitLetter({ to: [logistics], subject: 'Belum dikirim' });

  const { text } = await bookOf(opsClerk, { box: 'outbox' });
  expectAll(text, [
    '1 14-02-2024 2 14-02-2024 0002/OPS/II/2024 Biro Logistik Laporan bulanan',
    'Jumlah: 2 surat',
  ]);
});
