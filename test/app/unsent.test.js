import { DAY, HOUR } from '@warkat/rules';
import { describe, expect, test } from 'vitest';
import { isWaiting } from '../../src/services/Unsent/entry.js';
import { somePdf } from '../support/files.js';
import { LOST_REPLY, LOST_REQUEST, never, until } from '../support/headless-phone.js';
import { phoneOffice, turnClock } from '../support/phone-office.js';

const office = phoneOffice();
const CREATE = /^POST \/letters$/;
const UPLOAD = /^POST .*attachments$/;
const kindsOf = ({ events }) => events.map(({ kind }) => kind);

async function clerkAtWork() {
  const people = await office.newUnit();
  return { ...people, phone: await office.phoneOf(people.clerk) };
}

async function theOnlyLetter(person, box) {
  const rows = await person.list(box);
  expect(rows).toHaveLength(1);
  return person.open(rows[0]);
}

const agendaOf = async (clerk) =>
  (await clerk.list('inbox'))
    .sort((a, b) => a.agenda_number - b.agenda_number)
    .map(({ number }) => number);

describe('typing', () => {
  test('stays on the phone, with its files, through a kill, an ended session and a week', async () => {
    const { clerk, phone } = await clerkAtWork();
    const form = phone.compose();
    await form.attach(somePdf('lampiran'));
    await form.type({ subject: 'Apel pagi' });
    await phone.start();

    const again = phone.reopen(form);
    await office.endSessions();
    let typed;
    await until(() => {
      if (!phone.state.session.user) return true;
      again.type({ body: (typed = `${again.values().body}x`) });
    });
    turnClock(7 * DAY);
    await phone.start();
    await phone.signIn(clerk);
    await phone.stocked();
    await clerk.refresh();
    expect(await clerk.list('outbox')).toEqual([]);

    await phone.reopen(form).finish();
    const letter = await theOnlyLetter(clerk, 'outbox');
    expect(letter).toMatchObject({ subject: 'Apel pagi', body: typed });
    expect(await clerk.download(letter.attachments[0])).toEqual(somePdf('lampiran').bytes);
    expect(phone.sections()).not.toContain('unsent');
  });

  test('gets the photo that was being taken when the app was killed', async () => {
    const { phone } = await clerkAtWork();
    const form = phone.register();
    phone.device.takePhoto = () => never(phone.kill());
    phone.account.desk.photograph(form.id);
    await phone.died;
    phone.disk.pendingPhoto = { bytes: Uint8Array.of(1, 2, 3), width: 30, height: 40 };
    await phone.start();
    const [{ pages, atCamera }] = phone.unsent;
    expect(atCamera).toBeNull();
    expect(await phone.account.desk.readBlob(pages[0].blob)).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('is still saved after a second form on the same letter has closed', async () => {
    const { clerk, phone } = await clerkAtWork();
    const draft = await clerk.draftLetter();
    const form = phone.compose(draft);
    phone.compose(draft).close();
    await form.finish({ subject: 'Perihal baru' });
    expect((await clerk.open(draft)).subject).toBe('Perihal baru');
  });

  test('on a full phone is reported as not kept, and is sent once there is room', async () => {
    const { clerk, phone } = await clerkAtWork();
    const form = phone.compose();
    phone.disk.full = true;
    await expect(form.type({ subject: 'Apel' })).rejects.toEqual({ code: 'phone_full' });
    await expect(form.attach(somePdf())).rejects.toEqual({ code: 'phone_full' });
    await expect(form.save()).rejects.toEqual({ code: 'phone_full' });
    phone.disk.full = false;
    await form.finish();
    expect(kindsOf(await theOnlyLetter(clerk, 'outbox'))).toEqual(['created']);
  });
});

describe('a save', () => {
  test('tapped twice makes one letter and one event', async () => {
    const { clerk, phone } = await clerkAtWork();
    const form = phone.register();
    const outcomes = [...(await Promise.all([form.save(), form.save()])), await form.save()];
    expect(outcomes.map(({ letter }) => letter.agenda_number)).toEqual([1, 1, 1]);
    expect(phone.calls.filter((call) => /^PATCH|^POST \/letters$/.test(call))).toHaveLength(1);
    expect(kindsOf(await theOnlyLetter(clerk, 'inbox'))).toEqual(['created', 'received']);
  });

  test('is on the server exactly once, at whichever step the app is killed', async () => {
    const { clerk, phone } = await clerkAtWork();
    const saved = [];
    for (let steps = 0, outcome; !outcome; steps++) {
      const form = phone.register();
      await form.type({ number: `${steps}` });
      await form.attach(somePdf(steps));
      phone.killAfter(steps);
      outcome = await Promise.race([form.finish(), phone.died]);
      await phone.start();
      if (phone.unsent[0]?.typed) await phone.reopen(form).finish();
      await phone.synced();
      saved.push(`${steps}`);
    }
    expect(saved.length).toBeGreaterThan(8);
    expect(await agendaOf(clerk)).toEqual(saved);
    for (const row of await clerk.list('inbox')) {
      const letter = await clerk.open(row);
      expect(kindsOf(letter)).toEqual(['created', 'received', 'file_added']);
      expect(await clerk.download(letter.attachments[0])).toEqual(somePdf(row.number).bytes);
    }
    await until(() => !phone.sections().includes('unsent'));
  });

  test('that is on its way loses neither a later save nor later typing', async () => {
    const { clerk, phone } = await clerkAtWork();
    const form = phone.compose();
    const held = phone.holdReply(CREATE);
    const first = form.save({ subject: 'Satu' });
    const letReplyArrive = await held;
    const second = form.save({ subject: 'Dua' });
    await form.type({ subject: 'Tiga' });
    letReplyArrive();
    await Promise.all([first, second]);
    expect((await theOnlyLetter(clerk, 'outbox')).subject).toBe('Dua');
    await phone.start();
    expect(phone.reopen(form).values().subject).toBe('Tiga');
  });

  test('keeps recipients that the form still shows after a change of direction', async () => {
    const { clerk, phone } = await clerkAtWork();
    const form = phone.compose();
    await form.save({
      subject: 'Apel',
      direction: 'outgoing_external',
      recipient_unit_ids: [office.ops.id],
    });
    await form.finish({ direction: 'internal' });
    expect((await theOnlyLetter(clerk, 'outbox')).recipient_unit_ids).toEqual([office.ops.id]);
  });

  test('that is refused stays with its cause, holds up no other, and can be mended', async () => {
    const { clerk, phone } = await clerkAtWork();
    await phone.goOffline();
    await phone.register().finish({ number: 'salah', received_date: '2999-01-01' }, [somePdf()]);
    await phone.register().finish({ number: 'benar' });
    await phone.goOnline();
    await phone.synced();
    await phone.start();
    expect(phone.unsent).toMatchObject([{ refusal: { fields: { received_date: 'future_date' } } }]);

    const { letter } = await phone.reopen(phone.unsent[0]).finish({ received_date: '2024-01-05' });
    expect(await agendaOf(clerk)).toEqual(['benar', 'salah']);
    expect((await clerk.open(letter)).attachments).toMatchObject([{ state: 'stored' }]);
    expect(phone.calls.filter((call) => CREATE.test(call))).toHaveLength(3);
  });

  test('for a former unit waits for the user, who can put it in the present one', async () => {
    const { clerk, phone } = await clerkAtWork();
    const { unit } = await office.newUnit();
    phone.trap(CREATE, LOST_REPLY);
    await phone.compose().finish({ subject: 'Apel' }, [somePdf()]);
    await phone.goOffline();
    await office.admin.patch(`/admin/users/${clerk.id}`, { unit_id: unit.id });
    await phone.goOnline();
    await until(() => phone.state.session.user.unit_id === unit.id && phone.hasSentAll);
    expect(phone.unsent).toMatchObject([{ refusal: { code: 'unit_changed' } }]);
    expect(await clerk.list('outbox')).toEqual([]);

    await phone.reopen(phone.unsent[0]).finish();
    expect(await theOnlyLetter(clerk, 'outbox')).toMatchObject({
      subject: 'Apel',
      attachments: [{ state: 'stored' }],
    });
  });

  test('of a reply to a letter that has gone out of sight makes a draft without the link', async () => {
    const { clerk, head, phone } = await clerkAtWork();
    const { id } = await head.registerLetter({ classification: 'confidential' });
    await phone.compose().finish({ subject: 'Balasan', reply_to_id: id });
    expect(await theOnlyLetter(clerk, 'outbox')).toMatchObject({ subject: 'Balasan', thread: [] });
  });
});

describe('a pile registered offline', () => {
  test('waits a week, and gets its agenda numbers in order whatever the line and the clock do', async () => {
    const { clerk, phone } = await clerkAtWork();
    await phone.goOffline();
    for (const number of ['1', '2', '3', '4']) {
      expect(await phone.register().finish({ number }, [somePdf(number)])).toEqual({});
      turnClock(-HOUR);
    }
    turnClock(7 * DAY);
    await phone.start();
    await phone.goOffline();
    expect(phone.unsent.map(isWaiting)).toEqual([true, true, true, true]);

    phone.trap(CREATE, LOST_REQUEST);
    phone.trap(CREATE, (pass) => pass());
    phone.trap(CREATE, LOST_REPLY);
    await phone.goOnline();
    await phone.register().finish({ number: '5' });
    await phone.register().finish({ number: '6' });
    await phone.synced();
    await clerk.refresh();
    expect(await agendaOf(clerk)).toEqual(['1', '2', '3', '4', '5', '6']);
  });

  test('is not held up for good by one letter that a proxy will not pass', async () => {
    const { clerk, phone } = await clerkAtWork();
    const blocked = { status: 403, data: '<h1>Blocked</h1>' };
    phone.trap(CREATE, (pass, { data }) => (data.includes('1=1') ? blocked : pass()), Infinity);
    for (const number of ['1=1', '2', '3', '4', '5']) await phone.register().finish({ number });
    expect(await agendaOf(clerk)).toEqual(['2', '3', '4', '5']);
    expect(phone.unsent.map(isWaiting)).toEqual([true]);
  });
});

describe('an upload', () => {
  test('that a proxy refuses with a page waits for "Retry upload", also after a restart', async () => {
    const { clerk, phone } = await clerkAtWork();
    phone.trap(UPLOAD, () => ({ status: 413, data: '<h1>Request Entity Too Large</h1>' }));
    const { letter } = await phone.register().finish({}, [somePdf()]);
    await phone.start();
    const [{ id, files }] = phone.unsent;
    expect(files).toMatchObject([{ failure: { code: 'too_large' } }]);
    await phone.account.desk.retryFile(id, files[0].id);
    expect((await clerk.open(letter)).attachments).toMatchObject([{ state: 'stored' }]);
    expect(phone.calls.filter((call) => UPLOAD.test(call))).toHaveLength(2);
  });

  test('that failed goes on as soon as the connection is back', async () => {
    const { clerk, phone } = await clerkAtWork();
    phone.trap(UPLOAD, LOST_REPLY);
    await phone.register().finish({}, [somePdf()]);
    await phone.goOffline();
    await phone.goOnline();
    expect(phone.calls.filter((call) => UPLOAD.test(call))).toHaveLength(2);
    await phone.synced();
    expect(kindsOf(await theOnlyLetter(clerk, 'inbox'))).toEqual([
      'created',
      'received',
      'file_added',
    ]);
  });

  test('is cut when its file is removed, so that the file does not come back', async () => {
    const { clerk, phone } = await clerkAtWork();
    const form = phone.compose();
    await form.attach(somePdf('salah'));
    const slow = new Promise((started) =>
      phone.trap(UPLOAD, (pass) => new Promise(started).then(pass)),
    );
    const { uploads } = await form.save({ subject: 'Apel' });
    const letItGoOn = await slow;
    await phone.account.desk.removeFile(form.id, phone.unsent[0].files[0].id);
    await form.finish();
    letItGoOn();
    await uploads;
    expect((await theOnlyLetter(clerk, 'outbox')).attachments).toEqual([]);
    expect(phone.unsent).toEqual([]);
  });

  test('of a large file is not spent on an expired token', async () => {
    const { phone } = await clerkAtWork();
    phone.trap(CREATE, (pass) => pass().finally(office.expireTokens));
    await phone.register().finish({}, [somePdf('besar', 500_000)]);
    expect(phone.calls.filter((call) => UPLOAD.test(call))).toHaveLength(1);
    expect(phone.unsent).toEqual([]);
  });
});

test('Approve tapped twice, or again an hour after a lost reply, uses one number', async () => {
  const { head } = await office.newUnit();
  const phone = await office.phoneOf(head);
  const { id, version } = await head.draftLetter({ to: [office.ops] });
  const approve = () => phone.act({ id, path: '/approve', data: { version } });
  phone.trap(/approve/, LOST_REPLY, 2);
  await Promise.allSettled([approve(), approve()]);
  turnClock(HOUR);
  const letter = await approve();
  expect(letter.number).toMatch(/^0001\//);
  expect(kindsOf(letter).filter((kind) => kind === 'sent')).toHaveLength(1);
});
