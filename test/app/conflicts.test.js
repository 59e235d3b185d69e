import { describe, expect, test } from 'vitest';
import { somePdf } from '../support/files.js';
import { LOST_REPLY, LOST_REQUEST, until } from '../support/headless-phone.js';
import { phoneOffice } from '../support/phone-office.js';

const office = phoneOffice();
const UPLOAD = /^POST .*attachments$/;

async function draftOnTwoPhones() {
  const people = await office.newUnit();
  const draft = await people.clerk.draftLetter({ subject: 'Asli', to: [office.ops] });
  return { ...people, draft, phone: await office.phoneOf(people.clerk) };
}

/** Oldest first, each as `[subject, state, the states of its files]`. */
async function outboxOf(person) {
  const letters = await Promise.all((await person.list('outbox')).reverse().map(person.open));
  return letters.map(({ subject, state, attachments }) => [
    subject,
    state,
    attachments.map((file) => file.state),
  ]);
}

async function reconnect(phone) {
  await phone.goOffline();
  await phone.goOnline();
  await phone.synced();
}

describe('a draft changed on the phone', () => {
  test.each([
    [
      'changed',
      ({ clerk, draft }) => clerk.edit(draft, { subject: 'Lain' }),
      [['Lain', 'draft', []]],
    ],
    ['submitted', ({ clerk, draft }) => clerk.submit(draft), [['Asli', 'awaiting_approval', []]]],
    [
      'sent',
      ({ clerk, head, draft }) => clerk.submit(draft).then(head.approve),
      [['Asli', 'sent', []]],
    ],
    ['deleted', ({ clerk, draft }) => clerk.delete(`/letters/${draft.id}`), []],
  ])(
    'and %s elsewhere becomes one second draft, with its files',
    async (_how, elsewhere, first) => {
      const scene = await draftOnTwoPhones();
      const { clerk, draft, phone } = scene;
      await phone.goOffline();
      await phone.compose(draft).finish({ subject: 'Dari ponsel' }, [somePdf()]);
      await elsewhere(scene);
      await reconnect(phone);
      expect(await outboxOf(clerk)).toEqual([...first, ['Dari ponsel', 'draft', ['stored']]]);
      expect(phone.state.unsent).toMatchObject({ entries: [], secondDrafts: 1 });
    },
  );

  test('does not overwrite a change that came between its lost reply and the retry', async () => {
    const { clerk, draft, phone } = await draftOnTwoPhones();
    const form = phone.compose(draft);
    phone.trap(/^PATCH/, LOST_REPLY);
    await form.save({ subject: 'Satu' });
    await clerk.edit(await clerk.open(draft), { subject: 'Lain' });

    const { letter } = await form.save();
    await expect(clerk.submit(letter)).rejects.toMatchObject({ code: 'stale_version' });
    expect(await outboxOf(clerk)).toEqual([['Lain', 'draft', []]]);

    expect(await form.finish({ subject: 'Dua' })).toMatchObject({ secondDraft: true });
    expect(await outboxOf(clerk)).toEqual([
      ['Lain', 'draft', []],
      ['Dua', 'draft', []],
    ]);
  });

  test('still finishes the upload that the first draft waits for', async () => {
    const { clerk, draft, phone } = await draftOnTwoPhones();
    const form = phone.compose(draft);
    phone.trap(UPLOAD, LOST_REQUEST);
    await form.attach(somePdf());
    const { letter, uploads } = await form.save();
    await uploads;
    await clerk.edit(letter, { subject: 'Lain' });
    await form.finish({ subject: 'Dua' });
    expect(await outboxOf(clerk)).toEqual([
      ['Lain', 'draft', ['stored']],
      ['Dua', 'draft', []],
    ]);
  });
});

test('a draft saved unchanged makes no second draft', async () => {
  const { clerk, draft, phone } = await draftOnTwoPhones();
  const form = phone.compose(draft);
  await clerk.submit(draft);
  await form.finish();
  expect(await outboxOf(clerk)).toEqual([['Asli', 'awaiting_approval', []]]);
});

describe('a file that has yet to reach its draft', () => {
  async function failedUpload() {
    const scene = await draftOnTwoPhones();
    scene.phone.trap(UPLOAD, LOST_REQUEST);
    await scene.phone.compose(scene.draft).finish({}, [somePdf()]);
    return scene;
  }

  test('gets a second draft when the first is deleted elsewhere', async () => {
    const { clerk, draft, phone } = await failedUpload();
    await clerk.delete(`/letters/${draft.id}`);
    await reconnect(phone);
    expect(await outboxOf(clerk)).toEqual([['Asli', 'draft', ['stored']]]);
  });

  test('and is removed elsewhere stays on the phone, until its user attaches it again', async () => {
    const { clerk, head, draft, phone } = await failedUpload();
    const [{ id, files }] = phone.unsent;
    const without = await head.delete(`/letters/${draft.id}/attachments/${files[0].id}`);
    await phone.start();
    await until(() => phone.unsent[0].files[0].failure.code === 'file_removed');
    await phone.compose(without).finish({ subject: 'Lain' });
    expect(await outboxOf(clerk)).toEqual([['Lain', 'draft', []]]);

    await phone.account.desk.retryFile(id, files[0].id);
    expect(await outboxOf(clerk)).toEqual([['Lain', 'draft', ['stored']]]);
    expect(phone.unsent).toEqual([]);
  });

  test('goes with a draft that is deleted on this phone', async () => {
    const { clerk, draft, phone } = await failedUpload();
    await phone.act({ id: draft.id, method: 'DELETE' });
    await reconnect(phone);
    expect(await outboxOf(clerk)).toEqual([]);
    expect(phone.sections()).not.toContain('unsent');
  });
});

test('a correction that meets another is shown with it, and then overwrites only its own fields', async () => {
  const { clerk, head } = await office.newUnit();
  const letter = await clerk.registerLetter();
  const phone = await office.phoneOf(clerk);
  await phone.goOffline();
  await phone.register(letter).finish({ number: 'B/7' });
  await head.edit(letter, { subject: 'Dari kepala' });
  await reconnect(phone);
  expect(phone.unsent).toMatchObject([{ refusal: { code: 'stale_version' } }]);

  const both = { number: 'B/7', subject: 'Dari kepala' };
  const form = phone.register(await clerk.open(letter));
  expect(form.values()).toMatchObject(both);
  await form.finish();
  expect(await clerk.list('inbox')).toMatchObject([both]);
});
