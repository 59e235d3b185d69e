import { expect, test } from 'vitest';
import { onBoth } from '../support/backends.js';
import { refused } from '../support/outcomes.js';
import { deniedAccess, refusedAs } from '../support/refusals.js';
import { PASSWORD } from '../support/staff.js';

const NEW_PASSWORD = 'hujan sore di alun-alun utara';
const newcomer = (unit) => ({
  username: '00780123',
  full_name: 'Made Wirawan',
  email: 'made@polda.example',
  role: 'clerk',
  unit_id: unit.id,
});

onBoth((office) => {
  test('an invited user picks a password once, and then signs in to their unit', async () => {
    const { admin, visitor, ops } = await office();
    const { activation_code: code } = await admin.post('/admin/users', newcomer(ops));
    await refusedAs(visitor.activate('00780123', 'AAAA', PASSWORD), 401, 'wrong_activation');
    await refused(visitor.activate('00780123', code, 'pendek'), { password: 'too_short:15' });
    await visitor.activate('00780123', code.toLowerCase(), PASSWORD);
    await refusedAs(visitor.activate('00780123', code, PASSWORD), 401, 'wrong_activation');

    await refusedAs(visitor.signIn('780123', PASSWORD), 401, 'wrong_credentials');
    await refusedAs(visitor.signIn('00780123', NEW_PASSWORD), 401, 'wrong_credentials');
    const made = await visitor.signIn(' 00780123 ', PASSWORD);
    expect(made.session.user).toMatchObject({
      ...newcomer(ops),
      auth_subject: expect.any(String),
      unit_name: 'Biro Operasi',
      language: 'id',
      time_zone: 'Asia/Jakarta',
    });
    expect(await made.patch('/me', { language: 'en' })).toEqual({
      ...made.session.user,
      language: 'en',
    });
  });

  test('a new invitation ends the password and the sessions, and lasts seven days', async () => {
    const { admin, visitor, opsClerk, clock } = await office();
    const { activation_code } = await admin.post(`/admin/users/${opsClerk.id}/invite`);
    await refusedAs(opsClerk.get('/me'), 401, 'no_session');
    await refusedAs(visitor.signIn('opsClerk', PASSWORD), 401, 'wrong_credentials');
    clock.set('2024-02-21T03:05:00Z');
    await refusedAs(
      visitor.activate('opsClerk', activation_code, PASSWORD),
      401,
      'wrong_activation',
    );
  });

  test('a disabled account, one with no unit and an admin each get their own refusal', async () => {
    const { admin, visitor, opsClerk, addUser } = await office();
    await admin.patch(`/admin/users/${opsClerk.id}`, { active: false });
    await refusedAs(opsClerk.counts(), 401, 'no_session');
    await refusedAs(visitor.signIn('OPSCLERK', PASSWORD), 403, 'account_disabled');
    await refusedAs(visitor.signIn('opsClerk', NEW_PASSWORD), 401, 'wrong_credentials');

    await refusedAs((await addUser('baru', 'clerk')).list('inbox'), 403, 'no_unit', {
      message: 'Account not yet assigned to a work unit',
    });
    await deniedAccess(admin.list('inbox'));
    await refusedAs(visitor.list('inbox'), 401, 'no_session');
  });

  test('an expired token is refreshed, and an old refresh token ends the session', async () => {
    const { visitor, opsClerk, clock } = await office();
    const { refresh_token } = opsClerk.session;
    clock.set('2024-02-14T03:20:00Z');
    await refusedAs(opsClerk.counts(), 401, 'no_session');
    // The answer to this first try is lost.
    await visitor.post('/auth/refresh', { refresh_token });
    await opsClerk.refresh();
    await opsClerk.refresh();
    expect(await opsClerk.counts()).toMatchObject({ unread: 0 });

    await refusedAs(visitor.post('/auth/refresh', { refresh_token }), 401, 'no_session');
    await refusedAs(opsClerk.counts(), 401, 'no_session');
  });

  test('a user sees their devices, and ends one or signs out', async () => {
    const { visitor, opsClerk } = await office();
    const tablet = await visitor.signIn('opsClerk', PASSWORD, { device_name: 'Tablet' });
    const devices = await opsClerk.all('/me/sessions');
    expect(devices).toMatchObject([{ current: true }, { current: false, device_name: 'Tablet' }]);
    await opsClerk.delete(`/me/sessions/${devices[1].id}`);
    await refusedAs(tablet.get('/me'), 401, 'no_session');
    await opsClerk.post('/auth/sign-out');
    await refusedAs(opsClerk.refresh(), 401, 'no_session');
  });

  test('a new password unlocks the app, and ends the other sessions', async () => {
    const { visitor, opsClerk } = await office();
    const tablet = await visitor.signIn('opsClerk', PASSWORD);
    const change = (current_password) =>
      opsClerk.post('/me/password', { current_password, password: NEW_PASSWORD });
    await refused(change('salah'), { current_password: 'wrong_password' });
    await change(PASSWORD);
    await refusedAs(tablet.get('/me'), 401, 'no_session');
    await refused(opsClerk.post('/me/unlock', { password: PASSWORD }), {
      password: 'wrong_password',
    });
    expect(await opsClerk.post('/me/unlock', { password: NEW_PASSWORD })).toEqual({});
  });
});
