import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { cameraDenied } from './cameraDenied';
import { photosToPages } from './photosToPages';
import { discard, readAndDiscard } from './plainCopies';

// Full quality, so that a page is compressed only once.
const OPTIONS = { mediaTypes: ['images'], quality: 1 };

async function pagesOf(result) {
  const photos = result?.assets ?? [];
  try {
    return await photosToPages(photos, readAndDiscard);
  } finally {
    for (const { uri } of photos) discard(new File(uri));
  }
}

const pageOf = async (result) => (await pagesOf(result))[0] ?? null;

export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw cameraDenied();
  try {
    return await pageOf(await ImagePicker.launchCameraAsync(OPTIONS));
  } catch (error) {
    // Up to Android 9 the library asks for storage too, and that can be refused by itself.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? cameraDenied() : error;
  }
}

/** The system's own picker, which needs no permission. */
export const pickPhotos = async () =>
  pagesOf(
    await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
    }),
  );

/** The photo that was being taken when Android ended the app to make room for the camera. */
export const recoverPhoto = async () => pageOf(await ImagePicker.getPendingResultAsync());
