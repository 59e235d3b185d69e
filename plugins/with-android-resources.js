const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Writes `files` under android/app/src, and sets the `<application>` attributes that name them. */
module.exports = function withAndroidResources(config, { attributes, files }) {
  const withAttributes = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, attributes);
    return mod;
  });
  return withDangerousMod(withAttributes, [
    'android',
    async (mod) => {
      for (const [name, content] of Object.entries(files)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await fs.mkdir(path.dirname(file), { recursive: true });
        await fs.writeFile(file, content);
      }
      return mod;
    },
  ]);
};
