import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SWEEP_LOCK, sweepFiles } from '../../server/features/attachments/sweep.js';
import { office, somePdf } from '../support/office.js';
import { filesIn, refused, times } from '../support/outcomes.js';

const detach = (person, file) => person.delete(`/letters/${file.letter_id}/attachments/${file.id}`);

test('the clerk who registers a confidential letter finishes its uploads, and sees none of it', async () => {
  const { opsClerk, opsHead, addUser, travelTo } = await office();
  const colleague = await addUser('second', 'clerk', opsClerk.unit);
  const id = randomUUID();
  const receipt = await opsClerk.registerLetter({
    classification: 'confidential',
    coming_files: [{ id, file_name: 'scan.pdf' }],
  });
  expect(receipt).toMatchObject({ receipt: true, agenda_number: 1 });
  await opsClerk.attach(receipt, somePdf('tambahan'));
  await refused(colleague.attach(receipt, somePdf(), { id }), 'no_access');

  await travelTo('2024-02-21T03:00:00Z');
  await refused(opsClerk.attach(receipt, somePdf('terlambat')), 'no_access');
  const file = await opsClerk.attach(receipt, somePdf(), { id });
  await refused(opsClerk.download(file), 'no_access');
  await refused(detach(opsClerk, file), 'no_access');
  expect(await opsHead.download(file)).toEqual(somePdf().bytes);
  expect(await opsHead.all(`/letters/${receipt.id}/openings`)).toMatchObject([
    { full_name: opsHead.full_name, attachment_id: id },
  ]);
});

test('a withdrawn scan no longer opens, frees its place, and stays on record', async () => {
  const { app, opsClerk, opsHead, storage } = await office();
  const letter = await opsClerk.registerLetter();
  const [wrong] = await Promise.all(times(10, (page) => opsClerk.attach(letter, somePdf(page))));
  const after = await detach(opsClerk, wrong);

  expect(after.attachments.find(({ id }) => id === wrong.id).state).toBe('withdrawn');
  expect(after.events.at(-1)).toMatchObject({ kind: 'file_removed', note: 'scan.pdf' });
  await opsClerk.attach(letter, somePdf(0), { id: wrong.id });
  await refused(opsHead.download(wrong), 'no_access');
  await opsClerk.attach(letter, somePdf('benar'));
  await sweepFiles(app);
  expect(await filesIn(storage.folder)).toContain(wrong.sha256);
});

test("an id that belongs to another letter's file cannot be taken over", async () => {
  const { opsClerk, logClerk } = await office();
  const theirs = await logClerk.attach(await logClerk.draftLetter(), somePdf('milik LOG'));
  const draft = await opsClerk.draftLetter();
  await refused(opsClerk.attach(draft, somePdf(), { id: theirs.id }), { id: 'taken' });
  await refused(detach(opsClerk, { ...theirs, letter_id: draft.id }), 'no_access');
  expect(await logClerk.download(theirs)).toEqual(somePdf('milik LOG').bytes);
});

test('a file leaves the disk when the last draft lets go of it, but not during a backup', async () => {
  const { app, database, opsClerk, storage } = await office();
  const [first, second] = [await opsClerk.draftLetter(), await opsClerk.draftLetter()];
  await opsClerk.attach(first, somePdf('sendiri'));
  await opsClerk.attach(first, somePdf('bersama'));
  const shared = await opsClerk.attach(second, somePdf('bersama'));
  await opsClerk.delete(`/letters/${first.id}`);
  expect(await filesIn(storage.folder)).toEqual([shared.sha256]);

  const backup = await database.connect();
  await backup.query('select pg_advisory_lock_shared($1)', [SWEEP_LOCK]);
  await detach(opsClerk, shared);
  await sweepFiles(app);
  expect(await filesIn(storage.folder)).toEqual([shared.sha256]);
  await backup.query('select pg_advisory_unlock_all()');
  await backup.end();
  await sweepFiles(app);
  expect(await filesIn(storage.folder)).toEqual([]);
});

test('bytes that one draft lets go of while another takes them are kept', async () => {
  const { opsClerk, logClerk } = await office();
  for (const scan of times(25, somePdf)) {
    const [leaving, taking] = [await opsClerk.draftLetter(), await logClerk.draftLetter()];
    await opsClerk.attach(leaving, scan);
    const [file] = await Promise.all([
      logClerk.attach(taking, scan),
      opsClerk.delete(`/letters/${leaving.id}`),
    ]);
    expect(await logClerk.download(file)).toEqual(scan.bytes);
  }
});
