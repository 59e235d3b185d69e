// An organization's first day, from nothing, as each of the four roles meets it.
import { firstAdmin, PASSWORD } from '../../support/staff.js';
import { test } from '../support/test.js';
import { counted, language, NARROWEST, texts, walking } from '../support/walker.js';

const { actions, categories, common, fields, questions, tabs, today, units, users } = texts;

test.use(NARROWEST);

/** Gives each role's activation code. */
async function setUp(admin) {
  await admin.stop('day-admin', units.first);
  await admin.open(units.first);
  await admin.stop('day-units-empty', units.empty);
  for (const [code, name] of [
    ['OPS', 'Biro Operasi'],
    ['LOG', 'Biro Logistik'],
  ]) {
    await admin.tap(units.add);
    await admin.type(fields.name, name);
    await admin.type(fields.code, code);
    if (code === 'OPS') await admin.stop('day-unit-new');
    await admin.tap(common.save);
    await admin.sees(name);
  }
  await admin.back();

  await admin.open(users.first);
  await admin.stop('day-users', 'Yusuf Hakim');
  const codes = {};
  for (const [role, name] of [
    ['clerk', 'Sari Wulandari'],
    ['head', 'Bambang Prakoso'],
    ['staff', 'Dimas Nugraha'],
  ]) {
    await admin.tap(users.add);
    if (role === 'clerk') {
      await admin.tap(users.invite);
      await admin.stop('day-user-faults', texts.faults.required);
    }
    await admin.type(fields.full_name, name);
    await admin.type(fields.username, role);
    await admin.type(fields.email, `${role}@polda.example`);
    await admin.choose(texts.role[role]);
    await admin.select(fields.unit_id, 'Biro Operasi (OPS)');
    await admin.tap(users.invite);
    codes[role] = await admin.text(/^[A-Z\d]{4,}(-[A-Z\d]{4,})+$/).textContent();
    await admin.tap(common.done);
  }
  await admin.back();

  await admin.open(categories.first);
  await admin.stop('day-categories-empty', texts.import.open);
  await admin.tap(categories.add);
  await admin.type(fields.code, 'OPS.1');
  await admin.type(fields.name, 'Operasi kepolisian');
  await admin.type(fields.retention_years, '5');
  await admin.tap(common.save);
  await admin.sees(/^OPS\.1 · /);
  await admin.back();

  await admin.open(texts.organization.first);
  await admin.type(fields.letterhead, 'KEPOLISIAN DAERAH CONTOH');
  await admin.tap(common.save);
  await admin.stop('day-admin-ready', texts.log.title);
  return codes;
}

test('the first day', async ({ server, phoneOf }) => {
  const first = await firstAdmin(server);
  await first.patch('/me', { language });
  const codes = await setUp(walking(await phoneOf(first)));

  async function activated(role) {
    const phone = walking(await phoneOf());
    if (language === 'en') await phone.tap('Bahasa: Indonesia');
    await phone.tap(texts.signIn.haveCode);
    await phone.type(texts.signIn.code, codes[role]);
    await phone.type(texts.signIn.username, role);
    await phone.type(texts.signIn.newPassword, PASSWORD);
    await phone.tap(texts.signIn.activate);
    await phone.sees(today.open_tasks);
    return phone;
  }

  const clerk = await activated('clerk');
  await clerk.tap(texts.register.title);
  await clerk.stop('day-register');
  for (const [subject, save] of [
    ['Undangan rapat', texts.register.saveAndNext],
    ['Bantuan pengamanan', common.save],
  ]) {
    await clerk.type(fields.sender_external, 'Dinas Perhubungan');
    await clerk.type(fields.number, '551/22/DISHUB');
    await clerk.pickDate(new RegExp(`^${fields.letter_date}`), '2024-02-12');
    await clerk.type(fields.subject, subject);
    if (save === common.save) await clerk.stop('day-register-next', texts.register.duplicate);
    await clerk.tap(save);
    if (save !== common.save) await clerk.sees(counted(texts.register.saved, 1));
  }
  await clerk.visit(null, 'day-registered', texts.letter.timeline);
  await clerk.tab(tabs.Outbox);
  await clerk.tap(texts.compose.title);
  await clerk.open(units.choose);
  await clerk.tick(/^Biro Logistik/);
  await clerk.tap(counted(units.chosen, 1));
  await clerk.type(fields.subject, 'Dukungan kendaraan');
  await clerk.type(fields.body, 'Mohon disiapkan dua belas kendaraan.');
  await clerk.tap(actions.submit);
  await clerk.visit(null, 'day-submitted', actions.take_back);

  const head = await activated('head');
  await head.stop('day-head', 'Undangan rapat');
  await head.visit(head.open(texts.given.title), 'day-given-empty', texts.given.empty);
  await head.open('Bantuan pengamanan');
  await head.tap(actions.dispose);
  await head.tick('Dimas Nugraha');
  await head.tick(texts.dispose.stock[0]);
  await head.tap(texts.dispose.send);
  await head.visit(null, 'day-disposed', texts.letter.next);
  await head.open(today.awaiting_approval);
  await head.open('Dukungan kendaraan');
  await head.tap(actions.return);
  await head.type(texts.notes.return.label, 'Sebutkan tanggal dan tempatnya.');
  await head.tap(texts.notes.return.action);

  await clerk.open('Dukungan kendaraan');
  await clerk.stop('day-returned', texts.letter.returnNote);
  await clerk.tap(actions.edit);
  await clerk.stop('day-mending', texts.compose.save);
  await clerk.tap(actions.submit);
  await head.tap(actions.approve);
  await head.stop('day-approve', questions.approve.title);
  await head.tap(questions.approve.action);
  await head.stop('day-sent', texts.trace.unread);
  await head.menu(texts.viewer.print, actions.letter_pdf);
  await head.stop('day-printed', '100%');

  const staff = await activated('staff');
  await staff.stop('day-staff', 'Undangan rapat');
  await staff.open(today.open_tasks);
  await staff.open('Bantuan pengamanan');
  await staff.stop('day-task', texts.letter.timeline);
  await staff.tap(actions.done);
  await staff.sees(texts.notes.done.hint);
  await staff.tap(texts.notes.done.action);
  await staff.seesNo(texts.notes.done.hint);
  await staff.back();
  await staff.visit(null, 'day-tasks-empty', today.empty.open_tasks);
  await staff.tab(tabs.Outbox);
  await staff.choose(texts.state.draft);
  await staff.stop('day-drafts-empty', texts.outbox.emptyState);

  await clerk.tap(actions.archive);
  await clerk.choose(/^OPS/);
  await clerk.tap(actions.archive);
  await clerk.visit(null, 'day-archived', texts.letter.keepUntil);
  await clerk.type(texts.outbox.search, 'kendaraan');
  await clerk.stop('day-not-found', texts.search.none);
  await clerk.tap(texts.search.inArchive);
  await clerk.stop('day-archive', 'Dukungan kendaraan');
});
