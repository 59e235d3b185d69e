import { expect, test } from 'vitest';
import { LIMITS } from '@warkat/rules';
import { mailQueuedInvitations } from '../../server/features/imports/invitations.js';
import { office, somePdf } from '../support/office.js';
import { csv, formatted, xlsx } from '../support/spreadsheets.js';
import { PASSWORD } from '../support/staff.js';

test('categories keep their codes as text, and ask for the retention that the file lacks', async () => {
  const { admin } = await office();
  const file = csv(
    'Kode;Uraian',
    '000.1;Umum',
    '000.10;Lain-lain',
    '007;-',
    '007;Lagi',
    '281;',
    'ops.1;Operasi kepolisian',
  );
  const send = (options) => admin.upload('/imports/categories', file, options);

  expect(await send()).toMatchObject({
    rows: 6,
    ready: 3,
    already: 1,
    added: 0,
    needs: ['retention_years'],
    problems: [
      { row: 5, fields: { code: 'repeats_row:4' }, value: '007' },
      { row: 6, fields: { name: 'required' } },
    ],
  });
  await expect(send({ commit: true })).rejects.toMatchObject({
    fields: { retention_years: 'required' },
  });
  const both = await Promise.all([1, 2].map(() => send({ commit: true, retention_years: 7 })));
  expect(both.map(({ added }) => added).sort()).toEqual([0, 3]);

  const stored = await admin.all('/admin/categories');
  expect(stored.map(({ code, retention_years }) => `${code}:${retention_years}`)).toEqual([
    '000.1:7',
    '000.10:7',
    '007:7',
    'OPS.1:5',
  ]);
  expect((await admin.all('/admin/log'))[0]).toMatchObject({
    action: 'imported',
    changes: { rows: { to: 3 } },
  });
});

test('a retention schedule adds its active and inactive years', async () => {
  const { admin } = await office();
  const rows = [
    ['Kode', 'Jenis Arsip', 'Retensi'],
    [null, null, 'Aktif', 'Inaktif'],
    [formatted(0.1, '000.00'), 'Umum', '2 tahun', 3],
    [formatted(45323, 'd-mmm'), 'Keuangan', 1, 1],
  ];
  expect(await admin.upload('/imports/categories?commit=true', xlsx({ JRA: rows }))).toMatchObject({
    added: 1,
    problems: [{ row: 4, fields: { code: 'became_date' } }],
  });
  expect((await admin.all('/admin/categories'))[0]).toMatchObject({
    code: '000.10',
    retention_years: 5,
  });
});

test("imported users get codes that work, and their unit's head is told", async () => {
  const { admin, logHead, visitor, sdm } = await office();
  const file = csv(
    'No,NRP,Nama,Pangkat,E-mail,Satker,Peran',
    '1,00780123,"Andi Wijaya, S.H.",AKBP,andi@polda.example,log,Pimpinan',
    '2,00780124,Budi,-,budi@polda.example,Biro Logistik,Tata Usaha',
    '3,00780125,Citra,,citra@polda.example,,',
    '4,00780126,Dewi,,dewi,Biro Lain,Komandan',
    '5,LOGCLERK,Orang Lain,,lain@polda.example,,Staf',
  );
  const send = (options) => admin.upload('/imports/users', file, options);
  expect(await send()).toMatchObject({
    ready: 3,
    needs: ['role'],
    problems: [
      { row: 5, fields: { email: 'bad_email', unit_id: 'unknown', role: 'unknown_word' } },
      { row: 6, fields: { username: 'taken' } },
    ],
  });

  const options = { commit: true, role: 'staff', unit_id: sdm.id };
  const { invitations } = await send(options);
  const people = await Promise.all(
    invitations.map(({ username, activation_code }) =>
      visitor.activate(username, activation_code, PASSWORD),
    ),
  );
  expect(people).toMatchObject([
    { username: '00780123', full_name: 'Andi Wijaya, S.H.', role: 'head', unit: { code: 'LOG' } },
    { role: 'clerk', unit: { code: 'LOG' } },
    { role: 'staff', unit: { code: 'SDM' } },
  ]);
  expect((await logHead.all('/unit/log')).slice(0, 2)).toMatchObject([
    { target_name: 'Budi', flag: 'invitation', unseen: true },
    { flag: 'new_head', unseen: true },
  ]);
  expect(await send(options)).toMatchObject({ added: 0, already: 3, invitations: [] });
});

test('invitations wait while the mail server is down, and go out when it is back', async () => {
  const codes = new Map();
  let down = false;
  async function invite({ username }, code) {
    if (down) throw new Error('No answer');
    codes.set(username, [...(codes.get(username) ?? []), code]);
  }
  const { admin, app, clock, visitor } = await office({ mailer: { invite } });
  const usernames = Array.from({ length: 12 }, (_, index) => `anggota${index}`);
  const file = csv(
    'username,full_name,email',
    ...usernames.map((name) => `${name},${name},${name}@polda.example`),
  );

  down = true;
  const { invitations } = await admin.upload('/imports/users', file, {
    commit: true,
    role: 'staff',
  });
  expect(new Set(invitations.map(({ invitation }) => invitation))).toEqual(
    new Set(['mail_failed', 'mail_queued']),
  );
  expect(invitations.filter(({ activation_code }) => activation_code)).toEqual([]);

  down = false;
  const [invitedByHand] = await admin.all('/admin/users', { q: 'anggota11' });
  await admin.post(`/admin/users/${invitedByHand.id}/invite`);
  clock.advance(2 * 60_000);
  await expect
    .poll(
      async () => {
        await mailQueuedInvitations(app);
        return usernames.map((name) => codes.get(name)?.length);
      },
      { timeout: 30_000 },
    )
    .toEqual(usernames.map(() => 1));
  for (const username of ['anggota0', 'anggota11']) {
    expect(await visitor.activate(username, codes.get(username)[0], PASSWORD)).toMatchObject({
      username,
    });
  }
});

test('an unclosed quotation mark is named by the row that a spreadsheet shows', async () => {
  const { admin } = await office();
  const file = csv('sep=;', 'Kode;Nama', '', '1;"Dua\nbaris"', '2;"Umum', '3;Lain');
  await expect(admin.upload('/imports/categories', file)).rejects.toMatchObject({
    code: 'import_open_quote',
    details: { row: 4 },
  });
});

/** A workbook whose first part declares another unpacked size than it has. */
function declaring(size) {
  const { bytes } = xlsx({ Kode: [['Kode', 'Nama']] });
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
  return { bytes };
}

test('a file that cannot be taken is refused with its cause', async () => {
  const { admin } = await office();
  const refusals = [
    ['import_empty', csv('')],
    ['import_file_type', somePdf()],
    ['import_file_type', { bytes: Buffer.from('d0cf11e0a1b11ae10000', 'hex') }],
    ['import_columns_missing', csv('Kode;Warna', '1;Merah')],
    ['import_column_twice', csv('Kode;Nama;Kode', '1;Umum;2')],
    ['import_unreadable', { bytes: declaring(1).bytes.subarray(0, 500) }],
    ['import_unreadable', declaring(1)],
    ['import_unpacks_too_large', declaring(LIMITS.importUnpackedBytes + 1)],
    ['import_too_many_rows', csv('Kode;Nama', '1;a\n'.repeat(LIMITS.importRows + 1))],
    ['file_too_large', { bytes: Buffer.alloc(LIMITS.importBytes + 1, 'a') }],
  ];
  for (const [code, file] of refusals) {
    await expect(admin.upload('/imports/categories', file)).rejects.toMatchObject({ code });
  }
});
