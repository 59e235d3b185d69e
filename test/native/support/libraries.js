// Gives each library its native half.
import { nativeModules } from './native-modules';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.unmock('expo-file-system/legacy');
// Under Node, socket.io takes its WebSocket from here. This one never opens.
jest.mock('ws', () => ({
  WebSocket: class {
    close() {}
  },
}));

const expoCore = require('expo-modules-core');
for (const call of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const fromPreset = expoCore[call];
  expoCore[call] = (name) =>
    name in nativeModules
      ? Object.assign(new expoCore.NativeModule(), nativeModules[name])
      : fromPreset(name);
}
const { RNCDatePicker, RNCWebViewModule } = nativeModules;
Object.assign(require('react-native').NativeModules, {
  RNCDatePicker,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCWebViewModule,
});
