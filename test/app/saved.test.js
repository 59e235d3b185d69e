import { DAY } from '@warkat/rules';
import { describe, expect, test } from 'vitest';
import { fromWiderList } from '../../src/features/Letters/fromWiderList.js';
import { somePdf } from '../support/files.js';
import { eventually, until } from '../support/headless-phone.js';
import { phoneOffice, turnClock } from '../support/phone-office.js';
import { PASSWORD } from '../support/staff.js';

const office = phoneOffice();
const INBOX = { box: 'inbox', filter: 'all' };
const SECRET = 'isi yang dijaga';

/** A letter with a scan, on the phone of the unit's clerk, head or staff member, who keeps the scan. */
async function savedLetter(role, fields) {
  const people = await office.newUnit();
  const letter = await people.head.registerLetter({ summary: SECRET, ...fields });
  const scan = await people.head.attach(letter, somePdf());
  const phone = await office.phoneOf(people[role]);
  await phone.keepFile(letter, scan);
  return { ...people, letter, scan, phone };
}

const losesAllOf = (phone, text) =>
  eventually(async () => expect(await phone.unsealed()).not.toContain(text));

describe('with no connection', () => {
  test('a cold start has the lists, the letters never opened, the units and the kept files', async () => {
    const { clerk, head } = await office.newUnit();
    const incoming = await head.registerLetter({ summary: SECRET, priority: 'urgent' });
    const scan = await head.attach(incoming, somePdf());
    const draft = await head.draftLetter({ body: 'Dengan hormat' });
    const archived = await head.archive(await head.registerLetter(), office.category);
    const phone = await office.phoneOf(clerk);
    await phone.keepFile(incoming, scan);

    await phone.goOffline();
    turnClock(7 * DAY);
    await phone.start();
    await until(() => !phone.state.session.online);
    const { letters, shelf, downloads } = phone.account;
    expect(phone.state.session.user.id).toBe(clerk.id);
    for (const filter of ['all', 'unread', 'urgent'])
      expect(await letters.readList({ box: 'inbox', filter })).toMatchObject([{ id: incoming.id }]);
    expect(await letters.readList({ box: 'archive' })).toMatchObject([{ id: archived.id }]);
    expect(await letters.readList({ box: 'outbox', q: 'KOORDI' })).toMatchObject([
      { id: draft.id },
    ]);
    expect(await letters.readLetter(incoming.id)).toMatchObject({ summary: SECRET, unread: true });
    expect((await letters.readLetter(draft.id)).body).toBe('Dengan hormat');
    expect((await shelf.read('units')).items).toContainEqual(
      expect.objectContaining({ code: 'OPS' }),
    );
    expect(await downloads.read(scan, incoming)).toEqual(somePdf().bytes);
    expect([await letters.count(), phone.state.downloads.length]).toEqual([3, 1]);
    await expect(phone.act({ id: incoming.id, path: '/read' })).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('a later page that was scrolled to is there too', async () => {
    const { clerk } = await office.newUnit();
    const oldest = await clerk.registerLetter({ summary: SECRET });
    await Promise.all(Array.from({ length: 25 }, () => clerk.registerLetter()));
    const { letters } = (await office.phoneOf(clerk)).account;
    await letters.fetchPage(INBOX, (await letters.fetchPage(INBOX)).next_cursor);
    await until(async () => (await letters.readLetter(oldest.id))?.summary === SECRET);
    expect(await letters.readList(INBOX)).toHaveLength(26);
  });

  test.each([
    ['a start', (phone) => phone.start()],
    ['a return to the app', (phone) => phone.account.wake()],
  ])('%s after 30 days wipes what is saved, but nothing unsent', async (_when, comeBack) => {
    const { letter, phone } = await savedLetter('clerk');
    await phone.goOffline();
    await phone.compose().finish({ subject: 'Apel' }, [somePdf()]);
    turnClock(29 * DAY);
    await comeBack(phone);
    expect((await phone.account.letters.readLetter(letter.id)).summary).toBe(SECRET);
    turnClock(2 * DAY);
    await comeBack(phone);
    await eventually(() => expect(phone.sections()).toEqual(['session', 'unsent']));
    expect(phone.disk.files.size).toBe(1);
  });
});

describe('a saved letter', () => {
  test('that changed or was answered while the phone was offline is fetched with its list', async () => {
    const { head, letter, phone } = await savedLetter('clerk');
    const { letters } = phone.account;
    for (const [change, saved] of [
      [() => head.edit(letter, { summary: 'baru' }), { summary: 'baru' }],
      [() => head.draftLetter({ reply_to_id: letter.id }), { thread: [{ state: 'draft' }] }],
    ]) {
      await phone.goOffline();
      await change();
      await phone.goOnline();
      await letters.fetchPage(INBOX);
      await eventually(async () =>
        expect(await letters.readLetter(letter.id)).toMatchObject(saved),
      );
    }
  });

  test('is not replaced by an older answer that comes late', async () => {
    const { head, letter, phone } = await savedLetter('clerk');
    const { letters } = phone.account;
    await letters.keepLetter(await head.edit(letter, { summary: 'baru' }));
    await letters.keepLetter(letter);
    expect((await letters.readLetter(letter.id)).summary).toBe('baru');
  });
});

describe('of a confidential letter', () => {
  test('the phone keeps the row and a chosen file, and reports an opening made offline', async () => {
    const { head, letter, scan, phone } = await savedLetter('head', {
      classification: 'confidential',
    });
    expect((await phone.watch('letter', letter.id)).data.summary).toBe(SECRET);
    await phone.act({ id: letter.id, path: '/read' });
    phone.register(letter);
    await phone.goOffline();
    expect(await phone.unsealed()).not.toContain(SECRET);
    expect(phone.disk.written.join()).not.toContain(`letter.${letter.id}`);

    const row = await phone.account.letters.readLetter(letter.id);
    expect(row).toMatchObject({
      subject: letter.subject,
      partial: true,
      attachments: [{ id: scan.id }],
    });
    await phone.account.downloads.read(scan, row);
    await phone.start();
    await phone.goOnline();
    await until(() => !phone.sections().includes('openings'));
    const { items } = await head.get(`/letters/${letter.id}/openings`);
    expect(items.find(({ attachment_id }) => attachment_id === scan.id).times).toBe(2);
  });

  test('the clerk who registers it keeps a receipt, and nothing once that is seen', async () => {
    const { clerk, head } = await office.newUnit();
    const phone = await office.phoneOf(clerk);
    const { letter } = await phone
      .register()
      .finish({ classification: 'confidential', summary: SECRET }, [somePdf()]);
    expect((await head.open(letter)).attachments).toMatchObject([{ state: 'stored' }]);
    expect(phone.unsent).toMatchObject([{ receipt: { agenda_number: 1 } }]);
    await phone.account.desk.dismissReceipt(phone.unsent[0].id);
    expect(await phone.unsealed()).not.toContain(SECRET);
    expect(phone.disk.files.size).toBe(0);
  });

  test('that was an ordinary one, the content and the instruction leave, and a late answer brings neither back', async () => {
    const { head, staff, letter, phone } = await savedLetter('staff');
    await head.dispose(letter, { people: [staff], instruction: SECRET });
    await phone.account.letters.fetchPage({ box: 'inbox', filter: 'disposed_to_me' });
    const held = phone.holdReply(new RegExp(letter.id));
    const late = phone.account.letters.fetchLetter(letter.id);
    const letReplyArrive = await held;

    await head.edit(letter, { classification: 'confidential' });
    await losesAllOf(phone, SECRET);
    letReplyArrive();
    await late;
    await phone.account.shelf.size();
    expect(await phone.unsealed()).not.toContain(SECRET);
    expect(phone.state.downloads).toMatchObject([{ letter: { classification: 'confidential' } }]);
  });
});

describe('a letter that the server now refuses', () => {
  test.each([
    ['at once', () => {}],
    ['when the connection is back', (phone) => phone.goOffline()],
  ])('leaves no row, content, file or link, %s', async (_when, before) => {
    const { head, letter, phone } = await savedLetter('clerk');
    const reply = await head.draftLetter({ reply_to_id: letter.id });
    await phone.account.letters.refresh([reply.id]);
    await before(phone);
    await head.edit(letter, { classification: 'confidential' });
    await phone.goOnline();
    await losesAllOf(phone, letter.subject);
    expect(phone.disk.files.size).toBe(0);
    expect(await phone.account.letters.readLetter(reply.id)).toMatchObject({ thread: [] });
  });
});

test('a scan withdrawn during its download, or while the phone was offline, does not stay', async () => {
  const { head, letter, scan, phone } = await savedLetter('head', {
    classification: 'confidential',
  });
  const { downloads } = phone.account;
  const withdraw = ({ letter_id, id }) => head.delete(`/letters/${letter_id}/attachments/${id}`);
  const other = await head.registerLetter();
  const slow = await head.attach(other, somePdf());
  await withdraw(slow);
  await phone.goOffline();
  await withdraw(scan);
  await phone.goOnline();
  await phone.account.letters.refresh([other.id]);

  await downloads.keep(slow, other, somePdf().bytes);
  await downloads.read(scan, letter);
  await eventually(() => expect(phone.sections()).toEqual(['saved', 'session']));
});

test('a withdrawn scan leaves the phone, also a full one', async () => {
  const { head, letter, scan, phone } = await savedLetter('clerk');
  await phone.keepFile(letter, await head.attach(letter, somePdf('lain')));
  phone.disk.full = true;
  await head.delete(`/letters/${letter.id}/attachments/${scan.id}`);
  await until(() => phone.disk.files.size === 1);
  await phone.start();
  expect(phone.state.downloads).toHaveLength(1);
});

test.each([
  ['role', () => ({ role: 'staff' })],
  ['unit', () => ({ unit_id: office.sdm.id })],
])(
  'a change of %s wipes what is saved, with the answers under way, and saves anew',
  async (_what, change) => {
    const { head, letter, phone } = await savedLetter('head', { classification: 'confidential' });
    await phone.compose().type({ subject: 'Apel' });
    const held = phone.holdReply(/^GET \/letters$/);
    const late = phone.account.letters.fetchPage(INBOX).catch(() => {});
    const letReplyArrive = await held;
    await office.admin.patch(`/admin/users/${head.id}`, change());
    await eventually(() => expect(phone.state.session.user).toMatchObject(change()));
    await phone.stocked();
    letReplyArrive();
    await late;
    await phone.account.shelf.size();
    expect(await phone.unsealed()).not.toContain(letter.id);
    expect(phone.sections()).toEqual(['saved', 'session', 'unsent']);
  },
);

test('no text, file, search or password ever lies readable on the phone', async () => {
  const MARKER = 'ZqPenandaRahasiaXv';
  const marked = (...fields) =>
    Object.fromEntries(fields.map((field) => [field, `${field} ${MARKER}`]));
  const file = { ...somePdf(MARKER), name: `${MARKER}.pdf` };
  const { unit, clerk } = await office.newUnit();
  const head = await office.addUser(MARKER, 'head', unit, marked('full_name', 'rank', 'post'));
  await office.admin.patch(`/admin/units/${unit.id}`, marked('name'));
  const incoming = marked('subject', 'summary', 'sender_external', 'number');
  const letter = await clerk.registerLetter(incoming);
  await head.dispose(letter, { people: [clerk], ...marked('instruction') });
  const scan = await clerk.attach(letter, file);
  await head.archive(letter, office.category, MARKER);

  const phone = await office.phoneOf(head);
  const password = 'WkKataSandiBaruYj di teras';
  await phone.account.lock.changePassword({ current_password: PASSWORD, password });
  await phone.keepFile(letter, scan);
  await phone.watch('letters', { box: 'archive', q: MARKER }).unwrap();
  await phone.register().finish({ ...incoming, letter_date: '2999-01-01' }, [file]);
  await phone.goOffline();
  await phone.account.letters.readList({ box: 'archive', q: MARKER });
  await phone.account.lock.unlockWithPassword(password);
  const form = phone.compose();
  await form.save(marked('subject', 'external_addressee'));
  await form.type(marked('body'));
  await phone.account.desk.addPage(form.id, { bytes: file.bytes, width: 1, height: 1 });

  expect(await phone.unsealed()).toContain(`instruction ${MARKER}`);
  const pieces = phone.disk.written.flatMap((piece) =>
    piece.split ? piece.split(/[ ."]/) : [piece],
  );
  const asWritten = Buffer.concat(phone.disk.written.map((piece) => Buffer.from(piece)));
  const decoded = ['base64', 'hex'].map((encoding) =>
    Buffer.concat(pieces.map((piece) => Buffer.from(piece, encoding))),
  );
  for (const bytes of [asWritten, ...decoded])
    for (const text of [MARKER, MARKER.toLowerCase(), password, PASSWORD])
      expect(bytes.includes(text), text).toBe(false);
});

test('a list that was never opened is picked from a wider one, as the server would give it', async () => {
  const { clerk, head } = await office.newUnit();
  const today = office.app.time().today;
  await clerk.draftLetter();
  await clerk.submitLetter({ to: [office.ops] });
  const task = async (due_date) =>
    head.dispose(await clerk.registerLetter(), { people: [clerk], due_date });
  const [done, due] = [await task(), await task(today), await task()];
  await clerk.finish(done, done.dispositions[0]);
  const { letters } = (await office.phoneOf(clerk)).account;
  const picked = async (query, day = today) =>
    (await fromWiderList(letters, query, day))?.map(({ id }) => id);

  for (const query of [
    { box: 'outbox', state: 'draft' },
    { box: 'outbox', state: 'awaiting_approval' },
    { box: 'inbox', filter: 'open_tasks' },
  ])
    expect(await picked(query)).toEqual((await clerk.all('/letters', query)).map(({ id }) => id));
  const overdue = { box: 'inbox', filter: 'overdue' };
  expect([await picked(overdue), await picked(overdue, '2999-01-01')]).toEqual([
    undefined,
    [due.id],
  ]);
});
