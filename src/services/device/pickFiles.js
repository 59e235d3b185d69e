import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { scratchFile } from './plainCopies';

/** Android gives the address of the user's own file, which must never be moved or deleted. */
const readerOfOriginal = (uri) => () => new File(uri).bytes();

/** iOS gives a copy in a folder that clearLent() does not know. */
function readerOfCopy(uri) {
  const { file, release } = scratchFile();
  new File(uri).moveSync(file);
  let bytes;
  return () => (bytes ??= file.bytes().finally(release));
}

const readerOf = Platform.OS === 'android' ? readerOfOriginal : readerOfCopy;

/** `size` is null where an Android provider does not state it. */
export async function pickFiles({ types, multiple }) {
  // The library's own copying would hold up Android's main thread for a file of any size, and on
  // iOS leave the system's copy behind.
  const { assets } = await getDocumentAsync({ type: types, multiple, copyToCacheDirectory: false });
  return (assets ?? []).map(({ name, size, uri }) => ({ name, size, read: readerOf(uri) }));
}
