import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { onBoth, stillClock } from '../support/backends.js';
import { A_WORKDAY } from '../support/office.js';
import { refused } from '../support/outcomes.js';
import { refusedAs } from '../support/refusals.js';

const subjects = async (person, box, query) =>
  (await person.list(box, query)).map(({ subject }) => subject);

onBoth((office) => {
  test('sixty letters of one instant each appear once, while more arrive', async () => {
    const { logClerk } = await office({ clock: stillClock(A_WORKDAY) });
    const letters = await Promise.all(Array.from({ length: 60 }, () => logClerk.registerLetter()));
    const pages = [];
    do {
      pages.push(await logClerk.get('/letters', { cursor: pages.at(-1)?.next_cursor }));
      await logClerk.registerLetter();
    } while (pages.at(-1).next_cursor);

    const ids = (items) => items.map(({ id }) => id).sort();
    expect(pages.map(({ items }) => items.length)).toEqual([25, 25, 10]);
    expect(ids(pages.flatMap(({ items }) => items))).toEqual(ids(letters));
  });

  test('the Inbox is filtered and searched', async () => {
    const { opsHead, logClerk, logistics } = await office();
    await opsHead.sendLetter({
      to: [logistics],
      subject: 'Rapat koordinasi',
      body: 'Bawa laporan bulanan.',
    });
    await logClerk.read(await logClerk.registerLetter({ subject: 'Apel', priority: 'urgent' }));
    await logClerk.registerLetter({
      subject: 'Banjir',
      priority: 'very_urgent',
      number: 'B/9/KEP.2.1',
    });

    const inbox = (query) => subjects(logClerk, 'inbox', query);
    expect(await inbox({ filter: 'all' })).toEqual(['Banjir', 'Apel', 'Rapat koordinasi']);
    expect(await inbox({ filter: 'unread' })).toEqual(['Banjir', 'Rapat koordinasi']);
    expect(await inbox({ filter: 'urgent' })).toEqual(['Banjir', 'Apel']);
    for (const q of ['0001/OPS', '1/ops', 'koordi', 'rapat  KOORDINASI', 'operasi laporan']) {
      expect(await inbox({ q }), q).toEqual(['Rapat koordinasi']);
    }
    expect(await inbox({ q: 'perhubungan', filter: 'unread' })).toEqual(['Banjir']);
    expect(await inbox({ q: 'kep.2.1 apel' })).toEqual([]);
    await refused(inbox({ filter: 'lain' }), { filter: 'malformed' });
  });

  test('a batch holds whole letters, and names those that a phone must not keep', async () => {
    const { logHead } = await office();
    const open = await logHead.registerLetter();
    const secret = await logHead.registerLetter({ classification: 'confidential' });
    const unknown = randomUUID();
    expect(await logHead.get('/letters/batch', { ids: [open.id, secret.id, unknown] })).toEqual({
      items: [open],
      confidential_ids: [secret.id],
      refused_ids: [unknown],
    });
  });

  test('each unit archives its own copy under a category, and a head brings it back', async () => {
    const { opsHead, logClerk, logHead, logistics, category } = await office();
    const letter = await opsHead.sendLetter({ to: [logistics], subject: 'Apel' });
    await refused(logClerk.archive(letter, {}), { category_id: 'required' });
    await refused(logClerk.archive(letter, logistics), { category_id: 'unknown' });
    expect(await logClerk.archive(letter, category)).toMatchObject({
      state: 'archived',
      archive_category_id: category.id,
      keep_until: '2029-12-31',
    });
    expect(await logClerk.list('inbox')).toEqual([]);
    expect((await logClerk.counts()).unread).toBe(0);
    expect(await subjects(logClerk, 'archive', { q: 'apel' })).toEqual(['Apel']);
    expect(await opsHead.list('outbox')).toMatchObject([{ state: 'sent' }]);

    await refusedAs(logClerk.unarchive(letter), 403, 'not_allowed');
    await logHead.unarchive(letter);
    expect(await subjects(logClerk, 'inbox')).toEqual(['Apel']);
  });

  test('a letter that is disposed back to its sender leaves the Archive there', async () => {
    const { opsHead, logHead, ops, logistics, category } = await office();
    const letter = await opsHead.archive(await opsHead.sendLetter({ to: [logistics] }), category);
    await logHead.dispose(letter, { units: [ops] });
    expect(await opsHead.list('inbox')).toMatchObject([{ state: 'sent', unread: true }]);
    expect(await opsHead.list('archive')).toEqual([]);
    await opsHead.archive(letter, category);
    expect(await opsHead.list('archive')).toHaveLength(1);
  });

  test('the Archive is narrowed by direction, category, year, other party, dates and retention', async () => {
    const { admin, opsHead, logHead, ops, logistics, sdm, category, travelTo } = await office();
    const brief = await admin.post('/admin/categories', {
      code: 'UM',
      name: 'Umum',
      retention_years: 1,
    });
    const register = (subject, letter_date) => logHead.registerLetter({ subject, letter_date });
    await logHead.archive(
      await opsHead.sendLetter({ to: [logistics], subject: 'Dari OPS' }),
      category,
    );
    await logHead.archive(await logHead.sendLetter({ to: [sdm], subject: 'Ke SDM' }), category);
    await logHead.archive(await register('Awal 2023', '2023-01-01'), brief);
    await logHead.archive(await register('Akhir 2022', '2022-12-31'), brief);
    await logHead.archive(await register('Lama', '2020-06-01'), category);

    const archive = (query) => subjects(logHead, 'archive', query);
    expect(await archive()).toEqual(['Ke SDM', 'Dari OPS', 'Awal 2023', 'Akhir 2022', 'Lama']);
    expect(await archive({ direction: 'internal' })).toEqual(['Ke SDM', 'Dari OPS']);
    expect(await archive({ category_id: brief.id })).toEqual(['Awal 2023', 'Akhir 2022']);
    expect(await archive({ year: 2023 })).toEqual(['Awal 2023']);
    expect(await archive({ unit_id: ops.id })).toEqual(['Dari OPS']);
    expect(await archive({ unit_id: sdm.id })).toEqual(['Ke SDM']);
    expect(await archive({ unit_id: logistics.id })).toEqual([]);
    expect(await archive({ from: '2022-12-31', to: '2023-01-01' })).toEqual([
      'Awal 2023',
      'Akhir 2022',
    ]);
    await refused(archive({ from: '2023-01-02', to: '2023-01-01' }), { to: 'before_start' });

    await travelTo('2024-12-31T16:50:00Z');
    expect(await archive({ filter: 'past_retention' })).toEqual(['Akhir 2022']);
    await travelTo('2024-12-31T17:00:00Z');
    expect(await archive({ filter: 'past_retention' })).toEqual(['Awal 2023', 'Akhir 2022']);
  });
});
