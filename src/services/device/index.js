import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { setAppearance } from './appearance';
import { blockCapture } from './capture';
import { cipher } from './cipher';
import { onConnectionChange } from './connection';
import { DatePicker } from './DatePicker';
import { download } from './download';
import { files } from './files';
import { print, share } from './handOver';
import { keystore } from './keystore';
import { owner } from './owner';
import { pickPhotos, recoverPhoto, takePhoto } from './photos';
import { pickFiles } from './pickFiles';
import { clearLent, lend } from './plainCopies';
import { WebFrame } from './WebFrame';

/** All that the app asks of the phone. An entry point hands it to App. Bytes are Uint8Array. */
export const device = {
  name: modelName ?? osName,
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
  recoverPhoto,
  DatePicker,
  WebFrame,
  owner,
  blockCapture,
  setAppearance,
  print,
  share,
  onConnectionChange,
};
