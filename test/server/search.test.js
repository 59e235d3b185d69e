import { expect, test } from 'vitest';
import { insertRow } from '../../server/database/sql.js';
import { office, somePdf } from '../support/office.js';

const find = async (person, q, more) =>
  (await person.list('inbox', { q, ...more })).map(({ id }) => id);
const reasons = async (person, q, more) =>
  (await person.list('inbox', { q, ...more })).map(({ match }) => match);

test('a letter is found by any piece of its heading, as typed', async () => {
  const { admin, ops, opsHead, logClerk } = await office();
  await admin.patch(`/admin/units/${ops.id}/counters`, { next_letter_number: 42 });
  const sent = await opsHead.sendLetter({ to: [logClerk.unit] });
  const subject = `Apel Jum'at <b>100%</b> "a_b" \\`;
  const odd = await logClerk.registerLetter({
    subject,
    number: 'B/123/II/KEP.2.1/2024/Setum',
    sender_external: 'Kafé ÖZTÜRK Москва 公文',
  });

  for (const q of ['0042/OPS', '42/ops', 'koordi', 'rapat  KOORDINASI', 'dinasi undang', 'gistik'])
    expect(await find(logClerk, q), q).toEqual([sent.id]);
  for (const q of ['KEP.2.1', '%', '_', '\\', "'", subject, 'kafe ozturk', 'ÀPEL', 'МОСК', '文'])
    expect(await find(logClerk, q), q).toEqual([odd.id]);
  for (const q of ['r%t', 'r_pat', 'rapat apel', 'a:* | !b', '(', 'zq'])
    expect(await find(logClerk, q), q).toEqual([]);
});

test('a hit names the least obvious place that matched', async () => {
  const { database, opsHead, logClerk } = await office();
  const filler = 'Sehubungan dengan ﬁle itu… '.repeat(40);
  const draft = await opsHead.draftLetter({
    to: [logClerk.unit],
    summary: 'Anggaran triwulan',
    body: `${filler}harap membawa\nRompi (antipeluru). ${filler}`,
  });
  const { sha256 } = await opsHead.attach(draft, somePdf());
  await opsHead.approve(draft);
  await database.all(insertRow('file_texts', { sha256, text: 'Daftar kendaraan dinas' }));

  const why = async (q) => (await reasons(logClerk, q))[0];
  expect(await why('undangan')).toEqual({
    field: 'subject',
    excerpt: draft.subject,
    file_name: null,
  });
  expect(await why('/ops/')).toMatchObject({ field: 'number', excerpt: '0001/OPS/II/2024' });
  expect(await why('operasi')).toMatchObject({ field: 'sender', excerpt: 'Biro Operasi' });
  expect(await why('logistik')).toMatchObject({ field: 'addressee', excerpt: 'Biro Logistik' });
  expect(await why('rapat TRIWULAN')).toMatchObject({ field: 'summary' });
  expect(await why('antipeluru rapat')).toMatchObject({
    field: 'body',
    excerpt: expect.stringMatching(/^….{0,40}membawa Rompi \(antipeluru\).{0,100}…$/),
  });
  expect(await why('rompi kendaraan')).toEqual({
    field: 'attachment',
    excerpt: 'Daftar kendaraan dinas',
    file_name: 'scan.pdf',
  });
});

test('a change is searchable as soon as it is saved', async () => {
  const { admin, database, logClerk, sdm } = await office();
  const letter = await logClerk.registerLetter({ summary: 'Pawai budaya' });
  const file = await logClerk.attach(letter, somePdf());
  await database.all(insertRow('file_texts', { sha256: file.sha256, text: 'Denah lokasi' }));
  await logClerk.edit(letter, { summary: 'Lomba lari' });
  expect(await find(logClerk, 'pawai')).toEqual([]);
  expect(await find(logClerk, 'lomba denah')).toEqual([letter.id]);

  await logClerk.delete(`/letters/${letter.id}/attachments/${file.id}`);
  expect(await find(logClerk, 'denah')).toEqual([]);

  const box = 'outbox';
  const draft = await logClerk.draftLetter({ to: [sdm] });
  await logClerk.attach(draft, somePdf());
  await admin.patch(`/admin/units/${sdm.id}`, { name: 'Biro Personel' });
  expect(await find(logClerk, 'personel denah', { box })).toEqual([draft.id]);
  await logClerk.delete(`/letters/${draft.id}`);
  expect(await find(logClerk, 'personel', { box })).toEqual([]);
});

test('search shows nothing that the user may not open, and quotes nothing confidential', async () => {
  const { opsHead, logClerk, logHead, logStaff, sdmHead } = await office();
  const fields = { to: [logHead.unit], body: 'Sasaran penyelidikan' };
  await opsHead.draftLetter(fields);
  const secret = await opsHead.sendLetter({ ...fields, classification: 'confidential' });

  for (const person of [logClerk, logStaff, sdmHead])
    expect(await find(person, 'sasaran')).toEqual([]);
  expect(await reasons(logHead, 'sasaran')).toEqual([
    { field: 'body', excerpt: null, file_name: null },
  ]);

  await logHead.dispose(secret, { people: [logStaff] });
  for (const filter of ['all', 'disposed_to_me', 'open_tasks']) {
    expect(await reasons(logStaff, 'sasaran', { filter })).toMatchObject([
      { field: 'body', excerpt: null },
    ]);
    expect(await find(logStaff, 'lain', { filter })).toEqual([]);
  }
});

test("a unit finds a letter by its own agenda number, never by another unit's", async () => {
  const { admin, opsHead, logClerk, sdmClerk, sdm } = await office();
  await admin.patch(`/admin/units/${sdm.id}/counters`, { next_agenda_number: 7953 });
  await opsHead.sendLetter({ to: [logClerk.unit, sdm] });
  expect(await reasons(sdmClerk, '795')).toMatchObject([
    { field: 'agenda_number', excerpt: '7953' },
  ]);
  expect(await find(logClerk, '795')).toEqual([]);
  expect(await find(opsHead, '795', { box: 'outbox' })).toEqual([]);
});
