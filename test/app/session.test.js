import { DAY, MINUTE } from '@warkat/rules';
import { describe, expect, test } from 'vitest';
import { LOCK_MINUTES } from '../../src/constants/phone.js';
import { somePdf } from '../support/files.js';
import { LOST_REPLY, LOST_REQUEST, until } from '../support/headless-phone.js';
import { phoneOffice, turnClock } from '../support/phone-office.js';
import { PASSWORD } from '../support/staff.js';

const office = phoneOffice();
const counts = (phone) => phone.account.client.call({ url: '/counts' });

async function phoneInUse() {
  const people = await office.newUnit();
  const letter = await people.clerk.registerLetter();
  const phone = await office.phoneOf(people.clerk);
  return { ...people, letter, phone };
}

describe('an expired token', () => {
  test('met by ten calls causes one refresh', async () => {
    const { phone } = await phoneInUse();
    await office.expireTokens();
    const answers = await Promise.all(Array.from({ length: 10 }, () => counts(phone)));
    expect(answers.map(({ unread }) => unread)).toEqual(Array(10).fill(1));
    expect(phone.calls.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['whose reply is lost', (phone) => phone.trap(/refresh/, LOST_REPLY)],
    [
      'that a hotspot answers',
      (phone) => phone.trap(/refresh/, () => ({ status: 200, data: '{"login":true}' })),
    ],
    [
      'that a proxy refuses',
      (phone) => phone.trap(/refresh/, () => ({ status: 401, data: '<h1>Who?</h1>' })),
    ],
    ['that cannot be stored', (phone) => (phone.disk.full = true)],
  ])('and a refresh %s do not sign the user out', async (_fault, spoil) => {
    const { phone } = await phoneInUse();
    await office.expireTokens();
    spoil(phone);
    await expect(counts(phone)).rejects.toBeDefined();
    phone.disk.full = false;
    await phone.start();
    expect(await counts(phone)).toMatchObject({ unread: 1 });
  });

  test('whose successor has expired too by the time a slow call hears of it is renewed again', async () => {
    const { phone } = await phoneInUse();
    await office.expireTokens();
    const held = phone.holdReply(/counts/);
    const slow = counts(phone);
    const letReplyArrive = await held;
    await counts(phone);
    await office.expireTokens();
    letReplyArrive();
    expect(await slow).toMatchObject({ unread: 1 });
  });
});

describe('the end of a session', () => {
  test('by an admin, in mid-save, wipes what is saved and keeps the work for the next sign-in', async () => {
    const { clerk, head, phone } = await phoneInUse();
    phone.trap(/^POST \/letters$/, (pass) => pass().then(office.endSessions).then(LOST_REQUEST));
    await phone.compose().finish({ subject: 'Apel' }, [somePdf()]);
    await until(() => phone.state.session.endedBy === 'no_session');
    expect(phone.sections()).toEqual(['unsent']);
    expect([...phone.disk.keystore.keys()]).toEqual(['secret']);

    await phone.signIn(clerk);
    await phone.synced();
    const letters = await Promise.all((await head.list('outbox')).map(head.open));
    expect(letters).toMatchObject([{ subject: 'Apel', attachments: [{ state: 'stored' }] }]);
  });

  test('by signing out does not wait for a slow line, and still reaches the server', async () => {
    const { clerk, phone } = await phoneInUse();
    await office.expireTokens();
    const held = phone.holdReply(/sign-out/);
    const told = phone.services.signOut();
    await until(() => !phone.state.session.user);
    (await held)();
    await told;
    expect((await clerk.get('/me/sessions')).items).toMatchObject([{ current: true }]);
    expect([...phone.disk.keystore.keys()]).toEqual(['secret']);
    expect(phone.socket.active).toBe(false);
  });

  test('is completed by the next start, at whichever step the app is killed', async () => {
    const { clerk, letter, phone } = await phoneInUse();
    const scan = await clerk.attach(letter, somePdf());
    for (let steps = 0, done; !done; steps++) {
      await phone.signIn(clerk);
      await phone.keepFile(letter, scan);
      await phone.goOffline();
      const { remove } = phone.device.keystore;
      phone.device.keystore.remove = (name) => remove(name).then(() => phone.killAfter(steps));
      done = await Promise.race([phone.services.signOut().then(() => true), phone.died]);
      await phone.start();
      expect([phone.state.session.user, phone.sections()]).toEqual([null, []]);
      await phone.goOnline();
    }
  });

  test('leaves the next user nothing, not even through answers that come late', async () => {
    const { clerk, letter, phone } = await phoneInUse();
    await phone.keepFile(letter, await clerk.attach(letter, somePdf()));
    await phone.compose().type({ subject: 'Konsep pribadi' });
    const held = [/read$/, /^GET \/letters$/, /unlock/].map((call) => phone.holdReply(call));
    const late = Promise.allSettled([
      phone.act({ id: letter.id, path: '/read' }),
      phone.watch('letters', { box: 'inbox' }),
      phone.account.lock.unlockWithPassword(PASSWORD),
    ]);
    const replies = await Promise.all(held);
    await phone.services.signOut();
    const waiting = [...phone.disk.values.keys()].filter((name) => name !== 'v1.preferences');
    expect(phone.sections()).toEqual(['unsent']);

    await phone.signIn(office.sdmClerk);
    replies.forEach((letArrive) => letArrive());
    await late;
    await phone.stocked();
    expect(JSON.stringify(phone.state)).not.toMatch(new RegExp(`${letter.id}|${clerk.id}|Konsep`));
    expect(await phone.unsealed()).not.toContain(letter.id);
    const clerks = (name) => name.split('.')[1] === waiting[0].split('.')[1];
    expect([...phone.disk.values.keys()].filter(clerks)).toEqual(waiting);
    expect(phone.state.preferences.sharedPhone).toBe(true);

    await phone.services.signOut();
    await phone.signIn(clerk);
    expect(phone.unsent).toMatchObject([{ typed: { values: { subject: 'Konsep pribadi' } } }]);
  });
});

describe('the lock', () => {
  const WRONG = { fields: { password: 'wrong_password' } };
  const isLocked = (phone) => phone.state.session.locked;

  async function lockedPhone() {
    const { phone } = await phoneInUse();
    await until(() => [...phone.disk.values.keys()].some((name) => name.endsWith('password')));
    turnClock(DAY);
    await phone.start();
    expect(isLocked(phone)).toBe(true);
    return phone;
  }

  test('closes after idle time, which a touch resets, and no clock or restart opens it', async () => {
    const { phone } = await phoneInUse();
    for (const [minutes, locked] of [
      [-1, false],
      [-1, false],
      [1, true],
    ]) {
      turnClock((LOCK_MINUTES + minutes) * MINUTE);
      phone.account.lock.touch();
      expect(isLocked(phone)).toBe(locked);
    }
    await phone.goOffline();
    turnClock(-LOCK_MINUTES * MINUTE);
    await phone.start();
    expect(isLocked(phone)).toBe(true);
  });

  test("opens to the phone's own lock only when that is passed", async () => {
    const phone = await lockedPhone();
    for (const passed of [false, true]) {
      phone.device.owner.confirm = async () => passed;
      await phone.account.lock.unlockWithPhone('Buka');
      expect(isLocked(phone)).toBe(!passed);
    }
  });

  test.each([
    ['online', () => {}],
    ['offline', (phone) => phone.goOffline()],
    ['when the line fails just then', (phone) => phone.trap(/unlock/, LOST_REQUEST, 2)],
  ])('opens to the password alone, %s', async (_when, setLine) => {
    const phone = await lockedPhone();
    await setLine(phone);
    const { lock } = phone.account;
    await expect(lock.unlockWithPassword('tebakan')).rejects.toMatchObject(WRONG);
    expect(isLocked(phone)).toBe(true);
    await lock.unlockWithPassword(PASSWORD);
    expect(isLocked(phone)).toBe(false);
  });

  test('ends the session at the fifth wrong guess offline, however often the app is restarted', async () => {
    const phone = await lockedPhone();
    await phone.goOffline();
    for (let guess = 0; guess < 5; guess++) {
      await phone.start();
      await expect(phone.account.lock.unlockWithPassword('tebakan')).rejects.toMatchObject(WRONG);
    }
    await until(() => !phone.state.session.user);
    expect(phone.sections()).toEqual([]);
  });
});
