const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const buildViewerPage = require('./build-viewer-page');

const ROOT = path.join(__dirname, '..');

/** Metro's settings for the Expo project in `projectFolder`, whose entry renders the root's App. */
module.exports = function metroConfig(projectFolder) {
  buildViewerPage();
  const config = getDefaultConfig(projectFolder);
  // Expo watches only the workspaces, and the app's source lies above them.
  config.watchFolders = [ROOT];
  // The address is compiled into the entry, and Metro's cache would keep the last build's.
  config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  return withNativeWind(config, {
    input: path.join(ROOT, 'global.css'),
    // NativeWind's own rem is 14 on a phone, and a browser's is 16.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
