import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { HOUR, SNIFF_BYTES } from '@warkat/rules';

export const OWNER_ONLY = { folder: 0o700, file: 0o600 };

/** Where a file lies under the folder of attachments. */
export const storagePath = (sha256) => path.join(sha256.slice(0, 2), sha256);

/** Makes a file's bytes, or a folder's list of names, outlast a power cut. */
export async function syncToDisk(place) {
  const handle = await open(place);
  await handle.sync().finally(() => handle.close());
}

async function writeMeasured(file, chunks) {
  const hash = createHash('sha256');
  let firstBytes = Buffer.alloc(0);
  let size = 0;
  const handle = await open(file, 'wx', OWNER_ONLY.file);
  try {
    for await (const chunk of chunks) {
      hash.update(chunk);
      if (size < SNIFF_BYTES)
        firstBytes = Buffer.concat([firstBytes, chunk.subarray(0, SNIFF_BYTES)]);
      size += chunk.length;
      await handle.appendFile(chunk);
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
  return { sha256: hash.digest('hex'), size, firstBytes };
}

/** The attachments: files that never change, named by their SHA-256. */
export async function openFileStore(folder) {
  const arriving = path.join(folder, 'arriving');
  await mkdir(arriving, { recursive: true, mode: OWNER_ONLY.folder });
  const pathOf = (sha256) => path.join(folder, storagePath(sha256));

  async function moveIntoPlace(file, sha256) {
    const shelf = path.dirname(pathOf(sha256));
    if (await mkdir(shelf, { recursive: true, mode: OWNER_ONLY.folder })) await syncToDisk(folder);
    await rename(file, pathOf(sha256));
    await syncToDisk(shelf);
  }

  return {
    folder,
    pathOf,

    /**
     * Writes `chunks` aside, then calls `decide({ sha256, size, firstBytes, keep })`.
     * Nothing stays on the disk unless that calls `keep()`.
     */
    async receive(chunks, decide) {
      const file = path.join(arriving, randomUUID());
      try {
        const measured = await writeMeasured(file, chunks);
        return await decide({ ...measured, keep: () => moveIntoPlace(file, measured.sha256) });
      } finally {
        await rm(file, { force: true });
      }
    },

    read: async (sha256, range) => (await open(pathOf(sha256))).createReadStream(range),

    remove: (sha256) => rm(pathOf(sha256), { force: true }),

    /** Removes what uploads left behind when a server was killed. */
    async clearAbandoned() {
      for (const name of await readdir(arriving)) {
        const file = path.join(arriving, name);
        const written = await stat(file).then(({ mtimeMs }) => mtimeMs, Date.now);
        if (Date.now() - written > HOUR) await rm(file, { force: true });
      }
    },
  };
}
