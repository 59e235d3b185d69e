// Native libraries pass files by address, so for a moment some lie unsealed in the app's cache.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { safeFileName } from './safeFileName';

const OWN_FOLDER = 'Lent';
const LIBRARY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export function discard(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

/** A place for one file, which is not written yet. */
export function scratchFile(name = 'file') {
  const folder = new Directory(Paths.cache, OWN_FOLDER, randomUUID());
  folder.create({ intermediates: true });
  return { file: new File(folder, name), release: () => discard(folder) };
}

export async function readAndDiscard(uri) {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    discard(file);
  }
}

/** A plain copy: `uri` is for an image, `part` for FormData. */
export function lend({ bytes, name, mime }) {
  const { file, release } = scratchFile(safeFileName(name, mime));
  file.write(bytes);
  return { uri: file.uri, part: { uri: file.uri, name: file.name, type: mime }, release };
}

export async function clearLent() {
  for (const name of [OWN_FOLDER, ...LIBRARY_FOLDERS]) discard(new Directory(Paths.cache, name));
}
