import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { quietly } from '../../utils/quietly';
import { sharedHold } from './sharedHold';

const FULL_BLUR = 1;

// This fails while the app has no window in front, and does nothing once it has succeeded.
const prevent = () => quietly(ScreenCapture.preventScreenCaptureAsync());
let comingBack;

// Android blanks the app switcher's preview along with screenshots, and lacks the second call.
export const blockCapture = sharedHold({
  start() {
    prevent();
    comingBack = AppState.addEventListener('change', prevent);
    if (Platform.OS === 'ios') ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  },
  stop() {
    comingBack.remove();
    quietly(ScreenCapture.allowScreenCaptureAsync());
    if (Platform.OS === 'ios') ScreenCapture.disableAppSwitcherProtectionAsync();
  },
});
