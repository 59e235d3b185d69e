const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const buildViewerPage = require('./build-viewer-page');

const ROOT = path.join(__dirname, '..');

/** A build of the real entry cannot see these, so that importing one of them fails it. */
const NOT_SHIPPED = ['dev', 'test', 'bench', 'server'].map(
  (folder) => new RegExp(`^${path.join(ROOT, folder, path.sep).replace(/\W/g, '\\$&')}`),
);

const isEntry = ({ output }) =>
  output.some(({ data }) => data.code.includes('registerRootComponent'));

/** The server's address is compiled into an entry, and a cached one would keep the last build's. */
const withoutEntries = (store) => ({
  get: (key) => store.get(key).then((file) => (file && isEntry(file) ? null : file)),
  set: (key, file) => store.set(key, file),
  clear: () => store.clear(),
});

/** Metro's settings for the Expo project in `projectFolder`, whose entry renders the root's App. */
module.exports = function metroConfig(projectFolder) {
  buildViewerPage();
  const config = getDefaultConfig(projectFolder);
  // Expo watches only the workspaces, and the app's source lies above them.
  config.watchFolders = [ROOT];
  config.cacheStores = config.cacheStores.map(withoutEntries);
  if (projectFolder === ROOT) config.resolver.blockList.push(...NOT_SHIPPED);
  return withNativeWind(config, {
    input: path.join(ROOT, 'global.css'),
    // NativeWind's own rem is 14 on a phone, and a browser's is 16.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
