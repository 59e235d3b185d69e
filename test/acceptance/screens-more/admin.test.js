// The questions, refusals and rarer states that the main walk passes by.
import { LIMITS } from '@warkat/rules';
import { test } from '../support/test.js';
import { LONG_CATEGORY, longest, NARROWEST, texts, walker } from '../support/walker.js';

const { common, fields, questions, tabs } = texts;

test.use(NARROWEST);

test("in an admin's forms", async ({ office, phoneOf }) => {
  const { categories, units, users } = texts;
  await office.admin.post('/admin/categories', LONG_CATEGORY);
  await office.admin.patch(`/admin/users/${office.opsHead.id}`, { active: false });
  await office.admin.post('/admin/users', {
    username: '0'.repeat(LIMITS.username),
    full_name: longest('Abdul Rahman Wahid', LIMITS.fullName),
    email: `${'abdul.'.repeat(10)}id@polda.example`,
    role: 'clerk',
    unit_id: office.ops.id,
  });
  const phone = await walker({ office, phoneOf }, office.admin);

  await phone.open(users.title);
  await phone.stop('users-long', users.invited);
  await phone.open('Abdul');
  await phone.declines(phone.open(users.endSessions), 'endSessions');
  await phone.declines(phone.tap(texts.admin.delete), 'deleteRecord');
  await phone.open(users.inviteAgain);
  await phone.stop('ask-invite-again', questions.inviteAgain.title);
  await phone.tap(users.inviteAgain);
  await phone.stop('invitation-long', texts.invitation.shown);
  await phone.declines(phone.close(), 'closeInvitation');
  await phone.tap(common.done);
  for (const invitation of ['mailed', 'mail_failed']) {
    const json = {
      invitation,
      mail_fault: 'encryption',
      username: '0012',
      email: 'abdul@polda.example',
    };
    await phone.context.route('**/invite', (route) => route.fulfill({ json }));
    await phone.open(users.inviteAgain);
    await phone.visit(
      phone.tap(users.inviteAgain),
      `invitation-${invitation}`,
      '0012',
      phone.close,
    );
  }
  await phone.back();
  await phone.type(users.search, 'zzz');
  await phone.stop('users-not-found', texts.search.nothing);
  await phone.type(users.search, 'Yusuf');
  await phone.open('Yusuf');
  await phone.goOffline();
  await phone.visit(null, 'user-self-offline', users.self);
  await phone.visit(null, 'users-offline');
  await phone.stop('admin-offline');
  await phone.goOnline();

  await phone.open(categories.title);
  await phone.stop('categories-long', /^KEP/);
  await phone.visit(phone.open('KEP.2'), 'category-edit', categories.activeHint, phone.close);
  await phone.back();
  await phone.tab(tabs.Profile);
  await phone.stop('profile-admin');
  await phone.tab(tabs.Admin);
  await phone.open(units.title);
  await phone.open('Direktorat');
  await phone.open(texts.counters.title);
  await phone.type(fields.next_letter_number, '412');
  await phone.declines(phone.tap(common.save), 'raise');
});
