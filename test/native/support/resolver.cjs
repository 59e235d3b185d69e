const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Metro takes gesture-handler's source. In its CommonJS build, Babel finds only some worklets.
const withSource = (manifest, where) =>
  where.includes('react-native-gesture-handler')
    ? { ...manifest, main: manifest['react-native'] ?? manifest.main }
    : manifest;

module.exports = (request, options) =>
  resolveForWorklets(request, { ...options, packageFilter: withSource });
