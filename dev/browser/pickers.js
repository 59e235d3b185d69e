// In a browser the document picker is a file input, so it serves as camera and gallery too.
import { getDocumentAsync } from 'expo-document-picker';
import { cameraDenied } from '../../src/services/device/cameraDenied';
import { photosToPages } from '../../src/services/device/photosToPages';
import { readAndDiscard } from './plainCopies';

const choose = async (type, multiple) =>
  (await getDocumentAsync({ type, multiple, base64: false })).assets ?? [];

const choosePages = async (multiple) =>
  photosToPages(await choose('image/*', multiple), readAndDiscard);

export const pickFiles = async ({ types, multiple }) =>
  (await choose(types, multiple)).map(({ name, size, file }) => ({
    name,
    size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  }));

export const pickPhotos = () => choosePages(true);

export async function takePhoto() {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state === 'denied') throw cameraDenied();
  return (await choosePages(false))[0] ?? null;
}
