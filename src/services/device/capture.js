import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { sharedHold } from './sharedHold';

const FULL_BLUR = 1;

// Android blanks the app switcher's preview along with screenshots, and lacks the second call.
export const blockCapture = sharedHold({
  start() {
    ScreenCapture.preventScreenCaptureAsync();
    if (Platform.OS === 'ios') ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  },
  stop() {
    ScreenCapture.allowScreenCaptureAsync();
    if (Platform.OS === 'ios') ScreenCapture.disableAppSwitcherProtectionAsync();
  },
});
