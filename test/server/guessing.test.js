import { randomBytes } from 'node:crypto';
import { MINUTE } from '@warkat/rules';
import { expect, test } from 'vitest';
import { anotherServer, officeOfToday } from '../support/network.js';
import { office } from '../support/office.js';
import { outcomes, refused, soon, times } from '../support/outcomes.js';
import { PASSWORD, PEOPLE } from '../support/staff.js';

const WRONG = 'bukan kata sandi saya';
const guess = (visitor, username, count) =>
  outcomes(times(count, () => visitor.signIn(username, WRONG)));

test('five failures pause an account for ten minutes, whether or not it exists', async () => {
  const { visitor, opsClerk, clock } = await office();
  for (const username of ['opsClerk', 'nobody'])
    expect(await guess(visitor, username, 8)).toEqual({
      wrong_credentials: 5,
      too_many_attempts: 3,
    });

  clock.advance(9 * MINUTE);
  await expect(visitor.signIn('OPSCLERK ', PASSWORD)).rejects.toMatchObject({ status: 429 });
  expect((await opsClerk.get('/me')).id).toBe(opsClerk.id);
  clock.advance(MINUTE);
  await visitor.signIn('opsClerk', PASSWORD);
});

test('guesses sent all at once through two servers get five answers', async () => {
  const { visitor, storage } = await officeOfToday();
  const doors = [visitor, visitor.via((await anotherServer(storage)).send)];
  expect(await outcomes(times(30, (index) => doors[index % 2].signIn('opsHead', WRONG)))).toEqual({
    wrong_credentials: 5,
    too_many_attempts: 25,
  });
  for (const door of doors) await refused(door.signIn('opsHead', PASSWORD), 'too_many_attempts');
});

test('wrong codes and wrong passwords at the lock count too, and a new invitation lifts the pause', async () => {
  const { admin, visitor, opsClerk } = await office();
  await outcomes(times(3, () => visitor.activate('opsClerk', 'AAAA-BBBB-CCCC', PASSWORD)));
  await outcomes(times(2, () => opsClerk.post('/me/unlock', { password: WRONG })));
  await refused(opsClerk.post('/me/unlock', { password: PASSWORD }), 'too_many_attempts');

  const { activation_code } = await admin.post(`/admin/users/${opsClerk.id}/invite`);
  await visitor.activate('opsClerk', activation_code, PASSWORD);
});

test('a whole office behind one address mistypes, and still signs in', async () => {
  const { visitor } = await office();
  const morning = Object.keys(PEOPLE).map(async (username) => {
    await guess(visitor, username, 4);
    await visitor.signIn(username, PASSWORD);
    await guess(visitor, username, 1);
    await visitor.signIn(username, PASSWORD);
  });
  expect(await outcomes(morning)).toEqual({ ok: morning.length });
  expect(await outcomes(times(10, () => visitor.signIn('opsHead', PASSWORD)))).toEqual({ ok: 10 });
});

test('an address that tries 600 accounts in a minute is paused, and cannot claim to be another', async () => {
  const { visitor } = await office({
    trustProxy: '127.0.0.1',
    clock: () => new Date('2024-02-14'),
  });
  const from = (address, path, body) => visitor.post(path, body, { 'x-forwarded-for': address });
  await outcomes(
    times(600, (index) =>
      from('10.0.0.7', '/auth/activate', { username: `${index}`, code: 'A', password: WRONG }),
    ),
  );

  const clerk = { username: 'opsClerk', password: PASSWORD };
  await refused(from('10.0.0.8, 10.0.0.7', '/auth/sign-in', clerk), 'too_many_calls');
  await from('10.0.0.8', '/auth/sign-in', clerk);
  const noAddress = randomBytes(4000).toString('hex');
  await refused(
    from(noAddress, '/auth/sign-in', { ...clerk, password: WRONG }),
    'wrong_credentials',
  );
});

test('an unknown account answers like a wrong password, and only the right one hears "disabled"', async () => {
  const { admin, visitor, opsStaff } = await office();
  await admin.patch(`/admin/users/${opsStaff.id}`, { active: false });
  const answerTo = async (username) => {
    const { status, body } = await visitor.attempt('POST', '/auth/sign-in', {
      username,
      password: WRONG,
    });
    return { status, body };
  };

  const wrongPassword = await answerTo('opsClerk');
  expect(wrongPassword.status).toBe(401);
  expect([await answerTo('nobody'), await answerTo('opsStaff')]).toEqual([
    wrongPassword,
    wrongPassword,
  ]);
  await expect(visitor.signIn('opsStaff', PASSWORD)).rejects.toMatchObject({
    status: 403,
    code: 'account_disabled',
  });
});

test('a user past the limit of calls waits for the next minute, and no one else does', async () => {
  const { opsClerk, opsHead, clock } = await office({ callsPerMinute: 40 });
  expect(await outcomes(times(40, () => opsClerk.counts()))).toEqual({ ok: 40 });
  await soon(() => outcomes([opsClerk.counts()])).toEqual({ too_many_calls: 1 });
  await opsHead.counts();
  clock.advance(MINUTE);
  await opsClerk.counts();
});
