import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { cipher } from '../../src/services/device/cipher';
import { onConnectionChange } from '../../src/services/device/connection';
import { sharedHold } from '../../src/services/device/sharedHold';
import { DatePicker } from './DatePicker';
import { download } from './download';
import { files } from './files';
import { keystore } from './keystore';
import { pickFiles, pickPhotos, takePhoto } from './pickers';
import { clearLent, lend, saveAsDownload } from './plainCopies';
import { WebFrame } from './WebFrame';

const { dataset, style } = document.documentElement;

/** Stands in for src/services/device in a browser. */
export const browserDevice = {
  name: 'Browser',
  randomId: randomUUID,
  keystore,
  storage: AsyncStorage,
  cipher,
  files,
  lend,
  clearLent,
  download,
  pickFiles,
  takePhoto,
  pickPhotos,
  recoverPhoto: async () => null,
  DatePicker,
  WebFrame,
  owner: { canConfirm: async () => false, confirm: async () => false },
  blockCapture: sharedHold({
    start: () => (dataset.captureBlocked = 'true'),
    stop: () => delete dataset.captureBlocked,
  }),
  setAppearance: (chosen) => (style.colorScheme = chosen === 'system' ? 'light dark' : chosen),
  print: saveAsDownload,
  share: saveAsDownload,
  onConnectionChange,
};
