// Stand-ins for the Kotlin and Swift modules that come with no working one, by their native names.
import { randomUUID } from 'node:crypto';
import { ExpoCrypto, ExpoCryptoAES } from './native-crypto';
import { answerTo, fileAt } from './network';

export const keychain = new Map();

/** Has the file picker give this file next, and returns it. */
export function offerFile(name, bytes) {
  const file = fileAt(cached(bytes));
  const assets = [{ name, size: file.size, uri: file.uri }];
  nativeModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ assets });
  return file;
}

/** Puts a file where a picker would leave it, and gives its address. */
export function cached(bytes) {
  const file = fileAt(`file:///mock/cache/${randomUUID()}`);
  file.write(bytes);
  return file.uri;
}

// The start of a JPEG of 1500 × 2000 pixels, which is all that binding a scan reads of it.
export const JPEG = Uint8Array.from(Buffer.from('ffd8ffc000110807d005dc03ffd9', 'hex'));

const imageContext = (size) => ({
  resize: imageContext,
  release() {},
  renderAsync: async () => ({
    ...size,
    release() {},
    saveAsync: async () => ({ ...size, uri: cached(JPEG) }),
  }),
});

const gives = (value) => jest.fn(async () => value);
const CANCELLED = { canceled: true, assets: null };

export const nativeModules = {
  ExpoCrypto,
  ExpoCryptoAES,
  ExpoDevice: { modelName: 'Test phone' },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
  ExponentFileSystem: {
    async downloadResumableStartAsync(url, uri, _task, { headers }) {
      const { status, bytes } = await answerTo({ method: 'GET', url, headers });
      fileAt(uri).write(bytes);
      return { status, uri };
    },
    networkTaskCancelAsync: gives(),
  },
  ExpoDocumentPicker: { getDocumentAsync: gives(CANCELLED) },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: gives({ granted: true }),
    launchCameraAsync: gives(CANCELLED),
    launchImageLibraryAsync: gives(CANCELLED),
    getPendingResultAsync: gives(null),
  },
  ExpoImageManipulator: { manipulate: () => imageContext({ width: 3000, height: 4000 }) },
  ExpoLocalAuthentication: {
    getEnrolledLevelAsync: gives(1),
    authenticateAsync: gives({ success: true }),
  },
  ExpoPrint: { print: gives() },
  ExpoSharing: { shareAsync: gives() },
  ExpoScreenCapture: {
    preventScreenCapture: gives(),
    allowScreenCapture: gives(),
    ...(process.env.EXPO_OS === 'ios' && {
      enableAppSwitcherProtection: gives(),
      disableAppSwitcherProtection: gives(),
    }),
  },
  RNCDatePicker: { open: gives({ action: 'dismissedAction' }), dismiss: gives(false) },
  RNCWebViewModule: {},
};
