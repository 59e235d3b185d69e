import { expect, onTestFinished, test, vi } from 'vitest';
import { onBoth } from '../support/backends.js';
import { somePdf } from '../support/office.js';
import { refused } from '../support/outcomes.js';
import { deniedAccess, refusedAs } from '../support/refusals.js';

onBoth((office) => {
  test('at six in the morning today is today, and a date must be real and in order', async () => {
    const { logClerk } = await office({ at: '2024-03-04T23:00:00Z' });
    const register = (letter_date, received_date) =>
      logClerk.registerLetter({ letter_date, received_date });
    await refused(register('2024-03-06', '2024-03-06'), {
      letter_date: 'future_date',
      received_date: 'future_date',
    });
    await refused(register('2024-02-31', '2024-03-05'), { letter_date: 'bad_date' });
    await refused(register('2024-03-05', '2024-03-04'), { received_date: 'before_letter_date' });
    expect(await register('2024-03-05', '2024-03-05')).toMatchObject({
      letter_date: '2024-03-05',
      agenda_number: 1,
      unread: true,
    });
  });

  test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    '1 March stays 1 March on a machine in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      onTestFinished(vi.unstubAllEnvs);
      const { logClerk } = await office({ at: '2024-03-05T03:00:00Z' });
      const dates = { letter_date: '2024-03-01', received_date: '2024-03-01' };
      let letter = await logClerk.registerLetter(dates);
      for (const subject of ['Satu', 'Dua', 'Tiga'])
        letter = await logClerk.edit(letter, { ...letter, subject });
      expect([letter, ...(await logClerk.list('inbox'))]).toMatchObject([dates, dates]);
    },
  );

  test("a sender's number has 1 to 60 characters", async () => {
    const { logClerk } = await office();
    const number = 'B/123/é/🚓/'.repeat(6);
    expect((await logClerk.registerLetter({ number })).number).toBe(number);
    await refused(logClerk.registerLetter({ number: `${number}1` }), { number: 'too_long:60' });
    await refused(logClerk.registerLetter({ number: '' }), { number: 'required' });
  });

  test('a subject is stored and found as typed, without what pasting left in it', async () => {
    const { logClerk } = await office();
    const subject = `Apel Jum'at <b>100%</b> "a_b" \\`;
    await logClerk.registerLetter({ subject });
    const pasted = await logClerk.registerLetter({
      subject: 'Rapat\0\r\nstaf\u00a0pagi ',
      summary: 'Satu\0\r\ndua',
    });
    expect(pasted).toMatchObject({ subject: 'Rapat staf pagi', summary: 'Satu\ndua' });
    for (const q of [subject, '100%', 'a_b', '%', '\\']) {
      expect(await logClerk.list('inbox', { q })).toMatchObject([{ subject }]);
    }
  });

  test('a correction keeps the old values, and only a head lowers the classification', async () => {
    const { logClerk, logHead, logStaff } = await office();
    const letter = await logClerk.registerLetter({ number: '551/1', classification: 'restricted' });
    await refusedAs(logStaff.edit(letter, { number: '551/7' }), 403, 'not_allowed');
    const corrected = await logClerk.edit(letter, { number: '551/7', received_date: '2024-01-04' });
    expect(corrected).toMatchObject({
      number: '551/7',
      received_date: '2024-01-04',
      agenda_number: 1,
    });
    expect(corrected.events.at(-1).changes).toEqual({
      number: { from: '551/1', to: '551/7' },
      received_date: { from: '2024-01-03', to: '2024-01-04' },
    });

    await refusedAs(logHead.edit(letter, { number: '551/9' }), 409, 'stale_version');
    await refused(logClerk.edit(corrected, { letter_date: '2024-01-05' }), {
      received_date: 'before_letter_date',
    });
    const lower = { classification: 'ordinary' };
    await refusedAs(logClerk.edit(corrected, lower), 403, 'not_allowed', {
      fields: { classification: 'head_lowers' },
    });
    expect(await logHead.edit(corrected, lower)).toMatchObject(lower);
    await refusedAs(logClerk.delete(`/letters/${letter.id}`), 409, 'wrong_state');
  });

  test('the clerk of a confidential letter gets a receipt, and finishes its scans', async () => {
    const { logClerk, logHead } = await office();
    const receipt = await logClerk.registerLetter({ classification: 'confidential' });
    expect(receipt).toMatchObject({ receipt: true, agenda_number: 1, received_date: '2024-01-03' });
    expect(receipt).not.toHaveProperty('subject');
    const scan = await logClerk.attach(receipt, somePdf());
    await deniedAccess(logClerk.download(scan));
    expect(await logHead.download(scan)).toEqual(somePdf().bytes);
  });

  test('a duplicate is taken, and pointed out only to those who see the first', async () => {
    const { logClerk, logHead, opsHead } = await office();
    const first = await logClerk.registerLetter();
    const second = await logClerk.registerLetter({ classification: 'confidential' });
    await logClerk.registerLetter({ sender_external: 'Dinas Sosial' });
    const duplicates = (person) =>
      person.all('/letters/duplicates', {
        sender_external: ' dinas  perhubungan provinsi',
        number: '551/2210/dishub',
      });
    expect(await duplicates(logHead)).toMatchObject([{ id: second.id }, { id: first.id }]);
    expect(await duplicates(logClerk)).toMatchObject([{ id: first.id }]);
    expect(await duplicates(opsHead)).toEqual([]);
  });

  test('of three people with the same instruction, the one who finishes closes only their own', async () => {
    const { logHead, logClerk, logStaff, logStaff2, opsStaff } = await office();
    const letter = await logClerk.registerLetter();
    const dispose = (fields) =>
      logHead.dispose(letter, { people: [logStaff, logStaff2, logClerk], ...fields });
    await refused(dispose({ due_date: '2024-02-13' }), { due_date: 'past_date' });
    await refused(dispose({ instruction: '' }), { instruction: 'required' });
    await refused(dispose({ people: [] }), { to_user_ids: 'recipient_required' });
    await refused(dispose({ people: [logStaff, opsStaff] }), { to_user_ids: 'unknown' });

    const [task] = (await dispose({ due_date: '2024-02-14' })).dispositions;
    await refusedAs(logStaff2.finish(letter, task), 403, 'not_allowed');
    const { dispositions } = await logStaff.finish(letter, task, 'Sudah');
    expect(dispositions).toMatchObject([
      { state: 'done', report: 'Sudah' },
      { state: 'open' },
      { state: 'open' },
    ]);
    await refusedAs(logHead.withdraw(letter, task), 409, 'wrong_state');
    expect(await logStaff2.list('inbox', { filter: 'disposed_to_me' })).toMatchObject([
      { task: { state: 'open' } },
    ]);
    expect(await logHead.all('/dispositions')).toHaveLength(2);
  });

  test('a recipient named twice, in either letter case, gets one instruction', async () => {
    const { logHead, logStaff, sdmHead, sdm } = await office();
    const twice = ({ id }) => [{ id }, { id: id.toUpperCase() }];
    const letter = await logHead.dispose(await logHead.registerLetter(), {
      people: twice(logStaff),
      units: twice(sdm),
    });
    expect(letter.dispositions).toMatchObject([{ to_user: logStaff.id }, { to_unit_id: sdm.id }]);
    expect(await sdmHead.list('inbox', { filter: 'disposed_to_me' })).toMatchObject([
      { agenda_number: 1, unread: true },
    ]);
  });

  test('a task stays behind when its holder moves to another unit that has the letter', async () => {
    const { admin, opsHead, logHead, logStaff, logistics, sdm } = await office();
    await logHead.dispose(await opsHead.sendLetter({ to: [logistics, sdm] }), {
      people: [logStaff],
    });
    await admin.patch(`/admin/users/${logStaff.id}`, { unit_id: sdm.id });
    expect(await logStaff.list('inbox', { filter: 'disposed_to_me' })).toEqual([]);
    expect((await logStaff.counts()).open_tasks).toBe(0);
  });

  test('a confidential letter does not follow its holder to another unit that has it', async () => {
    const { admin, opsHead, logHead, logStaff, logistics, sdm } = await office();
    const letter = await opsHead.sendLetter({
      to: [logistics, sdm],
      classification: 'confidential',
    });
    await logHead.dispose(letter, { people: [logStaff] });
    expect(await logStaff.list('inbox')).toHaveLength(1);
    await admin.patch(`/admin/users/${logStaff.id}`, { unit_id: sdm.id });
    expect(await logStaff.list('inbox')).toEqual([]);
    await deniedAccess(logStaff.open(letter));
  });

  test('no suggested recipient comes from a confidential letter', async () => {
    const { logHead, logStaff, logStaff2 } = await office();
    const give = async (classification, person) =>
      logHead.dispose(await logHead.registerLetter({ classification }), { people: [person] });
    await give('restricted', logStaff);
    await give('confidential', logStaff2);
    expect(await logHead.all('/recent-recipients')).toEqual([{ id: logStaff.id }]);
  });

  test('an agenda number belongs to the year in which it is given, whenever the letter came', async () => {
    const { logClerk, travelTo } = await office({ at: '2024-12-31T16:30:00Z' });
    const register = async (received_date) =>
      (await logClerk.registerLetter({ received_date })).agenda_number;
    expect(await register('2024-12-31')).toBe(1);
    await travelTo('2024-12-31T17:30:00Z');
    expect([await register('2024-12-31'), await register('2025-01-01')]).toEqual([1, 2]);
  });
});
