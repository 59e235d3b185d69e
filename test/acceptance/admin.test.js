import { csv } from '../support/spreadsheets.js';
import { expect, test } from './support/test.js';

test('an admin sets the number format and raises a counter, and the next letter follows both', async ({
  office,
  phoneOf,
}) => {
  const admin = await phoneOf();
  await admin.tap('Bahasa: Indonesia');
  await admin.signIn('admin');
  await admin.tab('Inbox');
  await admin.sees('Administrators do not read letters.');
  await admin.tap('Open Admin');

  await admin.open('Set the letterhead');
  await admin.type('Letterhead', 'KEPOLISIAN DAERAH CONTOH');
  await admin.type('Number format', '{seq}/{unit}');
  await admin.sees('It must hold {seq}, {unit} and {year}');
  await admin.choose('B/123/II/2024/Setum');
  await admin.sees('Example: B/123/II/2024/Setum');
  await admin.tap('Back');
  await admin.tap('Cancel');
  await admin.tap('Save');

  await admin.open('Work units');
  await admin.open('Biro Operasi');
  await admin.open('Next numbers');
  await admin.type('Next letter number', '412');
  await admin.tap('Save');
  await admin.tap('Raise');
  await expect(admin.field('Next letter number')).toHaveCount(0);
  expect((await office.opsHead.sendLetter({ to: [office.logistics] })).number).toBe(
    'B/412/II/2024/OPS',
  );

  await admin.tap('Delete');
  await admin.sees('Delete this?');
  await admin.tap('Delete');
  await admin.sees('It is in use, so it was deactivated instead.');
  await admin.tap('Back');
  await admin.open('Admin log');
  await admin.sees('Next letter number: 1 → 412');
});

test('an admin imports categories and users, and gets the activation codes out', async ({
  office,
  phoneOf,
}) => {
  await office.admin.patch('/me', { language: 'en' });
  const admin = await phoneOf(office.admin);
  async function takeGoodRows(count) {
    await admin.tap(`Import the good rows (${count})`);
    await admin.tap('Import');
    await admin.sees(`Rows imported: ${count}.`);
  }

  await admin.open('Archive categories');
  await admin.tap('Import from Excel or CSV');
  await admin.hand('Choose a file', csv('Kode;Nama', '000.1;Umum', '000.10;Lambang'));
  await admin.type('Retention (years)', '7');
  await takeGoodRows(2);
  await admin.tap('Done');
  await admin.type('Search code or name', 'lambang');
  await expect(admin.text(/^000\./)).toHaveText(['000.10 · Lambang']);
  await admin.sees('7-year retention');
  await admin.tap('Back');

  await admin.open('Users');
  await admin.tap('Import from Excel or CSV');
  await admin.hand(
    'Choose a file',
    csv('NRP,Nama,Email,Satker', '00123456,Tono Sucipto,tono@polda.example,LOG'),
  );
  await admin.choose('Staff');
  await takeGoodRows(1);
  const { bytes } = await admin.receive(() => admin.tap('Save the list of codes'));
  const [code, username] = bytes.toString().split(' · ');
  expect(
    await office.visitor.activate(username, code, 'teh manis di teras belakang'),
  ).toMatchObject({ username: '00123456', role: 'staff', unit: { code: 'LOG' } });
});
