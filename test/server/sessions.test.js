import { DAY, MINUTE } from '@warkat/rules';
import { expect, test } from 'vitest';
import { office } from '../support/office.js';
import { outcomes, refused, times } from '../support/outcomes.js';
import { PASSWORD } from '../support/staff.js';

/** Someone else with the tokens that a person holds at this moment. */
const copyOf = (person) => person.via(person.send);

test('an access token lasts 15 minutes, and a session 30 days however often it is refreshed', async () => {
  const { visitor, clock } = await office();
  const clerk = await visitor.signIn('opsClerk', PASSWORD);
  clock.advance(14 * MINUTE);
  await clerk.get('/me');
  clock.advance(MINUTE);
  await expect(clerk.get('/me')).rejects.toMatchObject({ status: 401, code: 'no_session' });

  clock.advance(30 * DAY - 20 * MINUTE);
  await clerk.refresh();
  await clerk.get('/me');
  clock.advance(5 * MINUTE);
  await refused(clerk.get('/me'), 'no_session');
  await refused(clerk.refresh(), 'no_session');
});

test('neither kind of token stands in for the other', async () => {
  const { visitor, opsClerk } = await office();
  const { access_token, refresh_token } = opsClerk.session;
  await refused(visitor.post('/auth/refresh', { refresh_token: access_token }), 'no_session');
  await refused(
    visitor.call('GET', '/me', undefined, { authorization: `Bearer ${refresh_token}` }),
    'no_session',
  );
});

test('a refresh whose reply is lost, or that is sent ten times at once, signs no one out', async () => {
  const { opsClerk } = await office();
  const first = opsClerk.session.refresh_token;
  expect(await outcomes(times(10, () => copyOf(opsClerk).refresh()))).toEqual({ ok: 10 });
  await opsClerk.refresh();
  expect(opsClerk.session.refresh_token).not.toBe(first);

  await copyOf(opsClerk).refresh();
  await opsClerk.refresh();
  await opsClerk.refresh();
  expect((await opsClerk.get('/me')).id).toBe(opsClerk.id);
});

test('a refresh token used after its successor ends that session, and no other', async () => {
  const { visitor, opsClerk } = await office();
  const tablet = await visitor.signIn('opsClerk', PASSWORD);
  const stale = copyOf(opsClerk);
  await opsClerk.refresh();
  await opsClerk.refresh();

  await refused(stale.refresh(), 'no_session');
  await refused(opsClerk.get('/me'), 'no_session');
  await refused(opsClerk.refresh(), 'no_session');
  await tablet.refresh();
});

test('two holders of one session cannot both go on refreshing it', async () => {
  const { opsClerk } = await office();
  const other = copyOf(opsClerk);
  await other.refresh();
  await opsClerk.refresh();
  await other.refresh();
  await refused(opsClerk.refresh(), 'no_session');
  await refused(other.get('/me'), 'no_session');
});

test('users see their own devices and end them, and an admin ends them all', async () => {
  const { admin, visitor, opsClerk, opsHead } = await office();
  const signIn = (device_name) => visitor.signIn('opsClerk', PASSWORD, { device_name });
  const [tablet, phone] = [await signIn('Galaxy Tab'), await signIn('Redmi 12')];
  await opsClerk.call('POST', '/auth/sign-out');
  await refused(opsClerk.refresh(), 'no_session');

  const devices = await phone.all('/me/sessions');
  expect(devices).toMatchObject([
    { device_name: 'Redmi 12', current: true },
    { device_name: 'Galaxy Tab', current: false },
  ]);
  await opsHead.delete(`/me/sessions/${devices[1].id}`);
  await tablet.get('/me');
  await phone.delete(`/me/sessions/${devices[1].id}`);
  await refused(tablet.get('/me'), 'no_session');

  await admin.post(`/admin/users/${opsClerk.id}/end-sessions`);
  await refused(phone.get('/me'), 'no_session');
  await refused(phone.refresh(), 'no_session');
  await signIn('Ponsel baru');
});

test('a change of role, unit or standing holds from the next request', async () => {
  const { admin, opsClerk, logistics } = await office();
  const letter = await opsClerk.registerLetter();
  const change = (fields) => admin.patch(`/admin/users/${opsClerk.id}`, fields);

  await change({ role: 'staff' });
  await refused(opsClerk.draftLetter(), 'not_allowed');
  await change({ unit_id: logistics.id });
  await refused(opsClerk.open(letter), 'no_access');
  await change({ unit_id: null });
  await refused(opsClerk.list('inbox'), 'no_unit');
  expect(await opsClerk.get('/me')).toMatchObject({ role: 'staff', unit_id: null });
  await change({ active: false });
  await refused(opsClerk.get('/me'), 'no_session');
  await change({ active: true });
  await refused(opsClerk.refresh(), 'no_session');
});
