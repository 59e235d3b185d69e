import { once } from 'node:events';
import fc from 'fast-check';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { API_PATH, frontDoor } from '../../dev/front-door.js';
import { faultyProxy, FAULTS } from '../support/faults.js';
import { somePdf } from '../support/files.js';
import { HeadlessPhone, until } from '../support/headless-phone.js';
import { phoneOffice } from '../support/phone-office.js';

const office = phoneOffice();
const INBOX = { box: 'inbox', filter: 'all' };
// The faulty proxy carries calls only.
const openSocket = (_origin, options) => io(office.address, options);

test('a server under a sub-path takes calls and files, and sends signals', async () => {
  const door = frontDoor({ page: (_request, reply) => reply.destroy(), server: office.address });
  await once(door.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => door.close().closeAllConnections());
  const { clerk, head } = await office.newUnit();
  const phone = await office.phoneOf(clerk, {
    address: `http://127.0.0.1:${door.address().port}${API_PATH}/`,
  });
  const { letter } = await phone.register().finish({}, [somePdf()]);
  const [scan] = (await clerk.open(letter)).attachments;
  expect(await phone.account.downloads.read(scan, letter)).toEqual(somePdf().bytes);
  await phone.watch('counts');
  await head.registerLetter();
  await until(() => phone.shown('counts').unread === 2);
  expect(phone.socket.connected).toBe(true);
});

test('no password goes to a plain HTTP address unless the entry point allows it', async () => {
  const phone = await new HeadlessPhone({ address: office.address, allowHttp: false }).start();
  await expect(phone.signIn(office.opsClerk)).rejects.toMatchObject({ code: 'unreachable' });
  expect(phone.calls).toEqual([]);
});

test.each([
  [413, '<h1>Too large</h1>', 'too_large'],
  [502, '<h1>Bad Gateway</h1>', 'bad_answer'],
  [403, '<h1>Forbidden</h1>', 'bad_answer'],
  [200, '<h1>Masuk ke Wi-Fi</h1>', 'bad_answer'],
  [200, '{"captive":true}', 'bad_answer'],
])(
  "a stranger's %i %s is told plainly, and costs no session, saved letter or work",
  async (status, data, code) => {
    const { clerk } = await office.newUnit();
    const letter = await clerk.registerLetter();
    const scan = await clerk.attach(letter, somePdf());
    const phone = await office.phoneOf(clerk);
    const { letters } = phone.account;
    phone.trap(/./, () => ({ status, data }), Infinity);

    await phone.compose().finish({ subject: 'Apel' });
    await expect(letters.fetchPage(INBOX)).rejects.toMatchObject({ code });
    await expect(letters.fetchLetter(letter.id)).rejects.toMatchObject({ code });
    await expect(phone.keepFile(letter, scan)).rejects.toMatchObject({ code });
    await until(() => !phone.state.session.online);
    expect(phone.state).toMatchObject({ session: { user: { id: clerk.id } }, downloads: [] });
    expect(await letters.readList(INBOX)).toHaveLength(1);
    expect((await letters.readLetter(letter.id)).partial).toBeUndefined();
    expect(phone.unsent).toHaveLength(1);
  },
);

test('a transfer cut halfway leaves no half file, and "Retry upload" outlives a restart', async () => {
  const { clerk } = await office.newUnit();
  let fault = 'cut request';
  const { address } = await faultyProxy(
    office.address,
    ({ url }) => url.includes('attachments') && fault,
  );
  const phone = await office.phoneOf(clerk, { address, openSocket });
  const file = somePdf('panjang', 50_000);
  const { letter } = await phone.register().finish({}, [file]);
  await phone.goOffline();
  await phone.start();
  expect(phone.unsent).toMatchObject([{ files: [{ failure: { code: 'unreachable' } }] }]);
  expect((await clerk.open(letter)).attachments).toMatchObject([{ state: 'pending' }]);

  await phone.goOffline();
  fault = null;
  await phone.goOnline();
  await phone.synced();
  const [scan] = (await clerk.open(letter)).attachments;
  expect(Buffer.compare(await clerk.download(scan), file.bytes)).toBe(0);

  fault = 'cut reply';
  await expect(phone.keepFile(letter, scan)).rejects.toMatchObject({ code: 'unreachable' });
  phone.trap(/attachments/, () => ({ status: 200, data: file.bytes.subarray(0, 25_000) }));
  await expect(phone.keepFile(letter, scan)).rejects.toMatchObject({ code: 'bad_answer' });
  expect(phone.disk.files.size).toBe(0);
});

test('after a day of faults and kills, every saved letter and file is on the server exactly once', async () => {
  const { clerk } = await office.newUnit();
  const { address, dealt } = await faultyProxy(office.address);
  const phone = await new HeadlessPhone({ address, openSocket }).start();
  while (!phone.account) await phone.signIn(clerk).catch(() => {});
  /** What the clerk believes that they have saved: `{ id, box, values, files }`. */
  const written = [];
  let files = 0;

  async function work(letter, form, changes, { attaches, killAfter }) {
    for (let added = 0; added < attaches && letter.files.length < 10; added++) {
      letter.files.push(`${++files}.pdf`);
      await form.attach({ ...somePdf(`${files}.pdf`), name: `${files}.pdf` });
    }
    await form.type(changes);
    Object.assign(letter, { id: phone.account.desk.get(form.id).letterId, values: form.values() });
    if (killAfter !== null) phone.killAfter(killAfter);
    await Promise.race([form.finish(), phone.died]);
    if (killAfter === null) return;
    await phone.start();
    // Killed before the save was stored, the clerk finds the letter unfinished.
    if (phone.account.desk.get(form.id)?.typed) await phone.reopen(form).finish();
  }

  function begin(box) {
    written.push({ box, files: [] });
    return written.at(-1);
  }

  const DEEDS = {
    register: (deed, subject) => work(begin('inbox'), phone.register(), { subject }, deed),
    compose: (deed, subject) => work(begin('outbox'), phone.compose(), { subject }, deed),
    async edit(deed, subject) {
      const letter = written.at(-deed.back);
      if (!letter) return;
      const entry = phone.unsent.find(({ letterId }) => letterId === letter.id);
      const open = letter.box === 'inbox' ? phone.register : phone.compose;
      await work(
        letter,
        entry ? phone.reopen(entry) : open(await clerk.open(letter)),
        { subject },
        deed,
      );
    },
    walk: () => (phone.connected ? phone.goOffline() : phone.goOnline()),
    expire: office.expireTokens,
  };
  const anyDeed = fc.record({
    name: fc.constantFrom(...Object.keys(DEEDS), 'register', 'edit'),
    attaches: fc.nat(2),
    back: fc.integer({ min: 1, max: 4 }),
    killAfter: fc.option(fc.nat(14), { freq: 2 }),
  });
  for (const [place, deed] of fc.sample(fc.noBias(anyDeed), 40).entries())
    await DEEDS[deed.name](deed, `Surat ${place}`);
  // Each return of the connection ends the app's waits, so that the test sits none of them out.
  await until(() => phone.hasSentAll || phone.goOffline().then(phone.goOnline));

  const [inbox, outbox] = [await clerk.list('inbox'), await clerk.list('outbox')];
  const registered = written.filter(({ box }) => box === 'inbox');
  expect(inbox.reverse()).toMatchObject(
    registered.map(({ id }, place) => ({ id, agenda_number: place + 1 })),
  );
  expect(outbox).toHaveLength(written.length - registered.length);
  for (const letter of written) {
    const { subject, attachments } = await clerk.open(letter);
    expect([subject, attachments.map((file) => file.file_name)]).toEqual([
      letter.values.subject,
      letter.files,
    ]);
    for (const file of attachments)
      expect(await clerk.download(file)).toEqual(somePdf(file.file_name).bytes);
  }
  expect(phone.unsent).toEqual([]);
  expect(dealt).toEqual(expect.arrayContaining(FAULTS));
});
