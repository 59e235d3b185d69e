import { MINUTE } from '@warkat/rules';
import { expect, test } from 'vitest';
import { updateRow } from '../../server/database/sql.js';
import { signalAccounts } from '../../server/features/live/signals.js';
import { cutConnections } from '../support/database.js';
import { anotherServer, listen, liveSocket, officeOfToday } from '../support/network.js';
import { office } from '../support/office.js';
import { outcomes, soon } from '../support/outcomes.js';
import { PASSWORD, PEOPLE } from '../support/staff.js';

const about = ({ id }) => ['letter', { id }];

/** Everyone listens. `whoHears(change)` names those whom a change tells of any letter, or of `letter`. */
async function listeningOffice() {
  // With one connection to the database, signals are relayed in the order in which they were sent.
  const place = await office({ connections: 1 });
  const { address } = await listen(place.app);
  const names = ['admin', ...Object.keys(PEOPLE)];
  const sockets = await Promise.all(names.map((name) => liveSocket(address, place[name])));

  async function whoHears(change, letter) {
    const isNews = ([kind, { id }]) => kind === 'letter' && (!letter || id === letter.id);
    await change;
    await signalAccounts(place.database, { users: names.map((name) => place[name].id), units: [] });
    await soon(() => sockets.every(({ heard }) => heard.at(-1)?.[0] === 'account')).toBe(true);
    return names.filter((_, index) => sockets[index].heard.splice(0).some(isNews));
  }
  return { ...place, whoHears };
}

test('a letter sent through one server is signalled on another, by its id alone', async () => {
  const { opsHead, logClerk, storage } = await officeOfToday();
  const socket = await liveSocket((await anotherServer(storage)).address, logClerk);
  const letter = await opsHead.sendLetter({ to: [logClerk.unit] });
  await soon(() => socket.heard).toEqual([about(letter)]);
});

test('only the units that a change concerns hear of it', async () => {
  const { whoHears, opsHead, logClerk, category } = await listeningOffice();
  const [ops, log] = [
    ['opsClerk', 'opsHead', 'opsStaff'],
    ['logClerk', 'logHead', 'logStaff', 'logStaff2'],
  ];
  const letter = await opsHead.draftLetter({ to: [logClerk.unit] });
  expect(await whoHears(letter)).toEqual(ops);
  expect(await whoHears(opsHead.approve(letter))).toEqual([...ops, ...log]);
  expect(await whoHears(logClerk.archive(letter, category))).toEqual(log);
  expect(await whoHears(outcomes([opsHead.approve(letter)]))).toEqual([]);
});

test('only those who see a confidential letter, or have just lost sight of it, hear of it', async () => {
  const { whoHears, opsClerk, opsHead, logHead, logStaff, category } = await listeningOffice();
  const secret = { to: [logHead.unit], classification: 'confidential' };
  const letter = await opsClerk.submitLetter(secret);
  const spare = await opsClerk.draftLetter(secret);
  expect(await whoHears(letter)).toEqual(['opsClerk', 'opsHead']);
  expect(await whoHears(opsClerk.delete(`/letters/${spare.id}`))).toEqual(['opsClerk', 'opsHead']);
  expect(await whoHears(opsHead.approve(letter))).toEqual(['opsClerk', 'opsHead', 'logHead']);
  expect(await whoHears(logHead.read(letter))).toEqual(['opsHead', 'logHead']);
  expect(await whoHears(opsHead.archive(letter, category))).toEqual(['opsHead']);

  const disposed = await logHead.dispose(letter, { people: [logStaff] });
  expect(await whoHears(disposed)).toEqual(['logHead', 'logStaff']);
  expect(await whoHears(logHead.withdraw(letter, disposed.dispositions[0]))).toEqual([
    'logHead',
    'logStaff',
  ]);
});

test('a change in a thread is signalled to those who see both of its letters', async () => {
  const { whoHears, opsHead, logClerk, logHead, logStaff, ops, logistics } =
    await listeningOffice();
  const open = await opsHead.sendLetter({ to: [logistics] });
  await whoHears(open);
  const secret = await logClerk.submitLetter({
    reply_to_id: open.id,
    to: [ops],
    classification: 'confidential',
  });
  expect(await whoHears(secret, open)).toEqual(['logClerk', 'logHead']);
  expect(await whoHears(logHead.approve(secret), open)).toEqual(['opsHead', 'logClerk', 'logHead']);
  expect(await whoHears(logClerk.draftLetter({ reply_to_id: open.id }), secret)).toEqual([
    'logHead',
  ]);
  expect(await whoHears(logStaff.read(open), secret)).toEqual([]);
});

test("a change to an account is signalled to its user and the unit's head", async () => {
  const { app, admin, opsClerk, opsHead } = await office();
  const { address } = await listen(app);
  const sockets = [await liveSocket(address, opsClerk), await liveSocket(address, opsHead)];
  await admin.patch(`/admin/users/${opsClerk.id}`, { role: 'staff' });
  for (const { heard } of sockets) await soon(() => heard).toEqual([['account', {}]]);
});

test('a socket needs a session, outlives its access token, and ends with the session', async () => {
  const { app, admin, visitor, opsClerk, opsStaff, clock } = await office();
  const { address } = await listen(app);
  await expect(liveSocket(address, visitor)).rejects.toThrow('no_session');

  const tablet = await visitor.signIn('opsClerk', PASSWORD);
  const sockets = await Promise.all(
    [opsClerk, opsStaff, tablet].map((person) => liveSocket(address, person)),
  );
  await opsClerk.post('/auth/sign-out');
  await admin.patch(`/admin/users/${opsStaff.id}`, { active: false });
  await soon(() => sockets.map((socket) => socket.connected)).toEqual([false, false, true]);

  clock.advance(20 * MINUTE);
  await expect(liveSocket(address, tablet)).rejects.toThrow('no_session');
  await tablet.refresh();
  const letter = await tablet.registerLetter();
  await soon(() => sockets[2].heard).toEqual([about(letter)]);
});

test('after a lost database connection a server says that there was a gap, and signals again', async () => {
  const { app, opsClerk, storage } = await office();
  const socket = await liveSocket((await listen(app)).address, opsClerk);
  await cutConnections(storage);
  await soon(() => socket.heard).toEqual([['gap']]);

  const letter = await opsClerk.registerLetter();
  await soon(() => socket.heard).toEqual([['gap'], about(letter)]);
});

test("a confidential letter's author who has moved to its recipient does not hear it arrive", async () => {
  const { whoHears, database, opsClerk, opsHead, logistics } = await listeningOffice();
  const letter = await opsClerk.submitLetter({ to: [logistics], classification: 'confidential' });
  await whoHears(letter);
  await database.all(updateRow('users', opsClerk.id, { unit_id: logistics.id }));
  expect(await whoHears(opsHead.approve(letter))).toEqual(['opsHead', 'logHead']);
});
