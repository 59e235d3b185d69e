import { rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { problemWith } from '../../server/features/backup/files.js';
import { busyOffice, flipByte } from '../support/backups.js';
import { bareStorage, runSql } from '../support/database.js';
import { halfUpload, listen } from '../support/network.js';
import { office, somePdf } from '../support/office.js';
import { fails, filesIn, refused, soon, succeeds } from '../support/outcomes.js';
import { runCommand } from '../support/process.js';

const problemsIn = async (storage) =>
  (await fails(runCommand(storage, ['check']), 'Problems found')).trim().split('\n').sort();

/** An office whose uploads call `then` once their file is in its place, before they commit. */
const officeThat = (then) =>
  office({
    wrapFiles: (files) => ({
      ...files,
      receive: (chunks, decide) =>
        files.receive(chunks, (file) => decide({ ...file, keep: () => file.keep().then(then) })),
    }),
  });

test('check finds one flipped byte, a missing file and a stray one', async () => {
  const { scans, files, storage } = await busyOffice();
  const [flipped, missing] = scans.map((scan) => files.pathOf(scan.sha256));
  const stray = path.join(storage.folder, 'notes.txt');
  await Promise.all([flipByte(flipped), rm(missing), writeFile(stray, 'catatan')]);

  expect(await problemsIn(storage)).toEqual([
    `Damaged file: ${flipped} (letter ${scans[0].letter_id})`,
    `Missing file: ${missing} (letter ${scans[1].letter_id})`,
    `Orphan file: ${stray}`,
  ]);
});

test('a file that cannot be opened is a finding, and does not end the search for others', async () => {
  const { folder } = await bareStorage();
  const file = path.join(folder, 'scan');
  // Unlike a wrong owner, a link to itself also stops root.
  await symlink(file, file);
  expect(await problemWith(file, 'any checksum')).toBe(`Unreadable file: ${file}`);
});

test('check finds gaps in numbers, but not a recorded raise', async () => {
  const { opsHead, logistics, sdm, storage } = await busyOffice();
  expect(await succeeds(runCommand(storage, ['check']))).toContain('No problems found');

  const skip =
    'update number_counters set last_seq = last_seq + $1 where unit_id = $2 and kind = $3';
  await runSql(storage, skip, [1, opsHead.unit_id, 'letter']);
  await opsHead.sendLetter({ to: [logistics] });
  await runSql(storage, skip, [3, logistics.id, 'agenda']);
  await runSql(storage, 'delete from number_counters where unit_id = $1', [sdm.id]);
  expect(await problemsIn(storage)).toEqual([
    'Gap: LOG 2024, agenda numbers 3 to 5',
    'Gap: OPS 2024, letter number 43',
    'Past the counter: SDM 2024, agenda number 1',
  ]);
});

test('a file left by a crash between disk and commit is an orphan', async () => {
  const { opsClerk, files, storage } = await officeThat(() => Promise.reject(new Error('crash')));
  await refused(opsClerk.attach(await opsClerk.draftLetter(), somePdf()), 'server_fault');
  const [left] = await filesIn(storage.folder);
  expect(await problemsIn(storage)).toEqual([`Orphan file: ${files.pathOf(left)}`]);
});

test('an upload that is still arriving, or about to commit, is no orphan', async () => {
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;
  let untilCheckWaits = () => soon(() => runSql(storage, waiting)).toHaveLength(1);
  const { app, opsClerk, storage } = await officeThat(() => untilCheckWaits());
  const draft = await opsClerk.draftLetter();
  const arriving = halfUpload(
    (await listen(app)).address,
    opsClerk,
    draft,
    somePdf('lambat', 100_000),
  );
  const committing = opsClerk.attach(draft, somePdf());
  await soon(async () => (await filesIn(storage.folder)).map((name) => name.length).sort()).toEqual(
    [36, 64],
  );

  await succeeds(runCommand(storage, ['check']));
  untilCheckWaits = () => {};
  expect([await committing, (await arriving.finish()).body]).toMatchObject([
    { state: 'stored' },
    { state: 'stored' },
  ]);
});
