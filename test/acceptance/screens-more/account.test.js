// The questions, refusals and rarer states that the main walk passes by.
import { LIMITS } from '@warkat/rules';
import { PASSWORD } from '../../support/staff.js';
import { test } from '../support/test.js';
import {
  language,
  LONG_NAME,
  longest,
  named,
  NARROWEST,
  texts,
  walker,
} from '../support/walker.js';

const { common, errors, faults, fields, tabs } = texts;

test.use(NARROWEST);

test('at the door, and in Profile', async ({ office, phoneOf }) => {
  const { admin, logHead, logStaff } = office;
  await logHead.patch('/me', { language });
  for (const { id } of [logHead, logStaff])
    await admin.patch(`/admin/users/${id}`, {
      full_name: LONG_NAME,
      rank: longest('Komisaris Besar Polisi', LIMITS.rank),
      post: longest('Kepala Bagian Perbekalan', LIMITS.post),
    });
  const device_name = longest('Samsung Galaxy', LIMITS.deviceName);
  await logHead.signIn(logHead.username, PASSWORD, { device_name });
  const phone = await walker({ office, phoneOf });
  await phone.trySignIn('logHead', 'salah');
  await phone.stop('sign-in-wrong', errors.wrong_credentials);
  await phone.context.setOffline(true);
  await phone.trySignIn('logHead');
  await phone.stop('sign-in-offline', errors.unreachable);
  await phone.goOnline();
  await phone.signIn('logHead');

  await phone.tab(tabs.Profile);
  await phone.stop('profile-long');
  await phone.open(texts.devices.title);
  await phone.stop('devices-long', device_name);
  await phone.declines(phone.tap(named(texts.devices.end, device_name)), 'endDevice');
  await phone.back();
  await phone.open(texts.acting.title);
  await phone.visit(phone.open(fields.to_date), 'calendar', common.cancel, phone.cancel);
  await phone.control('combobox', fields.user_id).selectOption(logStaff.id);
  await phone.tap(texts.acting.name);
  await phone.stop('acting-named', LONG_NAME);
  await phone.declines(phone.tap(named(texts.acting.end, LONG_NAME)), 'endActing');
  await phone.back();
  await phone.open(texts.profile.password);
  await phone.tap(common.save);
  await phone.goOffline();
  await phone.visit(null, 'password-offline', faults.required, phone.close);
  await phone.stop('profile-offline');
  await phone.tab(tabs.Outbox);
  await phone.visit(phone.tap(texts.agenda.title), 'agenda-offline', null, phone.close);
  await phone.tab(tabs.Archive);
  await phone.stopAtMenu('archive-menu-offline', common.more);

  await phone.goOnline();
  await phone.context.clock.fastForward('16:00');
  await phone.type(fields.password, 'salah');
  await phone.tap(texts.lock.unlock);
  await phone.stop('lock-wrong', faults.wrong_password);
  await phone.declines(phone.tap(texts.profile.signOut), 'signOut');
  await admin.post(`/admin/users/${logHead.id}/end-sessions`);
  await phone.stop('sign-in-ended', errors.no_session);
  await phone.tap(texts.signIn.haveCode);
  await phone.type(texts.signIn.code, 'AAAA-BBBB-CCCC');
  await phone.type(texts.signIn.username, 'logHead');
  await phone.type(texts.signIn.newPassword, PASSWORD);
  await phone.tap(texts.signIn.activate);
  await phone.stop('activation-wrong', errors.wrong_activation);
});
