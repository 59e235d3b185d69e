import { somePdf } from '../support/files.js';
import { ccittPdf, inkByQuarter, SCANNED_INK } from '../support/scanner-pdfs.js';
import { PASSWORD } from '../support/staff.js';
import { approve, composeToLogistics, fillRegister } from './support/steps.js';
import { expect, test } from './support/test.js';

/** The server hears the next such request, and its answer never arrives. */
const loseReply = (phone, url) =>
  phone.context.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a cold start with no connection shows the lists, their letters and the downloaded files', async ({
  office,
  phoneOf,
}) => {
  const letter = await office.logClerk.registerLetter({
    subject: 'Undangan apel',
    summary: 'Pukul tujuh di lapangan',
  });
  await office.logClerk.attach(letter, { bytes: await ccittPdf() });
  const draft = await office.logClerk.draftLetter({ subject: 'Konsep lama', body: 'Isi konsep' });
  const secret = await office.opsHead.sendLetter({
    to: [office.logistics],
    subject: 'Sasaran',
    body: 'Isi rahasia',
    classification: 'confidential',
  });
  const head = await phoneOf(office.logHead);
  await head.open(secret.subject);
  await head.sees('Isi rahasia');
  await head.tap('Back');
  await head.open('Undangan apel');
  await head.tap('Download scan.pdf');
  await head.sees(/On this phone$/);
  await Promise.all([head.stores(draft.id), head.stores('downloads')]);
  await head.goOffline();
  await head.restart();

  await head.sees('Offline – showing saved data');
  await head.open(secret.subject);
  await head.sees(/^A confidential letter is not kept on the phone/);
  await head.seesNo('Isi rahasia');
  await head.tap('Back');
  await head.type(/^Search/, 'APEL');
  await head.seesNo(secret.subject);
  await head.open('Undangan apel');
  await head.sees('Pukul tujuh di lapangan');
  await head.sees('Dimmed actions need a connection.');
  await expect(head.button('Add disposition')).toBeDisabled();
  await head.open('scan.pdf');
  await expect.poll(() => inkByQuarter(head.pdfPage(1))).toEqual(SCANNED_INK);

  await head.tap('Back');
  await head.tap('Back');
  await head.tab('Outbox');
  await head.sees('Konsep lama');
  await head.tab('Profile');
  await head.open('On this phone');
  for (const line of ['Letters: 2', 'Downloaded files: 1', /of 3 MB$/, /of 300 MB$/])
    await head.sees(line);
});

test('typing and its file outlive a killed app, a week offline and an ended session, and sync once', async ({
  office,
  phoneOf,
}) => {
  const clerk = await phoneOf(office.opsClerk);
  await composeToLogistics(clerk, 'Laporan mingguan');
  await clerk.goOffline();
  await clerk.type('Body', 'Diketik di lapangan');
  await clerk.hand('Attach a file', somePdf());
  await clerk.sees('scan.pdf');
  await expect(clerk.page.getByRole('progressbar')).toHaveCount(0);
  await expect(clerk.button('Submit for approval')).toBeDisabled();

  await office.admin.post(`/admin/users/${office.opsClerk.id}/end-sessions`);
  await office.travelTo('2024-02-21T03:00:00Z');
  await clerk.context.clock.setSystemTime(office.clock());
  await clerk.restart();
  await clerk.type('Password', PASSWORD);
  await clerk.tap('Unlock');
  await clerk.tab('Outbox');
  await clerk.open('Unfinished');
  await expect(clerk.field('Body')).toHaveValue('Diketik di lapangan');
  await clerk.tap('Save draft');
  await clerk.sees('Waiting for the server');

  await clerk.goOnline();
  await clerk.sees(/^Your session has ended/);
  expect(await office.opsClerk.list('outbox')).toEqual([]);
  await clerk.signIn(office.opsClerk.username);
  await clerk.tab('Profile');
  await clerk.sees('Nothing is waiting to be sent');
  const drafts = await Promise.all(
    (await office.opsClerk.list('outbox')).map(office.opsClerk.open),
  );
  expect(drafts).toMatchObject([
    { body: 'Diketik di lapangan', attachments: [{ state: 'stored' }] },
  ]);
});

test('letters registered offline wait, sync in order, and one that is refused stays to be mended', async ({
  office,
  phoneOf,
}) => {
  // This phone's clock is a day ahead, so it lets through a date that the server will not.
  const prepare = (phone) => phone.context.clock.setSystemTime(new Date('2024-02-15T03:00:00Z'));
  const clerk = await phoneOf(office.logClerk, { prepare });
  await clerk.sees('No incoming mail yet.');
  await clerk.goOffline();
  for (const subject of ['Pertama', 'Kedua', 'Salah hari']) {
    await clerk.tap('Register External Letter');
    await fillRegister(clerk, { subject });
    if (subject !== 'Salah hari') await clerk.pickDate(/^Received date/, '2024-02-14');
    await clerk.tap('Save');
  }
  await expect(clerk.text('Waiting for the server')).toHaveCount(3);

  await clerk.goOnline();
  await clerk.sees('Received date: Cannot be in the future');
  await clerk.open('Refused by the server');
  await clerk.pickDate(/^Received date/, '2024-02-14');
  await clerk.tap('Save');
  await clerk.sees('Timeline');
  const book = (await office.logClerk.list('inbox')).map(
    (row) => `${row.agenda_number} ${row.subject}`,
  );
  expect(book).toEqual(['3 Salah hari', '2 Kedua', '1 Pertama']);
});

test('a draft changed offline and also on the server becomes a second draft', async ({
  office,
  phoneOf,
}) => {
  const draft = await office.opsClerk.draftLetter({ subject: 'Asli' });
  const clerk = await phoneOf(office.opsClerk);
  await clerk.stores(draft.id);
  await clerk.goOffline();
  await clerk.tab('Outbox');
  await clerk.open('Asli');
  await clerk.tap('Edit');
  await clerk.type('Subject', 'Dari ponsel');
  await clerk.tap('Save draft');
  await office.opsHead.edit(draft, { subject: 'Dari pimpinan' });

  await clerk.goOnline();
  await clerk.sees(/saved as a second draft/);
  await clerk.tap('Back');
  await expect(clerk.page.getByRole('button', { name: /Draft$/ })).toHaveText([
    /Dari ponsel/,
    /Dari pimpinan/,
  ]);
});

test('a lost reply and a cut upload, across a restart, give one letter, one file and one number', async ({
  office,
  phoneOf,
}) => {
  const head = await phoneOf(office.opsHead);
  await composeToLogistics(head, 'Apel siaga');
  await head.hand('Attach a file', somePdf());
  await head.sees('scan.pdf');
  await loseReply(head, '**/letters');
  await head.context.route('**/attachments', (route) => route.abort('connectionreset'));
  await head.tap('Save draft');
  await head.sees('Waiting for the server');
  for (let restarts = 0; restarts < 2; restarts += 1) {
    await head.restart();
    await head.tab('Outbox');
    await head.sees('Retry upload');
  }

  await head.open('To Biro Logistik');
  await approve(head);
  await head.sees('Finish or remove the unfinished uploads first.');
  await head.context.unroute('**/attachments');
  // The app also retries by itself, and may be first.
  await head
    .button('Retry upload')
    .click({ timeout: 2000 })
    .catch(() => {});
  await expect(head.button('Download scan.pdf')).toBeVisible();

  await loseReply(head, '**/approve');
  await approve(head);
  await head.sees('0001/OPS/II/2024');
  const letters = await Promise.all((await office.opsHead.list('outbox')).map(office.opsHead.open));
  expect(letters.map(({ events }) => events.map(({ kind }) => kind))).toEqual([
    ['created', 'file_added', 'sent', 'received'],
  ]);
});

test("a stranger's page or a cut download gets a plain message, and the session and the saved data survive", async ({
  office,
  phoneOf,
}) => {
  const letter = await office.logClerk.registerLetter({ subject: 'Undangan apel' });
  const { bytes } = somePdf('utuh', 4000);
  await office.logClerk.attach(letter, { bytes });
  const clerk = await phoneOf(office.logClerk);
  const page = (status) => (route) =>
    route.fulfill({ status, contentType: 'text/html', body: '<h1>Hotspot</h1>' });
  const stranger = /^Something other than the Warkat server answered/;
  await clerk.open('Undangan apel');

  const answers = [
    [page(413), /^This is too large for the server/],
    [page(502), stranger],
    [(route) => route.abort('connectionreset'), /^The server cannot be reached/],
    [(route) => route.fulfill({ body: Buffer.from(bytes.subarray(0, 2000)) }), stranger],
  ];
  for (const [answer, message] of answers) {
    await clerk.context.route('**/attachments/*', answer, { times: 1 });
    await clerk.tap('Download scan.pdf');
    await clerk.sees(message);
    await clerk.seesNo(/On this phone$/);
  }

  for (const status of [200, 401]) {
    await clerk.context.route('**/api/**', page(status));
    await clerk.restart();
    await clerk.sees('Offline – showing saved data');
    await clerk.sees('Undangan apel');
  }
  await clerk.context.unroute('**/api/**');
  await office.logClerk.registerLetter({ subject: 'Sesudah hotspot' });
  await clerk.sees('Sesudah hotspot');
});

test('an upload that stalls is given up after 20 seconds, and one that still moves is not', async ({
  office,
  phoneOf,
}) => {
  const clerk = await phoneOf(office.opsClerk);
  const { clock } = clerk.context;
  await composeToLogistics(clerk, 'Berkas besar');
  await clerk.hand('Attach a file', somePdf('besar', 2_000_000));
  await clerk.sees('scan.pdf');
  await clerk.context.route('**/attachments', () => {});
  await Promise.all([clerk.page.waitForRequest('**/attachments'), clerk.tap('Save draft')]);
  await clerk.sees('Timeline');
  await clerk.sees(/Uploading 0%$/);
  await clock.fastForward(20_000);
  await clerk.sees('The server did not answer within 20 seconds.');

  const line = await clerk.context.newCDPSession(clerk.page);
  const limit = (uploadThroughput) =>
    line.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await limit(60_000);
  await clerk.context.unroute('**/attachments');
  await clock.fastForward(10_000);
  const progress = clerk.text(/Uploading \d+%$/);
  for (let seconds = 0; seconds < 30; seconds += 10) {
    await expect(progress).not.toHaveText(await progress.textContent());
    await clock.fastForward(10_000);
  }
  await expect(progress).toBeVisible();
  await limit(-1);
  await expect(clerk.button('Download scan.pdf')).toBeVisible();
});

test('a slow line does not hold a saved form, and a submit that fails says so', async ({
  office,
  phoneOf,
}) => {
  const clerk = await phoneOf(office.opsClerk);
  const held = [];
  await clerk.context.route('**/api/letters', (route) => void held.push(route), { times: 1 });
  await clerk.tap('Register External Letter');
  await fillRegister(clerk, { subject: 'Jalur lambat' });
  await clerk.tap('Save');
  await clerk.sees('Waiting for the server');
  await held[0].continue();
  await clerk.sees(/Agenda 1$/);
  expect(await office.opsClerk.list('inbox')).toHaveLength(1);

  await composeToLogistics(clerk, 'Tidak sampai');
  await clerk.context.route('**/api/letters', (route) => route.abort());
  await clerk.tap('Submit for approval');
  await clerk.sees(/^Not submitted/);
});
