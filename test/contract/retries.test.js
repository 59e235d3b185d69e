import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { onBoth } from '../support/backends.js';
import { somePdf } from '../support/files.js';
import { refusedAs } from '../support/refusals.js';

/** The same person, who makes each call twice at once and then again, all under one key. */
const impatient = (person) =>
  person.via(async (call) => {
    const keyed = { ...call, headers: { ...call.headers, 'idempotency-key': randomUUID() } };
    const send = () => person.send(keyed);
    const answers = [...(await Promise.all([send(), send()])), await send()];
    const texts = answers.map(
      ({ status, bytes }) => `${status} ${new TextDecoder().decode(bytes)}`,
    );
    expect(texts, call.url).toEqual(Array(3).fill(texts[0]));
    return answers[0];
  });

const storyOf = ({ events }) => events.map(({ kind }) => kind).join(' ');

onBoth((office) => {
  test('each change of an outgoing letter takes effect once under its key', async () => {
    const { opsClerk, opsHead, logistics } = await office();
    const [clerk, head] = [opsClerk, opsHead].map(impatient);
    await clerk.delete(`/letters/${(await clerk.draftLetter()).id}`);
    let letter = await clerk.draftLetter({ to: [logistics] });
    const file = await clerk.attach(letter, somePdf());
    letter = await clerk.delete(`/letters/${letter.id}/attachments/${file.id}`);
    letter = await clerk.act('take-back', await clerk.submit(letter));
    letter = await head.returnLetter(await clerk.submit(letter), 'Perbaiki');
    letter = await head.approve(await clerk.submit(await clerk.edit(letter, { subject: 'Apel' })));

    expect(storyOf(letter)).toBe(
      'created file_added file_removed submitted taken_back submitted returned edited submitted sent received',
    );
    expect(await opsClerk.list('outbox')).toMatchObject([{ number: '0001/OPS/II/2024' }]);
  });

  test('each change of an incoming letter takes effect once under its key', async () => {
    const { logClerk, logHead, logStaff, sdm, category } = await office();
    const [clerk, head, staff] = [logClerk, logHead, logStaff].map(impatient);
    const receipt = await clerk.registerLetter({ classification: 'confidential' });
    await clerk.attach(receipt, somePdf());
    const letter = await head.edit(await head.read(receipt), { number: 'B/7' });
    const { dispositions } = await head.dispose(letter, { people: [staff], units: [sdm] });
    await staff.finish(letter, dispositions[0]);
    await head.withdraw(letter, dispositions[1]);
    await head.archive(letter, category);

    expect(storyOf(await head.unarchive(letter))).toBe(
      'created received file_added read corrected disposed done withdrawn archived unarchived',
    );
    expect(await logHead.list('inbox')).toMatchObject([{ agenda_number: 1 }]);
  });

  test('an old key tells nothing of a letter that has since gone out of sight', async () => {
    const { logHead, logStaff } = await office();
    const letter = await logHead.registerLetter();
    const read = () => logStaff.act('read', letter, {}, { 'idempotency-key': '1' });
    await read();
    await logHead.edit(letter, { classification: 'confidential', number: 'R/7' });
    expect(await read()).toEqual({ id: letter.id, receipt: true, actions: [] });
  });

  test('a key is one user’s, and a refusal does not spend it', async () => {
    const { opsClerk, opsHead } = await office();
    const create = (person, subject) =>
      person.post('/letters', { direction: 'internal', subject }, { 'idempotency-key': '1' });
    await refusedAs(create(opsClerk, ''), 400, 'invalid');
    expect((await create(opsClerk, 'Apel')).subject).toBe('Apel');
    expect((await create(opsHead, 'Rapat')).subject).toBe('Rapat');
  });
});
