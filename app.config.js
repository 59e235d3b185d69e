const permissionTexts = require('./assets/permission-texts.json');
const { version } = require('./package.json');
const { fixed } = require('./src/constants/colors.json');

const appId = process.env.WARKAT_APP_ID || 'id.warkat.app';
const buildNumber = process.env.WARKAT_BUILD_NUMBER || '1';

if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error('WARKAT_BUILD_NUMBER must be a whole number from 1 up.');
}

module.exports = {
  name: 'Warkat',
  slug: 'warkat',
  scheme: 'warkat',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: fixed.ink,
  updates: { enabled: false },
  locales: { id: { ios: permissionTexts.id }, en: { ios: permissionTexts.en } },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: fixed.green,
    },
    // Expo's template and the libraries declare these. DETECT_SCREEN_CAPTURE has to stay:
    // expo-screen-capture uses it as the app starts.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      // On its side, an iPhone has no room for a field between the header and the keyboard.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      ...permissionTexts.id,
    },
  },
  plugins: [
    // Without scenes, an app built with Xcode 27 is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 112, backgroundColor: fixed.ink },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    'expo-local-authentication',
    './plugins/with-camera-storage',
    './plugins/with-no-backup',
    ['./plugins/with-network-security', { authorityFile: process.env.WARKAT_CA_FILE }],
  ],
};
