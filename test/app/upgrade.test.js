// phone-1.0.0.json is what that release left on a phone: a letter at each stage of being unsent.
// Never write it anew. A release that stores things differently adds a file of its own.
import { expect, test } from 'vitest';
import { blobsOf, contentOf } from '../../src/services/Unsent/entry.js';
import { HeadlessPhone, LOST_REQUEST } from '../support/headless-phone.js';
import { slowSocket } from '../support/slow-socket.js';
import stored from './phone-1.0.0.json';

function upgradedPhone() {
  const phone = new HeadlessPhone({
    address: 'https://memory.invalid',
    adapter: LOST_REQUEST,
    openSocket: () => slowSocket({ blocking: true }),
  });
  const files = Object.entries(stored.files);
  Object.assign(phone.disk, {
    keystore: new Map(Object.entries(stored.keystore)),
    values: new Map(Object.entries(stored.values)),
    files: new Map(files.map(([name, text]) => [name, Buffer.from(text, 'base64')])),
  });
  return phone;
}

function workOn({ unsent, account: { desk } }) {
  const read = async (blob) => Buffer.from(await desk.readBlob(blob)).toString();
  return Promise.all(
    unsent.map((entry) =>
      Promise.all([contentOf(entry).values.subject, ...blobsOf(entry).map(read)]),
    ),
  );
}

test("an earlier release's unsent work opens whole, also after signing in again", async () => {
  const work = [
    ['Diterima server', '%PDF-satu'],
    ['Belum dijawab', '%PDF-dua'],
    ['Menunggu giliran', '%PDF-tiga'],
    ['Masih diketik', '%PDF-empat', 'foto'],
  ];
  const phone = await upgradedPhone().start();
  expect(await workOn(phone)).toEqual(work);

  const { user } = phone.state.session;
  await phone.services.signOut();
  const data = { user, access_token: 'a', refresh_token: 'r' };
  phone.trap(/sign-in/, () => ({ status: 200, data }));
  await phone.signIn(user);
  expect(await workOn(phone)).toEqual(work);
});

test('and goes to the server in order, its unanswered request under the same key', async () => {
  const phone = upgradedPhone();
  const [letters, files] = [[], []];
  phone.trap(
    /^POST \/letters$/,
    (_pass, { data, headers }) => {
      const { id, subject } = JSON.parse(data);
      letters.push([subject, headers['Idempotency-Key']]);
      return { status: 200, data: { id, version: 1 } };
    },
    2,
  );
  phone.trap(
    /attachments$/,
    async (_pass, { data }) => {
      files.push(await data.get('file').text());
      return { status: 200, data: { sha256: '0' } };
    },
    3,
  );
  phone.trap(/health/, () => ({ status: 200, data: { status: 'ok' } }), Infinity);
  await phone.start();
  await phone.synced();

  expect(letters).toEqual([
    ['Belum dijawab', '8fa1e71a-8b56-49d8-a590-ffe5dd6cadba'],
    ['Menunggu giliran', expect.any(String)],
  ]);
  expect(files).toEqual(['%PDF-satu', '%PDF-dua', '%PDF-tiga']);
});
