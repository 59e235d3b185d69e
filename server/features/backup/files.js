// Listing, verifying and copying folders of attachments. A problem is a line for the operator.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { openFileStore, storagePath } from '../attachments/file-store.js';
import { withProgress } from './progress.js';

const AT_ONCE = 8;
const NOT_ATTACHMENTS = ['arriving', 'lost+found'];

/** For `.catch`: gives `fallback` if the file or folder does not exist. */
export const ifAbsent = (fallback) => (error) => {
  if (error.code !== 'ENOENT') throw error;
  return fallback;
};

/** The path, from `folder`, of every file that has been put in its place there. */
export async function listFiles(folder, under = '', found = new Set()) {
  const entries = await readdir(path.join(folder, under), { withFileTypes: true }).catch(
    ifAbsent([]),
  );
  for (const entry of entries) {
    const name = path.join(under, entry.name);
    if (!entry.isDirectory()) found.add(name);
    else if (!NOT_ATTACHMENTS.includes(name)) await listFiles(folder, name, found);
  }
  return found;
}

// Opens the file only when it is read, so that the reader is there to hear of a failure.
async function* chunksOf(file) {
  yield* createReadStream(file, { highWaterMark: 256 * 1024 });
}

export async function checksumOf(file) {
  const hash = createHash('sha256');
  for await (const chunk of chunksOf(file)) hash.update(chunk);
  return hash.digest('hex');
}

/** What is wrong with a file, if `measure` does not find the `expected` checksum in it. */
export async function problemWith(file, expected, measure = checksumOf) {
  try {
    return (await measure(file)) === expected ? undefined : `Damaged file: ${file}`;
  } catch (error) {
    if (error.code === 'ENOENT' && error.path === file) return `Missing file: ${file}`;
    if (error.syscall === 'read' || error.path === file) return `Unreadable file: ${file}`;
    throw error;
  }
}

async function findProblems(title, folder, checksums, measure) {
  const problems = new Map();
  async function look(sha256) {
    const problem = await problemWith(path.join(folder, storagePath(sha256)), sha256, measure);
    if (problem) problems.set(sha256, problem);
  }
  await withProgress(title, checksums, look, AT_ONCE);
  return problems;
}

/** Reads these files of a folder. Gives the problems by checksum. */
export const verifyFiles = (folder, checksums) =>
  findProblems('Verifying files', folder, checksums);

/** Copies those of these files that are sound. Gives the problems of the others by checksum. */
export async function copyFiles(from, to, checksums) {
  const store = await openFileStore(to);
  return findProblems('Copying files', from, checksums, (file) =>
    store.receive(chunksOf(file), async ({ sha256, keep }) => {
      if (sha256 === path.basename(file)) await keep();
      return sha256;
    }),
  );
}
