// The questions, refusals and rarer states that the main walk passes by.
import { passwordPdf } from '../../support/scanner-pdfs.js';
import { csv } from '../../support/spreadsheets.js';
import { test } from '../support/test.js';
import {
  counted,
  language,
  LONG_CATEGORY,
  LONG_NAME,
  LONG_SUBJECT,
  longest,
  named,
  NARROWEST,
  SERVER_FAULT,
  texts,
  walker,
} from '../support/walker.js';

const { actions, common, errors, faults, fields, questions, tabs } = texts;

test.use(NARROWEST);

test('on a letter, and in the archive', async ({ office, phoneOf }) => {
  const { admin, logHead, opsHead, logStaff, logistics, sdm } = office;
  await admin.patch(`/admin/users/${logStaff.id}`, { full_name: LONG_NAME });
  await admin.post('/admin/categories', LONG_CATEGORY);
  const draft = await opsHead.draftLetter({
    to: [logistics],
    copies: [sdm],
    subject: LONG_SUBJECT,
    classification: 'restricted',
    body: longest('Mohon disiapkan dua belas kendaraan.', 600),
  });
  await opsHead.attach(draft, { name: 'rusak.pdf', bytes: Buffer.from('%PDF-1.4 rusak') });
  await opsHead.attach(draft, { name: 'kunci.pdf', bytes: await passwordPdf() });
  await opsHead.approve(await opsHead.open(draft));
  const hidden = await opsHead.draftLetter();
  await logHead.patch('/me', { language });
  const phone = await walker({ office, phoneOf }, null, { path: `/letters/${hidden.id}` });
  await phone.trySignIn(logHead.username);
  await phone.visit(null, 'letter-refused', errors.no_access);

  await phone.open('Permohonan');
  await phone.tap(named(texts.files.keep, 'kunci.pdf'));
  await phone.stop('letter-files', new RegExp(`${texts.files.onPhone}$`));
  await phone.visit(phone.open(/^rusak/), 'viewer-broken', texts.viewer.broken);
  await phone.open(/^kunci/);
  await phone.type(texts.viewer.password, 'salah');
  await phone.visit(phone.tap(texts.viewer.open), 'viewer-wrong', texts.viewer.wrongPassword);
  await phone.stopAtMenu('print-menu', texts.viewer.print);
  await phone.visit(phone.menu(texts.viewer.print, actions.sheet_pdf), 'viewer-sheet', '100%');
  await phone.tap(actions.dispose);
  await phone.tap(texts.dispose.send);
  await phone.stop('dispose-faults', faults.recipient_required);
  await phone.tap(texts.dispose.search);
  await phone.tick(/^Biro SDM/);
  await phone.stop('dispose-search');
  await phone.tick(texts.dispose.stock[0]);
  await phone.tap(texts.dispose.send);
  await phone.tap(actions.withdraw);
  await phone.stop('ask-withdraw', questions.withdraw.title);
  await phone.tap(questions.withdraw.action);
  await phone.sees(texts.task.withdrawn);
  await phone.tap(actions.archive);
  await phone.sees(/^OPS\.1/);
  await phone.tap(actions.archive);
  await phone.stop('archiving-faults', texts.archive.categoryRequired);
  await phone.choose(/^KEP/);
  await phone.tap(actions.archive);
  await phone.text(texts.letter.keepUntil).scrollIntoViewIfNeeded();
  await phone.visit(null, 'letter-archived', actions.unarchive);

  await phone.tab(tabs.Archive);
  await phone.tap(common.filter);
  await phone.open(texts.categories.choose);
  await phone.stop('category-choice', /^OPS\.1/);
  await phone.choose(/^KEP/);
  await phone.select(fields.year, '2023');
  await phone.tap(texts.archive.apply);
  await phone.stop('archive-filtered', texts.archive.loosen);
  await phone.menu(common.more, texts.import.letters.title);
  await phone.stop('import-letters', texts.import.letters.about);
  await phone.hand(texts.import.choose, csv('Warna;Rasa', 'merah;manis'));
  await phone.stop('import-refused', new RegExp(errors.import_columns_missing.split(':')[0]));
  await phone.hand(
    texts.import.another,
    csv('No. Surat;Tanggal Surat;Asal Surat;Perihal', '12/A;02/01/2023;Kantor Pos;Undangan'),
  );
  await phone.visit(null, 'import-asks', texts.import.fills);
  await phone.tab(tabs.Profile);
  await phone.visit(phone.open(texts.storage.title), 'storage-files', 'kunci.pdf');
});

test('a circular, a reply, and what the phone does not keep', async ({ office, phoneOf }) => {
  const { logHead, logClerk, opsHead, logistics } = office;
  const to = [];
  for (const town of ['Bantul', 'Sleman', 'Klaten', 'Blora', 'Demak', 'Kudus', 'Pati', 'Tegal'])
    to.push(await office.addUnit(town, `Polres ${town}`));
  const asked = await opsHead.sendLetter({ to: [logistics], subject: LONG_SUBJECT });
  await logClerk.submitLetter({ to, subject: 'Edaran', reply_to_id: asked.id });
  const secret = await logHead.registerLetter({
    subject: 'Sasaran',
    classification: 'confidential',
  });
  await logHead.dispose(asked, { people: [logHead, logClerk], due_date: '2024-02-14' });
  await office.travelTo('2024-02-16T03:00:00Z');
  const phone = await walker({ office, phoneOf }, logHead);

  await phone.open(texts.today.awaiting_approval);
  await phone.open('Edaran');
  await phone.stop('letter-circular', texts.letter.thread);
  await phone.visit(phone.tap(counted(common.showAll, 8)), 'letter-circular-all', /Tegal/);
  await phone.back();
  await phone.open(texts.today.overdue);
  await phone.stop('overdue', texts.task.overdue);
  await phone.visit(phone.open('Permohonan'), 'letter-overdue', texts.task.yours);
  await phone.back();

  await phone.context.route('**/letters?*', (route) => route.fulfill(SERVER_FAULT));
  await logClerk.registerLetter();
  await phone.stop('inbox-stale', errors.server_fault);
  await phone.context.unroute('**/letters?*');
  await phone.goOffline();
  await phone.open(secret.subject);
  await phone.stop('letter-not-kept', texts.letter.confidentialOffline);
});
