// A walk through every screen and sheet, on the narrowest phone and with the longest texts.
import { LIMITS } from '@warkat/rules';
import { ccittPdf, passwordPdf } from '../support/scanner-pdfs.js';
import { csv } from '../support/spreadsheets.js';
import { turnedPhoto } from './support/steps.js';
import { expect, test } from './support/test.js';
import {
  counted,
  language,
  LONG_NAME,
  LONG_SUBJECT,
  longest,
  NARROWEST,
  SERVER_FAULT,
  texts,
  walker,
} from './support/walker.js';

const { actions, common, fields, tabs } = texts;

test.use(NARROWEST);

test('the screens before and between sessions', async ({ office, phoneOf }) => {
  const newcomer = await office.addUser('baru', 'clerk', null, { language });
  const phone = await walker({ office, phoneOf });
  await phone.stop('sign-in', texts.app.tagline);
  await phone.visit(phone.open(common.change), 'server', texts.signIn.serverHint, phone.close);
  await phone.tap(texts.signIn.haveCode);
  await phone.visit(phone.tap(texts.signIn.activate), 'activation', texts.faults.required, () =>
    phone.tap(texts.signIn.back),
  );
  await phone.trySignIn('baru');
  await phone.stop('unassigned', texts.errors.no_unit);

  await phone.context.route('**/letters?*', () => {});
  await office.admin.patch(`/admin/users/${newcomer.id}`, { unit_id: office.ops.id });
  await phone.stop('inbox-loading', texts.today.open_tasks);
  await phone.context.route('**/letters?*', (route) => route.fulfill(SERVER_FAULT));
  await phone.restart();
  await phone.tab(tabs.Archive);
  await phone.stop('archive-error', texts.errors.server_fault);
  await phone.context.unroute('**/letters?*');
  await phone.tap(common.retry);
  await phone.stop('archive-empty', texts.archive.empty);
  await phone.tab(tabs.Outbox);
  await phone.stop('outbox-empty', texts.outbox.empty);
  await phone.context.clock.fastForward('16:00');
  await phone.stop('lock', texts.lock.title);
});

test("a head's screens", async ({ office, phoneOf }) => {
  const { opsHead, opsClerk, logHead, logClerk, logStaff, logistics, ops, sdm } = office;
  const phone = await walker({ office, phoneOf }, logHead);
  await phone.stop('inbox-empty', texts.inbox.empty.all);
  await office.admin.patch(`/admin/users/${logStaff.id}`, {
    full_name: LONG_NAME,
  });
  const waiting = await logClerk.submitLetter({
    to: [ops, sdm],
    subject: 'Pembagian radio',
    priority: 'urgent',
    body: 'Mohon diambil.',
  });
  await opsClerk.read(
    await logHead.sendLetter({ to: [ops], copies: [sdm], subject: 'Jadwal servis' }),
  );
  await logClerk.archive(
    await opsHead.sendLetter({
      to: [logistics],
      subject: 'Apel pagi',
      body: 'Kendaraan dicuci sebelum apel.',
    }),
    office.category,
  );
  const letter = await logHead.registerLetter({
    subject: LONG_SUBJECT,
    number: 'R/ND-2766-b/XII/WAS.2.4/2022/'.repeat(3).slice(0, LIMITS.senderNumber),
    sender_external: longest('Badan Penanggulangan Bencana', LIMITS.partyName),
    classification: 'confidential',
    priority: 'very_urgent',
  });
  const files = [
    { name: `${'Rencana_'.repeat(30)}.pdf`, bytes: await ccittPdf() },
    { name: 'kunci.pdf', bytes: await passwordPdf() },
    await turnedPhoto(),
  ];
  for (const file of files) await logHead.attach(letter, file);
  const { dispositions } = await logHead.dispose(letter, {
    people: [logStaff, logClerk, logHead],
    due_date: '2024-02-15',
  });
  await logStaff.finish(letter, dispositions[0], 'Sudah disiapkan dua belas kendaraan.');

  await phone.stop('inbox', texts.progress.open);
  await phone.visit(phone.open(texts.today.open_tasks), 'today-list', texts.task.open);
  await phone.visit(phone.open(texts.given.title), 'given', 'Rina Marlina');
  await phone.visit(phone.tap(texts.agenda.title), 'agenda', texts.agenda.pdf, phone.close);
  await phone.context.route(`**/${letter.id}`, (route) => route.fulfill(SERVER_FAULT));
  await phone.open('Permohonan');
  await phone.sees(texts.errors.server_fault);
  await phone.context.unroute(`**/${letter.id}`);
  await phone.tap(common.retry);
  await expect(phone.text(texts.task.yours)).toBeInViewport();
  await phone.stop('letter', texts.events.read);
  await phone.visit(phone.tap(actions.dispose), 'dispose', texts.dispose.search, phone.close);
  await phone.visit(phone.tap(actions.done), 'report', texts.notes.done.hint, phone.close);
  await phone.stopAtMenu('letter-menu', common.more);
  await phone.visit(phone.menu(common.more, actions.openings), 'openings', /×/, phone.close);
  await phone.tap(actions.archive);
  await phone.stop('question', texts.questions.archive.title);
  await phone.visit(
    phone.tap(texts.questions.archive.action).then(() => phone.choose(/^OPS/)),
    'archiving',
    null,
    phone.close,
  );
  await phone.visit(phone.open('Rencana_'), 'viewer-pdf', '100%');
  await phone.visit(phone.open('kunci.pdf'), 'viewer-password', texts.viewer.locked);
  await phone.visit(phone.open('foto.jpg'), 'viewer-picture', '100%');
  await phone.back();

  await phone.tab(tabs.Outbox);
  await phone.stop('outbox', waiting.subject);
  await phone.visit(
    phone.open('Jadwal servis').then(() =>
      phone
        .text(/^Biro SDM$/)
        .last()
        .scrollIntoViewIfNeeded(),
    ),
    'letter-sent',
  );
  await phone.open(waiting.subject);
  await phone.stop('letter-awaiting', 'Mohon diambil.');
  await phone.visit(
    phone.tap(actions.return).then(() => phone.tap(texts.notes.return.action)),
    'return',
    texts.faults.note_required,
    phone.close,
  );
  await phone.back();

  await phone.tab(tabs.Archive);
  await phone.type(texts.archive.search, 'dicuci');
  await phone.stop('archive-search', 'dicuci');
  await phone.visit(phone.tap(common.filter), 'archive-filters', texts.archive.apply, phone.close);

  await phone.tab(tabs.Profile);
  await phone.stop('profile');
  await phone.visit(phone.open(texts.acting.title), 'acting-head', texts.acting.about);
  await phone.visit(phone.open(texts.log.unitTitle), 'unit-log', texts.log.flags.invitation);
  await phone.visit(phone.open(texts.devices.title), 'devices', texts.devices.current);
  await phone.visit(
    phone.open(texts.profile.password),
    'password',
    texts.signIn.passwordHint,
    phone.close,
  );
});

test("a clerk's screens, online and offline", async ({ office, phoneOf }) => {
  const letter = await office.logClerk.registerLetter();
  await office.logHead.dispose(letter, { people: [office.logClerk] });
  const phone = await walker({ office, phoneOf }, office.logClerk);
  await phone.tab(tabs.Outbox);
  await phone.tap(texts.compose.title);
  await phone.stop('compose');
  await phone.visit(
    phone.open(texts.units.choose).then(() => phone.tick(texts.units.all)),
    'units-choice',
    null,
    phone.close,
  );
  await phone.back();
  await phone.tab(tabs.Inbox);
  await phone.stores(letter.id);
  await phone.stores('disposed_to_me');
  await phone.goOffline();

  await phone.tap(texts.register.title);
  await phone.text(texts.files.hint).scrollIntoViewIfNeeded();
  await phone.tap(common.save);
  await expect(phone.field(fields.sender_external)).toBeInViewport();
  await phone.stop('register-faults', texts.faults.required);
  for (const field of ['sender_external', 'number', 'subject'])
    await phone.type(fields[field], 'Kantor Pos Besar');
  await phone.pickDate(new RegExp(`^${fields.letter_date}`), '2024-02-12');
  await phone.tap(texts.scan.title);
  await phone.stop('scan-empty', texts.scan.empty);
  await phone.hand(texts.scan.shoot, await turnedPhoto());
  await expect(phone.page.getByRole('img', { name: /1$/ })).toBeVisible();
  await phone.stop('scan');
  await phone.tap(counted(texts.scan.finish, 1));
  await phone.hand(texts.files.choose, { name: 'surat.docx', bytes: Buffer.from('PK\x03\x04') });
  await phone.stop('register-files', 'surat.docx');
  await phone.tap(common.save);
  await phone.stop('inbox-offline', texts.unsent.waiting);
  await phone.open(texts.today.open_tasks);
  await phone.sees(texts.task.open);
  await phone.visit(phone.open(letter.subject), 'letter-offline', texts.offline.needsServer);
  await phone.back();
  await phone.tab(tabs.Profile);
  await phone.visit(phone.open(texts.storage.title), 'storage', texts.storage.saved);
});

test("an admin's screens", async ({ office, phoneOf }) => {
  const { units, users, categories } = texts;
  await office.addUnit('SUBDIT', 'Subdirektorat Satu', { parent_id: office.ops.id });
  const phone = await walker({ office, phoneOf }, office.admin);
  await phone.stop('admin', texts.organization.first);
  await phone.visit(phone.tab(tabs.Inbox), 'admin-no-letters', texts.admin.noLetters, () =>
    phone.tab(tabs.Admin),
  );
  await phone.visit(
    phone.open(texts.organization.title),
    'organization',
    texts.organization.cityHint,
  );
  await phone.visit(phone.open(texts.log.title), 'admin-log', /Subdirektorat Satu$/);

  await phone.open(units.title);
  await phone.stop('units', 'Biro SDM');
  await phone.open('Biro SDM');
  await phone.stop('unit', units.codeHint);
  await phone.visit(
    phone.open(texts.counters.title),
    'counters',
    fields.next_agenda_number,
    phone.close,
  );
  await phone.close();
  await phone.back();

  await phone.open(categories.title);
  await phone.stop('categories', /^OPS\.1/);
  await phone.visit(phone.tap(categories.add), 'category', categories.retentionHint, phone.close);
  await phone.back();

  await phone.open(users.title);
  await phone.stop('users', 'Agus Setiawan');
  await phone.visit(phone.open('Agus Setiawan'), 'user', users.inviteAgainHint, () =>
    phone.open(users.inviteAgain),
  );
  await phone.visit(phone.tap(users.inviteAgain), 'invitation', texts.invitation.shown, () =>
    phone.tap(texts.common.done),
  );
  await phone.back();
  await phone.tap(texts.import.open);
  await phone.stop('import', texts.import.users.about);
  await phone.hand(
    texts.import.choose,
    csv(
      'NRP;Nama;Email;Peran;Hobi',
      '001;Tono;tono@polda.example;staf;catur',
      '002;Tini;bukan alamat;staf;',
    ),
  );
  await phone.stop('import-preview', texts.import.problems);
  await phone.tap(counted(texts.import.take, 1));
  await phone.tap(texts.questions.import.action);
  await phone.stop('import-done', texts.import.codesOnce);
});
