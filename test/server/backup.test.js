import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { storagePath } from '../../server/features/attachments/file-store.js';
import { busyOffice, flipByte, scratchFolder } from '../support/backups.js';
import { bareStorage, runSql } from '../support/database.js';
import { emptyServer, somePdf } from '../support/office.js';
import { fails, filesIn, succeeds, times } from '../support/outcomes.js';
import { runCommand } from '../support/process.js';

async function restored(place) {
  const storage = await bareStorage();
  await succeeds(runCommand(storage, ['restore', place]));
  return storage;
}

test('a backup made while letters are sent and drafts deleted is of one instant', async () => {
  const { opsHead, logistics, storage } = await busyOffice();
  const place = await scratchFolder();
  let working = true;
  const desks = times(2, async (desk) => {
    while (working) {
      const draft = await opsHead.draftLetter({ to: [logistics] });
      await opsHead.attach(draft, somePdf(draft.id));
      await (desk ? opsHead.approve(draft) : opsHead.delete(`/letters/${draft.id}`));
    }
  });
  const commands = await Promise.all([
    runCommand(storage, ['backup', place]),
    runCommand(storage, ['check']),
  ]);
  working = false;
  await Promise.all([...desks, ...commands.map(succeeds)]);

  await succeeds(runCommand(await restored(place), ['check']));
});

test('a second backup copies only new files, and drops those of deleted drafts', async () => {
  const { opsClerk, draft, scans, storage } = await busyOffice();
  const place = path.join(await scratchFolder(), 'nightly');
  const firstCopy = () => stat(path.join(place, 'files', storagePath(scans[0].sha256)));
  expect(await succeeds(runCommand(storage, ['backup', place]))).toContain(
    'Files: 3, of which new: 3',
  );
  const { ino, mtimeMs } = await firstCopy();

  await opsClerk.delete(`/letters/${draft.id}`);
  await opsClerk.attach(await opsClerk.registerLetter(), somePdf('baru'));
  expect(await succeeds(runCommand(storage, ['backup', place]))).toContain(
    'Files: 3, of which new: 1',
  );
  expect(await firstCopy()).toMatchObject({ ino, mtimeMs });
  expect(await filesIn(path.join(place, 'files'))).toEqual(await filesIn(storage.folder));
  expect(await readdir(place)).toEqual([
    'files',
    'manifest.json',
    expect.stringMatching(/^snapshot-/),
  ]);
  for (const name of await readdir(place, { recursive: true }))
    expect((await stat(path.join(place, name))).mode & 0o077, `others' access to ${name}`).toBe(0);
});

test('a backup that fails leaves the earlier one whole, and can be told to go on', async () => {
  const { opsClerk, draft, files, storage } = await busyOffice();
  const place = await scratchFolder();
  await succeeds(runCommand(storage, ['backup', place]));
  await opsClerk.delete(`/letters/${draft.id}`);
  const scan = await opsClerk.attach(await opsClerk.registerLetter(), somePdf('rusak'));
  await flipByte(files.pathOf(scan.sha256));

  await fails(runCommand(storage, ['backup', place]), `${scan.sha256} (letter ${scan.letter_id})`);
  const earlier = await restored(place);
  await succeeds(runCommand(earlier, ['check']));
  expect(
    await runSql(earlier, 'select id from letters where id = any($1)', [
      [draft.id, scan.letter_id],
    ]),
  ).toEqual([{ id: draft.id }]);

  expect(await succeeds(runCommand(storage, ['backup', place, '--skip-damaged']))).toContain(
    'Left out',
  );
  expect(await fails(runCommand(await restored(place), ['check']), 'found: 1')).toContain(
    scan.sha256,
  );
});

test('a first backup that never finished restores nothing, and can be run again', async () => {
  const { storage } = await busyOffice();
  const place = await scratchFolder();
  await succeeds(runCommand(storage, ['backup', place]));
  await rm(path.join(place, 'manifest.json'));

  await fails(runCommand(await bareStorage(), ['restore', place]), 'no finished backup');
  expect(await succeeds(runCommand(storage, ['backup', place]))).toContain('of which new: 0');
  await succeeds(runCommand(storage, ['check', place]));
});

test('a backup replaces neither a fuller one nor anything else', async () => {
  const { storage, database } = await busyOffice();
  const [place, documents] = [await scratchFolder(), await scratchFolder()];
  await succeeds(runCommand(storage, ['backup', place]));
  await writeFile(path.join(documents, 'notes.txt'), 'catatan');

  await fails(
    runCommand((await emptyServer()).storage, ['backup', place]),
    'work that this database lacks',
  );
  await fails(runCommand(await bareStorage(), ['backup', place]), 'holds nothing of Warkat');
  await fails(runCommand(storage, ['backup', documents]), 'holds other things');
  await fails(
    runCommand(storage, ['backup', path.join(storage.folder, 'backup')]),
    'apart from FILES_DIR',
  );
  await fails(runCommand(storage, ['backup']), 'Name one folder');
  await database.withClient(async (running) => {
    await running.query(`select pg_advisory_lock(hashtext('backup'))`);
    await fails(runCommand(storage, ['backup', place]), 'Another backup');
  });
});
