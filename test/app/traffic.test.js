// What the app asks of a slow line. Time is faked throughout, so the in-memory stand-in answers.
import { HOUR, MINUTE, SECOND } from '@warkat/rules';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { isStuck } from '../../src/services/Unsent/entry.js';
import { memoryOffice } from '../support/backends.js';
import { somePdf } from '../support/files.js';
import { HeadlessPhone, LOST_REQUEST } from '../support/headless-phone.js';
import { slowSocket } from '../support/slow-socket.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const SILENCE = (_pass, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

const showInbox = (phone) => [
  phone.watch('counts'),
  phone.watch('letters', { box: 'inbox', filter: 'all' }),
];

/** How often each call is made from the last count until `time` from now. */
async function callsWithin(phone, time) {
  await vi.advanceTimersByTimeAsync(time);
  const tally = {};
  for (const call of phone.calls.splice(0).map((text) => text.replace(/[\da-f-]{36}/, ':id')))
    tally[call] = (tally[call] ?? 0) + 1;
  return tally;
}

async function clerkAtInbox(network = {}) {
  const office = await memoryOffice();
  const letter = await office.opsHead.registerLetter();
  const phone = await new HeadlessPhone({
    address: 'https://memory.invalid',
    adapter: office.memory.adapter,
    openSocket: () => slowSocket(network),
  }).start();
  await phone.signIn(office.opsClerk);
  showInbox(phone);
  return { ...office, letter, phone, atSignIn: await callsWithin(phone, MINUTE) };
}

const AT_START = {
  'GET /me': 1,
  // The two on screen are asked for again once the socket listens; five more lists are saved.
  'GET /counts': 2,
  'GET /letters': 7,
  'GET /units': 1,
  'POST /letters/recheck': 1,
};

test.each([false, true])(
  'sign-in and a cold start fetch no letter twice (sockets blocked: %s)',
  async (blocking) => {
    const { phone, atSignIn } = await clerkAtInbox({ blocking });
    expect(atSignIn).toEqual({ ...AT_START, 'POST /auth/sign-in': 1, 'GET /letters/batch': 1 });
    showInbox(await phone.start());
    expect(await callsWithin(phone, 50 * MINUTE)).toEqual(AT_START);
  },
);

test('a signal costs three calls, and the lists not on screen follow within ten minutes', async () => {
  const { opsHead, phone } = await clerkAtInbox();
  phone.socket.emit('letter', await opsHead.registerLetter());
  expect(await callsWithin(phone, MINUTE)).toEqual({
    'GET /counts': 1,
    'GET /letters': 1,
    'GET /letters/batch': 1,
  });
  expect(await callsWithin(phone, 10 * MINUTE)).toEqual({ 'GET /units': 1, 'GET /letters': 5 });
  expect(await phone.account.letters.readList({ box: 'inbox', filter: 'unread' })).toHaveLength(2);
});

test('a line that dies without a word shows as offline within 25 seconds, and a slow one never', async () => {
  const { letter, phone } = await clerkAtInbox();
  const after = (time) => (pass) => new Promise((resolve) => setTimeout(resolve, time)).then(pass);
  async function isOnlineAfter(time, line) {
    const mend = phone.trap(/./, line, Infinity);
    phone.socket.emit('letter', letter);
    await callsWithin(phone, time);
    mend();
    return phone.state.session.online;
  }
  for (let seconds = 0; seconds < 40; seconds++)
    expect(await isOnlineAfter(SECOND, after(15 * SECOND))).toBe(true);
  await callsWithin(phone, MINUTE);
  expect(await isOnlineAfter(25 * SECOND, SILENCE)).toBe(false);
});

test('a trip to the camera costs nothing', async () => {
  const { phone } = await clerkAtInbox();
  phone.account.wake();
  expect(await callsWithin(phone, MINUTE)).toEqual({});
});

test.each([
  ['POST /letters', /^POST \/letters$/, 35],
  ['POST /letters/:id/attachments', /attachments$/, 10],
  ['POST /letters/recheck', /recheck|batch/, 20],
])(
  '%s is tried ever less often while it fails, and goes by itself in the end',
  async (call, pattern, most) => {
    const { letter, phone } = await clerkAtInbox();
    const mend = phone.trap(pattern, LOST_REQUEST, Infinity);
    phone.socket.emit('letter', letter);
    await phone.compose().finish({ subject: 'Apel' }, [somePdf()]);
    expect((await callsWithin(phone, 55 * MINUTE))[call]).toBeLessThanOrEqual(most);
    mend();
    // Time stops at the next try, whose hashing takes real time.
    const mendedAt = Date.now();
    while (!phone.calls.some((made) => pattern.test(made))) {
      expect(Date.now() - mendedAt).toBeLessThan(HOUR);
      await vi.advanceTimersToNextTimerAsync();
    }
    await phone.synced();
  },
);

test.each([
  ['goes by itself once the fault is mended', ({ mend }) => mend(), ['Macet', 'Lancar']],
  ['can be discarded', ({ phone, id }) => phone.account.desk.discard(id), ['Lancar']],
])(
  'a letter that a proxy chokes on is passed after five tries, and %s',
  async (_end, end, kept) => {
    const { opsClerk, phone } = await clerkAtInbox();
    const subjects = async () => (await opsClerk.list('outbox')).map(({ subject }) => subject);
    const mend = phone.trap(
      /^POST \/letters$/,
      (pass, { data }) => (data.includes('Macet') ? { status: 403, data: '<h1>No</h1>' } : pass()),
      Infinity,
    );
    for (const subject of ['Macet', 'Lancar']) await phone.compose().finish({ subject });
    const [{ id }] = phone.unsent;
    // So far it may only be the answer that was lost.
    await phone.account.desk.discard(id);
    expect([phone.unsent.map(isStuck), await subjects()]).toEqual([[false, false], []]);

    await callsWithin(phone, MINUTE);
    expect([phone.unsent.map(isStuck), await subjects()]).toEqual([[true], ['Lancar']]);

    await end({ phone, id, mend });
    await callsWithin(phone, 2 * MINUTE);
    expect([phone.unsent, await subjects()]).toEqual([[], kept]);
  },
);

test('no timer and no socket outlives a sign-out', async () => {
  const { letter, phone } = await clerkAtInbox();
  phone.trap(/attachments$/, LOST_REQUEST, Infinity);
  await phone.register().finish({}, [somePdf()]);
  phone.connected = false;
  await phone.register().finish();
  phone.socket.emit('letter', letter);
  const { wake } = phone.account;
  await phone.services.signOut();
  wake();
  await callsWithin(phone, SECOND / 5);
  expect([vi.getTimerCount(), phone.socket.connected]).toEqual([0, false]);
  expect(await callsWithin(phone, 2 * HOUR)).toEqual({});
});
