import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { overInject } from '../../dev/person.js';
import { openDatabase } from '../../server/database/database.js';
import { migrationsOn } from '../../server/database/migrate.js';
import { busyOffice, flipByte, scratchFolder } from '../support/backups.js';
import { bareStorage, runSql } from '../support/database.js';
import { emptyServer, somePdf } from '../support/office.js';
import { fails, filesIn, soon, succeeds } from '../support/outcomes.js';
import { runCommand } from '../support/process.js';

const SCHEMA = `
  select indexdef from pg_indexes where schemaname = 'public'
  union all select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
  union all select concat(pg_get_triggerdef(oid), tgenabled) from pg_trigger where not tgisinternal
  union all select concat(attrelid::regclass, attstattarget) from pg_attribute join pg_class c on c.oid = attrelid
    where relnamespace = 'public'::regnamespace
  union all select concat(sequencename, last_value) from pg_sequences where schemaname = 'public'
  union all select concat(version, md5) from schemaversion
  order by 1`;

const tablesOf = (storage) =>
  runSql(
    storage,
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'schemaversion'`,
  );

async function everythingIn(storage) {
  const found = { schema: await runSql(storage, SCHEMA), disk: await filesIn(storage.folder) };
  for (const { tablename } of await tablesOf(storage))
    found[tablename] = await runSql(storage, `select t::text from ${tablename} t order by 1`);
  return found;
}

async function backedUpOffice() {
  const [office, place] = [await busyOffice(), await scratchFolder()];
  // Nothing may write between the backup and the comparison.
  await office.app.close();
  await succeeds(runCommand(office.storage, ['backup', place]));
  return { ...office, place };
}

test('a restore into an empty database gives back every row and byte, and the last numbers', async () => {
  const { storage, place } = await backedUpOffice();
  const target = await bareStorage();
  const printed = await succeeds(runCommand(target, ['restore', place]));

  expect(await everythingIn(target)).toEqual(await everythingIn(storage));
  await succeeds(runCommand(target, ['check']));
  expect(printed).toContain('OPS 2024: last letter number 42, last agenda number 8');

  await fails(runCommand(target, ['restore', place]), 'holds data');
  expect(await everythingIn(target)).toEqual(await everythingIn(storage));
});

test('a restore that is cut off can be run again, and work then goes on where it stopped', async () => {
  const { opsHead, logistics, sent, scans, place } = await backedUpOffice();
  const { app, database, storage } = await emptyServer();
  const { disk, schema, ...rows } = await everythingIn(storage);

  await database.withClient(async (client) => {
    // The sequences come last, so the restore waits here with all its rows loaded.
    await client.query('begin; alter sequence copy_positions cache 1');
    const command = runCommand(storage, ['restore', place]);
    const cutWaiting =
      'select pg_terminate_backend(pid) from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
    await soon(() => runSql(storage, cutWaiting, [client.processID])).toHaveLength(1);
    await fails(command, 'terminating connection');
  });
  expect(await everythingIn(storage)).toMatchObject(rows);

  await succeeds(runCommand(storage, ['restore', place]));
  const head = opsHead.via(overInject(app));
  expect(await head.list('archive', { q: 'dua' })).toMatchObject([{ id: sent.id }]);
  expect(Buffer.compare(await head.download(scans[0]), somePdf(sent.id, 300_000).bytes)).toBe(0);
  expect((await head.sendLetter({ to: [logistics] })).number).toBe('0043/OPS/II/2024');
});

test('a backup with one flipped byte is refused before anything is written', async () => {
  const { scans, place } = await backedUpOffice();
  const target = await bareStorage();
  const names = await readdir(place, { recursive: true });

  for (const ending of ['manifest.json', 'letters.tsv.gz', 'file-list.txt.gz', scans[1].sha256]) {
    const file = path.join(
      place,
      names.find((name) => name.endsWith(ending)),
    );
    await flipByte(file);
    const [restoring, checking] = await Promise.all(
      ['restore', 'check'].map((name) => runCommand(target, [name, place])),
    );
    await fails(restoring, `Damaged file: ${file}`);
    expect(checking.exitCode).toBe(1);
    await flipByte(file);
  }
  expect([await tablesOf(target), await filesIn(target.folder)]).toEqual([[], []]);
});

test("an earlier release's backup is restored under its own schema, then migrated", async () => {
  const [old, target, place] = [await bareStorage(), await bareStorage(), await scratchFolder()];
  await openDatabase(old.url).withClient((client) => migrationsOn(client).migrate('2'));
  await runSql(old, `insert into units (code, name) values ('OPS', 'Biro Operasi')`);
  await succeeds(runCommand(old, ['backup', place]));

  const { storage: current } = await emptyServer();
  await fails(runCommand(current, ['restore', place]), 'newer than the backup');
  await succeeds(runCommand(target, ['restore', place]));
  expect(await runSql(target, 'select code from units')).toEqual([{ code: 'OPS' }]);
  expect(await runSql(target, SCHEMA)).toEqual(await runSql(current, SCHEMA));
});
