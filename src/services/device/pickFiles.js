import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { readAndDiscard } from './plainCopies';

export async function pickFiles({ types, multiple }) {
  const { assets } = await getDocumentAsync({ type: types, multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    let bytes;
    // The copy is measured, since not every Android provider states a size.
    return { name, size: new File(uri).size, read: () => (bytes ??= readAndDiscard(uri)) };
  });
}
