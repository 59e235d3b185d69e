import { expect, test } from 'vitest';
import { office } from '../support/office.js';

const tasksOf = async (person, filter = 'disposed_to_me') =>
  (await person.list('inbox', { filter })).map((row) => `${row.subject}: ${row.task.state}`);

test('one of three recipients finishes, and the other two stay open', async () => {
  const { logHead, logClerk, logStaff, logStaff2 } = await office();
  const letter = await logHead.dispose(await logClerk.registerLetter(), {
    people: [logStaff, logStaff2, logClerk],
  });
  const [task] = letter.dispositions;
  await expect(logStaff2.finish(letter, task)).rejects.toMatchObject({ status: 403 });
  await expect(logHead.finish(letter, task)).rejects.toMatchObject({ status: 403 });

  const after = await logStaff.finish(letter, task, 'Sudah dihadiri');
  expect(after.dispositions.map(({ state }) => state)).toEqual(['done', 'open', 'open']);
  expect(after.progress).toBe('open');
  expect(await logHead.all('/dispositions', { status: 'done' })).toMatchObject([
    { report: 'Sudah dihadiri' },
  ]);
  expect(await logClerk.all('/dispositions', { status: 'done' })).toEqual([]);
});

test('open tasks come first, outlast archiving, and fall overdue at midnight', async () => {
  const { logHead, logClerk, logStaff, category, travelTo } = await office();
  const give = async (subject, due_date) =>
    logHead.dispose(await logClerk.registerLetter({ subject }), { people: [logStaff], due_date });
  await expect(give('Kemarin', '2024-02-13')).rejects.toMatchObject({
    fields: { due_date: 'past_date' },
  });
  const [old, done] = [await give('Lama', '2024-02-14'), await give('Baru')];
  await logHead.dispose(old, { people: [logStaff] });
  await logStaff.finish(done, done.dispositions[0]);
  await logClerk.archive(old, category);
  expect(await tasksOf(logStaff)).toEqual(['Lama: open', 'Baru: done']);
  expect(await logStaff.counts()).toMatchObject({ open_tasks: 1, overdue: 0 });

  await logClerk.archive(done, category);
  await travelTo('2024-02-14T17:00:00Z');
  expect(await tasksOf(logStaff)).toEqual(['Lama: open']);
  expect(await tasksOf(logStaff, 'overdue')).toEqual(['Lama: open']);
  expect((await logHead.counts()).given_overdue).toBe(1);
  expect((await logStaff.finish(old, old.dispositions[0])).state).toBe('archived');
});

test('a letter disposed to a unit arrives there once, and comes back unread', async () => {
  const { opsHead, logHead, sdmHead, sdmClerk, category } = await office();
  const letter = await opsHead.sendLetter({ to: [logHead.unit] });
  await logHead.dispose(letter, { units: [sdmHead.unit, opsHead.unit] });
  await sdmHead.dispose(letter, { people: [sdmClerk], instruction: 'Urusan dalam' });
  await sdmClerk.archive(await sdmClerk.read(letter), category);
  await logHead.dispose(letter, { units: [sdmHead.unit] });

  expect(await sdmClerk.list('inbox')).toMatchObject([
    { id: letter.id, unread: true, agenda_number: 1 },
  ]);
  expect(await opsHead.list('inbox')).toMatchObject([{ id: letter.id }]);
  const mine = (await sdmHead.open(letter)).dispositions.find((task) =>
    task.actions.includes('done'),
  );
  await sdmHead.finish(letter, mine, 'Selesai kami proses');

  const giver = await logHead.open(letter);
  expect(giver.dispositions[0]).toMatchObject({ state: 'done', report: 'Selesai kami proses' });
  expect(JSON.stringify(giver)).not.toContain('Urusan dalam');
  expect(JSON.stringify(await opsHead.open(letter))).not.toContain('Biro SDM');

  await opsHead.archive(letter, category);
  expect(await opsHead.list('archive')).toHaveLength(1);
});

test('a confidential letter is lent by a disposition, and each opening is on record', async () => {
  const { logHead, logClerk, logStaff } = await office();
  const receipt = await logClerk.registerLetter({
    classification: 'confidential',
    subject: 'Sasaran operasi',
  });
  expect(receipt).toMatchObject({ receipt: true, agenda_number: 1, received_date: '2024-01-03' });
  expect(receipt.subject).toBeUndefined();

  const letter = await logHead.dispose(receipt, { people: [logStaff] });
  await logStaff.open(letter);
  expect((await logStaff.open(letter)).actions).toEqual(['read', 'done']);
  await logHead.withdraw(letter, letter.dispositions[0]);
  await expect(logStaff.open(letter)).rejects.toMatchObject({ code: 'no_access' });

  const openings = await logHead.all(`/letters/${letter.id}/openings`);
  expect(openings.find((line) => line.user_id === logStaff.id)).toMatchObject({
    full_name: 'Agus Setiawan',
    times: 2,
  });
});
