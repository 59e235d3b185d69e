// A backup's folder, as docs/server.md describes it. Replacing the manifest is the one step that
// turns an earlier backup into the next.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { OperatorError } from '../../commands/operator-error.js';
import { OWNER_ONLY, storagePath, syncToDisk } from '../attachments/file-store.js';
import { checksumOf, ifAbsent, listFiles, problemWith, verifyFiles } from './files.js';
import { withProgress } from './progress.js';

const FORMAT = 1;
const MANIFEST = 'manifest.json';
const SNAPSHOT = /^snapshot-\w{6}$/;
const ZIP = { level: 1, chunkSize: 256 * 1024 };
const DURABLE = { mode: OWNER_ONLY.file, flush: true };

const FILE_LIST = 'file-list.txt.gz';
export const tablePart = ({ name }) => `${name}.tsv.gz`;
export const filesOf = (place) => path.join(place, 'files');

const sealOf = (contents) => createHash('sha256').update(JSON.stringify(contents)).digest('hex');

function unseal(json) {
  try {
    const { seal, ...manifest } = JSON.parse(json);
    return seal === sealOf(manifest) ? manifest : undefined;
  } catch {
    return undefined;
  }
}

export async function readManifest(place) {
  const file = path.join(place, MANIFEST);
  const json = await readFile(file, 'utf8').catch(ifAbsent(null));
  if (json === null) throw new OperatorError(`${place} holds no finished backup.`);
  const manifest = unseal(json);
  if (!manifest) throw new OperatorError(`Damaged file: ${file}`);
  if (manifest.format > FORMAT) throw madeByNewer();
  return manifest;
}

export const madeByNewer = () =>
  new OperatorError('A newer Warkat made this backup. Use that release or a later one.');

/** Makes sure that `place` is a folder for backups alone. Gives the manifest of the one in it, if any. */
export async function claimFolder(place) {
  await mkdir(place, { recursive: true, mode: OWNER_ONLY.folder });
  const names = await readdir(place);
  if (names.includes(MANIFEST)) return readManifest(place);
  // A first backup that failed leaves a snapshot; a disk's top folder has a lost+found.
  if (names.some((name) => SNAPSHOT.test(name)) || names.every((name) => name === 'lost+found'))
    return undefined;
  throw new OperatorError(
    `${place} holds other things. Name an empty folder, or an earlier backup.`,
  );
}

async function removeSnapshots(place, ...kept) {
  for (const name of await readdir(place))
    if (SNAPSHOT.test(name) && !kept.includes(name))
      await rm(path.join(place, name), { recursive: true });
}

/** Begins a backup beside the `earlier` one, which stays whole until `publish` has replaced it. */
export async function beginSnapshot(place, earlier) {
  const folder = await mkdtemp(path.join(place, 'snapshot-'));
  const snapshot = path.basename(folder);
  const parts = {};
  await removeSnapshots(place, snapshot, earlier?.snapshot);

  async function addPart(name, source) {
    const file = path.join(folder, name);
    await pipeline(source, createGzip(ZIP), createWriteStream(file, DURABLE));
    parts[name] = await checksumOf(file);
  }

  async function publish(facts, checksums) {
    await addPart(FILE_LIST, [checksums.join('\n')]);
    const manifest = { format: FORMAT, ...facts, snapshot, parts };
    const draft = path.join(folder, MANIFEST);
    await writeFile(
      draft,
      JSON.stringify({ ...manifest, seal: sealOf(manifest) }, null, 2),
      DURABLE,
    );
    await Promise.all([folder, place].map(syncToDisk));
    await rename(draft, path.join(place, MANIFEST));
    await syncToDisk(place);

    await removeSnapshots(place, snapshot);
    const unwanted = await listFiles(filesOf(place));
    for (const sha256 of checksums) unwanted.delete(storagePath(sha256));
    for (const file of unwanted) await rm(path.join(filesOf(place), file));
  }
  return { addPart, publish };
}

export const readPart = (place, { snapshot }, name, destination) =>
  pipeline(createReadStream(path.join(place, snapshot, name)), createGunzip(ZIP), destination);

/** Reads every byte of a backup. Gives its `problems`, and the `checksums` of its files. */
export async function inspectBackup(place) {
  const manifest = await readManifest(place);
  const findings = await withProgress(
    'Verifying tables',
    Object.entries(manifest.parts),
    ([name, sha256]) => problemWith(path.join(place, manifest.snapshot, name), sha256),
  );
  if (findings.some(Boolean)) return { problems: findings.filter(Boolean) };

  const checksums = (await readPart(place, manifest, FILE_LIST, text)).split('\n').filter(Boolean);
  return { checksums, problems: [...(await verifyFiles(filesOf(place), checksums)).values()] };
}
