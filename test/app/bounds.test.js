import { expect, test } from 'vitest';
import { openDownloads } from '../../src/services/Saved/downloads.js';
import { openShelf } from '../../src/services/Saved/shelf.js';
import { openVault, wipeSessions } from '../../src/services/Saved/vault.js';
import { makeDisk, nodeDevice } from '../support/node-device.js';

async function newVault() {
  const disk = makeDisk();
  const device = nodeDevice(disk);
  return { disk, device, vault: await openVault(device, 'sari') };
}

test('the oldest letters make room, before any list, and never unsent work', async () => {
  const { vault } = await newVault();
  await vault.section('unsent').write('draft', 'x'.repeat(5000));
  const shelf = openShelf(vault.section('saved'), 2000);
  await shelf.put('units', ['OPS']);
  for (const name of 'abcde') await shelf.put(name, 'x'.repeat(400), 1);

  const reopened = openShelf(vault.section('saved'), 2000);
  expect([...(await reopened.index()).keys()].sort()).toEqual(['c', 'd', 'e', 'units']);
  expect(await reopened.size()).toBeLessThanOrEqual(2000);
  expect(await vault.section('unsent').read('draft')).toHaveLength(5000);
});

test('the oldest files make room, and a full phone keeps no part of a new one', async () => {
  const { disk, vault } = await newVault();
  const section = vault.section('downloads');
  const downloads = await openDownloads({ section, onChange() {}, onKept() {}, room: 25 });
  const keep = (id, size_bytes) =>
    downloads.keep({ id, size_bytes }, { id: 'letter' }, new Uint8Array(size_bytes));
  for (const id of 'abc') await keep(id, 10);
  const { writeFile } = section;
  section.writeFile = (...file) => writeFile(...file).then(() => (disk.full = true));
  await expect(keep('d', 5)).rejects.toEqual({ code: 'phone_full' });
  expect(downloads.all().map(({ attachment }) => attachment.id)).toEqual(['b', 'c']);
  expect(await section.listFiles()).toEqual(['b', 'c']);
});

test("one account's key opens nothing of another's", async () => {
  const { disk, device, vault } = await newVault();
  await vault.section('unsent').write('draft', 'Apel');
  disk.values.set('v1.rina.unsent.draft', disk.values.get('v1.sari.unsent.draft'));
  const theirs = (await openVault(device, 'rina')).section('unsent');
  await expect(theirs.read('draft')).rejects.toThrow('unable to authenticate');
});

test('nothing of a session is written after its wipe', async () => {
  const { disk, device, vault } = await newVault();
  const writeAll = () =>
    Promise.allSettled([
      vault.section('session').write('profile', {}),
      vault.section('saved').write('counts', {}),
      vault.section('downloads').writeFile('scan', Uint8Array.of(1)),
    ]);
  const underWay = writeAll();
  await vault.endSession();
  await wipeSessions(device);
  await Promise.all([underWay, writeAll()]);
  expect([...disk.values, ...disk.files]).toEqual([]);
});
