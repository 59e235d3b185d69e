import { Directory, File, Paths } from 'expo-file-system';
import { discard, scratchFile } from './plainCopies';

function privateFolder(name) {
  const folder = new Directory(Paths.document, name);
  folder.create({ idempotent: true });
  return folder;
}

// The library replaces a file by deleting it first. So a finished file waits here, and if the app
// is killed between the two steps, the next call completes the move.
const arrivals = () => privateFolder('Arriving');

function settledFolder() {
  const folder = privateFolder('Sealed');
  for (const file of arrivals().list()) {
    file.moveSync(new File(folder, file.name), { overwrite: true });
  }
  return folder;
}

/** One flat folder for bytes that are already sealed. */
export const files = {
  async write(name, bytes) {
    const { file, release } = scratchFile();
    try {
      file.write(bytes);
      // Android's write can stop short on a full disk without an error.
      if (file.size !== bytes.length) throw new Error('The file was not written whole.');
      file.moveSync(new File(arrivals(), name), { overwrite: true });
      settledFolder();
    } finally {
      release();
    }
  },
  read: async (name) => new File(settledFolder(), name).bytes(),
  remove: async (name) => discard(new File(settledFolder(), name)),
  list: async () =>
    settledFolder()
      .list()
      .map(({ name, size }) => ({ name, size })),
};
