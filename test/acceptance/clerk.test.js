import { somePdf } from '../support/files.js';
import { readPdf } from '../support/pdf-text.js';
import { inkByQuarter } from '../support/scanner-pdfs.js';
import { csv, shownRows } from '../support/spreadsheets.js';
import { fillRegister, turnedPhoto } from './support/steps.js';
import { expect, test } from './support/test.js';

test("a clerk's morning: five letters registered with scans, and the agenda book printed", async ({
  office,
  phoneOf,
}) => {
  const [clerk, head] = [await phoneOf(office.logClerk), await phoneOf(office.logHead)];
  const photo = await turnedPhoto();
  await clerk.tap('Register External Letter');
  for (const n of [1, 2, 3, 4, 5]) {
    await fillRegister(clerk, { subject: `Perihal ke-${n}`, number: `${n}/DISHUB` });
    if (n === 3) await clerk.choose('Confidential');
    await clerk.tap('Scan');
    await clerk.hand('Photograph a page', photo);
    await clerk.tap('Attach as one PDF (1)');
    await clerk.tap(n < 5 ? 'Save and next' : 'Save');
    if (n < 5) await clerk.sees(`Registered under agenda number ${n}`);
    await head.sees(`${n}/DISHUB · Agenda ${n}`);
  }

  await expect(clerk.button(/^Download Scan/)).toBeVisible();
  await expect(head.control('tab', 'Inbox, 5 unread')).toBeVisible();
  await clerk.tap('Mark read');
  await expect(head.control('tab', 'Inbox, 4 unread')).toBeVisible();

  await clerk.tap('Back');
  await clerk.tap('Agenda book');
  await clerk.tap('View and print');
  await clerk.sees('Page 1 of 1');
  const { text } = await readPdf((await clerk.receive(() => clerk.tap('Print'))).bytes);
  expect(text.match(/Perihal ke-\d/g)).toEqual([1, 2, 4, 5].map((n) => `Perihal ke-${n}`));
  for (const row of await office.logHead.list('inbox')) {
    expect((await office.logHead.open(row)).attachments).toMatchObject([
      { state: 'stored', mime: 'application/pdf' },
    ]);
  }
});

test('photographed pages are turned, reordered and retaken, and become one upright PDF', async ({
  office,
  phoneOf,
}) => {
  const clerk = await phoneOf(office.logClerk);
  const photo = await turnedPhoto();
  await clerk.tap('Register External Letter');
  await clerk.tap('Scan');
  await clerk.hand('Gallery', photo, { ...photo, name: 'dua.jpg' }, { ...photo, name: 'tiga.jpg' });
  await clerk.tap('Rotate: Page 3');
  await clerk.tap('Move up: Page 3');
  await clerk.tap('Rotate: Page 1');
  await clerk.hand('Retake: Page 1', photo);
  await clerk.tap('Remove: Page 3');
  await clerk.tap('Remove');
  await expect(clerk.page.getByRole('progressbar')).toHaveCount(0);

  await clerk.context.grantPermissions([]);
  await clerk.tap('Photograph a page');
  await clerk.sees(/^The camera is not allowed/);
  await clerk.tap('Attach as one PDF (2)');
  await clerk.hand('Attach a file', somePdf());
  await clerk.sees('scan.pdf');

  await clerk.tap('Remove Scan 2024-02-14.pdf');
  await clerk.sees('Remove this attachment?');
  await clerk.tap('Cancel');
  await clerk.open('Scan 2024-02-14.pdf');
  await clerk.sees('Page 1 of 2');
  await expect.poll(() => inkByQuarter(clerk.pdfPage(1))).toEqual([1, 0, 0, 0]);
  await expect.poll(() => inkByQuarter(clerk.pdfPage(2))).toEqual([0, 1, 0, 0]);
});

test('on a phone west of UTC a letter keeps its date and its text through a warning and a correction', async ({
  office,
  phoneOf,
}) => {
  const [number, subject] = ['B/'.repeat(30), `Apel Jum'at <b>100%</b> "a_b" \\`];
  await office.logClerk.registerLetter({ sender_external: 'Dinas Perhubungan', number });
  const clerk = await phoneOf(office.logClerk, { timezoneId: 'America/Los_Angeles' });
  await clerk.tap('Register External Letter');
  await fillRegister(clerk, { subject, number: `${number}X`, day: '2024-02-15' });
  await clerk.tap('Save');
  await clerk.sees('At most 60 characters');
  await clerk.sees('Cannot be in the future');

  await fillRegister(clerk, { subject, number, day: '2024-02-01' });
  await clerk.sees("This sender's number is already registered");
  await clerk.hand(
    'Attach a file',
    somePdf(),
    { name: 'foto.jpg', bytes: Buffer.from('\0\0\0\x18ftypheic') },
    { name: 'kosong.pdf', bytes: Buffer.alloc(0) },
  );
  await clerk.sees('HEIC files are not accepted. Attach a PDF, JPEG or PNG.');
  await clerk.sees('The file is empty. Attach a PDF, JPEG or PNG.');
  await clerk.button('Save').dblclick();
  await expect(clerk.button('Download scan.pdf')).toBeVisible();

  await clerk.menu('More', 'Correct the letter');
  await clerk.type('Sender', 'Dinas Pendidikan');
  await clerk.tap('Remove scan.pdf');
  await clerk.tap('Withdraw');
  await clerk.tap('Save');
  await clerk.sees('Sender: Dinas Perhubungan → Dinas Pendidikan');
  for (const text of [subject, number, '1 February 2024', '14 February 2024', /Withdrawn$/])
    await clerk.sees(text);
  expect(await office.logClerk.list('inbox')).toMatchObject([
    { subject, number, letter_date: '2024-02-01', unread: true },
    {},
  ]);
});

test('a swipe marks a letter read, and a long Inbox pages to its end', async ({
  office,
  phoneOf,
}) => {
  for (let n = 1; n <= 30; n += 1)
    await office.logClerk.registerLetter({
      subject: `Perihal ke-${n}`,
      priority: n === 2 ? 'very_urgent' : 'normal',
    });
  const clerk = await phoneOf(office.logClerk);
  const { x, y } = await clerk.text('Perihal ke-30').boundingBox();
  await clerk.page.mouse.move(x + 300, y);
  await clerk.page.mouse.down();
  await clerk.page.mouse.move(x + 100, y, { steps: 6 });
  await clerk.page.mouse.up();
  await expect(clerk.control('tab', 'Inbox, 29 unread')).toBeVisible();

  await expect(async () => {
    await clerk.page.mouse.wheel(0, 3000);
    await expect(clerk.text('Perihal ke-1')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await clerk.choose('Urgent');
  await expect(clerk.text(/^Perihal ke-/)).toHaveText(['Perihal ke-2']);
});

test('a reply is prefilled, takes a whole branch as copies, and joins the thread', async ({
  office,
  phoneOf,
}) => {
  const polres = await office.addUnit('RES', 'Polres Kota');
  await office.addUnit('SEK', 'Polsek Utara', { parent_id: polres.id });
  await office.opsHead.sendLetter({
    to: [office.logistics],
    subject: 'Kebutuhan tenda',
    classification: 'restricted',
  });
  const clerk = await phoneOf(office.logClerk);
  await clerk.open('Kebutuhan tenda');
  await clerk.tap('Reply');
  await expect(clerk.field('Subject')).toHaveValue('Re: Kebutuhan tenda');
  await expect(clerk.button('To: Biro Operasi')).toBeVisible();
  await expect(clerk.control('radio', 'Restricted')).toBeChecked();

  await clerk.tap('Copies to: Choose units');
  await clerk.type('Search units', 'polres');
  await clerk.tick('Whole branch: Polres Kota');
  await clerk.tap('Done (2 chosen)');
  await clerk.choose('Confidential');
  await clerk.sees(/no active head in Polres Kota, Polsek Utara/);
  await clerk.choose('Ordinary');
  await clerk.tap('Save draft');
  await clerk.sees('Biro Operasi · 0001/OPS/II/2024');

  await clerk.menu('Print', 'Preview the draft');
  const { text } = await readPdf((await clerk.receive(() => clerk.tap('Share'))).bytes);
  for (const words of ['KONSEP', 'Re: Kebutuhan tenda', 'Polsek Utara'])
    expect(text).toContain(words);
});

test('an old book is previewed and imported, then filtered and exported', async ({
  office,
  phoneOf,
}) => {
  const clerk = await phoneOf(office.logClerk);
  await clerk.tab('Archive');
  await clerk.menu('More', 'Import an old agenda book');
  await clerk.hand(
    'Choose a file',
    csv(
      'BUKU AGENDA',
      '',
      'No;No. Surat;Tanggal Surat;Asal Surat;Perihal',
      '1;007/A;2 januari 2015;Kantor Pos;Tarif baru',
      '2;008/A;31/02/2023;Kantor Pos;Salah tanggal',
      '3;009/A;04/06/23;Bank Daerah;Rekening giro',
    ),
  );
  await clerk.sees('Asal Surat → Sender');
  await clerk.sees(/^Row 5/);
  await expect(clerk.button(/^Import the good rows/)).toBeDisabled();
  await clerk.tap(/^Archive category/);
  await clerk.choose(/^OPS\.1/);
  await clerk.tap('Import the good rows (2)');
  expect(await office.logClerk.list('archive')).toEqual([]);
  await clerk.tap('Import');
  await clerk.sees(/^Rows imported: 2\. Left out: 1\./);
  await clerk.tap('Done');

  await clerk.sees('Rekening giro');
  await clerk.tap('Filter');
  await clerk.control('switch', 'Past retention').click();
  await clerk.tap('Show letters');
  await expect(clerk.text(/^(Tarif baru|Rekening giro)$/)).toHaveText(['Tarif baru']);
  const { bytes } = await clerk.receive(() => clerk.menu('More', 'Export to Excel'));
  expect(shownRows(bytes).map(Object.values)).toEqual([
    expect.arrayContaining(['007/A', 'Tarif baru']),
  ]);
  await clerk.open('Tarif baru');
  await clerk.sees('31 December 2020');
  await expect(clerk.button('Unarchive')).toHaveCount(0);
});

test('the category used last comes first, and a fruitless search goes on in Archive', async ({
  office,
  phoneOf,
}) => {
  await office.admin.post('/admin/categories', {
    code: 'TUK.1',
    name: 'Undangan',
    retention_years: 2,
  });
  for (const subject of ['Undangan apel', 'Undangan rapat'])
    await office.logClerk.registerLetter({ subject });
  const clerk = await phoneOf(office.logClerk);
  await clerk.open('Undangan rapat');
  await clerk.tap('Archive');
  await clerk.choose(/^TUK\.1/);
  await clerk.tap('Archive');
  await clerk.tap('Next letter');
  await clerk.tap('Archive');
  await expect(clerk.control('radiogroup', 'Archive category').getByRole('radio')).toHaveText([
    /TUK\.1.*Recently used/,
    /OPS\.1/,
  ]);
  await clerk.tap('Close');
  await clerk.tap('Back');

  await clerk.type(/^Search number/, 'undangan rapat');
  await clerk.sees(/^Try other words/);
  await clerk.tap('Look in Archive');
  await expect(clerk.field('Search the archive')).toHaveValue('undangan rapat');
  await clerk.sees(/^Found in the subject/);
});
