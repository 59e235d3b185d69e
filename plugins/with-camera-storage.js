const { withAndroidManifest } = require('expo/config-plugins');

const STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

/** expo-image-picker opens no camera without this permission up to Android 9. It ends there. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== STORAGE),
      {
        $: {
          'android:name': STORAGE,
          'android:maxSdkVersion': ANDROID_9,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return mod;
  });
