import { expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../../server/app.js';
import { sql } from '../../server/database/sql.js';
import { openTextReader } from '../../server/features/file-text/reader.js';
import { filesOwed } from '../../server/features/file-text/store.js';
import { office, somePdf } from '../support/office.js';
import { passwordPdf } from '../support/scanner-pdfs.js';
import { pdfOf, photoOf } from '../support/scans.js';

const FULL_PAGE = 'Demikian untuk menjadi maklum. '.repeat(20);
const allRead = (database) =>
  vi.waitUntil(
    async () => {
      // The wait before another try grows with the machine's load.
      await database.all(sql`update pgboss.job set start_after = now()`);
      return !(await filesOwed(database, 1)).length;
    },
    { timeout: 110_000, interval: 200 },
  );
const filesWith = async (person, q) =>
  (await person.list('inbox', { q })).map(({ match }) => match.file_name);

test('the words of text layers and of scans are found, whichever way up', async () => {
  const { database, log, logClerk } = await office({ textReader: openTextReader() });
  const letter = await logClerk.registerLetter();
  const files = {
    'mixed.pdf': await pdfOf(
      {
        scanned: 'Daftar kendaraan dinas yang dipinjam oleh Iqbal',
        typed: 'Dipindai dengan telepon',
      },
      { typed: `${FULL_PAGE} Anggaran` },
    ),
    'tagged.jpg': await photoOf('Jadwal piket malam untuk bulan depan', {
      turn: 270,
      orientation: 6,
    }),
    'turned.jpg': await photoOf('Denah lapangan upacara dan tempat parkir', { turn: 180 }),
    'locked.pdf': await passwordPdf(),
    'damaged.pdf': somePdf().bytes,
  };
  for (const [name, bytes] of Object.entries(files)) await logClerk.attach(letter, { name, bytes });
  await allRead(database);

  expect(await filesWith(logClerk, 'kendaraan iqbal dipindai anggaran')).toEqual(['mixed.pdf']);
  expect(await filesWith(logClerk, 'piket')).toEqual(['tagged.jpg']);
  expect(await filesWith(logClerk, 'upacara')).toEqual(['turned.jpg']);
  await expect
    .poll(() => logClerk.open(letter))
    .toMatchObject({
      // Five uploads and three page counts.
      revision: letter.revision + 8,
      attachments: [2, 1, 1, null, null].map((page_count) => ({ page_count, state: 'stored' })),
    });
  expect(log).toEqual([]);
});

test.for([{ timeLimit: 1 }, { memoryBytes: 1 }])(
  'a file that passes %o is given up, and still opens',
  async (limit) => {
    const { database, logClerk } = await office({ textReader: openTextReader(limit) });
    const bytes = await photoOf('Jadwal piket malam');
    const file = await logClerk.attach(await logClerk.registerLetter(), { bytes });
    await allRead(database);
    expect(await filesWith(logClerk, 'piket')).toEqual([]);
    expect(bytes.equals(await logClerk.download(file))).toBe(true);
  },
);

test('a server stops in mid-reading, and one of two others reads the file, once', async () => {
  const { database, files, logClerk } = await office();
  await logClerk.attach(await logClerk.registerLetter(), {
    bytes: await pdfOf({ typed: FULL_PAGE }),
  });
  const readers = [openTextReader(), openTextReader(), openTextReader()];
  const [first, ...others] = readers.map((reader) => vi.spyOn(reader, 'read'));

  const stopped = await buildApp({ database, files, textReader: readers[0] });
  await vi.waitUntil(() => first.mock.calls.length, { timeout: 20_000, interval: 5 });
  await stopped.close();
  expect(first.mock.settledResults).toMatchObject([{ type: 'rejected' }]);
  expect(await filesOwed(database, 1)).toHaveLength(1);

  for (const textReader of readers.slice(1)) {
    const app = await buildApp({ database, files, textReader });
    onTestFinished(() => app.close());
  }
  await allRead(database);
  expect(await filesWith(logClerk, 'maklum')).toEqual(['scan.pdf']);
  expect(others.flatMap(({ mock }) => mock.calls)).toHaveLength(1);
});
