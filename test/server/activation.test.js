import { DAY, MINUTE } from '@warkat/rules';
import { expect, test } from 'vitest';
import { sql } from '../../server/database/sql.js';
import { office } from '../support/office.js';
import { outcomes, refused, times } from '../support/outcomes.js';
import { PASSWORD } from '../support/staff.js';

const NEW_PASSWORD = 'sepeda merah hujan pagi';

const invite = (admin, fields) =>
  admin.post('/admin/users', {
    username: '00871234',
    full_name: 'Ketut Ariawan',
    email: 'ketut@polda.example',
    role: 'staff',
    ...fields,
  });

test('an invited user enters the code once, picks a password and signs in', async () => {
  const { admin, visitor, ops } = await office();
  const { username, activation_code: code } = await invite(admin, {
    unit_id: ops.id,
    rank: 'Aiptu',
  });
  await refused(visitor.signIn(username, NEW_PASSWORD), 'wrong_credentials');

  const asTyped = code.toLowerCase().replaceAll('-', ' ');
  expect(await outcomes(times(3, () => visitor.activate(username, asTyped, NEW_PASSWORD)))).toEqual(
    {
      ok: 1,
      wrong_activation: 2,
    },
  );
  const ketut = await visitor.signIn(username, NEW_PASSWORD);
  expect(await ketut.get('/me')).toMatchObject({
    auth_subject: expect.any(String),
    role: 'staff',
    rank: 'Aiptu',
    unit_name: 'Biro Operasi',
    language: 'id',
  });
  expect(await ketut.patch('/me', { language: 'en', role: 'admin' })).toMatchObject({
    language: 'en',
    role: 'staff',
  });
});

test('a username ignores case and outer spaces, and keeps its leading zeros', async () => {
  const { admin, visitor, opsClerk, addUser } = await office();
  expect((await visitor.signIn('  OPSCLERK ', PASSWORD)).id).toBe(opsClerk.id);
  await refused(invite(admin, { username: ' OpsClerk' }), { username: 'taken' });
  await addUser('00871234', 'staff');
  await refused(visitor.signIn('871234', PASSWORD), 'wrong_credentials');
});

test('a code lasts seven days, and fits only its own account', async () => {
  const { admin, visitor, clock } = await office();
  const [first, second] = [await invite(admin), await invite(admin, { username: 'made' })];
  await refused(visitor.activate('made', first.activation_code, NEW_PASSWORD), 'wrong_activation');
  clock.advance(7 * DAY - MINUTE);
  await visitor.activate(first.username, first.activation_code, NEW_PASSWORD);
  clock.advance(2 * MINUTE);
  await refused(visitor.activate('made', second.activation_code, NEW_PASSWORD), 'wrong_activation');
});

test('a new invitation ends the old password, sessions and code', async () => {
  const { admin, visitor, opsClerk } = await office();
  const inviteAgain = async () =>
    (await admin.post(`/admin/users/${opsClerk.id}/invite`)).activation_code;
  const [older, newer] = [await inviteAgain(), await inviteAgain()];

  await refused(opsClerk.get('/me'), 'no_session');
  await refused(opsClerk.refresh(), 'no_session');
  await refused(visitor.signIn('opsClerk', PASSWORD), 'wrong_credentials');
  await refused(visitor.activate('opsClerk', older, NEW_PASSWORD), 'wrong_activation');
  expect((await visitor.activate('opsClerk', newer, NEW_PASSWORD)).id).toBe(opsClerk.id);
});

test('a weak password is refused with its cause, and the code stays good', async () => {
  const { admin, visitor } = await office();
  const { username, activation_code } = await invite(admin);
  const weak = {
    'empat belas ya': 'too_short:15',
    ['🔑'.repeat(14)]: 'too_short:15',
    ['kuda lumping '.repeat(10).slice(0, 129)]: 'too_long:128',
    passwordpassword: 'common_password',
    123456789012345: 'common_password',
    qwertyuiopasdfgh: 'common_password',
    Password1234567: 'common_password',
    '1qaz2wsx3edc4rfv': 'common_password',
    'password password': 'common_password',
    indonesia1234567: 'common_password',
    bismillah1234567: 'common_password',
    bismillahirrahmanirrahim: 'common_password',
    katasandi1234567: 'common_password',
    [' '.repeat(15)]: 'common_password',
    'saya KETUT ariawan dari bali': 'own_name',
    'nomor saya 00871234 ya': 'own_name',
  };
  const faults = {};
  for (const password of Object.keys(weak)) {
    faults[password] = await visitor.activate(username, activation_code, password).then(
      () => 'accepted',
      (refusal) => refusal.fields?.password,
    );
  }
  expect(faults).toEqual(weak);
  await visitor.activate(username, activation_code, NEW_PASSWORD);
});

test('ordinary passphrases are accepted, and count to their last character', async () => {
  const { visitor, admin } = await office();
  const longest = times(32, (index) => (index * 7919 + 50_000).toString(36)).join('');
  let current_password = PASSWORD;
  for (const password of [
    'meja buku air api',
    'nasi goreng pedas manis',
    'saya suka makan bakso',
    'administrasi surat harus rapi',
    'blue house green door',
    'red cat big dog',
    'river window coffee garden',
    ' kafé di ujung jalan ',
    longest,
  ]) {
    await admin.post('/me/password', { current_password, password });
    await visitor.signIn('admin', password.normalize('NFD'));
    await refused(visitor.signIn('admin', password.slice(0, -1)), 'wrong_credentials');
    current_password = password;
  }
  expect(longest).toHaveLength(128);
});

test('changing a password needs the present one, and signs the other devices out', async () => {
  const { visitor, opsClerk } = await office();
  const tablet = await visitor.signIn('opsClerk', PASSWORD);
  const change = (current_password) =>
    opsClerk.post('/me/password', { current_password, password: NEW_PASSWORD });

  await refused(change('bukan kata sandi saya'), { current_password: 'wrong_password' });
  await change(PASSWORD);
  await refused(tablet.get('/me'), 'no_session');
  await refused(opsClerk.post('/me/unlock', { password: PASSWORD }), {
    password: 'wrong_password',
  });
  await opsClerk.post('/me/unlock', { password: NEW_PASSWORD });
});

test('the database holds an Argon2id hash, and no password, code or token', async () => {
  const { admin, visitor, database } = await office();
  const { username, activation_code } = await invite(admin);
  const waiting = await invite(admin, { username: 'made' });
  const { id, session } = await visitor.activate(username, activation_code, NEW_PASSWORD);

  const { password_hash } = await database.one(
    sql`select password_hash from users where id = ${id}`,
  );
  expect(password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  const { stored } = await database.one(sql`
    select string_agg(row, ' ') as stored from (
      select u::text from users u union all select t::text from access_tokens t
      union all select t::text from refresh_tokens t union all select l::text from admin_log l) rows (row)`);
  const code = waiting.activation_code;
  for (const secret of [
    NEW_PASSWORD,
    code,
    code.replaceAll('-', ''),
    session.access_token,
    session.refresh_token,
  ]) {
    expect(stored).not.toContain(secret);
    expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
  }
});
